import { fromHundredths } from '../../domain/quantities';
import { attempt, Refusal } from '../../domain/records/changes';
import { opensOn, WEEKDAYS } from '../../domain/records/light';
import { type MonthDay, type Season, tidySeasons } from '../../domain/records/seasons';
import { quoted } from '../table/table';
import { RANGE_MARK, readMonthDay } from '../typed/dateSpelling';
import { shortWeekday } from '../wording/show';

// Seasons in one cell: `11-01..02-28 dark; 03-01..03-31 Sat Sun 4`, or `Nov-Feb: shuttered; March Sat-Sun 4 hours`.

type Readers = Record<'weekdays' | 'hours', (text: string) => number>;

const DAY = String.raw`\d\d?(?:st|nd|rd|th|er)?`;
const MONTH = String.raw`\p{L}{3,}\.?`;
/** Figures alone are `11-01` or `1.11.`: with a slash, nothing says which is the month. */
const EDGE = String.raw`\d\d-\d\d|\d\d?\.\d\d?\.|${DAY}[-. ]{0,2}${MONTH}|${MONTH}(?: ${DAY})?`;
const SEASON = new RegExp(`^(?:from )?(${EDGE})(?: ?(?:${RANGE_MARK.source}|-) ?(${EDGE}))?[ :,=]+(.+)$`, 'iu');
const DARK = /^(dark|shuttered|covered)$/i;
const LONGEST = 200;

function readSeason(text: string, read: Readers): Season {
  const refuse = (why: string): never => {
    throw new Refusal(`${quoted(text)} ${why}`);
  };
  const [, from = '', to = from, light = ''] =
    (text.length <= LONGEST ? SEASON.exec(text) : null) ??
    refuse('is not a season, such as 11-01..03-31 dark or Apr-Oct Wed-Sun 6');
  const edge = (part: string, which: 'start' | 'end'): MonthDay =>
    readMonthDay(part, /^\d+\./.test(part) ? 'dmy' : 'mdy', which) ??
    refuse(`has ${quoted(part)}, which is not a day of the year, such as 11-01 or 1 Nov`);
  const dates = { from: edge(from, 'start'), to: edge(to, 'end') };
  if (DARK.test(light)) return { ...dates, week: null };
  const [, days = light, hours] = /^(\D*?)[ :,=]+(\d.*)$/.exec(light) ?? [];
  const openWeekdays = attempt(() => read.weekdays(days));
  if (openWeekdays instanceof Refusal) return refuse('needs “dark”, “closed”, or open days and hours after its dates');
  if (openWeekdays && !hours) refuse('needs its hours after the open days, such as Sat Sun 4');
  return { ...dates, week: { openWeekdays, displayHours: hours ? read.hours(hours) : 0 } };
}

export function readSeasons(text: string, read: Readers): Season[] {
  if (/^(none|-)$/i.test(text)) return [];
  const seasons = text.split(/[;|\r\n]/).map(each => each.replace(/\s+/g, ' ').trim());
  return tidySeasons(seasons.filter(Boolean).map(each => readSeason(each, read)));
}

export function seasonsCell(seasons: readonly Season[]): string {
  const edge = (monthDay: MonthDay): string => String(monthDay).padStart(4, '0').replace(/\d\d/, '$&-');
  const light = (week: Season['week']): string => {
    if (!week) return 'dark';
    const days = WEEKDAYS.filter(weekday => opensOn(week, weekday)).map(shortWeekday);
    return days.length ? `${days.join(' ')} ${fromHundredths(week.displayHours)}` : 'none';
  };
  return seasons.map(({ from, to, week }) => `${edge(from)}..${edge(to)} ${light(week)}`).join('; ');
}
