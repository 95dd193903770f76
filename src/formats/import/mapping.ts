import { uniqueKey } from '../../domain/accession';
import { columnLetters, headingsAt } from '../table/pointing';
import type { Table } from '../table/table';
import {
  columnKey,
  DETAIL_PREFIX,
  type Group,
  ID_COLUMN,
  LEDGER_COLUMNS,
  type LedgerColumn,
  LEVEL_COLUMN,
  POLICY_COLUMNS,
  rankOf,
  READ_ON_COLUMN,
  READING_COLUMNS,
} from './columns';

/** A column of the file by its place, or one value for all rows. */
export type Source = number | string;

/** How one table's columns fill our own. */
export interface Mapping {
  readonly table: Table;
  readonly used: boolean;
  readonly holds: 'ledger' | 'policies' | 'readings';
  readonly headerRow: number;
  readonly headings: readonly string[];
  readonly sources: ReadonlyMap<LedgerColumn, Source>;
  /** The columns that are kept as an object's details. */
  readonly details: readonly number[];
  /** Headings that stand twice, so that the user must say which is meant. */
  readonly doubled: readonly string[];
  /** For readings whose date is blank. */
  readonly blankDate?: string;
}

export const TABLE_KINDS = { ledger: 'Objects', readings: 'Readings', policies: 'Policies' };

export function columnsFor({ holds }: Pick<Mapping, 'holds'>): readonly LedgerColumn[] {
  return { ledger: LEDGER_COLUMNS, policies: POLICY_COLUMNS, readings: READING_COLUMNS }[holds];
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

/** Levels with no more of an entry or a period, and either a reading's own columns or nothing else beside a title. */
function suggestsReadings(
  ledger: Mapping['sources'],
  readings: Mapping['sources'],
  headings: readonly string[],
): boolean {
  const hasMore = [...ledger.keys()].some(
    ({ group, required, field }) => group !== 'object' && required && field !== 'displayLux',
  );
  const own = [...readings.keys()].filter(({ group }) => group === 'reading');
  return !hasMore && readings.has(LEVEL_COLUMN) && (own.length > 1 || headings.filter(Boolean).length <= 3);
}

/** What the headings of this row suggest. */
export function mappingAt(table: Table, headerRow: number, holds?: Mapping['holds']): Mapping {
  const headings = headingsAt(table, headerRow);
  const matches = {
    ledger: match(LEDGER_COLUMNS, headings),
    policies: match(POLICY_COLUMNS, headings),
    readings: match(READING_COLUMNS, headings),
  };
  const hasLimits = [...matches.policies.sources.keys()].some(({ kind }) => kind !== 'text');
  if (hasLimits && !matches.ledger.sources.has(ID_COLUMN)) holds ??= 'policies';
  holds ??= suggestsReadings(matches.ledger.sources, matches.readings.sources, headings) ? 'readings' : 'ledger';
  const details = headings.flatMap((heading, place) =>
    holds === 'ledger' && heading.startsWith(DETAIL_PREFIX) ? place : [],
  );
  return { table, used: true, headerRow, headings, holds, details, ...matches[holds] };
}

export function detailName({ headings }: Mapping, place: number): string {
  const heading = headings[place] || `Column ${columnLetters(place)}`;
  const name = (heading.startsWith(DETAIL_PREFIX) ? heading.slice(DETAIL_PREFIX.length) : heading).trim().slice(0, 190);
  const isRepeat = headings.slice(0, place).some(other => uniqueKey(other) === uniqueKey(heading));
  return isRepeat ? `${name} (${columnLetters(place)})` : name;
}

export type Meaning = LedgerColumn | 'detail';

export function meaningOf({ sources, details }: Mapping, place: number): Meaning | null {
  return [...sources].find(([, source]) => source === place)?.[0] ?? (details.includes(place) ? 'detail' : null);
}

export function withMeaning(mapping: Mapping, place: number, meaning: Meaning | null): Mapping {
  const details = mapping.details.filter(other => other !== place);
  const cleared = [...mapping.sources]
    .filter(([, source]) => source === place)
    .reduce((each, [column]) => reassign(each, column, null), { ...mapping, details } as Mapping);
  if (meaning === 'detail') return { ...cleared, details: [...details, place].sort((a, b) => a - b) };
  return meaning ? reassign(cleared, meaning, place) : cleared;
}

export function reassign(mapping: Mapping, column: LedgerColumn, source: Source | null): Mapping {
  const sources = new Map(mapping.sources);
  if (source === null) sources.delete(column);
  else sources.set(column, source);
  return { ...mapping, sources, doubled: mapping.doubled.filter(heading => heading !== column.heading) };
}

/** Gives this date to the readings that have none. */
export function withBlankDate(mapping: Mapping, date: string): Mapping {
  if (mapping.holds !== 'readings') return mapping;
  return typeof mapping.sources.get(READ_ON_COLUMN) === 'number'
    ? { ...mapping, blankDate: date }
    : reassign(mapping, READ_ON_COLUMN, date);
}

/** Required columns that are lacking, in the groups that the table uses. */
export function missingColumns(mapping: Mapping): LedgerColumn[] {
  const used = new Set<Group>([
    'object',
    'policy',
    'reading',
    ...[...mapping.sources.keys()].map(({ group }) => group),
  ]);
  return columnsFor(mapping).filter(
    column => column.required && used.has(column.group) && (mapping.sources.get(column) ?? '') === '',
  );
}

export function unusedPlaces(mapping: Mapping): number[] {
  const used = new Set([...mapping.sources.values(), ...mapping.details]);
  return mapping.headings.flatMap((heading, place) => (heading && !used.has(place) ? place : []));
}

export function unusedHeadings(mapping: Mapping): string[] {
  return unusedPlaces(mapping).map(place => mapping.headings[place]!);
}

/** A user's choices as plain data, for the next file with the same headings. */
export interface Layout extends Pick<Mapping, 'used' | 'holds' | 'details'> {
  readonly sources: Readonly<Record<string, Source>>;
}

export function layoutOf({ used, holds, details, sources }: Mapping): Layout {
  // The next round is read on another day.
  const lasting = [...sources].filter(([column, source]) => column !== READ_ON_COLUMN || typeof source === 'number');
  return {
    used,
    holds,
    details,
    sources: Object.fromEntries(lasting.map(([column, source]) => [columnKey(column), source])),
  };
}

export function withLayout(table: Table, headerRow: number, layout: Layout): Mapping {
  const sources = columnsFor(layout).flatMap(column => {
    const source = layout.sources[columnKey(column)];
    return source === undefined ? [] : [[column, source] as const];
  });
  return { ...mappingAt(table, headerRow), ...layout, sources: new Map(sources), doubled: [] };
}
