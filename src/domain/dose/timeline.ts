import { byStart, type DateRange, intersection, uncovered } from '../day';
import type { Ledger } from '../records/ledger';
import { isOnDisplay } from '../records/light';
import type { Entry, EntryFields } from '../records/records';
import { EntryDoses } from './entryDoses';
import { chainedTotal, type RunningTotal } from './runningTotal';

/** A run of days that one entry owns. */
export interface Stretch<T extends EntryFields = EntryFields> extends DateRange {
  readonly doses: EntryDoses<T>;
}

export interface Timeline {
  /** One for each entry, in order of creation. */
  readonly entries: readonly EntryDoses<Entry>[];
  /** In date order, with no overlap. */
  readonly stretches: readonly Stretch<Entry>[];
}

/** Ledgers never change, and their figures are asked for in runs, so the last timeline is kept. */
let latest: { readonly ledger: Ledger; readonly timeline: Timeline } | null = null;

/** Gives each day to the first-created entry that covers it. */
export function timelineOf(ledger: Ledger): Timeline {
  if (latest?.ledger === ledger) return latest.timeline;
  const stretches: Stretch<Entry>[] = [];
  let lastEnd = -Infinity;
  const entries = ledger.entries.map(entry => {
    const owned = entry.start > lastEnd ? [entry] : uncovered(entry, stretches);
    const doses = new EntryDoses(entry, ledger.loggerImports, owned);
    for (const { start, end } of owned) stretches.push({ start, end, doses });
    lastEnd = Math.max(lastEnd, entry.end);
    return doses;
  });
  const timeline = { entries, stretches: stretches.sort(byStart) };
  latest = { ledger, timeline };
  return timeline;
}

export function dosesOf(ledger: Ledger, entry: Entry): EntryDoses<Entry> {
  return timelineOf(ledger).entries.find(doses => doses.entry.id === entry.id)!;
}

export function within<T extends DateRange>(ranges: readonly T[], bounds: DateRange): T[] {
  const kept: T[] = [];
  for (const range of ranges) {
    const shared = intersection(range, bounds);
    if (shared) kept.push(shared.start === range.start && shared.end === range.end ? range : { ...range, ...shared });
  }
  return kept;
}

export function isLogged(stretch: Stretch): boolean {
  return stretch.doses.entry.status === 'logged';
}

export function isPlanned(stretch: Stretch): boolean {
  return !isLogged(stretch);
}

export function isDisplayed(stretch: Stretch): boolean {
  return isOnDisplay(stretch.doses.entry);
}

export function runningDose(stretches: readonly Stretch[]): RunningTotal {
  return chainedTotal(stretches, (stretch, day) => stretch.doses.doseThrough(day));
}

/** Times on display. Entries that touch are one display. */
export function timesUp(stretches: readonly Stretch[]): DateRange[] {
  const displays: { start: number; end: number }[] = [];
  for (const { start, end } of stretches.filter(isDisplayed)) {
    const last = displays[displays.length - 1];
    if (last?.end === start - 1) last.end = end;
    else displays.push({ start, end });
  }
  return displays;
}
