import { addMonths, contains, type DateRange, type Day, FIRST_DAY } from '../day';
import { ofPart, type Part, partsIn } from '../dose/parts';
import { chainedTotal, datedTotal, type RunningTotal } from '../dose/runningTotal';
import { isDisplayed, runningDose, type Stretch } from '../dose/timeline';
import type { Period, Policy } from '../records/records';
import type { DayDose } from '../records/values';

/** An object's whole record in date order, logged and planned days together, as a policy's limits see it. */
export interface Exposure {
  readonly stretches: readonly Stretch[];
  readonly priors: readonly DayDose[];
}

export const WINDOW_LIMITS = ['rollingLuxHours', 'rollingDays', 'lifetime'] as const;
export type WindowLimit = (typeof WINDOW_LIMITS)[number];

/** A limit on what has added up within a window of time. A lifetime is a window that never moves on. */
export interface Tally {
  readonly limit: number;
  /** The days on which the limit is checked. */
  readonly checked: readonly Stretch[];
  /** The days of prior exposure, at whose start it is checked too. */
  readonly priorDays: readonly Day[];
  /** The amount in the window that ends on `day`. */
  readonly on: (day: Day) => number;
  readonly atStartOf: (day: Day) => number;
  /** No window that ends within the range holds more than this. */
  readonly atMost: (range: DateRange) => number;
}

/** Prior exposure has no date, so it counts on the latest day on which it could have happened. */
export function exposureOf(periods: readonly Period[], stretches: readonly Stretch[]): Exposure {
  const priors = periods
    .filter(period => period.prior > 0 && !period.priorCarriedOver)
    .map(period => {
      const firstEntry = stretches.find(stretch => stretch.end >= period.start)?.start ?? period.end;
      const day = Math.max(period.start, Math.min(period.priorEnteredOn, firstEntry, period.end));
      return { day, dose: period.prior };
    });
  return { stretches, priors };
}

/** The last day that the window of `years` that ends on `day` has lost. */
export function dayBeforeWindow(day: Day, years: number | null): Day {
  return years === null ? FIRST_DAY - 1 : addMonths(day, -12 * years);
}

/** Lux-hours count for each part by itself, and days for the whole object. */
export function talliesOf(exposure: Exposure, policy: Policy, name: WindowLimit): Tally[] {
  return (name === 'rollingDays' ? [null] : partsIn(exposure.stretches)).flatMap(
    part => tallyOf(exposure, policy, name, part) ?? [],
  );
}

export function tallyOf(
  { stretches: all, priors }: Exposure,
  policy: Policy,
  name: WindowLimit,
  part: Part,
): Tally | null {
  const limit = { rollingLuxHours: policy.rollingDose, rollingDays: policy.rollingDays, lifetime: policy.lifetimeDose }[
    name
  ];
  if (limit === null) return null;
  const stretches = ofPart(all, part);
  const years = name === 'lifetime' ? null : policy.rollingYears;
  const countsDays = name === 'rollingDays';
  const checked = countsDays ? stretches.filter(isDisplayed) : stretches;
  const counted = countsDays ? [] : priors;
  const entries: RunningTotal = countsDays ? chainedTotal(checked, (_, day) => day) : runningDose(stretches);
  const prior = datedTotal(counted.map(({ day, dose }) => [day, dose]));
  const through: RunningTotal = day => entries(day) + prior(day);
  const lost: RunningTotal = day => through(dayBeforeWindow(day, years));
  return {
    limit,
    checked,
    priorDays: counted.map(({ day }) => day),
    on: day => through(day) - lost(day),
    atStartOf: day => entries(day - 1) + prior(day) - lost(day),
    atMost: ({ start, end }) => through(end) - lost(start),
  };
}

/** The first day of the ranges on which the tally is above its limit. Halves that cannot be are never looked into. */
export function firstDayAbove(
  tally: Tally,
  ranges: readonly DateRange[],
  counts: (day: Day) => boolean = () => true,
): Day | null {
  const search = (start: Day, end: Day): Day | null => {
    if (tally.atMost({ start, end }) <= tally.limit) return null;
    if (start === end) return counts(start) ? start : null;
    const middle = Math.floor((start + end) / 2);
    return search(start, middle) ?? search(middle + 1, end);
  };
  for (const { start, end } of ranges) {
    const day = search(start, end);
    if (day !== null) return day;
  }
  return null;
}

export function firstPriorAbove(
  tally: Tally,
  bounds: DateRange,
  counts: (day: Day) => boolean = () => true,
): Day | null {
  return (
    tally.priorDays.find(day => contains(bounds, day) && tally.atStartOf(day) > tally.limit && counts(day)) ?? null
  );
}

/** The most that any window that ends within the ranges holds. */
export function peakOf(tally: Tally, ranges: readonly DateRange[]): number {
  let peak = 0;
  const search = (start: Day, end: Day): void => {
    const most = tally.atMost({ start, end });
    if (most <= peak) return;
    if (start === end) {
      peak = most;
      return;
    }
    const middle = Math.floor((start + end) / 2);
    search(middle + 1, end);
    search(start, middle);
  };
  for (const { start, end } of ranges) search(start, end);
  return peak;
}
