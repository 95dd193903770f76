import { cutBy, type DateRange, type Day, dayCount, isOngoing, LAST_DAY, overlaps, uncovered } from '../day';
import { EntryDoses } from '../dose/entryDoses';
import { runOf, shareOf, wholeOf } from '../dose/split';
import { lastPossibleEnd } from '../limits/judge';
import { periodsNeeded } from '../planning/periodDrafts';
import { MAX_ENTRY_DAYS } from '../quantities';
import { type ActionContext, found, Refusal, sameValue } from '../records/changes';
import { checked, ENTRY_TOO_LONG, entryFields } from '../records/checks';
import { withoutRoomDays, withRoomDays } from '../records/datedLight';
import { displayOf } from '../records/display';
import { newEntry, relitFrom } from '../records/entry';
import { namesOf, pick } from '../records/field';
import type { Ledger } from '../records/ledger';
import { type Light, WEEKLY_FIELDS } from '../records/light';
import {
  type Display,
  type Entry,
  ENTRY_FIELDS,
  type EntryFields,
  type Exhibition,
  makeDisplay,
} from '../records/records';
import type { Id } from '../records/values';
import { daysNeedingPeriods, entryInTheWay, type PlanContext, refuseOverlap, roomOfDisplay, TOO_LONG } from './days';
import { nextSequence, patchDisplay, withEntries } from './ledgerEdit';
import { withDrafts } from './periods';
import { deleteEntries, makeRoomFor, ownEnding } from './running';
import { entryRanges, settled } from './settle';

/** What the entry form saves. */

export interface EntryRequest {
  /** The entry that is edited, together with those that only a period's edge parts from it. Null for a new display. */
  readonly entryId: Id | null;
  readonly fields: EntryFields;
  /** Other light for the days from today on. */
  readonly fromToday: Partial<Pick<Light, 'displayLux' | 'displayHours'>>;
  /** An ongoing display that these dates meet ends the day before. Otherwise it gives way, and the clash is flagged. */
  readonly endsOngoing: boolean;
  /** Where these days now end sooner, the display's later entries stay, as a display of their own. */
  readonly keepsLater: boolean;
  readonly addsPeriods: boolean;
}

export const AS_TYPED = { entryId: null, fromToday: {}, endsOngoing: true, keepsLater: false, addsPeriods: true };

/** Only what has happened can be logged or measured. */
export function checkHasEnded(entry: Pick<EntryFields, 'status' | 'end' | 'measuredTotal'>, today: Day): void {
  if (entry.end <= today) return;
  if (entry.status === 'logged') throw new Refusal('A logged entry cannot end after today', 'end');
  if (entry.measuredTotal !== null)
    throw new Refusal('A measured total needs an entry that has ended', 'measuredTotal');
}

/** The last date that the form takes for a plan. What is already recorded may be longer, and can still be edited. */
export function lastEndFor(start: Day, old: DateRange | null, today: Day): Day {
  const recorded = old && start >= old.start ? (isOngoing(old) ? lastPossibleEnd(start, today) : old.end) : start;
  return Math.max(recorded, Math.min(LAST_DAY, start + MAX_ENTRY_DAYS - 1));
}

/** Logged days are history, so they may go on for longer where periods divide them. */
function checkLength(ledger: Ledger, fields: EntryFields, old: DateRange | null, today: Day): void {
  if (isOngoing(fields) || fields.end <= lastEndFor(fields.start, old, today)) return;
  if (fields.status === 'planned') throw new Refusal(TOO_LONG, 'end');
  if (cutBy(fields, ledger.periods).some(part => dayCount(part) > MAX_ENTRY_DAYS))
    throw new Refusal(ENTRY_TOO_LONG, 'end');
}

export function partsOfRequest(
  { fields, fromToday }: Pick<EntryRequest, 'fields' | 'fromToday'>,
  today: Day,
): EntryFields[] {
  if (!Object.keys(fromToday).length) return [fields];
  const unread = fromToday.displayLux === undefined ? {} : { readOn: null, readBy: null, meter: null };
  return relitFrom(fields, today, { ...fromToday, ...unread });
}

/** The display's entries after those that are edited. */
export function entriesAfter(ledger: Ledger, run: readonly Entry[]): Entry[] {
  const last = run[run.length - 1];
  return last ? displayOf(ledger, last.displayId).entries.filter(({ start }) => start > last.end) : [];
}

export function editedByHand(part: EntryFields, old: Entry, room: Exhibition): Entry['editedByHand'] {
  return WEEKLY_FIELDS.filter(name =>
    sameValue(part[name], old[name]) ? old.editedByHand.includes(name) : !sameValue(part[name], room[name]),
  );
}

