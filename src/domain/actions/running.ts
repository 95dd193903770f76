import { type DateRange, type Day, FIRST_DAY, isOngoing, NO_END, onwardsFrom, upTo } from '../day';
import type { Hundredths } from '../quantities';
import { type ActionContext, Refusal } from '../records/changes';
import { displayOf, displaysOf, type WholeDisplay } from '../records/display';
import type { Ledger } from '../records/ledger';
import type { Display, Entry } from '../records/records';
import type { Id } from '../records/values';
import { editDays, placed, type PlanContext, redated, removeDays, roomOfDisplay } from './days';
import { patchDisplay } from './ledgerEdit';
import { addReading, applyBackFrom } from './readings';
import { OWN_END, settled } from './settle';

/** Steps on a whole display, however periods, readings and logging have cut it. */

export interface Reading {
  readonly day: Day;
  readonly lux: Hundredths;
  readonly readBy: string | null;
  readonly meter: string | null;
  readonly spotCheck?: boolean;
  /** Apply it from the first unlogged day instead of from `day`. */
  readonly applyBack: boolean;
}

export function logDays(ledger: Ledger, entries: readonly Entry[], day: Day, context: ActionContext): Ledger {
  if (day > context.today) throw new Refusal('Days after today cannot be logged', 'day');
  return settled(
    editDays(ledger, entries, upTo(day), part => ({ ...part, status: 'logged' }), context),
    context,
  );
}

export function logUpTo(ledger: Ledger, id: Id, day: Day, context: ActionContext): Ledger {
  return logDays(ledger, displayOf(ledger, id).entries, day, context);
}

/** It sets the level until the next reading. On logged days that is a correction, which changes no status or typed total. */
export function applyReading(ledger: Ledger, id: Id, reading: Reading, context: ActionContext): Ledger {
  const { day, lux, readBy, meter, spotCheck = false, applyBack } = reading;
  const added = addReading(ledger, id, { day, lux, readBy, meter, spotCheck }, context);
  return applyBack && !spotCheck ? applyBackFrom(added, id, day, context) : added;
}

/** How a display ends once its own action has given it this last day, or none. */
export function ownEnding(display: Display, end: Day, context: ActionContext): Partial<Display> {
  if (end !== NO_END) return OWN_END;
  return { ...OWN_END, ending: roomOfDisplay(display, context)?.end === null ? 'withExhibition' : 'whenTakenDown' };
}

/** Gives the display a last day of its own, earlier or later. With `NO_END` it runs on until it is taken down. */
export function endOn(ledger: Ledger, id: Id, end: Day, context: PlanContext): Ledger {
  const display = displayOf(ledger, id);
  if (end < display.start)
    throw new Refusal(`Its first day is ${context.showDate(display.start)}, so it cannot end before that`, 'day');
  const ended = redated(ledger, id, { start: display.start, end }, context);
  return placed(ledger, patchDisplay(ended, id, ownEnding(display, end, context)), context);
}

/** Fixes its last day, and logs it. */
export function takeDown(ledger: Ledger, id: Id, day: Day, context: PlanContext): Ledger {
  if (day > context.today)
    throw new Refusal('That is after today. To plan its last day, choose “End on a date”', 'day');
  return patchDisplay(logUpTo(endOn(ledger, id, day, context), id, day, context), id, { takenDown: true });
}

/** The ongoing display that could end the day before these dates, to make room for them. */
export function ongoingDuring(ledger: Ledger, dates: DateRange, exceptId?: Id): WholeDisplay | null {
  if (!ledger.entries.some(isOngoing)) return null;
  const canEnd = ({ id, start, entries }: WholeDisplay): boolean =>
    id !== exceptId &&
    start < dates.start &&
    entries.every(entry => entry.end < dates.start || (entry.status === 'planned' && entry.measuredTotal === null));
  return displaysOf(ledger).filter(isOngoing).filter(canEnd).pop() ?? null;
}

export function makeRoomFor(ledger: Ledger, dates: DateRange, exceptId: Id | undefined, context: PlanContext): Ledger {
  const ongoing = ongoingDuring(ledger, dates, exceptId);
  return ongoing ? endOn(ledger, ongoing.id, dates.start - 1, context) : ledger;
}

export function deleteEntries(ledger: Ledger, entries: readonly Entry[], context: ActionContext): Ledger {
  return removeDays(ledger, entries, onwardsFrom(FIRST_DAY), context);
}
