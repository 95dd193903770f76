import { Refusal } from '../../domain/records/changes';
import { finish } from '../../domain/work';
import { damaged, partsOf } from './archive';
import { delimitedTable } from './delimited';
import { NOT_A_TABLE, type Run, type Table } from './table';
import { decoded, encodingOf, tellingBytes } from './text';

const MAX_BYTES = 50 * 1024 * 1024;
const SAMPLE_BYTES = 4096;
const OPENING = 'Opening the file';
const ZIP = [0x50, 0x4b, 0x03, 0x04];
const OLD_EXCEL = [0xd0, 0xcf, 0x11, 0xe0];

/** For use before the file is read. */
export function checkFileSize(size: number): void {
  if (size > MAX_BYTES)
    throw new Refusal('This file is larger than 50 MB, which is the limit. Split it into smaller files.');
}

async function sheetsOf(bytes: Uint8Array, zipped: boolean, run: Run): Promise<Table[]> {
  const parts = zipped ? await run(partsOf(bytes), OPENING) : null;
  const sheets =
    (parts && (await run((await import('./workbook')).workbookTables(parts), OPENING))) ??
    (await run((await import('./oldWorkbook')).oldWorkbookTables(bytes, parts), OPENING));
  if (!sheets.length) throw damaged();
  return [...sheets.filter(({ hidden }) => !hidden), ...sheets.filter(({ hidden }) => hidden)];
}

/**
 * The sheets of a workbook, with hidden ones last, or the one table of a text file. `isKnown` marks the cells that show
 * the right separator. Damage further down a sheet is refused when its rows are read.
 */
export async function openTables(
  bytes: Uint8Array,
  isKnown: (text: string) => boolean,
  run: Run = finish,
): Promise<Table[]> {
  checkFileSize(bytes.length);
  const startsWith = (magic: number[]): boolean => magic.every((byte, index) => bytes[index] === byte);
  if (startsWith(ZIP) || startsWith(OLD_EXCEL)) return sheetsOf(bytes, startsWith(ZIP), run);
  const text = decoded(bytes, await encodingOf(await run(tellingBytes(bytes), OPENING)));
  // eslint-disable-next-line no-control-regex -- control characters are what mark a binary file
  if (/^\s*(%PDF|<[!?a-z]|\{\s*"|\[\s*[{[])|[\x01-\x08]/i.test(text.slice(0, SAMPLE_BYTES)))
    throw new Refusal(NOT_A_TABLE);
  if (!/\S/.test(text)) throw new Refusal('This file is empty.');
  return [await run(delimitedTable(text, isKnown), OPENING)];
}
