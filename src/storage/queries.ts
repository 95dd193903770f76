import { uniqueKey } from '../domain/accession';
import { type Day, toIso } from '../domain/day';
import type { HistoryEvent } from '../domain/records/history';
import type { Ledger } from '../domain/records/ledger';
import type { Entry } from '../domain/records/records';
import type { Id } from '../domain/records/values';
import { chunks } from '../domain/work';
import type { Database } from './database';
import { LEDGER_PAGE, type LedgerReader } from './ledgerReader';
import { countObjects, type Counts, idsByNumber, selectIds, type Selection } from './objectIndex';
import { select, selectHistory } from './tables';

const KEPT_LEDGERS = 2000;
const NUMBERS_PAGE = 2000;

/** Every question that screens and actions put to the records. */
export class Queries {
  private readonly database: Database;
  private readonly reader: LedgerReader;
  /** What is on screen stays the same value until it changes, so its figures are not worked out again. */
  private readonly kept = new Map<Id, Ledger>();

  constructor(database: Database, reader: LedgerReader) {
    this.database = database;
    this.reader = reader;
  }

  forget(ids: Iterable<Id> = [...this.kept.keys()]): void {
    for (const id of ids) this.kept.delete(id);
  }

  /** In the order of `ids`, without those that have been deleted. */
  async ledgers(ids: readonly Id[]): Promise<Ledger[]> {
    const ledgers: Ledger[] = [];
    for (const page of chunks(ids, LEDGER_PAGE)) {
      await this.database.read(async sql => {
        if (this.kept.size > KEPT_LEDGERS) this.kept.clear();
        const missing = page.filter(id => !this.kept.has(id));
        if (missing.length)
          for (const ledger of await this.reader.read(sql, missing)) this.kept.set(ledger.object.id, ledger);
        ledgers.push(...page.flatMap(id => this.kept.get(id) ?? []));
      });
    }
    return ledgers;
  }

  async ledger(id: Id): Promise<Ledger | null> {
    return (await this.ledgers([id]))[0] ?? null;
  }

  async ledgersByNumber(accessionNos: readonly string[]): Promise<Ledger[]> {
    const ids: Id[][] = [];
    for (const page of chunks(accessionNos, NUMBERS_PAGE))
      ids.push(await this.database.read(sql => idsByNumber(sql, page)));
    return this.ledgers([...new Set(ids.flat())]);
  }

  ids(selection: Selection = {}): Promise<Id[]> {
    return this.database.read(sql => selectIds(sql, selection));
  }

  counts(): Promise<Counts> {
    return this.database.read(countObjects);
  }

  sampleIds(): Promise<Id[]> {
    return this.inOrder('SELECT id FROM objects WHERE is_sample = 1');
  }

  idsWithPolicy(policyId: Id): Promise<Id[]> {
    return this.inOrder('SELECT id FROM objects WHERE policy_id = ?', policyId);
  }

  idsNeedingNoAllowance(): Promise<Id[]> {
    return this.inOrder('SELECT id FROM objects WHERE needs_no_allowance');
  }

  /** Each name once, whatever its letter case. */
  async detailNames(): Promise<string[]> {
    const names = await this.database.read(sql =>
      sql.values<string>(`SELECT DISTINCT value ->> 0 FROM objects, json_each(details) WHERE details <> '[]'`),
    );
    return [...new Map(names.map(name => [uniqueKey(name), name])).values()];
  }

  /** The objects whose whole location is this, whatever its letter case. */
  async idsAt(location: string): Promise<Id[]> {
    const all = await this.database.read(sql =>
      sql.values<string>('SELECT DISTINCT location FROM objects WHERE location IS NOT NULL'),
    );
    return this.inOrder(
      'SELECT id FROM objects WHERE location IN (SELECT value FROM json_each(?))',
      JSON.stringify(all.filter(each => uniqueKey(each) === uniqueKey(location))),
    );
  }

  idsInExhibition(exhibitionId: Id): Promise<Id[]> {
    return this.inOrder('SELECT object_id FROM displays WHERE exhibition_id = ?', exhibitionId);
  }

  /** Objects with a display that the upgrade has still to tell or ask about. */
  idsToReview(): Promise<Id[]> {
    return this.inOrder('SELECT object_id FROM displays WHERE review IS NOT NULL');
  }

  idsWithLogger(importId: Id): Promise<Id[]> {
    return this.inOrder(
      `SELECT object_id FROM exposure_entries, json_each(logger_import_ids) WHERE logger_import_ids <> '[]' AND value = ?`,
      importId,
    );
  }

  idsWithLastPeriodEndingBy(day: Day): Promise<Id[]> {
    return this.inOrder(
      'SELECT object_id FROM budget_periods GROUP BY object_id HAVING max(end_date) <= ?',
      toIso(day),
    );
  }

  /** The entry on display that was saved last. A new entry starts from its week. */
  async lastEntry(): Promise<Entry | null> {
    const [entry] = await this.database.read(sql =>
      select(sql, 'entries', 'WHERE open_weekdays > 0 ORDER BY updated_at DESC LIMIT 1'),
    );
    return entry ?? null;
  }

  /** Of an object or of a policy, oldest first. */
  history(id: Id): Promise<HistoryEvent[]> {
    return this.database.read(sql =>
      selectHistory(sql, 'object_id = ? OR (object_id IS NULL AND policy_id = ?)', id, id),
    );
  }

  private inOrder(ids: string, ...values: string[]): Promise<Id[]> {
    return this.database.read(sql =>
      sql.values(`SELECT object_id FROM object_index WHERE object_id IN (${ids}) ORDER BY sort_key`, ...values),
    );
  }
}
