import { NO_END, onwardsFrom, toIso } from '../day';
import { EntryDoses } from '../dose/entryDoses';
import { sameSpot, type Tenancy } from '../planning/spots';
import type { Dose } from '../quantities';
import { found, sameValue } from '../records/changes';
import { displaysOf, type WholeDisplay } from '../records/display';
import { plannedEntry } from '../records/entry';
import type { Ledger } from '../records/ledger';
import { type Light, roomOf, WEEKLY_FIELDS } from '../records/light';
import type { Display, Entry, Exhibition } from '../records/records';
import type { Id } from '../records/values';
import { mapped, type Work } from '../work';
import { type BulkPlan, bulkPlan, bulkRow } from './bulk';
import { type PlanContext, redated } from './days';
import { patchDisplay } from './ledgerEdit';
import { endOn } from './running';
import { settled } from './settle';
import { withTouchingJoined } from './touching';

/**
 * Format 1 stored entries alone, and guessed the rest from their dates. This records once what those guesses were. It
 * takes a ledger in which each entry is a display of its own, and changes no figure in any period.
 */

export interface Surroundings {
  readonly exhibitions: readonly Exhibition[];
  /** Of all objects. */
  readonly tenancies: readonly Tenancy[];
}

const A_WEEK = { start: 0, end: 6 };

function weeklyDose(light: Light): Dose {
  return new EntryDoses(plannedEntry(A_WEEK, { ...light, holidays: [], extraLight: [] }), []).total;
}

/** A logged entry also differs from a room that changed later, so there only the brighter of the two is taken as meant. */
function withHandEdits(entry: Entry, room: Exhibition | undefined): Entry {
  if (!room || (entry.status === 'logged' && weeklyDose(entry) <= weeklyDose({ ...entry, ...roomOf(room) })))
    return entry;
  return { ...entry, editedByHand: WEEKLY_FIELDS.filter(name => !sameValue(entry[name], room[name])) };
}

function factsOf(
  ledger: Ledger,
  display: WholeDisplay,
  room: Exhibition | undefined,
  taken: readonly Tenancy[],
): Partial<Display> {
  const { periods, entries } = ledger;
  const startsWithExhibition = display.start === room?.start;
  if (room && room.end !== null)
    return { startsWithExhibition, ending: display.end === room.end ? 'withExhibition' : 'onDate' };
  const { spot } = display;
  const successors =
    room && spot !== null ? taken.filter(other => sameSpot(other, { exhibitionId: room.id, spot })) : [];
  if ([...entries, ...successors].some(({ end }) => end > display.end)) return { startsWithExhibition };
  const isPlanned = display.last.status === 'planned';
  const reachesLastDay = display.end === periods[periods.length - 1]?.end;
  if (room && isPlanned && reachesLastDay)
    return { startsWithExhibition, ending: 'withExhibition', review: 'madeOngoing' };
  const mayGoOn = room
    ? periods.some(({ end }) => end === display.end) || (isPlanned && display.spot === null)
    : reachesLastDay;
  return { startsWithExhibition, review: mayGoOn ? 'endUnknown' : null };
}

function fromFormat1(old: Ledger, { exhibitions, tenancies }: Surroundings): Ledger {
  const { object, periods } = old;
  const roomFor = (id: Id): Exhibition | undefined =>
    exhibitions.find(room => room.id === found(old.displays, id).exhibitionId);
  const moments = [
    object.updatedAt,
    ...periods.map(({ createdAt }) => createdAt),
    ...old.entries.map(({ updatedAt }) => updatedAt),
  ];
  const whole = withTouchingJoined(
    {
      ...old,
      object: { ...object, sampleEdited: object.isSample && moments.some(moment => moment !== object.createdAt) },
      entries: old.displays.some(({ exhibitionId }) => exhibitionId)
        ? old.entries.map(entry => withHandEdits(entry, roomFor(entry.displayId)))
        : old.entries,
    },
    () => true,
  );
  return displaysOf(whole).reduce((ledger, display) => {
    const facts = factsOf(whole, display, display.exhibitionId ? roomFor(display.id) : undefined, tenancies);
    const marked = patchDisplay(ledger, display.id, facts);
    if (facts.review !== 'madeOngoing') return marked;
    // Ids and moments come from the old records, so that a database and its backup upgrade alike.
    const { id, updatedAt, end } = display.last;
    const context = { today: end, now: updatedAt, newId: () => `${id}-on`, showDate: toIso, exhibitions };
    return settled(redated(marked, display.id, onwardsFrom(display.start), context), context);
  }, whole);
}

/** One object's records from an earlier format, as this one keeps them. */
export function upgraded(ledger: Ledger, from: number, around: Surroundings): Ledger {
  return from === 1 ? fromFormat1(ledger, around) : ledger;
}

/** Answers the upgrade's question: the displays in `goOn` run on until they are taken down, and the others are right. */
export function* answerReviews(
  ledgers: readonly Ledger[],
  goOn: ReadonlySet<Id>,
  context: PlanContext,
): Work<BulkPlan> {
  const answer = (ledger: Ledger, { id }: Display): Ledger =>
    goOn.has(id) ? endOn(ledger, id, NO_END, context) : patchDisplay(ledger, id, { review: null });
  const rows = yield* mapped(ledgers, ledger =>
    bulkRow(ledger, held => held.displays.filter(({ review }) => review).reduce(answer, held)),
  );
  return bulkPlan('Displays checked', rows, context);
}
