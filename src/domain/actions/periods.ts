import { type DateRange, type Day, overlaps, rangeText } from '../day';
import { goesWithoutPeriods } from '../limits/judge';
import { nextPeriods, type PeriodDraft, periodsNeeded } from '../planning/periodDrafts';
import type { Dose } from '../quantities';
import { type ActionContext, found, Refusal } from '../records/changes';
import { checked, periodFields } from '../records/checks';
import type { Ledger } from '../records/ledger';
import { makePeriod, type PeriodFields } from '../records/records';
import type { Id } from '../records/values';
import { mapped, type Work } from '../work';
import { type BulkPlan, bulkPlan, bulkRow } from './bulk';
import { nameEntry, withPeriods } from './ledgerEdit';
import { settled } from './settle';

/** Periods only lay budgets over time. None of this starts, continues or ends a display. */

/** Adds a period, or changes the one with this id. The ledger is left for the caller to settle. */
export function withPeriod(
  ledger: Ledger,
  id: Id | null,
  input: PeriodFields,
  context: ActionContext,
  priorEnteredOn?: Day,
): Ledger {
  const fields = checked(periodFields, input);
  const old = id === null ? null : found(ledger.periods, id);
  const others = ledger.periods.filter(period => period !== old);

  const clash = others.find(other => overlaps(other, fields));
  if (clash) {
    throw new Refusal(
      `Overlaps the period ${clash.label} (${rangeText(clash, context.showDate)})`,
      clash.start > fields.start ? 'end' : 'start',
    );
  }
  const outside =
    old &&
    ledger.entries.find(entry => entry.periodId === id && (entry.start < fields.start || entry.end > fields.end));
  if (outside) {
    throw new Refusal(
      `These dates leave out ${nameEntry(outside, context)}`,
      outside.start < fields.start ? 'start' : 'end',
    );
  }
  const period = makePeriod(fields, {
    id: old?.id ?? context.newId(),
    objectId: ledger.object.id,
    priorEnteredOn: priorEnteredOn ?? (old?.prior === fields.prior ? old.priorEnteredOn : context.today),
    createdAt: old?.createdAt ?? context.now,
  });
  return withPeriods(ledger, [...others, period]);
}

/** It takes in the days of its dates that had no period. */
export function savePeriod(ledger: Ledger, id: Id | null, fields: PeriodFields, context: ActionContext): Ledger {
  return settled(withPeriod(ledger, id, fields, context), context);
}

/** Adds those that have an allowance. */
export function withDrafts(ledger: Ledger, drafts: readonly PeriodDraft[], context: ActionContext): Ledger {
  return drafts.reduce(
    (edited, { allowance, ...draft }) =>
      allowance === null ? edited : withPeriod(edited, null, { ...draft, allowance }, context),
    ledger,
  );
}

function withAllowance(ledger: Ledger, drafts: readonly PeriodDraft[], allowance: Dose | null): PeriodDraft[] {
  return drafts.map(draft => ({
    ...draft,
    allowance: draft.allowance ?? (goesWithoutPeriods(ledger) ? null : allowance),
  }));
}

/** Adds the periods that these dates lack. `allowance` is for those that neither a policy nor a neighbour gives one. */
export function withPeriodsFor(
  ledger: Ledger,
  range: DateRange,
  allowance: Dose | null,
  context: ActionContext,
): Ledger {
  return withDrafts(ledger, withAllowance(ledger, periodsNeeded(ledger, range), allowance), context);
}

/** What a user adds to the periods that are offered. */
export interface Approval {
  readonly allowance: Dose | null;
  readonly approvedBy: string | null;
}

/** Adds them all, or refuses if one has no allowance. */
export function addPeriods(
  ledger: Ledger,
  offered: readonly PeriodDraft[],
  { allowance, approvedBy }: Approval,
  context: ActionContext,
): Ledger {
  const drafts = offered.map(draft => {
    if ((draft.allowance ?? allowance) === null)
      throw new Refusal(`The new period ${draft.label} needs an allowance`, 'allowance');
    return { ...draft, allowance: draft.allowance ?? allowance, approvedBy: approvedBy ?? draft.approvedBy };
  });
  return settled(withDrafts(ledger, drafts, context), context);
}

export function lacksPolicyPeriod({ object, policy, periods }: Ledger): boolean {
  return !periods.length && !object.needsNoAllowance && Boolean(policy?.periodAllowance);
}

/** Gives an object that has no period the one that its policy offers for today. */
export function withPolicyPeriod(ledger: Ledger, context: ActionContext): Ledger {
  return lacksPolicyPeriod(ledger)
    ? settled(withDrafts(ledger, nextPeriods(ledger, context.today), context), context)
    : ledger;
}

export function* renewPeriods(ledgers: readonly Ledger[], approval: Approval, context: ActionContext): Work<BulkPlan> {
  const renew = (ledger: Ledger): Ledger => addPeriods(ledger, nextPeriods(ledger, context.today), approval, context);
  const needing = ledgers.filter(({ object }) => !object.needsNoAllowance);
  return bulkPlan('Next periods added', yield* mapped(needing, ledger => bulkRow(ledger, renew)), context);
}
