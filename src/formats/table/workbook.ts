import { type CellObject, read, SSF } from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';
import { Refusal } from '../../domain/records/changes';
import { MAX_ROWS, type Cell, NOT_A_TABLE, type Table, TOO_MANY_ROWS, TOP_ROWS } from './table';

const MAX_UNPACKED_BYTES = 250 * 1024 * 1024;

/** Reads only the archive's list of contents. */
function checkUnpackedSize(bytes: Uint8Array): void {
  let total = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      total += originalSize;
      return false;
    },
  });
  if (total > MAX_UNPACKED_BYTES)
    throw new Refusal('This workbook unpacks to more than 250 MB, which is the limit. Split it into smaller files.');
}

/** Under two days is a time of day or a length of time, such as 7:30 or 24:00. */
function dateText(serial: number, date1904: boolean): string {
  const rounded = Math.round(serial * 86_400) / 86_400;
  if (serial < 2) return SSF.format('[hh]:mm:ss', rounded);
  return SSF.format(Number.isInteger(rounded) ? 'yyyy-mm-dd' : 'yyyy-mm-dd hh:mm:ss', rounded, { date1904 });
}

function cellOf(cell: CellObject | undefined, date1904: boolean): Cell {
  if (!cell) return '';
  if (cell.t === 'e') return '#ERROR';
  if (cell.v === undefined || cell.t === 'z') return cell.f ? `=${cell.f}` : '';
  if (typeof cell.v !== 'number') return String(cell.v);
  if (!cell.z || cell.z === 'General') return { text: String(cell.v), number: cell.v };
  return SSF.is_date(cell.z)
    ? { text: dateText(cell.v, date1904), number: null }
    : { text: SSF.format(cell.z, cell.v), number: cell.v };
}

export function workbookTables(bytes: Uint8Array, zipped: boolean): Table[] {
  if (zipped) checkUnpackedSize(bytes);
  // SheetJS's own unpacking never ends on some damaged archives, and does not stop at the sizes that they declare.
  const unpacked = zipped ? zipSync(unzipSync(bytes), { level: 0 }) : bytes;
  const book = read(unpacked, {
    type: 'array',
    dense: true,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    sheetRows: MAX_ROWS + TOP_ROWS + 1,
  });
  const date1904 = Boolean(book.Workbook?.WBProps?.date1904);
  const shown = book.SheetNames.filter((_, index) => !book.Workbook?.Sheets?.[index]?.Hidden);
  if (!shown.length) throw new Refusal(NOT_A_TABLE);
  return shown.map(sheet => {
    const data: (CellObject[] | undefined)[] = book.Sheets[sheet]?.['!data'] ?? [];
    if (data.length > MAX_ROWS + TOP_ROWS) throw new Refusal(TOO_MANY_ROWS);
    const cellsAt = (index: number): Cell[] => Array.from(data[index] ?? [], cell => cellOf(cell, date1904));
    return {
      sheet,
      separator: null,
      top: Array.from({ length: Math.min(TOP_ROWS, data.length) }, (_, index) => cellsAt(index)),
      *rows(onRow) {
        for (let index = 0; index < data.length; index++) {
          onRow(cellsAt(index), index + 1);
          if (index % 200 === 0) yield index / data.length;
        }
      },
    };
  });
}
