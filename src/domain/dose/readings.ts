export const SECONDS_IN_HOUR = 3600;
export const SECONDS_IN_DAY = 86_400;
/** A week, give or take the time of day. Readings further apart say nothing of the time between them. */
export const LONGEST_INTERVAL = 7.5 * SECONDS_IN_DAY;

/** Readings in time order, each time once. */
export interface Readings {
  /** Seconds from 1970-01-01 00:00 as the logger printed them, with no zone. */
  readonly times: Float64Array;
  readonly lux: Float64Array;
  /** Where the clocks went back: the readings of the hour's second pass. */
  readonly secondPass: readonly (readonly [time: number, lux: number])[];
}

/** A reading and the seconds for which it holds. */
export type OnHold = (time: number, seconds: number, lux: number) => void;

/** The median forward step. */
export function intervalOf(times: ArrayLike<number>): number {
  const counts = new Map<number, number>();
  let steps = 0;
  for (let index = 1, run = 0; index < times.length; index++) {
    const step = times[index]! - times[index - 1]!;
    run += 1;
    if (times[index + 1]! - times[index]! === step) continue;
    if (step > 0) {
      counts.set(step, (counts.get(step) ?? 0) + run);
      steps += run;
    }
    run = 0;
  }
  const sorted = [...counts].sort((a, b) => a[0] - b[0]);
  const at = (rank: number): number => {
    let passed = 0;
    return sorted.find(([, count]) => (passed += count) > rank)?.[0] ?? 0;
  };
  return (at((steps - 1) >> 1) + at(steps >> 1)) / 2;
}

/**
 * Each reading holds until the next, and the last for one interval. A step longer than three intervals and than an hour
 * is a gap, in which the reading holds for one interval, unless three equal steps show that the interval was changed.
 * Returns the seconds in gaps.
 */
export function walkHolds({ times, lux, secondPass }: Readings, onHold: OnHold): number {
  const median = intervalOf(times);
  const interval = median > LONGEST_INTERVAL ? SECONDS_IN_HOUR : median;
  const stepAt = (index: number): number => times[index + 1]! - times[index]!;
  let gaps = 0;
  for (let index = 0; index < times.length; index++) {
    const step = index + 1 < times.length ? stepAt(index) : interval;
    const isGap =
      step > 3 * interval &&
      step > SECONDS_IN_HOUR &&
      (step > LONGEST_INTERVAL ||
        ![-2, -1, 0].some(from => [0, 1, 2].every(offset => stepAt(index + from + offset) === step)));
    if (isGap) gaps += step - interval;
    onHold(times[index]!, isGap ? interval : step, lux[index]!);
  }
  for (const [time, value] of secondPass) onHold(time, Math.min(interval, SECONDS_IN_HOUR), value);
  return gaps;
}

/** One series from several. A time that stands in more than one counts once, with its highest value. */
export function mergeReadings(all: readonly Readings[]): Readings {
  return all.reduce((a, b) => {
    const times = new Float64Array(a.times.length + b.times.length);
    const lux = new Float64Array(times.length);
    let count = 0;
    for (let i = 0, j = 0; i < a.times.length || j < b.times.length; count++) {
      const time = (times[count] = Math.min(a.times[i] ?? Infinity, b.times[j] ?? Infinity));
      lux[count] = Math.max(a.times[i] === time ? a.lux[i++]! : 0, b.times[j] === time ? b.lux[j++]! : 0);
    }
    return {
      times: times.subarray(0, count),
      lux: lux.subarray(0, count),
      secondPass: [...new Map([...a.secondPass, ...b.secondPass])],
    };
  });
}

/** JSON: `[steps, lux, secondPass]`, where the first step is from 1970 and equal steps are `[seconds, count]` runs. */
export function packReadings({ times, lux, secondPass }: Readings): string {
  const runs: [number, number][] = [];
  times.forEach((time, index) => {
    const step = time - (times[index - 1] ?? 0);
    const run = runs[runs.length - 1];
    if (run?.[0] === step) run[1] += 1;
    else runs.push([step, 1]);
  });
  return JSON.stringify([runs, Array.from(lux), secondPass]);
}

export function unpackReadings(packed: string): Readings {
  const [runs, lux, secondPass] = JSON.parse(packed) as [[number, number][], number[], Readings['secondPass']];
  const times = new Float64Array(lux.length);
  let index = 0;
  let time = 0;
  for (const [step, count] of runs) {
    for (let left = count; left > 0 && index < times.length; left--) times[index++] = time += step;
  }
  return { times, lux: Float64Array.from(lux), secondPass };
}

export function isPacked(text: string): boolean {
  const { times, lux } = unpackReadings(text);
  return times.every((time, index) => time > (times[index - 1] ?? -Infinity) && lux[index]! >= 0);
}
