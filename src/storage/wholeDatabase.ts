import { TABLE_NAMES } from '../domain/records/records';
import { STORED } from '../domain/records/stored';
import type { Timestamp } from '../domain/records/values';
import { chunks } from '../domain/work';
import { Checksum, headerLine, tableLine } from '../formats/backup/backupFile';
import type { Backup } from '../formats/backup/backupReader';
import type { Database, Sql } from './database';
import { LEDGER_PAGE } from './ledgerReader';
import { schemaVersion, UNSAVED_TABLES } from './migrations';
import { writeIndex } from './objectIndex';
import { appendHistory, batchSize, jsonRows, upsert } from './tables';
import { progressOver, type WriteContext } from './writeChanges';

type PutLine = (line: string, progress: number) => Promise<void>;
export type BackupSource = (createdAt: Timestamp, put: PutLine) => Promise<void>;

/**
 * Writes every table that the database has, so a new one cannot be forgotten and an old schema can be copied before its
 * migration. The caller keeps writes waiting meanwhile; reads go on between the lines.
 */
export async function writeBackup(database: Database, createdAt: Timestamp, put: PutLine): Promise<void> {
  const checksum = new Checksum();
  const names = await database.read(sql => sql.values<string>(`SELECT name FROM sqlite_master WHERE type = 'table'`));
  const tables = names.filter(name => !UNSAVED_TABLES.includes(name));
  const total = await database.read(sql =>
    sql.value<number>(`SELECT ${tables.map(table => `(SELECT count(*) FROM ${table})`).join(' + ')}`),
  );
  let done = 0;
  const add = (line: string): Promise<void> => {
    checksum.add(line);
    return put(line, done / Math.max(total, 1));
  };

  await add(headerLine({ version: await schemaVersion(database), createdAt }));
  for (const table of tables) {
    const columns = await database.read(sql =>
      sql.rows<{ name: string; isList: boolean }>(
        `SELECT name, type = 'JSON_TEXT' AS isList FROM pragma_table_info(?)`,
        table,
      ),
    );
    await add(
      tableLine(
        table,
        columns.map(({ name }) => name),
      ),
    );
    const page = `SELECT ${jsonRows(columns)} AS line, max(position) AS last, count(*) AS count
      FROM (SELECT rowid AS position, * FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ${batchSize(table)})`;
    for (let last = 0; ;) {
      const [rows] = await database.read(sql => sql.rows<{ line: string; last: number; count: number }>(page, last));
      if (!rows?.count) break;
      done += rows.count;
      last = rows.last;
      await add(rows.line);
    }
  }
  await put(checksum.line, 1);
}

/** Replaces the whole collection, inside the caller's transaction. */
export async function replaceAll(
  sql: Sql,
  { records, ledgers, history }: Backup,
  context: WriteContext,
): Promise<void> {
  const onBatch = progressOver(
    TABLE_NAMES.reduce((rows, table) => rows + records[table].length, history.length + ledgers.length),
    context,
  );
  for (const table of ['history', 'object_index', ...TABLE_NAMES.map(name => STORED[name].name).reverse()])
    await sql.run(`DELETE FROM ${table}`);
  for (const table of TABLE_NAMES) await upsert(sql, table, records[table], onBatch);
  await appendHistory(sql, history, onBatch);
  for (const page of chunks(ledgers, LEDGER_PAGE)) {
    await writeIndex(sql, page, context.today);
    await onBatch(page.length);
  }
}
