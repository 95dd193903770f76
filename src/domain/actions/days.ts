import {
  byStart,
  contains,
  type DateRange,
  type Day,
  dayCount,
  intersection,
  isOngoing,
  NO_END,
  onwardsFrom,
  overlaps,
  uncovered,
  upTo,
} from '../day';
import { canJoin, partOf, wholeOf } from '../dose/split';
import { lastPossibleEnd } from '../limits/judge';
import { daysAfter, daysBefore } from '../planning/newDays';
import type { Dose } from '../quantities';
import { type ActionContext, Refusal, sameValue } from '../records/changes';
import { type DatedLight, plusLight, withoutRoomDays } from '../records/datedLight';
import { displayOf, displaysOf, overlapping, type WholeDisplay } from '../records/display';
import { datedDetails } from '../records/entry';
import type { Ledger } from '../records/ledger';
import type { Display, Entry, Exhibition } from '../records/records';
import type { Id } from '../records/values';
import { nameEntry, patchDisplay, replaceEntries, withEntries } from './ledgerEdit';
import { withPeriodsFor } from './periods';
import { OWN_END, settled } from './settle';

/** The few ways in which a display's days can change. Actions are made of these, and end with `placed` or `settled`. */

export interface PlanContext extends ActionContext {
  /** For new periods that neither a policy nor another period gives one. Without it, such days go without a period. */
  readonly allowance: Dose | null;
}

export function roomOfDisplay({ exhibitionId }: Display, { exhibitions }: ActionContext): Exhibition | undefined {
  return exhibitions.find(({ id }) => id === exhibitionId);
}

/** Edits the days of these entries that lie in the range, cutting an entry where the edit changes only part of it. */
export function editDays(
  ledger: Ledger,
  entries: readonly Entry[],
  days: DateRange,
  edit: (part: Entry) => Entry | null,
  context: ActionContext,
): Ledger {
  const replace = (entry: Entry): Entry | Entry[] => {
    const part = (range: DateRange): Entry => partOf(ledger, entry, range, context.today);
    const inside = part(intersection(entry, days)!);
    const edited = edit(inside);
    return sameValue(edited, inside)
      ? entry
      : [...uncovered(entry, [days]).map(part), ...(edited ? [edited] : [])].sort(byStart);
  };
  return replaceEntries(
    ledger,
    entries.filter(entry => overlaps(entry, days)),
    replace,
    context,
  );
}

/** Takes these entries' days in the range out of the record. A display that loses an end has a date of its own there. */
export function removeDays(ledger: Ledger, entries: readonly Entry[], days: DateRange, context: ActionContext): Ledger {
  const ids = new Set(entries.map(({ id }) => id));
  const loses = (entry: Entry, day: Day): boolean => ids.has(entry.id) && contains(days, day);
  const marked = displaysOf(ledger).reduce(
    (edited, { id, first, last }) =>
      patchDisplay(edited, id, {
        ...(loses(last, last.end) && OWN_END),
        ...(loses(first, first.start) && { startsWithExhibition: false }),
      }),
    ledger,
  );
  return settled(
    editDays(marked, entries, days, () => null, context),
    context,
  );
}

/** Drops the days outside `dates`. Their own holidays and events stay with the entry at that end, for if it grows again. */
function trimmed(ledger: Ledger, display: WholeDisplay, dates: DateRange, context: ActionContext): Ledger {
  const { entries } = display;
  const room = roomOfDisplay(display, context);
  const trim = (entry: Entry): Entry | Entry[] => {
    const kept = intersection(entry, dates);
    if (!kept) return [];
    if (entry.measuredTotal !== null && dayCount(kept) < dayCount(entry))
      throw new Refusal(`Edit ${nameEntry(entry, context)} itself: its measured total must be entered again`, 'day');
    const dropped = entries.filter(
      other =>
        (other.end < dates.start && kept.start === dates.start) || (other.start > dates.end && kept.end === dates.end),
    );
    const light = dropped.reduce<DatedLight>(plusLight, entry);
    const lost = [...uncovered(entry, [kept]), ...dropped];
    return lost.length ? { ...entry, ...withoutRoomDays(light, room, lost), ...kept } : entry;
  };
  return replaceEntries(ledger, entries, trim, context);
}

