import { z } from 'zod';
import { NO_END } from '../day';
import { isPacked } from '../dose/readings';
import { blanksOf, field, makerOf, type RecordOf, UNSEEN } from './field';
import { ROOM_FIELDS, WEEK_FIELDS, WEEKLY_FIELDS } from './light';
import { lightReading } from './reading';
import { bounded, type DayDose, type Detail, listOf, optionalText, requiredText, VALID } from './values';

/**
 * Every record, defined once. Its type, checks, blank, stored row, history and table columns all come from here. Each
 * `…_FIELDS` holds what a user supplies, in the order of an export; `RECORDS` adds what the app keeps beside that.
 */

const id = field('text', VALID.id, UNSEEN);
const link = field('text', VALID.id.nullable(), { blank: null, ...UNSEEN });
const flag = field('flag', z.boolean(), { blank: false, ...UNSEEN });
const moment = field('text', VALID.timestamp, UNSEEN);
const approvedBy = field('text', optionalText('Approved by'), {
  blank: null,
  history: 'Approved by',
  heading: 'Approved by',
});

/** The ISO Blue Wool standard that fades as fast as the object does. */
const blueWool = field('count', bounded(1, 8, 'A Blue Wool rating is a whole number from 1 to 8').nullable(), {
  blank: null,
  history: 'Blue Wool',
  heading: 'Blue Wool',
});

export const OBJECT_FIELDS = {
  accessionNo: field('text', requiredText('Accession number'), {
    history: null,
    heading: 'Accession number',
    needed: true,
  }),
  title: field('text', requiredText('Title', 10_000), { history: null, heading: 'Title' }),
  /** The history and tables name the policy. */
  policyId: field('text', VALID.id.nullable(), { blank: null, history: 'Policy', heading: 'Policy' }),
  location: field('text', optionalText('Location'), { blank: null, history: null, heading: 'Location' }),
  notes: field('text', optionalText('Notes', 30_000), { blank: null, history: null, heading: 'Notes' }),
  /** Light does it no harm, as with a facsimile or porcelain. */
  needsNoAllowance: field('flag', z.boolean(), {
    blank: false,
    history: 'Needs no allowance',
    heading: 'Needs no allowance',
  }),
  blueWool,
  /** In a table, each has a column of its own. */
  details: field(
    'details',
    listOf<Detail>(z.object({ name: requiredText('A detail’s name'), value: requiredText('A detail', 30_000) })),
    { blank: [], ...UNSEEN },
  ),
};

const BUDGET_FIELDS = {
  label: field('text', requiredText('Label'), { history: 'Label', heading: 'Period' }),
  start: field('day', VALID.day, { history: 'Start', heading: 'Period start', needed: true }),
  end: field('day', VALID.day, { history: 'End', heading: 'Period end', needed: true }),
  allowance: field('dose', VALID.allowance, { history: 'Allowance', heading: 'Allowance (lux-hours)', needed: true }),
  prior: field('dose', VALID.dose, { blank: 0, history: 'Prior exposure', heading: 'Prior exposure (lux-hours)' }),
  /** The prior exposure repeats earlier periods kept here, so limits and the lifetime total leave it out. */
  priorCarriedOver: field('flag', z.boolean(), {
    blank: false,
    history: 'Carried over',
    heading: 'Prior carried over',
  }),
};
export const PERIOD_FIELDS = { ...BUDGET_FIELDS, approvedBy };

export const ENTRY_FIELDS = {
  status: field('status', z.enum(['planned', 'logged']), {
    blank: 'planned',
    history: 'Status',
    heading: 'Status',
    needed: true,
  }),
  start: field('day', VALID.day, { history: 'Start', heading: 'Start date', needed: true }),
  /** `NO_END` on the last entry of an ongoing display, whose days are worked out on reading. */
  end: field('lastDay', VALID.day.or(z.literal(NO_END)), { history: 'End', heading: 'End date', needed: true }),
  displayLux: field('lux', VALID.lux, { history: 'Display light', heading: 'Display lux', needed: true }),
  ...ROOM_FIELDS,
  /** A total typed in from a dosimeter or a borrower's report. It replaces estimates and logger days. */
  measuredTotal: field('exactDose', VALID.dose.nullable(), {
    blank: null,
    history: 'Measured total',
    heading: 'Measured lux-hours',
  }),
  loggerImportIds: field('names', listOf(VALID.id), { blank: [], history: 'Logger imports', heading: null }),
  /** Open days that a logger measured at under a quarter of their estimate, and that a user has confirmed. */
  confirmedLowDays: field('days', listOf(VALID.day), { blank: [], history: 'Confirmed low days', heading: null }),
  /** Logger days that came in a ledger file, without their readings. They count as they stand. */
  importedLoggerDays: field('dayDoses', listOf<DayDose>(z.object({ day: VALID.day, dose: VALID.dose })), {
    blank: [],
    history: 'Logger days',
    heading: 'Logger days',
  }),
  /** When, by whom and with which meter the display lux was read. */
  readOn: field('day', VALID.day.nullable(), { blank: null, history: 'Read on', heading: 'Read on' }),
  readBy: field('text', optionalText('Read by'), { blank: null, history: 'Read by', heading: 'Read by' }),
  meter: field('text', optionalText('Meter'), { blank: null, history: 'Meter', heading: 'Meter' }),
  note: field('text', optionalText('Note', 30_000), { blank: null, history: 'Note', heading: 'Entry note' }),
  /** The opening, side or leaf that is lit. Light that names none falls on every part. */
  part: field('text', optionalText('Part', 200), { blank: null, history: 'Part', heading: 'Part' }),
};

