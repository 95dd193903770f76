import { z } from 'zod';
import type { Day } from '../day';
import type { Hundredths } from '../quantities';
import { optionalText, VALID } from './values';

/** What a meter showed at a display on one day. */
export interface LightReading {
  readonly day: Day;
  readonly lux: Hundredths;
  readonly readBy: string | null;
  readonly meter: string | null;
  /** It is kept and compared with limits, but sets no level. */
  readonly spotCheck: boolean;
  /** The level that was planned for its day, which holds again once no reading does. */
  readonly plannedLux?: Hundredths;
}

export const lightReading: z.ZodType<LightReading> = z.object({
  day: VALID.day,
  lux: VALID.lux,
  readBy: optionalText('Read by'),
  meter: optionalText('Meter'),
  spotCheck: z.boolean(),
  plannedLux: VALID.lux.optional(),
});

/** By date. Within one, the reading that counts comes first, and spot checks last. */
export function inReadingOrder(readings: readonly LightReading[]): LightReading[] {
  const names = ({ readBy, meter }: LightReading): string => `${readBy ?? ''}\n${meter ?? ''}`;
  return [...readings].sort(
    (a, b) =>
      a.day - b.day ||
      Number(a.spotCheck) - Number(b.spotCheck) ||
      b.lux - a.lux ||
      Number(names(a) > names(b)) - Number(names(a) < names(b)),
  );
}

export function isSameFigure(a: LightReading, b: LightReading): boolean {
  return a.day === b.day && a.lux === b.lux && a.spotCheck === b.spotCheck;
}

/** A blank name or meter agrees with any. */
export function isSameReading(a: LightReading, b: LightReading): boolean {
  const agrees = (name: 'readBy' | 'meter'): boolean => a[name] === null || b[name] === null || a[name] === b[name];
  return isSameFigure(a, b) && agrees('readBy') && agrees('meter');
}

/** The reading that counts on this date, from a list in order. */
export function countingOn(readings: readonly LightReading[], day: Day): LightReading | undefined {
  return readings.find(reading => reading.day === day && !reading.spotCheck);
}

/** The higher reading of the same date that counts instead of this one, from a list in order. */
export function outrankedBy(
  readings: readonly LightReading[],
  { day, lux, spotCheck }: Pick<LightReading, 'day' | 'lux' | 'spotCheck'>,
): LightReading | null {
  const counting = spotCheck ? undefined : countingOn(readings, day);
  return counting && counting.lux > lux ? counting : null;
}
