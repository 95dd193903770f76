import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { bulkPlan, bulkRow, withPeriodsFor } from '../../domain/actions/bulk';
import { continueDisplay } from '../../domain/actions/renewal';
import { applyReading, takeDown } from '../../domain/actions/running';
import { type Day, overlaps } from '../../domain/day';
import { partsOfDisplay } from '../../domain/dose/display';
import { outlook } from '../../domain/limits/outlook';
import type { Dose } from '../../domain/quantities';
import type { ActionContext } from '../../domain/records/changes';
import type { Ledger } from '../../domain/records/ledger';
import type { Entry } from '../../domain/records/records';
import type { Id } from '../../domain/records/values';
import { lightSummary } from '../../formats/wording/entryText';
import { verdictOf } from '../../formats/wording/verdict';
import { Notice } from '../../ui/notices';
import { Hint } from '../../ui/Text';
import type { RouteProps, Routes } from '../routes';
import { BulkPage } from '../shared/BulkPage';
import { useAppForm } from '../shared/Form';
import { FormDate, FormLevel } from '../shared/formFields';
import { WithEntry } from '../shared/Page';
import { useCollection } from '../shared/session';
import { READING_TEXT, ReadingFields, readingSchema } from './readingForm';

const WORDS = {
  reading: { title: 'New reading', date: 'From date', done: 'Reading saved' },
  extend: { title: 'Extend', date: 'New end date', done: 'Display extended' },
  takeDown: { title: 'Taken down', date: 'Last day on display', done: 'Taken down and logged' },
};

const StepForm = observer(function StepForm({
  ledger,
  entry,
  step,
}: {
  ledger: Ledger;
  entry: Entry;
  step: Routes['DisplayStep']['step'];
}): ReactElement {
  const {
    show,
    today,
    library: { exhibitions },
  } = useCollection();
  const parts = partsOfDisplay(ledger, entry);
  const last = parts[parts.length - 1]!;
  const dates = { start: parts[0]!.start, end: last.end };
  const form = useAppForm(
    read =>
      z.intersection(
        readingSchema(read),
        z.object({
          day: read.date.required,
          lux: step === 'reading' ? read.level.required : read.level.orNull,
          allowance: read.dose.orNull,
        }),
      ),
    text => ({
      ...READING_TEXT,
      day: text.date({ reading: Math.max(today, dates.start), extend: null, takeDown: last.end }[step]),
      lux: text.level(null),
      allowance: '',
    }),
  );
  const ids = (held: Ledger): Id[] => partsOfDisplay(held, entry).map(({ id }) => id);
  const extended = (end: Day, allowance: Dose | null, context: ActionContext): Ledger =>
    continueDisplay(withPeriodsFor(ledger, { start: last.end, end }, allowance, context), last, end, {
      ...context,
      exhibitions,
    });

  return (
    <BulkPage
      title={WORDS[step].title}
      overline={ledger.object.accessionNo}
      saveLabel="Save"
      form={form}
      basis={ledger}
      plan={async ({ day, lux, allowance, ...reading }, _, context) => {
        const lengthened =
          step === 'extend' || (step === 'takeDown' && day > last.end)
            ? bulkRow(ledger, () => extended(day, allowance, context))
            : null;
        const edit = (): Ledger => {
          if (lengthened?.refusal) throw lengthened.refusal;
          const held = lengthened?.after ?? ledger;
          if (step === 'reading') return applyReading(held, ids(held), { ...reading, day, lux: lux! }, context);
          return step === 'takeDown' ? takeDown(held, ids(held), day, context) : held;
        };
        return bulkPlan(WORDS[step].done, [bulkRow(ledger, edit)]);
      }}
      rowDetail={({ after, refusal }) => {
        const reach = { start: dates.start, end: partsOfDisplay(after, entry).pop()!.end };
        const verdicts = after.periods
          .filter(period => overlaps(period, reach))
          .slice(-2)
          .map(period => ({ period, ...verdictOf(outlook(after, period, today), after.policy, today, show) }));
        return (
          !refusal &&
          verdicts.map(({ period, state, headline }) => (
            <Notice key={period.id} tone={state} text={`${period.label}: ${headline}`} />
          ))
        );
      }}
    >
      <Hint>
        Now {show.range(dates)} · {lightSummary(last, show)}
      </Hint>
      <FormDate name="day" label={WORDS[step].date} />
      {step === 'reading' && <FormLevel name="lux" label="Display lux" />}
      {step === 'reading' && <ReadingFields />}
    </BulkPage>
  );
});

export function DisplayStep({ route: { params } }: RouteProps<'DisplayStep'>): ReactElement {
  return (
    <WithEntry {...params}>
      {(ledger, entry) => <StepForm ledger={ledger} entry={entry} step={params.step} />}
    </WithEntry>
  );
}
