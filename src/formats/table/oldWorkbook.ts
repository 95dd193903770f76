import { type CellObject, read, type WorkBook } from '@e965/xlsx';
import { zipSync } from 'fflate';
import { stage, type Work } from '../../domain/work';
import { damaged, type Part, unpack } from './archive';
import { type NumberFormat, numberFormat } from './numberFormats';
import { ERROR_CELL, RowBuilder, sheetTable } from './sheet';
import type { Cell, Table } from './table';

// The formats .xls, .xlsb and .ods, which SheetJS reads in one step.

/** SheetJS's own unpacking never ends on some damaged archives, and does not stop at the sizes that they declare. */
function* repacked(parts: readonly Part[]): Work<Uint8Array> {
  const files: Record<string, Uint8Array> = {};
  for (const [index, part] of parts.entries()) {
    const whole = (files[part.name] = new Uint8Array(part.size));
    let at = 0;
    const copy = unpack(part, piece => {
      whole.set(piece, at);
      at += piece.length;
    });
    yield* stage(copy, index / parts.length, (index + 1) / parts.length);
  }
  return zipSync(files, { level: 0 });
}

function parsed(bytes: Uint8Array): WorkBook {
  try {
    return read(bytes, { type: 'array', dense: true, cellNF: true, cellText: false, cellHTML: false });
  } catch {
    throw damaged();
  }
}

export function* oldWorkbookTables(bytes: Uint8Array, parts: readonly Part[] | null): Work<Table[]> {
  const book = parsed(parts ? yield* stage(repacked(parts), 0, 0.5) : bytes);
  const date1904 = Boolean(book.Workbook?.WBProps?.date1904);
  const formats = new Map<string, NumberFormat>();

  function cellOf(cell: CellObject | undefined): Cell {
    if (!cell) return '';
    if (cell.t === 'e') return ERROR_CELL;
    if (cell.v === undefined || cell.t === 'z') return cell.f ? `=${cell.f}` : '';
    if (typeof cell.v === 'boolean') return cell.v ? 'TRUE' : 'FALSE';
    if (typeof cell.v !== 'number') return String(cell.v);
    const pattern = String(cell.z ?? '');
    if (!formats.has(pattern)) formats.set(pattern, numberFormat(pattern, date1904));
    return formats.get(pattern)!(cell.v);
  }

  const tables: Table[] = [];
  for (const [index, name] of book.SheetNames.entries()) {
    const data: (CellObject[] | undefined)[] = book.Sheets[name]?.['!data'] ?? [];
    const table = sheetTable(name, Boolean(book.Workbook?.Sheets?.[index]?.Hidden), function* (onRow) {
      const builder = new RowBuilder(onRow);
      // The arrays are sparse, so their keys are far fewer than their length.
      const rows = Object.keys(data).map(Number);
      for (const [done, row] of rows.entries()) {
        const cells = data[row] ?? [];
        for (const place of Object.keys(cells).map(Number)) builder.add(place, cellOf(cells[place]));
        builder.end(row + 1);
        if (done % 200 === 0) yield done / rows.length;
      }
    });
    tables.push(yield* stage(table, 1, 1));
  }
  return tables;
}
