import { type ReactElement, useState } from 'react';
import { attempt, Refusal } from '../../domain/records/changes';
import type { Id } from '../../domain/records/values';
import { type ObjectLine, readObjectLines } from '../../formats/typed/objectLines';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/fields';
import { useLeaveGuard } from '../shared/Form';
import type { LevelText } from '../shared/formValues';
import { ObjectPicker, type Picks, usePicking } from '../shared/ObjectPicker';
import { Page } from '../shared/Page';
import { useCollection } from '../shared/session';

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
}

function Choosing({
  title,
  overline,
  inOrder,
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
      <ObjectPicker picking={picking} numbered={inOrder} newObjects={newObjects} />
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
