import { byStart, type DateRange, type Day, isOngoing, overlaps, uncovered } from '../day';
import { EntryDoses } from '../dose/entryDoses';
import { horizonOf, isLogged, layOut, type Stretch, timelineOf } from '../dose/timeline';
import { isAllLogged, type WholeDisplay } from '../records/display';
import type { Ledger } from '../records/ledger';
import type { Entry, EntryFields } from '../records/records';
import { type Fit, Judge, type Obstacle } from './judge';

/** The verdict's two doors: for entries that are recorded, and for days that are only proposed. */

function clashOf(ranges: readonly DateRange[], entries: readonly Entry[]): Obstacle[] {
  for (const range of ranges) {
    const [entry] = entries.filter(other => other !== range && overlaps(other, range)).sort(byStart);
    if (entry) return [{ kind: 'overlap', entry, day: Math.max(entry.start, range.start) }];
  }
  return [];
}

/** The verdict on whole displays. Once all their days are logged, other plans no longer count against them. */
export function fitOf(ledger: Ledger, displays: readonly WholeDisplay[], today: Day): Fit {
  if (!displays.length) return { obstacles: [], until: null };
  const { stretches, hasOverlap } = timelineOf(ledger, today);
  const ids = new Set(displays.map(({ id }) => id));
  const isOwn = ({ doses }: Stretch<Entry>): boolean => ids.has(doses.entry.displayId);
  const finished = displays.every(isAllLogged);
  const others = stretches.filter(days => !isOwn(days) && (!finished || isLogged(days)));
  const clashes = hasOverlap
    ? clashOf(
        displays.flatMap(({ entries }) => entries),
        ledger.entries,
      )
    : [];
  const own = stretches.filter(isOwn);
  // Earlier days that are not yet logged were no rest.
  const last = own[own.length - 1]?.end ?? today;
  const around = finished ? stretches.filter(days => !isOwn(days) && (isLogged(days) || days.end < last)) : others;
  return new Judge(ledger, others, today, around).fit(own, clashes);
}

/** Tests proposed displays against one object's record. */
export class FitCheck {
  /** The record without the entries that the proposal replaces. */
  readonly ledger: Ledger;
  readonly today: Day;
  readonly judge: Judge;
  private readonly others: readonly Stretch[];

  constructor(ledger: Ledger, today: Day, replaced: readonly Pick<Entry, 'id'>[] = []) {
    const ids = new Set(replaced.map(({ id }) => id));
    this.ledger = { ...ledger, entries: ledger.entries.filter(({ id }) => !ids.has(id)) };
    this.today = today;
    this.others = layOut(this.ledger, today).stretches;
    this.judge = new Judge(this.ledger, this.others, today);
  }

  /** The parts of one display, in date order. */
  fit(parts: readonly EntryFields[]): Fit {
    const { periods, entries, loggerImports } = this.ledger;
    const clashes = clashOf(parts, entries);
    const own = parts.flatMap(part => {
      const end = isOngoing(part) ? Math.max(part.start, horizonOf(periods, parts[0]!.start, this.today)) : part.end;
      const days = { start: part.start, end };
      const doses = new EntryDoses(part, loggerImports, clashes.length ? uncovered(days, this.others) : [days]);
      return doses.owned.map(range => ({ start: range.start, end: range.end, doses }));
    });
    return this.judge.fit(own, clashes);
  }

  fits(parts: readonly EntryFields[]): boolean {
    return !this.fit(parts).obstacles.length;
  }
}
