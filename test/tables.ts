import { WorkbookWriter } from '../src/formats/export/workbook';
import { finish } from '../src/domain/work';
import { importTables, openImport } from '../src/formats/import/importTables';
import { changesOf } from '../src/formats/import/mergeTables';
import { openLoggerTables, readLogger } from '../src/formats/logger/readLogger';
import { aContext, TODAY } from './builders';

const bytesOf = content => (typeof content === 'string' ? new TextEncoder().encode(content) : content);

export async function importFile(content, { ledgers = [], policies = [], answers = {}, ...choices } = {}) {
  const merge = await importTables(
    { mappings: await openImport(bytesOf(content), answers), answers, ...choices },
    { policies, ledgersFor: async () => ledgers, context: aContext(), run: finish },
  );
  return { ...merge, ledgers: merge.edits.map(({ after }) => after), changes: finish(changesOf(merge, policies)) };
}

export async function loggerOf(content, answers = {}) {
  return finish(readLogger(await openLoggerTables(bytesOf(content), TODAY), answers, TODAY));
}

/** `sheets` gives the rows of each by its name, the header first. */
export function workbookOf(sheets) {
  const book = new WorkbookWriter();
  const pieces = Object.entries(sheets).flatMap(([name, [header, ...rows]]) => [
    book.startSheet(name, header),
    book.addRows(rows),
  ]);
  return Buffer.concat([...pieces, book.end()].flat());
}
