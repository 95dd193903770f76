import { type ReactElement, useState } from 'react';
import { uniqueKey } from '../../domain/accession';
import { attempt, Refusal } from '../../domain/records/changes';
import type { Id } from '../../domain/records/values';
import { type ObjectLine, readObjectLines } from '../../formats/typed/objectLines';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/fields';
import { Row } from '../../ui/layout';
import { useLeaveGuard } from '../shared/Form';
import type { LevelText } from '../shared/formValues';
import { ObjectPicker, type Picks, usePicking } from '../shared/ObjectPicker';
import { Page } from '../shared/Page';
import { useCollection } from '../shared/session';
import { useQuery } from '../shared/useQuery';
import type { Hung } from './WithMembers';

export interface Choice {
  readonly picks: Picks;
  readonly ids: readonly Id[];
  readonly typed: string;
  readonly lines: readonly ObjectLine[];
}

/** The second step. Its form has a level for each chosen object, and then for each new one. */
export interface SecondStep extends Pick<Choice, 'ids' | 'lines'> {
  /** What was typed before going back, over these defaults. */
  readonly kept: <T extends { levels: LevelText[] }>(defaults: T) => T;
  readonly goBack: (typed: { levels: LevelText[] }) => void;
}

interface Props {
  readonly title: string;
  readonly overline: string;
  readonly inOrder?: boolean;
  /** Offers the objects whose location is its name or its place. */
  readonly addingTo?: Hung;
}

/** One choice for each of the two, without the objects that it has already. */
function LocatedHere({ hung, onChoose }: { hung: Hung; onChoose: (ids: Id[]) => void }): ReactElement {
  const { show } = useCollection();
  const { name, place } = hung.exhibition;
  const query = useQuery(async queries => {
    const held = new Set(hung.ledgers.map(({ object }) => object.id));
    const locations = place && uniqueKey(place) !== uniqueKey(name) ? [name, place] : [name];
    return Promise.all(
      locations.map(async location => ({ location, ids: (await queries.idsAt(location)).filter(id => !held.has(id)) })),
    );
  }, hung);
  return (
    <>
      {query.answer?.value.map(
        ({ location, ids }) =>
          ids.length > 0 && (
            <Row
              key={location}
              icon="objects"
              label={`The ${show.count(ids.length, 'object')} located in ${location}`}
              onPress={() => onChoose(ids)}
            />
          ),
      )}
    </>
  );
}

function Choosing({
  title,
  overline,
  inOrder,
  addingTo,
  choice,
  onDone,
}: Props & { choice: Choice; onDone: (choice: Choice) => void }): ReactElement {
  const { show } = useCollection();
  const picking = usePicking(choice.picks);
  const { picks, ids, ready } = picking;
  const [typed, setTyped] = useState(choice.typed);
  const lines = attempt(() => readObjectLines(typed, show));
  const count = ids.length + (lines instanceof Refusal ? 0 : lines.length);
  useLeaveGuard(ids.length > 0 || typed !== '' || picks.pasted !== '');
  const newObjects = !inOrder && (
    <TextField
      multiline
      numberOfLines={8}
      label="New objects, a line each"
      placeholder="1998.10, Embroidered sampler, 50"
      hint={`Number, title and, if you have it, the level in ${show.options.lightUnit}.`}
      error={lines instanceof Refusal ? lines.message : undefined}
      value={typed}
      onChangeText={setTyped}
      autoCorrect={false}
    />
  );
  const next = (): void => void (lines instanceof Refusal || onDone({ picks, ids, typed, lines }));
  const nextWith = (located: Id[]): void => {
    const more = { ...picks, ticked: [...new Set([...picks.ticked, ...located])] };
    // Whatever is typed or pasted may still need attention, so then the objects are only ticked.
    if (typed || picks.pasted) picking.setPicks(more);
    else onDone({ picks: more, ids: more.ticked, typed, lines: [] });
  };
  return (
    <Page
      title={title}
      overline={overline}
      scrollsItself
      footer={
        <Button
          grow
          kind="primary"
          disabled={!count || !ready || lines instanceof Refusal}
          label={`Continue with ${show.count(count, 'object')}`}
          onPress={next}
        />
      }
    >
      <ObjectPicker
        picking={picking}
        numbered={inOrder}
        newObjects={newObjects}
        shortcut={addingTo && <LocatedHere hung={addingTo} onChoose={nextWith} />}
      />
    </Page>
  );
}

function keysOf({ ids, lines }: Choice): string[] {
  return [...ids, ...lines.map(({ accessionNo, lux }) => `${accessionNo} ${lux}`)];
}

/** Adding objects and planning a rotation: first choose, then fill in. Going back and forth loses nothing. */
export function ChooseThen({
  children,
  ...page
}: Props & { children: (step: SecondStep) => ReactElement }): ReactElement {
  const [choice, setChoice] = useState<Choice>({ picks: { ticked: [], pasted: '' }, ids: [], typed: '', lines: [] });
  const [chosen, setChosen] = useState(false);
  const [typed, setTyped] = useState<{ values: object; levels: Map<string, LevelText | undefined> } | null>(null);
  if (!chosen) return <Choosing {...page} choice={choice} onDone={made => (setChoice(made), setChosen(true))} />;
  const keys = keysOf(choice);
  return children({
    ...choice,
    kept: defaults => ({
      ...defaults,
      ...typed?.values,
      levels: defaults.levels.map((level, index) => typed?.levels.get(keys[index]!) ?? level),
    }),
    goBack: values => {
      setTyped({ values, levels: new Map(keys.map((key, index) => [key, values.levels[index]])) });
      setChosen(false);
    },
  });
}