/** Adds `days` beside `entry`: as part of it where that changes nothing else, and otherwise as an entry of their own. */
function grown(ledger: Ledger, entry: Entry, days: Entry, context: ActionContext): Ledger {
  const kept = {
    ...entry,
    ...datedDetails(entry, days.start > entry.start ? upTo(entry.end) : onwardsFrom(entry.start)),
  };
  const [first, second] = [kept, days].sort(byStart) as [Entry, Entry];
  if (canJoin(first, second, ledger.loggerImports) && !overlapping(ledger, entry).length)
    return replaceEntries(ledger, [entry], () => wholeOf([first, second]), context);
  const { entries } = replaceEntries(ledger, [entry], () => kept, context);
  return withEntries(ledger, [...entries, { ...days, id: context.newId(), updatedAt: context.now }]);
}

/** Gives a display these dates, which must meet those that it has. How it ends is for the caller to record. */
export function redated(ledger: Ledger, id: Id, dates: DateRange, context: ActionContext): Ledger {
  let edited = trimmed(ledger, displayOf(ledger, id), dates, context);
  const { last, ...display } = displayOf(edited, id);
  const room = roomOfDisplay(display, context);
  if (dates.end > last.end) edited = grown(edited, last, daysAfter(last, dates.end, room), context);
  const { first } = displayOf(edited, id);
  return dates.start < first.start ? grown(edited, first, daysBefore(first, dates.start, room), context) : edited;
}

/**
 * The entry that stops a display from having these days. What is ongoing gives way to dated days that start later, and
 * the clash is flagged. Nothing can be ongoing in two places.
 */
export function entryInTheWay(ledger: Ledger, days: DateRange, isOwn: (entry: Entry) => boolean): Entry | undefined {
  const givesWay = (other: Entry): boolean =>
    isOngoing(days)
      ? !isOngoing(other) && other.start > days.start
      : isOngoing(other) && displayOf(ledger, other.displayId).start < days.start;
  return ledger.entries.filter(other => overlaps(other, days) && !isOwn(other) && !givesWay(other)).sort(byStart)[0];
}

export function refuseOverlap(entry: Entry | undefined, days: DateRange, context: ActionContext): void {
  if (entry) throw new Refusal(`Overlaps ${nameEntry(entry, context)}`, entry.start <= days.start ? 'start' : 'end');
}

export const TOO_LONG = 'A plan can be at most 3,660 days long. Check the year, or choose “Until further notice”';

/** An ongoing display needs its periods only as far as today. */
export function daysNeedingPeriods({ start, end }: DateRange, today: Day): DateRange {
  return { start, end: end === NO_END ? Math.max(start, today) : end };
}

/** Checks the days that an edit has given to displays, adds the periods that they lack, and settles the ledger. */
export function placed(before: Ledger, after: Ledger, context: PlanContext): Ledger {
  const { today, allowance } = context;
  const old = new Map(displaysOf(before).map(display => [display.id, display]));
  let edited = after;
  for (const display of displaysOf(after)) {
    const was = old.get(display.id);
    if (was?.start === display.start && was.end === display.end) continue;
    for (const days of uncovered(display, was ? [was] : []))
      refuseOverlap(
        entryInTheWay(after, days, entry => entry.displayId === display.id),
        days,
        context,
      );
    const reachesFurther = !was || isOngoing(was) || display.end > was.end;
    if (reachesFurther && !isOngoing(display) && display.end > lastPossibleEnd(display.start, today))
      throw new Refusal(TOO_LONG, 'end');
    for (const days of uncovered(daysNeedingPeriods(display, today), was ? [daysNeedingPeriods(was, today)] : []))
      edited = withPeriodsFor(edited, days, allowance, context);
  }
  return settled(edited, context);
}
