import type { ReactElement } from 'react';
import { z } from 'zod';
import { type BulkPlan, bulkPlan, bulkRow } from '../../domain/actions/bulk';
import { logUpTo } from '../../domain/actions/running';
import { extendStay, leave, needsNextPeriod, type StayContext, stayIds } from '../../domain/actions/stay';
import { contains, type Day, FIRST_DAY, LAST_DAY } from '../../domain/day';
import { type Change, change, Refusal } from '../../domain/records/changes';
import type { Ledger } from '../../domain/records/ledger';
import { exhibitionDates } from '../../formats/report/exhibitionReport';
import type { Task } from '../../state/task';
import { Button } from '../../ui/Button';
import { Columns, Inline } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { withDay } from '../light/lightForm';
import { type RouteProps, type Routes, useNavigator } from '../routes';
import { BulkPage } from '../shared/BulkPage';
import { useAppForm } from '../shared/Form';
import { FormCheckbox, FormDate, FormHours, FormLevel } from '../shared/formFields';
import { useCollection } from '../shared/session';
import { PlanVerdict, revisionPlan, RowVerdict } from './revision';
import { type Hung, WithMembers } from './WithMembers';

type Step = Routes['ExhibitionStep']['step'];

const WORDS: Record<Step, { title: string; date?: string; save: string; done: string }> = {
  extend: { title: 'Extend', date: 'New end date', save: 'Extend', done: 'Exhibition extended' },
  closeEarly: {
    title: 'Close early',
    date: 'Last open day',
    save: 'Close on this day',
    done: 'Exhibition closed early',
  },
  closure: { title: 'Add a closure day', date: 'Closed on', save: 'Add closure day', done: 'Closure day added' },
  event: { title: 'Add an evening event', date: 'Event date', save: 'Add event', done: 'Event added' },
  log: { title: 'Log up to a date', date: 'Last day to log', save: 'Log', done: 'Exhibition logged' },
  renew: { title: 'Next periods', save: 'Add periods', done: 'Next periods added' },
  delete: { title: 'Delete exhibition', save: 'Delete', done: 'Exhibition deleted' },
};

interface Values {
  readonly day: Day | null;
  readonly lux: number | null;
  readonly hours: number | null;
  readonly keepPast: boolean;
}

async function planStep(step: Step, hung: Hung, values: Values, context: StayContext, task: Task): Promise<BulkPlan> {
  const { exhibition, members } = hung;
  const { done } = WORDS[step];
  const day = values.day!;
  const demand = (met: boolean, message: string): void => {
    if (!met) throw new Refusal(message, 'day');
  };
  const each = async (edit: (ledger: Ledger) => Ledger, others: Change[] = []): Promise<BulkPlan> =>
    bulkPlan(done, await task.map(members, ({ ledger }) => bulkRow(ledger, edit)), others);
  if (step === 'closeEarly' || step === 'closure' || step === 'event') {
    demand(
      contains({ start: exhibition.start, end: exhibition.end ?? LAST_DAY }, day),
      'Choose a date within the exhibition',
    );
  }
  switch (step) {
    case 'extend':
      demand(day > (exhibition.end ?? LAST_DAY), 'Choose a date after the present end');
      return revisionPlan(done, hung, { end: day }, context, task);
    case 'closeEarly':
      return revisionPlan(done, hung, { end: day }, context, task);
    case 'closure':
      return revisionPlan(done, hung, { holidays: withDay(exhibition.holidays, day) }, context, task);
    case 'event':
      return revisionPlan(
        done,
        hung,
        { extraLight: [...exhibition.extraLight, { day, lux: values.lux!, hours: values.hours! }] },
        context,
        task,
      );
    case 'log':
      demand(day <= context.today, 'Days after today cannot be logged');
      return each(ledger => logUpTo(ledger, stayIds(ledger, exhibition), day, context));
    case 'renew':
      return each(ledger =>
        needsNextPeriod(ledger, exhibition, context.today) ? extendStay(ledger, exhibition, null, context) : ledger,
      );
    case 'delete':
      return each(
        ledger => leave(ledger, exhibition, values.keepPast ? context.today : FIRST_DAY, context),
        [change('exhibitions', exhibition, null)],
      );
  }
}

function StepForm({ hung, step }: { hung: Hung; step: Step }): ReactElement {
  const { show, today } = useCollection();
  const navigator = useNavigator();
  const { exhibition } = hung;
  const words = WORDS[step];
  const light = step === 'event' ? 'required' : 'orNull';
  const form = useAppForm(
    read =>
      z.object({
        day: read.date[words.date ? 'required' : 'orNull'],
        lux: read.level[light],
        hours: read.hours[light],
        keepPast: z.boolean(),
        allowance: read.dose.orNull,
      }),
    text => ({
      day: text.date(step === 'log' ? Math.min(today, exhibition.end ?? today) : null),
      lux: text.level(null),
      hours: '',
      keepPast: true,
      allowance: '',
    }),
  );
  return (
    <BulkPage
      title={words.title}
      overline={exhibition.name}
      saveLabel={words.save}
      form={form}
      basis={hung}
      plan={({ allowance, ...values }, _, context, task) =>
        planStep(step, hung, values, { ...context, allowance }, task)
      }
      after={step === 'delete' ? () => navigator.popTo('Tabs') : undefined}
      summary={plan => <PlanVerdict plan={plan} exhibition={exhibition} />}
      rowDetail={row => <RowVerdict row={row} exhibition={exhibition} />}
    >
      <Hint>{exhibitionDates(exhibition, show)}. Logged entries stay as they are.</Hint>
      {words.date ? <FormDate name="day" label={words.date} /> : null}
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
      name="keepPast"
      label="Keep planned days up to today"
      detail="Untick this only if that light never fell. Later days are removed either way."
    />
  );
}

export function ExhibitionStep({ route: { params } }: RouteProps<'ExhibitionStep'>): ReactElement {
  return <WithMembers id={params.exhibitionId}>{hung => <StepForm hung={hung} step={params.step} />}</WithMembers>;
}
