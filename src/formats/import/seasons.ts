import { fromHundredths } from '../../domain/quantities';
import { Refusal } from '../../domain/records/changes';
import { opensOn, type Season, WEEKDAYS } from '../../domain/records/light';
import { quoted } from '../table/table';
import { shortWeekday } from '../wording/show';

// Seasons in one cell: `11-01..02-28 dark; 03-01..03-31 Sat Sun 4`.

const SEASON = /^(\d\d)-(\d\d)\.\.(\d\d)-(\d\d) (?:dark|(.+) (\S+))$/i;

export function readSeasons(text: string, read: Record<'weekdays' | 'hours', (text: string) => number>): Season[] {
  return text.split(';').map(each => {
    const [, fromMonth, fromDay, toMonth, toDay, days, hours] = SEASON.exec(each.trim()) ?? [];
    if (!fromMonth) throw new Refusal(`${quoted(each.trim())} is not a season, such as 11-01..03-31 dark`);
    const week = days ? { openWeekdays: read.weekdays(days), displayHours: read.hours(hours!) } : null;
    return { from: Number(fromMonth + fromDay), to: Number(toMonth! + toDay), week };
  });
}

export function seasonsCell(seasons: readonly Season[]): string {
  const edge = (monthDay: number): string => String(monthDay).padStart(4, '0').replace(/\d\d/, '$&-');
  const days = (week: NonNullable<Season['week']>): string =>
    WEEKDAYS.filter(weekday => opensOn(week, weekday))
      .map(shortWeekday)
      .join(' ') || 'none';
  return seasons
    .map(
      ({ from, to, week }) =>
        `${edge(from)}..${edge(to)} ${week ? `${days(week)} ${fromHundredths(week.displayHours)}` : 'dark'}`,
    )
    .join('; ');
}
