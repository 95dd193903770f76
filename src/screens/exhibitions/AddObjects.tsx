import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { uniqueKey } from '../../domain/accession';
import { bulkPlan, bulkRow } from '../../domain/actions/bulk';
import { checkAccessionFree, newLedger } from '../../domain/actions/objects';
import { addStay } from '../../domain/actions/stay';
import { Refusal } from '../../domain/records/changes';
import type { Exhibition } from '../../domain/records/records';
import { Columns, Disclosure } from '../../ui/layout';
import type { RouteProps } from '../routes';
import { BulkPage } from '../shared/BulkPage';
import { useAppForm } from '../shared/Form';
import { FormChoice, FormDate, FormLevel, FormText } from '../shared/formFields';
import { useCollection } from '../shared/session';
import { type Choice, Choosing, NO_CHOICE } from './Choosing';
import { OwnLevelField, PlanVerdict, RowVerdict } from './revision';
import { WithMembers } from './WithMembers';

function Adding({
  exhibition,
  choice: { ids, lines },
  onBack,
}: {
  exhibition: Exhibition;
  choice: Choice;
  onBack: () => void;
}): ReactElement {
  const { policies } = useCollection().library;
  const form = useAppForm(
    read =>
      z.object({
        lux: read.level.orNull,
        levels: z.array(read.level.orNull),
        start: read.date.orNull,
        end: read.date.orNull,
        spot: read.note,
        policyId: z.string().nullable(),
        allowance: read.dose.orNull,
      }),
    text => ({
      lux: text.level(null),
      levels: [...ids.map(() => null), ...lines.map(({ lux }) => lux)].map(text.level),
      start: '',
      end: '',
      spot: '',
      policyId: null,
      allowance: '',
    }),
  );
  return (
    <BulkPage
      title="Add objects"
      overline={exhibition.name}
      saveLabel="Add to exhibition"
      form={form}
      changed
      listAll
      onBack={onBack}
      plan={async ({ lux, levels, policyId, allowance, ...dates }, queries, context, task) => {
        const taken = new Map(
          (await queries.ledgersByNumber(lines.map(line => line.accessionNo))).map(({ object }) => [
            uniqueKey(object.accessionNo),
            object,
          ]),
        );
        const policy = policies.find(({ id }) => id === policyId) ?? null;
        const ledgers = [
          ...(await queries.ledgers(ids)),
          ...lines.map(line => newLedger({ ...line, location: exhibition.place, notes: null }, policy, context)),
        ];
        const rows = await task.map([...ledgers.entries()], ([index, ledger]) => {
          const isNew = index >= ids.length;
          const level = levels[index] ?? lux;
          return bulkRow(
            ledger,
            held => {
              if (isNew) checkAccessionFree(taken.get(uniqueKey(held.object.accessionNo)), null);
              if (level === null) throw new Refusal('Enter the light level', 'lux');
              return addStay(held, exhibition, { ...dates, lux: level }, { ...context, allowance });
            },
            isNew,
          );
        });
        return bulkPlan('Objects added', rows);
      }}
      summary={plan => <PlanVerdict plan={plan} exhibition={exhibition} />}
      rowDetail={(row, { rows }) => (
        <>
          <RowVerdict row={row} exhibition={exhibition} />
          <OwnLevelField row={row} rows={rows} />
        </>
      )}
    >
      <FormLevel name="lux" label="Display lux" hint="For each object that has no level of its own below." />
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
      <Disclosure label="Only for part of the show">
        <Columns least={160}>
          <FormDate name="start" label="Start date" />
          <FormDate name="end" label="End date" />
        </Columns>
        <FormText name="spot" label="Spot" hint="Objects with the same spot take turns in it." />
      </Disclosure>
    </BulkPage>
  );
}

export function AddObjects({ route: { params } }: RouteProps<'AddObjects'>): ReactElement {
  const [choice, setChoice] = useState({ ...NO_CHOICE, done: false });
  return (
    <WithMembers id={params.exhibitionId}>
      {({ exhibition }) =>
        choice.done ? (
          <Adding exhibition={exhibition} choice={choice} onBack={() => setChoice({ ...choice, done: false })} />
        ) : (
          <Choosing
            title="Add objects"
            overline={exhibition.name}
            choice={choice}
            onDone={made => setChoice({ ...made, done: true })}
          />
        )
      }
    </WithMembers>
  );
}
