import {
  byStart,
  contains,
  cutBy,
  type DateRange,
  type Day,
  dayCount,
  FIRST_DAY,
  isOngoing,
  joined,
  NO_END,
  within,
} from '../day';
import { partOf } from '../dose/split';
import { MAX_ENTRY_DAYS } from '../quantities';
import type { ActionContext } from '../records/changes';
import { displayOf, overlapping } from '../records/display';
import { byCreation, byId, groupBy, type Ledger } from '../records/ledger';
import type { LightReading } from '../records/reading';
import type { Display, Entry, Period } from '../records/records';
import type { Id } from '../records/values';
import { nextSequence, replaceEntries } from './ledgerEdit';

/** Every edit ends here, so that no action has to know how entries lie in periods or belong to displays. */

/** A range in the parts that entries can hold: each in one period or in none, and at most 3,660 days long. */
export function entryRanges(range: DateRange, periods: readonly Period[]): (DateRange & Pick<Entry, 'periodId'>)[] {
  if (isOngoing(range)) return [{ start: range.start, end: NO_END, periodId: null }];
  return cutBy(range, periods).flatMap(piece => {
    const periodId = periods.find(period => contains(period, piece.start))?.id ?? null;
    return Array.from({ length: Math.ceil(dayCount(piece) / MAX_ENTRY_DAYS) }, (_, index) => {
      const start = piece.start + index * MAX_ENTRY_DAYS;
      return { start, end: Math.min(piece.end, start + MAX_ENTRY_DAYS - 1), periodId };
    });
  });
}

/** An ongoing display never hides another entry, so it goes behind any that it meets. Of two, the later one counts. */
function withOngoingLast(ledger: Ledger, context: ActionContext): Ledger {
  const wentUp = ({ displayId }: Entry): Day => displayOf(ledger, displayId).start;
  const ongoing = ledger.entries.filter(isOngoing).sort((a, b) => wentUp(b) - wentUp(a) || byCreation(a, b));
  return ongoing.reduce((edited, tail, index) => {
    const before = ongoing.slice(0, index).map(({ id }) => id);
    const hides = overlapping(edited, tail).some(
      other => (!isOngoing(other) || before.includes(other.id)) && other.sequence >= tail.sequence,
    );
    return hides
      ? replaceEntries(edited, [tail], entry => ({ ...entry, sequence: nextSequence(edited) }), context)
      : edited;
  }, ledger);
}

function inPeriods(ledger: Ledger, context: ActionContext): Ledger {
  const periods = new Map<Id | null, Period>(ledger.periods.map(period => [period.id, period]));
  const unsettled = ledger.entries.filter(entry => {
    const period = periods.get(entry.periodId);
    return !period || entry.start < period.start || entry.end > period.end || dayCount(entry) > MAX_ENTRY_DAYS;
  });
  const cut = (entry: Entry): Entry[] =>
    entryRanges(entry, ledger.periods).map(range => ({
      ...partOf(ledger, entry, range, context.today),
      periodId: range.periodId,
    }));
  return replaceEntries(ledger, unsettled, cut, context);
}

/**
 * The readings that belong to these entries of a display: those since `after`, and any that they have their level from.
 * One from after the last day goes, since the object was not up then.
 */
function readingsFor({ readings }: Display, entries: readonly Entry[], after = FIRST_DAY - 1): readonly LightReading[] {
  const { end } = entries[entries.length - 1]!;
  const own = readings.filter(
    ({ day, spotCheck }) => (day > after && day <= end) || (!spotCheck && entries.some(({ readOn }) => readOn === day)),
  );
  return own.length === readings.length ? readings : own;
}

/** A display is unbroken, so days taken from its middle leave two. One that has no days left goes. */
function unbroken(ledger: Ledger, context: ActionContext): Ledger {
  const parts = groupBy(ledger.entries, entry => entry.displayId);
  const moves = new Map<Id, Id>();
  const displays = ledger.displays.flatMap(display => {
    const entries = parts.get(display.id)?.sort(byStart) ?? [];
    const runs = joined(entries);
    if (runs.length === 1 && readingsFor(display, entries) === display.readings) return display;
    return runs.map((run, index): Display => {
      const id = index ? context.newId() : display.id;
      for (const entry of within(entries, run)) if (index) moves.set(entry.id, id);
      const startsWithExhibition = display.startsWithExhibition && !index;
      const readings = readingsFor(display, within(entries, run), runs[index - 1]?.end);
      return { ...display, ...(index < runs.length - 1 && OWN_END), id, startsWithExhibition, readings };
    });
  });
  const movedEntries = ledger.entries.filter(({ id }) => moves.has(id));
  return replaceEntries(
    { ...ledger, displays: displays.sort(byId) },
    movedEntries,
    entry => ({ ...entry, displayId: moves.get(entry.id)! }),
    context,
  );
}

/** What a display's record says once its own action has fixed its last day. */
export const OWN_END = { ending: 'onDate', takenDown: false, review: null } as const;

export function settled(ledger: Ledger, context: ActionContext): Ledger {
  return unbroken(inPeriods(withOngoingLast(ledger, context), context), context);
}
