import { z } from 'zod';
import { type DateRange, dayCount, isOngoing } from '../day';
import { HOURS_IN_DAY, MAX_ENTRY_DAYS } from '../quantities';
import { Refusal } from './changes';
import { schemaOf } from './field';
import { displayHoursOn, inSeason, type Room, WEEKDAY_NAMES, WEEKDAYS } from './light';
import {
  ENTRY_FIELDS,
  EXHIBITION_FIELDS,
  type ExhibitionFields,
  OBJECT_FIELDS,
  PERIOD_FIELDS,
  POLICY_FIELDS,
  type PolicyFields,
  RECORDS,
  type RecordTypes,
  type TableName,
  WEEK_PATTERN_FIELDS,
} from './records';

/** The rules that tie a record's fields together. Forms, exhibitions, imports and restores all pass through them. */

export const ENTRY_TOO_LONG = 'An entry can be at most 3,660 days long';

function report(context: z.RefinementCtx, field: string, message: string): void {
  context.addIssue({ code: 'custom', path: [field], message });
}

export function checkDateOrder(range: DateRange, context: z.RefinementCtx): void {
  if (range.end < range.start) report(context, 'end', 'The end date must be on or after the start date');
}

function checkHours(room: Room, context: z.RefinementCtx): void {
  const overfull = (week: Room): string | null => {
    const full = WEEKDAYS.find(
      weekday =>
        week.serviceHours[weekday] && displayHoursOn(week, weekday) + week.serviceHours[weekday] > HOURS_IN_DAY,
    );
    return full === undefined ? null : `Display and service hours on ${WEEKDAY_NAMES[full]} come to more than 24`;
  };
  const usual = overfull(room);
  if (usual) report(context, 'serviceHours', usual);
  for (const season of room.seasons) {
    const message = overfull(inSeason(room, season));
    if (message) report(context, 'serviceHours', `${message} in a season`);
  }
}

function checkLength(range: DateRange, context: z.RefinementCtx): void {
  if (!isOngoing(range) && dayCount(range) > MAX_ENTRY_DAYS) report(context, 'end', ENTRY_TOO_LONG);
}

function checkWindow(policy: PolicyFields, context: z.RefinementCtx): void {
  if (policy.rollingYears === null && (policy.rollingDose !== null || policy.rollingDays !== null)) {
    report(context, 'rollingYears', 'A rolling limit needs its number of years');
  }
}

function checkExhibition(fields: ExhibitionFields, context: z.RefinementCtx): void {
  checkDateOrder({ start: fields.start, end: fields.end ?? fields.start }, context);
  checkHours(fields, context);
}

// What a user supplies.
export const objectFields = schemaOf(OBJECT_FIELDS);
export const periodFields = schemaOf(PERIOD_FIELDS).superRefine(checkDateOrder);
export const entryFields = schemaOf(ENTRY_FIELDS).superRefine(checkDateOrder).superRefine(checkHours);
export const exhibitionFields = schemaOf(EXHIBITION_FIELDS).superRefine(checkExhibition);
export const policyFields = schemaOf(POLICY_FIELDS).superRefine(checkWindow);
export const weekPatternFields = schemaOf(WEEK_PATTERN_FIELDS);

export const RECORD_CHECKS: { readonly [Table in TableName]: z.ZodType<RecordTypes[Table]> } = {
  settings: schemaOf(RECORDS.settings),
  policies: schemaOf(RECORDS.policies).superRefine(checkWindow),
  weekPatterns: schemaOf(RECORDS.weekPatterns),
  exhibitions: schemaOf(RECORDS.exhibitions).superRefine(checkExhibition),
  loggerImports: schemaOf(RECORDS.loggerImports),
  objects: schemaOf(RECORDS.objects),
  periods: schemaOf(RECORDS.periods).superRefine(checkDateOrder),
  displays: schemaOf(RECORDS.displays),
  entries: schemaOf(RECORDS.entries).superRefine(checkDateOrder).superRefine(checkHours).superRefine(checkLength),
};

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
