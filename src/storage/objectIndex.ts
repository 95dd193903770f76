import { searchKey, sortKey, uniqueKey } from '../domain/accession';
import type { Day } from '../domain/day';
import { standing } from '../domain/limits/standing';
import type { Ledger } from '../domain/records/ledger';
import type { Id } from '../domain/records/values';
import type { Sql } from './database';
import { IN_LIST, insertRows } from './tables';

/** The list's keys and flags for each object. It is a cache: the domain's code writes it, and no figure is read from it. */

export const FILTERS = ['onDisplayNow', 'endedNotLogged', 'overOrDue', 'noCurrentPeriod'] as const;
export type Filter = (typeof FILTERS)[number];
export type Counts = Readonly<Record<Filter | 'all', number>>;

export interface Selection {
  readonly search?: string;
  readonly filter?: Filter | null;
  readonly byShare?: boolean;
  readonly limit?: number;
}

const COLUMNS = [
  'object_id',
  'accession_key',
  'sort_key',
  'search_key',
  'share_used',
  'flags',
  'valid_from',
  'valid_until',
];
const bitOf = (filter: Filter): number => 1 << FILTERS.indexOf(filter);

export function writeIndex(sql: Sql, ledgers: readonly Ledger[], today: Day): Promise<void> {
  const rows = ledgers.map(ledger => {
    const { id, accessionNo, title, location, details } = ledger.object;
    const stands = standing(ledger, today);
    const flags = FILTERS.reduce((bits, filter) => bits | (stands[filter] ? bitOf(filter) : 0), 0);
    const text = searchKey([accessionNo, title, location, ...details.map(({ value }) => value)].join(' '));
    return [
      id,
      uniqueKey(accessionNo),
      sortKey(accessionNo),
      text,
      stands.shareUsed ?? -1,
      flags,
      today,
      stands.validUntil,
    ];
  });
  return insertRows(sql, 'object_index', COLUMNS, rows, 'object_id');
}

export function staleIds(sql: Sql, today: Day): Promise<Id[]> {
  return sql.values('SELECT object_id FROM object_index WHERE valid_until < ? OR valid_from > ?', today, today);
}

/** Every word of the search must stand in the number, title, location or details. */
export async function selectIds(sql: Sql, { search = '', filter, byShare, limit = -1 }: Selection): Promise<Id[]> {
  const words = searchKey(search).split(/\s+/).filter(Boolean).slice(0, 20);
  const tests = ['true', ...words.map(() => 'instr(search_key, ?)'), ...(filter ? [`flags & ${bitOf(filter)}`] : [])];
  const order = byShare ? 'share_used DESC, sort_key' : 'sort_key, accession_key';
  const rows = `SELECT object_id FROM object_index WHERE ${tests.join(' AND ')} ORDER BY ${order} LIMIT ?`;
  return JSON.parse(await sql.value<string>(`SELECT json_group_array(object_id) FROM (${rows})`, ...words, limit));
}

export function idsByNumber(sql: Sql, accessionNos: readonly string[]): Promise<Id[]> {
  return sql.values(
    `SELECT object_id FROM object_index WHERE accession_key ${IN_LIST}`,
    JSON.stringify(accessionNos.map(uniqueKey)),
  );
}

export async function countObjects(sql: Sql): Promise<Counts> {
  const groups = await sql.rows<{ flags: number; count: number }>(
    'SELECT flags, count(*) AS count FROM object_index GROUP BY flags',
  );
  const having = (bits: number): number =>
    groups.reduce((sum, { flags, count }) => sum + ((flags & bits) === bits ? count : 0), 0);
  return { all: having(0), ...Object.fromEntries(FILTERS.map(filter => [filter, having(bitOf(filter))])) } as Counts;
}
