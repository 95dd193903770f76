import { type ReactElement, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { BulkRow } from '../../domain/actions/bulk';
import { adjustMembers, type RemedyPlan } from '../../domain/actions/remedies';
import { facsimileNumber, swapMembers, type SwapPlan } from '../../domain/actions/swap';
import { memberFits } from '../../domain/planning/checklist';
import { Refusal } from '../../domain/records/changes';
import type { Show } from '../../formats/wording/show';
import { Button } from '../../ui/Button';
import { Labelled } from '../../ui/fields';
import { Row } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { RowVerdict } from '../exhibitions/revision';
import { type Hung, WithMembers } from '../exhibitions/WithMembers';
import type { RouteProps, Routes } from '../routes';
import { BulkPage } from '../shared/BulkPage';
import { useAppForm, useLeaveGuard } from '../shared/Form';
import { FormChoice } from '../shared/formFields';
import { ObjectPicker, type Picking, usePicking } from '../shared/ObjectPicker';
import { Page } from '../shared/Page';
import { useCollection } from '../shared/session';

type How = NonNullable<Routes['Remedy']['how']>;

const WORDS: Record<How, { label: string; hint: string }> = {
  end: { label: 'End sooner', hint: 'An object ends on the latest date that fits.' },
  dim: { label: 'Dim', hint: 'From today on, an object’s light is planned at the highest level that fits.' },
  swap: {
    label: 'Swap',
    hint: 'An object stays for as long as it fits. Then another takes its place, at the same level.',
  },
};
const HOWS = (Object.keys(WORDS) as How[]).map(value => ({ value, label: WORDS[value].label }));

function Substitutes({
  picking,
  overline,
  onDone,
}: {
  picking: Picking;
  overline: string;
  onDone: () => void;
}): ReactElement {
  const { show } = useCollection();
  useLeaveGuard(picking.ids.length > 0);
  const label = `Continue with ${show.count(picking.ids.length, 'object')}`;
  return (
    <Page
      title="Choose objects in order"
      overline={overline}
      scrollsItself
      onBack={onDone}
      footer={<Button grow kind="primary" disabled={!picking.ready} label={label} onPress={onDone} />}
    >
      <ObjectPicker picking={picking} numbered />
    </Page>
  );
}

function remedyText({ after: { object } }: BulkRow, plan: RemedyPlan | SwapPlan, show: Show): string | null {
  if ('swaps' in plan) {
    const swap = plan.swaps.find(({ down, up }) => down.id === object.id || up.id === object.id);
    if (!swap) return null;
    return swap.up.id === object.id
      ? `Goes up on ${show.date(swap.day)}, in place of ${swap.down.accessionNo}`
      : `Gives way to ${swap.up.accessionNo} on ${show.date(swap.day)}`;
  }
  const value = plan.values.get(object.id);
  if (value === undefined) return null;
  return plan.how === 'end' ? `Ends on ${show.date(value)}` : `Dimmed to ${show.limit(value)}`;
}

function RemedyForm({ hung, params }: { hung: Hung; params: Routes['Remedy'] }): ReactElement {
  const { show } = useCollection();
  const { exhibition } = hung;
  const picking = usePicking({ ticked: [], pasted: '' });
  const [choosing, setChoosing] = useState(false);
  const { ids } = picking;
  const basis = useMemo(() => [hung, ids], [hung, ids]);
  const form = useAppForm(
    read => z.object({ how: z.custom<How>(), facsimiles: z.boolean(), allowance: read.dose.orNull }),
    () => ({ how: params.how ?? 'end', facsimiles: true, allowance: '' }),
  );
  const [how, facsimiles] = useWatch({ control: form.control, name: ['how', 'facsimiles'] });
  const members = hung.members.filter(
    member => !memberFits(member) && (params.objectId ?? member.ledger.object.id) === member.ledger.object.id,
  );
  if (choosing) return <Substitutes picking={picking} overline={exhibition.name} onDone={() => setChoosing(false)} />;
  return (
    <BulkPage
      title={params.objectId ? 'Make it fit' : 'Make them fit'}
      overline={exhibition.name}
      saveLabel={WORDS[how].label}
      form={form}
      basis={basis}
      changed={ids.length > 0}
      plan={async (values, queries, given, task): Promise<RemedyPlan | SwapPlan> => {
        if (!members.length) throw new Refusal('Nothing here needs a remedy');
        const context = { ...given, allowance: values.allowance, lightUnit: show.options.lightUnit };
        if (values.how !== 'swap') return task.run(adjustMembers(values.how, members, exhibition, context));
        const others = await (values.facsimiles
          ? queries.ledgersByNumber(members.map(({ ledger }) => facsimileNumber(ledger.object)))
          : queries.ledgers(ids));
        return task.run(swapMembers({ members, others, facsimiles: values.facsimiles }, exhibition, context));
      }}
      rowDetail={(row, plan) => {
        const text = remedyText(row, plan, show);
        return (
          <>
            {text ? <Text kind="strong">{text}</Text> : null}
            <RowVerdict row={row} plan={plan} exhibition={exhibition} />
          </>
        );
      }}
    >
      <FormChoice segmented name="how" label="Remedy" options={HOWS} />
      <Hint>{WORDS[how].hint}</Hint>
      {how === 'swap' && (
        <Labelled label="Swap for">
          <FormChoice
            segmented
            name="facsimiles"
            label="Swap for"
            options={[
              { value: true, label: 'A facsimile' },
              { value: false, label: 'Another object' },
            ]}
          />
        </Labelled>
      )}
      {how === 'swap' &&
        (facsimiles ? (
          <Hint>A facsimile needs no allowance. Its record is made now, unless it has one.</Hint>
        ) : (
          <Row
            icon="objects"
            label={ids.length ? show.count(ids.length, 'object chosen', 'objects chosen') : 'Choose objects'}
            detail="The first that fits goes up."
            onPress={() => setChoosing(true)}
          />
        ))}
    </BulkPage>
  );
}

export function Remedy({ route: { params } }: RouteProps<'Remedy'>): ReactElement {
  return <WithMembers id={params.exhibitionId}>{hung => <RemedyForm hung={hung} params={params} />}</WithMembers>;
}
