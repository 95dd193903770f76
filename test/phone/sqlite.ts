import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';

// What op-sqlite's phone code calls, backed by real SQLite files.

/** While `full` is set, no file can be written. */
export const storage = { folder: '', full: false, connections: new Map() };

export function useNewFolder() {
  return (storage.folder = mkdtempSync(join(tmpdir(), 'museum-light-test-')));
}

export const mainDatabase = () => storage.connections.get('museum-light.db');

/** Leaves no free page and forbids growth, so that a write that needs room gets SQLite's own "database or disk is full". */
export function fillDisk() {
  const database = mainDatabase();
  database.exec('CREATE TABLE ballast (filler BLOB); VACUUM');
  // Small rows could still fit into a page that is half empty, so each write is made to need a page more.
  for (const event of ['INSERT', 'UPDATE']) {
    database.exec(
      `CREATE TEMP TRIGGER needs_room_${event} AFTER ${event} ON device_state BEGIN INSERT INTO ballast VALUES (zeroblob(4000000)); END`,
    );
  }
  database.pragma(`max_page_count = ${database.pragma('page_count', { simple: true })}`);
}

export function freeDisk() {
  mainDatabase().exec(
    'PRAGMA max_page_count = 1000000; DROP TRIGGER needs_room_INSERT; DROP TRIGGER needs_room_UPDATE; DROP TABLE ballast',
  );
}

/** Every row of every table. */
export function dump(...without) {
  const database = mainDatabase();
  const tables = database.prepare(`SELECT name FROM sqlite_master WHERE type = 'table'`).pluck().all();
  return Object.fromEntries(
    tables
      .filter(name => !without.includes(name))
      .map(name => [
        name,
        database.prepare(`SELECT * FROM ${name} ORDER BY ${name === 'history' ? 'object_id, rowid' : 1}`).all(),
      ]),
  );
}

globalThis.__OPSQLiteProxy = {
  open({ name, failOnCreate = false }) {
    const file = join(storage.folder, name);
    const database = new Sqlite(file, { fileMustExist: failOnCreate });
    database.pragma('foreign_keys = OFF');
    if (!failOnCreate) storage.connections.set(name, database);
    return {
      close: () => database.close(),
      delete() {
        database.close();
        rmSync(file);
      },
      async execute(sql, values = []) {
        try {
          // Android 7 to 12 has no folder for temporary files, which SQLite wants once a statement changes many rows.
          if (JSON.stringify(values).length > 16_384 && database.pragma('temp_store', { simple: true }) !== 2)
            throw new Error('disk I/O error');
          if (storage.full && /^(INSERT|UPDATE|DELETE|CREATE|ALTER)/.test(sql))
            throw new Error('database or disk is full');
          const statement = database.prepare(sql);
          return statement.reader
            ? { rows: statement.all(values) }
            : { rows: [], rowsAffected: statement.run(values).changes };
        } catch (error) {
          throw new Error(`[op-sqlite] ${error.message}`, { cause: error });
        }
      },
    };
  },
};
