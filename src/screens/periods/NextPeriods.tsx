import type { ReactElement } from 'react';
import { z } from 'zod';
import { bulkPlan, bulkRow } from '../../domain/actions/bulk';
import { renew } from '../../domain/actions/renewal';
import { addMonths } from '../../domain/day';
import { confirmDrafts, nextPeriod } from '../../domain/planning/periodDrafts';
import { standing } from '../../domain/limits/standing';
import { Flag, Notice } from '../../ui/notices';
import { Hint } from '../../ui/Text';
import { BulkPage } from '../shared/BulkPage';
import { useAppForm } from '../shared/Form';
import { FormCheckbox, FormDate, FormText } from '../shared/formFields';
import { useCollection } from '../shared/session';

export function NextPeriods(): ReactElement {
  const {
    today,
    library: { exhibitions },
  } = useCollection();
  const form = useAppForm(
    read =>
      z.object({
        endingBy: read.date.required,
        continues: z.boolean(),
        approvedBy: read.note,
        allowance: read.dose.orNull,
      }),
    text => ({ endingBy: text.date(addMonths(today, 2)), continues: true, approvedBy: '', allowance: '' }),
  );
  return (
    <BulkPage
      title="Next periods"
      saveLabel="Add periods"
      form={form}
      plan={async ({ endingBy, continues, approvedBy, allowance }, queries, context, task) => {
        const ledgers = await queries.ledgers(
          await queries.idsWithLastPeriodEnding({ start: addMonths(today, -12), end: endingBy }),
        );
        const rows = await task.map(ledgers, ledger =>
          bulkRow(ledger, held => {
            const period = confirmDrafts([nextPeriod(held, today)], allowance)[0]!;
            return renew(held, { ...period, approvedBy: approvedBy ?? period.approvedBy }, continues, {
              ...context,
              exhibitions,
            });
          }),
        );
        return bulkPlan('Next periods added', rows);
      }}
      summary={({ rows }) => !rows.length && <Notice text="No object’s last period ends by that date." />}
      rowDetail={({ after }) => standing(after, today).overOrDue && <Flag text="Over, or due to go over" />}
    >
      <Hint>
        Each object whose last period is ending, or ended in the past year, gets the next one: from its policy, or else
        with the same length and allowance.
      </Hint>
      <FormDate name="endingBy" label="Periods that end by" />
      <FormText name="approvedBy" label="Approved by" />
      <FormCheckbox name="continues" label="Continue displays that run to the last day" />
    </BulkPage>
  );
}
