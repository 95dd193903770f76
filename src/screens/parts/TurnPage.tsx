import type { ReactElement } from 'react';
import { z } from 'zod';
import { bulkPlan, bulkRow } from '../../domain/actions/bulk';
import { turnPage } from '../../domain/actions/pages';
import { fitOf } from '../../domain/limits/fit';
import { displayOf, type WholeDisplay } from '../../domain/records/display';
import type { Ledger } from '../../domain/records/ledger';
import { requiredText } from '../../domain/records/values';
import { lightSummary } from '../../formats/wording/entryText';
import { Hint } from '../../ui/Text';
import { FitNotice } from '../entries/FitNotice';
import type { RouteProps } from '../routes';
import { BulkPage } from '../shared/BulkPage';
import { useAppForm } from '../shared/Form';
import { FormDate } from '../shared/formFields';
import { WithDisplay } from '../shared/Page';
import { useCollection } from '../shared/session';
import { PartField } from './PartField';

function Turning({ ledger, display }: { ledger: Ledger; display: WholeDisplay }): ReactElement {
  const { show, today } = useCollection();
  const day = Math.min(Math.max(today, display.start), display.end);
  const form = useAppForm(
    read => z.object({ day: read.date.required, part: read.text.pipe(requiredText('Part')) }),
    text => ({ day: text.date(day), part: '' }),
  );
  return (
    <BulkPage
      single
      title="Turn the page"
      overline={ledger.object.accessionNo}
      saveLabel="Save"
      form={form}
      basis={ledger}
      plan={async (turn, _, context) => {
        const row = bulkRow(ledger, held => turnPage(held, display.id, turn, { ...context, allowance: null }));
        if (row.refusal) throw row.refusal;
        return bulkPlan('Page turned', [row], context);
      }}
      rowDetail={({ after }) => (
        <FitNotice fit={fitOf(after, [displayOf(after, display.id)], today)} policy={after.policy} />
      )}
    >
      <Hint>
        {show.range(display)} ·{' '}
        {lightSummary(
          display.entries.find(({ end }) => end >= day)!,
          show,
        )}
      </Hint>
      <PartField ledger={ledger} />
      <FormDate name="day" label="From date" />
    </BulkPage>
  );
}

export function TurnPage({ route: { params } }: RouteProps<'TurnPage'>): ReactElement {
  return <WithDisplay {...params}>{(ledger, display) => <Turning ledger={ledger} display={display} />}</WithDisplay>;
}
