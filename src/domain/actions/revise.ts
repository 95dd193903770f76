import { ALL_TIME, contains } from '../day';
import { datedDetails } from '../dose/display';
import { type ActionContext, Refusal, sameValue } from '../records/changes';
import { checked, RECORD_CHECKS } from '../records/checks';
import type { Ledger } from '../records/ledger';
import type { Entry, Exhibition } from '../records/records';
import { withPeriodsFor } from './bulk';
import { addToDisplay, saveDisplay } from './entries';
import { replaceEntries } from './ledgerEdit';
import { endOn } from './running';
import { extendStay, runsToTheEnd, type StayContext, stayIds, stayOf, withDatedLight } from './stay';

const WEEKLY_FIELDS = [
  'openWeekdays',
  'displayHours',
  'hoursByWeekday',
  'backgroundLux',
  'serviceLux',
  'serviceHours',
  'daylightLux',
  'daylightHours',
] as const;

function without<T>(items: readonly T[], others: readonly T[]): T[] {
  return items.filter(item => !others.some(other => sameValue(item, other)));
}

/** Patches only what changed, and only where the entry still has the room's old value, so edits made by hand survive. */
function patchRoom(ledger: Ledger, before: Exhibition, after: Exhibition, context: ActionContext): Ledger {
  const ids = stayIds(ledger, before);
  const patched = replaceEntries(ledger, ids, entry => {
    if (entry.status === 'logged') return entry;
    const fields = WEEKLY_FIELDS.filter(field => sameValue(entry[field], before[field])).map(field => [
      field,
      after[field],
    ]);
    const changed: Entry = {
      ...entry,
      ...Object.fromEntries(fields),
      holidays: without(entry.holidays, without(before.holidays, after.holidays)),
      extraLight: without(entry.extraLight, without(before.extraLight, after.extraLight)),
    };
    checked(RECORD_CHECKS.entries, changed);
    return sameValue(changed, entry) ? entry : { ...changed, updatedAt: context.now };
  });
  const added = {
    holidays: without(after.holidays, before.holidays),
    extraLight: without(after.extraLight, before.extraLight),
  };
  return withDatedLight(patched, ids, added, ALL_TIME, context);
}

function moveEnd(ledger: Ledger, before: Exhibition, after: Exhibition, context: StayContext): Ledger {
  if (after.end === before.end) return ledger;
  const { end } = stayOf(ledger, before).pop()!;
  if (after.end !== null && after.end <= end) return endOn(ledger, stayIds(ledger, before), after.end, context);
  return runsToTheEnd(ledger, before) ? extendStay(ledger, after, after.end, context) : ledger;
}

function openLater(ledger: Ledger, { id, start }: Exhibition, { now }: ActionContext): Ledger {
  return replaceEntries(ledger, stayIds(ledger, { id }), entry => {
    if (entry.status === 'logged' || entry.start >= start) return entry;
    if (entry.measuredTotal !== null)
      throw new Refusal('It has a measured total for the old dates. Edit its entry itself.');
    return entry.end < start ? [] : { ...entry, start, updatedAt: now };
  });
}

function openEarlier(ledger: Ledger, before: Exhibition, after: Exhibition, context: StayContext): Ledger {
  const [first] = stayOf(ledger, before);
  if (first?.start !== before.start) return ledger;
  const days = { start: after.start, end: first.start - 1 };
  const covered = withPeriodsFor(ledger, days, context.allowance, context);
  const opened =
    first.status === 'planned' && first.measuredTotal === null
      ? saveDisplay(covered, first.id, { ...first, start: days.start }, context)
      : addToDisplay(
          covered,
          first,
          {
            ...first,
            ...datedDetails(first, day => contains(days, day)),
            ...days,
            status: 'planned',
            measuredTotal: null,
          },
          context,
        );
  return withDatedLight(opened, stayIds(opened, after), after, days, context);
}

/** One object's part in any change to an exhibition: its dates, a closure day, an event, the room's light. */
export function reviseStay(ledger: Ledger, before: Exhibition, after: Exhibition, context: StayContext): Ledger {
  const patched = patchRoom(ledger, before, after, context);
  // Growing comes before shrinking, so that a show that moves to wholly new dates keeps its objects.
  if (after.start < before.start) return moveEnd(openEarlier(patched, before, after, context), before, after, context);
  const ended = moveEnd(patched, before, after, context);
  return after.start > before.start ? openLater(ended, after, context) : ended;
}
