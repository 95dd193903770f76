import { byStart, rangeText } from '../day';
import { type ActionContext, type Change, changedRows, type ChangeSet, sameValue } from '../records/changes';
import { byCreation, type Ledger, LEDGER_TABLES } from '../records/ledger';
import type { Display, Entry, Period } from '../records/records';
import type { Id } from '../records/values';

/**
 * An edit is a function from a ledger to a ledger, so edits compose. The change set is the difference between the first
 * ledger and the last, which is how it comes to list every cascaded row.
 */
export function rowChanges(before: Ledger | null, after: Ledger | null): Change[] {
  return [
    ...changedRows('objects', before ? [before.object] : [], after ? [after.object] : []),
    ...LEDGER_TABLES.flatMap(table => changedRows(table, before?.[table] ?? [], after?.[table] ?? [])),
  ];
}

/** The changes of a user's edit. It marks a sample as edited. */
export function ledgerChanges(before: Ledger | null, after: Ledger | null): Change[] {
  const changes = rowChanges(before, after);
  if (!changes.length || !before?.object.isSample || !after?.object.isSample) return changes;
  return rowChanges(before, { ...after, object: { ...after.object, sampleEdited: true } });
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

export function patchDisplay(ledger: Ledger, id: Id, patch: Partial<Display>): Ledger {
  return {
    ...ledger,
    displays: ledger.displays.map(display => (display.id === id ? { ...display, ...patch } : display)),
  };
}

export function nextSequence(ledger: Ledger): number {
  return (ledger.entries[ledger.entries.length - 1]?.sequence ?? 0) + 1;
}

/**
 * Replaces each of these entries by what `replace` makes of it: none, one or several. The first keeps the id, and one that
 * comes back as it was stays untouched.
 */
export function replaceEntries(
  ledger: Ledger,
  entries: readonly Pick<Entry, 'id'>[],
  replace: (entry: Entry) => Entry | readonly Entry[],
  { newId, now }: ActionContext,
): Ledger {
  const ids = new Set(entries.map(({ id }) => id));
  const replaced = (entry: Entry): Entry[] =>
    [replace(entry)].flat().map((part, index) => {
      if (!index && sameValue(part, entry)) return entry;
      const loggedAt = part.status === 'logged' ? (part.loggedAt ?? now) : null;
      return { ...part, id: index ? newId() : entry.id, loggedAt, updatedAt: now };
    });
  return ids.size
    ? withEntries(
        ledger,
        ledger.entries.flatMap(entry => (ids.has(entry.id) ? replaced(entry) : entry)),
      )
    : ledger;
}

/** "the planned entry 1 Mar 2027 – 10 Mar 2027" */
export function nameEntry(entry: Entry, { showDate }: Pick<ActionContext, 'showDate'>): string {
  return `the ${entry.status} entry ${rangeText(entry, showDate)}`;
}
