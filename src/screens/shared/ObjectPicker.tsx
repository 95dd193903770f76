import { type ReactElement, type ReactNode, useState } from 'react';
import { uniqueKey } from '../../domain/accession';
import type { Id } from '../../domain/records/values';
import { Button } from '../../ui/Button';
import { Checkbox, Segmented } from '../../ui/choices';
import { SearchField, TextField } from '../../ui/fields';
import { Flag } from '../../ui/notices';
import { List } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { Pending } from './Page';
import { useCollection } from './session';
import { useObjectPages } from './useObjectPages';
import { useTask } from './useTask';

interface Props {
  /** In the order in which they were chosen. */
  readonly chosen: readonly Id[];
  readonly onChange: (chosen: Id[]) => void;
  /** A third way, for objects that are not in the collection yet. */
  readonly newObjects?: ReactNode;
  readonly numbered?: boolean;
}

/** Fills the body of a page that scrolls itself. */
export function ObjectPicker({ chosen, onChange, newObjects, numbered }: Props): ReactElement {
  const { queries } = useCollection();
  const start = useTask();
  const [way, setWay] = useState('Search');
  const [search, setSearch] = useState('');
  const [pasted, setPasted] = useState('');
  const [unknown, setUnknown] = useState<string[] | null>(null);
  const { query, ledgers, more } = useObjectPages({ search });

  const add = (find: () => Promise<Id[]>): void =>
    void start(async () => onChange([...new Set([...chosen, ...(await find())])]), {
      message: 'Could not read the records – try again',
    });
  const findPasted = async (): Promise<Id[]> => {
    const lines = pasted
      .split(/[\r\n\t;]+/)
      .map(line => line.trim())
      .filter(Boolean);
    const found = await queries.ledgersByNumber(lines.flatMap(line => [line, ...line.split(',')]));
    const ids = new Map(found.map(({ object }) => [uniqueKey(object.accessionNo), object.id]));
    // A comma separates numbers unless it is part of one, as in `1975.1a, b`.
    const numbers = lines
      .flatMap(line => (ids.has(uniqueKey(line)) ? line : line.split(',')))
      .filter(number => number.trim());
    setUnknown(numbers.filter(number => !ids.has(uniqueKey(number))));
    return numbers.flatMap(number => ids.get(uniqueKey(number)) ?? []);
  };

  const ways = ['Search', 'Paste numbers', ...(newObjects ? ['New objects'] : [])];
  const header = (
    <>
      <Segmented
        label="How to choose"
        options={ways.map(label => ({ label, value: label }))}
        value={way}
        onChange={setWay}
      />
      {way === 'New objects' && newObjects}
      {way === 'Paste numbers' && (
        <>
          <TextField
            multiline
            label="Accession numbers"
            hint="One on each line, or with commas between."
            value={pasted}
            onChangeText={setPasted}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Button label="Choose these" onPress={() => add(findPasted)} />
          {unknown &&
            (unknown.length ? (
              <Flag tone="plum" text={`Not in the collection: ${unknown.join(', ')}`} />
            ) : (
              <Hint>All were found.</Hint>
            ))}
        </>
      )}
      {way === 'Search' && (
        <>
          <SearchField label="Search objects to choose" value={search} onChange={setSearch} />
          {!query.answer && <Pending query={query} />}
          {query.answer && !ledgers.length && <Hint>No object matches.</Hint>}
          {ledgers.length > 1 && (
            <Button kind="quiet" label="Choose all that match" onPress={() => add(() => queries.ids({ search }))} />
          )}
        </>
      )}
    </>
  );
  return (
    <List
      items={way === 'Search' ? ledgers : []}
      keyOf={({ object }) => object.id}
      version={chosen}
      header={header}
      onEnd={more}
      render={({ object }) => {
        const place = chosen.indexOf(object.id) + 1;
        return (
          <Checkbox
            label={numbered && place ? `${place}. ${object.title}` : object.title}
            detail={object.accessionNo}
            checked={place > 0}
            onChange={checked => onChange(checked ? [...chosen, object.id] : chosen.filter(id => id !== object.id))}
          />
        );
      }}
    />
  );
}
