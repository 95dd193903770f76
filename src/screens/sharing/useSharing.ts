import { toIso } from '../../domain/day';
import type { Ledger } from '../../domain/records/ledger';
import type { Id } from '../../domain/records/values';
import { chunks } from '../../domain/work';
import { BYTE_ORDER_MARK, CSV_TYPE, csvLines } from '../../formats/export/csv';
import { fileName } from '../../formats/export/fileName';
import { type ExportRow, ledgerTable, POLICY_HEADER, policyRows } from '../../formats/export/ledgerRows';
import { READING_SHEET_HEADER, readingSheetRows } from '../../formats/export/readingRows';
import { type Sheet, WORKBOOK_TYPE, WorkbookWriter } from '../../formats/export/workbook';
import type { ReportContext } from '../../formats/report/page';
import { HAS_SHARE_SHEET, prepareFile, prepareReport } from '../../platform/files';
import type { Put, ReadyFile } from '../../platform/fileTypes';
import type { Task } from '../../state/task';
import { useDialogs } from '../../ui/dialogs';
import { useCollection } from '../shared/session';
import { useTask } from '../shared/useTask';

export interface LedgerExport {
  readonly name: string;
  readonly ids: () => Promise<readonly Id[]>;
  /** Only this exhibition's entries. */
  readonly exhibitionId?: Id;
}

/** To the share sheet, or to a folder that the user chooses. */
type Way = 'share' | 'save';

export interface Sharing {
  readonly csv: (what: LedgerExport, way: Way) => void;
  readonly workbook: (what: LedgerExport, way: Way) => void;
  readonly rows: (name: string, rows: readonly ExportRow[]) => void;
  readonly sheets: (name: string, sheets: readonly Sheet[]) => void;
  readonly calendar: (name: string, text: (task: Task) => Promise<string>) => void;
  readonly report: (name: string, html: (context: ReportContext, task: Task) => Promise<string>) => void;
}

const PAGE = 150;

async function putAll(put: Put, pieces: readonly Uint8Array[]): Promise<void> {
  for (const piece of pieces) await put(piece);
}

/** Builds a file and shares or saves it, with progress and a message if it fails. */
export function useSharing(): Sharing {
  const collection = useCollection();
  const start = useTask();
  const named = (name: string): string => `${fileName(name)}-${toIso(collection.today)}`;
  const { toast } = useDialogs();
  const save = (file: ReadyFile): Promise<void> =>
    file.save().then(
      saved => toast({ text: saved ? 'File saved' : 'No file was saved.' }),
      () => toast({ text: 'Could not save the file – try again' }),
    );
  // Android's share sheet may offer only apps that need a network, so every file can also be saved.
  const send = (file: ReadyFile): Promise<void> =>
    file.send().then(
      () => {
        if (HAS_SHARE_SHEET) toast({ text: file.name, action: { label: 'Save a copy', onPress: () => save(file) } });
      },
      () => toast({ text: 'Could not share the file – try again' }),
    );
  // The task ends once the file is ready, so that its cover never waits on a share sheet.
  const run = (prepare: (task: Task) => Promise<ReadyFile>, way: Way = 'share'): void =>
    void start(async task => void (way === 'save' ? save : send)(await prepare(task.begin('Preparing the file'))), {
      message: `Could not ${way} the file – try again`,
    });
  const share = (
    name: string,
    extension: string,
    mimeType: string,
    write: (put: Put, task: Task) => Promise<void>,
    way?: Way,
  ): void =>
    run(task => prepareFile({ name: `${named(name)}.${extension}`, mimeType, write: put => write(put, task) }), way);

  const eachLedgers = async (
    { ids }: LedgerExport,
    task: Task,
    onPage: (ledgers: Ledger[]) => unknown,
  ): Promise<void> => {
    const pages = chunks(await ids(), PAGE);
    for (const [index, page] of pages.entries()) {
      await onPage(await collection.queries.ledgers(page));
      await task.step(index / pages.length);
    }
  };
  const eachPage = async (
    what: LedgerExport,
    task: Task,
    onHeader: (header: string[]) => unknown,
    onRows: (rows: ExportRow[]) => unknown,
  ): Promise<void> => {
    const { header, rowsOf } = ledgerTable(
      await collection.queries.detailNames(),
      collection.context(),
      what.exhibitionId,
    );
    await onHeader(header);
    await eachLedgers(what, task, ledgers => onRows(ledgers.flatMap(rowsOf)));
  };

  return {
    csv: (what, way) =>
      share(
        what.name,
        'csv',
        CSV_TYPE,
        async (put, task) => {
          await eachPage(
            what,
            task,
            header => put(BYTE_ORDER_MARK + csvLines([header])),
            rows => put(csvLines(rows)),
          );
        },
        way,
      ),
    workbook: (what, way) =>
      share(
        what.name,
        'xlsx',
        WORKBOOK_TYPE,
        async (put, task) => {
          const book = new WorkbookWriter();
          await eachPage(
            what,
            task,
            header => putAll(put, book.startSheet('Ledger', header)),
            rows => putAll(put, book.addRows(rows)),
          );
          let begun = false;
          await eachLedgers(what, task.begin('Adding the readings'), async ledgers => {
            const rows = ledgers.flatMap(ledger => readingSheetRows(ledger, what.exhibitionId));
            if (!rows.length) return;
            if (!begun) await putAll(put, book.startSheet('Readings', READING_SHEET_HEADER));
            begun = true;
            await putAll(put, book.addRows(rows));
          });
          await putAll(put, [
            ...book.startSheet('Policies', POLICY_HEADER),
            ...book.addRows(policyRows(collection.library.policies)),
            ...book.end(),
          ]);
        },
        way,
      ),
    rows: (name, rows) => share(name, 'csv', CSV_TYPE, put => put(BYTE_ORDER_MARK + csvLines(rows))),
    sheets: (name, sheets) =>
      share(name, 'xlsx', WORKBOOK_TYPE, async (put, task) => {
        const book = new WorkbookWriter();
        for (const sheet of sheets) {
          await putAll(put, book.startSheet(sheet.name, sheet.header));
          for (const [index, page] of chunks(sheet.rows, PAGE).entries()) {
            await putAll(put, book.addRows(page));
            await task.step((index * PAGE) / sheet.rows.length);
          }
        }
        await putAll(put, book.end());
      }),
    calendar: (name, text) => share(name, 'ics', 'text/calendar', async (put, task) => put(await text(task))),
    report: (name, html) =>
      run(async task => {
        const { show, today, library } = collection;
        const { paperSize } = library.settings;
        return prepareReport({
          name: named(name),
          paperSize,
          html: await html({ show, today, paperSize, exhibitions: library.exhibitions }, task),
        });
      }),
  };
}
