import { searchKey } from '../../domain/accession';
import { type Day, NO_END } from '../../domain/day';
import { levelToLux, toDose, toHundredths } from '../../domain/quantities';
import { Refusal } from '../../domain/records/changes';
import { closureDays, sortedDays } from '../../domain/records/datedLight';
import type { FieldKind } from '../../domain/records/field';
import { EVERY_WEEKDAY, WEEKDAYS } from '../../domain/records/light';
import type { NumberUnit } from '../table/numbers';
import { type Cell, quoted, textOf } from '../table/table';
import { RANGE_MARK } from '../typed/dateSpelling';
import { clockHours, meansNoEnd } from '../typed/typed';
import { readSeasons } from './seasons';

/** Reads the plain dates and numbers inside a cell. A first pass uses one that only collects their spellings. */
export interface Scalars {
  readonly date: (text: string) => Day | null;
  readonly number: (text: string, unit?: NumberUnit) => number | null;
}

const WEEKDAY_NAMES = [
  /^(m|mo|mon|mondays?|montag|lun|lundi|lunes)$/,
  /^(tu|tue|tues|tuesdays?|di|dienstag|mar|mardi|martes)$/,
  /^(w|we|wed|weds|wednesdays?|mi|mittwoch|mer|mercredi|miercoles)$/,
  /^(th|thu|thur|thurs|thursdays?|do|donnerstag|jeu|jeudi|jueves)$/,
  /^(f|fr|fri|fridays?|freitag|ven|vendredi|viernes)$/,
  /^(sa|sat|saturdays?|samstag|sam|samedi|sabado)$/,
  /^(su|sun|sundays?|so|sonntag|dim|dimanche|domingo)$/,
];
const WHOLE_WEEKS: [RegExp, number][] = [
  [/^(none|closed|never|off display)$/, 0],
  [/^(all|daily|every ?day|all week|7 days)$/, EVERY_WEEKDAY],
  [/^weekdays$/, 0b0011111],
  [/^weekends?$/, 0b1100000],
];
const DATES =
  /\d{4}-\d\d-\d\d(?:[ T]00:00(?::00)?)?|\d+[./-]\w+[./-]\d+|\d+\w*\.? \p{L}+\.?,? \d+|\p{L}+\.? \d+\w*,? \d+|[^\s,;|]+/gu;

/** A spreadsheet would run text that starts like a formula. Exports put one apostrophe in front, and imports take it off. */
export const FORMULA_START = /^'*[=+\-@\t\r]/;

function unreadable(text: string, what: string): never {
  throw new Refusal(`${quoted(text)} is not ${what}`);
}

/** "Mon Wed", "Tue, Thu", "Sat-Mon" or "none". */
function weekdays(text: string): number {
  const key = searchKey(text);
  const whole = WHOLE_WEEKS.find(([pattern]) => pattern.test(key));
  if (whole) return whole[1];
  let mask = 0;
  for (const part of key
    .replace(/\./g, '')
    .replace(/\s*([-–—]|\bto\b|\bthrough\b)\s*/g, '-')
    .split(/(?:[\s,;/|&+]|\band\b)+/)
    .filter(Boolean)) {
    const [first = -1, last = first, ...more] = part
      .split('-')
      .map(name => WEEKDAY_NAMES.findIndex(pattern => pattern.test(name)));
    if (first < 0 || last < 0 || more.length)
      unreadable(text, 'a list of weekdays, such as Tue-Sun, Mon Wed Fri or none');
    for (let offset = 0; offset <= (last - first + 7) % 7; offset++) mask |= 1 << ((first + offset) % 7);
  }
  return mask || unreadable(text, 'a list of weekdays');
}

/** The two sides of each `a=b` in a cell. */
function pairs(text: string, example: string): [string, string][] {
  const found = [...text.matchAll(/([^=]+)=\s*([^\s;|]+)[\s;|]*/gy)];
  if (found.reduce((length, [match]) => length + match.length, 0) < text.length)
    unreadable(text, `a list such as ${example}`);
  return found.map(([, name, value]) => [name!.trim(), value!.replace(/,$/, '')]);
}

