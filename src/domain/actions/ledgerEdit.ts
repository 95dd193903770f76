import { byStart, type DateRange } from '../day';
import { type ActionContext, type Change, changedRows, type ChangeSet, Refusal } from '../records/changes';
import { byCreation, type Ledger } from '../records/ledger';
import type { Entry, Period } from '../records/records';
import type { Id } from '../records/values';

/**
 * An edit is a function from a ledger to a ledger, so edits compose. The change set is the difference between the first
 * ledger and the last, which is how it comes to list every cascaded row.
 */
export function ledgerChanges(before: Ledger | null, after: Ledger | null): Change[] {
  return [
    ...changedRows('objects', before ? [before.object] : [], after ? [after.object] : []),
    ...changedRows('periods', before?.periods ?? [], after?.periods ?? []),
    ...changedRows('entries', before?.entries ?? [], after?.entries ?? []),
  ];
}

/** One edit of each ledger, as one action. An edit that gives null deletes the object. */
export function editLedgers(
  summary: string,
  ledgers: readonly Ledger[],
  edit: (ledger: Ledger) => Ledger | null,
): ChangeSet {
  return { summary, changes: ledgers.flatMap(ledger => ledgerChanges(ledger, edit(ledger))) };
}

export function withPeriods(ledger: Ledger, periods: readonly Period[]): Ledger {
  return { ...ledger, periods: [...periods].sort(byStart) };
}

export function withEntries(ledger: Ledger, entries: readonly Entry[]): Ledger {
  return { ...ledger, entries: [...entries].sort(byCreation) };
}

export function nextSequence(ledger: Ledger): number {
  return (ledger.entries[ledger.entries.length - 1]?.sequence ?? 0) + 1;
}

/** Replaces each of these entries by what `replace` makes of it: none, one or several. */
export function replaceEntries(
  ledger: Ledger,
  ids: readonly Id[],
  replace: (entry: Entry) => Entry | readonly Entry[],
): Ledger {
  return withEntries(
    ledger,
    ledger.entries.flatMap(entry => (ids.includes(entry.id) ? replace(entry) : entry)),
  );
}

export function found<T extends { readonly id: Id }>(rows: readonly T[], id: Id): T {
  const row = rows.find(candidate => candidate.id === id);
  if (!row) throw new Refusal('This record has been deleted. Go back to see what is there now.');
  return row;
}

export function showRange({ start, end }: DateRange, context: Pick<ActionContext, 'showDate'>): string {
  return start === end ? context.showDate(start) : `${context.showDate(start)} – ${context.showDate(end)}`;
}

/** "the planned entry 1 Mar 2027 – 10 Mar 2027" */
export function nameEntry(entry: Entry, context: Pick<ActionContext, 'showDate'>): string {
  return `the ${entry.status} entry ${showRange(entry, context)}`;
}
