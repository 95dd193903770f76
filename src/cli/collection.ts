import { closeSync, openSync, readSync } from 'node:fs';
import { toIso } from '../domain/day';
import { Refusal } from '../domain/records/changes';
import type { Ledger } from '../domain/records/ledger';
import type { Exhibition, Policy } from '../domain/records/records';
import type { Id } from '../domain/records/values';
import { finish } from '../domain/work';
import { isBackup, LineSplitter } from '../formats/backup/backupFile';
import { type Backup, BackupReader } from '../formats/backup/backupReader';
import { importTables, omissions, openImport } from '../formats/import/importTables';
import { unusedHeadings, withBlankDate } from '../formats/import/mapping';
import { checkFileSize } from '../formats/table/openTables';
import type { RowCounts } from '../formats/table/table';
import { type FileProblem, type Options, problemOf, readFile } from './output';

/** Null for any other file. A backup has no limit on its size, so it is read in pieces. */
function readBackup(file: string): Backup | null {
  const handle = openSync(file, 'r');
  try {
    const buffer = new Uint8Array(1 << 20);
    let length = readSync(handle, buffer);
    if (!isBackup(buffer.subarray(0, length))) return null;
    const reader = new BackupReader();
    const splitter = new LineSplitter();
    for (; length > 0; length = readSync(handle, buffer))
      splitter.add(buffer.subarray(0, length)).forEach(line => reader.add(line));
    splitter.add(null).forEach(line => reader.add(line));
    return finish(reader.finish());
  } finally {
    closeSync(handle);
  }
}

/** How a file was read. */
export interface FileAccount {
  readonly file: string;
  readonly rows: RowCounts;
  /** `columns` gives the file's heading for each of ours. */
  readonly tables: readonly { sheet: string | null; headerRow: number; columns: Record<string, string> }[];
  readonly unusedSheets: readonly string[];
  readonly notes: readonly string[];
}

/** The records of several files, merged in memory by the app's own import. */
export class FileCollection {
  readonly problems: FileProblem[] = [];
  readonly unusedColumns = new Set<string>();
  readonly files: FileAccount[] = [];
  private readonly byId = new Map<Id, Ledger>();
  private policies: readonly Policy[] = [];
  private exhibitions: readonly Exhibition[] = [];
  private ids = 0;

  /** Each with its policy as the last file left it. */
  get ledgers(): Ledger[] {
    return Array.from(this.byId.values(), ledger => ({
      ...ledger,
      policy: this.policies.find(({ id }) => id === ledger.object.policyId) ?? null,
    }));
  }

  async add(file: string, options: Options): Promise<void> {
    try {
      const backup = readBackup(file);
      if (!backup) return await this.addTables(file, options);
      if (this.byId.size || this.policies.length)
        throw new Refusal('A backup replaces everything, so give it as the first file.');
      this.policies = backup.records.policies;
      this.exhibitions = backup.records.exhibitions;
      for (const ledger of backup.ledgers) this.byId.set(ledger.object.id, ledger);
    } catch (error) {
      this.problems.push(problemOf(error, file));
    }
  }

  private async addTables(file: string, options: Options): Promise<void> {
    const { readOn } = options;
    const guesses = await openImport(readFile(file, checkFileSize), options);
    const mappings = readOn === undefined ? guesses : guesses.map(mapping => withBlankDate(mapping, toIso(readOn)));
    const context = {
      today: options.today,
      now: new Date().toISOString(),
      newId: () => String(++this.ids),
      showDate: toIso,
      exhibitions: this.exhibitions,
    };
    const { tables, edits, policies, problems, counts } = await importTables(
      { mappings, answers: options, replace: Boolean(options.replace) },
      { policies: this.policies, ledgersFor: async () => this.ledgers, context, run: finish },
    );
    for (const { after } of edits) this.byId.set(after.object.id, after);
    for (const heading of tables.flatMap(({ mapping }) => unusedHeadings(mapping))) this.unusedColumns.add(heading);
    this.files.push({
      file,
      rows: counts,
      tables: tables.map(({ mapping }) => ({
        sheet: mapping.table.sheet,
        headerRow: mapping.headerRow,
        columns: Object.fromEntries(
          [...mapping.sources].map(([{ heading }, place]) => [
            heading,
            typeof place === 'number' ? mapping.headings[place]! : place,
          ]),
        ),
      })),
      unusedSheets: mappings.flatMap(({ used, table }) => (used ? [] : table.sheet!)),
      notes: omissions(mappings),
    });
    this.policies = policies;
    for (const problem of problems) this.problems.push({ file, ...problem });
  }
}
