import type { Day } from '../../domain/day';
import { attempt, Refusal } from '../../domain/records/changes';
import type { FieldKind } from '../../domain/records/field';
import { chunks, type Work } from '../../domain/work';
import { type DateReading, settleDates } from '../table/dates';
import { looksLikeNumber, readNumber, settleDecimal } from '../table/numbers';
import { type Answers, type Cell, isBlank, overrun, type Problem, textOf } from '../table/table';
import { type Group, inFootCandles, type LedgerColumn, LEVEL_COLUMN, READ_ON_COLUMN } from './columns';
import { columnsFor, detailName, type Mapping, type Source } from './mapping';
import { readValue, type Scalars } from './values';

/** The fields that one row gives for each record. A blank cell gives none. */
export type RowValues = Partial<Record<Group, Record<string, unknown>>>;

export interface Survey {
  readonly scalars: Scalars;
  readonly dates: DateReading;
  readonly accessionNos: readonly string[];
}

const WORDS_ONLY: readonly FieldKind[] = ['text', 'status', 'weekdays', 'flag'];
const TOTAL_ROW = /^(grand |sub)?totals?:?$/i;

/** Empty, or only a rule of dashes or the like. */
function isDecoration(cells: readonly Cell[]): boolean {
  return cells.every(cell => /^[-=_*`~—]*$/.test(textOf(cell)));
}

export function cellAt(cells: readonly Cell[], source: Source): Cell {
  return typeof source === 'number' ? (cells[source] ?? '') : source;
}

function isTotals(cells: readonly Cell[]): boolean {
  return (
    TOTAL_ROW.test(textOf(cells[0])) && cells.slice(1).every(cell => !textOf(cell) || looksLikeNumber(textOf(cell)))
  );
}

/**
 * The rows under the header, without repeats of it, rules, lines of totals and readings that were not taken. `onOther`
 * hears of each one left out.
 */
export function dataRows(
  { table, headerRow, headings, sources, blankDate }: Mapping,
  onRow: (cells: readonly Cell[], row: number, fault: string | null) => void,
  onOther?: () => void,
): Work<void> {
  const repeatsHeader = (cells: readonly Cell[]): boolean =>
    headings.every((heading, index) => textOf(cells[index]) === heading) && isBlank(cells.slice(headings.length));
  const [level, date] = [sources.get(LEVEL_COLUMN), sources.get(READ_ON_COLUMN)];
  const isUnread = (cells: readonly Cell[]): boolean =>
    typeof level === 'number' && /^[-–—]?$/.test(textOf(cells[level]));
  const dated = (cells: readonly Cell[]): readonly Cell[] =>
    blankDate && typeof date === 'number' && !textOf(cells[date])
      ? Array.from({ length: Math.max(cells.length, date + 1) }, (_, place) =>
          place === date ? blankDate : (cells[place] ?? ''),
        )
      : cells;
  return table.rows((cells, row, fault) => {
    const flaw = fault ?? (table.separator && overrun(cells, headings.length));
    const isOther = (): boolean =>
      isDecoration(cells) || isTotals(cells) || repeatsHeader(cells) || (!flaw && isUnread(cells));
    if (row > headerRow && (fault || !isOther())) onRow(dated(cells), row, flaw);
    else if (!isBlank(cells)) onOther?.();
  });
}

/** Reads one column's cells. Dates, levels and weekdays repeat, so each spelling is read once and its value shared. */
export function cellReader(mapping: Mapping, column: LedgerColumn, scalars: Scalars): (cell: Cell) => unknown {
  const source = mapping.sources.get(column);
  const options = {
    footCandles: typeof source === 'number' && inFootCandles(mapping.headings[source]!),
    escaped: mapping.table.separator !== null,
    unit: (['days', 'months', 'years'] as const).find(unit => column.heading.endsWith(unit)),
  };
  const known = new Map<Cell, unknown>();
  return cell => {
    if (column.field === 'accessionNo' && typeof cell === 'object' && cell.number === null) {
      throw new Refusal(
        `the spreadsheet has turned this number into the date ${cell.text}. Format the column as text and type it again`,
      );
    }
    if (column.kind === 'text' || typeof cell !== 'string') return readValue(column.kind, cell, scalars, options);
    let value = known.get(cell);
    if (value === undefined) known.set(cell, (value = readValue(column.kind, cell, scalars, options)));
    return value;
  };
}

export function rowReader(
  mapping: Mapping,
  scalars: Scalars,
): (cells: readonly Cell[], problems: Problem[]) => RowValues {
  const columns = columnsFor(mapping).flatMap(column => {
    const source = mapping.sources.get(column);
    return source === undefined ? [] : { column, source, read: cellReader(mapping, column, scalars) };
  });
  const groups = [...new Set(columns.map(({ column }) => column.group))].map(group => {
    const own = columns.filter(({ column }) => column.group === group);
    return { group, own, places: own.map(({ source }) => source).filter(source => typeof source === 'number') };
  });
  const details = mapping.details.map(place => ({ place, name: detailName(mapping, place) }));
  const asText = { footCandles: false, escaped: mapping.table.separator !== null };
  return (cells, problems) => {
    const values: RowValues = {};
    for (const { group, own, places } of groups) {
      // A row may stop after its object or its period.
      if ((group === 'period' || group === 'entry') && places.length && places.every(place => !textOf(cells[place])))
        continue;
      const fields: Record<string, unknown> = (values[group] = {});
      for (const { column, source, read } of own) {
        const cell = cellAt(cells, source);
        try {
          if (textOf(cell)) fields[column.field] = read(cell);
          else if (column.required) throw new Refusal('this cell is empty');
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          problems.push({
            column: typeof source === 'number' ? mapping.headings[source] : column.heading,
            message: `${column.heading}: ${error.message}.`,
          });
        }
      }
    }
    if (details.length && values.object) {
      values.object.details = details.flatMap(({ place, name }) =>
        textOf(cells[place]) ? { name, value: readValue('text', cells[place]!, scalars, asText) } : [],
      );
    }
    return values;
  };
}

/** A first pass, which settles the date order and decimal mark by all the rows. It throws a question if they cannot. */
export function* survey(mapping: Mapping, answers: Answers, today: Day): Work<Survey> {
  const dateTexts = new Set<string>();
  const numberTexts = new Set<string>();
  const accessionNos = new Set<string>();
  const collector = {
    date: (text: string) => dateTexts.add(text).size,
    number: (text: string) => numberTexts.add(text).size,
  };
  const columns = [...mapping.sources]
    .filter(([{ kind, field }]) => field === 'accessionNo' || !WORDS_ONLY.includes(kind))
    .map(([column, source]) => ({ column, source, cells: new Set<Cell>() }));
  yield* dataRows(mapping, (row, _, fault) => {
    if (!fault) for (const { source, cells } of columns) cells.add(cellAt(row, source));
  });
  for (const { column, cells } of columns) {
    const read = cellReader(mapping, column, collector);
    for (const page of chunks([...cells], 2000)) {
      for (const cell of page) {
        const value = textOf(cell) && attempt(() => read(cell));
        if (column.field === 'accessionNo' && value && typeof value === 'string') accessionNos.add(value);
      }
      yield 1;
    }
  }
  const dates = settleDates(dateTexts, today, answers.dateOrder);
  const mark = settleDecimal(numberTexts, mapping.table.separator, answers.decimal, true);
  return {
    dates,
    accessionNos: [...accessionNos],
    scalars: { date: text => dates.get(text) ?? null, number: (text, unit) => readNumber(text, mark, unit) },
  };
}
