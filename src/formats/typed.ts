import { calendarDate, type Day, dayFrom } from '../domain/day';
import { MONTH_NAMES, type NumberMarks, type Show } from './show';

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

/** Also takes `7:30`. */
export function typedHours(input: string, marks: NumberMarks): Typed<number> {
  const clock = /^(\d{1,2}):([0-5]\d)$/.exec(input.trim());
  if (clock) return { value: Number(clock[1]) + Math.round(Number(clock[2]) / 0.6) / 100 };
  return input.includes(':') ? { error: 'Enter hours as 7.5 or 7:30' } : typedNumber(input, marks);
}

/** A number as a field shows it for editing. `typedNumber` reads it back unchanged. */
export function numberForField(value: number, { decimalMark }: NumberMarks): string {
  return String(value)
    .replace(/\.\d{3}$/, '$&0')
    .replace('.', decimalMark);
}

/** Two-digit years fall in the hundred years that end twenty years from now. */
export function fullYear(twoDigits: number, today: Day): number {
  const last = calendarDate(today).year + 20;
  return last - ((last - twoDigits) % 100);
}

/** Takes the user's date format with any separator, and also `2027-03-01` and month names. */
export function typedDate(input: string, show: Show, today: Day): Typed<Day> {
  const words =
    input
      .toLowerCase()
      .replace(/(\d)(?:st|nd|rd|th)\b/, '$1')
      .match(/\d+|[a-z]+/g) ?? [];
  const name = words.find(word => /\D/.test(word));
  const numbers = words.filter(word => word !== name);
  const { dateFormat } = show.options;
  const yearFirst = numbers[0]?.length === 4;

  let [year, month, dayOfMonth] = ['', '', ''] as (string | undefined)[];
  if (name) {
    month = String(MONTH_NAMES.findIndex(each => name.length >= 3 && each.toLowerCase().startsWith(name)) + 1);
    [dayOfMonth, year] = yearFirst ? numbers.reverse() : numbers;
  } else if (yearFirst) [year, month, dayOfMonth] = numbers;
  else if (dateFormat.startsWith('M')) [month, dayOfMonth, year] = numbers;
  else if (dateFormat.startsWith('D')) [dayOfMonth, month, year] = numbers;

  const whole = words.length === 3 && (year?.length === 2 || year?.length === 4);
  const day = whole
    ? dayFrom(year!.length === 2 ? fullYear(Number(year), today) : Number(year), Number(month), Number(dayOfMonth))
    : null;
  return day === null ? { error: `Enter a date such as ${show.date(today)}` } : { value: day };
}
