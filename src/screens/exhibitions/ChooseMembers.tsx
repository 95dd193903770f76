import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { type Hanging, removeObjects } from '../../domain/actions/exhibitions';
import type { Member } from '../../domain/planning/checklist';
import type { Id } from '../../domain/records/values';
import { exhibitionReport } from '../../formats/report/exhibitionReport';
import { Button } from '../../ui/Button';
import { List } from '../../ui/Screen';
import { type RouteProps, useNavigator } from '../routes';
import { BulkPage } from '../shared/BulkPage';
import { useAppForm, useLeaveGuard } from '../shared/Form';
import { Page } from '../shared/Page';
import { useCollection } from '../shared/session';
import { useSharing } from '../sharing/useSharing';
import { KeepPastField } from './ExhibitionStep';
import { MemberCheckbox } from './memberRows';
import { type Hung, WithMembers } from './WithMembers';

export function MemberChooser({
  hung,
  title,
  verb,
  initial = [],
  unsaved = false,
  onBack,
  onDone,
}: {
  hung: Hung;
  title: string;
  verb: string;
  initial?: Id[];
  /** The form that it was opened from holds input. */
  unsaved?: boolean;
  onBack?: () => void;
  onDone: (members: Member[]) => void;
}): ReactElement {
  const { show } = useCollection();
  const [chosen, setChosen] = useState(initial);
  const { goBack } = useNavigator();
  useLeaveGuard(unsaved);
  const { exhibition, members } = hung;
  const all = chosen.length === members.length;
  const done = (): void => onDone(members.filter(({ ledger }) => chosen.includes(ledger.object.id)));
  return (
    <Page
      title={title}
      overline={exhibition.name}
      scrollsItself
      onBack={onBack ?? goBack}
      footer={
        <Button
          grow
          kind="primary"
          disabled={!chosen.length}
          label={`${verb} ${show.count(chosen.length, 'object')}`}
          onPress={done}
        />
      }
    >
      <List
        items={members}
        keyOf={({ ledger }) => ledger.object.id}
        version={chosen}
        header={
          <Button
            kind="quiet"
            label={all ? 'Choose none' : 'Choose all'}
            onPress={() => setChosen(all ? [] : members.map(({ ledger }) => ledger.object.id))}
          />
        }
        render={member => <MemberCheckbox member={member} chosen={chosen} onChange={setChosen} />}
      />
    </Page>
  );
}

function Removal({ exhibition, ledgers }: Hanging): ReactElement {
  const form = useAppForm(
    () => z.object({ keepsPast: z.boolean() }),
    () => ({ keepsPast: true }),
  );
  return (
    <BulkPage
      title="Remove objects"
      overline={exhibition.name}
      saveLabel="Remove"
      form={form}
      plan={({ keepsPast }, _, context, task) => task.run(removeObjects({ exhibition, ledgers }, keepsPast, context))}
    >
      <KeepPastField />
    </BulkPage>
  );
}

export function ChooseMembers({ route: { params } }: RouteProps<'ChooseMembers'>): ReactElement {
  const sharing = useSharing();
  const [leaving, setLeaving] = useState<Member[] | null>(null);
  return (
    <WithMembers id={params.exhibitionId}>
      {hung => {
        const { exhibition } = hung;
        if (leaving) return <Removal exhibition={exhibition} ledgers={leaving.map(({ ledger }) => ledger)} />;
        if (params.purpose === 'remove')
          return <MemberChooser hung={hung} title="Remove objects" verb="Continue with" onDone={setLeaving} />;
        const report = (members: Member[]): void =>
          sharing.report(exhibition.name, (context, task) => task.run(exhibitionReport(exhibition, members, context)));
        return <MemberChooser hung={hung} title="Report on chosen objects" verb="Report on" onDone={report} />;
      }}
    </WithMembers>
  );
}
