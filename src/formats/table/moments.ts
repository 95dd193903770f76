import { SECONDS_IN_DAY } from '../../domain/dose/readings';

export interface Moment {
  /** All that is not the time, so that words left over make the date unreadable. */
  readonly date: string;
  /** From midnight, as printed: a zone is passed over. Null without a time, NaN for one that no clock shows. */
  readonly seconds: number | null;
}

/** A spreadsheet's number for 1 January 1970. */
export const SERIAL_OF_1970 = 25_569;

const LONGEST = 80;
const MORNING = String.raw`a\.? ?m\.?|오전|午前|上午|π\.?μ\.?|ص|öö|vorm\.?|v\.?m\.?|f\.?m\.?|ap\.|dop\.|de\.|дп`;
const AFTERNOON = String.raw`p\.? ?m\.?|오후|午後|下午|μ\.?μ\.?|م|ös|nachm\.?|n\.?m\.?|e\.?m\.?|ip\.|odp\.|du\.|пп`;
const HALF_BEFORE = new RegExp(String.raw`([\s\d,.日일]|^)(?:(${MORNING})|(${AFTERNOON}))\s*$`, 'i');
const HALF_AFTER = new RegExp(String.raw`^\s*(?:(${MORNING}|a)|(${AFTERNOON}|p))(?=[\s,+-]|$)`, 'i');
const WORD_BEFORE = /\s(kl\.?|klo|um|om|à|a las|alle|ore)\s*$/i;
const ZONE = /^(?:\s*(?:Uhr|uur|hrs|h)\b)?(?:\s*(?:[Zz]|UTC|utc|GMT|[A-Z]{1,3}[SDE]T)\b)?(?:\s*[+-]\d\d?(?::?\d\d)?$)?/;
/** What most loggers write, a million times over, so it is read without taking the text apart. */
const PLAIN = /^[\d./-]{6,10}[ T]\d\d:\d\d(?::\d\d)?(?: [AP]M)?$/;
/** Each gives what stands before the time, and then its hour, minute and second. */
const CLOCKS = [
  /^(|.*?\D)(\d\d?)(?:[:hH時时]|시 ?)(\d\d?)(?:(?::|min|m|分|분 ?)(\d\d?)(?:[.,:]\d+)?)?(?:[分분秒초]|s\b)?(?!\d)/,
  // Dots and dashes divide dates too, so these count only after one.
  /^(.*?\d\D+\d+[.,]?[\sT_]+(?:\p{L}+\.? )?)(\d\d?)\.(\d\d)(?:\.(\d\d?)(?:[.,]\d+)?)?(?![\d.])/u,
  /^(.*?\d\D+\d+[\sT_])(\d\d)-(\d\d)-(\d\d)(?!\d)/,
  /^(.*?\d\D+\d+,?\s+)(\d\d?)(?= ?[ap]\.? ?m)/i,
  /^((?:19|20)\d{6})[T _]?(\d\d)(\d\d)(\d\d)?(?!\d)/,
];

function twoDigits(text: string, at: number): number {
  return (text.charCodeAt(at) - 48) * 10 + text.charCodeAt(at + 1) - 48;
}

function secondsOf(hour: number, minute: number, second: number, afternoon?: boolean): number {
  const seconds = (afternoon === undefined ? hour : (hour % 12) + (afternoon ? 12 : 0)) * 3600 + minute * 60 + second;
  return minute < 60 && second < 60 && seconds <= SECONDS_IN_DAY && (afternoon === undefined || hour <= 12)
    ? seconds
    : NaN;
}

/** AM or PM, in any language that is read. */
export function namesHalfOfDay(text: string): boolean {
  return HALF_AFTER.exec(text)?.[0] === text;
}

export function splitMoment(cell: string): Moment {
  if (PLAIN.test(cell)) {
    const colon = cell.indexOf(':');
    const second = cell[colon + 3] === ':' ? twoDigits(cell, colon + 4) : 0;
    const afternoon = cell[cell.length - 1] === 'M' ? cell[cell.length - 2] === 'P' : undefined;
    const seconds = secondsOf(twoDigits(cell, colon - 2), twoDigits(cell, colon + 1), second, afternoon);
    return { date: cell.slice(0, colon - 3), seconds };
  }
  const text = cell.length > LONGEST ? '' : cell.replace(/[\u200e\u200f]/g, '');
  for (const pattern of CLOCKS) {
    const clock = pattern.exec(text);
    if (!clock) continue;
    let before = clock[1]!;
    let after = text.slice(clock[0].length);
    let afternoon: boolean | undefined;
    let half = HALF_AFTER.exec(after);
    if (half) {
      afternoon = half[2] !== undefined;
      after = after.slice(half[0].length);
    } else if ((half = HALF_BEFORE.exec(before))) {
      afternoon = half[3] !== undefined;
      before = before.slice(0, half.index) + half[1];
    }
    const date = `${before.replace(WORD_BEFORE, '')} ${after && after.replace(ZONE, '')}`.trim();
    return { date, seconds: secondsOf(+clock[2]!, +(clock[3] ?? 0), +(clock[4] ?? 0), afternoon) };
  }
  return { date: cell, seconds: null };
}

/** The seconds of a cell that holds a time of day and nothing else. */
export function readClock(text: string): number | null {
  const { date, seconds } = splitMoment(`1-1-1 ${text}`);
  return date === '1-1-1' ? seconds : null;
}

const SERIAL = /^(\d{5})(?:[.,](\d{1,20}))?$/;
const UNIX = /^([1-4]\d{9})(?:[.,]\d{1,9}|(?:\d{3}){0,3})$/;

export function isUnixTime(text: string): boolean {
  return UNIX.test(text);
}

/** A spreadsheet's serial number, or Unix time in seconds or smaller units, in UTC. Its date is a whole serial number. */
export function numberedMoment(text: string): Moment | null {
  const serial = SERIAL.exec(text);
  if (serial) return { date: serial[1]!, seconds: serial[2] ? Math.round(+`0.${serial[2]}` * SECONDS_IN_DAY) : null };
  const unix = UNIX.exec(text);
  return (
    unix && {
      date: String(Math.floor(+unix[1]! / SECONDS_IN_DAY) + SERIAL_OF_1970),
      seconds: +unix[1]! % SECONDS_IN_DAY,
    }
  );
}
