import type { ActionContext } from '../../domain/records/changes';
import type { Ledger } from '../../domain/records/ledger';
import type { Policy } from '../../domain/records/records';
import type { Work } from '../../domain/work';
import { openTables } from '../table/openTables';
import type { Answers, Problem } from '../table/table';
import { isKnownHeading } from './columns';
import { type Mapping, missingColumns, recogniseTables } from './mapping';
import { type Merge, mergeTables, type Surveyed } from './mergeTables';
import { survey } from './rows';

/** The steps of an import, which the app and the command share. */

export interface ImportChoices {
  readonly mappings: readonly Mapping[];
  readonly answers: Answers;
  readonly replace: boolean;
}

/** The records held before the file, and a way to run long work. */
export interface ImportHost {
  readonly policies: readonly Policy[];
  /** At least the objects with these numbers. */
  readonly ledgersFor: (accessionNos: readonly string[]) => Promise<Iterable<Ledger>>;
  readonly context: ActionContext;
  readonly run: <T>(work: Work<T>, label: string) => T | Promise<T>;
}

export interface Imported extends Merge {
  readonly tables: readonly Surveyed[];
}

export async function openImport(bytes: Uint8Array): Promise<Mapping[]> {
  return recogniseTables(await openTables(bytes, isKnownHeading));
}

/** What stops a whole table, before any row is read. */
function mappingProblems(mapping: Mapping): Problem[] {
  const found = mapping.headings.filter(Boolean).slice(0, 12).join(', ').slice(0, 300);
  return [
    ...missingColumns(mapping).map(({ heading }) => ({
      column: heading,
      message: `No column was recognised as “${heading}”. The header has: ${found}.`,
    })),
    ...mapping.doubled.map(heading => ({ column: heading, message: `More than one column could be “${heading}”.` })),
  ];
}

export async function importTables(
  { mappings, answers, replace }: ImportChoices,
  { policies, ledgersFor, context, run }: ImportHost,
): Promise<Imported> {
  const problems = mappings.flatMap(mappingProblems);
  if (problems.length) return { tables: [], edits: [], policies, problems, replaceable: 0, rejected: [] };
  const tables: Surveyed[] = [];
  for (const mapping of mappings)
    tables.push({ mapping, ...(await run(survey(mapping, answers, context.today), 'Reading the file')) });
  const ledgers = await ledgersFor(tables.flatMap(table => table.accessionNos));
  return { tables, ...(await run(mergeTables(tables, { ledgers, policies }, replace, context), 'Checking the rows')) };
}
