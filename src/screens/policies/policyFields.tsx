import type { ReactElement } from 'react';
import type { Day } from '../../domain/day';
import { BLUE_WOOL_RATINGS } from '../../domain/planning/fade';
import { firstPeriodOf } from '../../domain/planning/periodDrafts';
import type { Policy } from '../../domain/records/records';
import { policyApproval } from '../../formats/wording/approval';
import type { Show } from '../../formats/wording/show';
import type { Option } from '../../ui/choices';
import { FormChoice } from '../shared/formFields';

const ENDS: Readonly<Record<number, string>> = { 1: 'Fades fastest', 8: 'Fades slowest' };

/** `none` says what holds without a rating. */
export function FormBlueWool({ none = 'Not rated' }: { none?: string }): ReactElement {
  const options = BLUE_WOOL_RATINGS.map(value => ({ value, label: `Blue Wool ${value}`, detail: ENDS[value] }));
  return (
    <FormChoice<number | null>
      name="blueWool"
      label="Blue Wool rating"
      options={[{ value: null, label: none }, ...options]}
    />
  );
}

export function policyOption<T>(policy: Policy, value: T): Option<T> {
  return { value, label: policy.name, detail: policy.source ? policyApproval(policy) : undefined };
}

/** The period that goes with a policy, for a tick box. Null if it offers none. */
export function offeredPeriodText(policy: Policy, today: Day, show: Show): string | null {
  const period = firstPeriodOf(policy, today);
  return period.allowance === null
    ? null
    : `${show.range(period)}: ${show.luxHours(period.allowance)}. ${policyApproval(policy)}.`;
}
