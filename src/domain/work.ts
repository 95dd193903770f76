/** Long work that pauses every few milliseconds with its progress, from 0 to 1, so that a caller can draw or cancel. */
export type Work<T> = Generator<number, T, void>;

/** Runs work to its end without pausing. */
export function finish<T>(work: Work<T>): T {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

/** Runs work as the part of a larger job that lies between `from` and `to`. */
export function* stage<T>(work: Work<T>, from: number, to: number): Work<T> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    yield from + step.value * (to - from);
  }
}

export function chunks<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export function* mapped<T, R>(items: readonly T[], convert: (item: T) => R): Work<R[]> {
  const results: R[] = [];
  for (const item of items) yield results.push(convert(item)) / items.length;
  return results;
}
