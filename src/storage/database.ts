import { type DB, openAsync, type Scalar } from '@op-engineering/op-sqlite';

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
  private readonly connection: DB;

  constructor(connection: DB) {
    this.connection = connection;
  }

  async rows<T>(statement: string, ...values: Scalar[]): Promise<T[]> {
    return (await this.connection.execute(statement, values)).rows as T[];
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

/** One connection. A statement joins whichever transaction is open, so reads queue too and never see half a change. */
export class Database {
  private readonly queue = new Queue();
  private readonly connection: DB;
  private readonly sql: Sql;

  private constructor(connection: DB) {
    this.connection = connection;
    this.sql = new Sql(connection);
  }

  static async open(name: string): Promise<Database> {
    const database = new Database(await openAsync({ name }));
    try {
      // Phones start with foreign keys off, and the setting cannot change inside a transaction.
      for (const pragma of ['foreign_keys = ON', 'synchronous = FULL', 'cache_size = -16000'])
        await database.sql.run(`PRAGMA ${pragma}`);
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

  close(): Promise<void> {
    return this.queue.run(() => this.connection.closeAsync());
  }
}
