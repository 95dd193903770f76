import {
  addMonths,
  calendarDate,
  type DateRange,
  type Day,
  dayCount,
  overlaps,
  toIso,
  uncovered,
  yearRange,
} from '../day';
import type { Dose } from '../quantities';
import { Refusal } from '../records/changes';
import type { Ledger } from '../records/ledger';
import type { MuseumObject, Period, PeriodFields, Policy } from '../records/records';

/** A period to offer for confirmation. Its allowance is null where the object needs none, or no policy or period gives one. */
export interface PeriodDraft extends Omit<PeriodFields, 'allowance'> {
  readonly allowance: Dose | null;
}

type Basis = Pick<Ledger, 'policy' | 'periods'> & { readonly object: Pick<MuseumObject, 'needsNoAllowance'> };

/** A mistyped year must not make thousands of periods. */
const MOST_DAYS = 200 * 366;

interface Pattern {
  /** The first day of the nth period after, or before, the one that starts on `anchor`. */
  readonly step: (anchor: Day, count: number) => Day;
  readonly months: number | null;
  readonly allowance: Dose | null;
  readonly approvedBy: string | null;
}

/** "2027" for a calendar year, "2027–28" for whole years that start elsewhere, otherwise the months. */
export function periodLabel(range: DateRange): string {
  const first = calendarDate(range.start).year;
  const last = calendarDate(range.end).year;
  if ((wholeMonths(range) ?? 1) % 12 === 0) return first === last ? `${first}` : `${first}–${String(last).slice(2)}`;
  const [from, to] = [range.start, range.end].map(day => toIso(day).slice(0, 7));
  return from === to ? `${from}` : `${from} to ${to}`;
}

export function wholeMonths({ start, end }: DateRange): number | null {
  const months = Math.round(dayCount({ start, end }) / 30.44);
  return months > 0 && addMonths(start, months) === end + 1 ? months : null;
}

/** The policy's length and allowance; failing that the neighbour's. An allowance is never offered for another length. */
function patternOf({ object, policy }: Basis, neighbour: Period | undefined): Pattern {
  const ownMonths = neighbour ? wholeMonths(neighbour) : 12;
  const months = policy?.periodMonths ?? ownMonths;
  const fromPolicy = policy?.periodAllowance ?? null;
  const allowance = fromPolicy ?? (neighbour && months === ownMonths ? neighbour.allowance : null);
  return {
    step: (anchor, count) =>
      months === null ? anchor + count * dayCount(neighbour!) : addMonths(anchor, count * months),
    months,
    allowance: object.needsNoAllowance ? null : allowance,
    approvedBy: fromPolicy === null || object.needsNoAllowance ? null : (policy?.approvedBy ?? null),
  };
}

/** An object's first period starts with the year, or with the month if its length does not suit that. */
function firstAnchor(day: Day, { months }: Pattern): Day {
  const { year, dayOfMonth } = calendarDate(day);
  return months && (months % 12 === 0 || 12 % months === 0) ? yearRange(year).start : day - dayOfMonth + 1;
}

function draftsForGap(ledger: Basis, gap: DateRange): PeriodDraft[] {
  const before = ledger.periods.filter(period => period.end < gap.start).pop();
  const after = ledger.periods.find(period => period.start > gap.end);
  const pattern = patternOf(ledger, before ?? after);
  const anchor = before ? before.end + 1 : (after?.start ?? firstAnchor(gap.start, pattern));

  let count = 0;
  while (pattern.step(anchor, count) > gap.start) count -= 1;
  while (pattern.step(anchor, count + 1) <= gap.start) count += 1;

  const drafts: PeriodDraft[] = [];
  for (; pattern.step(anchor, count) <= gap.end; count++) {
    const fullEnd = pattern.step(anchor, count + 1) - 1;
    const range = { start: pattern.step(anchor, count), end: Math.min(fullEnd, (after?.start ?? Infinity) - 1) };
    const offered = range.end === fullEnd ? pattern : { allowance: null, approvedBy: null };
    drafts.push({
      ...range,
      label: periodLabel(range),
      allowance: offered.allowance,
      approvedBy: offered.approvedBy,
      prior: 0,
      priorCarriedOver: false,
    });
  }
  return drafts;
}

/** The periods that the object lacks for these dates, in date order, in step with those that it has. */
export function periodsNeeded(ledger: Ledger, range: DateRange): PeriodDraft[] {
  if (dayCount(range) > MOST_DAYS) throw new Refusal('These dates are more than 200 years apart', 'end');
  return uncovered(range, ledger.periods).flatMap(gap => draftsForGap(ledger, gap));
}

/**
 * The period after the object's last one, or its first. If that is already over, those up to today's follow it, and one
 * in the past is left out unless light fell in it.
 */
export function nextPeriods(ledger: Ledger, today: Day): PeriodDraft[] {
  const last = ledger.periods[ledger.periods.length - 1];
  const start = Math.max(last ? last.end + 1 : today, today - MOST_DAYS);
  return draftsForGap(ledger, { start, end: Math.max(start, today) }).filter(
    draft => draft.end >= today || ledger.entries.some(entry => overlaps(entry, draft)),
  );
}

/** What a policy offers today to an object that has no period. */
export function firstPeriodOf(policy: Policy, today: Day): PeriodDraft {
  return draftsForGap({ policy, periods: [], object: { needsNoAllowance: false } }, { start: today, end: today })[0]!;
}