/** "2028-12-24 2028-08-01..2028-08-21" */
function daysAndRanges(text: string, date: (text: string) => Day): Day[] {
  const pieces = text
    // Dashes within a date join no range.
    .replace(/\b(\d{1,4})[–—](\w{1,9})[–—](\d{1,4})\b/g, '$1-$2-$3')
    .split(RANGE_MARK)
    .map(piece => (piece.match(DATES) ?? []).map(date));
  if (pieces.length > 1 && pieces.some(days => !days.length))
    unreadable(text, 'a list of dates and ranges, such as 2028-08-01..2028-08-21');
  const ranges = pieces.slice(1).flatMap(([end], index) => {
    const before = pieces[index]!;
    return closureDays({ start: before[before.length - 1]!, end: end! });
  });
  return sortedDays([...pieces.flat(), ...ranges]);
}

/** A cell that is not blank, as a value in the records' units. It throws a refusal that quotes the cell. */
export function readValue(
  kind: FieldKind,
  cell: Cell,
  scalars: Scalars,
  options: { footCandles: boolean; escaped: boolean; unit?: NumberUnit },
): unknown {
  const text = textOf(cell);
  const number = (part: string, unit?: NumberUnit): number =>
    (typeof cell === 'object' ? cell.number : null) ??
    scalars.number(part, unit) ??
    unreadable(part, scalars.number(part) === null ? 'a number' : 'in the unit of this column');
  const hours = (part: string): number => toHundredths(clockHours(part) ?? number(part, 'hours'));
  const date = (part: string): Day => scalars.date(part) ?? unreadable(part, 'a date');
  const byWeekday = (otherwise: number | null): (number | null)[] => {
    const given = pairs(text, 'Fri=11 Sat=9').map(([days, value]) => [weekdays(days), hours(value)] as const);
    return WEEKDAYS.map(weekday => given.find(([mask]) => mask & (1 << weekday))?.[1] ?? otherwise);
  };
  // No date or figure is this long, and patterns would take seconds over it.
  if (kind !== 'text' && text.length > 100 && /[^\s,;|/]{100}|\s{100}/.test(text))
    unreadable(text, 'of a sensible length');
  switch (kind) {
    case 'readings':
    case 'details':
    case 'text': {
      const plain = options.escaped && text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
      return plain.includes('\r') ? plain.replace(/\r\n?/g, '\n') : plain;
    }
    case 'names':
      return text.split(' ');
    case 'day':
      return date(text);
    case 'lastDay':
      return meansNoEnd(text) ? NO_END : date(text);
    case 'days':
      return /^(none|-)$/i.test(text) ? [] : daysAndRanges(text, date);
    case 'lux':
      return levelToLux(number(text, 'lux'), options.footCandles ? 'fc' : 'lux');
    case 'hours':
      return hours(text);
    case 'dose':
      return toHundredths(number(text, 'luxHours')) * 100;
    case 'exactDose':
      return toDose(number(text, 'luxHours'));
    case 'count':
      return number(text, options.unit);
    case 'flag':
      return (
        /^(yes|y|true|1|x|ja|oui|wahr|vrai)$/i.test(text) ||
        (/^(no|n|false|0|nein|non|falsch|faux)$/i.test(text) ? false : unreadable(text, 'yes or no'))
      );
    case 'status':
      return /^(planned|logged)$/i.test(text) ? text.toLowerCase() : unreadable(text, 'planned or logged');
    case 'seasons':
      return readSeasons(text, { weekdays, hours });
    case 'weekdays':
      return weekdays(text);
    case 'ownHours':
      return byWeekday(null);
    case 'serviceHours':
      return text.includes('=') ? byWeekday(0) : WEEKDAYS.map(() => hours(text));
    case 'extras':
      return pairs(text.replace(/(\d) ?[x×*] ?(?=\d)/gi, '$1x'), '2027-04-16=300x2').map(([day, light]) => {
        const [lux = '', length = '', ...more] = light.split('x');
        return more.length || !length
          ? unreadable(light, 'lux and hours, such as 300x2')
          : { day: date(day), lux: toHundredths(number(lux)), hours: hours(length) };
      });
    case 'dayDoses': {
      // One date and then a figure for each day from it, which keeps ten years within a spreadsheet's cell.
      return pairs(text, '2027-04-16=410/395.5').flatMap(([first, doses]) =>
        doses.split('/').map((dose, offset) => ({ day: date(first) + offset, dose: toDose(number(dose)) })),
      );
    }
  }
}
