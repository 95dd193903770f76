import type { ReactElement } from 'react';
import { type BulkPlan, bulkPlan, bulkRow, type BulkRow } from '../../domain/actions/bulk';
import { reviseStay } from '../../domain/actions/revise';
import type { StayContext } from '../../domain/actions/stay';
import { memberOf } from '../../domain/planning/checklist';
import { changedRows, sameValue } from '../../domain/records/changes';
import { checked, exhibitionFields } from '../../domain/records/checks';
import type { Exhibition, ExhibitionFields } from '../../domain/records/records';
import { checklistVerdict, memberVerdict } from '../../formats/wording/entryText';
import type { Task } from '../../state/task';
import { Flag, Notice } from '../../ui/notices';
import { Hint } from '../../ui/Text';
import { FormLevel } from '../shared/formFields';
import { useCollection } from '../shared/session';
import type { Hung } from './WithMembers';

/** Any change to an exhibition, with what it does to each of its objects. */
export async function revisionPlan(
  summary: string,
  { exhibition, members }: Hung,
  changed: Partial<ExhibitionFields>,
  context: StayContext,
  task: Task,
): Promise<BulkPlan> {
  const fields = { ...exhibition, ...checked(exhibitionFields, { ...exhibition, ...changed }) };
  const after = sameValue(fields, exhibition) ? exhibition : { ...fields, updatedAt: context.now };
  const rows = await task.map(members, ({ ledger }) =>
    bulkRow(ledger, held => reviseStay(held, exhibition, after, context)),
  );
  return bulkPlan(summary, rows, changedRows('exhibitions', [exhibition], [after]));
}

/** Whether the objects of a preview would fit. */
export function PlanVerdict({ plan, exhibition }: { plan: BulkPlan; exhibition: Exhibition }): ReactElement | null {
  const { show, today } = useCollection();
  const members = plan.rows.flatMap(({ after, refusal }) =>
    refusal ? [] : (memberOf(after, exhibition, today) ?? []),
  );
  const { state, headline } = checklistVerdict(members, show);
  return members.length ? <Notice tone={state} text={`After this: ${headline}`} /> : null;
}

export function RowVerdict({ row, exhibition }: { row: BulkRow; exhibition: Exhibition }): ReactElement | null {
  const { show, today } = useCollection();
  const member = row.refusal ? null : memberOf(row.after, exhibition, today);
  if (!member) return null;
  return (
    <>
      <Hint>{member.stays.map(show.range).join(', ')}</Hint>
      <Flag tone={member.obstacle ? 'red' : 'green'} text={memberVerdict(member, today, show)} />
    </>
  );
}

/** The form's `levels` are in the order of the preview's rows. */
export function OwnLevelField({ row, rows }: { row: BulkRow; rows: readonly BulkRow[] }): ReactElement | null {
  const index = rows.indexOf(row);
  if (index < 0) return null;
  return (
    <FormLevel
      name={`levels.${index}`}
      label={`Own lux for ${row.after.object.accessionNo}`}
      caption=""
      placeholder="Its own level, if it differs"
    />
  );
}
