import { useEffect, useEffectEvent, useState } from 'react';
import { guessAt } from '../../formats/import/guess';
import { type ImportChoices, openImport } from '../../formats/import/importTables';
import { type Layout, layoutOf, type Mapping, withLayout } from '../../formats/import/mapping';
import type { PolicyMeaning } from '../../formats/import/mergeTables';
import type { Run } from '../../formats/table/table';
import type { Collection } from '../../state/collection';
import { recall, remember } from '../../state/remembered';
import { useCollection } from '../shared/session';
import { type Preview, previewImport } from './preview';
import { useReading } from './useReading';

const TYPING_MS = 700;

interface Choices extends ImportChoices {
  /** The mappings that were neither chosen nor recalled. */
  readonly guesses: readonly Mapping[];
  readonly recalled: boolean;
}

interface Remembered extends Layout {
  readonly policyNames: [string, PolicyMeaning][];
}

async function open(bytes: Uint8Array, run: Run, collection: Collection): Promise<Choices> {
  const guesses = await openImport(bytes, {}, run);
  const known = guesses.map(({ table }) => recall<Remembered>(collection, 'records', table));
  const exists = ([, name]: Remembered['policyNames'][number]): boolean =>
    typeof name !== 'string' || collection.library.policies.some(policy => policy.name === name);
  return {
    guesses,
    recalled: known.some(Boolean),
    mappings: guesses.map((guess, index) => {
      const found = known[index];
      return found ? { ...withLayout(guess.table, found.headerRow, found.choices), used: !guess.table.hidden } : guess;
    }),
    policyNames: new Map(known.flatMap(found => found?.choices.policyNames.filter(exists) ?? [])),
    answers: {},
  };
}

export interface Import extends Pick<ReturnType<typeof useReading<Choices, Preview>>, 'reading' | 'pick' | 'reread'> {
  /** With what is being typed. */
  readonly mappings: readonly Mapping[];
  /** The preview does not yet show what was typed. */
  readonly behind: boolean;
  readonly change: (index: number, mapping: Mapping, whileTyping?: boolean) => void;
  readonly moveHeader: (index: number, row: number) => void;
  readonly rememberChoices: () => Promise<void>;
}

/** A file of records and the user's choices about it, which the preview follows. */
export function useImport(): Import {
  const collection = useCollection();
  const { reading, pick, reread } = useReading<Choices, Preview>({
    open: (bytes, run) => open(bytes, run, collection),
    read: (choices, task) => previewImport(choices, collection, task),
  });
  const input = reading?.input;
  const [typed, setTyped] = useState<Pick<Choices, 'guesses' | 'mappings'> | null>(null);
  const mappings = (typed && typed.guesses === input?.guesses ? typed : input)?.mappings ?? [];
  const behind = Boolean(input) && mappings !== input!.mappings;
  const catchUp = useEffectEvent(() => behind && reread({ mappings }));
  useEffect(() => {
    const timer = setTimeout(catchUp, TYPING_MS);
    return () => clearTimeout(timer);
  }, [typed, reading]);

  const replaced = (index: number, mapping: Mapping): Mapping[] =>
    mappings.map((each, at) => (at === index ? mapping : each));
  return {
    reading,
    pick,
    reread,
    mappings,
    behind,
    change(index, mapping, whileTyping) {
      const changed = replaced(index, mapping);
      setTyped({ guesses: input!.guesses, mappings: changed });
      if (!whileTyping) reread({ mappings: changed });
    },
    moveHeader: (index, row) =>
      reread(async task => {
        const changed = replaced(index, await task.run(guessAt(mappings[index]!.table, row)));
        setTyped({ guesses: input!.guesses, mappings: changed });
        return { mappings: changed };
      }),
    async rememberChoices() {
      const policyNames = [...(input!.policyNames ?? [])];
      for (const mapping of mappings) {
        if (mapping.used && (policyNames.length || !input!.guesses.includes(mapping)))
          await remember(collection, 'records', mapping.headings, { ...layoutOf(mapping), policyNames });
      }
    },
  };
}
