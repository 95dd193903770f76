import { departsFromSource } from '../../domain/actions/starters';
import type { PeriodDraft } from '../../domain/planning/periodDrafts';
import type { Ledger } from '../../domain/records/ledger';
import type { Policy, PolicyFields } from '../../domain/records/records';
import type { Show } from './show';
import { approvalText } from './verdict';

/** Its figures come from a publication, and nobody here has put their name to them. */
function awaitsApproval({ source, approvedBy }: PolicyFields): boolean {
  return Boolean(source && !approvedBy);
}

/** "Not approved. From CIE 157:2004, high sensitivity" */
export function policyApproval(policy: PolicyFields): string {
  if (!policy.source) return approvalText(policy.approvedBy);
  const approval = policy.approvedBy ? approvalText(policy.approvedBy) : 'Not approved';
  return `${approval}. ${departsFromSource(policy) ? 'Adapted from' : 'From'} ${policy.source}`;
}

export function periodApproval(
  { allowance, approvedBy }: Pick<PeriodDraft, 'allowance' | 'approvedBy'>,
  policy: Policy | null,
): string {
  return !approvedBy && policy && awaitsApproval(policy) && allowance === policy.periodAllowance
    ? policyApproval(policy)
    : approvalText(approvedBy);
}

/** For a verdict on many objects. */
export function unapprovedSentences(ledgers: readonly Ledger[]): string[] {
  const names = new Set(ledgers.flatMap(({ policy }) => (policy && awaitsApproval(policy) ? policy.name : [])));
  return names.size ? [`Judged by limits that are not approved: ${[...names].sort().join(', ')}.`] : [];
}

/** "High sensitivity: 50 lux, 15,000 lux-hours a year" */
export function starterText({ name, maxLux, periodAllowance }: PolicyFields, show: Show): string {
  return `${name}: ${show.limit(maxLux!)}, ${show.luxHours(periodAllowance!)} a year`;
}
