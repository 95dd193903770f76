import type { Day } from '../../domain/day';
import { attempt, Refusal } from '../../domain/records/changes';
import { closureDays } from '../../domain/records/datedLight';
import type { MonthDay } from '../../domain/records/seasons';
import type { NumberMarks, Show } from '../wording/show';
import { type DateOrder, RANGE_MARK, readDate, readMonthDay } from './dateSpelling';

/** Numbers and dates as people type them into a form. */

export type Typed<T> = { readonly value: T; readonly error?: undefined } | { readonly error: string };

const NOT_A_NUMBER = { error: 'Enter a number, such as 50 or 7.5' };
const THOUSANDS = /^[1-9]\d{0,2}(?:([.,])\d{2,3})?(?:\1\d{2,3})*$/;

function isGrouped(digits: string): boolean {
  return THOUSANDS.test(digits) && /[.,]\d{3}$/.test(digits);
}

/** `7.5` and `7,5` both work, as do `15000`, `15 000` and the device's own thousands mark. */
export function typedNumber(input: string, { groupMark }: NumberMarks, mostDecimals = 2): Typed<number> {
  const text = input.trim().replace(/(\d)[\s'’](?=\d{3}(?!\d))/g, '$1');
  const match = /^([-−]?)([\d.,]*?)(?:([.,])(\d*))?$/.exec(text);
  if (!match || !/\d/.test(text)) return NOT_A_NUMBER;
  const [, minus, whole = '', mark = '', tail = ''] = match;
  const signed = (value: number): Typed<number> => ({ value: minus && value ? -value : value });

  if (isGrouped(whole + mark + tail)) {
    const thousands = (whole + tail).replace(/\D/g, '');
    if (mark === groupMark || /\D/.test(whole)) return signed(Number(thousands));
    const small = `${whole}${mark}${tail}`.replace(/[.,]?0*$/, '');
    const asDecimal = small === text ? (mostDecimals > 3 ? `${text}0` : `${whole}${mark}${tail.slice(0, 2)}`) : small;
    return { error: `${text} could mean ${thousands} or ${asDecimal}. Type the one you mean.` };
  }
  if (/\D/.test(whole) && (!isGrouped(whole) || whole.includes(mark))) return NOT_A_NUMBER;
  if (tail.replace(/0+$/, '').length > mostDecimals) {
    return { error: mostDecimals ? `Use at most ${mostDecimals} decimals` : 'Enter a whole number' };
  }
  return signed(Number(`${whole.replace(/\D/g, '') || 0}.${tail || 0}`));
}

/** `7:30` as 7.5, or null for any other spelling. */
export function clockHours(text: string): number | null {
  const clock = /^(\d{1,2})[:h]([0-5]\d)(?::00)?$/.exec(text.trim());
  return clock && Number(clock[1]) + Number(clock[2]) / 60;
}

export function typedHours(input: string, marks: NumberMarks): Typed<number> {
  const value = clockHours(input);
  if (value !== null) return { value };
  return input.includes(':') ? { error: 'Enter hours as 7.5 or 7:30' } : typedNumber(input, marks);
}

/** A number as a field shows it for editing. `typedNumber` reads it back unchanged. */
export function numberForField(value: number, { decimalMark }: Pick<NumberMarks, 'decimalMark'>): string {
  return String(value)
    .replace(/\.\d{3}$/, '$&0')
    .replace('.', decimalMark);
}

function orderOf({ options: { dateFormat } }: Show): DateOrder {
  return dateFormat.startsWith('D') ? 'dmy' : dateFormat.startsWith('M') ? 'mdy' : 'ymd';
}

/** Takes the user's date format with any separator, and also `2027-03-01` and month names. */
export function typedDate(input: string, show: Show, today: Day): Typed<Day> {
  const day = readDate(input, orderOf(show), today);
  return day === null ? { error: `Enter a date such as ${show.date(today)}` } : { value: day };
}

/** One date, or each day of a range. Its start may leave out what its end says: "1–21 Aug 2028". */
export function typedClosure(input: string, show: Show, today: Day): Typed<Day[]> {
  const read = (text: string): Day | null => readDate(text, orderOf(show), today);
  const single = read(input);
  if (single !== null) return { value: [single] };
  const [first = '', last = '', ...more] = input.replace(/^(\s*\d\d?)-(?=\d\d? \p{L})/u, '$1–').split(RANGE_MARK);
  const shared = [/\d{4}\s*$/, /\p{L}+\.?,? \d{4}\s*$/u].map(tail => `${first} ${tail.exec(last)?.[0] ?? ''}`);
  const [start = null] = [first, ...shared].map(read).filter(day => day !== null);
  const end = read(last);
  if (start === null || end === null || more.length)
    return { error: `Enter a date such as ${show.date(today)}, or two with “to” between them` };
  const days = attempt(() => closureDays({ start, end }));
  return days instanceof Refusal ? { error: days.message } : { value: days };
}

export function typedMonthDay(input: string, show: Show, edge: 'start' | 'end'): Typed<MonthDay> {
  const value = readMonthDay(input, orderOf(show), edge);
  return value === null ? { error: `Enter a month, or a day such as ${show.monthDay(1115)}` } : { value };
}

export function meansNoEnd(text: string): boolean {
  return /^(on[ -]?going|until further notice|permanent|open[ -]ended)\.?$/i.test(text.trim());
}
