import { byStart, contains, type Day, joined, overlaps } from '../day';
import { runOf, wholeOf } from '../dose/split';
import { FitCheck } from '../limits/fit';
import { type Answer, earliestStart, highestLux, latestEnd, mostHours } from '../planning/whatFits';
import type { LightUnit } from '../quantities';
import { found } from '../records/changes';
import type { Ledger } from '../records/ledger';
import type { EntryFields } from '../records/records';
import type { PlanContext } from './days';
import { type EntryRequest, lastEndFor, partsOfRequest, readiedFor } from './entries';
import { ongoingDuring } from './running';

/** What the entry form holds, as the whole display that saving it would make. */
export interface Proposal {
  /** Against the record with the periods that saving would add. */
  readonly check: FitCheck;
  readonly fields: EntryFields;
  /** The typed days with the display's other entries, in date order. */
  readonly parts: readonly EntryFields[];
  /** The last end date that the form takes. */
  readonly lastEnd: Day;
  readonly endedOngoing: boolean;
}

export function proposalOf(ledger: Ledger, request: EntryRequest, context: PlanContext): Proposal {
  const { fields, entryId } = request;
  const { today } = context;
  const entry = entryId === null ? null : found(ledger.entries, entryId);
  const run = entry ? runOf(ledger, entry) : [];
  const ready = readiedFor(ledger, request, context);
  const siblings = ready.entries.filter(
    other => other.displayId === entry?.displayId && !run.some(({ id }) => id === other.id) && !overlaps(other, fields),
  );
  const whole = joined([...siblings, fields].sort(byStart)).find(days => contains(days, fields.start))!;
  const own = siblings.filter(other => overlaps(other, whole));
  return {
    check: new FitCheck(ready, today, [...run, ...own]),
    fields,
    parts: [...own, ...partsOfRequest(request, today)].sort(byStart),
    lastEnd: lastEndFor(fields.start, entry && wholeOf(run), today),
    endedOngoing: request.endsOngoing && ongoingDuring(ledger, fields, entry?.displayId) !== null,
  };
}

/** The form changes only its own days, so an entry that others follow has no answers. */
export function answersFor(
  { check, fields, parts, lastEnd }: Proposal,
  unit: LightUnit,
): Record<'latestEnd' | 'highestLux' | 'mostHours' | 'earliestStart', Answer> {
  if (parts[parts.length - 1]!.end > fields.end) {
    const none: Answer = { value: null, reason: 'goesOn' };
    return { latestEnd: none, highestLux: none, mostHours: none, earliestStart: none };
  }
  const from = Math.max(check.today, fields.start);
  return {
    latestEnd: latestEnd(check, parts, lastEnd, from),
    highestLux: highestLux(check, parts, unit, from),
    mostHours: mostHours(check, parts, from),
    earliestStart: parts[0]!.start < fields.start ? { value: null, reason: 'begun' } : earliestStart(check, fields),
  };
}
