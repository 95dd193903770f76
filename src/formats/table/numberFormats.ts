import { format, isDateFormat, isValidFormat } from 'numfmt';
import type { TypedCell } from './table';

/** Turns a workbook's number into a cell. */
export type NumberFormat = (value: number) => TypedCell;

const DAY = 86_400;
const SERIAL_OF_1970 = 25_569;
const SERIAL_OF_1904 = 1462;
const SERIAL_OF_10000 = 2_958_466;
/** Excel counts a 29 February 1900 that never was. */
const FALSE_LEAP_DAY = 60;
const LONGEST_PATTERN = 255;

/** Formats that a workbook names by number alone (ECMA-376, 18.8.30). Currency signs depend on the reader's country. */
const BUILT_IN: Readonly<Record<number, string>> = {
  1: '0',
  2: '0.00',
  3: '#,##0',
  4: '#,##0.00',
  9: '0%',
  10: '0.00%',
  11: '0.00E+00',
  12: '# ?/?',
  13: '# ??/??',
  37: '#,##0 ;(#,##0)',
  38: '#,##0 ;(#,##0)',
  39: '#,##0.00;(#,##0.00)',
  40: '#,##0.00;(#,##0.00)',
  41: '#,##0',
  43: '#,##0.00',
  46: '[h]:mm:ss',
  48: '##0.0E+0',
};
const BUILT_IN_DATES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
  [71, 81],
] as const;

export function builtInPattern(id: number): string | undefined {
  return BUILT_IN[id] ?? (BUILT_IN_DATES.some(([first, last]) => id >= first && id <= last) ? 'yyyy-mm-dd' : undefined);
}

export const plain: NumberFormat = value => ({ text: String(value), number: value });

function duration(seconds: number): TypedCell {
  const parts = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
  return { text: parts.map(part => String(part).padStart(2, '0')).join(':'), number: null };
}

function moment(secondsSince1970: number): TypedCell {
  const iso = new Date(secondsSince1970 * 1000).toISOString();
  return { text: iso.slice(0, secondsSince1970 % DAY ? 19 : 10).replace('T', ' '), number: null };
}

/** Under two days is a time of day or a length of time, such as 7:30 or 24:00. */
function dateFormat(isElapsed: boolean, date1904: boolean): NumberFormat {
  return value => {
    const seconds = Math.round(value * DAY);
    const shift = date1904 ? SERIAL_OF_1904 : Number(value < FALSE_LEAP_DAY);
    if (!(value >= 0 && seconds / DAY + shift < SERIAL_OF_10000)) return plain(value);
    return isElapsed || value < 2 ? duration(seconds) : moment(seconds + (shift - SERIAL_OF_1970) * DAY);
  };
}

/** A date that is stored in ISO form, as strict workbooks do. One with a zone's offset stays as it is written. */
export function isoCell(text: string): TypedCell {
  const [whole, day, hours = 0, minutes = 0, seconds = 0] =
    /^(?=.)(?:1899-12-3[01](?=T)|(\d{4}-\d\d-\d\d))?T?(?:(\d\d):(\d\d)(?::(\d\d(?:\.\d+)?))?)?Z?$/.exec(text) ?? [];
  const time = Math.round(Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds));
  if (whole && !day) return duration(time);
  const start = Date.parse(`${day}T00:00:00Z`) / 1000;
  return Number.isFinite(start) && moment(start).text === day ? moment(start + time) : { text, number: null };
}

/** Never throws. Where a pattern cannot be read, or would hide the number, the number is written plainly. */
export function numberFormat(written: string | undefined, date1904: boolean): NumberFormat {
  if (!written || written.length > LONGEST_PATTERN || /^(general|@)$/i.test(written)) return plain;
  // A country's code picks the currency's sign and the months' names, not the decimal mark.
  const pattern = written.replace(/\[\$([^\]-]*)-[^\]]*\]/g, (_, sign: string) => (sign ? `"${sign}"` : ''));
  const codes = pattern.replace(/"[^"]*"|\\.|\[(?![hms]+\])[^\]]*\]/gi, '');
  const isValid = isValidFormat(pattern);
  if (isValid ? isDateFormat(pattern) : /yy|dd|h:m/i.test(codes))
    return dateFormat(/\[[hms]+\]/i.test(codes), date1904);
  if (!isValid) return plain;
  return value => {
    try {
      const text = format(pattern, value, { nbsp: false, overflow: '' }).trim();
      return text ? { text, number: value } : plain(value);
    } catch {
      return plain(value);
    }
  };
}
