import { type CellObject, utils, write } from '@e965/xlsx';
import { Refusal } from '../../domain/changes';
import { toIso } from '../../domain/day';
import type { ExportCell, ExportRow } from './ledgerRows';

const SERIAL_OF_1970 = 25_569;
/** Excel counts a 29 February 1900 that never was, and has no dates before that year. */
const FIRST_SOUND_SERIAL = 61;
const LONGEST_CELL = 32_767;

function cellOf(cell: ExportCell): CellObject | undefined {
  if (cell === null || cell === '') return undefined;
  if (typeof cell === 'number') return { t: 'n', v: cell };
  if (typeof cell === 'string') {
    if (cell.length > LONGEST_CELL)
      throw new Refusal('One cell would be longer than a workbook allows. Export as CSV instead.');
    // In a workbook `_x0041_` stands for a character, unless its first underscore is written that way itself.
    return { t: 's', v: cell.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_'), z: '@' };
  }
  const serial = cell.day + SERIAL_OF_1970;
  return serial < FIRST_SOUND_SERIAL ? cellOf(toIso(cell.day)) : { t: 'n', v: serial, z: 'yyyy-mm-dd' };
}

/** Text stays text, even when it is edited later, and dates and numbers are real ones. Each sheet starts with its header. */
export function workbookBytes(sheets: Readonly<Record<string, readonly ExportRow[]>>): Uint8Array {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    const header = rows[0]!;
    const sheet = {
      '!data': rows.map(row => row.map(cellOf)) as CellObject[][],
      '!ref': utils.encode_range({ r: 0, c: 0 }, { r: rows.length - 1, c: header.length - 1 }),
      '!cols': header.map(heading => ({ wch: heading === 'Title' ? 36 : Math.max(12, String(heading).length + 2) })),
    };
    utils.book_append_sheet(book, sheet, name);
  }
  return new Uint8Array(write(book, { type: 'array', bookType: 'xlsx', compression: true, bookSST: true }));
}
