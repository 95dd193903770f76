import { firstPassing } from '../bisect';
import type { DateRange, Day } from '../day';

/** The sum of some daily value over all days up to and including `day`. It never falls. */
export type RunningTotal = (day: Day) => number;

/** Adds up values that fall on single days. */
export function datedTotal(values: Iterable<readonly [Day, number]>): RunningTotal {
  const sorted = [...values].sort((a, b) => a[0] - b[0]);
  const sums = [0];
  sorted.forEach(([, value], index) => sums.push(sums[index]! + value));
  return day => sums[firstPassing(0, sorted.length - 1, index => sorted[index]![0] > day)]!;
}

/**
 * Adds up whole weeks and then corrects the exceptional days, so ten years cost no more than ten days.
 * `week` holds the usual values of the range's first seven days, and `exceptions` the values of days within the range.
 */
export function weeklyTotal(
  range: DateRange,
  week: readonly number[],
  exceptions: readonly (readonly [Day, number])[],
): RunningTotal {
  const sums = [0];
  for (let index = 0; index < 7; index++) sums.push(sums[index]! + week[index]!);
  const corrections = exceptions.length
    ? datedTotal(exceptions.map(([day, value]) => [day, value - week[(day - range.start) % 7]!]))
    : null;
  return day => {
    const days = Math.min(day, range.end) - range.start + 1;
    if (days <= 0) return 0;
    return Math.floor(days / 7) * sums[7]! + sums[days % 7]! + (corrections ? corrections(day) : 0);
  };
}

/** Adds up ranges that are in date order and do not overlap, each by its own running total. */
export function chainedTotal<T extends DateRange>(
  ranges: readonly T[],
  through: (range: T, day: Day) => number,
): RunningTotal {
  const offsets: number[] = [];
  let sum = 0;
  for (const range of ranges) {
    const offset = sum - through(range, range.start - 1);
    offsets.push(offset);
    sum = offset + through(range, range.end);
  }
  return day => {
    const index = firstPassing(0, ranges.length - 1, at => ranges[at]!.start > day) - 1;
    const range = ranges[index];
    return range ? offsets[index]! + through(range, Math.min(day, range.end)) : 0;
  };
}

export function totalOver(total: RunningTotal, range: DateRange): number {
  return total(range.end) - total(range.start - 1);
}

/** The first day of these ranges, in date order, on which the total has reached `amount`. */
export function firstDayReaching(ranges: readonly DateRange[], total: RunningTotal, amount: number): Day | null {
  const range = ranges.find(({ end }) => total(end) >= amount);
  return range ? firstPassing(range.start, range.end, day => total(day) >= amount) : null;
}
