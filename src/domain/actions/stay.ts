import { byStart, contains, type DateRange, type Day } from '../day';
import { datedDetails, plannedDisplay } from '../dose/display';
import type { Dose, Hundredths } from '../quantities';
import { type ActionContext, Refusal, sameValue } from '../records/changes';
import type { Ledger } from '../records/ledger';
import type { Entry, EntryFields, Exhibition } from '../records/records';
import type { Id } from '../records/values';
import { withPeriodsFor } from './bulk';
import { deleteEntries, saveDisplay } from './entries';
import { replaceEntries } from './ledgerEdit';
import { endOn, extendTo } from './running';

/** An object's stay in an exhibition is nothing but ordinary entries that point to it. */

export interface StayContext extends ActionContext {
  /** For new periods that neither a policy nor an earlier period gives one. */
  readonly allowance: Dose | null;
}

export interface StayRequest {
  readonly lux: Hundredths;
  /** Null for the exhibition's own. */
  readonly start: Day | null;
  readonly end: Day | null;
  readonly spot: string | null;
}

/** How long before a permanent room's periods end it asks for the next ones. */
const NOTICE_DAYS = 60;

export function stayOf(ledger: Ledger, exhibition: Pick<Exhibition, 'id'>): Entry[] {
  return ledger.entries.filter(entry => entry.exhibitionId === exhibition.id).sort(byStart);
}

export function stayIds(ledger: Ledger, exhibition: Pick<Exhibition, 'id'>): Id[] {
  return stayOf(ledger, exhibition).map(({ id }) => id);
}

/** Whether the stay ends with the exhibition. Until further notice, that is wherever a budget period ran out. */
export function runsToTheEnd(ledger: Ledger, exhibition: Exhibition): boolean {
  const end = stayOf(ledger, exhibition).pop()?.end;
  return exhibition.end === null ? ledger.periods.some(period => period.end === end) : end === exhibition.end;
}

export function needsNextPeriod(ledger: Ledger, exhibition: Exhibition, today: Day): boolean {
  return (
    exhibition.end === null &&
    runsToTheEnd(ledger, exhibition) &&
    stayOf(ledger, exhibition).pop()!.end <= today + NOTICE_DAYS
  );
}

export function roomDisplay(
  exhibition: Exhibition,
  range: DateRange,
  lux: Hundredths,
  spot: string | null,
): EntryFields {
  const display = plannedDisplay(range, { ...exhibition, displayLux: lux });
  return { ...display, ...datedDetails(display, day => contains(range, day)), exhibitionId: exhibition.id, spot };
}

/** With no end, it covers today and runs on to the end of that period. */
function covering(ledger: Ledger, start: Day, end: Day | null, context: StayContext): { ledger: Ledger; end: Day } {
  const until = end ?? Math.max(start, context.today);
  const covered = withPeriodsFor(ledger, { start, end: until }, context.allowance, context);
  return { ledger: covered, end: end ?? covered.periods.find(period => contains(period, until))!.end };
}

export function addStay(ledger: Ledger, exhibition: Exhibition, request: StayRequest, context: StayContext): Ledger {
  const start = request.start ?? exhibition.start;
  const wanted = request.end ?? exhibition.end;
  if (start < exhibition.start || (wanted ?? start) > (exhibition.end ?? Infinity) || start > (wanted ?? start)) {
    throw new Refusal('Its dates must lie within the exhibition’s');
  }
  const covered = covering(ledger, start, wanted, context);
  return saveDisplay(
    covered.ledger,
    null,
    roomDisplay(exhibition, { start, end: covered.end }, request.lux, request.spot),
    context,
  );
}

function union<T>(own: readonly T[], added: readonly T[]): T[] {
  return [...own, ...added.filter(item => !own.some(other => sameValue(item, other)))];
}

/** Gives planned entries the closure days and events of `room` that fall on these days. */
export function withDatedLight(
  ledger: Ledger,
  ids: readonly Id[],
  room: Pick<Exhibition, 'holidays' | 'extraLight'>,
  days: DateRange,
  { now }: ActionContext,
): Ledger {
  return replaceEntries(ledger, ids, entry => {
    const applies = (day: Day): boolean => entry.status === 'planned' && contains(entry, day) && contains(days, day);
    const holidays = union(entry.holidays, room.holidays.filter(applies)).sort((a, b) => a - b);
    const extraLight = union(
      entry.extraLight,
      room.extraLight.filter(({ day }) => applies(day)),
    );
    return holidays.length + extraLight.length > entry.holidays.length + entry.extraLight.length
      ? { ...entry, holidays, extraLight, updatedAt: now }
      : entry;
  });
}

/** To `end` or, with none, through the next period. The object keeps its own light, with the room's dated days added. */
export function extendStay(ledger: Ledger, exhibition: Exhibition, end: Day | null, context: StayContext): Ledger {
  const last = stayOf(ledger, exhibition).pop()!;
  const covered = covering(ledger, last.end + 1, end, context);
  const extended = extendTo(covered.ledger, last.id, covered.end, context);
  return withDatedLight(
    extended,
    stayIds(extended, exhibition),
    exhibition,
    { start: last.end + 1, end: covered.end },
    context,
  );
}

/** Logged entries stay in the ledger. So do planned days up to `keepUntil`, since that light may really have fallen. */
export function leave(ledger: Ledger, exhibition: Exhibition, keepUntil: Day, context: ActionContext): Ledger {
  const ids = stayIds(ledger, exhibition);
  const unwanted = stayOf(ledger, exhibition).filter(({ status, start }) => status === 'planned' && start > keepUntil);
  const ended = endOn(
    deleteEntries(
      ledger,
      unwanted.map(({ id }) => id),
    ),
    ids,
    keepUntil,
    context,
  );
  return replaceEntries(ended, ids, entry => ({ ...entry, exhibitionId: null, spot: null }));
}
