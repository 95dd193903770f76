import { z } from 'zod';
import { uniqueKey } from '../../domain/accession';
import { Refusal, sameValue } from '../../domain/records/changes';
import * as checks from '../../domain/records/checks';
import { exhibitionRecord } from '../../domain/exhibition/exhibition';
import { assembleLedgers, type Records } from '../../domain/records/ledgers';
import { isPacked } from '../../domain/dose/readings';
import type { Ledger, TableName } from '../../domain/records/records';
import type { Work } from '../../domain/work';
import { HISTORY_COLUMNS, type HistoryEvent } from '../wording/history';
import { BACKUP_START, type BackupHeader, Checksum, FORMAT_VERSION } from './backupFile';
import { fromRow, type Row, TABLE_NAMES, TABLES } from './rows';

export interface Backup extends BackupHeader {
  readonly records: Records;
  readonly ledgers: readonly Ledger[];
  readonly history: readonly HistoryEvent[];
}

const SCHEMAS: Record<TableName, z.ZodType> = {
  settings: checks.settingsRecord,
  policies: checks.policyRecord,
  weekPatterns: checks.weekPatternRecord,
  exhibitions: exhibitionRecord,
  loggerImports: z.object({
    id: checks.id,
    fileName: z.string(),
    column: z.string(),
    importedAt: checks.timestamp,
    readings: z.string().refine(isPacked),
  }),
  objects: checks.objectRecord,
  periods: checks.periodRecord,
  entries: checks.entryRecord,
};

const historyEvent = z.tuple([
  checks.id.nullable(),
  checks.id.nullable(),
  checks.timestamp,
  z.literal([0, 1]),
  z.enum(['periods', 'entries', 'policies', 'objects']),
  z.string(),
  z.enum(['added', 'changed', 'deleted']),
  z.array(z.array(z.unknown()).length(3)),
]);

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
  private table: TableName | 'history' | null = null;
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
      this.header = checks.checked(z.object({ version: z.int().min(1), createdAt: checks.timestamp }), value);
    } else if (Array.isArray(value)) {
      const table = this.table!;
      const rows = this.tables.get(table)!;
      for (const row of value as Row[]) {
        rows.push(
          table === 'history' ? checks.checked(historyEvent, row) : checks.checked(SCHEMAS[table], fromRow(table, row)),
        );
      }
    } else {
      const { table: name, columns } = value as { table: string; columns: string[] };
      const table = TABLE_NAMES.find(each => TABLES[each].name === name);
      const expected = table ? TABLES[table].columns.map(column => column.name) : name === 'history' && HISTORY_COLUMNS;
      this.table = table ?? 'history';
      if (!sameValue(columns, expected) || this.tables.has(this.table))
        throw new Refusal(`the table ${name} is not as expected`);
      this.tables.set(this.table, []);
    }
  }
}
