import { type Day, fromIso, NO_END, toIso } from '../day';
import { type FieldKind, type Fields, makerOf } from './field';
import type { ExtraLight } from './light';
import type { LightReading } from './reading';
import { RECORDS, type RecordTypes, TABLE_NAMES, type TableName } from './records';
import type { Season } from './seasons';
import type { DayDose, Detail } from './values';

/** Records as rows of plain values with readable dates. The database, the history and a backup all hold these. */

export type StoredCell = string | number | null | StoredCell[];
export type StoredRow = StoredCell[];

export interface StoredColumn {
  readonly field: string;
  readonly name: string;
  /** SQLite holds it as JSON text. */
  readonly isList: boolean;
  readonly encode: (value: unknown) => StoredCell;
  readonly decode: (cell: StoredCell) => unknown;
}

type Codec = readonly [encode: (value: never) => unknown, decode: (cell: never) => unknown, isList?: true];

const same = (value: unknown): unknown => value;
const readDay = (cell: unknown): Day => fromIso(String(cell)) ?? NaN;
const PLAIN: Codec = [same, same];
const LIST: Codec = [same, same, true];

const CODECS: Record<FieldKind, Codec> = {
  text: PLAIN,
  count: PLAIN,
  status: PLAIN,
  lux: PLAIN,
  hours: PLAIN,
  dose: PLAIN,
  exactDose: PLAIN,
  weekdays: PLAIN,
  ownHours: LIST,
  serviceHours: LIST,
  names: LIST,
  flag: [Number, (cell: unknown) => cell === 1],
  day: [
    (day: Day | null) => (day === null ? null : toIso(day)),
    (cell: unknown) => (cell === null ? null : readDay(cell)),
  ],
  lastDay: [
    (day: Day) => (day === NO_END ? null : toIso(day)),
    (cell: unknown) => (cell === null ? NO_END : readDay(cell)),
  ],
  days: [(days: Day[]) => days.map(toIso), (cells: string[]) => cells.map(readDay), true],
  extras: [
    (extras: ExtraLight[]) => extras.map(({ day, lux, hours }) => [toIso(day), lux, hours]),
    (cells: StoredRow[]) => cells.map(([day, lux, hours]) => ({ day: readDay(day), lux, hours })),
    true,
  ],
  seasons: [
    (seasons: Season[]) =>
      seasons.map(({ from, to, week }) => (week ? [from, to, week.openWeekdays, week.displayHours] : [from, to])),
    (cells: StoredRow[]) =>
      cells.map(([from, to, openWeekdays, displayHours]) => ({
        from,
        to,
        week: openWeekdays === undefined ? null : { openWeekdays, displayHours },
      })),
    true,
  ],
  readings: [
    (readings: LightReading[]) =>
      readings.map(({ day, lux, readBy, meter, spotCheck, plannedLux }) => [
        toIso(day),
        lux,
        readBy,
        meter,
        Number(spotCheck),
        ...(plannedLux === undefined ? [] : [plannedLux]),
      ]),
    (cells: StoredRow[]) =>
      cells.map(([day, lux, readBy, meter, spotCheck, plannedLux]) => ({
        day: readDay(day),
        lux,
        readBy,
        meter,
        spotCheck: spotCheck === 1,
        ...(plannedLux !== undefined && { plannedLux }),
      })),
    true,
  ],
  details: [
    (details: Detail[]) => details.map(({ name, value }) => [name, value]),
    (cells: StoredRow[]) => cells.map(([name, value]) => ({ name, value })),
    true,
  ],
  dayDoses: [
    (doses: DayDose[]) => doses.map(({ day, dose }) => [toIso(day), dose]),
    (cells: StoredRow[]) => cells.map(([day, dose]) => ({ day: readDay(day), dose })),
    true,
  ],
};

const RENAMED: Readonly<Record<string, string>> = {
  periods: 'budget_periods',
  entries: 'exposure_entries',
  start: 'start_date',
  end: 'end_date',
  column: 'light_column',
};

function storedName(name: string): string {
  return RENAMED[name] ?? name.replace(/[A-Z]/g, capital => `_${capital.toLowerCase()}`);
}

function columnsOf(fields: Fields): StoredColumn[] {
  return Object.entries(fields).map(([name, { kind }]) => {
    const [encode, decode, isList = false] = CODECS[kind];
    return { field: name, name: storedName(name), isList, encode, decode } as StoredColumn;
  });
}

export const STORED = Object.fromEntries(
  TABLE_NAMES.map(table => [table, { name: storedName(table), columns: columnsOf(RECORDS[table]) }]),
) as Record<TableName, { name: string; columns: StoredColumn[] }>;

export function storedCell(record: object, column: StoredColumn): StoredCell {
  return column.encode((record as Record<string, unknown>)[column.field]);
}

export function fromCell(kind: FieldKind, cell: StoredCell): unknown {
  return CODECS[kind][1](cell as never);
}

export function toRow<T extends TableName>(table: T, record: RecordTypes[T]): StoredRow {
  return STORED[table].columns.map(column => storedCell(record, column));
}

/** Reads rows whose cells stand in the order of `names`. A field that has no column gets its blank. */
export function recordReader<T extends TableName>(
  table: T,
  names: readonly string[],
): (row: StoredRow) => RecordTypes[T] {
  const make = makerOf<Fields>(RECORDS[table]);
  const columns = names.map(name => STORED[table].columns.find(column => column.name === name));
  return row => {
    const record: Record<string, unknown> = make({}, {});
    columns.forEach((column, place) => column && (record[column.field] = column.decode(row[place] as StoredCell)));
    return record as RecordTypes[T];
  };
}
