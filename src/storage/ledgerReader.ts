import { assembleLedgers, type Ledger, LEDGER_TABLES } from '../domain/records/ledger';
import type { LoggerImport, Records } from '../domain/records/records';
import type { Id } from '../domain/records/values';
import type { Sql } from './database';
import { IN_LIST, select } from './tables';

/** Objects in one read. Turning their rows into records takes a few milliseconds. */
export const LEDGER_PAGE = 150;
const KEPT_IMPORTS = 200;

/** Reads whole ledgers. Logger imports are large and never change, so they are read once and keep their identity. */
export class LedgerReader {
  private readonly imports = new Map<Id, LoggerImport>();

  /** In the order of `ids`, without those that do not exist. */
  async read(sql: Sql, ids: readonly Id[]): Promise<Ledger[]> {
    const list = JSON.stringify(ids);
    const [objects, periods, displays, entries] = await Promise.all([
      select(sql, 'objects', `WHERE id ${IN_LIST}`, list),
      select(sql, 'periods', `WHERE object_id ${IN_LIST}`, list),
      select(sql, 'displays', `WHERE object_id ${IN_LIST}`, list),
      select(sql, 'entries', `WHERE object_id ${IN_LIST}`, list),
    ]);
    const held = new Map(objects.map(object => [object.id, object]));
    return this.assemble(sql, { objects: ids.flatMap(id => held.get(id) ?? []), periods, displays, entries });
  }

  /** Makes ledgers of these rows, with the policies and logger imports that the database holds for them. */
  async assemble(sql: Sql, rows: Records<'objects' | (typeof LEDGER_TABLES)[number]>): Promise<Ledger[]> {
    if (this.imports.size > KEPT_IMPORTS) this.forget();
    const loggerImports: LoggerImport[] = [];
    for (const id of new Set(rows.entries.flatMap(entry => entry.loggerImportIds))) {
      const logger = this.imports.get(id) ?? (await select(sql, 'loggerImports', 'WHERE id = ?', id))[0];
      if (!logger) continue;
      this.imports.set(id, logger);
      loggerImports.push(logger);
    }
    return assembleLedgers({ ...rows, loggerImports, policies: await select(sql, 'policies') });
  }

  forget(): void {
    this.imports.clear();
  }
}
