import { z } from 'zod';
import { AS_TYPED, type EntryRequest } from '../../domain/actions/entries';
import type { DateRange } from '../../domain/day';
import type { Dose, Hundredths } from '../../domain/quantities';
import { entryFields } from '../../domain/records/checks';
import { plannedEntry } from '../../domain/records/entry';
import { namesOf, pick } from '../../domain/records/field';
import { isOnDisplay, type Week } from '../../domain/records/light';
import { type Entry, ENTRY_FIELDS, type EntryFields, type EntryStatus } from '../../domain/records/records';
import { VALID } from '../../domain/records/values';
import { MORE_LIGHT_FIELDS, roomSchema, roomText, type RoomText } from '../light/lightForm';
import { alsoCheck, type FormReaders, type FormTexts, holdsText, type LevelText } from '../shared/formValues';

export interface EntryText extends RoomText {
  status: EntryStatus;
  start: string;
  end: string;
  displayLux: LevelText;
  luxFromToday: LevelText;
  hoursFromToday: string;
  measuredTotal: string;
  readBy: string;
  meter: string;
  note: string;
  part: string;
  allowance: string;
}

export interface EntryValues extends EntryFields {
  readonly luxFromToday: Hundredths | null;
  readonly hoursFromToday: Hundredths | null;
  /** For the periods that the display lacks, in place of what a policy or a neighbour offers. */
  readonly allowance: Dose | null;
}

/** What the form does not show, such as logger links, comes from `source`. */
export function entrySchema(read: FormReaders, source: EntryFields | null): z.ZodType<EntryValues, EntryText> {
  const own = z.object({
    status: z.enum(['planned', 'logged']),
    start: read.date.required,
    end: read.lastDay.required,
    luxFromToday: read.level.orNull.pipe(VALID.lux.nullable()),
    hoursFromToday: read.hours.orNull.pipe(VALID.hours.nullable()),
    displayLux: read.level.orNull,
    measuredTotal: read.exactDose.orNull,
    readBy: read.note,
    meter: read.note,
    note: read.note,
    part: read.note,
    allowance: read.dose.orNull,
  });
  const whole = z.intersection(roomSchema(read), own).transform((typed, context): EntryValues => {
    if (typed.displayLux === null && isOnDisplay(typed))
      context.addIssue({ code: 'custom', path: ['displayLux'], message: 'Enter the light level' });
    const fields = { ...typed, displayLux: typed.displayLux ?? 0 };
    return {
      ...(source ?? plannedEntry(fields, fields)),
      ...fields,
      readOn: fields.displayLux === source?.displayLux ? source.readOn : null,
    };
  });
  return alsoCheck(whole, entryFields);
}

export function entryText(
  source: EntryFields | null,
  dates: DateRange | null,
  week: Week | null,
  text: FormTexts,
): EntryText {
  return {
    ...roomText(source, week, text),
    status: source?.status ?? 'planned',
    start: text.date((source ?? dates)?.start),
    end: text.date((source ?? dates)?.end),
    displayLux: text.level(source?.displayLux),
    luxFromToday: text.level(null),
    hoursFromToday: '',
    measuredTotal: text.dose(source?.measuredTotal),
    readBy: source?.readBy ?? '',
    meter: source?.meter ?? '',
    note: source?.note ?? '',
    part: source?.part ?? '',
    allowance: '',
  };
}

export function requestOf(values: EntryValues, entry: Entry | null): EntryRequest {
  const { luxFromToday, hoursFromToday } = values;
  const fromToday = {
    ...(luxFromToday !== null && { displayLux: luxFromToday }),
    ...(hoursFromToday !== null && { displayHours: hoursFromToday }),
  };
  return { ...AS_TYPED, entryId: entry?.id ?? null, fields: pick(values, namesOf(ENTRY_FIELDS)), fromToday };
}

const NAMES: Readonly<Record<string, string>> = {
  ...MORE_LIGHT_FIELDS,
  start: 'Start date',
  end: 'End date',
  displayLux: 'Display light',
  displayHours: 'Display hours',
  backgroundLux: 'Background light',
  newHoliday: 'Holiday dates',
  luxFromToday: 'Display light from today',
  hoursFromToday: 'Display hours from today',
  measuredTotal: 'Measured total',
  allowance: 'Allowance for new periods',
};
const NEEDED = ['start', 'end', 'displayLux', 'displayHours', 'backgroundLux'];

/** What stands between the typed text and a total, apart from the main fields that are still empty. */
export function problemIn(typed: Partial<Record<string, unknown>>, schema: z.ZodType): string | null {
  const issue = schema
    .safeParse(typed)
    .error?.issues.find(({ path: [name] }) => !NEEDED.includes(String(name)) || holdsText(typed[String(name)]));
  return issue ? [NAMES[String(issue.path[0])], issue.message].filter(Boolean).join(': ') : null;
}
