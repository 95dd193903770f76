import {
  contains,
  type DateRange,
  type Day,
  intersection,
  isOngoing,
  NO_END,
  onwardsFrom,
  overlaps,
  rangeText,
} from '../day';
import { samePart } from '../dose/parts';
import { partOf } from '../dose/split';
import { horizonOf } from '../dose/timeline';
import { FitCheck } from '../limits/fit';
import { Refusal } from '../records/changes';
import { checked, entryFields } from '../records/checks';
import { displayOf } from '../records/display';
import type { Ledger } from '../records/ledger';
import type { Entry } from '../records/records';
import type { Id } from '../records/values';
import { type BulkPlan, bulkPlan, bulkRow } from './bulk';
import { editDays, type PlanContext } from './days';
import { possibleEnds } from './rotation';
import { endOn } from './running';
import { settled } from './settle';

/** Shows another part from this day, until the next turn that is already planned. It goes on with the same display. */
export function turnPage(
  ledger: Ledger,
  id: Id,
  { day, part }: { day: Day; part: string },
  context: PlanContext,
): Ledger {
  const display = displayOf(ledger, id);
  const open = display.entries.find(entry => contains(entry, day));
  if (!open)
    throw new Refusal(`It is not on display then: its dates are ${rangeText(display, context.showDate)}`, 'day');
  const next = display.entries.find(entry => entry.start > day && !samePart(entry.part, open.part));
  return showing(ledger, id, { start: day, end: next ? next.start - 1 : NO_END }, part, context);
}

function showing(ledger: Ledger, id: Id, days: DateRange, name: string, context: PlanContext): Ledger {
  const part = ledger.entries.find(entry => samePart(entry.part, name))?.part ?? name;
  const shown = (entry: Entry): Entry => ({ ...entry, ...checked(entryFields, { ...entry, part }) });
  return settled(editDays(ledger, displayOf(ledger, id).entries, days, shown, context), context);
}

export interface PageRequest {
  readonly parts: readonly string[];
  readonly start: Day;
  /** The weekday on which a page can be turned. Monday is 0. */
  readonly changeover: number;
}

export interface PageTurns extends BulkPlan {
  readonly stays: readonly (DateRange & { readonly part: string })[];
  /** The new last day, where the openings run out before the display does. */
  readonly closes: Day | null;
}

/** At each turn, the first waiting part that can be shown gets the longest stay that fits. When none can, the book closes. */
export function planPages(
  ledger: Ledger,
  id: Id,
  { parts, start, changeover }: PageRequest,
  context: PlanContext,
): PageTurns {
  const { today, showDate } = context;
  const display = displayOf(ledger, id);
  if (start < today || !contains(display, start))
    throw new Refusal(`Choose a day from today on, within ${rangeText(display, showDate)}`, 'start');
  const last = isOngoing(display) ? horizonOf(ledger.periods, start, today) : display.end;
  const waiting = [...parts];
  const stays: PageTurns['stays'][number][] = [];
  let edited = ledger;

  const stayFrom = (from: Day): boolean => {
    const own = displayOf(edited, id).entries;
    const check = new FitCheck(
      editDays(edited, own, onwardsFrom(from), () => null, context),
      today,
    );
    const daysOf = (part: string, days: DateRange): Entry[] =>
      own
        .filter(entry => overlaps(entry, days))
        .map(entry => ({ ...partOf(edited, entry, intersection(entry, days)!, today), part }));
    for (const [index, part] of waiting.entries()) {
      const end = possibleEnds({ start: from, end: last }, changeover).find(day =>
        check.fits(daysOf(part, { start: from, end: day })),
      );
      if (end === undefined) continue;
      waiting.splice(index, 1);
      stays.push({ part, start: from, end });
      edited = showing(edited, id, onwardsFrom(from), part, context);
      return true;
    }
    return false;
  };
  let covered = start - 1;
  while (covered < last && stayFrom(covered + 1)) covered = stays[stays.length - 1]!.end;
  if (!stays.length)
    throw new Refusal(
      'None of these parts fits from that day. Add one that has light left, or lower the level',
      'parts',
    );

  // What is ongoing may stay open as far as its periods go: the next period gives each part a new allowance.
  const runsOn = covered === last || (isOngoing(display) && covered === ledger.periods[ledger.periods.length - 1]?.end);
  const row = bulkRow(ledger, (_, leaveOut) => {
    const why = runsOn ? 'the others cover every day' : 'the days that are left do not fit';
    if (waiting.length) leaveOut(`No stay for ${waiting.join(', ')}: ${why}`);
    return runsOn ? edited : endOn(edited, id, covered, context);
  });
  return {
    ...bulkPlan('Page turns saved', [row], context),
    summary: 'Page turns saved',
    stays,
    closes: runsOn ? null : covered,
  };
}
