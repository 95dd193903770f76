import { Refusal } from '../../domain/records/changes';
import type { Work } from '../../domain/work';
import { MAX_COLUMNS } from './pointing';
import { type Cell, MAX_ROWS, type OnRow, type Table, textOf, TOO_MANY_ROWS, TOP_ROWS } from './table';

export const ERROR_CELL = '#ERROR';
const TOO_FAR = 'This row has cells only beyond the first 2,000 columns, which are all that is read.';
/** Empty cells cost nothing in a file, so without a limit a small one could take minutes. */
const MAX_EMPTY_CELLS = 50_000_000;

/** Gathers one pass over a sheet's cells into rows. Empty rows are left out, and so are columns past the limit. */
export class RowBuilder {
  private readonly onRow: OnRow;
  private cells: Cell[] = [];
  private far: Cell | null = null;
  private rowCount = 0;
  private emptyCount = 0;

  constructor(onRow: OnRow) {
    this.onRow = onRow;
  }

  add(place: number, cell: Cell): void {
    if (cell === '') return;
    if (place >= MAX_COLUMNS) {
      if (textOf(cell)) this.far = cell;
      return;
    }
    const { cells } = this;
    if (place > cells.length) this.emptyCount += place - cells.length;
    while (cells.length < place) cells.push('');
    cells[place] = cell;
  }

  end(row: number): void {
    const { cells, far } = this;
    if (!cells.length && !far) return;
    if (++this.rowCount > MAX_ROWS + TOP_ROWS) throw new Refusal(TOO_MANY_ROWS);
    if (this.emptyCount > MAX_EMPTY_CELLS)
      throw new Refusal('This sheet has cells far to the right of its table. Delete those columns, and save it again.');
    this.cells = [];
    this.far = null;
    if (cells.length) this.onRow(cells, row);
    else this.onRow([far!], row, TOO_FAR);
  }
}

/** Reads no further than the first rows. */
export function* sheetTable(sheet: string, hidden: boolean, rows: Table['rows']): Work<Table> {
  const top: (readonly Cell[])[] = [];
  const work = rows((cells, row, fault) => {
    while (top.length < Math.min(row, TOP_ROWS)) top.push(top.length === row - 1 && !fault ? cells : []);
  });
  while (top.length < TOP_ROWS) {
    const step = work.next();
    if (step.done) break;
    yield step.value;
  }
  return { sheet, hidden, separator: null, top, rows };
}

/** What is left of the memory in which a workbook's sheets may keep their rows, in bytes. */
export interface Room {
  left: number;
}

const BYTES_PER_CELL = 40;

/** Keeps the rows of the first whole pass for later ones, where there is room. `size` bounds the length of their texts. */
export function keeping(rows: Table['rows'], size: number, room: Room): Table['rows'] {
  let kept: Parameters<OnRow>[] | null = null;
  return function* (onRow) {
    if (kept) {
      for (let index = 0, cells = 0; index < kept.length; index++) {
        const row = kept[index]!;
        onRow(...row);
        if ((cells += row[0].length + 1) < 2000) continue;
        cells = 0;
        yield index / kept.length;
      }
      return;
    }
    const seen: Parameters<OnRow>[] = [];
    let cost = size;
    yield* rows((cells, row, fault) => {
      cost += (cells.length + 2) * BYTES_PER_CELL;
      if (cost <= room.left) seen.push([cells, row, fault]);
      else seen.length = 0;
      onRow(cells, row, fault);
    });
    if (kept || cost > room.left) return;
    room.left -= cost;
    kept = seen;
  };
}
