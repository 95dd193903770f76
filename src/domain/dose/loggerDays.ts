import type { Day } from '../day';
import { type Dose, type Hundredths, toHundredths } from '../quantities';
import type { LoggerImport } from '../records/records';
import { mergeReadings, type Readings, SECONDS_IN_DAY, SECONDS_IN_HOUR, unpackReadings, walkHolds } from './readings';

export interface LoggerDay {
  readonly day: Day;
  readonly dose: Dose;
  /** How much of the day the readings cover. One reading covers at most two hours. */
  readonly coveredHours: Hundredths;
  readonly peakLux: Hundredths;
}

export interface Measurement {
  /** Each day that a reading holds on, in date order. */
  readonly days: readonly LoggerDay[];
  readonly luxHours: number;
  readonly gapHours: number;
  readonly peakLux: number;
}

const MOST_COVERED = 2 * SECONDS_IN_HOUR;

export function measure(readings: Readings): Measurement {
  const sums = new Map<Day, { day: Day; luxSeconds: number; covered: number; peak: number }>();
  let sum = { day: NaN, luxSeconds: 0, covered: 0, peak: 0 };
  const gapSeconds = walkHolds(readings, (time, seconds, lux) => {
    for (let from = time; from < time + seconds;) {
      const day = Math.floor(from / SECONDS_IN_DAY);
      const to = Math.min(time + seconds, (day + 1) * SECONDS_IN_DAY);
      if (day !== sum.day) sums.set(day, (sum = sums.get(day) ?? { day, luxSeconds: 0, covered: 0, peak: 0 }));
      sum.luxSeconds += lux * (to - from);
      sum.covered += Math.max(0, Math.min(to, time + MOST_COVERED) - from);
      if (lux > sum.peak) sum.peak = lux;
      from = to;
    }
  });
  const days = [...sums.values()].sort((a, b) => a.day - b.day);
  return {
    // Readings are summed first, and each day's dose is then rounded to two decimals.
    days: days.map(({ day, luxSeconds, covered, peak }) => ({
      day,
      dose: toHundredths(luxSeconds / SECONDS_IN_HOUR) * 100,
      coveredHours: Math.floor((covered * 100) / SECONDS_IN_HOUR),
      peakLux: toHundredths(peak),
    })),
    luxHours: days.reduce((total, day) => total + day.luxSeconds, 0) / SECONDS_IN_HOUR,
    gapHours: gapSeconds / SECONDS_IN_HOUR,
    peakLux: days.reduce((peak, day) => Math.max(peak, day.peak), 0),
  };
}

/** Imports never change, and a year of readings is too much to add up for every figure. */
const measured = new WeakMap<LoggerImport, Map<string, readonly LoggerDay[]>>();

/** What these imports, taken together, measured on each day that has a reading, in date order. */
export function loggerDays(imports: readonly LoggerImport[]): readonly LoggerDay[] {
  const [first] = imports;
  if (!first) return [];
  const known = measured.get(first) ?? new Map<string, readonly LoggerDay[]>();
  const key = imports.map(({ id }) => id).join();
  const days = known.get(key) ?? measure(mergeReadings(imports.map(({ readings }) => unpackReadings(readings)))).days;
  measured.set(first, known.set(key, days));
  return days;
}
