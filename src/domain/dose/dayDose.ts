import { type Day, weekdayOf } from '../day';
import { displayHoursOn, type ExtraLight, type Light, opensOn } from '../records/light';
import { type Dose, HOURS_IN_DAY } from '../quantities';
import type { LoggerDay } from './loggerDays';

export const DOSE_PARTS = ['display', 'service', 'background', 'daylight', 'extra'] as const;
export type DosePart = (typeof DOSE_PARTS)[number];

export interface DayEstimate extends Readonly<Record<DosePart, Dose>> {
  readonly open: boolean;
  readonly total: Dose;
}

const FULL_COVER = 2300;

/**
 * The one place that knows a day's dose, from the light as it is in that day's season. 50 lux for 8 hours over 5 lux of
 * background is 400 + 5 × 16 = 480.
 */
export function estimateDay(light: Light, day: Day, holiday: boolean, extra: Dose): DayEstimate {
  const weekday = weekdayOf(day);
  const open = !holiday && opensOn(light, weekday);
  const displayHours = open ? displayHoursOn(light, weekday) : 0;
  const serviceHours = holiday ? 0 : (light.serviceHours[weekday] ?? 0);
  const display = light.displayLux * displayHours;
  const service = light.serviceLux * serviceHours;
  const background = light.backgroundLux * (HOURS_IN_DAY - displayHours - serviceHours);
  const daylight = open ? 0 : light.daylightLux * light.daylightHours;
  return {
    open,
    display,
    service,
    background,
    daylight,
    extra,
    total: display + service + background + daylight + extra,
  };
}

export function extraDose(extra: ExtraLight): Dose {
  return extra.lux * extra.hours;
}

/** An open day measured at under a quarter of its estimate may have had its sensor covered. */
export function isSuspectlyLow(estimate: DayEstimate, measured: LoggerDay): boolean {
  return estimate.open && measured.coveredHours >= FULL_COVER && measured.dose * 4 < estimate.total;
}

/**
 * What a logger makes a day count, or null where the estimate stands. A day with under 23 hours of readings counts the
 * larger of the two, so a dead battery never makes an object look safer. `imported` is the day's figure from a table,
 * which gives way to a full day of readings, and otherwise stands in for the estimate.
 */
export function measuredDay(
  estimate: DayEstimate,
  measured: LoggerDay,
  confirmedLow: boolean,
  imported?: Dose,
): Dose | null {
  if (measured.coveredHours < FULL_COVER && imported !== undefined) return Math.max(measured.dose, imported);
  if (measured.coveredHours < FULL_COVER) return measured.dose > estimate.total ? measured.dose : null;
  if (isSuspectlyLow(estimate, measured) && !confirmedLow) return null;
  return Math.max(measured.dose, estimate.extra);
}
