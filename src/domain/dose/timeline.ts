import {
  addMonths,
  ALL_TIME,
  byStart,
  type DateRange,
  type Day,
  hasOverlap,
  isOngoing,
  joined,
  LAST_DAY,
  NO_END,
  uncovered,
  within,
} from '../day';
import type { Ledger } from '../records/ledger';
import { isOnDisplay } from '../records/light';
import type { Entry, EntryFields, Period } from '../records/records';
import type { Id } from '../records/values';
import { EntryDoses } from './entryDoses';
import { chainedTotal, type RunningTotal } from './runningTotal';

/** A run of days that one entry owns. */
export interface Stretch<T extends EntryFields = EntryFields> extends DateRange {
  readonly doses: EntryDoses<T>;
}

export interface Timeline {
  /** One for each entry, by its id, in order of creation. */
  readonly entries: ReadonlyMap<Id, EntryDoses<Entry>>;
  /** In date order, with no overlap. */
  readonly stretches: readonly Stretch<Entry>[];
  /** Some entries share days. */
  readonly hasOverlap: boolean;
}

/** The last day to which an ongoing display is planned: the last period's end, and a year beyond today and its start. */
export function horizonOf(periods: readonly Period[], start: Day, today: Day): Day {
  return Math.min(LAST_DAY, Math.max(periods[periods.length - 1]?.end ?? start, addMonths(Math.max(today, start), 12)));
}

/** Gives each day to the first-created entry that covers it. */
export function layOut({ periods, entries, loggerImports }: Ledger, today: Day): Timeline {
  const stretches: Stretch<Entry>[] = [];
  const doses = new Map<Id, EntryDoses<Entry>>();
  const plannedEnd = ({ start, displayId }: Entry): Day => {
    const up = entries.reduce(
      (first, part) => (part.displayId === displayId ? Math.min(first, part.start) : first),
      start,
    );
    return Math.max(start, horizonOf(periods, up, today));
  };
  const shares = hasOverlap(entries);
  for (const entry of entries) {
    const days = isOngoing(entry) ? { start: entry.start, end: plannedEnd(entry) } : entry;
    const own = new EntryDoses(entry, loggerImports, shares ? uncovered(days, stretches) : [days]);
    for (const { start, end } of own.owned) stretches.push({ start, end, doses: own });
    doses.set(entry.id, own);
  }
  return { entries: doses, stretches: stretches.sort(byStart), hasOverlap: shares };
}

/** Ledgers never change, and their figures are asked for in runs, so the last timeline is kept. */
let latest: { readonly ledger: Ledger; readonly today: Day; readonly timeline: Timeline } | null = null;

export function timelineOf(ledger: Ledger, today: Day): Timeline {
  if (latest?.ledger !== ledger || latest.today !== today) latest = { ledger, today, timeline: layOut(ledger, today) };
  return latest.timeline;
}

export function dosesOf(ledger: Ledger, entry: Pick<Entry, 'id'>, today: Day): EntryDoses<Entry> {
  return timelineOf(ledger, today).entries.get(entry.id)!;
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

/** Unbroken times on display, as the rest rule sees them. */
export function timesUp(stretches: readonly Stretch[]): DateRange[] {
  return joined(stretches.filter(isDisplayed));
}

/** The days of these stretches that no period covers. */
export function outsideOf<T extends Stretch>(periods: readonly Period[], stretches: readonly T[]): T[] {
  return uncovered(ALL_TIME, periods).flatMap(gap => within(stretches, gap));
}

/** A proposal's days as far as they can be added up: an ongoing one runs to a year from now. */
export function plannedDays({ start, end }: DateRange, today: Day): DateRange {
  return { start, end: end === NO_END ? horizonOf([], start, today) : end };
}
