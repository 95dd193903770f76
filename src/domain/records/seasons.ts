import { z } from 'zod';
import { calendarDate, type DateRange, type Day, dayFrom } from '../day';
import type { Hundredths } from '../quantities';

/** A day of any year: 1 November is 1101. There is no 229, since 29 February goes with the 28th. */
export type MonthDay = number;

/** Days that come back each year. It runs over the new year where `to` is before `from`. */
export interface Season {
  readonly from: MonthDay;
  readonly to: MonthDay;
  /** In place of the usual open days and all their hours. Null where it is dark: shuttered or covered. */
  readonly week: { readonly openWeekdays: number; readonly displayHours: Hundredths } | null;
}

/** A run of days, with the place of their season in its list, or -1 outside all seasons. */
export interface SeasonRun extends DateRange {
  readonly place: number;
}

const COMMON_YEAR = 2001;

export function monthDayOf(day: Day): MonthDay {
  const { month, dayOfMonth } = calendarDate(day);
  return month * 100 + (month === 2 ? Math.min(dayOfMonth, 28) : dayOfMonth);
}

function dayIn(year: number, monthDay: MonthDay): Day | null {
  return dayFrom(year, Math.floor(monthDay / 100), monthDay % 100);
}

function covers({ from, to }: Season, monthDay: MonthDay): boolean {
  return from <= to ? from <= monthDay && monthDay <= to : monthDay >= from || monthDay <= to;
}

/** The place in the list of that day's season, or -1. */
export function seasonPlace(seasons: readonly Season[], day: Day): number {
  if (!seasons.length) return -1;
  const monthDay = monthDayOf(day);
  return seasons.findIndex(season => covers(season, monthDay));
}

/** The range cut at the edges of the seasons, in date order. Cost follows the edges and not the days. */
export function seasonRuns(seasons: readonly Season[], { start, end }: DateRange): SeasonRun[] {
  const edges = seasons
    .flatMap(({ from, to }, place) => [
      { on: from, place },
      { on: monthDayOf(dayIn(COMMON_YEAR, to)! + 1), place: -1 },
    ])
    // Where one season follows another, its start comes last and so holds.
    .sort((a, b) => a.on - b.on || a.place - b.place);
  const runs: SeasonRun[] = [];
  let run = { start, place: seasonPlace(seasons, start) };
  for (let year = calendarDate(start).year, last = calendarDate(end).year; year <= last; year++) {
    for (const { on, place } of edges) {
      const day = dayIn(year, on);
      if (day === null || day <= start || day > end) continue;
      if (day > run.start) runs.push({ start: run.start, end: day - 1, place: run.place });
      run = { start: day, place };
    }
  }
  return [...runs, { start: run.start, end, place: run.place }];
}

/** As they are kept, so that the same seasons are always equal: in calendar order, with no hours where never open. */
export function tidySeasons(seasons: readonly Season[]): Season[] {
  return seasons
    .map(season =>
      season.week?.openWeekdays === 0 ? { ...season, week: { openWeekdays: 0, displayHours: 0 } } : season,
    )
    .sort((a, b) => a.from - b.from);
}

export const monthDay = z
  .number('Enter a day and a month')
  .refine(
    value => Number.isInteger(value) && dayIn(COMMON_YEAR, value) !== null,
    'A season’s dates must be in the calendar',
  );

export function checkSeasonsApart(seasons: readonly Season[], context: z.RefinementCtx): void {
  const place = seasons.findIndex((season, index) =>
    seasons.slice(0, index).some(other => covers(other, season.from) || covers(season, other.from)),
  );
  if (place >= 0) context.addIssue({ code: 'custom', path: [place, 'from'], message: 'Seasons cannot overlap' });
}
