/** A calendar day with no time or zone, counted from 1970-01-01. No clock change can add or drop one. */
export type Day = number;

/** Both ends are included. */
export interface DateRange {
  readonly start: Day;
  readonly end: Day;
}

export interface CalendarDate {
  readonly year: number;
  /** 1 to 12. */
  readonly month: number;
  readonly dayOfMonth: number;
}

const MS_PER_DAY = 86_400_000;
const DAYS_IN_MONTH = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const FIRST_YEAR = 1000;
const LAST_YEAR = 9999;

export const FIRST_DAY: Day = Date.UTC(FIRST_YEAR, 0, 1) / MS_PER_DAY;
export const LAST_DAY: Day = Date.UTC(LAST_YEAR, 11, 31) / MS_PER_DAY;
export const ALL_TIME: DateRange = { start: FIRST_DAY, end: LAST_DAY };

/** The end of what is ongoing. It is after every date, so no date that a user gives can be taken for it. */
export const NO_END: Day = LAST_DAY + 1;

export function isOngoing({ end }: DateRange): boolean {
  return end === NO_END;
}

function daysInMonth(year: number, month: number): number {
  const leap = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return month === 2 && leap ? 29 : (DAYS_IN_MONTH[month - 1] ?? 0);
}

/** Null when the calendar has no such date, or the year does not have four digits. */
export function dayFrom(year: number, month: number, dayOfMonth: number): Day | null {
  const exists = year >= FIRST_YEAR && year <= LAST_YEAR && dayOfMonth >= 1 && dayOfMonth <= daysInMonth(year, month);
  return exists ? Date.UTC(year, month - 1, dayOfMonth) / MS_PER_DAY : null;
}

export function calendarDate(day: Day): CalendarDate {
  const date = new Date(day * MS_PER_DAY);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, dayOfMonth: date.getUTCDate() };
}

/** The date that the device's own clock shows at that moment. */
export function localDay(moment: Date): Day {
  return Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate()) / MS_PER_DAY;
}

export function toIso(day: Day): string {
  const { year, month, dayOfMonth } = calendarDate(day);
  return `${year}-${month < 10 ? '0' : ''}${month}-${dayOfMonth < 10 ? '0' : ''}${dayOfMonth}`;
}

/** Reads exactly `YYYY-MM-DD`. */
export function fromIso(text: string): Day | null {
  return /^\d{4}-\d\d-\d\d$/.test(text) ? dayFrom(+text.slice(0, 4), +text.slice(5, 7), +text.slice(8)) : null;
}

/** Monday is 0. Day 0 was a Thursday. */
export function weekdayOf(day: Day): number {
  return ((day % 7) + 10) % 7;
}

/** The same date in another month, or that month's last day: 29 February less twelve months is 28 February. */
export function addMonths(day: Day, months: number): Day {
  const { year, month, dayOfMonth } = calendarDate(day);
  const index = year * 12 + month - 1 + months;
  const newYear = Math.floor(index / 12);
  const newMonth = index - newYear * 12;
  return Date.UTC(newYear, newMonth, Math.min(dayOfMonth, daysInMonth(newYear, newMonth + 1))) / MS_PER_DAY;
}

export function yearRange(year: number): DateRange {
  return { start: Date.UTC(year, 0, 1) / MS_PER_DAY, end: Date.UTC(year, 11, 31) / MS_PER_DAY };
}

export function dayCount(range: DateRange): number {
  return range.end - range.start + 1;
}

export function contains(range: DateRange, day: Day): boolean {
  return day >= range.start && day <= range.end;
}

export function overlaps(a: DateRange, b: DateRange): boolean {
  return a.start <= b.end && b.start <= a.end;
}

export function intersection(a: DateRange, b: DateRange): DateRange | null {
  return overlaps(a, b) ? { start: Math.max(a.start, b.start), end: Math.min(a.end, b.end) } : null;
}

export function byStart(a: DateRange, b: DateRange): number {
  return a.start - b.start;
}

/** The parts of `range` that none of `others` covers, in date order. */
export function uncovered(range: DateRange, others: readonly DateRange[]): DateRange[] {
  const parts: DateRange[] = [];
  let start = range.start;
  for (const other of others.filter(candidate => overlaps(candidate, range)).sort(byStart)) {
    if (other.start > start) parts.push({ start, end: other.start - 1 });
    start = Math.max(start, other.end + 1);
  }
  if (start <= range.end) parts.push({ start, end: range.end });
  return parts;
}

export function earliest(...days: (Day | null)[]): Day | null {
  return days.reduce((first, day) => (day !== null && (first === null || day < first) ? day : first), null);
}

/** The parts of these ranges that lie within the bounds. */
export function within<T extends DateRange>(ranges: readonly T[], bounds: DateRange): T[] {
  const kept: T[] = [];
  for (const range of ranges) {
    const shared = intersection(range, bounds);
    if (shared) kept.push(shared.start === range.start && shared.end === range.end ? range : { ...range, ...shared });
  }
  return kept;
}

/** Ranges in date order, with those that touch made one. */
export function joined(ranges: readonly DateRange[]): DateRange[] {
  const runs: { start: Day; end: Day }[] = [];
  for (const { start, end } of ranges) {
    const last = runs[runs.length - 1];
    if (last?.end === start - 1) last.end = end;
    else runs.push({ start, end });
  }
  return runs;
}

/** The range cut wherever one of `others`, which do not overlap, starts or ends. */
export function cutBy(range: DateRange, others: readonly DateRange[]): DateRange[] {
  return [...within(others, range), ...uncovered(range, others)]
    .sort(byStart)
    .map(({ start, end }) => ({ start, end }));
}

export function onwardsFrom(start: Day): DateRange {
  return { start, end: NO_END };
}

export function upTo(end: Day): DateRange {
  return { start: FIRST_DAY, end };
}

export function rangeText(range: DateRange, showDate: (day: Day) => string): string {
  if (range.start === range.end) return showDate(range.start);
  return `${showDate(range.start)} – ${isOngoing(range) ? 'ongoing' : showDate(range.end)}`;
}

export function hasOverlap(ranges: readonly DateRange[]): boolean {
  return [...ranges].sort(byStart).some((range, index, all) => index > 0 && range.start <= all[index - 1]!.end);
}
