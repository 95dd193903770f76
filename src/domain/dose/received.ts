import { type DateRange, type Day, upTo, within } from '../day';
import type { Dose } from '../quantities';
import { type ChangeSet, Refusal } from '../records/changes';
import type { Ledger } from '../records/ledger';
import type { Id } from '../records/values';
import { largest, ofPart, type Part, partsIn } from './parts';
import type { RunningTotal } from './runningTotal';
import { runningDose, timelineOf } from './timeline';

/** What a change takes from the light that an object had received before today. */
export interface Loss {
  readonly objectId: Id;
  readonly accessionNo: string;
  /** The part that loses most. */
  readonly part: Part;
  readonly dose: Dose;
  /** From the first day that loses light to the last. Null if only prior exposure does. */
  readonly days: DateRange | null;
}

/** One object before and after a change. Null where it does not exist. */
export interface LedgerEdit {
  readonly before: Ledger | null;
  readonly after: Ledger | null;
}

export function ownPrior({ periods }: Ledger): Dose {
  return periods.reduce((sum, { prior, priorCarriedOver }) => sum + (priorCarriedOver ? 0 : prior), 0);
}

function dailyTotal(ledger: Ledger | null, today: Day): RunningTotal {
  return runningDose(ledger ? timelineOf(ledger, today).stretches : []);
}

/** From the first to the last day of these ranges on which `differs` holds of the day's dose before and after. */
function spanWhere(
  ranges: readonly DateRange[],
  [was, is]: readonly [RunningTotal, RunningTotal],
  differs: (before: Dose, after: Dose) => boolean,
): DateRange | null {
  const test = (day: Day): boolean => differs(was(day) - was(day - 1), is(day) - is(day - 1));
  const span = { start: Infinity, end: -Infinity };
  for (let { start, end } of ranges) {
    while (start <= end && !test(start)) start += 1;
    while (end > start && !test(end)) end -= 1;
    if (start <= end) Object.assign(span, { start: Math.min(start, span.start), end: Math.max(end, span.end) });
  }
  return span.start <= span.end ? span : null;
}

export function lossOf({ before, after }: LedgerEdit, today: Day): Loss | null {
  if (!before || (before.entries === after?.entries && before.periods === after.periods)) return null;
  const [was, is] = [timelineOf(before, today).stretches, after ? timelineOf(after, today).stretches : []];
  const past = within(was, upTo(today - 1));
  const parts = partsIn([...was, ...is]).map(part => {
    const totals = [runningDose(ofPart(was, part)), runningDose(ofPart(is, part))] as const;
    return { part, totals, fromDays: totals[0](today - 1) - totals[1](today - 1) };
  });
  const { part, totals, fromDays } = largest(parts, each => each.fromDays);
  const dose = fromDays + ownPrior(before) - (after ? ownPrior(after) : 0);
  if (dose <= 0) return null;
  const { id: objectId, accessionNo } = before.object;
  return { objectId, accessionNo, part, dose, days: fromDays > 0 ? spanWhere(past, totals, (a, b) => b < a) : null };
}

export function lossesOf(edits: readonly LedgerEdit[], today: Day): Loss[] {
  return edits.flatMap(edit => lossOf(edit, today) ?? []);
}

/** The logged days whose dose an edit changes, other than by the rounding of a divided total. */
export function correctedDays({ before, after }: LedgerEdit, today: Day): DateRange | null {
  const kept = new Set(after?.entries);
  const touched = before?.entries.filter(entry => entry.status === 'logged' && !kept.has(entry)) ?? [];
  if (!touched.length) return null;
  return spanWhere(touched, [dailyTotal(before, today), dailyTotal(after, today)], (a, b) => Math.abs(a - b) > 1);
}

/** Thrown by the write path at a change that lowers received light without having said so. */
export class UnstatedLoss extends Refusal {
  readonly losses: readonly Loss[];

  constructor(losses: readonly Loss[]) {
    super('This would lower light that has already been received.');
    this.losses = losses;
  }
}

export function checkStated(losses: readonly Loss[], stated: ChangeSet['stated'] = []): void {
  const told = new Map(stated.map(({ objectId, dose }) => [objectId, dose]));
  if (losses.some(({ objectId, dose }) => dose > (told.get(objectId) ?? 0))) throw new UnstatedLoss(losses);
}
