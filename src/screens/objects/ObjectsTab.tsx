import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { sampleCollection } from '../../domain/actions/sample';
import { type Filter, FILTERS } from '../../state/listing';
import { Button, IconButton } from '../../ui/Button';
import { Chip, ChipGroup } from '../../ui/choices';
import { useDialogs } from '../../ui/dialogs';
import { SearchField } from '../../ui/fields';
import { Row } from '../../ui/layout';
import { Empty } from '../../ui/notices';
import { List, Screen } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { StorageNotices } from '../backup/StorageNotices';
import { useNavigator } from '../routes';
import { Pending } from '../shared/Page';
import { useCollection } from '../shared/session';
import { useAction } from '../shared/useAction';
import { useObjectPages } from '../shared/useObjectPages';
import { useQuery } from '../shared/useQuery';
import { exportChoices } from '../sharing/exportChoices';
import { useSharing } from '../sharing/useSharing';
import { ObjectRow } from './ObjectRow';

const FILTER_LABELS: Record<Filter, string> = {
  onDisplayNow: 'On display now',
  endedNotLogged: 'Ended, not logged',
  overOrDue: 'Over or due to go over',
  noCurrentPeriod: 'No current period',
};

function NoObjects(): ReactElement {
  const { navigate } = useNavigator();
  const run = useAction();
  return (
    <Empty
      icon="objects"
      title="No objects yet"
      text="Add an object and its light allowance, and see what is left, what fits and when to take it down."
    >
      <Button kind="primary" label="Add object" onPress={() => navigate('ObjectEditor')} />
      <Button label="Import a list" onPress={() => navigate('ImportTable')} />
      <Button label="Load a sample collection" onPress={() => void run((_, context) => sampleCollection(context))} />
      <Button label="Restore a backup" onPress={() => navigate('Backup')} />
    </Empty>
  );
}

export const ObjectsTab = observer(function ObjectsTab(): ReactElement {
  const collection = useCollection();
  const { show, queries } = collection;
  const { navigate } = useNavigator();
  const { menu } = useDialogs();
  const sharing = useSharing();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Filter | null>(null);
  const [byShare, setByShare] = useState(false);
  const selection = { search, filter, byShare };
  const { query, ledgers, more } = useObjectPages(selection);
  const toReview = useQuery(() => queries.idsToReview()).answer?.value.length ?? 0;
  const counts = useQuery(() => queries.counts()).answer?.value;

  if (!query.answer || !counts?.all) {
    return (
      <Screen title="Objects">
        <StorageNotices />
        {query.answer && counts ? <NoObjects /> : <Pending query={query} />}
      </Screen>
    );
  }
  const narrowed = Boolean(search || filter);
  const openMenu = (): void =>
    menu(narrowed ? 'These objects' : 'All objects', [
      {
        label: byShare ? 'Sort by accession number' : 'Sort by share used',
        icon: 'sort',
        onPress: () => setByShare(!byShare),
      },
      ...exportChoices(sharing, { name: narrowed ? 'objects' : 'collection', ids: () => queries.ids(selection) }),
      { label: 'Import a file', icon: 'upload', onPress: () => navigate('ImportTable') },
      {
        label: 'Next periods',
        detail: 'For all whose period is ending',
        icon: 'extend',
        onPress: () => navigate('NextPeriods'),
      },
    ]);
  const header = (
    <>
      <SearchField label="Search objects" value={search} onChange={setSearch} />
      <ChipGroup label="Filters">
        {FILTERS.map(each => (
          <Chip
            key={each}
            grow
            label={`${FILTER_LABELS[each]} (${show.number(counts[each])})`}
            selected={filter === each}
            onPress={() => setFilter(filter === each ? null : each)}
          />
        ))}
      </ChipGroup>
      {toReview > 0 && (
        <Row
          icon="info"
          label={`Check ${show.count(toReview, 'display')} after the upgrade`}
          detail="Which stay up until they are taken down?"
          onPress={() => navigate('Review')}
        />
      )}
      <StorageNotices />
      {filter === 'noCurrentPeriod' && (
        <Row
          icon="extend"
          label="Next periods"
          detail="For all whose period is ending"
          onPress={() => navigate('NextPeriods')}
        />
      )}
      {byShare && <Hint>Sorted by share used</Hint>}
      {!ledgers.length && (
        <Empty icon="search" title="No object matches" text="Try fewer words, or turn the filter off." />
      )}
    </>
  );
  const actions = (
    <>
      <IconButton icon="more" label="More" onPress={openMenu} />
      <IconButton icon="add" label="Add object" onPress={() => navigate('ObjectEditor')} />
    </>
  );
  return (
    <Screen title="Objects" actions={actions} scrollsItself>
      <List
        items={ledgers}
        keyOf={({ object }) => object.id}
        version={filter}
        header={header}
        onEnd={more}
        render={ledger => <ObjectRow ledger={ledger} askEnded={filter === 'endedNotLogged'} />}
      />
    </Screen>
  );
});
