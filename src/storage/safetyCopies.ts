import type { Timestamp } from '../domain/records/values';
import { Database, Queue, type Sql } from './database';
import { type DeviceState, readDeviceState } from './deviceState';
import { driver } from './driver';
import { DatabaseError, faultOf } from './faults';
import { writeBackup } from './wholeDatabase';

export type CopyReason = 'daily' | 'restore' | 'migration';

export interface SafetyCopy extends DeviceState {
  readonly id: number;
  readonly madeAt: Timestamp;
  readonly reason: CopyReason;
  readonly objects?: number;
  /** It may be all that is left of its records, so only the user deletes it. */
  readonly irreplaceable: boolean;
}

const FILE = 'safety-copies.db';
const KEPT_OF_EACH_REASON = 3;
const SCHEMA = [
  [
    'CREATE TABLE IF NOT EXISTS copies (id INTEGER PRIMARY KEY, made_at TEXT NOT NULL, reason TEXT NOT NULL)',
    'CREATE TABLE IF NOT EXISTS lines (copy_id INTEGER NOT NULL REFERENCES copies ON DELETE CASCADE, line TEXT NOT NULL)',
    'CREATE INDEX IF NOT EXISTS lines_by_copy ON lines (copy_id)',
  ],
  [`ALTER TABLE copies ADD COLUMN facts TEXT NOT NULL DEFAULT '{}'`, 'DROP TABLE IF EXISTS damaged_databases'],
];

async function prepare(sql: Sql): Promise<void> {
  const version = await sql.value<number>('PRAGMA user_version');
  for (const statement of SCHEMA.slice(version).flat()) await sql.run(statement);
  if (version < SCHEMA.length) await sql.run(`PRAGMA user_version = ${SCHEMA.length}`);
}

async function copiesIn(sql: Sql): Promise<SafetyCopy[] | null> {
  if (!(await sql.value('SELECT count(*) FROM sqlite_master'))) return null;
  const rows = await sql.rows<{ id: number; made_at: Timestamp; reason: CopyReason; facts?: string }>(
    'SELECT * FROM copies ORDER BY id DESC',
  );
  return rows.map(({ id, made_at: madeAt, reason, facts = '{}' }) => ({
    ...{ id, madeAt, reason, irreplaceable: reason === 'restore', lastBackupAt: null, unsavedSince: madeAt },
    ...JSON.parse(facts),
  }));
}

export const isDamagedCopy = (error: unknown): boolean =>
  error instanceof DatabaseError && error.file === FILE && faultOf(error) === 'damaged';

/** Backups kept on the device, in a database of their own so that they can be read when the records cannot. */
export class SafetyCopies {
  private database: Database | null = null;
  private readonly queue = new Queue();
  private readonly onLost: () => void;

  /** `onLost` is told when the file had to be made afresh. */
  constructor(onLost: () => void) {
    this.onLost = onLost;
  }

  /** Newest first. */
  list(): Promise<SafetyCopy[]> {
    return this.use(async database => (await database.read(copiesIn)) ?? []);
  }

  /** Makes sure that the file is there and can be listed. `expected` is whether it should have been. */
  check(records: Database, expected: boolean): Promise<void> {
    return this.mending(records, async database => {
      if (await database.read(copiesIn)) return;
      await database.transaction(prepare);
      if (expected) this.onLost();
    });
  }

  make(
    records: Database,
    reason: CopyReason,
    now: Timestamp,
    onProgress?: (progress: number) => Promise<void>,
  ): Promise<void> {
    return this.mending(records, database =>
      database.transaction(async sql => {
        const state = await records.read(readDeviceState);
        const facts: Partial<SafetyCopy> = {
          lastBackupAt: state.lastBackupAt ?? null,
          unsavedSince: state.unsavedSince ?? null,
          changedAt: state.changedAt ?? state.uncopiedSince,
          objects: await records.read(main => main.value<number>('SELECT count(*) FROM objects')),
          irreplaceable: reason === 'restore' && Boolean(state.unsavedSince),
        };
        await prepare(sql);
        const alike = (await copiesIn(sql))!.filter(copy => copy.reason === reason && !copy.irreplaceable);
        for (const { id } of alike.slice(KEPT_OF_EACH_REASON - 1)) await sql.run('DELETE FROM copies WHERE id = ?', id);
        await sql.run(
          'INSERT INTO copies (made_at, reason, facts) VALUES (?, ?, ?)',
          now,
          reason,
          JSON.stringify(facts),
        );
        await writeBackup(records, now, async (line, progress) => {
          await sql.run('INSERT INTO lines SELECT max(id), ? FROM copies', line);
          await onProgress?.(progress);
        });
      }),
    );
  }

  /** For when the records that they were made of are lost. */
  protectNewest(): Promise<void> {
    return this.change(sql =>
      sql.run(
        `UPDATE copies SET facts = json_set(facts, '$.irreplaceable', json('true')) WHERE id = (SELECT max(id) FROM copies)`,
      ),
    );
  }

  delete({ id }: SafetyCopy): Promise<void> {
    return this.change(sql => sql.run('DELETE FROM copies WHERE id = ?', id));
  }

  read({ id }: SafetyCopy, onLine: (line: string, progress: number) => Promise<void>): Promise<void> {
    return this.use(database =>
      database.read(async sql => {
        const rows = await sql.values<number>('SELECT rowid FROM lines WHERE copy_id = ? ORDER BY rowid', id);
        for (const [index, row] of rows.entries())
          await onLine(await sql.value('SELECT line FROM lines WHERE rowid = ?', row), index / rows.length);
      }),
    );
  }

  close(): Promise<void> {
    return this.queue.run(() => this.disconnect());
  }

  private async disconnect(): Promise<void> {
    await this.database?.close();
    this.database = null;
  }

  private async connect(): Promise<Database> {
    return (this.database ??= await Database.open(FILE));
  }

  private use<T>(job: (database: Database) => Promise<T>): Promise<T> {
    return this.queue.run(async () => job(await this.connect()));
  }

  private change(job: (sql: Sql) => Promise<void>): Promise<void> {
    return this.use(database => database.transaction(sql => prepare(sql).then(() => job(sql))));
  }

  /** A damaged file may still hold a copy that can be read, so it is given up only while the records are sound. */
  private mending(records: Database, job: (database: Database) => Promise<void>): Promise<void> {
    return this.queue.run(async () => {
      try {
        await job(await this.connect());
      } catch (error) {
        if (!isDamagedCopy(error) || !(await records.isSound())) throw error;
        await this.disconnect();
        await driver.remove(FILE);
        await (await this.connect()).transaction(prepare);
        this.onLost();
        await job(await this.connect());
      }
    });
  }
}
