import type { Day } from '../../domain/day';
import { runsOfDays } from '../../domain/records/datedLight';
import type { Season } from '../../domain/records/seasons';
import type { Show } from './show';

const MOST_LISTED = 4;

/** "1 Nov – 28 Feb: dark; 1 Mar – 31 Mar: Sat, Sun, 4 hours", or nothing without seasons. */
export function seasonsText(seasons: readonly Season[], show: Show): string {
  const light = (week: Season['week']): string =>
    !week ? 'dark' : week.openWeekdays ? `${show.weekdays(week)}, ${show.hours(week.displayHours)}` : 'closed';
  return seasons
    .map(({ from, to, week }) => `${show.monthDay(from)} – ${show.monthDay(to)}: ${light(week)}`)
    .join('; ');
}

/** "Closed 1 Aug 2028 – 21 Aug 2028, 24 Dec 2028", a count where there are many, or nothing. */
export function closuresText(holidays: readonly Day[], show: Show): string {
  if (!holidays.length) return '';
  const isLong = runsOfDays(holidays).length > MOST_LISTED;
  return `Closed ${isLong ? `on ${show.count(holidays.length, 'holiday')}` : show.days(holidays)}`;
}
