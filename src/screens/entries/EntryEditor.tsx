import { observer } from 'mobx-react-lite';
import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { deleteEntries } from '../../domain/actions/entries';
import { type DateRange, overlaps, uncovered } from '../../domain/day';
import { repeated } from '../../domain/dose/display';
import { EntryDoses } from '../../domain/dose/entryDoses';
import { attempt, Refusal } from '../../domain/records/changes';
import type { Ledger } from '../../domain/records/ledger';
import { type Week, weekOf } from '../../domain/records/light';
import type { Entry } from '../../domain/records/records';
import { STATUS_LABELS } from '../../formats/wording/entryText';
import type { Show } from '../../formats/wording/show';
import { Button } from '../../ui/Button';
import { type Question, useDialogs } from '../../ui/dialogs';
import { Columns, Section } from '../../ui/layout';
import { Notice } from '../../ui/notices';
import { Text } from '../../ui/Text';
import { RoomFields } from '../light/RoomFields';
import { DisplayHoursField } from '../light/WeekFields';
import { type RouteProps, type Routes, useNavigator } from '../routes';
import { FormPage, type FormTools, useAppForm, useLiveValues } from '../shared/Form';
import { FormChoice, FormDate, FormDose, FormLevel, FormText } from '../shared/formFields';
import { Loaded } from '../shared/Page';
import { useCollection } from '../shared/session';
import { editAction } from '../shared/useAction';
import { useDelete } from '../shared/useDelete';
import { useQuery } from '../shared/useQuery';
import { entrySchema, entryText, type EntryValues, saveEntry, withNeededPeriods } from './entryForm';
import { Totals } from './Totals';
import { WhatFits } from './WhatFits';

const STATUSES = Object.entries(STATUS_LABELS).map(([value, label]) => ({ value, label }));

