import { isBlank, type Table, textOf } from '../table/table';
import { type Group, isKnownHeading, LEDGER_COLUMNS, type LedgerColumn, POLICY_COLUMNS, rankOf } from './columns';

/** A column of the file by its place, or one value for all rows. */
export type Source = number | string;

/** How one table's columns fill our own. */
export interface Mapping {
  readonly table: Table;
  readonly holds: 'ledger' | 'policies';
  readonly headerRow: number;
  readonly headings: readonly string[];
  readonly sources: ReadonlyMap<LedgerColumn, Source>;
  /** Headings that stand twice, so that the user must say which is meant. */
  readonly doubled: readonly string[];
}

export function columnsFor({ holds }: Pick<Mapping, 'holds'>): readonly LedgerColumn[] {
  return holds === 'ledger' ? LEDGER_COLUMNS : POLICY_COLUMNS;
}

function match(columns: readonly LedgerColumn[], headings: readonly string[]): Pick<Mapping, 'sources' | 'doubled'> {
  const sources = new Map<LedgerColumn, number>();
  const doubled: string[] = [];
  for (const column of columns) {
    const ranks = headings.map(heading => rankOf(column, heading));
    const best = Math.min(...ranks);
    if (best === Infinity) continue;
    if (column.kind !== 'text' && ranks.indexOf(best) !== ranks.lastIndexOf(best)) doubled.push(column.heading);
    sources.set(column, ranks.indexOf(best));
  }
  // Collection lists have a "Period", a "Status" and dates of their own, which are not ours.
  const has = (group: Group, test: (column: LedgerColumn) => boolean): boolean =>
    [...sources.keys()].some(column => column.group === group && test(column));
  const hasPeriods = has('period', ({ required }) => required);
  const hasEntries =
    has('entry', ({ kind }) => kind === 'lux' || kind === 'hours') ||
    (hasPeriods && has('entry', ({ kind }) => kind === 'day' || kind === 'lastDay'));
  for (const column of sources.keys()) {
    if ((column.group === 'period' && !hasPeriods) || (column.group === 'entry' && !hasEntries)) sources.delete(column);
  }
  return {
    sources,
    doubled: doubled.filter(heading => [...sources.keys()].some(column => column.heading === heading)),
  };
}

function mappingOf(table: Table): Mapping {
  const known = table.top.map(cells => cells.slice(0, 300).filter(cell => isKnownHeading(textOf(cell))).length);
  const most = Math.max(0, ...known);
  const header = Math.max(0, most ? known.indexOf(most) : table.top.findIndex(cells => !isBlank(cells.slice(1))));
  const headings = (table.top[header] ?? []).slice(0, 2000).map(textOf);
  const ledger = match(LEDGER_COLUMNS, headings);
  const policies = match(POLICY_COLUMNS, headings);
  const holdsPolicies =
    !ledger.sources.has(LEDGER_COLUMNS[0]!) && [...policies.sources.keys()].some(({ kind }) => kind !== 'text');
  return {
    table,
    headerRow: header + 1,
    headings,
    holds: holdsPolicies ? 'policies' : 'ledger',
    ...(holdsPolicies ? policies : ledger),
  };
}

/** The tables that hold objects or policies, policies first. With none, the first table, for the user to assign. */
export function recogniseTables(tables: readonly Table[]): Mapping[] {
  const all = tables.map(mappingOf);
  const known = all.filter(mapping => mapping.sources.has(columnsFor(mapping)[0]!));
  if (!known.length) return [all.find(({ sources }) => sources.size) ?? all[0]!];
  return [...known.filter(({ holds }) => holds === 'policies'), ...known.filter(({ holds }) => holds === 'ledger')];
}

export function reassign(mapping: Mapping, column: LedgerColumn, source: Source | null): Mapping {
  const sources = new Map(mapping.sources);
  if (source === null) sources.delete(column);
  else sources.set(column, source);
  return { ...mapping, sources, doubled: mapping.doubled.filter(heading => heading !== column.heading) };
}

/** Required columns that are lacking, in the groups that the table uses. */
export function missingColumns(mapping: Mapping): LedgerColumn[] {
  const used = new Set<Group>(['object', 'policy', ...[...mapping.sources.keys()].map(({ group }) => group)]);
  return columnsFor(mapping).filter(
    column => column.required && used.has(column.group) && !mapping.sources.has(column),
  );
}

export function unusedHeadings({ headings, sources }: Mapping): string[] {
  const used = new Set(sources.values());
  return headings.filter((heading, index) => heading && !used.has(index));
}
