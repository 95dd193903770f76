import { searchKey } from '../../domain/accession';
import { addMonths, calendarDate, type Day, dayFrom } from '../../domain/day';
import { type MonthDay, monthDayOf } from '../../domain/records/seasons';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

/** The starts of month names in English, French, German, Dutch, Spanish and Italian. */
const MONTHS = [
  /^(jan|ene|gen)/,
  /^fe[bv]/,
  /^(mar|mrz|mrt|maa)/,
  /^(apr|avr|abr)/,
  /^(ma[yig]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^se[pt]/,
  /^o[ckt]t/,
  /^nov/,
  /^(de[cz]|dic)/,
];
const FILLER = /^(st|nd|rd|th|er|of|de|at|t|г|(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?)$/;
/** Anything but a separator is a word, in any script, so that nothing beside a date is passed over. */
const WORDS = /\d+|[^\d\s.,:;/\\|_'"()[\]@·\u200b-\u2015−-]+/g;

/** Two-digit years fall in the hundred years that end twenty years from now. */
function fullYear(digits: string, today: Day): number {
  const last = calendarDate(today).year + 20;
  return digits.length === 2 ? last - ((last - Number(digits)) % 100) : Number(digits);
}

/** A date with any separators. `order` matters only where neither a month's name nor a leading year settles it. */
export function readDate(text: string, order: DateOrder, today: Day): Day | null {
  if (text.length > 40) return null;
  const words = (
    searchKey(text.replace(/(\d) ?[年月日년월일]/g, '$1 '))
      .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
      .match(WORDS) ?? []
  ).filter(word => !FILLER.test(word));
  if (words.length !== 3) return null;
  const named = words.findIndex(word => /\D/.test(word));
  const places = words[0]!.length === 4 && named !== 0 ? 'ymd' : named === 0 ? 'mdy' : named === 1 ? 'dmy' : order;
  const [year, month, day] = [...'ymd'].map(part => words[places.indexOf(part)]!) as [string, string, string];
  if (day.length > 2 || (year.length !== 2 && year.length !== 4)) return null;
  return dayFrom(
    fullYear(year, today),
    named < 0 ? Number(month) : MONTHS.findIndex(name => name.test(month)) + 1,
    Number(day),
  );
}

/** A date with no year: "1 Nov", "11/1" or just "November", which as an `end` is its last day. */
export function readMonthDay(text: string, order: DateOrder, edge: 'start' | 'end'): MonthDay | null {
  const isMonth = !/\d/.test(text);
  // In a leap year, so that 29 February is a date.
  const day = readDate(`${isMonth ? '1 ' : ''}${text} 2000`, order === 'dmy' ? 'dmy' : 'mdy', 0);
  return day === null ? null : monthDayOf(isMonth && edge === 'end' ? addMonths(day, 1) - 1 : day);
}

/** What stands between the ends of a range. A hyphen needs its spaces, since dates hold hyphens too. */
export const RANGE_MARK = /\.{2,3}|[…–—]|\s-\s|\s(?:to|until|till|through|bis|au)\s/i;
