import { intervalOf, type Readings, SECONDS_IN_DAY, SECONDS_IN_HOUR } from '../../domain/dose/readings';

const CLOCKS_CHANGE_BEFORE = 4 * SECONDS_IN_HOUR;

/** Where a wrong date order shows: a month or a year passes between two readings. */
export function hasJumps(times: Float64Array): boolean {
  const usual = Math.max(intervalOf(times), intervalOf(times.slice().reverse()));
  const longest = Math.min(27 * SECONDS_IN_DAY, 3 * Math.max(usual, SECONDS_IN_HOUR));
  return times.some((time, index) => Math.abs(time - (times[index - 1] ?? time)) > longest);
}

/** Rows in file order, as readings in time order. `onRepeat` gets the index of each row that repeats a time, and whether its value differs. */
export function toReadings(
  times: Float64Array,
  lux: Float64Array,
  onRepeat: (index: number, differs: boolean) => void,
): Readings {
  const steps = times.reduce((sum, time, index) => sum + Math.sign(time - (times[index - 1] ?? time)), 0);
  if (steps === times.length - 1) return { times, lux, secondPass: [] };

  const order = Array.from(times, (_, index) => (steps < 0 ? times.length - 1 - index : index));
  const interval = intervalOf(order.map(index => times[index]!));
  const leeway = Math.min(60, interval / 10);
  const secondPass = new Map<number, number>();
  let previous = NaN;
  let repeatedUntil = -Infinity;
  const firstPass = order.filter(index => {
    const time = times[index]!;
    const atNight = time - Math.floor(time / SECONDS_IN_DAY) * SECONDS_IN_DAY < CLOCKS_CHANGE_BEFORE;
    const wentBack = atNight && time <= previous && Math.abs(previous + interval - SECONDS_IN_HOUR - time) <= leeway;
    if (wentBack) repeatedUntil = previous;
    else if (time <= previous || time > repeatedUntil) repeatedUntil = -Infinity;
    previous = time;
    if (time <= repeatedUntil) {
      const held = secondPass.get(time);
      if (held !== undefined) onRepeat(index, held !== lux[index]);
      secondPass.set(time, Math.max(held ?? 0, lux[index]!));
    }
    return time > repeatedUntil;
  });

  const kept: number[] = [];
  for (const index of firstPass.sort((a, b) => times[a]! - times[b]!)) {
    const last = kept[kept.length - 1];
    if (last === undefined || times[last] !== times[index]) kept.push(index);
    else {
      onRepeat(index, lux[last] !== lux[index]);
      if (lux[index]! > lux[last]!) kept[kept.length - 1] = index;
    }
  }
  return {
    times: Float64Array.from(kept, index => times[index]!),
    lux: Float64Array.from(kept, index => lux[index]!),
    secondPass: [...secondPass],
  };
}
