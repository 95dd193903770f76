import type { Timestamp } from '../domain/records/values';
import { Database } from './database';
import type { BackupSource } from './wholeDatabase';

export type CopyReason = 'daily' | 'restore' | 'migration';

export interface SafetyCopy {
  readonly id: number;
  readonly madeAt: Timestamp;
  readonly reason: CopyReason;
}

const KEPT_OF_EACH_REASON = 3;
const SCHEMA = [
  'CREATE TABLE IF NOT EXISTS copies (id INTEGER PRIMARY KEY, made_at TEXT NOT NULL, reason TEXT NOT NULL)',
  'CREATE TABLE IF NOT EXISTS lines (copy_id INTEGER NOT NULL REFERENCES copies ON DELETE CASCADE, line TEXT NOT NULL)',
  'CREATE INDEX IF NOT EXISTS lines_by_copy ON lines (copy_id)',
  'CREATE TABLE IF NOT EXISTS damaged_databases (generation INTEGER PRIMARY KEY)',
];

/** Backups kept on the device, in a database of their own so that they can be read when the main one cannot. */
export class SafetyCopies {
  private readonly database: Database;

  private constructor(database: Database) {
    this.database = database;
  }

  static async open(): Promise<SafetyCopies> {
    const database = await Database.open('safety-copies.db');
    await database.transaction(async sql => {
      for (const statement of SCHEMA) await sql.run(statement);
    });
    return new SafetyCopies(database);
  }

  /** How many main databases have been given up as damaged. Their files are kept, and each successor gets a new name. */
  generation(): Promise<number> {
    return this.database.read(sql => sql.value('SELECT count(*) FROM damaged_databases'));
  }

  giveUp(generation: number): Promise<void> {
    return this.database.read(sql => sql.run('INSERT OR IGNORE INTO damaged_databases VALUES (?)', generation));
  }

  /** Newest first. */
  list(): Promise<SafetyCopy[]> {
    return this.database.read(sql => sql.rows('SELECT id, made_at AS madeAt, reason FROM copies ORDER BY id DESC'));
  }

  make(
    source: BackupSource,
    reason: CopyReason,
    now: Timestamp,
    onProgress?: (progress: number) => Promise<void>,
  ): Promise<void> {
    return this.database.transaction(async sql => {
      await sql.run('INSERT INTO copies (made_at, reason) VALUES (?, ?)', now, reason);
      await sql.run(
        'DELETE FROM copies WHERE id IN (SELECT id FROM copies WHERE reason = ? ORDER BY id DESC LIMIT -1 OFFSET ?)',
        reason,
        KEPT_OF_EACH_REASON,
      );
      await source(now, async (line, progress) => {
        await sql.run('INSERT INTO lines SELECT max(id), ? FROM copies', line);
        await onProgress?.(progress);
      });
    });
  }

  read({ id }: SafetyCopy, onLine: (line: string, progress: number) => Promise<void>): Promise<void> {
    return this.database.read(async sql => {
      const rows = await sql.values<number>('SELECT rowid FROM lines WHERE copy_id = ? ORDER BY rowid', id);
      for (const [index, row] of rows.entries())
        await onLine(await sql.value('SELECT line FROM lines WHERE rowid = ?', row), index / rows.length);
    });
  }

  close(): Promise<void> {
    return this.database.close();
  }
}
