import { byStart, contains, type DateRange, type Day, joined, overlaps, uncovered } from '../day';
import { runOf, wholeOf } from '../dose/split';
import { FitCheck } from '../limits/fit';
import type { Obstacle } from '../limits/judge';
import { nextPeriods } from '../planning/periodDrafts';
import { type Answer, earliestStart, highestLux, latestEnd, mostHours } from '../planning/whatFits';
import type { LightUnit } from '../quantities';
import { found } from '../records/changes';
import { moved } from '../records/entry';
import type { Ledger } from '../records/ledger';
import type { EntryFields } from '../records/records';
import { daysNeedingPeriods, type PlanContext } from './days';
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
  /** Other dates would get periods of their own on saving, which no answer has been checked against. */
  readonly addsPeriods: boolean;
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
    addsPeriods:
      request.addsPeriods &&
      (context.allowance !== null || nextPeriods(ready, today).some(({ allowance }) => allowance !== null)),
  };
}

/** The form changes only its own days, so an entry that others follow has no answers. */
export function answersFor(
  { check, fields, parts, lastEnd, addsPeriods }: Proposal,
  unit: LightUnit,
): Record<'latestEnd' | 'highestLux' | 'mostHours' | 'earliestStart', Answer> {
  if (parts[parts.length - 1]!.end > fields.end) {
    const none: Answer = { value: null, reason: 'goesOn' };
    return { latestEnd: none, highestLux: none, mostHours: none, earliestStart: none };
  }
  const from = Math.max(check.today, fields.start);
  const lacking = (days: DateRange): Obstacle | undefined =>
    (addsPeriods ? uncovered(days, check.ledger.periods) : []).map(range => ({
      kind: 'noPeriod' as const,
      range,
      day: range.start,
    }))[0];
  const end = latestEnd(check, parts, lastEnd, from);
  const start: Answer =
    parts[0]!.start < fields.start ? { value: null, reason: 'begun' } : earliestStart(check, fields);
  const stop = end.value !== null && lacking({ start: from, end: end.value });
  const gap =
    start.value !== null && lacking(daysNeedingPeriods(moved(fields, start.value - fields.start), check.today));
  return {
    latestEnd: stop ? { value: stop.day > from ? stop.day - 1 : null, reason: stop } : end,
    highestLux: highestLux(check, parts, unit, from),
    mostHours: mostHours(check, parts, from),
    earliestStart: gap ? { value: null, reason: gap } : start,
  };
}
