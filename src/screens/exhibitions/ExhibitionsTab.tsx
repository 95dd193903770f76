import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { needsNextPeriod } from '../../domain/planning/checklist';
import { kindTitle } from '../../domain/records/exhibitionKind';
import type { Exhibition } from '../../domain/records/records';
import { checklistVerdict, exhibitionDates } from '../../formats/wording/checklist';
import { Button } from '../../ui/Button';
import { Ruled } from '../../ui/layout';
import { Empty, Flag } from '../../ui/notices';
import { List, Screen } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { useNavigator } from '../routes';
import { useCollection } from '../shared/session';
import { useQuery } from '../shared/useQuery';
import { readMembers } from './WithMembers';

const ExhibitionRow = observer(function ExhibitionRow({ exhibition }: { exhibition: Exhibition }): ReactElement {
  const { show, today } = useCollection();
  const { navigate } = useNavigator();
  const members = useQuery((queries, task) => readMembers(exhibition, today, queries, task), exhibition.id).answer
    ?.value;
  const timing = exhibition.start > today ? 'Upcoming' : (exhibition.end ?? today) < today ? 'Closed' : 'Open now';
  const verdict = members?.length ? checklistVerdict(members, show) : null;
  return (
    <Ruled onPress={() => navigate('ExhibitionDetail', { exhibitionId: exhibition.id })}>
      <Text kind="label" colour="muted">
        {[kindTitle(exhibition), timing, exhibition.place].filter(Boolean).join('  ·  ')}
      </Text>
      <Text kind="title">{exhibition.name}</Text>
      <Hint>{exhibitionDates(exhibition, show)}</Hint>
      {verdict ? (
        <Flag tone={verdict.state} text={verdict.headline} />
      ) : (
        <Hint>{members ? 'No objects yet' : 'Checking…'}</Hint>
      )}
      {members?.some(({ ledger, displays }) => displays.some(display => needsNextPeriod(ledger, display, today))) && (
        <Flag tone="accent" text="Needs its next periods" />
      )}
    </Ruled>
  );
});

export const ExhibitionsTab = observer(function ExhibitionsTab(): ReactElement {
  const { library, today } = useCollection();
  const { navigate } = useNavigator();
  const create = (
    <>
      <Button grow label="New room" onPress={() => navigate('ExhibitionEditor', { kind: 'room' })} />
      <Button grow kind="primary" label="New exhibition" onPress={() => navigate('ExhibitionEditor')} />
    </>
  );
  const isClosed = ({ end }: Exhibition): number => Number(end !== null && end < today);
  if (!library.exhibitions.length) {
    return (
      <Screen title="Exhibitions and rooms">
        <Empty
          icon="exhibitions"
          title="No exhibitions yet"
          text="Plan a show or a permanent room once, and check, extend and log all its objects together."
        >
          {create}
        </Empty>
      </Screen>
    );
  }
  return (
    <Screen title="Exhibitions and rooms" footer={create} scrollsItself>
      <List
        items={[...library.exhibitions].sort((a, b) => isClosed(a) - isClosed(b))}
        keyOf={({ id }) => id}
        render={exhibition => <ExhibitionRow exhibition={exhibition} />}
      />
    </Screen>
  );
});
