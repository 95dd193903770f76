import type { ActionContext, Change } from '../records/changes';
import { pick } from '../records/field';
import type { Ledger } from '../records/ledger';
import type { Period, Policy, PolicyFields } from '../records/records';
import { mapped, type Work } from '../work';
import { ledgerChanges, withPeriods } from './ledgerEdit';
import { editObject } from './objects';
import { withPolicyPeriod } from './periods';

const DESCRIPTION = ['accessionNo', 'title', 'location', 'notes'] as const;

/** What is given to many objects at once. `held` had it before, so those that are not `chosen` lose it. */
export interface Assignment {
  readonly chosen: readonly Ledger[];
  readonly held: readonly Ledger[];
}

function* changesOf({ chosen, held }: Assignment, edit: (ledger: Ledger, isChosen: boolean) => Ledger): Work<Change[]> {
  const ids = new Set(chosen.map(({ object }) => object.id));
  const all = [...chosen, ...held.filter(({ object }) => !ids.has(object.id))];
  return (yield* mapped(all, ledger => ledgerChanges(ledger, edit(ledger, ids.has(ledger.object.id))))).flat();
}

export function givePolicy(
  objects: Assignment,
  policy: Policy,
  withPeriod: boolean,
  context: ActionContext,
): Work<Change[]> {
  return changesOf(objects, (ledger, isChosen) => {
    const edited = editObject(ledger, pick(ledger.object, DESCRIPTION), isChosen ? policy : null, context);
    return withPeriod ? withPolicyPeriod(edited, context) : edited;
  });
}

export function markNeedingNoAllowance(objects: Assignment, context: ActionContext): Work<Change[]> {
  return changesOf(objects, (ledger, needsNoAllowance) =>
    editObject(ledger, { ...pick(ledger.object, DESCRIPTION), needsNoAllowance }, ledger.policy, context),
  );
}

/** Names the policy's approver on its objects' periods that have its allowance, have not ended and name nobody. */
export function approvePeriods(
  holders: readonly Ledger[],
  { periodAllowance, approvedBy }: PolicyFields,
  { today }: ActionContext,
): Work<Change[]> {
  const approve = (period: Period): Period =>
    period.approvedBy === null && period.allowance === periodAllowance && period.end >= today
      ? { ...period, approvedBy }
      : period;
  return changesOf({ chosen: holders, held: [] }, ledger => withPeriods(ledger, ledger.periods.map(approve)));
}
