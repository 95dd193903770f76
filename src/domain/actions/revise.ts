import { FIRST_DAY, onwardsFrom, overlaps, rangeText } from '../day';
import { type ActionContext, attempt, Refusal, sameValue } from '../records/changes';
import { checked, entryFields } from '../records/checks';
import { datedLight, minusLight, plusLight, withoutRoomDays, withRoomDays } from '../records/datedLight';
import { datesOf, displaysIn, type WholeDisplay } from '../records/display';
import { moved } from '../records/entry';
import { pick } from '../records/field';
import type { Ledger } from '../records/ledger';
import { WEEKLY_FIELDS } from '../records/light';
import type { Entry, Exhibition } from '../records/records';
import { type LeaveOut, noteMeasuredTotal } from './bulk';
import { editDays, placed, type PlanContext, redated } from './days';
import { nameEntry, patchDisplay, replaceEntries } from './ledgerEdit';
import { settled } from './settle';

/** One object's part in a change to its exhibition. */

export interface Revision {
  readonly before: Exhibition;
  readonly after: Exhibition;
  /** The days by which every display moves. */
  readonly postponedBy: number;
  /** Displays with a later end of their own end with the exhibition too. */
  readonly endsOwnDates: boolean;
  /** Days before today keep the room's old hours and levels. */
  readonly onlyFromToday: boolean;
}

/** The room's new hours and levels reach planned days, apart from what was edited by hand. Closures and events reach all. */
export function relit(ledger: Ledger, { before, after, onlyFromToday }: Revision, context: ActionContext): Ledger {
  const entriesOf = (held: Ledger): Entry[] => displaysIn(held, before).flatMap(({ entries }) => entries);
  const changed = WEEKLY_FIELDS.filter(name => !sameValue(before[name], after[name]));
  const relight = (part: Entry): Entry => {
    const lit = {
      ...part,
      ...pick(
        after,
        changed.filter(name => !part.editedByHand.includes(name)),
      ),
    };
    checked(entryFields, lit);
    return lit;
  };
  const planned = changed.length ? entriesOf(ledger).filter(({ status }) => status === 'planned') : [];
  const weekly = editDays(ledger, planned, onwardsFrom(onlyFromToday ? context.today : FIRST_DAY), relight, context);
  const [added, removed] = [minusLight(after, before), minusLight(before, after)];
  const dated = (entry: Entry): Entry => ({
    ...entry,
    ...plusLight(minusLight(entry, removed), datedLight(added, entry)),
  });
  return settled(replaceEntries(weekly, entriesOf(weekly), dated, context), context);
}

function postponed(ledger: Ledger, { after, postponedBy }: Revision, context: ActionContext): Ledger {
  const entries = displaysIn(ledger, after).flatMap(display => display.entries);
  const fixed = entries.find(
    entry =>
      entry.status === 'logged' ||
      entry.measuredTotal !== null ||
      entry.loggerImportIds.length + entry.importedLoggerDays.length > 0,
  );
  if (fixed) throw new Refusal(`It has ${nameEntry(fixed, context)}, which cannot move`);
  const move = (entry: Entry): Entry => {
    const later = moved({ ...entry, ...withoutRoomDays(entry, after, [entry]) }, postponedBy);
    return withRoomDays(later, after, later);
  };
  return replaceEntries(ledger, entries, move, context);
}

/** It has an end of its own, which now lies beyond the exhibition's. */
export function outlasts(display: WholeDisplay, { before, after, postponedBy }: Revision): boolean {
  const { end } = datesOf(after);
  const endsSooner = after.end !== null && (before.end === null || after.end < before.end + postponedBy);
  return endsSooner && display.ending !== 'withExhibition' && !display.takenDown && display.end > end;
}

export function redatedWith(ledger: Ledger, revision: Revision, leaveOut: LeaveOut, context: PlanContext): Ledger {
  const { after, postponedBy, endsOwnDates } = revision;
  const { showDate } = context;
  const show = datesOf(after);
  let edited = postponedBy ? postponed(ledger, revision, context) : ledger;
  for (const display of displaysIn(edited, after)) {
    const { id } = display;
    const isAsked = outlasts(display, revision);
    if (isAsked && !endsOwnDates) leaveOut(`It keeps its own dates, ${rangeText(display, showDate)}`);
    if (isAsked && endsOwnDates) edited = patchDisplay(edited, id, { ending: 'withExhibition' });
    const follows = display.ending === 'withExhibition' || (isAsked && endsOwnDates);
    const dates = {
      start: display.startsWithExhibition ? show.start : display.start,
      end: follows ? show.end : display.end,
    };
    if (follows && dates.end < display.start && !display.startsWithExhibition) {
      edited = replaceEntries(edited, display.entries, () => [], context);
    } else if (dates.start > dates.end || !overlaps(dates, display)) {
      throw new Refusal(
        `Its dates, ${rangeText(display, showDate)}, lie outside the ${after.end === null ? 'room' : 'exhibition'}’s`,
      );
    } else if (dates.start !== display.start || dates.end !== display.end) {
      edited = redated(edited, id, dates, context);
    }
  }
  return placed(ledger, edited, context);
}

/** Where its dates cannot follow, the object still gets the room's light, and is named. */
export function reviseStay(ledger: Ledger, revision: Revision, leaveOut: LeaveOut, context: PlanContext): Ledger {
  const lit = relit(ledger, revision, context);
  noteMeasuredTotal(ledger, lit, leaveOut);
  const dated = attempt(() => redatedWith(lit, revision, leaveOut, context));
  if (!(dated instanceof Refusal)) return dated;
  leaveOut(`It keeps its dates. ${dated.message}`);
  return lit;
}
