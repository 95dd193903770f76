import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { planDisplayStep, stepDefaults } from '../../domain/actions/displaySteps';
import { fitOf } from '../../domain/limits/fit';
import { displayOf, type WholeDisplay } from '../../domain/records/display';
import type { Ledger } from '../../domain/records/ledger';
import { readingsOf } from '../../domain/records/readingsOf';
import { lightSummary } from '../../formats/wording/entryText';
import { Hint } from '../../ui/Text';
import type { RouteProps, Routes } from '../routes';
import { BulkPage } from '../shared/BulkPage';
import { useAppForm, useLiveValues } from '../shared/Form';
import { FormCheckbox, FormDate, FormLastDay, FormLevel } from '../shared/formFields';
import { WithDisplay } from '../shared/Page';
import { useCollection } from '../shared/session';
import { FitNotice } from './FitNotice';
import { READING_TEXT, ReadingFields, ReadingFlags, readingSchema, SpotCheckField } from './readingForm';

type Step = Routes['DisplayStep']['step'];

const WORDS: Record<Step, { title: string; date: string }> = {
  reading: { title: 'New reading', date: 'From date' },
  extend: { title: 'Extend', date: 'New end date' },
  stillUp: { title: 'Still up', date: 'New end date' },
  end: { title: 'End on a date', date: 'Last day on display' },
  takeDown: { title: 'Taken down', date: 'Last day on display' },
};

const StepForm = observer(function StepForm({
  ledger,
  display,
  step,
}: {
  ledger: Ledger;
  display: WholeDisplay;
  step: Step;
}): ReactElement {
  const { show, today } = useCollection();
  const grows = step === 'extend' || step === 'stillUp';
  const { day, leavesSpot } = stepDefaults(step, ledger, display, today);
  const form = useAppForm(
    read =>
      z.intersection(
        readingSchema(read),
        z.object({
          day: (grows ? read.lastDay : read.date).required,
          lux: step === 'reading' ? read.level.required : read.level.orNull,
          spotCheck: z.boolean(),
          leavesSpot: z.boolean(),
          allowance: read.dose.orNull,
        }),
      ),
    text => ({
      ...READING_TEXT,
      day: text.date(day),
      lux: text.level(null),
      spotCheck: false,
      leavesSpot,
      allowance: '',
    }),
  );
  const typed = useLiveValues(form);
  return (
    <BulkPage
      single
      title={WORDS[step].title}
      overline={ledger.object.accessionNo}
      saveLabel="Save"
      form={form}
      basis={ledger}
      plan={async ({ allowance, ...values }, queries, context) => {
        const ids =
          display.spot !== null && display.exhibitionId ? await queries.idsInExhibition(display.exhibitionId) : [];
        const neighbours = await queries.ledgers(ids);
        return planDisplayStep(step, { ledger, displayId: display.id, neighbours }, values, { ...context, allowance });
      }}
      rowDetail={({ after }) => (
        <FitNotice fit={fitOf(after, [displayOf(after, display.id)], today)} policy={after.policy} />
      )}
    >
      <Hint>
        Now {show.range(display)} · {lightSummary(display.last, show)}
      </Hint>
      {grows ? <FormLastDay name="day" label={WORDS[step].date} /> : <FormDate name="day" label={WORDS[step].date} />}
      {step === 'reading' && <FormLevel name="lux" label="Display lux" />}
      {step === 'reading' && typed && typed.lux !== null && (
        <ReadingFlags ledger={ledger} readings={readingsOf(display)} reading={{ ...typed, lux: typed.lux }} />
      )}
      {step === 'reading' && <SpotCheckField />}
      {step === 'reading' && <ReadingFields />}
      {grows && display.spot !== null && (
        <FormCheckbox
          name="leavesSpot"
          label={`Give up ${display.spot} if it is taken`}
          detail="A spot holds one object at a time."
        />
      )}
    </BulkPage>
  );
});

export function DisplayStep({ route: { params } }: RouteProps<'DisplayStep'>): ReactElement {
  return (
    <WithDisplay {...params}>
      {(ledger, display) => <StepForm ledger={ledger} display={display} step={params.step} />}
    </WithDisplay>
  );
}
