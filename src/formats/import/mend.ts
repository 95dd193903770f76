import { attempt, Refusal } from '../../domain/records/changes';
import type { FieldKind } from '../../domain/records/field';
import { type ExportCell, exportCell } from '../export/ledgerRows';
import { LONGEST_CELL, type Sheet } from '../export/workbook';
import { type Cell, textOf } from '../table/table';
import { DETAIL_PREFIX, inFootCandles, type LedgerColumn } from './columns';
import { columnsFor, detailName, type Mapping, TABLE_KINDS, unusedPlaces } from './mapping';
import { cellAt, cellReader } from './rows';
import type { Scalars } from './values';

// Rows with problems as a sheet that imports as it stands: under our own headings, with the values as they were read.

const FIGURES: readonly FieldKind[] = ['lux', 'hours', 'dose', 'exactDose', 'count'];

export interface BadRow {
  readonly cells: readonly Cell[];
  readonly messages: readonly string[];
  /** Its cells may stand under the wrong headings. */
  readonly shifted: boolean;
}

const asWritten = (cell: Cell | undefined): string => textOf(cell).slice(0, LONGEST_CELL);

function trueValue(mapping: Mapping, column: LedgerColumn, scalars: Scalars): (row: BadRow) => ExportCell {
  const read = cellReader(mapping, column, scalars);
  return ({ cells, shifted }) => {
    const cell = cellAt(cells, mapping.sources.get(column)!);
    const text = asWritten(cell);
    const value = text ? attempt(() => read(cell)) : null;
    // Without its number the row stays a problem until it has been mended.
    if (column === columnsFor(mapping)[0] && (shifted || value instanceof Refusal)) return null;
    if (shifted || value instanceof Refusal || text.length === LONGEST_CELL) return text;
    const figure = FIGURES.includes(column.kind)
      ? typeof cell === 'object'
        ? cell.number
        : scalars.number(text)
      : null;
    return figure ?? exportCell(column, value);
  };
}

export function sheetToMend(mapping: Mapping, scalars: Scalars, rows: readonly BadRow[], number: number): Sheet {
  const { headings, sources, details } = mapping;
  const copy = (heading: string, place: number): [string, (row: BadRow) => ExportCell] => [
    heading,
    ({ cells }) => asWritten(cells[place]),
  ];
  const columns: [heading: string, cell: (row: BadRow) => ExportCell][] = [
    [
      'Problem',
      ({ messages, cells, shifted }) =>
        asWritten([...messages, shifted ? `The row read: ${cells.map(textOf).join(' | ')}` : ''].join(' ')),
    ],
    ...columnsFor(mapping).flatMap((column): typeof columns => {
      const source = sources.get(column);
      const unit =
        column.kind === 'lux' && typeof source === 'number' && inFootCandles(headings[source]!) ? ' (fc)' : '';
      return source === undefined ? [] : [[column.heading + unit, trueValue(mapping, column, scalars)]];
    }),
    ...details.map(place => copy(DETAIL_PREFIX + detailName(mapping, place), place)),
    ...unusedPlaces(mapping).map(place => copy(`Not used: ${headings[place]}`, place)),
  ];
  return {
    name: `${TABLE_KINDS[mapping.holds]}${number > 1 ? ` ${number}` : ''}`,
    header: columns.map(([heading]) => heading),
    rows: rows.map(row => columns.map(([, cell]) => cell(row))),
  };
}
