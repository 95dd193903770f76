import type { ActionContext } from '../../domain/records/changes';
import type { Ledger } from '../../domain/records/ledger';
import type { Policy } from '../../domain/records/records';
import { finish } from '../../domain/work';
import { openTables } from '../table/openTables';
import type { Answers, Problem, Run } from '../table/table';
import { isKnownHeading } from './columns';
import { fullRowsAbove, guessTables } from './guess';
import { type Mapping, missingColumns } from './mapping';
import { type Merge, type MergeChoices, mergeTables, type Surveyed } from './mergeTables';
import { survey } from './rows';

/** The steps of an import, which the app and the command share. */

export interface ImportChoices extends MergeChoices {
  readonly mappings: readonly Mapping[];
  readonly answers: Answers;
}

/** The records held before the file, and a way to run long work. */
export interface ImportHost {
  readonly policies: readonly Policy[];
  /** At least the objects with these numbers. */
  readonly ledgersFor: (accessionNos: readonly string[]) => Promise<Iterable<Ledger>>;
  readonly context: ActionContext;
  readonly run: Run;
}

export interface Imported extends Merge {
  readonly tables: readonly Surveyed[];
}

export async function openImport(bytes: Uint8Array, answers: Answers = {}, run: Run = finish): Promise<Mapping[]> {
  return run(guessTables(await openTables(bytes, isKnownHeading, run), answers), 'Reading the file');
}

/** What stops a whole table, before any row is read. */
function mappingProblems(mapping: Mapping): Problem[] {
  const found = mapping.headings.filter(Boolean).slice(0, 12).join(', ').slice(0, 300);
  return [
    ...missingColumns(mapping).map(({ heading }) => ({
      column: heading,
      message: `No column was recognised as “${heading}”. The header, in row ${mapping.headerRow}, has: ${found}.`,
    })),
    ...mapping.doubled.map(heading => ({ column: heading, message: `More than one column could be “${heading}”.` })),
  ].map(problem => ({ ...problem, sheet: mapping.table.sheet ?? undefined }));
}

export async function importTables(
  { mappings, answers, ...choices }: ImportChoices,
  { policies, ledgersFor, context, run }: ImportHost,
): Promise<Imported> {
  const used = (['policies', 'ledger', 'readings'] as const).flatMap(holds =>
    mappings.filter(each => each.used && each.holds === holds),
  );
  const stops: Problem[] = used.length ? used.flatMap(mappingProblems) : [{ message: 'No sheet is chosen.' }];
  const tables: Surveyed[] = [];
  for (const mapping of stops.length ? [] : used)
    tables.push({ mapping, ...(await run(survey(mapping, answers, context.today), 'Reading the file')) });
  const ledgers = await ledgersFor(tables.flatMap(table => table.accessionNos));
  const merge = await run(mergeTables(tables, { ledgers, policies }, choices, context), 'Checking the rows');
  const { imported, unchanged, problems } = merge.counts;
  if (!stops.length && !(imported + unchanged + problems))
    stops.push({
      message: used.every(({ holds }) => holds === 'readings')
        ? 'No row has a light level.'
        : 'This file has no rows under its header.',
    });
  return { ...merge, tables, problems: stops.length ? stops : merge.problems };
}

/** What a user might not expect to be left out. */
export function omissions(mappings: readonly Mapping[]): string[] {
  const unused = mappings.flatMap(({ used, table }) =>
    used ? [] : `${table.sheet}${table.hidden ? ' (hidden)' : ''}`,
  );
  return [
    ...(unused.length ? [`Sheets not used: ${unused.join(', ')}.`] : []),
    ...mappings
      .filter(mapping => mapping.used && fullRowsAbove(mapping) > 0)
      .map(
        ({ table, headerRow }) =>
          `Row ${headerRow}${table.sheet ? ` of ${table.sheet}` : ''} is taken as the header, and the rows above it are passed over.`,
      ),
  ];
}
