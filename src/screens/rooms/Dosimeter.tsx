import { type ReactElement, useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { dosimeterDates, type DosimeterPlan, recordDosimeter } from '../../domain/actions/dosimeter';
import type { Member } from '../../domain/planning/checklist';
import { kindOf } from '../../domain/records/exhibitionKind';
import type { Id } from '../../domain/records/values';
import { Checkbox } from '../../ui/choices';
import { Columns, Row } from '../../ui/layout';
import { Notice } from '../../ui/notices';
import { Text } from '../../ui/Text';
import { MemberChooser } from '../exhibitions/ChooseMembers';
import { type Hung, WithMembers } from '../exhibitions/WithMembers';
import type { RouteProps } from '../routes';
import { BulkPage } from '../shared/BulkPage';
import { useAppForm } from '../shared/Form';
import { FormDate, FormDose } from '../shared/formFields';
import { useCollection } from '../shared/session';

/** Ticked, these objects take the dosimeter's figure in place of their own. */
function ReplaceField({ ids, label }: { ids: readonly Id[]; label: string }): ReactElement {
  const { field } = useController<{ replacedIds: Id[] }, 'replacedIds'>({ name: 'replacedIds' });
  const rest = field.value.filter(id => !ids.includes(id));
  return (
    <Checkbox
      label={label}
      checked={field.value.length - rest.length === ids.length}
      onChange={checked => field.onChange(checked ? [...rest, ...ids] : rest)}
    />
  );
}

function OwnFigures({ plan }: { plan: DosimeterPlan }): ReactElement | null {
  const { show } = useCollection();
  const ids = [...plan.shares].flatMap(([id, { measured }]) => (measured.length ? id : []));
  return ids.length > 1 ? (
    <Notice text={`${show.count(ids.length, 'object')} have a logger or a measured total for some of these days.`}>
      <ReplaceField ids={ids} label="Use the dosimeter for all of them" />
    </Notice>
  ) : null;
}

function DosimeterForm({ hung }: { hung: Hung }): ReactElement {
  const { show, today } = useCollection();
  const { exhibition } = hung;
  const [objectIds, setObjectIds] = useState<Id[] | null>(null);
  const [choosing, setChoosing] = useState(false);
  const basis = useMemo(() => [hung, objectIds], [hung, objectIds]);
  const form = useAppForm(
    read =>
      z.object({
        start: read.date.required,
        end: read.date.required,
        total: read.exactDose.required,
        replacedIds: z.array(z.string()),
      }),
    text => {
      const { start, end } = dosimeterDates(hung, today);
      return { start: text.date(start), end: text.date(end), total: '', replacedIds: [] };
    },
  );
  if (choosing) {
    const done = (members: Member[]): void => {
      setObjectIds(members.length === hung.members.length ? null : members.map(({ ledger }) => ledger.object.id));
      setChoosing(false);
    };
    return (
      <MemberChooser
        hung={hung}
        title="Choose objects"
        verb="Continue with"
        initial={objectIds ?? []}
        unsaved={form.formState.isDirty}
        onBack={() => setChoosing(false)}
        onDone={done}
      />
    );
  }
  return (
    <BulkPage
      title="Record a dosimeter"
      overline={exhibition.name}
      saveLabel="Record"
      form={form}
      basis={basis}
      listAll
      plan={(values, _, context, task) => task.run(recordDosimeter(hung, { ...values, objectIds }, context))}
      summary={plan => <OwnFigures plan={plan} />}
      rowDetail={({ after: { object } }, { shares }) => {
        const share = shares.get(object.id);
        return (
          share && (
            <>
              {share.days.length > 0 && (
                <Text kind="strong">{`${show.luxHours(share.dose)} for ${share.days.map(show.range).join(', ')}`}</Text>
              )}
              {share.measured.length > 0 && (
                <ReplaceField ids={[object.id]} label={`Use the dosimeter for ${object.accessionNo}`} />
              )}
            </>
          )
        );
      }}
    >
      <Columns least={160}>
        <FormDate name="start" label="First day" />
        <FormDate name="end" label="Last day" />
      </Columns>
      <FormDose
        name="total"
        label="Dosimeter total"
        hint={`It is spread by the ${kindOf(exhibition)}’s lit hours. Each object takes the days on which it was up, and they are logged.`}
      />
      <Row
        icon="objects"
        label={objectIds ? `For ${show.count(objectIds.length, 'chosen object')}` : 'For every object that was up'}
        detail="Choose objects"
        onPress={() => setChoosing(true)}
      />
    </BulkPage>
  );
}

export function Dosimeter({ route: { params } }: RouteProps<'Dosimeter'>): ReactElement {
  return <WithMembers id={params.exhibitionId}>{hung => <DosimeterForm hung={hung} />}</WithMembers>;
}
