import { editDays, roomOfDisplay } from '../../domain/actions/days';
import { editedByHand } from '../../domain/actions/entries';
import { patchDisplay } from '../../domain/actions/ledgerEdit';
import {
  byStart,
  contains,
  type DateRange,
  type Day,
  intersection,
  joined,
  overlaps,
  rangeText,
  uncovered,
} from '../../domain/day';
import { EntryDoses } from '../../domain/dose/entryDoses';
import { samePart } from '../../domain/dose/parts';
import { partOf, shareOf } from '../../domain/dose/split';
import { dosesOf } from '../../domain/dose/timeline';
import { found, sameValue } from '../../domain/records/changes';
import { checked, entryFields } from '../../domain/records/checks';
import { displayOf } from '../../domain/records/display';
import { datedDetails } from '../../domain/records/entry';
import { namesOf, pick } from '../../domain/records/field';
import { groupBy, type Ledger } from '../../domain/records/ledger';
import type { ExtraLight } from '../../domain/records/light';
import { BLANK_ENTRY, type Entry, type EntryFields } from '../../domain/records/records';
import type { Id } from '../../domain/records/values';
import { disagreement, inGroup, RowRefusal } from './mergeFields';
import type { MergeContext } from './objectDraft';

/** A row's days against the entries held before the file, however those have been split since. */

export type GivenEntry = Partial<EntryFields> & DateRange;

const REMARKS = ['readOn', 'readBy', 'meter', 'note'] as const;

function inOrder(extras: readonly ExtraLight[]): ExtraLight[] {
  return [...extras].sort((a, b) => a.day - b.day || a.lux - b.lux || a.hours - b.hours);
}

/** What the row says of the days of one held part. It leaves out its total, which is about all its days. */
function givenFor(row: GivenEntry, part: Entry, ledger: Ledger, today: Day): Partial<EntryFields> {
  const dated = datedDetails({ ...BLANK_ENTRY, ...row }, part);
  const given: Partial<Record<keyof EntryFields, unknown>> = {
    ...row,
    ...pick(
      dated,
      namesOf(dated).filter(name => name in row),
    ),
  };
  // An export lists what an entry's own loggers measured. Coming back, that is not news.
  const measured = dosesOf(ledger, part, today).measuredDays.filter(({ day }) => contains(part, day));
  if (sameValue(given.importedLoggerDays, measured)) delete given.importedLoggerDays;
  for (const name of ['start', 'end', 'measuredTotal'] as const) delete given[name];
  return given as Partial<EntryFields>;
}

/** The first field in which these held entries, which must cover the row's days in turn, differ from it. */
function difference(row: GivenEntry, entries: readonly Entry[], ledger: Ledger, today: Day): string | undefined {
  const parts = [...entries].sort(byStart).map(entry => partOf(ledger, entry, intersection(entry, row)!, today));
  if (parts[0]!.start !== row.start) return 'start';
  if (joined(parts).length > 1 || parts[parts.length - 1]!.end !== row.end) return 'end';
  for (const part of parts) {
    const { extraLight, ...given } = givenFor(row, part, ledger, today);
    const held = { ...part, ...datedDetails(part, part) };
    const field = disagreement(
      { ...given, part: samePart(given.part ?? null, part.part) ? undefined : given.part },
      held,
    );
    if (field) return field;
    // Naming a part changes the figures, so it is no mere filling of a blank.
    if (part.part === null && given.part) return 'part';
    if (extraLight && !sameValue(inOrder(extraLight), inOrder(held.extraLight))) return 'extraLight';
  }
  // A measured total that was not there before changes the figures, so it is no mere filling of a blank.
  const total = parts.reduce((sum, part) => sum + (part.measuredTotal ?? NaN), 0);
  return row.measuredTotal === undefined || row.measuredTotal === total ? undefined : 'measuredTotal';
}

export interface HeldMatch {
  readonly ledger: Ledger;
  /** The held displays that the row is about. */
  readonly displayIds: readonly Id[];
  /** The row's days that no held entry has. */
  readonly rest: readonly EntryFields[];
}

/** Leaves equal days as they are. Others are a problem or, with `replace`, take the row's values. A blank never erases. */
export function matchHeld(ledger: Ledger, row: GivenEntry, whole: EntryFields, context: MergeContext): HeldMatch {
  const { today, showDate } = context;
  const held = ledger.entries.filter(entry => overlaps(entry, row));
  if (!held.length) return { ledger, displayIds: [], rest: [whole] };
  const idsOf = (entries: readonly Entry[]): Id[] => entries.map(({ displayId }) => displayId);
  const candidates = [...groupBy(held, entry => entry.displayId).values(), held];
  const equal = candidates.find(entries => !difference(row, entries, ledger, today));
  if (equal) {
    const remarks = pick(
      row,
      REMARKS.filter(name => name in row),
    );
    const isNews = equal.some(entry => namesOf(remarks).some(name => entry[name] !== remarks[name]));
    return {
      ledger: isNews ? editDays(ledger, equal, row, part => ({ ...part, ...remarks }), context) : ledger,
      displayIds: idsOf(equal),
      rest: [],
    };
  }
  if (!context.replace) {
    const field = difference(row, held, ledger, today) ?? null;
    const dates = rangeText(displayOf(ledger, held[0]!.displayId), showDate);
    const message =
      field === 'start' || field === 'end'
        ? `These dates overlap the display ${dates}, which is already recorded.`
        : `This differs from what is already recorded for the display ${dates}.`;
    throw new RowRefusal(message, 'entry', field, true);
  }

  const share = (days: DateRange): EntryFields => shareOf(whole, days, () => new EntryDoses(whole, []));
  const replaced = (part: Entry): Entry => {
    const given = {
      ...givenFor(row, part, ledger, today),
      ...('measuredTotal' in row && pick(share(part), ['measuredTotal'])),
    };
    const unread = row.displayLux !== part.displayLux &&
      part.readOn !== null && { readOn: null, readBy: null, meter: null };
    const after = { ...part, ...inGroup('entry', () => checked(entryFields, { ...part, ...unread, ...given })) };
    const room = roomOfDisplay(found(ledger.displays, part.displayId), context);
    return room ? { ...after, editedByHand: editedByHand(after, part, room) } : after;
  };
  const edited = editDays(ledger, held, row, replaced, context);
  return {
    ledger:
      whole.status === 'logged'
        ? edited
        : idsOf(held).reduce((each, id) => patchDisplay(each, id, { takenDown: false }), edited),
    displayIds: idsOf(held),
    rest: uncovered(row, held).map(share),
  };
}
