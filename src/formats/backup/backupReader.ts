import { z } from 'zod';
import { uniqueKey } from '../../domain/accession';
import { Refusal, sameValue } from '../../domain/records/changes';
import { checked, RECORD_CHECKS } from '../../domain/records/checks';
import { HISTORY_COLUMNS, type HistoryEvent, historyEvent } from '../../domain/records/history';
import { assembleLedgers, type Ledger } from '../../domain/records/ledger';
import { type Records, TABLE_NAMES, type TableName } from '../../domain/records/records';
import { recordReader, STORED, type StoredRow } from '../../domain/records/stored';
import { VALID } from '../../domain/records/values';
import type { Work } from '../../domain/work';
import { BACKUP_START, type BackupHeader, Checksum, FORMAT_VERSION } from './backupFile';

export interface Backup extends BackupHeader {
  readonly records: Records;
  readonly ledgers: readonly Ledger[];
  readonly history: readonly HistoryEvent[];
}

const NOT_A_BACKUP = 'This file is not a Museum Light backup.';
const damaged = (reason: string): Refusal => new Refusal(`This backup is damaged: ${reason}.`);

function checkLedger({ object, policy, periods, entries }: Ledger, ids: Record<TableName, Set<string>>): void {
  const sound =
    (object.policyId === null || policy !== null) &&
    periods.every((period, index) => period.start > (periods[index - 1]?.end ?? -Infinity)) &&
    entries.every(
      entry =>
        periods.some(
          period => period.id === entry.periodId && period.start <= entry.start && entry.end <= period.end,
        ) &&
        (entry.exhibitionId === null || ids.exhibitions.has(entry.exhibitionId)) &&
        entry.loggerImportIds.every(id => ids.loggerImports.has(id)),
    );
  if (!sound) throw damaged(`the records of ${object.accessionNo} do not agree with each other`);
}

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
    const records = Object.fromEntries(TABLE_NAMES.map(table => [table, this.tables.get(table)])) as unknown as Records;
    const ids = {} as Record<TableName, Set<string>>;
    for (const table of TABLE_NAMES) {
      ids[table] = new Set(records[table].map(({ id }) => id));
      if (ids[table].size < records[table].length) throw damaged('a record stands twice');
      yield 0;
    }
    const history = this.tables.get('history') as HistoryEvent[];
    const owned = (id: string | null): boolean => id === null || ids.objects.has(id);
    if (
      ![records.periods, records.entries].every(rows => rows.every(row => owned(row.objectId))) ||
      !history.every(([id]) => owned(id))
    ) {
      throw damaged('a record has no object');
    }
    yield 0;
    const ledgers = assembleLedgers(records);
    const numbers = new Set<string>();
    for (const [index, ledger] of ledgers.entries()) {
      checkLedger(ledger, ids);
      if (numbers.add(uniqueKey(ledger.object.accessionNo)).size <= index)
        throw damaged(`${ledger.object.accessionNo} stands twice`);
      if (index % 500 === 0) yield index / ledgers.length;
    }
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

  /** Columns are read by name, and one that an older format lacks gets its blank. */
  private startTable({ table: name, columns }: { table: string; columns: string[] }): void {
    const table = TABLE_NAMES.find(each => STORED[each].name === name);
    const expected = table
      ? columns.every(column => STORED[table].columns.some(known => known.name === column))
      : name === 'history' && sameValue(columns, HISTORY_COLUMNS);
    if (!expected || this.tables.has(table ?? 'history')) throw new Refusal(`the table ${name} is not as expected`);
    const rows: unknown[] = [];
    this.tables.set(table ?? 'history', rows);
    const read = table && recordReader(table, columns);
    this.addRow = row =>
      rows.push(read ? checked<unknown>(RECORD_CHECKS[table], read(row)) : checked(historyEvent, row));
  }
}
