import { searchKey } from '../../domain/accession';

export type Group = 'object' | 'period' | 'entry' | 'policy';

export type ValueKind =
  | 'text'
  | 'date'
  | 'dates'
  | 'lux'
  | 'hours'
  | 'dose'
  | 'exactDose'
  | 'count'
  | 'flag'
  | 'status'
  | 'weekdays'
  | 'ownHours'
  | 'serviceHours'
  | 'extras'
  | 'dayDoses';

export interface LedgerColumn {
  readonly group: Group;
  /** The record's field that it fills. */
  readonly field: string;
  readonly kind: ValueKind;
  /** The heading that exports use. */
  readonly heading: string;
  /** Other headings, the likeliest first, with `|` between. */
  readonly aliases: string;
  readonly required: boolean;
}

function columnsOf(
  group: Group,
  rows: readonly (readonly [field: string, kind: ValueKind, heading: string, aliases?: string])[],
): LedgerColumn[] {
  return rows.map(([field, kind, heading, aliases = '']) => ({
    group,
    field,
    kind,
    heading: heading.replace('*', ''),
    aliases,
    required: heading.endsWith('*'),
  }));
}

/** In the order of an export. A star marks a column that its group cannot do without. */
export const LEDGER_COLUMNS: readonly LedgerColumn[] = [
  ...columnsOf('object', [
    [
      'accessionNo',
      'text',
      'Accession number*',
      'accession|acc no|object number|obj no|inventory number|inv no|museum number|registration number|reg no|catalogue number|catalog number|cat no|identification number|id number|idno|inventarnummer|inv nr|objektnummer|objectnummer|inventarisnummer|numero d inventaire|no d inventaire|numero de inventario|reference code|reference number|shelfmark|call number|item number|object id|identifier',
    ],
    [
      'title',
      'text',
      'Title',
      'object title|title main|main title|primary title|name title|titles|titel|titre|titulo|titolo|object name|simple name|item name|name|brief description|description',
    ],
  ]),
  ...columnsOf('period', [
    ['label', 'text', 'Period', 'period label|budget period|period name'],
    ['start', 'date', 'Period start*', 'period start date|period from|budget start'],
    ['end', 'date', 'Period end*', 'period end date|period to|budget end'],
    ['allowance', 'dose', 'Allowance (lux-hours)*', 'allowance|light allowance|budget|light budget|annual allowance'],
    ['prior', 'dose', 'Prior exposure (lux-hours)', 'prior exposure|prior|previous exposure'],
  ]),
  ...columnsOf('entry', [
    ['status', 'status', 'Status*', 'entry status'],
    ['start', 'date', 'Start date*', 'start|from|date from|display start|entry start'],
    ['end', 'date', 'End date*', 'end|to|date to|until|display end|entry end'],
    [
      'displayLux',
      'lux',
      'Display lux*',
      'lux|lux level|light level|display light|display level|display fc|illuminance',
    ],
    [
      'displayHours',
      'hours',
      'Display hours*',
      'display hours per day|display hours per open day|hours per day|hours a day|daily hours|hours',
    ],
    ['openWeekdays', 'weekdays', 'Weekly open days*', 'open weekdays|weekdays|days open|opening days'],
    ['holidays', 'dates', 'Holidays', 'holiday dates|closure days|closed dates'],
    ['backgroundLux', 'lux', 'Background lux*', 'background|background light|background fc|ambient lux'],
    ['hoursByWeekday', 'ownHours', 'Hours by weekday'],
    ['serviceLux', 'lux', 'Service lux'],
    ['serviceHours', 'serviceHours', 'Service hours'],
    ['extraLight', 'extras', 'Extra light'],
    ['daylightLux', 'lux', 'Daylight lux'],
    ['daylightHours', 'hours', 'Daylight hours'],
    ['measuredTotal', 'exactDose', 'Measured lux-hours', 'measured total'],
    ['importedLoggerDays', 'dayDoses', 'Logger days'],
    ['readOn', 'date', 'Read on'],
    ['readBy', 'text', 'Read by'],
    ['meter', 'text', 'Meter'],
    ['note', 'text', 'Entry note', 'note'],
  ]),
  ...columnsOf('period', [
    ['priorCarriedOver', 'flag', 'Prior carried over', 'carried over'],
    ['priorEnteredOn', 'date', 'Prior entered on'],
    ['approvedBy', 'text', 'Approved by', 'approver'],
  ]),
  ...columnsOf('object', [
    ['policy', 'text', 'Policy', 'light policy|policy name'],
    [
      'location',
      'text',
      'Location',
      'current location|object location|home location|normal location|standort|standplaats|emplacement|localisation|ubicacion|gallery number|gallery',
    ],
    ['notes', 'text', 'Notes', 'object notes|remarks|comments'],
  ]),
];

export const POLICY_COLUMNS: readonly LedgerColumn[] = columnsOf('policy', [
  ['name', 'text', 'Policy*', 'policy name|name'],
  ['maxLux', 'lux', 'Max lux', 'maximum lux|highest lux|max fc'],
  ['rollingYears', 'count', 'Rolling years'],
  ['rollingDose', 'dose', 'Rolling lux-hours'],
  ['rollingDays', 'count', 'Rolling display days', 'rolling days'],
  ['restDays', 'count', 'Rest days', 'rest'],
  ['lifetimeDose', 'dose', 'Lifetime lux-hours', 'lifetime|lifetime limit'],
  ['periodAllowance', 'dose', 'Period allowance (lux-hours)', 'period allowance'],
  ['periodMonths', 'count', 'Period months'],
  ['approvedBy', 'text', 'Approved by'],
]);

/** Without case, accents, punctuation or the many spellings of "number". */
function headingKey(heading: string): string {
  return searchKey(heading)
    .replace(/n[°º]|#/g, 'no')
    .replace(/[^a-z0-9]/g, '')
    .replace(/(number|nummer|num|nr)$/, 'no');
}

const NAMES = new Map(
  [...LEDGER_COLUMNS, ...POLICY_COLUMNS].map(column => [
    column,
    [column.heading, ...column.aliases.split('|').filter(Boolean)].map(headingKey),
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
