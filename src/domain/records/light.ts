import { z } from 'zod';
import type { Day } from '../day';
import type { Hundredths } from '../quantities';
import { field, namesOf, pick, type RecordOf } from './field';
import { checkSeasonsApart, monthDay, type Season } from './seasons';
import { bounded, listOf, VALID } from './values';

/** The fields of light, which entries, exhibitions and week patterns share. */

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'] as const;
export const EVERY_WEEKDAY = 0b1111111;

/** An evening event or photography, added on top of its day. */
export interface ExtraLight {
  readonly day: Day;
  readonly lux: Hundredths;
  readonly hours: Hundredths;
}

const extraLight: z.ZodType<ExtraLight> = z.object({ day: VALID.day, lux: VALID.lux, hours: VALID.hours });

const openWeekdays = bounded(0, EVERY_WEEKDAY, 'Choose the weekly open days');
const season: z.ZodType<Season> = z.object({
  from: monthDay,
  to: monthDay,
  week: z.object({ openWeekdays, displayHours: VALID.hours }).nullable(),
});

/** All the light that the objects of one room share. Lists by weekday have seven values, Monday first. */
export const ROOM_FIELDS = {
  displayHours: field('hours', VALID.hours, { history: 'Display hours', heading: 'Display hours', needed: true }),
  /** Bitmask, Monday is bit 0. With no open weekday, here or in a season, the object is off display. */
  openWeekdays: field('weekdays', openWeekdays, {
    history: 'Open days',
    heading: 'Weekly open days',
    needed: true,
  }),
  holidays: field('days', listOf(VALID.day), { blank: [], history: 'Holidays', heading: 'Holidays' }),
  backgroundLux: field('lux', VALID.lux, { history: 'Background light', heading: 'Background lux', needed: true }),
  /** A weekday's own display hours, or null where `displayHours` holds. */
  hoursByWeekday: field('ownHours', listOf(VALID.hours.nullable(), 7), {
    blank: WEEKDAYS.map(() => null),
    history: 'Hours by weekday',
    heading: 'Hours by weekday',
  }),
  serviceLux: field('lux', VALID.lux, { blank: 0, history: 'Service light', heading: 'Service lux' }),
  serviceHours: field('serviceHours', listOf(VALID.hours, 7), {
    blank: WEEKDAYS.map(() => 0),
    history: 'Service hours',
    heading: 'Service hours',
  }),
  extraLight: field('extras', listOf(extraLight), { blank: [], history: 'Extra light', heading: 'Extra light' }),
  daylightLux: field('lux', VALID.lux, { blank: 0, history: 'Daylight', heading: 'Daylight lux' }),
  daylightHours: field('hours', VALID.hours, { blank: 0, history: 'Daylight hours', heading: 'Daylight hours' }),
  seasons: field('seasons', listOf(season).superRefine(checkSeasonsApart), {
    blank: [],
    history: 'Seasons',
    heading: 'Seasons',
  }),
};

/** When the display lights are on. */
export const WEEK_FIELDS = pick(ROOM_FIELDS, ['displayHours', 'openWeekdays', 'holidays', 'hoursByWeekday', 'seasons']);

/** All of a room's light that has no date. */
export const WEEKLY_FIELDS = namesOf(ROOM_FIELDS).filter(
  (name): name is Exclude<keyof Room, 'holidays' | 'extraLight'> => name !== 'holidays' && name !== 'extraLight',
);

export type Week = RecordOf<typeof WEEK_FIELDS>;
export type Room = RecordOf<typeof ROOM_FIELDS>;

/** All that an estimate needs. */
export interface Light extends Room {
  readonly displayLux: Hundredths;
}

export function opensOn(week: Pick<Week, 'openWeekdays'>, weekday: number): boolean {
  return (week.openWeekdays & (1 << weekday)) !== 0;
}

export function isOnDisplay({ openWeekdays: usual, seasons }: Pick<Week, 'openWeekdays' | 'seasons'>): boolean {
  return usual !== 0 || seasons.some(({ week }) => week?.openWeekdays);
}

/** The light on a season's days or, with none, the usual light. A dark season leaves only extra light. */
export function inSeason<T extends Room>(room: T, season: Season | undefined): T {
  if (!season) return room;
  if (!season.week) return { ...room, openWeekdays: 0, backgroundLux: 0, serviceLux: 0, daylightLux: 0 };
  return { ...room, ...season.week, hoursByWeekday: ROOM_FIELDS.hoursByWeekday.blank };
}

/** Hours with the display lights on, on that weekday when it is not a holiday. */
export function displayHoursOn(week: Week, weekday: number): Hundredths {
  return opensOn(week, weekday) ? (week.hoursByWeekday[weekday] ?? week.displayHours) : 0;
}

export function weekOf(week: Week): Week {
  return pick(week, namesOf(WEEK_FIELDS));
}

export function roomOf(room: Room): Room {
  return pick(room, namesOf(ROOM_FIELDS));
}
