import { z } from 'zod';
import { uniqueKey } from '../../domain/accession';
import { upgraded } from '../../domain/actions/upgrade';
import { tenanciesOf } from '../../domain/planning/spots';
import { Refusal, sameValue } from '../../domain/records/changes';
import { checked, RECORD_CHECKS } from '../../domain/records/checks';
import { HISTORY_COLUMNS, type HistoryEvent, historyEvent } from '../../domain/records/history';
import { assembleLedgers, type Ledger, LEDGER_TABLES } from '../../domain/records/ledger';
import { type Records, TABLE_NAMES, type TableName } from '../../domain/records/records';
import { recordReader, STORED, type StoredRow } from '../../domain/records/stored';
import { isConsistent } from '../../domain/records/validity';
import { type Id, VALID } from '../../domain/records/values';
import { mapped, type Work } from '../../domain/work';
import { BACKUP_START, type BackupHeader, Checksum, FORMAT_VERSION } from './backupFile';

export interface Backup extends BackupHeader {
  readonly records: Records;
  readonly ledgers: readonly Ledger[];
  readonly history: readonly HistoryEvent[];
}

const NOT_A_BACKUP = 'This file is not a Museum Light backup.';
const damaged = (reason: string): Refusal => new Refusal(`This backup is damaged: ${reason}.`);

/** Takes a backup a line at a time, and gives nothing back until the whole of it has been checked. */
export class BackupReader {
  private readonly checksum = new Checksum();
  private readonly tables = new Map<TableName | 'history', unknown[]>();
  private addRow: ((row: StoredRow) => void) | null = null;
  private header: BackupHeader | null = null;
  private ended = false;
  private fault: Refusal | null = null;

  add(line: string): void {
    if (this.ended) throw damaged('there is text after its end');
    if (!this.header && !line.startsWith(BACKUP_START)) throw new Refusal(NOT_A_BACKUP);
    if (line.startsWith('{"crc32":') && line.endsWith('}')) {
      if (line !== this.checksum.line) throw damaged('its checksum does not match its content');
      this.ended = true;
      return;
    }
    this.checksum.add(line);
    try {
      if (!this.fault) this.read(JSON.parse(line));
    } catch (error) {
      // Kept for later, since a cut or a wrong checksum is the better explanation.
      this.fault = damaged(error instanceof Refusal ? error.message : 'a line cannot be read');
      this.header ??= { version: FORMAT_VERSION, createdAt: '' };
    }
    if (this.header!.version > FORMAT_VERSION)
      throw new Refusal('This backup was made by a newer version of Museum Light. Update the app first.');
  }

  *finish(): Work<Backup> {
    if (!this.header) throw new Refusal(NOT_A_BACKUP);
    if (!this.ended) throw new Refusal('This backup is cut off: its end is missing. Copy the file again.');
    if (this.fault) throw this.fault;
    if (this.tables.size <= TABLE_NAMES.length || this.tables.get('settings')!.length !== 1)
      throw damaged('a table is missing');
    const held = Object.fromEntries(TABLE_NAMES.map(table => [table, this.tables.get(table)])) as unknown as Records;
    const ids = {} as Record<TableName, Set<Id>>;
    for (const table of TABLE_NAMES) {
      ids[table] = new Set(held[table].map(({ id }) => id));
      if (ids[table].size < held[table].length) throw damaged('a record stands twice');
      yield 0;
    }
    const history = this.tables.get('history') as HistoryEvent[];
    const owned = (id: Id | null): boolean => id === null || ids.objects.has(id);
    if (
      !LEDGER_TABLES.every(table => held[table].every(row => owned(row.objectId))) ||
      !history.every(([id]) => owned(id))
    )
      throw damaged('a record has no object');
    yield 0;
    const { version } = this.header;
    const numbers = new Set<string>();
    const stored = assembleLedgers(held);
    const around = { exhibitions: held.exhibitions, tenancies: stored.flatMap(tenanciesOf) };
    const ledgers = yield* mapped(stored, ledger => {
      const { accessionNo } = ledger.object;
      if (!isConsistent(ledger, ids.exhibitions))
        throw damaged(`the records of ${accessionNo} do not agree with each other`);
      if (numbers.has(uniqueKey(accessionNo))) throw damaged(`${accessionNo} stands twice`);
      numbers.add(uniqueKey(accessionNo));
      return upgraded(ledger, version, around);
    });
    const records = {
      ...held,
      objects: ledgers.map(({ object }) => object),
      displays: ledgers.flatMap(({ displays }) => displays),
      entries: ledgers.flatMap(({ entries }) => entries),
    };
    return { ...this.header, records, ledgers, history };
  }

  private read(value: unknown): void {
    if (!this.header) {
      this.header = checked(z.object({ version: z.int().min(1), createdAt: VALID.timestamp }), value);
    } else if (Array.isArray(value)) {
      for (const row of value as StoredRow[]) this.addRow!(row);
    } else {
      this.startTable(value as { table: string; columns: string[] });
    }
  }

  private startTable({ table: name, columns }: { table: string; columns: string[] }): void {
    const table = TABLE_NAMES.find(each => STORED[each].name === name);
    const unexpected = new Refusal(`the table ${name} is not as expected`);
    if (this.tables.has(table ?? 'history')) throw unexpected;
    if (!table) {
      if (name !== 'history' || !sameValue(columns, HISTORY_COLUMNS)) throw unexpected;
      const events: HistoryEvent[] = [];
      this.tables.set('history', events);
      this.addRow = row => events.push(checked(historyEvent, row));
      return;
    }
    // As in the database's migration, each entry of format 1 starts as a display of its own, with the same id.
    const holdsDisplays = table === 'entries' && this.header!.version === 1;
    const tables: TableName[] = holdsDisplays ? ['displays', 'entries'] : [table];
    const isKnown = (column: string): boolean =>
      tables.some(each => STORED[each].columns.some(known => known.name === column));
    if (!columns.every(isKnown)) throw unexpected;
    const adders = tables.map(each => this.adderFor(each, holdsDisplays ? [...columns, 'display_id'] : columns));
    const id = columns.indexOf('id');
    this.addRow = row => adders.forEach(add => add(holdsDisplays ? [...row, row[id]!] : row));
  }

  /** Columns are read by name, and a field that has none gets its blank. */
  private adderFor(table: TableName, columns: readonly string[]): (row: StoredRow) => void {
    const records: unknown[] = [];
    const read = recordReader(table, columns);
    this.tables.set(table, records);
    return row => records.push(checked<unknown>(RECORD_CHECKS[table], read(row)));
  }
}
