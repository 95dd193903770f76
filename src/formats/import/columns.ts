import { searchKey } from '../../domain/accession';
import type { FieldKind, Fields } from '../../domain/records/field';
import type { LightReading } from '../../domain/records/reading';
import { RECORDS } from '../../domain/records/records';
import { OTHER_HEADINGS } from './otherHeadings';

export type Group = 'object' | 'period' | 'entry' | 'policy' | 'reading';

/** What a row in a table of readings can say. */
export interface ReadingRow extends Partial<LightReading> {
  readonly caseName?: string;
  /** It is listed, and leaves the levels as the ledger has them. */
  readonly recordOnly?: boolean;
}

export interface LedgerColumn {
  readonly group: Group;
  /** The record's field that it fills. */
  readonly field: string;
  readonly kind: FieldKind;
  /** The heading that exports use. */
  readonly heading: string;
  readonly required: boolean;
}

function columnsOf(group: Group, fields: Fields): LedgerColumn[] {
  return Object.entries(fields).flatMap(([name, { kind, heading, needed }]) =>
    heading === null ? [] : { group, field: name, kind, heading, required: Boolean(needed) },
  );
}

const OBJECT_COLUMNS = columnsOf('object', RECORDS.objects);
const PERIOD_COLUMNS = columnsOf('period', RECORDS.periods);

/** In the order of an export: what names the object and sets its budget, then the entry, then the rest. */
export const LEDGER_COLUMNS: readonly LedgerColumn[] = [
  ...OBJECT_COLUMNS.slice(0, 2),
  ...PERIOD_COLUMNS.slice(0, 5),
  ...columnsOf('entry', RECORDS.entries),
  ...PERIOD_COLUMNS.slice(5),
  ...OBJECT_COLUMNS.slice(2),
];
export const POLICY_COLUMNS: readonly LedgerColumn[] = columnsOf('policy', RECORDS.policies);

const readingColumn = (field: keyof ReadingRow, kind: FieldKind, heading: string, required = false): LedgerColumn => ({
  group: 'reading',
  field,
  kind,
  heading,
  required,
});

export const ID_COLUMN = LEDGER_COLUMNS[0]!;
export const READ_ON_COLUMN = readingColumn('day', 'day', 'Read on', true);
export const LEVEL_COLUMN = readingColumn('lux', 'lux', 'Display lux', true);
export const READING_COLUMNS: readonly LedgerColumn[] = [
  ID_COLUMN,
  readingColumn('caseName', 'text', 'Case or wall'),
  READ_ON_COLUMN,
  LEVEL_COLUMN,
  readingColumn('readBy', 'text', 'Read by'),
  readingColumn('meter', 'text', 'Meter'),
  readingColumn('spotCheck', 'flag', 'Spot check'),
  readingColumn('plannedLux', 'lux', 'Planned lux'),
  readingColumn('recordOnly', 'flag', 'Record only'),
];

/** Without case, accents, punctuation or the many spellings of "number". */
function headingKey(heading: string): string {
  return searchKey(heading)
    .replace(/n[°º]|#/g, 'no')
    .replace(/[^a-z0-9]/g, '')
    .replace(/(number|nummer|num|nr)$/, 'no');
}

const NAMES = new Map(
  [...LEDGER_COLUMNS, ...POLICY_COLUMNS, ...READING_COLUMNS].map(column => [
    column,
    [column.heading, ...((OTHER_HEADINGS[column.group] as Record<string, string>)[column.field]?.split('|') ?? [])].map(
      headingKey,
    ),
  ]),
);
const ALL_NAMES = new Set([...NAMES.values()].flat());
const PLAIN_UNIT =
  /\s*[([]\s*(lux[ -]?h(ou)?rs?|lux[ ·-]?h|lx[ ·]?h|lux|lx|fc|foot-?candles?|h|hrs|hours|days|years|optional|required|[dmy/.-]{8,10})\s*[)\]]\s*$/i;

function keysOf(heading: string): string[] {
  return heading.length > 80 ? [] : [headingKey(heading), headingKey(heading.replace(PLAIN_UNIT, ''))];
}

export function isKnownHeading(heading: string): boolean {
  return keysOf(heading).some(key => ALL_NAMES.has(key));
}

/** How well a heading names a column: 0 is best, and Infinity not at all. */
export function rankOf(column: LedgerColumn, heading: string): number {
  const keys = keysOf(heading);
  const rank = NAMES.get(column)!.findIndex(name => keys.includes(name));
  return rank < 0 ? Infinity : rank;
}

export function inFootCandles(heading: string): boolean {
  return /\bfc\b|foot.?candle/i.test(heading);
}

export const DETAIL_PREFIX = 'Detail: ';

export function columnKey({ group, field }: LedgerColumn): string {
  return `${group}.${field}`;
}
