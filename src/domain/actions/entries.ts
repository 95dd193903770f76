import type { DateRange, Day } from '../day';
import { partOf } from '../dose/display';
import { EntryDoses } from '../dose/entryDoses';
import { dosesOf, within } from '../dose/timeline';
import { placementObstacle } from '../limits/fit';
import { type ActionContext, Refusal, sameValue } from '../records/changes';
import { checked, entryFields } from '../records/checks';
import type { Ledger } from '../records/ledger';
import type { Entry, EntryFields } from '../records/records';
import type { Id } from '../records/values';
import { found, nameEntry, nextSequence, replaceEntries, showRange, withEntries } from './ledgerEdit';

/** Only what has happened can be logged or measured. */
export function checkHasEnded(display: Pick<EntryFields, 'status' | 'end' | 'measuredTotal'>, today: Day): void {
  if (display.end <= today) return;
  if (display.status === 'logged') throw new Refusal('A logged entry cannot end after today', 'end');
  if (display.measuredTotal !== null)
    throw new Refusal('A measured total needs an entry that has ended', 'measuredTotal');
}

function checkPlacement(ledger: Ledger, range: DateRange, context: ActionContext): void {
  const obstacle = placementObstacle(ledger, range);
  if (!obstacle) return;
  const field = obstacle.day === range.start ? 'start' : 'end';
  if (obstacle.kind === 'overlap') throw new Refusal(`Overlaps ${nameEntry(obstacle.entry, context)}`, field);
  if (obstacle.kind === 'noPeriod')
    throw new Refusal(`No budget period covers ${showRange(obstacle.range, context)}`, field);
  throw new Refusal('An entry can be at most 3,660 days long', field);
}

function place(
  ledger: Ledger,
  input: EntryFields,
  old: Entry | null,
  sequence: number,
  context: ActionContext,
): Ledger {
  const display = checked(entryFields, input);
  const others = { ...ledger, entries: ledger.entries.filter(entry => entry !== old) };
  checkHasEnded(display, context.today);
  checkPlacement(others, display, context);

  const doses = new EntryDoses<EntryFields>(display, ledger.loggerImports);
  const parts = within(ledger.periods, display);
  const keepsId = parts.find(period => period.id === old?.periodId) ?? parts[0];
  const entries = parts.map((period): Entry => {
    const entry = {
      ...partOf(doses, period),
      id: old && period === keepsId ? old.id : context.newId(),
      objectId: ledger.object.id,
      periodId: period.id,
      sequence,
      loggedAt: display.status === 'logged' ? (old?.loggedAt ?? context.now) : null,
      updatedAt: old?.updatedAt ?? context.now,
    };
    return old && sameValue(entry, old) ? old : { ...entry, updatedAt: context.now };
  });
  return withEntries(ledger, [...others.entries, ...entries]);
}

/** Adds a display, or puts it in place of the entry with this id, as one entry for each period that it touches. */
export function saveDisplay(ledger: Ledger, id: Id | null, display: EntryFields, context: ActionContext): Ledger {
  const old = id === null ? null : found(ledger.entries, id);
  return place(ledger, display, old, old?.sequence ?? nextSequence(ledger), context);
}

/** Adds days to the display that `entry` is part of. They keep its place in the order of creation. */
export function addToDisplay(ledger: Ledger, entry: Entry, days: EntryFields, context: ActionContext): Ledger {
  return place(ledger, days, null, entry.sequence, context);
}

export function deleteEntries(ledger: Ledger, ids: readonly Id[]): Ledger {
  return replaceEntries(ledger, ids, () => []);
}

/** The entry's days before `day` and from it on. Either may be none. The first part that exists keeps the id. */
export function splitAt(
  ledger: Ledger,
  entry: Entry,
  day: Day,
  context: ActionContext,
): { before: Entry[]; from: Entry[] } {
  if (day <= entry.start) return { before: [], from: [entry] };
  if (day > entry.end) return { before: [entry], from: [] };
  const doses = dosesOf(ledger, entry);
  const updatedAt = context.now;
  return {
    before: [{ ...partOf(doses, { start: entry.start, end: day - 1 }), updatedAt }],
    from: [{ ...partOf(doses, { start: day, end: entry.end }), updatedAt, id: context.newId() }],
  };
}
