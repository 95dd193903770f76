import { contains, type DateRange } from '../day';
import { correctedDays, type LedgerEdit, type Loss, lossesOf } from '../dose/received';
import { type ActionContext, attempt, type Change, type ChangeSet, Refusal, sameValue } from '../records/changes';
import { datedLight } from '../records/datedLight';
import type { Ledger } from '../records/ledger';
import { type Light, roomOf } from '../records/light';
import type { Entry } from '../records/records';
import { ledgerChanges } from './ledgerEdit';

/** What a bulk change does to one object. One that is refused is named and left as it was. */
export interface BulkRow extends LedgerEdit {
  /** Null for a new object. */
  readonly before: Ledger | null;
  readonly after: Ledger;
  readonly refusal: Refusal | null;
  /** What was asked for this object and is not done, although the rest is. */
  readonly leftOut: readonly string[];
  readonly changes: readonly Change[];
}

/** The preview shows the very changes that will be committed. */
export interface BulkPlan extends ChangeSet {
  readonly rows: readonly BulkRow[];
  readonly losses: readonly Loss[];
  /** The objects whose logged days it corrects. */
  readonly corrections: readonly { readonly accessionNo: string; readonly days: DateRange }[];
}

export type LeaveOut = (what: string) => void;
export type BulkEdit = (ledger: Ledger, leaveOut: LeaveOut) => Ledger;

export function bulkRow(ledger: Ledger, edit: BulkEdit, isNew = false): BulkRow {
  const before = isNew ? null : ledger;
  const leftOut: string[] = [];
  const after = attempt(() => edit(ledger, what => leftOut.includes(what) || leftOut.push(what)));
  if (after instanceof Refusal) return { before, after: ledger, refusal: after, leftOut: [], changes: [] };
  return { before, after, refusal: null, leftOut, changes: ledgerChanges(before, after) };
}

export function isIncomplete({ refusal, leftOut }: BulkRow): boolean {
  return refusal !== null || leftOut.length > 0;
}

/** The summary is the success message, so it says when not all was done. */
export function bulkPlan(
  done: string,
  rows: readonly BulkRow[],
  { today }: ActionContext,
  others: readonly Change[] = [],
): BulkPlan {
  const incomplete = rows.filter(isIncomplete);
  const who = incomplete.length === 1 ? incomplete[0]!.after.object.accessionNo : `${incomplete.length} objects`;
  const corrections = rows.flatMap(row => {
    const days = correctedDays(row, today);
    return days ? { accessionNo: row.after.object.accessionNo, days } : [];
  });
  return {
    summary: incomplete.length ? `${done}, except for ${who}` : done,
    rows,
    corrections,
    losses: lossesOf(rows, today),
    changes: [...others, ...rows.flatMap(row => row.changes)],
  };
}

/** A typed total replaces the estimate, so other light on its days is recorded without changing any dose. */
export function noteMeasuredTotal(before: Ledger, after: Ledger, leaveOut: LeaveOut): void {
  const kept = new Set(before.entries);
  const relit = (entry: Entry): boolean =>
    before.entries.some(
      old =>
        old.displayId === entry.displayId &&
        contains(old, entry.start) &&
        !sameValue(lightOn(old, entry), lightOn(entry, entry)),
    );
  if (after.entries.some(entry => entry.measuredTotal !== null && !kept.has(entry) && relit(entry)))
    leaveOut('Its measured total stands, so those days count as before');
}

function lightOn(entry: Entry, days: DateRange): Light {
  return { ...roomOf(entry), ...datedLight(entry, days), displayLux: entry.displayLux };
}