export const EXHIBITION_FIELDS = {
  name: field('text', requiredText('Name'), UNSEEN),
  place: field('text', optionalText('Place'), { blank: null, ...UNSEEN }),
  start: field('day', VALID.day, UNSEEN),
  /** Null: until further notice. */
  end: field('day', VALID.day.nullable(), UNSEEN),
  ...ROOM_FIELDS,
};

export const POLICY_FIELDS = {
  name: field('text', requiredText('Name'), { history: 'Name', heading: 'Policy', needed: true }),
  maxLux: field('lux', VALID.lux.nullable(), { blank: null, history: 'Highest light level', heading: 'Max lux' }),
  /** The window of both rolling limits. */
  rollingYears: field('count', bounded(1, 100, 'Years must be a whole number from 1 to 100').nullable(), {
    blank: null,
    history: 'Rolling years',
    heading: 'Rolling years',
  }),
  rollingDose: field('dose', VALID.doseLimit.nullable(), {
    blank: null,
    history: 'Rolling lux-hours',
    heading: 'Rolling lux-hours',
  }),
  rollingDays: field('count', VALID.dayLimit.nullable(), {
    blank: null,
    history: 'Rolling display days',
    heading: 'Rolling display days',
  }),
  restDays: field('count', VALID.dayLimit.nullable(), { blank: null, history: 'Rest days', heading: 'Rest days' }),
  lifetimeDose: field('dose', VALID.doseLimit.nullable(), {
    blank: null,
    history: 'Lifetime lux-hours',
    heading: 'Lifetime lux-hours',
  }),
  /** The allowance and length to offer for new periods. */
  periodAllowance: field('dose', VALID.allowance.nullable(), {
    blank: null,
    history: 'Allowance for new periods',
    heading: 'Period allowance (lux-hours)',
  }),
  periodMonths: field(
    'count',
    bounded(1, 1200, 'The length must be a whole number of months from 1 to 1,200').nullable(),
    { blank: null, history: 'Months in new periods', heading: 'Period months' },
  ),
  approvedBy,
  blueWool,
  /** The publication that its limits come from. */
  source: field('text', optionalText('Source'), { blank: null, history: 'Source', heading: 'Source' }),
};

export const WEEK_PATTERN_FIELDS = { name: field('text', requiredText('Name'), UNSEEN), ...WEEK_FIELDS };

export const DATE_FORMATS = [
  'D MMM YYYY',
  'MMM D, YYYY',
  'DD/MM/YYYY',
  'MM/DD/YYYY',
  'DD.MM.YYYY',
  'YYYY-MM-DD',
] as const;

