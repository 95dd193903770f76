import { z } from 'zod';
import { saveDisplay } from '../../domain/actions/entries';
import { addPeriods } from '../../domain/actions/periods';
import type { DateRange } from '../../domain/day';
import { plannedDisplay } from '../../domain/dose/display';
import { confirmDrafts, periodsNeeded } from '../../domain/planning/periodDrafts';
import type { Dose } from '../../domain/quantities';
import type { ActionContext } from '../../domain/records/changes';
import { entryFields } from '../../domain/records/checks';
import type { Ledger } from '../../domain/records/ledger';
import type { Week } from '../../domain/records/light';
import type { EntryFields, EntryStatus } from '../../domain/records/records';
import type { Id } from '../../domain/records/values';
import { roomSchema, roomText, type RoomText } from '../light/lightForm';
import { alsoCheck, type FormReaders, type FormTexts, type LevelText } from '../shared/formValues';

export interface EntryText extends RoomText {
  status: EntryStatus;
  start: string;
  end: string;
  displayLux: LevelText;
  measuredTotal: string;
  readBy: string;
  meter: string;
  note: string;
  allowance: string;
}

export interface EntryValues extends EntryFields {
  /** For the periods that the display lacks, in place of what a policy or a neighbour offers. */
  readonly allowance: Dose | null;
}

/** What the form does not show, such as logger links, comes from `source`. */
export function entrySchema(read: FormReaders, source: EntryFields | null): z.ZodType<EntryValues, EntryText> {
  const own = z.object({
    status: z.enum(['planned', 'logged']),
    start: read.date.required,
    end: read.date.required,
    displayLux: read.level.orNull,
    measuredTotal: read.exactDose.orNull,
    readBy: read.note,
    meter: read.note,
    note: read.note,
    allowance: read.dose.orNull,
  });
  const whole = z.intersection(roomSchema(read), own).transform((typed, context): EntryValues => {
    if (typed.displayLux === null && typed.openWeekdays)
      context.addIssue({ code: 'custom', path: ['displayLux'], message: 'Enter the light level' });
    const fields = { ...typed, displayLux: typed.displayLux ?? 0 };
    return {
      ...(source ?? plannedDisplay(fields, fields)),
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
    measuredTotal: text.dose(source?.measuredTotal),
    readBy: source?.readBy ?? '',
    meter: source?.meter ?? '',
    note: source?.note ?? '',
    allowance: '',
  };
}

export function withNeededPeriods(ledger: Ledger, values: EntryValues, context: ActionContext): Ledger {
  const drafts = periodsNeeded(ledger, values).map(draft =>
    values.allowance === null ? draft : { ...draft, allowance: null, approvedBy: null },
  );
  return addPeriods(ledger, confirmDrafts(drafts, values.allowance), context);
}

export function saveEntry(ledger: Ledger, id: Id | null, values: EntryValues, context: ActionContext): Ledger {
  return saveDisplay(withNeededPeriods(ledger, values, context), id, values, context);
}
