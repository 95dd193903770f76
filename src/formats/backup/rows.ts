import { type Day, fromIso, toIso } from '../../domain/day';
import type { ExtraLight, Room, Week } from '../../domain/records/light';
import type { DayDose, RecordTypes, TableName } from '../../domain/records/records';

/** Records as rows of plain values with readable dates. The database and the backup file both hold these rows. */

export type Cell = string | number | null | Cell[];
export type Row = Cell[];

const same = (value: unknown): unknown => value;
const readDay = (cell: unknown): Day => fromIso(String(cell)) ?? NaN;

const CODECS = {
  text: [same, same],
  id: [same, same],
  count: [same, same],
  lux: [same, same],
  hours: [same, same],
  dose: [same, same],
  weekdays: [same, same],
  weekHours: [same, same],
  ids: [same, same],
  flag: [Number, (cell: unknown) => cell === 1],
  day: [toIso, readDay],
  days: [(days: Day[]) => days.map(toIso), (cells: string[]) => cells.map(readDay)],
  extras: [
    (extras: ExtraLight[]) => extras.map(({ day, lux, hours }) => [toIso(day), lux, hours]),
    (cells: Row[]) => cells.map(([day, lux, hours]) => ({ day: readDay(day), lux, hours })),
  ],
  dayDoses: [
    (doses: DayDose[]) => doses.map(({ day, dose }) => [toIso(day), dose]),
    (cells: Row[]) => cells.map(([day, dose]) => ({ day: readDay(day), dose })),
  ],
} as const;

export type CellKind = keyof typeof CODECS;
type Kinds<T> = Record<keyof T, CellKind>;

const WEEK: Kinds<Week> = {
  openWeekdays: 'weekdays',
  displayHours: 'hours',
  hoursByWeekday: 'weekHours',
  holidays: 'days',
};
const ROOM: Kinds<Room> = {
  ...WEEK,
  backgroundLux: 'lux',
  serviceLux: 'lux',
  serviceHours: 'weekHours',
  daylightLux: 'lux',
  daylightHours: 'hours',
  extraLight: 'extras',
};

const FIELDS: { [T in TableName]: Kinds<RecordTypes[T]> } = {
  settings: { id: 'id', dateFormat: 'text', lightUnit: 'text', paperSize: 'text' },
  policies: {
    id: 'id',
    name: 'text',
    approvedBy: 'text',
    periodAllowance: 'dose',
    periodMonths: 'count',
    maxLux: 'lux',
    rollingYears: 'count',
    rollingDose: 'dose',
    rollingDays: 'count',
    restDays: 'count',
    lifetimeDose: 'dose',
  },
  weekPatterns: { id: 'id', name: 'text', ...WEEK },
  exhibitions: {
    id: 'id',
    name: 'text',
    place: 'text',
    start: 'day',
    end: 'day',
    ...ROOM,
    createdAt: 'text',
    updatedAt: 'text',
  },
  loggerImports: { id: 'id', fileName: 'text', column: 'text', importedAt: 'text', readings: 'text' },
  objects: {
    id: 'id',
    accessionNo: 'text',
    title: 'text',
    location: 'text',
    notes: 'text',
    policyId: 'id',
    isSample: 'flag',
    createdAt: 'text',
    updatedAt: 'text',
  },
  periods: {
    id: 'id',
    objectId: 'id',
    label: 'text',
    start: 'day',
    end: 'day',
    allowance: 'dose',
    prior: 'dose',
    priorCarriedOver: 'flag',
    priorEnteredOn: 'day',
    approvedBy: 'text',
    createdAt: 'text',
  },
  entries: {
    id: 'id',
    objectId: 'id',
    periodId: 'id',
    sequence: 'count',
    status: 'text',
    start: 'day',
    end: 'day',
    displayLux: 'lux',
    ...ROOM,
    measuredTotal: 'dose',
    loggerImportIds: 'ids',
    confirmedLowDays: 'days',
    importedLoggerDays: 'dayDoses',
    readOn: 'day',
    readBy: 'text',
    meter: 'text',
    note: 'text',
    exhibitionId: 'id',
    spot: 'text',
    loggedAt: 'text',
    updatedAt: 'text',
  },
};

const RENAMED: Readonly<Record<string, string>> = {
  periods: 'budget_periods',
  entries: 'exposure_entries',
  start: 'start_date',
  end: 'end_date',
  column: 'light_column',
};

function sqlName(name: string): string {
  return RENAMED[name] ?? name.replace(/[A-Z]/g, capital => `_${capital.toLowerCase()}`);
}

export interface Column {
  readonly field: string;
  readonly name: string;
  readonly kind: CellKind;
  readonly encode: (value: unknown) => Cell;
  readonly decode: (cell: Cell) => unknown;
}

export interface TableShape {
  readonly name: string;
  readonly columns: readonly Column[];
}

function shapeOf(table: TableName): TableShape {
  const columns = Object.entries<CellKind>(FIELDS[table]).map(([field, kind]) => {
    const [encode, decode] = CODECS[kind] as readonly [Column['encode'], Column['decode']];
    return { field, name: sqlName(field), kind, encode, decode };
  });
  return { name: sqlName(table), columns };
}

/** Parents come before the tables that point to them. */
export const TABLE_NAMES = Object.keys(FIELDS) as TableName[];
export const TABLES = Object.fromEntries(TABLE_NAMES.map(table => [table, shapeOf(table)])) as Record<
  TableName,
  TableShape
>;

export function cellOf(record: object, { field, encode }: Column): Cell {
  const value = (record as Record<string, unknown>)[field];
  return value === null ? null : encode(value);
}

export function toRow<T extends TableName>(table: T, record: RecordTypes[T]): Row {
  return TABLES[table].columns.map(column => cellOf(record, column));
}

export function fromRow<T extends TableName>(table: T, row: Row): RecordTypes[T] {
  const { columns } = TABLES[table];
  const fields: [string, unknown][] = columns.map(({ field, decode }, index) => [
    field,
    row[index] === null ? null : decode(row[index]!),
  ]);
  return Object.fromEntries(fields) as unknown as RecordTypes[T];
}
