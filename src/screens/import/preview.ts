import { type Day, hasOverlap } from '../../domain/day';
import { type Loss, lossOf } from '../../domain/dose/received';
import { unbudgetedDays } from '../../domain/limits/outlook';
import type { Change } from '../../domain/records/changes';
import { displaysOf } from '../../domain/records/display';
import type { Ledger } from '../../domain/records/ledger';
import { readingsOf } from '../../domain/records/readingsOf';
import { mapped } from '../../domain/work';
import { type ImportChoices, importTables, omissions } from '../../formats/import/importTables';
import { changesOf, type Merge } from '../../formats/import/mergeTables';
import type { Collection } from '../../state/collection';
import type { Task } from '../../state/task';

export interface Tally {
  readonly added: number;
  readonly updated: number;
  readonly unchanged: number;
}

export interface Preview extends Omit<Merge, 'edits'> {
  /** The very changes that will be committed, and the state of the records that they were made for. */
  readonly changes: readonly Change[];
  readonly revision: number;
  readonly losses: readonly Loss[];
  /** What is imported as it stands, and will be flagged. */
  readonly flags: readonly string[];
  readonly tallies: Readonly<Record<string, Tally>>;
  readonly dates: readonly (readonly [written: string, read: Day])[];
}

const LABELS = { policies: 'Policies', objects: 'Objects', periods: 'Periods', entries: 'Entries' } as const;
const DATES_SHOWN = 4;

export async function previewImport(choices: ImportChoices, collection: Collection, task: Task): Promise<Preview> {
  const {
    revision,
    queries,
    library: { policies },
  } = collection;
  const { tables, ...merge } = await importTables(choices, {
    policies,
    ledgersFor: numbers => queries.ledgersByNumber(numbers),
    context: collection.context(),
    run: (work, label) => task.begin(label).run(work),
  });
  const changes = await task.run(changesOf(merge, policies));

  const { today, show } = collection;
  const losses = (await task.run(mapped(merge.edits, edit => lossOf(edit, today) ?? []))).flat();
  const flagged = async (has: (ledger: Ledger) => boolean, what: string): Promise<string[]> => {
    const found = await task.run(
      mapped(merge.edits, edit => (edit.before !== edit.after && has(edit.after) ? edit.after.object.accessionNo : [])),
    );
    const numbers = found.flat();
    return numbers.length
      ? [
          `${what}: ${numbers.slice(0, 5).join(', ')}${numbers.length > 5 ? ` and ${show.number(numbers.length - 5)} more` : ''}.`,
        ]
      : [];
  };
  const flags = [
    ...omissions(choices.mappings),
    ...(await flagged(({ entries }) => hasOverlap(entries), 'Entries overlap, and shared days count once')),
    ...(await flagged(ledger => unbudgetedDays(ledger, today) !== null, 'Some days have no budget period')),
  ];

  const held = merge.edits.flatMap(edit => edit.before ?? []);
  const before = {
    policies: tables.some(({ mapping: { holds } }) => holds === 'policies') ? policies.length : 0,
    objects: held.length,
    periods: held.reduce((count, ledger) => count + ledger.periods.length, 0),
    entries: held.reduce((count, ledger) => count + ledger.entries.length, 0),
  };
  const tallies = Object.entries(LABELS).flatMap(([table, label]): (readonly [string, Tally])[] => {
    const own = changes.filter(change => change.table === table);
    const updated = own.filter(change => change.before).length;
    const unchanged = before[table as keyof typeof LABELS] - updated;
    return own.length || unchanged ? [[label, { added: own.length - updated, updated, unchanged }] as const] : [];
  });
  const readingsIn = (side: 'before' | 'after'): number =>
    merge.edits.reduce(
      (count, edit) => count + (edit[side] ? displaysOf(edit[side]).flatMap(readingsOf).length : 0),
      0,
    );
  const added = tables.some(({ mapping: { holds } }) => holds === 'readings')
    ? readingsIn('after') - readingsIn('before')
    : 0;
  if (added > 0) tallies.push(['Readings', { added, updated: 0, unchanged: 0 }]);
  // Dates whose day could be a month are the ones worth a look.
  const dates = tables
    .flatMap(table => [...table.dates])
    .filter(([text]) => !/^(\d+)\D\1\D/.test(text))
    .slice(0, DATES_SHOWN);
  return {
    ...merge,
    changes,
    revision,
    losses,
    flags,
    dates,
    tallies: Object.fromEntries(tallies),
  };
}
