import type { DateRange } from '../day';
import { confirmDrafts, periodsNeeded } from '../planning/periodDrafts';
import type { Dose } from '../quantities';
import { type ActionContext, attempt, type Change, type ChangeSet, Refusal } from '../records/changes';
import type { Ledger } from '../records/ledger';
import { ledgerChanges } from './ledgerEdit';
import { addPeriods } from './periods';

/** What a bulk change does to one object. One that is refused is named and left as it was. */
export interface BulkRow {
  /** Null for a new object. */
  readonly before: Ledger | null;
  readonly after: Ledger;
  readonly refusal: Refusal | null;
  readonly changes: readonly Change[];
}

/** The preview shows the very changes that will be committed. */
export interface BulkPlan extends ChangeSet {
  readonly rows: readonly BulkRow[];
}

export function bulkRow(ledger: Ledger, edit: (ledger: Ledger) => Ledger, isNew = false): BulkRow {
  const before = isNew ? null : ledger;
  const after = attempt(() => edit(ledger));
  if (after instanceof Refusal) return { before, after: ledger, refusal: after, changes: [] };
  return { before, after, refusal: null, changes: ledgerChanges(before, after) };
}

export function bulkPlan(summary: string, rows: readonly BulkRow[], others: readonly Change[] = []): BulkPlan {
  return { summary, rows, changes: [...others, ...rows.flatMap(row => row.changes)] };
}

/** Adds the periods that these dates lack. `allowance` is for those that neither a policy nor a neighbour gives one. */
export function withPeriodsFor(
  ledger: Ledger,
  range: DateRange,
  allowance: Dose | null,
  context: ActionContext,
): Ledger {
  return addPeriods(ledger, confirmDrafts(periodsNeeded(ledger, range), allowance), context);
}
