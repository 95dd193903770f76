import { driver } from './driver';
import type { Connection, Scalar } from './driverTypes';
import { DatabaseError } from './faults';

/** Runs jobs one after another. A job that fails does not stop the next. */
export class Queue {
  private last: Promise<unknown> = Promise.resolve();

  run<T>(job: () => Promise<T>): Promise<T> {
    const result = this.last.then(job);
    this.last = result.catch(() => {});
    return result;
  }
}

/** Statements for a job that has the connection to itself. */
export class Sql {
  private readonly connection: Connection;
  private readonly file: string;

  constructor(connection: Connection, file: string) {
    this.connection = connection;
    this.file = file;
  }

  async rows<T>(statement: string, ...values: Scalar[]): Promise<T[]> {
    try {
      return (await this.connection.rows(statement, values)) as T[];
    } catch (error) {
      throw new DatabaseError(this.file, error);
    }
  }

  async run(statement: string, ...values: Scalar[]): Promise<void> {
    await this.rows(statement, ...values);
  }

  /** The first column of each row. */
  async values<T extends Scalar>(statement: string, ...values: Scalar[]): Promise<T[]> {
    return (await this.rows<Record<string, T>>(statement, ...values)).map(row => Object.values(row)[0]!);
  }

  async value<T extends Scalar>(statement: string, ...values: Scalar[]): Promise<T> {
    return (await this.values<T>(statement, ...values))[0]!;
  }
}

const PRAGMAS = [
  // Phones start with foreign keys off, and the setting cannot change inside a transaction.
  'foreign_keys = ON',
  // Android 7 to 12 gives SQLite no folder for temporary files.
  'temp_store = MEMORY',
  'synchronous = FULL',
  'cache_size = -16000',
];

/** One connection. A statement joins whichever transaction is open, so reads queue too and never see half a change. */
export class Database {
  private readonly queue = new Queue();
  private readonly connection: Connection;
  private readonly sql: Sql;

  private constructor(connection: Connection, file: string) {
    this.connection = connection;
    this.sql = new Sql(connection, file);
  }

  static async open(name: string): Promise<Database> {
    const database = new Database(await driver.open(name), name);
    try {
      for (const pragma of PRAGMAS) await database.sql.run(`PRAGMA ${pragma}`);
      return database;
    } catch (error) {
      await database.close();
      throw error;
    }
  }

  read<T>(job: (sql: Sql) => Promise<T>): Promise<T> {
    return this.queue.run(() => job(this.sql));
  }

  transaction<T>(job: (sql: Sql) => Promise<T>): Promise<T> {
    return this.read(async sql => {
      await sql.run('BEGIN IMMEDIATE');
      try {
        const result = await job(sql);
        await sql.run('COMMIT');
        return result;
      } catch (error) {
        // After some errors, a full disk among them, SQLite has already rolled back and refuses to do so again.
        await sql.run('ROLLBACK').catch(() => {});
        throw error;
      }
    });
  }

  /** Reads every page. */
  async isSound(): Promise<boolean> {
    return (await this.read(sql => sql.value('PRAGMA quick_check(1)')).catch(() => null)) === 'ok';
  }

  close(): Promise<void> {
    return this.queue.run(() => this.connection.close());
  }
}
