import { z } from 'zod';
import { Refusal } from './changes';
import { type DateRange, dayCount, FIRST_DAY, LAST_DAY } from '../day';
import { displayHoursOn, EVERY_WEEKDAY, type Room, WEEKDAY_NAMES, WEEKDAYS } from './light';
import { HOURS_IN_DAY, MAX_ENTRY_DAYS, MAX_LUX, toDose } from '../quantities';
import { DATE_FORMATS, type Display, type Policy } from './records';

/** The rules for single records. Forms, exhibitions, imports and restores all pass through them. */

const MAX_ALLOWANCE = toDose(1e9);
const MAX_DOSE = toDose(1e10);

function bounded(least: number, most: number, message: string): z.ZodNumber {
  return z.number(message).int(message).min(least, message).max(most, message);
}

export function requiredText(name: string, most = 200): z.ZodString {
  return z.string().regex(/\S/, `${name} is required`).max(most, `${name} can have at most ${most} characters`);
}

export function optionalText(name: string, most = 2000): z.ZodNullable<z.ZodString> {
  return z.string().max(most, `${name} can have at most ${most} characters`).nullable();
}

export const id = z.string().min(1);
export const timestamp = z.iso.datetime();
export const day = bounded(FIRST_DAY, LAST_DAY, 'Enter a date');
export const lux = bounded(0, MAX_LUX, 'Lux must be from 0 to 100,000');
export const hours = bounded(0, HOURS_IN_DAY, 'Hours must be from 0 to 24');
const dose = bounded(0, MAX_DOSE, 'Lux-hours must be from 0 to 10,000,000,000');
const allowance = bounded(1, MAX_ALLOWANCE, 'The allowance must be greater than 0 and at most 1,000,000,000');
const doseLimit = bounded(1, MAX_DOSE, 'The limit must be greater than 0 and at most 10,000,000,000');
const dayLimit = bounded(0, 36_600, 'Days must be a whole number from 0 to 36,600');

function report(context: z.RefinementCtx, field: string, message: string): void {
  context.addIssue({ code: 'custom', path: [field], message });
}

export function checkDateOrder(range: DateRange, context: z.RefinementCtx): void {
  if (range.end < range.start) report(context, 'end', 'The end date must be on or after the start date');
}

export function checkHours(room: Room, context: z.RefinementCtx): void {
  const full = WEEKDAYS.find(
    weekday => displayHoursOn(room, weekday) + (room.serviceHours[weekday] ?? 0) > HOURS_IN_DAY,
  );
  if (full === undefined || !room.serviceHours[full]) return;
  report(context, 'serviceHours', `Display and service hours on ${WEEKDAY_NAMES[full]} come to more than 24`);
}

function checkLength(range: DateRange, context: z.RefinementCtx): void {
  if (dayCount(range) > MAX_ENTRY_DAYS) report(context, 'end', 'An entry can be at most 3,660 days long');
}

function checkWindow(policy: Omit<Policy, 'id'>, context: z.RefinementCtx): void {
  if (policy.rollingYears === null && (policy.rollingDose !== null || policy.rollingDays !== null)) {
    report(context, 'rollingYears', 'A rolling limit needs its number of years');
  }
}

const weekShape = {
  openWeekdays: bounded(0, EVERY_WEEKDAY, 'Choose the weekly open days'),
  displayHours: hours,
  hoursByWeekday: z.array(hours.nullable()).length(7),
  holidays: z.array(day),
};

export const roomShape = {
  ...weekShape,
  backgroundLux: lux,
  serviceLux: lux,
  serviceHours: z.array(hours).length(7),
  daylightLux: lux,
  daylightHours: hours,
  extraLight: z.array(z.object({ day, lux, hours })),
};

const objectShape = {
  accessionNo: requiredText('Accession number'),
  title: requiredText('Title', 10_000),
  location: optionalText('Location'),
  notes: optionalText('Notes', 30_000),
  policyId: id.nullable(),
};

const periodShape = {
  label: requiredText('Label'),
  start: day,
  end: day,
  allowance,
  prior: dose,
  priorCarriedOver: z.boolean(),
  approvedBy: optionalText('Approved by'),
};

const displayShape = {
  ...roomShape,
  status: z.enum(['planned', 'logged']),
  start: day,
  end: day,
  displayLux: lux,
  measuredTotal: dose.nullable(),
  loggerImportIds: z.array(id),
  confirmedLowDays: z.array(day),
  importedLoggerDays: z.array(z.object({ day, dose })),
  readOn: day.nullable(),
  readBy: optionalText('Read by'),
  meter: optionalText('Meter'),
  note: optionalText('Note', 30_000),
  exhibitionId: id.nullable(),
  spot: optionalText('Spot'),
};

const policyShape = {
  name: requiredText('Name'),
  approvedBy: optionalText('Approved by'),
  periodAllowance: allowance.nullable(),
  periodMonths: bounded(1, 1200, 'The length must be a whole number of months from 1 to 1,200').nullable(),
  maxLux: lux.nullable(),
  rollingYears: bounded(1, 100, 'Years must be a whole number from 1 to 100').nullable(),
  rollingDose: doseLimit.nullable(),
  rollingDays: dayLimit.nullable(),
  restDays: dayLimit.nullable(),
  lifetimeDose: doseLimit.nullable(),
};

const weekPatternShape = { ...weekShape, name: requiredText('Name') };

// What a user supplies.
export const objectFields = z.object(objectShape);
export const periodFields = z.object(periodShape).superRefine(checkDateOrder);
export const displayFields = z.object(displayShape).superRefine(checkDateOrder).superRefine(checkHours);
export const policyFields = z.object(policyShape).superRefine(checkWindow);
export const weekPatternFields = z.object(weekPatternShape);

// Whole records.
export const objectRecord = z.object({
  ...objectShape,
  id,
  isSample: z.boolean(),
  createdAt: timestamp,
  updatedAt: timestamp,
});
export const periodRecord = z
  .object({ ...periodShape, id, objectId: id, priorEnteredOn: day, createdAt: timestamp })
  .superRefine(checkDateOrder);
export const entryRecord = z
  .object({
    ...displayShape,
    id,
    objectId: id,
    periodId: id,
    sequence: z.int().min(0),
    loggedAt: timestamp.nullable(),
    updatedAt: timestamp,
  })
  .superRefine(checkDateOrder)
  .superRefine(checkHours)
  .superRefine(checkLength);
export const policyRecord = z.object({ ...policyShape, id }).superRefine(checkWindow);
export const weekPatternRecord = z.object({ ...weekPatternShape, id });
export const settingsRecord = z.object({
  id: z.literal('settings'),
  dateFormat: z.enum(DATE_FORMATS),
  lightUnit: z.enum(['lux', 'fc']),
  paperSize: z.enum(['A4', 'Letter']),
});

/** Imports and restores check 100,000 records with one schema, and compiled it is several times as quick. */
const compiled = new WeakMap<z.ZodType, z.ZodType>();

/** The value with only the schema's fields, or a refusal that names the first field at fault. */
export function checked<T>(schema: z.ZodType<T>, value: unknown): T {
  if (!compiled.has(schema)) compiled.set(schema, z.compile(schema));
  const result = (compiled.get(schema) as z.ZodType<T>).safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Refusal(issue!.message, issue!.path.length ? String(issue!.path[0]) : null);
}

const entryFields = displayFields.superRefine(checkLength);

/** For an entry that comes whole from a file, and is not to be split. */
export function checkEntry(entry: Display): void {
  checked(entryFields, entry);
}
