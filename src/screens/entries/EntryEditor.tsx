import { observer } from 'mobx-react-lite';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { daysNeedingPeriods } from '../../domain/actions/days';
import { proposalOf } from '../../domain/actions/proposal';
import { deleteEntries } from '../../domain/actions/running';
import { isOngoing, overlaps, uncovered } from '../../domain/day';
import { runOf, wholeOf } from '../../domain/dose/split';
import { goesWithoutPeriods } from '../../domain/limits/judge';
import { isUnlimited } from '../../domain/limits/unlimited';
import { attempt, Refusal } from '../../domain/records/changes';
import { displayOf, displaysOf } from '../../domain/records/display';
import { repeated } from '../../domain/records/entry';
import type { Ledger } from '../../domain/records/ledger';
import { type Week, weekOf } from '../../domain/records/light';
import type { Entry } from '../../domain/records/records';
import { STATUS_LABELS } from '../../formats/wording/entryText';
import type { Action } from '../../state/collection';
import { Button } from '../../ui/Button';
import { Columns, Section } from '../../ui/layout';
import { Notice } from '../../ui/notices';
import { Text } from '../../ui/Text';
import { RoomFields } from '../light/RoomFields';
import { DisplayHoursField } from '../light/WeekFields';
import { PartField } from '../parts/PartField';
import { OUTSIDE, type RouteProps, type Routes, useNavigator } from '../routes';
import { FormPage, type FormTools, useAppForm, useLiveValues } from '../shared/Form';
import { FormChoice, FormDate, FormDose, FormHours, FormLastDay, FormLevel, FormText } from '../shared/formFields';
import { holdsText } from '../shared/formValues';
import { Loaded } from '../shared/Page';
import { useCollection } from '../shared/session';
import { deleteQuestion, useAskedEdit } from '../shared/useAsking';
import { useQuery } from '../shared/useQuery';
import { entrySchema, entryText, type EntryValues, problemIn, requestOf } from './entryForm';
import { countedText, Totals, totalsOf } from './Totals';
import { periodsText, useSaveEntry } from './useSaveEntry';
import { WhatFits } from './WhatFits';

