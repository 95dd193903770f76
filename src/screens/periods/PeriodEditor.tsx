import type { ReactElement } from 'react';
import { z } from 'zod';
import { deletePeriod, savePeriod } from '../../domain/actions/periods';
import { renew, runsToLastDay } from '../../domain/actions/renewal';
import { nextPeriod, periodLabel } from '../../domain/planning/periodDrafts';
import { periodFields } from '../../domain/records/checks';
import type { Ledger } from '../../domain/records/ledger';
import type { Period } from '../../domain/records/records';
import type { Id } from '../../domain/records/values';
import { lightSummary } from '../../formats/wording/entryText';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/layout';
import { type RouteProps, useNavigator } from '../routes';
import { AllowanceHelp } from '../shared/AllowanceHelp';
import { FormPage, useAppForm, useLiveValues } from '../shared/Form';
import { FormCheckbox, FormDate, FormDose, FormText } from '../shared/formFields';
import { alsoCheck } from '../shared/formValues';
import { Gone, WithLedger } from '../shared/Page';
import { useCollection } from '../shared/session';
import { editAction } from '../shared/useAction';
import { useDelete } from '../shared/useDelete';

function PeriodForm({ ledger, period }: { ledger: Ledger; period: Period | undefined }): ReactElement {
  const {
    show,
    today,
    library: { exhibitions },
  } = useCollection();
  const navigator = useNavigator();
  const askToDelete = useDelete();
  const objectId = ledger.object.id;
  const offered = period ?? nextPeriod(ledger, today);
  const form = useAppForm(
    read =>
      alsoCheck(
        z.object({
          label: read.text,
          start: read.date.required,
          end: read.date.required,
          allowance: read.dose.required,
          prior: read.dose.orNull.transform(dose => dose ?? 0),
          priorCarriedOver: z.boolean(),
          approvedBy: read.note,
          continues: z.boolean(),
        }),
        periodFields,
      ),
    text => ({
      label: offered.label,
      start: text.date(offered.start),
      end: text.date(offered.end),
      allowance: text.dose(offered.allowance),
      prior: text.dose(offered.prior),
      priorCarriedOver: offered.priorCarriedOver,
      approvedBy: offered.approvedBy ?? '',
      continues: true,
    }),
  );
  const live = useLiveValues(form) ?? offered;
  const running = !period && live.start === offered.start ? runsToLastDay(ledger) : null;
  const hasEarlier = (start: number): boolean =>
    ledger.periods.some(other => other.id !== period?.id && other.end < start);
  const entries = ledger.entries.filter(entry => entry.periodId === period?.id).length;

  return (
    <FormPage
      title={period ? 'Edit budget period' : ledger.periods.length ? 'Next period' : 'New budget period'}
      overline={ledger.object.accessionNo}
      form={form}
      onSave={({ continues, ...typed }, { finish }) => {
        // A label that was filled in for other dates would mislead.
        const label = typed.label === periodLabel(offered) ? periodLabel(typed) : typed.label;
        const fields = { ...typed, label, priorCarriedOver: typed.priorCarriedOver && hasEarlier(typed.start) };
        let periodId: Id | undefined;
        const action = editAction('Period saved', objectId, (held, context) => {
          const saved = period
            ? savePeriod(held, period.id, fields, context)
            : renew(held, fields, continues && typed.start === offered.start, { ...context, exhibitions });
          periodId = saved.periods.find(({ start }) => start === typed.start)?.id;
          return saved;
        });
        return finish(action, () => navigator.popTo('ObjectDetail', { objectId, periodId }, { merge: true }));
      }}
    >
      {({ finish }) => (
        <>
          <FormText name="label" label="Label" />
          <Columns least={160}>
            <FormDate name="start" label="Start date" />
            <FormDate name="end" label="End date" />
          </Columns>
          <FormDose name="allowance" label="Allowance" />
          <AllowanceHelp />
          <FormDose
            name="prior"
            label="Prior exposure"
            hint="Light already received that no entry of this period records."
          />
          {hasEarlier(live.start) && (
            <FormCheckbox
              name="priorCarriedOver"
              label="Carried over from earlier periods"
              detail="It counts in this period, but not twice in limits or the lifetime total."
            />
          )}
          <FormText name="approvedBy" label="Approved by" />
          {running && (
            <FormCheckbox
              name="continues"
              label="Continue the display through this period"
              detail={`It runs to ${show.date(running.end)} at ${lightSummary(running, show)}.`}
            />
          )}
          {period && (
            <Button
              kind="destructive"
              label="Delete period"
              onPress={askToDelete(
                'period',
                `${period.label} and its ${show.count(entries, 'entry', 'entries')} will be removed.`,
                () => finish(editAction('Period deleted', objectId, held => deletePeriod(held, period.id))),
              )}
            />
          )}
        </>
      )}
    </FormPage>
  );
}

export function PeriodEditor({ route: { params } }: RouteProps<'PeriodEditor'>): ReactElement {
  return (
    <WithLedger id={params.objectId}>
      {ledger => {
        const period = ledger.periods.find(({ id }) => id === params.periodId);
        return params.periodId && !period ? <Gone /> : <PeriodForm ledger={ledger} period={period} />;
      }}
    </WithLedger>
  );
}
