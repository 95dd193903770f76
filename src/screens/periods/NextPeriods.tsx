import type { ReactElement } from 'react';
import { z } from 'zod';
import { renewPeriods } from '../../domain/actions/periods';
import { addMonths } from '../../domain/day';
import { standing } from '../../domain/limits/standing';
import { Flag, Notice } from '../../ui/notices';
import { Hint } from '../../ui/Text';
import { BulkPage } from '../shared/BulkPage';
import { useAppForm } from '../shared/Form';
import { FormDate, FormText } from '../shared/formFields';
import { useCollection } from '../shared/session';

export function NextPeriods(): ReactElement {
  const { today } = useCollection();
  const form = useAppForm(
    read =>
      z.object({
        endingBy: read.date.required,
        approvedBy: read.note,
        allowance: read.dose.orNull,
      }),
    text => ({ endingBy: text.date(addMonths(today, 2)), approvedBy: '', allowance: '' }),
  );
  return (
    <BulkPage
      title="Next periods"
      saveLabel="Add periods"
      form={form}
      plan={async ({ endingBy, ...typed }, queries, context, task) => {
        const ledgers = await queries.ledgers(await queries.idsWithLastPeriodEndingBy(endingBy));
        return task.run(renewPeriods(ledgers, typed, context));
      }}
      summary={({ rows }) => !rows.length && <Notice text="No object’s last period ends by that date." />}
      rowDetail={({ after }) => standing(after, today).overOrDue && <Flag text="Over, or due to go over" />}
    >
      <Hint>
        Each object whose last period is ending, or has ended, gets the next one, up to today’s: from its policy, or
        else with the same length and allowance. Objects that need no allowance get none. No display is started,
        continued or ended.
      </Hint>
      <FormDate name="endingBy" label="Periods that end by" />
      <FormText name="approvedBy" label="Approved by" />
    </BulkPage>
  );
}
