import type { Day } from '../day';
import type { Hundredths } from '../quantities';

/** Seven values, Monday first. */
export type ByWeekday<T> = readonly T[];

/** When the display lights are on. */
export interface Week {
  /** Bitmask, Monday is bit 0. With no open weekday the object is off display. */
  readonly openWeekdays: number;
  readonly displayHours: Hundredths;
  /** A weekday's own display hours, or null where `displayHours` holds. */
  readonly hoursByWeekday: ByWeekday<Hundredths | null>;
  readonly holidays: readonly Day[];
}

/** An evening event or photography, added on top of its day. */
export interface ExtraLight {
  readonly day: Day;
  readonly lux: Hundredths;
  readonly hours: Hundredths;
}

/** All the light that the objects of one room share. */
export interface Room extends Week {
  readonly backgroundLux: Hundredths;
  readonly serviceLux: Hundredths;
  readonly serviceHours: ByWeekday<Hundredths>;
  readonly daylightLux: Hundredths;
  readonly daylightHours: Hundredths;
  readonly extraLight: readonly ExtraLight[];
}

/** All that an estimate needs. */
export interface Light extends Room {
  readonly displayLux: Hundredths;
}

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'] as const;
export const EVERY_WEEKDAY = 0b1111111;

/** What "More light" holds when none of it is used. */
export const NO_MORE_LIGHT = {
  hoursByWeekday: WEEKDAYS.map(() => null),
  serviceLux: 0,
  serviceHours: WEEKDAYS.map(() => 0),
  daylightLux: 0,
  daylightHours: 0,
  extraLight: [],
} satisfies Partial<Room>;

export function opensOn(week: Pick<Week, 'openWeekdays'>, weekday: number): boolean {
  return (week.openWeekdays & (1 << weekday)) !== 0;
}

export function isOnDisplay(week: Pick<Week, 'openWeekdays'>): boolean {
  return week.openWeekdays !== 0;
}

/** Hours with the display lights on, on that weekday when it is not a holiday. */
export function displayHoursOn(week: Week, weekday: number): Hundredths {
  return opensOn(week, weekday) ? (week.hoursByWeekday[weekday] ?? week.displayHours) : 0;
}

export function weekOf({ openWeekdays, displayHours, hoursByWeekday, holidays }: Week): Week {
  return { openWeekdays, displayHours, hoursByWeekday, holidays };
}

export function roomOf(room: Room): Room {
  const { backgroundLux, serviceLux, serviceHours, daylightLux, daylightHours, extraLight } = room;
  return { ...weekOf(room), backgroundLux, serviceLux, serviceHours, daylightLux, daylightHours, extraLight };
}
