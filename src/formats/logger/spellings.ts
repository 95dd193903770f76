/** Each spelling is read once, however many rows repeat it. */
export class Spellings<T> {
  readonly all: T[] = [];
  private readonly places = new Map<T, number>();
  private last = -1;

  placeOf(spelling: T): number {
    if (this.all[this.last] === spelling) return this.last;
    let place = this.places.get(spelling);
    if (place === undefined) this.places.set(spelling, (place = this.all.push(spelling) - 1));
    return (this.last = place);
  }
}