/** The record as the days would find it: with room made for them, and with the periods that they lack. */
export function readiedFor(ledger: Ledger, request: EntryRequest, context: PlanContext): Ledger {
  const { fields, entryId } = request;
  const entry = entryId === null ? null : found(ledger.entries, entryId);
  const run = entry ? runOf(ledger, entry) : [];
  const old = entry && wholeOf(run);
  let edited = request.endsOngoing ? makeRoomFor(ledger, fields, entry?.displayId, context) : ledger;
  if (old && fields.end < old.end && !request.keepsLater)
    edited = deleteEntries(edited, entriesAfter(edited, run), context);
  if (fields.status === 'planned') checkLength(edited, fields, old, context.today);
  if (!request.addsPeriods) return edited;
  const days = daysNeedingPeriods(fields, context.today);
  const drafts = periodsNeeded(edited, days).map(draft =>
    context.allowance === null ? draft : { ...draft, allowance: context.allowance, approvedBy: null },
  );
  return withDrafts(edited, drafts, context);
}

export function newDisplay(
  ledger: Ledger,
  dates: DateRange,
  { newId }: Pick<ActionContext, 'newId'>,
  facts: Partial<Omit<Display, 'id' | 'objectId'>> = {},
): Display {
  return makeDisplay(facts, {
    id: newId(),
    objectId: ledger.object.id,
    ending: facts.ending ?? (isOngoing(dates) ? 'whenTakenDown' : 'onDate'),
  });
}

/** Adds a display, or puts these days in place of the edited ones. */
export function saveEntry(ledger: Ledger, request: EntryRequest, context: PlanContext): Ledger {
  const fields = checked(entryFields, request.fields);
  const parts = partsOfRequest({ ...request, fields }, context.today).map(part => checked(entryFields, part));
  checkHasEnded(fields, context.today);
  const entry = request.entryId === null ? null : found(ledger.entries, request.entryId);
  const run = entry ? runOf(ledger, entry) : [];
  const old = entry && wholeOf(run);
  const ready = readiedFor(ledger, request, context);
  checkLength(ready, fields, old, context.today);
  const isEdited = ({ id }: Entry): boolean => run.some(part => part.id === id);
  const sibling = ready.entries.find(
    other => other.displayId === entry?.displayId && !isEdited(other) && overlaps(other, fields),
  );
  refuseOverlap(sibling ?? entryInTheWay(ready, fields, isEdited), fields, context);
  if (old && parts.length === 1 && sameValue(fields, pick(old, namesOf(ENTRY_FIELDS)))) return settled(ready, context);

  const was = entry && displayOf(ready, entry.displayId);
  const display = was ?? newDisplay(ledger, fields, context);
  const room = roomOfDisplay(display, context);
  const place = { objectId: ledger.object.id, displayId: display.id, sequence: old?.sequence ?? nextSequence(ready) };
  const unused = [...run];
  const entries = parts.flatMap(given => {
    const typed = { ...given, ...withoutRoomDays(given, room, old ? uncovered(old, [fields]) : []) };
    const part = uncovered(typed, old ? [old] : []).reduce<EntryFields>(
      (lit, days) => withRoomDays(lit, room, days),
      typed,
    );
    return entryRanges(part, ready.periods).map(range => {
      const share = shareOf(part, range, () => new EntryDoses(part, ledger.loggerImports));
      const made = {
        ...newEntry(share, { ...place, periodId: range.periodId }, context),
        editedByHand: old && room ? editedByHand(part, old, room) : [],
      };
      const [replaced] = unused.splice(
        Math.max(
          0,
          unused.findIndex(({ periodId }) => periodId === range.periodId),
        ),
        1,
      );
      if (!replaced) return made;
      const kept = { ...made, id: replaced.id, loggedAt: made.loggedAt && (replaced.loggedAt ?? made.loggedAt) };
      return sameValue({ ...kept, updatedAt: replaced.updatedAt }, replaced) ? replaced : kept;
    });
  });
  const saved = withEntries(ready, [...ready.entries.filter(other => !isEdited(other)), ...entries]);
  if (!was) return settled({ ...saved, displays: [...saved.displays, display] }, context);
  const now = displayOf(saved, display.id);
  const facts = {
    ...(now.end !== was.end && ownEnding(was, now.end, context)),
    ...(now.start !== was.start && { startsWithExhibition: false }),
    ...(fields.status === 'planned' && old!.status === 'logged' && { takenDown: false }),
  };
  return settled(patchDisplay(saved, display.id, facts), context);
}
