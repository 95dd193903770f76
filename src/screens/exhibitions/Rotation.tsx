import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { uniqueKey } from '../../domain/accession';
import { bulkPlan } from '../../domain/actions/bulk';
import { planRotation } from '../../domain/actions/rotation';
import { Refusal } from '../../domain/records/changes';
import { checkDateOrder } from '../../domain/records/checks';
import { WEEKDAY_NAMES } from '../../domain/records/light';
import { type Id, requiredText } from '../../domain/records/values';
import { Columns } from '../../ui/layout';
import { Notice } from '../../ui/notices';
import { Hint, Text } from '../../ui/Text';
import type { RouteProps } from '../routes';
import { BulkPage } from '../shared/BulkPage';
import { useAppForm } from '../shared/Form';
import { FormChoice, FormDate, FormLevel, FormText } from '../shared/formFields';
import { useCollection } from '../shared/session';
import { Choosing, NO_CHOICE } from './Choosing';
import { StayBar } from './memberRows';
import { OwnLevelField } from './revision';
import { type Hung, WithMembers } from './WithMembers';

const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((label, value) => ({ label, value }));

function Planner({
  hung: { exhibition, members },
  ids,
  onBack,
}: {
  hung: Hung;
  ids: readonly Id[];
  onBack: () => void;
}): ReactElement {
  const { show, today } = useCollection();
  const form = useAppForm(
    read =>
      z
        .object({
          spot: read.text.pipe(requiredText('Spot')),
          changeover: z.number(),
          start: read.date.required,
          end: read.date.required,
          lux: read.level.required,
          levels: z.array(read.level.orNull),
          allowance: read.dose.orNull,
        })
        .superRefine(checkDateOrder),
    text => ({
      spot: '',
      changeover: 0,
      start: text.date(Math.max(exhibition.start, Math.min(today + 1, exhibition.end ?? Infinity))),
      end: text.date(exhibition.end),
      lux: text.level(null),
      levels: ids.map(() => text.level(null)),
      allowance: '',
    }),
  );
  return (
    <BulkPage
      title="Plan a rotation"
      overline={exhibition.name}
      saveLabel="Accept this plan"
      form={form}
      basis={members}
      changed
      listAll
      onBack={onBack}
      plan={async ({ lux, levels, allowance, ...request }, queries, context) => {
        if (request.start < exhibition.start || request.end > (exhibition.end ?? Infinity))
          throw new Refusal('Choose dates within the exhibition', 'end');
        const neighbours = members.filter(({ spot }) => spot !== null && uniqueKey(spot) === uniqueKey(request.spot));
        const taken = neighbours.flatMap(({ ledger, entries }) =>
          entries.filter(({ status }) => status === 'logged' || !ids.includes(ledger.object.id)),
        );
        const objects = (await queries.ledgers(ids)).map((ledger, index) => ({ ledger, lux: levels[index] ?? lux }));
        const rotation = planRotation(
          exhibition,
          { ...request, spot: neighbours[0]?.spot ?? request.spot, objects, taken },
          { ...context, allowance },
        );
        return { ...rotation, ...bulkPlan('Rotation saved', rotation.rows), span: request };
      }}
      summary={({ uncovered }) =>
        uncovered.length ? (
          <Notice
            text={`Left uncovered: ${uncovered.map(show.range).join(', ')}.`}
            details={['Add objects or lower the light to fill these dates.']}
          />
        ) : (
          <Notice tone="green" text="Every day is covered, and every stay fits." />
        )
      }
      rowDetail={(row, { rows, stays, span }) => {
        const stay = stays.find(({ ledger }) => ledger === row.before);
        return (
          <>
            {stay && <StayBar stays={[stay]} span={span} />}
            {stay && <Text kind="strong">{show.range(stay)}</Text>}
            <OwnLevelField row={row} rows={rows} />
          </>
        );
      }}
    >
      <Hint>
        Each object in turn gets the longest stay that fits. One that is already in this show gives up its planned days
        from the start date.
      </Hint>
      <Columns>
        <FormText name="spot" label="Spot" placeholder="North wall" />
        <FormLevel name="lux" label="Display lux" />
      </Columns>
      <Columns least={160}>
        <FormDate name="start" label="Start date" />
        <FormDate name="end" label="End date" />
      </Columns>
      <FormChoice name="changeover" label="Changeover day" options={WEEKDAY_OPTIONS} />
    </BulkPage>
  );
}

export function Rotation({ route: { params } }: RouteProps<'Rotation'>): ReactElement {
  const [choice, setChoice] = useState({ ...NO_CHOICE, done: false });
  return (
    <WithMembers id={params.exhibitionId}>
      {hung =>
        choice.done ? (
          <Planner hung={hung} ids={choice.ids} onBack={() => setChoice({ ...choice, done: false })} />
        ) : (
          <Choosing
            inOrder
            title="Choose objects in order"
            overline={hung.exhibition.name}
            choice={choice}
            onDone={made => setChoice({ ...made, done: true })}
          />
        )
      }
    </WithMembers>
  );
}
