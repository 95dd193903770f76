import { type DateRange, type Day, FIRST_DAY, isOngoing, NO_END, upTo, within } from '../day';
import { sameValue } from '../records/changes';
import { sortedDays } from '../records/datedLight';
import { displayOf } from '../records/display';
import { datedDetails } from '../records/entry';
import type { Ledger } from '../records/ledger';
import { WEEKLY_FIELDS } from '../records/light';
import type { Entry, EntryFields, LoggerImport } from '../records/records';
import { EntryDoses } from './entryDoses';
import { totalOver } from './runningTotal';
import { dosesOf } from './timeline';

/**
 * One part of a split, with its share of a typed total. Holidays and extra light beyond the entry's dates stay with the
 * part at that end, where a later change of dates can still reach them.
 */
export function shareOf<T extends EntryFields>(whole: T, { start, end }: DateRange, doses: () => EntryDoses): T {
  if (start === whole.start && end === whole.end) return whole;
  const reach = { start: start === whole.start ? FIRST_DAY : start, end: end === whole.end ? NO_END : end };
  const measuredTotal = whole.measuredTotal === null ? null : totalOver(doses().doseThrough, { start, end });
  return { ...whole, ...datedDetails(whole, reach), start, end, measuredTotal };
}

export function partOf(ledger: Ledger, entry: Entry, range: DateRange, today: Day): Entry {
  return shareOf(entry, range, () => dosesOf(ledger, entry, today));
}

/** Entries that follow one another, as one. */
export function wholeOf<T extends EntryFields>(parts: readonly T[]): T {
  const [first] = parts as [T];
  if (parts.length === 1) return first;
  return {
    ...first,
    end: parts[parts.length - 1]!.end,
    measuredTotal:
      first.measuredTotal === null ? null : parts.reduce((sum, part) => sum + (part.measuredTotal ?? 0), 0),
    holidays: sortedDays(parts.flatMap(part => part.holidays)),
    extraLight: parts.flatMap(part => part.extraLight),
    confirmedLowDays: sortedDays(parts.flatMap(part => part.confirmedLowDays)),
    importedLoggerDays: parts.flatMap(part => part.importedLoggerDays),
    loggerImportIds: [...new Set(parts.flatMap(part => part.loggerImportIds))],
  };
}

const SAME_THROUGHOUT = [
  ...WEEKLY_FIELDS,
  'displayLux',
  'status',
  'readOn',
  'readBy',
  'meter',
  'note',
  'part',
  'editedByHand',
  'loggerImportIds',
] as const;

/** One entry could hold both, and cutting it again would give the same two. */
export function canJoin(first: Entry, second: Entry, loggerImports: readonly LoggerImport[]): boolean {
  if (!SAME_THROUGHOUT.every(name => sameValue(first[name], second[name]))) return false;
  const whole = wholeOf([first, second]);
  if ((first.measuredTotal === null) !== (second.measuredTotal === null)) return false;
  const share = shareOf(whole, first, () => new EntryDoses(whole, loggerImports));
  // A share is rounded down, so it may fall short by the smallest unit.
  if (Math.abs((share.measuredTotal ?? 0) - (first.measuredTotal ?? 0)) > 1) return false;
  return [first, second].every(part => sameValue(datedDetails(whole, part), datedDetails(part, part)));
}

/** The entries around this one that only a period's edge parts from it. A user sees and edits them as one. */
export function runOf(ledger: Ledger, entry: Entry): Entry[] {
  const { entries } = displayOf(ledger, entry.displayId);
  const joins = (index: number): boolean =>
    index > 0 && index < entries.length && canJoin(entries[index - 1]!, entries[index]!, ledger.loggerImports);
  let first = entries.findIndex(({ id }) => id === entry.id);
  let last = first;
  while (joins(first)) first -= 1;
  while (joins(last + 1)) last += 1;
  return entries.slice(first, last + 1);
}

/** An entry's figures as they are listed. An ongoing one has no total, so it counts up to today. */
export function countedDoses(ledger: Ledger, entry: Entry, today: Day): EntryDoses<Entry> {
  const doses = dosesOf(ledger, entry, today);
  return isOngoing(entry) ? new EntryDoses(entry, ledger.loggerImports, within(doses.owned, upTo(today))) : doses;
}
