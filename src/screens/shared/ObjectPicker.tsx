import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { uniqueKey } from '../../domain/accession';
import type { Id } from '../../domain/records/values';
import type { Queries } from '../../state/listing';
import { Button } from '../../ui/Button';
import { Checkbox, Segmented } from '../../ui/choices';
import { SearchField, TextField } from '../../ui/fields';
import { Flag } from '../../ui/notices';
import { List } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { Pending } from './Page';
import { useCollection } from './session';
import { useObjectPages } from './useObjectPages';
import { useQuery } from './useQuery';
import { useTask } from './useTask';

export interface Picks {
  /** In the order in which they were ticked. */
  readonly ticked: readonly Id[];
  readonly pasted: string;
}

export interface Picking {
  readonly picks: Picks;
  readonly setPicks: (picks: Picks) => void;
  /** Ticked and pasted together. */
  readonly ids: readonly Id[];
  readonly unknown: readonly string[];
  /** The pasted numbers have been looked up. */
  readonly ready: boolean;
}

async function lookUp(pasted: string, queries: Queries): Promise<{ ids: Id[]; unknown: string[] }> {
  const lines = pasted
    .split(/[\r\n\t;]+/)
    .map(line => line.trim())
    .filter(Boolean);
  const found = await queries.ledgersByNumber(lines.flatMap(line => [line, ...line.split(',')]));
  const ids = new Map(found.map(({ object }) => [uniqueKey(object.accessionNo), object.id]));
  // A comma separates numbers unless it is part of one, as in `1975.1a, b`.
  const numbers = lines
    .flatMap(line => (ids.has(uniqueKey(line)) ? line : line.split(',')))
    .map(number => number.trim())
    .filter(Boolean);
  return {
    ids: numbers.flatMap(number => ids.get(uniqueKey(number)) ?? []),
    unknown: numbers.filter(number => !ids.has(uniqueKey(number))),
  };
}

/** Pasted numbers count as chosen as soon as they are there. */
export function usePicking(first: Picks): Picking {
  const [picks, setPicks] = useState(first);
  const query = useQuery(queries => lookUp(picks.pasted, queries), picks.pasted);
  const found = query.answer?.value;
  const ids = useMemo(() => [...new Set([...picks.ticked, ...(found?.ids ?? [])])], [picks.ticked, found]);
  return { picks, setPicks, ids, unknown: found?.unknown ?? [], ready: query.current || !picks.pasted };
}

interface Props {
  readonly picking: Picking;
  /** A third way, for objects that are not in the collection yet. */
  readonly newObjects?: ReactNode;
  readonly numbered?: boolean;
  /** A ready-made choice, above the rest. */
  readonly shortcut?: ReactNode;
}

/** Fills the body of a page that scrolls itself. */
export function ObjectPicker({
  picking: { picks, setPicks, ids, unknown },
  newObjects,
  numbered,
  shortcut,
}: Props): ReactElement {
  const { queries } = useCollection();
  const start = useTask();
  const [way, setWay] = useState('Search');
  const [search, setSearch] = useState('');
  const { query, ledgers, more } = useObjectPages({ search });
  // Once ticks change, the pasted objects become ticks too, so that each can be taken off.
  const choose = (chosen: readonly Id[]): void =>
    setPicks({ ticked: [...new Set(chosen)], pasted: unknown.join('\n') });
  const chooseAll = (): void =>
    void start(async () => choose([...ids, ...(await queries.ids({ search }))]), {
      message: 'Could not read the records – try again',
    });

  const ways = ['Search', 'Paste numbers', ...(newObjects ? ['New objects'] : [])];
  const header = (
    <>
      {shortcut}
      <Segmented
        label="How to choose"
        options={ways.map(label => ({ label, value: label }))}
        value={way}
        onChange={setWay}
      />
      {way === 'New objects' && newObjects}
      {way === 'Paste numbers' && (
        <TextField
          multiline
          label="Accession numbers"
          hint="One on each line, or with commas between."
          value={picks.pasted}
          onChangeText={pasted => setPicks({ ...picks, pasted })}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {unknown.length > 0 && <Flag tone="plum" text={`Not in the collection: ${unknown.join(', ')}`} />}
      {way === 'Search' && (
        <>
          <SearchField label="Search objects to choose" value={search} onChange={setSearch} />
          {!query.answer && <Pending query={query} />}
          {query.answer && !ledgers.length && <Hint>No object matches.</Hint>}
          {ledgers.length > 1 && <Button kind="quiet" label="Choose all that match" onPress={chooseAll} />}
        </>
      )}
    </>
  );
  return (
    <List
      items={way === 'Search' ? ledgers : []}
      keyOf={({ object }) => object.id}
      version={ids}
      header={header}
      onEnd={more}
      render={({ object }) => {
        const place = ids.indexOf(object.id) + 1;
        return (
          <Checkbox
            label={numbered && place ? `${place}. ${object.title}` : object.title}
            detail={object.accessionNo}
            checked={place > 0}
            onChange={checked => choose(checked ? [...ids, object.id] : ids.filter(id => id !== object.id))}
          />
        );
      }}
    />
  );
}