/** What saving would do about periods, or nothing if the display lies within one that exists. */
function splitText(before: Ledger, after: Ledger, dates: DateRange, show: Show): string {
  const touched = after.periods.filter(period => overlaps(period, dates));
  const added = touched.filter(period => !before.periods.some(({ id }) => id === period.id));
  const [first] = added;
  const labels =
    added.length > 3
      ? `${first!.label} to ${added[added.length - 1]!.label}`
      : added.map(({ label }) => label).join(', ');
  const allowances = [...new Set(added.map(({ allowance }) => show.luxHours(allowance)))].join(' or ');
  return [
    touched.length > 1 &&
      `This display will be split over ${show.count(touched.length, 'period')}, with the same total.`,
    first &&
      `${added.length > 1 ? 'The periods' : 'The period'} ${labels} will be created, with ${allowances}${added.length > 1 ? ' each' : ''}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

const EntryForm = observer(function EntryForm({
  ledger,
  lastWeek,
  params,
}: {
  ledger: Ledger;
  lastWeek: Week | null;
  params: Routes['EntryEditor'];
}): ReactElement {
  const collection = useCollection();
  const { show, today } = collection;
  const navigator = useNavigator();
  const { confirm } = useDialogs();
  const askToDelete = useDelete();
  const find = (id: string | undefined): Entry | null => ledger.entries.find(each => each.id === id) ?? null;
  const entry = find(params.entryId);
  const id = entry?.id ?? null;
  const model = find(params.repeatId);
  const source = entry ?? (model && repeated(model, Math.max(today, ...ledger.entries.map(({ end }) => end + 1))));
  const period = ledger.periods.find(each => each.id === params.periodId);
  const free =
    params.ask && period
      ? uncovered({ start: Math.max(today, period.start), end: period.end }, ledger.entries)[0]
      : null;
  const form = useAppForm(
    read => entrySchema(read, source),
    text => entryText(source, free ?? null, lastWeek, text),
  );

  const values = useDeferredValue(useLiveValues(form));
  const covered = useMemo(
    () => values && attempt(() => withNeededPeriods(ledger, values, collection.context())),
    [ledger, values, collection],
  );
  const split = values && covered && !(covered instanceof Refusal) ? splitText(ledger, covered, values, show) : '';
  const lacksPeriods = values !== null && uncovered(values, ledger.periods).length > 0;

  const save = async (typed: EntryValues, { finish }: FormTools, marking = false): Promise<void> => {
    const saved = attempt(() => saveEntry(ledger, id, typed, collection.context()));
    const total = show.luxHours(new EntryDoses(typed, ledger.loggerImports).total);
    const splitting = saved instanceof Refusal ? '' : splitText(ledger, saved, typed, show);
    const moved = entry && (entry.start !== typed.start || entry.end !== typed.end);
    const questions: (Question | false | null | '')[] = [
      moved &&
        typed.measuredTotal !== null &&
        typed.measuredTotal === entry.measuredTotal && {
          title: 'Is the measured total still right?',
          text: `${total} were measured for ${show.range(entry)}, and the dates are now ${show.range(typed)}.`,
          confirm: 'It is right',
          cancel: 'Change it',
        },
      marking && {
        title: 'Mark as logged?',
        text: `${total} will count against the allowance. Adjust the readings first if they differed from the plan.`,
        confirm: 'Log it',
        cancel: 'Adjust readings',
      },
      entry?.status === 'logged' &&
        typed.status === 'planned' && {
          title: 'Change back to planned?',
          text: 'Its exposure will no longer count as logged. The change goes into the history.',
          confirm: 'Change to planned',
        },
      splitting && { title: 'Save over these periods?', text: splitting, confirm: 'Split and save' },
    ];
    for (const question of saved instanceof Refusal ? [] : questions)
      if (question && !(await confirm(question))) return;
    const home =
      saved instanceof Refusal || (period && overlaps(period, typed))
        ? period
        : ledger.periods.find(each => overlaps(each, typed));
    const action = editAction(marking ? 'Entry logged' : 'Entry saved', ledger.object.id, (held, context) =>
      saveEntry(held, id, typed, context),
    );
    await finish(action, () =>
      navigator.popTo('ObjectDetail', { objectId: ledger.object.id, periodId: home?.id }, { merge: true }),
    );
  };

  const canLog = entry?.status === 'planned' && entry.end <= today;
  const measurement = (
    <Section title="Measurement" gap="m">
      <FormDose
        name="measuredTotal"
        label="Measured total"
        hint="From a dosimeter or a borrower’s report, once it has ended. It replaces the estimate."
      />
      <Columns>
        <FormText name="readBy" label="Read by" />
        <FormText name="meter" label="Meter" />
      </Columns>
    </Section>
  );
  return (
    <FormPage
      title={entry ? 'Edit entry' : params.ask ? 'What fits?' : 'New entry'}
      overline={ledger.object.accessionNo}
      form={form}
      onSave={save}
      besideSave={tools => (
        <>
          {values && <Text kind="strong">Total {show.dose(new EntryDoses(values, ledger.loggerImports).total)}</Text>}
          {canLog && (
            <Button
              grow
              label="Mark as logged"
              onPress={form.handleSubmit(typed => save({ ...typed, status: 'logged' }, tools, true))}
            />
          )}
        </>
      )}
    >
      {({ finish }) => (
        <>
          <FormChoice segmented name="status" label="Status" options={STATUSES} />
          <Columns least={160}>
            <FormDate name="start" label="Start date" />
            <FormDate name="end" label="End date" />
          </Columns>
          <FormLevel name="displayLux" label="Display lux" />
          <DisplayHoursField />
          <RoomFields dates={values} more={measurement} moreNames={['measuredTotal', 'readBy', 'meter']} />
          {split ? <Notice text={split} /> : null}
          {lacksPeriods && (
            <FormDose
              name="allowance"
              label="Allowance for new periods"
              hint={
                split
                  ? 'Leave it empty to keep the allowance above.'
                  : 'These dates need a budget period that the object lacks.'
              }
            />
          )}
          {values && covered && (
            <WhatFits
              ledger={covered instanceof Refusal ? ledger : covered}
              display={values}
              replacedId={id}
              open={Boolean(params.ask)}
            />
          )}
          <Totals ledger={ledger} display={values} />
          <FormText multiline name="note" label="Note" />
          {entry && (
            <Button
              kind="destructive"
              label="Delete entry"
              onPress={askToDelete('entry', 'Its exposure will no longer be counted.', () =>
                finish(editAction('Entry deleted', ledger.object.id, held => deleteEntries(held, [entry.id]))),
              )}
            />
          )}
        </>
      )}
    </FormPage>
  );
});

export function EntryEditor({ route: { params } }: RouteProps<'EntryEditor'>): ReactElement {
  const query = useQuery(async queries => {
    const [ledger, last] = await Promise.all([queries.ledger(params.objectId), queries.lastDisplay()]);
    const gone = params.entryId && !ledger?.entries.some(({ id }) => id === params.entryId);
    // Holidays are dates, so those of another display would close days that nobody chose.
    return ledger && !gone ? { ledger, lastWeek: last && { ...weekOf(last), holidays: [] } } : null;
  });
  return <Loaded query={query}>{loaded => <EntryForm {...loaded} params={params} />}</Loaded>;
}