const STATUSES = Object.entries(STATUS_LABELS).map(([value, label]) => ({ value, label }));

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
  const askedEdit = useAskedEdit();
  const objectId = ledger.object.id;
  const entry = ledger.entries.find(({ id }) => id === params.entryId) ?? null;
  const model = displaysOf(ledger).find(({ id }) => id === params.repeatId);
  const afterAll = Math.max(today, ...ledger.entries.map(each => (isOngoing(each) ? each.start : each.end) + 1));
  const source = entry ? wholeOf(runOf(ledger, entry)) : model ? repeated(model, afterAll) : null;
  const period = ledger.periods.find(each => each.id === params.periodId);
  const [free = null] =
    params.ask && period ? uncovered({ start: Math.max(today, period.start), end: period.end }, ledger.entries) : [];
  const form = useAppForm(
    read => entrySchema(read, source),
    text => entryText(source, free, lastWeek, text),
  );

  const typedText = useWatch({ control: form.control });
  const values = useDeferredValue(useLiveValues(form));
  const proposal = useMemo(
    () =>
      values &&
      attempt(() =>
        proposalOf(ledger, requestOf(values, entry), { ...collection.context(), allowance: values.allowance }),
      ),
    [ledger, entry, values, collection],
  );
  const sound = proposal instanceof Refusal ? null : proposal;
  const redated = values && (values.start !== source?.start || values.end !== source.end || !entry);
  const split = values && sound && redated ? periodsText(ledger, sound.check.ledger, values, show) : '';
  const lacksPeriods =
    values !== null &&
    !ledger.object.needsNoAllowance &&
    uncovered(daysNeedingPeriods(values, today), ledger.periods).length > 0;
  const [relit, setRelit] = useState(false);
  if (!relit && holdsText([typedText.luxFromToday, typedText.hoursFromToday])) setRelit(true);

  const saveAction = useSaveEntry(ledger, entry);
  const save = async (typed: EntryValues, { finish }: FormTools, marking = false): Promise<void> => {
    const showEntry = async (): Promise<void> => {
      const periods = (await collection.queries.ledger(objectId))?.periods.filter(each => overlaps(each, typed)) ?? [];
      const periodId = (periods.find(({ id }) => id === period?.id) ?? periods[0])?.id ?? OUTSIDE;
      navigator.popTo('ObjectDetail', { objectId, periodId }, { merge: true });
    };
    await finish(await saveAction(typed, marking), () => void showEntry());
  };
  const askToDelete = (doomed: Entry): Promise<Action | null> => {
    const display = displayOf(ledger, doomed.displayId);
    const run = runOf(ledger, doomed);
    const ticks =
      run.length < display.entries.length
        ? [{ name: 'onlyThese', label: `Delete only ${show.range(wholeOf(run))}`, checked: false }]
        : [];
    const whole = display.entries.length > 1;
    const text = `${whole ? `All of ${show.range(display)}, in ${display.entries.length} entries,` : 'Its exposure'} will no longer be counted.`;
    return askedEdit({
      summary: whole ? 'Display deleted' : 'Entry deleted',
      question: { ...deleteQuestion(whole ? 'display' : 'entry', text), ticks },
      ledgers: [ledger],
      edit: (held, context, { onlyThese }) => deleteEntries(held, onlyThese ? run : display.entries, context),
    });
  };

  const canLog = entry?.status === 'planned' && entry.end <= today;
  const hasParts = ledger.entries.some(({ part }) => part !== null);
  const measurement = (
    <>
      {!hasParts && (
        <Section title="A book or an album" gap="m">
          <PartField ledger={ledger} hint="The opening or side that is lit. Each part has the allowance to itself." />
        </Section>
      )}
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
    </>
  );
  return (
    <FormPage
      title={entry ? 'Edit entry' : params.ask ? 'What fits?' : 'New entry'}
      overline={ledger.object.accessionNo}
      form={form}
      onSave={save}
      besideSave={tools => (
        <>
          {values && (
            <Text kind="strong">{`Total${countedText(values, today)} ${show.dose(totalsOf(values, ledger, today).total)}`}</Text>
          )}
          {canLog && (
            <Button grow label="Mark as logged" onPress={form.handleSubmit(typed => save(typed, tools, true))} />
          )}
        </>
      )}
    >
      {({ finish }) => (
        <>
          <FormChoice segmented name="status" label="Status" options={STATUSES} />
          <Columns least={160}>
            <FormDate name="start" label="Start date" />
            <FormLastDay name="end" label="End date" />
          </Columns>
          {hasParts && <PartField ledger={ledger} hint="Left empty, the light counts for every part." />}
          <FormLevel name="displayLux" label="Display lux" />
          <DisplayHoursField />
          {relit && (
            <Columns>
              <FormLevel name="luxFromToday" label="Display lux from today" />
              <FormHours name="hoursFromToday" label="Display hours from today" />
            </Columns>
          )}
          <RoomFields
            dates={values}
            more={measurement}
            moreNames={['measuredTotal', 'readBy', 'meter', ...(hasParts ? [] : ['part'])]}
          />
          {split ? <Notice text={split} /> : null}
          {lacksPeriods && (
            <FormDose
              name="allowance"
              label="Allowance for new periods"
              hint={
                split
                  ? 'Leave it empty to keep the allowance above.'
                  : goesWithoutPeriods(ledger)
                    ? 'Optional: its policy limits these days.'
                    : 'These dates need a budget period that the object lacks.'
              }
            />
          )}
          {proposal instanceof Refusal && <Notice tone="plum" text={proposal.message} />}
          {sound && !isUnlimited(ledger) && <WhatFits proposal={sound} open={Boolean(params.ask)} />}
          <Totals ledger={ledger} display={values} problem={values ? null : problemIn(typedText, form.schema)} />
          <FormText multiline name="note" label="Note" />
          {entry && (
            <Button kind="destructive" label="Delete entry" onPress={async () => finish(await askToDelete(entry))} />
          )}
        </>
      )}
    </FormPage>
  );
});

export function EntryEditor({ route: { params } }: RouteProps<'EntryEditor'>): ReactElement {
  const query = useQuery(async queries => {
    const [ledger, last] = await Promise.all([queries.ledger(params.objectId), queries.lastEntry()]);
    const gone = params.entryId && !ledger?.entries.some(({ id }) => id === params.entryId);
    // Holidays and seasons are dates, so those of another display would close days that nobody chose.
    return ledger && !gone ? { ledger, lastWeek: last && { ...weekOf(last), holidays: [], seasons: [] } } : null;
  });
  return <Loaded query={query}>{loaded => <EntryForm {...loaded} params={params} />}</Loaded>;
}
