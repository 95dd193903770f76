import { legacyHookDecode } from '@exodus/bytes/encoding-browser.js';
import { detect } from 'chardet';
import { Refusal } from '../../domain/records/changes';
import { finish } from '../../domain/work';
import { delimitedTable } from './delimited';
import { NOT_A_TABLE, type Run, type Table } from './table';

const MAX_BYTES = 50 * 1024 * 1024;
const SAMPLE_BYTES = 4096;
const ZIP = [0x50, 0x4b, 0x03, 0x04];
const OLD_EXCEL = [0xd0, 0xcf, 0x11, 0xe0];

/** For use before the file is read. */
export function checkFileSize(size: number): void {
  if (size > MAX_BYTES)
    throw new Refusal('This file is larger than 50 MB, which is the limit. Split it into smaller files.');
}

/** Naming an encoding is slow, so it sees only the text around the first byte that could tell. */
function decode(bytes: Uint8Array): string {
  let first = 0;
  while (first < bytes.length && bytes[first]! < 0x80) first += 1;
  const sample = bytes.subarray(Math.max(0, first - 64), first + SAMPLE_BYTES);
  return legacyHookDecode(bytes, first === bytes.length ? 'utf-8' : (detect(sample) ?? 'utf-8'));
}

/** The sheets of a workbook, or the one table of a text file. `isKnown` marks the cells that show the right separator. */
export async function openTables(
  bytes: Uint8Array,
  isKnown: (text: string) => boolean,
  _run: Run = finish,
): Promise<Table[]> {
  checkFileSize(bytes.length);
  const startsWith = (magic: number[]): boolean => magic.every((byte, index) => bytes[index] === byte);
  const workbooks = startsWith(ZIP) || startsWith(OLD_EXCEL) ? await import('./workbook') : null;
  try {
    if (workbooks) return workbooks.workbookTables(bytes, startsWith(ZIP));
    const text = decode(bytes);
    // eslint-disable-next-line no-control-regex -- control characters are what mark a binary file
    if (/^\s*(%PDF|<[!?a-z]|\{\s*"|\[\s*[{[])|[\0-\x08]/i.test(text.slice(0, SAMPLE_BYTES)))
      throw new Refusal(NOT_A_TABLE);
    if (!/\S/.test(text)) throw new Refusal('This file is empty.');
    return [delimitedTable(text, isKnown)];
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : new Refusal(`${NOT_A_TABLE} If it is a workbook, it is damaged or has a password.`);
  }
}
