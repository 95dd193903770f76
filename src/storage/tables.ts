import type { Scalar } from './driverTypes';
import { HISTORY_COLUMNS, type HistoryEvent } from '../domain/records/history';
import type { RecordTypes, TableName } from '../domain/records/records';
import { recordReader, STORED, type StoredRow, toRow } from '../domain/records/stored';
import { chunks } from '../domain/work';
import type { Sql } from './database';

/** Rows cross to SQLite as one JSON text a statement: each statement is a round trip to another thread. */

export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** Called after each batch with the number of rows in it. It may throw to cancel. */
export type OnBatch = (rows: number) => Promise<void> | void;

export function batchSize(table: string): number {
  return table === STORED.loggerImports.name ? 1 : 500;
}

export function jsonRows(columns: readonly { name: string; isList: boolean }[]): string {
  return `json_group_array(json_array(${columns.map(({ name, isList }) => (isList ? `json(${name})` : name)).join(', ')}))`;
}

export async function select<T extends TableName>(
  sql: Sql,
  table: T,
  clause = '',
  ...values: Scalar[]
): Promise<RecordTypes[T][]> {
  const { name, columns } = STORED[table];
  const rows: StoredRow[] = JSON.parse(
    await sql.value<string>(`SELECT ${jsonRows(columns)} FROM (SELECT * FROM ${name} ${clause})`, ...values),
  );
  return rows.map(
    recordReader(
      table,
      columns.map(column => column.name),
    ),
  );
}

export async function selectHistory(sql: Sql, clause: string, ...values: Scalar[]): Promise<HistoryEvent[]> {
  const shape = jsonRows(HISTORY_COLUMNS.map(name => ({ name, isList: name === 'fields' })));
  return JSON.parse(
    await sql.value<string>(`SELECT ${shape} FROM (SELECT * FROM history WHERE ${clause} ORDER BY rowid)`, ...values),
  );
}

/** With a `key`, a row that is already there is updated. REPLACE would delete it first, and its children with it. */
export function insertRows(
  sql: Sql,
  table: string,
  columns: readonly string[],
  rows: readonly unknown[],
  key?: string,
): Promise<void> {
  const updates = columns.filter(name => name !== key).map(name => `${name} = excluded.${name}`);
  return sql.run(
    `INSERT INTO ${table} (${columns.join(', ')}) SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?) WHERE true
     ${key ? `ON CONFLICT (${key}) DO UPDATE SET ${updates.join(', ')}` : ''}`,
    JSON.stringify(rows),
  );
}

export async function upsert<T extends TableName>(
  sql: Sql,
  table: T,
  records: readonly RecordTypes[T][],
  onBatch?: OnBatch,
): Promise<void> {
  const { name, columns } = STORED[table];
  for (const batch of chunks(records, batchSize(name))) {
    await insertRows(
      sql,
      name,
      columns.map(column => column.name),
      batch.map(record => toRow(table, record)),
      'id',
    );
    await onBatch?.(batch.length);
  }
}

export async function appendHistory(sql: Sql, events: readonly HistoryEvent[], onBatch?: OnBatch): Promise<void> {
  for (const batch of chunks(events, batchSize('history'))) {
    await insertRows(sql, 'history', HISTORY_COLUMNS, batch);
    await onBatch?.(batch.length);
  }
}
