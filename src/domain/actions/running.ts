import type { Day } from '../day';
import { datedDetails } from '../dose/display';
import type { Hundredths } from '../quantities';
import { type ActionContext, Refusal } from '../records/changes';
import { checked, entryFields } from '../records/checks';
import type { Ledger } from '../records/ledger';
import type { Entry } from '../records/records';
import type { Id } from '../records/values';
import { addToDisplay, saveDisplay, splitAt } from './entries';
import { found, nameEntry, replaceEntries } from './ledgerEdit';

/** Steps on a display under way. Each takes the ids of its parts, and leaves the logged ones as they are. */

export interface Reading {
  readonly day: Day;
  readonly lux: Hundredths;
  readonly readBy: string | null;
  readonly meter: string | null;
  /** Apply it from the first unlogged day instead of from `day`. */
  readonly applyBack: boolean;
}

function replacePlanned(ledger: Ledger, ids: readonly Id[], replace: (entry: Entry) => readonly Entry[]): Ledger {
  return replaceEntries(ledger, ids, entry => (entry.status === 'planned' ? replace(entry) : entry));
}

export function logUpTo(ledger: Ledger, ids: readonly Id[], day: Day, context: ActionContext): Ledger {
  if (day > context.today) throw new Refusal('Days after today cannot be logged', 'day');
  const logged = (entry: Entry): Entry => ({
    ...entry,
    status: 'logged',
    loggedAt: context.now,
    updatedAt: context.now,
  });
  return replacePlanned(ledger, ids, entry => {
    const { before, from } = splitAt(ledger, entry, day + 1, context);
    return [...before.map(logged), ...from];
  });
}

/** Earlier days keep the old level, and so do later parts that have a more recent reading. */
export function applyReading(ledger: Ledger, ids: readonly Id[], reading: Reading, context: ActionContext): Ledger {
  const { day, lux, readBy, meter, applyBack } = reading;
  const read = (entry: Entry): Entry => {
    const fields = checked(entryFields, { ...entry, displayLux: lux, readOn: day, readBy, meter });
    return { ...entry, ...fields, updatedAt: context.now };
  };
  return replacePlanned(ledger, ids, entry => {
    if (entry.readOn !== null && entry.readOn > day && entry.start > day) return [entry];
    const { before, from } = splitAt(ledger, entry, applyBack ? entry.start : day, context);
    return [...before, ...from.map(read)];
  });
}

/** Drops the planned days after `day`. */
export function endOn(ledger: Ledger, ids: readonly Id[], day: Day, context: ActionContext): Ledger {
  return replacePlanned(ledger, ids, entry => {
    if (entry.end <= day) return [entry];
    if (entry.measuredTotal !== null) {
      throw new Refusal(`Edit ${nameEntry(entry, context)} itself: its measured total must be entered again`, 'day');
    }
    return entry.start > day ? [] : [{ ...entry, end: day, updatedAt: context.now }];
  });
}

/** Ends the display on `day` and logs it. */
export function takeDown(ledger: Ledger, ids: readonly Id[], day: Day, context: ActionContext): Ledger {
  return logUpTo(endOn(ledger, ids, day, context), ids, day, context);
}

/** Carries a display on from its last part, `id`. Days that are logged or measured stay as they are. */
export function extendTo(ledger: Ledger, id: Id, end: Day, context: ActionContext): Ledger {
  const last = found(ledger.entries, id);
  if (end <= last.end) throw new Refusal(`Choose a date after ${context.showDate(last.end)}`, 'end');
  if (last.status === 'planned' && last.measuredTotal === null)
    return saveDisplay(ledger, id, { ...last, end }, context);
  const details = datedDetails(last, day => day > last.end);
  return addToDisplay(
    ledger,
    last,
    { ...last, ...details, status: 'planned', measuredTotal: null, start: last.end + 1, end },
    context,
  );
}
