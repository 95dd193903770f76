import { type ReactElement, useState } from 'react';
import { attempt, Refusal } from '../../domain/records/changes';
import type { Id } from '../../domain/records/values';
import { type ObjectLine, readObjectLines } from '../../formats/typed/objectLines';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/fields';
import { useLeaveGuard } from '../shared/Form';
import { ObjectPicker } from '../shared/ObjectPicker';
import { Page } from '../shared/Page';
import { useCollection } from '../shared/session';

export interface Choice {
  readonly ids: readonly Id[];
  readonly typed: string;
  readonly lines: readonly ObjectLine[];
}

interface Props {
  readonly title: string;
  readonly overline: string;
  readonly inOrder?: boolean;
  readonly choice: Choice;
  readonly onDone: (choice: Choice) => void;
}

export const NO_CHOICE: Choice = { ids: [], typed: '', lines: [] };

/** The first step of adding objects or planning a rotation. */
export function Choosing({ title, overline, inOrder, choice, onDone }: Props): ReactElement {
  const { show } = useCollection();
  const [ids, setIds] = useState(choice.ids);
  const [typed, setTyped] = useState(choice.typed);
  const lines = attempt(() => readObjectLines(typed, show));
  const count = ids.length + (lines instanceof Refusal ? 0 : lines.length);
  useLeaveGuard(ids.length > 0 || typed !== '');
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
  const next = (): void => void (lines instanceof Refusal || onDone({ ids, typed, lines }));
  return (
    <Page
      title={title}
      overline={overline}
      scrollsItself
      footer={
        <Button
          grow
          kind="primary"
          disabled={!count || lines instanceof Refusal}
          label={`Continue with ${show.count(count, 'object')}`}
          onPress={next}
        />
      }
    >
      <ObjectPicker chosen={ids} onChange={setIds} numbered={inOrder} newObjects={newObjects} />
    </Page>
  );
}
