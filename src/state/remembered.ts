import { searchKey } from '../domain/accession';
import { headingsAt } from '../formats/table/pointing';
import type { Table } from '../formats/table/table';
import type { Collection } from './collection';

// What a user chose for one file is offered for the next with the same headings. It stays on this device.

type Kind = 'records' | 'logger';
type Memory = [key: string, choices: unknown][];

const KEPT = 40;

const keyOf = (kind: Kind, headings: readonly string[]): string =>
  [kind, ...headings.map(searchKey)].join('\t').trimEnd();
const memoryOf = ({ library }: Collection): Memory => JSON.parse(library.deviceState.importChoices ?? '[]');

export function recall<T>(collection: Collection, kind: Kind, table: Table): { headerRow: number; choices: T } | null {
  const memory = new Map(memoryOf(collection));
  for (let headerRow = 1; memory.size && headerRow <= table.top.length; headerRow++) {
    const choices = memory.get(keyOf(kind, headingsAt(table, headerRow)));
    if (choices) return { headerRow, choices: choices as T };
  }
  return null;
}

/** An import that has been saved does not fail because this could not be. */
export async function remember(
  collection: Collection,
  kind: Kind,
  headings: readonly string[],
  choices: object,
): Promise<void> {
  if (!headings.some(Boolean)) return;
  const key = keyOf(kind, headings);
  const memory = [[key, choices], ...memoryOf(collection).filter(([other]) => other !== key)].slice(0, KEPT);
  await collection.noteOnDevice({ importChoices: JSON.stringify(memory) }).catch(() => {});
}
