import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { displayOf, isEndedNotLogged, overlapping } from '../../domain/records/display';
import type { Ledger } from '../../domain/records/ledger';
import type { EntryStatus, Period } from '../../domain/records/records';
import { basisText, lightSummary, type Listed, listedEntries, STATUS_LABELS } from '../../formats/wording/entryText';
import { IconButton } from '../../ui/Button';
import { Segmented } from '../../ui/choices';
import { Beside, Fill, Inline, Ruled, Stack } from '../../ui/layout';
import { Badge, Empty, Flag } from '../../ui/notices';
import { List } from '../../ui/Screen';
import { Tap } from '../../ui/Tap';
import { Hint, Text } from '../../ui/Text';
import { useNavigator } from '../routes';
import { useCollection } from '../shared/session';
import { useDisplayMenu } from './useDisplayMenu';

const FILTERS = [
  { value: null, label: 'All' },
  { value: 'planned', label: 'Planned' },
  { value: 'logged', label: 'Logged' },
] as const;

const EntryRow = observer(function EntryRow({
  ledger,
  period,
  listed,
}: {
  ledger: Ledger;
  period: Period | null;
  listed: Listed;
}): ReactElement {
  const { show, today, library } = useCollection();
  const { navigate } = useNavigator();
  const { entry, doses, dates, counted } = listed;
  const openMenu = useDisplayMenu(ledger, entry);
  const display = displayOf(ledger, entry.displayId);
  const totals = doses.totals();
  const [clash] = overlapping(ledger, entry);
  const low = doses.unconfirmedLowDays().length;
  const notes = [
    lightSummary(entry, show),
    library.exhibitions.find(({ id }) => id === display.exhibitionId)?.name,
    basisText(totals, show),
    low && `${show.count(low, 'low day keeps', 'low days keep')} the estimate`,
    counted,
    display.entries.length > 1 && `Display ${show.range(display)}`,
    entry.status === 'planned' && isEndedNotLogged(display, today) && 'Ended and not logged',
    display.takenDown && entry === display.last && 'Taken down',
  ];
  return (
    <Ruled>
      <Beside gap="xs">
        <Fill>
          <Tap
            onPress={() =>
              navigate('EntryEditor', { objectId: ledger.object.id, periodId: period?.id, entryId: entry.id })
            }
          >
            <Stack gap="xs">
              <Inline spread>
                <Badge label={STATUS_LABELS[entry.status]} solid={entry.status === 'logged'} />
                <Text kind="strong">{show.luxHours(totals.total)}</Text>
              </Inline>
              <Text>{dates}</Text>
              <Hint>{notes.filter(Boolean).join(' · ')}</Hint>
              {clash && <Flag text={`Overlaps ${show.range(clash)}. Shared days count once.`} />}
            </Stack>
          </Tap>
        </Fill>
        <IconButton icon="more" label={`Actions for ${dates}`} onPress={openMenu} />
      </Beside>
    </Ruled>
  );
});

export function EntriesPage({ ledger, period }: { ledger: Ledger; period: Period | null }): ReactElement {
  const { show, today } = useCollection();
  const [status, setStatus] = useState<EntryStatus | null>(null);
  const all = listedEntries(ledger, period, today, show);
  const entries = all.filter(({ entry }) => !status || entry.status === status);
  return (
    <List
      items={entries}
      keyOf={({ entry }) => entry.id}
      version={ledger}
      header={
        all.length ? (
          <Segmented label="Show" options={FILTERS} value={status} onChange={setStatus} />
        ) : (
          <Empty
            icon="calendar"
            title="No entries yet"
            text="Add an entry to plan a display or to log one that has ended."
          />
        )
      }
      footer={all.length > 0 && !entries.length && <Hint>No {status} entries in this period.</Hint>}
      render={listed => <EntryRow ledger={ledger} period={period} listed={listed} />}
    />
  );
}
