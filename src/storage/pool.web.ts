import loadSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import { FULL, NO_STORAGE, type Scalar } from './driverTypes';

// The worker that runs SQLite in a browser, on a pool of private files.

/** Users' records are stored under this name, so it never changes. */
const POOL_NAME = 'opsqlite-opfs-sahpool';
/** For a new database, and the journals of two transactions. */
const SPARE_FILES = 3;

let outOfRoom = false;
let installed: Promise<SAHPoolUtil> | null = null;
const databases: Database[] = [];

// The pool gives SQLite a plain I/O error for a full quota. Only its log has the cause.
Object.assign(globalThis, {
  sqlite3ApiConfig: {
    error: (...parts: unknown[]) => (outOfRoom ||= /QuotaExceededError|write\(\) failure/.test(parts.join())),
    warn: () => {},
  },
});

/** A pool begins by making a scratch file to test for browsers older than ours. A full disk would fail that test. */
function skipTrialFile(root: FileSystemDirectoryHandle): void {
  const scratch = { createSyncAccessHandle: () => ({ close() {} }) };
  Object.assign(root, { getFileHandle: () => scratch, removeEntry() {} });
  navigator.storage.getDirectory = async () => root;
}

async function install(): Promise<SAHPoolUtil> {
  try {
    skipTrialFile(await navigator.storage.getDirectory());
  } catch (cause) {
    throw new Error(NO_STORAGE, { cause });
  }
  // Left to itself, a pool that fails to open deletes its files.
  return (await loadSqlite()).installOpfsSAHPoolVfs({ name: POOL_NAME, preserveOnInitFailure: true });
}

async function withFiles<T>(job: (files: SAHPoolUtil) => T | Promise<T>): Promise<T> {
  outOfRoom = false;
  try {
    const files = await (installed ??= install().catch(error => {
      installed = null;
      throw error;
    }));
    return await job(files);
  } catch (error) {
    throw outOfRoom || (error as Error).name === 'QuotaExceededError' ? new Error(FULL) : error;
  }
}

const pool = {
  answer: (): void => {},
  open: (name: string): Promise<number> =>
    withFiles(async files => {
      // A pool never grows by itself, even if a reload cut its making short. Without room to grow it can still be read.
      await files.reserveMinimumCapacity(files.getFileNames().length + SPARE_FILES).catch(() => (outOfRoom = true));
      return databases.push(new files.OpfsSAHPoolDb(name)) - 1;
    }),
  rows: (id: number, sql: string, bind: Scalar[]): Promise<unknown[]> =>
    withFiles(() => databases[id]!.exec({ sql, bind, rowMode: 'object', returnValue: 'resultRows' })),
  close: (id: number): void => databases[id]!.close(),
  exists: (name: string): Promise<boolean> => withFiles(files => files.getFileNames().includes(`/${name}`)),
  remove: (name: string): Promise<void> =>
    withFiles(files => [name, `${name}-journal`].forEach(file => files.unlink(`/${file}`))),
};

export type Pool = typeof pool;
expose(pool);