/** Parents come before the records that point to them. */
export const RECORDS = {
  settings: {
    id: field('text', z.literal('settings'), UNSEEN),
    dateFormat: field('text', z.enum(DATE_FORMATS), UNSEEN),
    lightUnit: field('text', z.enum(['lux', 'fc']), UNSEEN),
    paperSize: field('text', z.enum(['A4', 'Letter']), UNSEEN),
  },
  policies: { id, ...POLICY_FIELDS },
  weekPatterns: { id, ...WEEK_PATTERN_FIELDS },
  exhibitions: {
    id,
    ...EXHIBITION_FIELDS,
    /** Its cases and walls, in the order in which a round walks them. */
    caseOrder: field('names', listOf(z.string()), { blank: [], ...UNSEEN }),
    createdAt: moment,
    updatedAt: moment,
  },
  loggerImports: {
    id,
    fileName: field('text', z.string(), UNSEEN),
    /** The heading of the light column that was read. */
    column: field('text', z.string(), UNSEEN),
    importedAt: moment,
    /** Packed as one line of ASCII text. */
    readings: field('text', z.string().refine(isPacked), UNSEEN),
  },
  objects: {
    id,
    ...OBJECT_FIELDS,
    /** Part of the sample collection, which is removed in one step. */
    isSample: flag,
    /** A sample that a user has changed, and that may now hold real records. */
    sampleEdited: flag,
    createdAt: moment,
    updatedAt: moment,
  },
  periods: {
    id,
    objectId: id,
    ...BUDGET_FIELDS,
    /** The day on which the prior exposure was typed in: it cannot have happened later. */
    priorEnteredOn: field('day', VALID.day, { history: null, heading: 'Prior entered on' }),
    approvedBy,
    createdAt: moment,
  },
  displays: {
    id,
    objectId: id,
    exhibitionId: link,
    /** The place on the wall that the objects of a rotation share. */
    spot: field('text', optionalText('Spot'), { blank: null, ...UNSEEN }),
    /** The case or wall that it shares with others, which one reading serves. */
    caseName: field('text', optionalText('Case or wall', 200), { blank: null, ...UNSEEN }),
    /** In date order. */
    readings: field('readings', listOf(lightReading), { blank: [], history: 'Readings', heading: null }),
    /** One that ends with a permanent room is ongoing too. */
    ending: field('text', z.enum(['onDate', 'withExhibition', 'whenTakenDown']), { blank: 'onDate', ...UNSEEN }),
    startsWithExhibition: flag,
    takenDown: flag,
    /** What the upgrade from format 1 has still to tell or to ask. */
    review: field('text', z.enum(['madeOngoing', 'endUnknown']).nullable(), { blank: null, ...UNSEEN }),
  },
  entries: {
    id,
    objectId: id,
    displayId: id,
    /** Null outside every period, and on an ongoing entry, which runs through them all. */
    periodId: link,
    /** Order of creation within the object. Both parts of a split keep the original's. */
    sequence: field('count', z.int().min(0), UNSEEN),
    ...ENTRY_FIELDS,
    /** The fields that no longer follow its exhibition's room. */
    editedByHand: field('names', listOf(z.enum(WEEKLY_FIELDS)), { blank: [], ...UNSEEN }),
    loggedAt: field('text', VALID.timestamp.nullable(), { blank: null, ...UNSEEN }),
    updatedAt: moment,
  },
};

export type TableName = keyof typeof RECORDS;
export const TABLE_NAMES = Object.keys(RECORDS) as TableName[];
export type RecordTypes = { [Table in TableName]: RecordOf<(typeof RECORDS)[Table]> };
export type Records<T extends TableName = TableName> = { readonly [Table in T]: readonly RecordTypes[Table][] };

export type Settings = RecordTypes['settings'];
export type Policy = RecordTypes['policies'];
/** Copied into an entry when picked, so editing it changes no entry. */
export type WeekPattern = RecordTypes['weekPatterns'];
/** The room's light is copied into the entries of its displays. */
export type Exhibition = RecordTypes['exhibitions'];
/** One logger file's readings, stored once however many entries link to it. It never changes. */
export type LoggerImport = RecordTypes['loggerImports'];
export type MuseumObject = RecordTypes['objects'];
export type Period = RecordTypes['periods'];
/** One unbroken time that an object is up, or in lit storage. Its dates are those of its entries. */
export type Display = RecordTypes['displays'];
/** A part of a display, cut by periods, readings and logging. */
export type Entry = RecordTypes['entries'];

export type ObjectFields = RecordOf<typeof OBJECT_FIELDS>;
export type PeriodFields = RecordOf<typeof PERIOD_FIELDS>;
/** Days with one light and one status, as a user describes them. They may reach over several periods. */
export type EntryFields = RecordOf<typeof ENTRY_FIELDS>;
export type ExhibitionFields = RecordOf<typeof EXHIBITION_FIELDS>;
export type PolicyFields = RecordOf<typeof POLICY_FIELDS>;
export type WeekPatternFields = RecordOf<typeof WEEK_PATTERN_FIELDS>;
export type EntryStatus = Entry['status'];
export type DateFormat = Settings['dateFormat'];
export type PaperSize = Settings['paperSize'];

export const BLANK_ENTRY = blanksOf(RECORDS.entries);
export const BLANK_OBJECT = blanksOf(OBJECT_FIELDS);
export const BLANK_POLICY = blanksOf(RECORDS.policies);

export const makeObject = makerOf(RECORDS.objects);
export const makePeriod = makerOf(RECORDS.periods);
export const makeDisplay = makerOf(RECORDS.displays);
export const makeEntry = makerOf(RECORDS.entries);
export const makeEntryFields = makerOf(ENTRY_FIELDS);
