import { z } from 'zod';
import type { Day } from '../../domain/day';
import { sortedDays } from '../../domain/records/datedLight';
import { groupBy } from '../../domain/records/ledger';
import { EVERY_WEEKDAY, type Room, ROOM_FIELDS, type Week, WEEKDAYS } from '../../domain/records/light';
import { type Season, tidySeasons } from '../../domain/records/seasons';
import { alsoCheck, type FormReaders, type FormTexts, type LevelText } from '../shared/formValues';

/** The week and room fields that entries, week patterns and exhibitions share. */

export interface SeasonText {
  from: string;
  to: string;
  dark: boolean;
  week: { openWeekdays: number; displayHours: string };
}

export interface WeekText {
  openWeekdays: number;
  displayHours: string;
  hoursByWeekday: string[];
  holidays: Day[];
  seasons: SeasonText[];
  /** A date or range that was typed and not yet added still counts. */
  newHoliday: string;
}

export interface RoomText extends WeekText {
  backgroundLux: LevelText;
  serviceLux: LevelText;
  serviceHours: string;
  serviceByWeekday: string[];
  daylightLux: LevelText;
  daylightHours: string;
  extraLight: { day: string; lux: LevelText; hours: string }[];
}

/** The fields behind "More light", with their names for a message that stands away from them. */
export const MORE_LIGHT_FIELDS = {
  hoursByWeekday: 'Hours by weekday',
  serviceLux: 'Service light',
  serviceHours: 'Service hours',
  serviceByWeekday: 'Service hours',
  daylightLux: 'Daylight',
  daylightHours: 'Daylight hours',
  extraLight: 'Extra light',
  seasons: 'Seasons',
};

/** Checked before they are put in order, so that a complaint stands beside the season that it is about. */
function seasonsSchema(read: FormReaders): z.ZodType<readonly Season[], SeasonText[]> {
  const fields = {
    from: read.firstOfSeason.required,
    to: read.lastOfSeason.required,
    dark: z.boolean(),
    week: z.object({ openWeekdays: z.number(), displayHours: z.string() }),
  };
  const season = z
    .object(fields)
    .transform(({ dark, week: { openWeekdays, displayHours }, ...dates }, context): Season => {
      if (dark) return { ...dates, week: null };
      const hours = read.hours.required.safeParse(openWeekdays ? displayHours : '0');
      for (const { message } of hours.error?.issues ?? [])
        context.addIssue({ code: 'custom', path: ['week', 'displayHours'], message });
      return { ...dates, week: { openWeekdays, displayHours: hours.data ?? 0 } };
    });
  return alsoCheck(z.array(season), ROOM_FIELDS.seasons.check).transform(tidySeasons);
}

export function weekSchema(read: FormReaders): z.ZodType<Week, WeekText> {
  const fields = {
    openWeekdays: z.number(),
    displayHours: read.hours.orNull,
    hoursByWeekday: z.array(read.hours.orNull),
    holidays: z.array(z.number()),
    newHoliday: read.closure.orNull,
    seasons: seasonsSchema(read),
  };
  return z.object(fields).transform(({ newHoliday, ...week }, context) => {
    if (week.displayHours === null && week.openWeekdays)
      context.addIssue({ code: 'custom', path: ['displayHours'], message: 'Enter the hours' });
    return {
      ...week,
      displayHours: week.displayHours ?? 0,
      holidays: sortedDays([...week.holidays, ...(newHoliday ?? [])]),
    };
  });
}

export function roomSchema(read: FormReaders): z.ZodType<Room, RoomText> {
  const fields = {
    backgroundLux: read.level.required,
    serviceLux: read.level.orNull,
    serviceHours: read.hours.orNull,
    serviceByWeekday: z.array(read.hours.orNull),
    daylightLux: read.level.orNull,
    daylightHours: read.hours.orNull,
    extraLight: z.array(z.object({ day: read.date.required, lux: read.level.required, hours: read.hours.required })),
  };
  const others = z.object(fields).transform(({ serviceByWeekday, ...room }, context) => {
    const serviceHours = serviceByWeekday.map(hours => hours ?? room.serviceHours ?? 0);
    // Half of a pair would silently count as no light at all.
    const lacking = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (room.serviceLux && !serviceHours.some(Boolean)) lacking('serviceHours', 'Enter the hours');
    if (room.serviceLux === null && serviceHours.some(Boolean)) lacking('serviceLux', 'Enter the light level');
    if (room.daylightLux && !room.daylightHours) lacking('daylightHours', 'Enter the hours');
    if (room.daylightLux === null && room.daylightHours) lacking('daylightLux', 'Enter the light level');
    return {
      ...room,
      serviceHours,
      serviceLux: room.serviceLux ?? 0,
      daylightLux: room.daylightLux ?? 0,
      daylightHours: room.daylightHours ?? 0,
    };
  });
  return z.intersection(weekSchema(read), others);
}

export function weekText(week: Week | null | undefined, text: FormTexts): WeekText {
  return {
    openWeekdays: week?.openWeekdays ?? EVERY_WEEKDAY,
    displayHours: text.hours(week?.displayHours),
    hoursByWeekday: WEEKDAYS.map(weekday => text.hours(week?.hoursByWeekday[weekday])),
    holidays: [...(week?.holidays ?? [])],
    newHoliday: '',
    seasons: (week?.seasons ?? []).map(season => ({
      from: text.monthDay(season.from),
      to: text.monthDay(season.to),
      dark: !season.week,
      week: {
        openWeekdays: (season.week ?? week!).openWeekdays,
        displayHours: season.week?.openWeekdays ? text.hours(season.week.displayHours) : '',
      },
    })),
  };
}

/** Without a room, the background is left for the user to give: nought is a reading, not a default. */
export function roomText(room: Room | null | undefined, week: Week | null | undefined, text: FormTexts): RoomText {
  const serviceHours = room?.serviceHours ?? [];
  const service = serviceHours.some(Boolean) ? room : null;
  const daylight = room?.daylightHours ? room : null;
  const usual = [...groupBy(serviceHours, hours => hours).values()].sort((a, b) => b.length - a.length)[0]?.[0];
  return {
    ...weekText(room ?? week, text),
    backgroundLux: text.level(room?.backgroundLux),
    serviceLux: text.level(service?.serviceLux),
    serviceHours: usual ? text.hours(usual) : '',
    serviceByWeekday: WEEKDAYS.map(weekday =>
      serviceHours[weekday] === usual ? '' : text.hours(serviceHours[weekday]),
    ),
    daylightLux: text.level(daylight?.daylightLux),
    daylightHours: text.hours(daylight?.daylightHours),
    extraLight: (room?.extraLight ?? []).map(({ day, lux, hours }) => ({
      day: text.date(day),
      lux: text.level(lux),
      hours: text.hours(hours),
    })),
  };
}
