import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { addObjects } from '../../domain/actions/exhibitions';
import { newLedger } from '../../domain/actions/objects';
import { defaultStart } from '../../domain/actions/stay';
import { contains, isOngoing } from '../../domain/day';
import { datesOf } from '../../domain/records/display';
import { kindOf } from '../../domain/records/exhibitionKind';
import { Labelled } from '../../ui/fields';
import { Columns, Disclosure } from '../../ui/layout';
import type { RouteProps } from '../routes';
import { BulkPage } from '../shared/BulkPage';
import { useAppForm } from '../shared/Form';
import { FormCheckbox, FormChoice, FormDate, FormLevel, FormText } from '../shared/formFields';
import { useCollection } from '../shared/session';
import { ChooseThen, type SecondStep } from './Choosing';
import { OwnLevelField, PlanVerdict, RowVerdict } from './revision';
import { type Hung, WithMembers } from './WithMembers';

function Adding({ hung, step: { ids, lines, kept, goBack } }: { hung: Hung; step: SecondStep }): ReactElement {
  const {
    library: { policies },
    show,
    today,
  } = useCollection();
  const { exhibition } = hung;
  const isOpen = exhibition.start < today && contains(datesOf(exhibition), today);
  const form = useAppForm(
    read =>
      z.object({
        lux: read.level.orNull,
        levels: z.array(read.level.orNull),
        since: z.number().nullable(),
        start: read.date.orNull,
        end: read.date.orNull,
        spot: read.note,
        endsOngoing: z.boolean(),
        policyId: z.string().nullable(),
        allowance: read.dose.orNull,
      }),
    text =>
      kept({
        lux: text.level(null),
        levels: [...ids.map(() => null), ...lines.map(({ lux }) => lux)].map(text.level),
        since: defaultStart(exhibition, today),
        start: '',
        end: '',
        spot: '',
        endsOngoing: true,
        policyId: null,
        allowance: '',
      }),
  );
  const [start, end, spot] = useWatch({ control: form.control, name: ['start', 'end', 'spot'] });
  return (
    <BulkPage
      title="Add objects"
      overline={exhibition.name}
      saveLabel={`Add to ${kindOf(exhibition)}`}
      form={form}
      basis={hung}
      changed
      listAll
      onBack={() => goBack(form.getValues())}
      plan={async ({ lux, levels, since, policyId, allowance, ...request }, queries, context, task) => {
        const namesakes = (await queries.ledgersByNumber(lines.map(line => line.accessionNo))).map(
          ({ object }) => object,
        );
        const policy = policies.find(({ id }) => id === policyId) ?? null;
        const objects = [
          ...(await queries.ledgers(ids)),
          ...lines.map(line => newLedger({ ...line, location: exhibition.place, notes: null }, policy, context)),
        ].map((ledger, index) => ({ ledger, lux: levels[index] ?? lux, isNew: index >= ids.length }));
        return task.run(
          addObjects(
            hung,
            { ...request, start: request.start ?? since, objects, namesakes },
            { ...context, allowance },
          ),
        );
      }}
      summary={plan => (
        <>
          {plan.rows.some(({ before, refusal }) => !refusal && before?.entries.some(isOngoing)) && (
            <FormCheckbox
              name="endsOngoing"
              label="End ongoing displays the day before"
              detail="For objects that hang elsewhere until further notice."
            />
          )}
          <PlanVerdict plan={plan} exhibition={exhibition} />
        </>
      )}
      rowDetail={(row, plan) => (
        <>
          <RowVerdict row={row} plan={plan} exhibition={exhibition} />
          <OwnLevelField row={row} rows={plan.rows} />
        </>
      )}
    >
      <FormLevel name="lux" label="Display lux" hint="For each object that has no level of its own below." />
      {isOpen && !start && (
        <Labelled label="On display">
          <FormChoice
            segmented
            name="since"
            label="On display"
            options={[
              { value: today, label: 'From today' },
              { value: null, label: `Since ${show.date(exhibition.start)}` },
            ]}
          />
        </Labelled>
      )}
      {lines.length > 0 && policies.length > 0 && (
        <FormChoice
          name="policyId"
          label="Policy for new objects"
          options={[
            { value: null, label: 'No policy' },
            ...policies.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      )}
      <Disclosure
        label={kindOf(exhibition) === 'room' ? 'Only for some dates' : 'Only for part of the show'}
        initiallyOpen={Boolean(start || end || spot)}
      >
        <Columns least={160}>
          <FormDate name="start" label="Start date" />
          <FormDate name="end" label="End date" />
        </Columns>
        <FormText name="spot" label="Spot" hint="A spot holds one object at a time." />
      </Disclosure>
    </BulkPage>
  );
}

export function AddObjects({ route: { params } }: RouteProps<'AddObjects'>): ReactElement {
  return (
    <WithMembers id={params.exhibitionId}>
      {hung => (
        <ChooseThen title="Add objects" overline={hung.exhibition.name} addingTo={hung}>
          {step => <Adding hung={hung} step={step} />}
        </ChooseThen>
      )}
    </WithMembers>
  );
}
