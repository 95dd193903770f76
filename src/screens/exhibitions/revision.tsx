import type { ReactElement } from 'react';
import type { BulkPlan, BulkRow } from '../../domain/actions/bulk';
import type { RevisionPlan } from '../../domain/actions/exhibitions';
import { memberFits, memberOf } from '../../domain/planning/checklist';
import { kindOf } from '../../domain/records/exhibitionKind';
import type { Exhibition } from '../../domain/records/records';
import { checklistVerdict, memberVerdict } from '../../formats/wording/checklist';
import { Flag, Notice } from '../../ui/notices';
import { Hint } from '../../ui/Text';
import { FormCheckbox, FormLevel } from '../shared/formFields';
import { useCollection } from '../shared/session';

/** The exhibition as the plan leaves it. */
function revised(plan: BulkPlan | RevisionPlan, exhibition: Exhibition): Exhibition {
  return 'revision' in plan ? plan.revision.after : exhibition;
}

/** What a change to an exhibition's dates has to say and to ask. */
export function RevisionNotes({ plan }: { plan: BulkPlan | RevisionPlan }): ReactElement | null {
  const { show } = useCollection();
  if (!('revision' in plan) || !plan.rows.length) return null;
  const days = plan.revision.postponedBy;
  return (
    <>
      {days !== 0 && (
        <Notice text={`Every display moves ${show.count(Math.abs(days), 'day')} ${days > 0 ? 'later' : 'earlier'}.`} />
      )}
      {plan.outlasting > 0 && (
        <FormCheckbox
          name="endsOwnDates"
          label={`End ${show.count(plan.outlasting, 'object')} with the ${kindOf(plan.revision.before)} too`}
          detail="They have a later end date of their own, which they keep otherwise."
        />
      )}
    </>
  );
}

/** Whether the objects of a preview would fit. */
export function PlanVerdict({ plan, exhibition }: { plan: BulkPlan; exhibition: Exhibition }): ReactElement | null {
  const { show, today } = useCollection();
  const members = plan.rows.flatMap(({ after, refusal }) =>
    refusal ? [] : (memberOf(after, revised(plan, exhibition), today) ?? []),
  );
  const { state, headline } = checklistVerdict(members, show);
  return members.length ? <Notice tone={state} text={`After this: ${headline}`} /> : null;
}

export function RowVerdict({
  row,
  plan,
  exhibition,
}: {
  row: BulkRow;
  plan: BulkPlan;
  exhibition: Exhibition;
}): ReactElement | null {
  const { show, today } = useCollection();
  const member = row.refusal ? null : memberOf(row.after, revised(plan, exhibition), today);
  if (!member) return null;
  return (
    <>
      <Hint>{member.displays.map(show.range).join(', ')}</Hint>
      <Flag tone={memberFits(member) ? 'green' : 'red'} text={memberVerdict(member, today, show)} />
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
