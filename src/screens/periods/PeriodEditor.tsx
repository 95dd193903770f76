import { type ReactElement, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { deletePeriod } from '../../domain/actions/deletePeriod';
import { savePeriod } from '../../domain/actions/periods';
import { type Day, fromIso, overlaps } from '../../domain/day';
import { nextPeriods, periodLabel, periodsNeeded } from '../../domain/planning/periodDrafts';
import { periodFields } from '../../domain/records/checks';
import type { Ledger } from '../../domain/records/ledger';
import type { Period } from '../../domain/records/records';
import type { Id } from '../../domain/records/values';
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
import { deleteQuestion, useAskedEdit } from '../shared/useAsking';

function PeriodForm({
  ledger,
  period,
  day,
}: {
  ledger: Ledger;
  period: Period | undefined;
  day: Day | null;
}): ReactElement {
  const { show, today } = useCollection();
  const navigator = useNavigator();
  const askedEdit = useAskedEdit();
  const objectId = ledger.object.id;
  const [forDay] = day === null ? [] : periodsNeeded(ledger, { start: day, end: day });
  const offered = period ?? forDay ?? nextPeriods(ledger, today)[0]!;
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
    }),
  );
  const live = useLiveValues(form) ?? offered;
  // A new period's label follows its dates, in sight, until the user types one.
  const [labelTyped, setLabelTyped] = useState(Boolean(period));
  const [start, end] = useWatch({ control: form.control, name: ['start', 'end'] }).map(
    text => form.readers.date.required.safeParse(text).data,
  );
  const { setValue } = form;
  useEffect(() => {
    if (!labelTyped && start !== undefined && end !== undefined && start <= end)
      setValue('label', periodLabel({ start, end }));
  }, [labelTyped, start, end, setValue]);
  const hasEarlier = (first: Day): boolean =>
    ledger.periods.some(other => other.id !== period?.id && other.end < first);
  const entries = ledger.entries.filter(entry => period && overlaps(entry, period)).length;

  return (
    <FormPage
      title={period ? 'Edit budget period' : ledger.periods.length && !forDay ? 'Next period' : 'New budget period'}
      overline={ledger.object.accessionNo}
      form={form}
      onSave={(typed, { finish }) => {
        const fields = { ...typed, priorCarriedOver: typed.priorCarriedOver && hasEarlier(typed.start) };
        let periodId: Id | undefined;
        const action = editAction('Period saved', objectId, (held, context) => {
          const saved = savePeriod(held, period?.id ?? null, fields, context);
          periodId = saved.periods.find(each => each.start === typed.start)?.id;
          return saved;
        });
        return finish(action, () => navigator.popTo('ObjectDetail', { objectId, periodId }, { merge: true }));
      }}
    >
      {({ finish }) => (
        <>
          <FormText
            name="label"
            label="Label"
            onChangeText={text => (
              setLabelTyped(true),
              setValue('label', text, { shouldDirty: true, shouldValidate: true })
            )}
          />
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
          {period && (
            <Button
              kind="destructive"
              label="Delete period"
              onPress={async () => {
                const text = `${period.label} will be removed.${entries ? ' The light in it is still counted, without an allowance, unless you delete that too.' : ''}`;
                const ticks = entries
                  ? [
                      {
                        name: 'withDays',
                        label: `Also delete its ${show.count(entries, 'entry', 'entries')}`,
                        checked: false,
                      },
                    ]
                  : [];
                const action = await askedEdit({
                  summary: 'Period deleted',
                  question: { ...deleteQuestion('period', text), ticks },
                  ledgers: [ledger],
                  edit: (held, context, { withDays = false }) => deletePeriod(held, period.id, withDays, context),
                });
                await finish(action);
              }}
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
        return params.periodId && !period ? (
          <Gone />
        ) : (
          <PeriodForm ledger={ledger} period={period} day={fromIso(params.day ?? '')} />
        );
      }}
    </WithLedger>
  );
}
