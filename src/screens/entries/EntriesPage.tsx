import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { logUpTo, takeDown } from '../../domain/actions/running';
import { byStart, contains } from '../../domain/day';
import { overlapping, partsOfDisplay } from '../../domain/dose/display';
import { dosesOf } from '../../domain/dose/timeline';
import type { Ledger } from '../../domain/records/ledger';
import type { Entry, EntryStatus, Period } from '../../domain/records/records';
import { basisText, lightSummary, STATUS_LABELS } from '../../formats/wording/entryText';
import { IconButton } from '../../ui/Button';
import { Segmented } from '../../ui/choices';
import { useDialogs } from '../../ui/dialogs';
import { Beside, Fill, Inline, Ruled, Stack } from '../../ui/layout';
import { Badge, Empty, Flag } from '../../ui/notices';
import { List } from '../../ui/Screen';
import { Tap } from '../../ui/Tap';
import { Hint, Text } from '../../ui/Text';
import { useNavigator } from '../routes';
import { useCollection } from '../shared/session';
import { editAction, useAction } from '../shared/useAction';

const FILTERS = [
  { value: null, label: 'All' },
  { value: 'planned', label: 'Planned' },
  { value: 'logged', label: 'Logged' },
] as const;

function useEntryMenu(ledger: Ledger, entry: Entry): () => void {
  const { show, today } = useCollection();
  const { navigate } = useNavigator();
  const { menu } = useDialogs();
  const run = useAction();
  const target = { objectId: ledger.object.id, entryId: entry.id };
  const parts = partsOfDisplay(ledger, entry);
  const planned = parts.filter(({ status }) => status === 'planned');
  const begun = planned.some(({ start }) => start <= today);
  const step = (summary: string, edit: typeof logUpTo) => (): void =>
    void run(
      editAction(summary, target.objectId, (held, context) =>
        edit(
          held,
          parts.map(({ id }) => id),
          context.today,
          context,
        ),
      ),
    );
  return () =>
    menu(show.range({ start: parts[0]!.start, end: parts[parts.length - 1]!.end }), [
      begun && { label: 'Log up to today', icon: 'check', onPress: step('Logged up to today', logUpTo) },
      planned.length > 0 && {
        label: 'New reading',
        icon: 'reading',
        onPress: () => navigate('DisplayStep', { ...target, step: 'reading' }),
      },
      planned.length > 0 &&
        parts.some(part => contains(part, today)) && {
          label: 'Take down today',
          icon: 'down',
          onPress: step('Taken down and logged', takeDown),
        },
      { label: 'Extend', icon: 'extend', onPress: () => navigate('DisplayStep', { ...target, step: 'extend' }) },
      {
        label: 'Repeat as a new plan',
        icon: 'rotate',
        onPress: () => navigate('EntryEditor', { objectId: target.objectId, repeatId: entry.id }),
      },
      entry.start <= today && {
        label: 'Import a logger file',
        icon: 'upload',
        onPress: () => navigate('ImportLogger', target),
      },
      entry.loggerImportIds.length > 0 && {
        label: 'Logger readings',
        icon: 'logger',
        onPress: () => navigate('EntryLoggers', target),
      },
    ]);
}

const EntryRow = observer(function EntryRow({ ledger, entry }: { ledger: Ledger; entry: Entry }): ReactElement {
  const { show, today, library } = useCollection();
  const { navigate } = useNavigator();
  const openMenu = useEntryMenu(ledger, entry);
  const doses = dosesOf(ledger, entry);
  const totals = doses.totals();
  const [clash] = overlapping(ledger, entry);
  const low = doses.unconfirmedLowDays().length;
  const notes = [
    lightSummary(entry, show),
    library.exhibitions.find(({ id }) => id === entry.exhibitionId)?.name,
    basisText(totals, show),
    low && `${show.count(low, 'low day keeps', 'low days keep')} the estimate`,
    entry.status === 'planned' && entry.end < today && 'Ended and not logged',
  ];
  return (
    <Ruled>
      <Beside gap="xs">
        <Fill>
          <Tap
            onPress={() =>
              navigate('EntryEditor', { objectId: ledger.object.id, periodId: entry.periodId, entryId: entry.id })
            }
          >
            <Stack gap="xs">
              <Inline spread>
                <Badge label={STATUS_LABELS[entry.status]} solid={entry.status === 'logged'} />
                <Text kind="strong">{show.luxHours(totals.total)}</Text>
              </Inline>
              <Text>{show.range(entry)}</Text>
              <Hint>{notes.filter(Boolean).join(' · ')}</Hint>
              {clash && <Flag text={`Overlaps ${show.range(clash)}. Shared days count once.`} />}
            </Stack>
          </Tap>
        </Fill>
        <IconButton icon="more" label={`Actions for ${show.range(entry)}`} onPress={openMenu} />
      </Beside>
    </Ruled>
  );
});

export function EntriesPage({ ledger, period }: { ledger: Ledger; period: Period }): ReactElement {
  const [status, setStatus] = useState<EntryStatus | null>(null);
  const all = ledger.entries.filter(entry => entry.periodId === period.id).sort(byStart);
  const entries = all.filter(entry => !status || entry.status === status);
  return (
    <List
      items={entries}
      keyOf={({ id }) => id}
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
      render={entry => <EntryRow ledger={ledger} entry={entry} />}
    />
  );
}
