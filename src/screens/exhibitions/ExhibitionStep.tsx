import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { exhibitionStepDefaults, planExhibitionStep } from '../../domain/actions/exhibitionSteps';
import { kindOf } from '../../domain/records/exhibitionKind';
import { exhibitionDates } from '../../formats/wording/checklist';
import { Button } from '../../ui/Button';
import { Columns, Inline } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { type RouteProps, type Routes, useNavigator } from '../routes';
import { BulkPage } from '../shared/BulkPage';
import { useAppForm } from '../shared/Form';
import { FormCheckbox, FormDate, FormHours, FormLevel } from '../shared/formFields';
import { useCollection } from '../shared/session';
import { PlanVerdict, RevisionNotes, RowVerdict } from './revision';
import { type Hung, WithMembers } from './WithMembers';

type Step = Routes['ExhibitionStep']['step'];

const WORDS: Record<Step, { title: string; date?: string; save: string }> = {
  extend: { title: 'Extend', date: 'New end date', save: 'Extend' },
  postpone: { title: 'Postpone', date: 'New start date', save: 'Postpone' },
  closeEarly: { title: 'Close early', date: 'Last open day', save: 'Close on this day' },
  closure: { title: 'Add a closure day', date: 'Closed on', save: 'Add closure day' },
  event: { title: 'Add an evening event', date: 'Event date', save: 'Add event' },
  log: { title: 'Log up to a date', date: 'Last day to log', save: 'Log' },
  renew: { title: 'Next periods', save: 'Add periods' },
  delete: { title: 'Delete exhibition', save: 'Delete' },
};

const ROOM_TITLES: Partial<Record<Step, string>> = { closeEarly: 'Close the room', delete: 'Delete room' };

function StepForm({ hung, step }: { hung: Hung; step: Step }): ReactElement {
  const { show, today } = useCollection();
  const navigator = useNavigator();
  const { exhibition } = hung;
  const words = WORDS[step];
  const light = step === 'event' ? 'required' : 'orNull';
  const defaults = exhibitionStepDefaults(step, hung, today);
  const form = useAppForm(
    read =>
      z.object({
        day: read.date[words.date ? 'required' : 'orNull'],
        lastDay: read.date.orNull,
        lux: read.level[light],
        hours: read.hours[light],
        keepsPast: z.boolean(),
        endsOwnDates: z.boolean(),
        allowance: read.dose.orNull,
      }),
    text => ({
      ...defaults,
      day: text.date(defaults.day),
      lastDay: '',
      lux: text.level(null),
      hours: '',
      allowance: '',
    }),
  );
  const isRange = useWatch({ control: form.control, name: 'lastDay' }) !== '';
  return (
    <BulkPage
      title={(kindOf(exhibition) === 'room' && ROOM_TITLES[step]) || words.title}
      overline={exhibition.name}
      saveLabel={isRange ? 'Add closure' : words.save}
      form={form}
      basis={hung}
      plan={({ allowance, ...values }, _, context, task) =>
        task.run(planExhibitionStep(step, hung, values, { ...context, allowance }))
      }
      after={step === 'delete' ? () => navigator.popTo('Tabs') : undefined}
      summary={plan => (
        <>
          <RevisionNotes plan={plan} />
          <PlanVerdict plan={plan} exhibition={exhibition} />
        </>
      )}
      rowDetail={(row, plan) => <RowVerdict row={row} plan={plan} exhibition={exhibition} />}
    >
      <Hint>{exhibitionDates(exhibition, show)}</Hint>
      {words.date ? <FormDate name="day" label={words.date} /> : null}
      {step === 'closure' && (
        <FormDate name="lastDay" label="Closed until" hint="For more than one day: the last closed day." />
      )}
      {step === 'extend' && (
        <Inline>
          {[1, 2, 4].map(weeks => (
            <Button
              key={weeks}
              grow
              label={`+ ${show.count(weeks, 'week')}`}
              onPress={() =>
                form.setValue('day', show.date((exhibition.end ?? today) + weeks * 7), {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ))}
        </Inline>
      )}
      {step === 'event' && (
        <Columns>
          <FormLevel name="lux" label="Extra lux" />
          <FormHours name="hours" label="Extra hours" />
        </Columns>
      )}
      {step === 'delete' && <KeepPastField />}
    </BulkPage>
  );
}

export function KeepPastField(): ReactElement {
  return (
    <FormCheckbox
      name="keepsPast"
      label="Keep planned days up to today"
      detail="Untick this only if that light never fell. Logged days stay, and later days are removed, either way."
    />
  );
}

export function ExhibitionStep({ route: { params } }: RouteProps<'ExhibitionStep'>): ReactElement {
  return <WithMembers id={params.exhibitionId}>{hung => <StepForm hung={hung} step={params.step} />}</WithMembers>;
}
