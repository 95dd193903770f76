import { z } from 'zod';
import { contains, type DateRange, type Day, FIRST_DAY, joined, rangeText, uncovered, upTo, within } from '../day';
import { EntryDoses } from '../dose/entryDoses';
import { type RunningTotal, totalOver } from '../dose/runningTotal';
import { type Stretch, timelineOf } from '../dose/timeline';
import type { Dose } from '../quantities';
import { type ActionContext, Refusal } from '../records/changes';
import { checked } from '../records/checks';
import { displayOf, displaysIn } from '../records/display';
import { plannedEntry } from '../records/entry';
import { groupBy, type Ledger } from '../records/ledger';
import type { Entry, Exhibition } from '../records/records';
import { type Id, VALID } from '../records/values';
import { mapped, type Work } from '../work';
import { type BulkEdit, type BulkPlan, bulkPlan, bulkRow, type BulkRow } from './bulk';
import { editDays } from './days';
import type { Hanging } from './exhibitions';
import { entryRanges, settled } from './settle';

/** One total for a room's past days, shared out to the objects that were up. */

export interface DosimeterRequest extends DateRange {
  readonly total: Dose;
  /** Null: every object that was up. */
  readonly objectIds: readonly Id[] | null;
  /** The objects that take it even where they have a logger or a typed total of their own. */
  readonly replacedIds: readonly Id[];
}

export interface DosimeterShare {
  readonly dose: Dose;
  readonly days: readonly DateRange[];
  /** The days that its own logger or typed total covers. */
  readonly measured: readonly DateRange[];
}

export interface DosimeterPlan extends BulkPlan {
  /** By object. */
  readonly shares: ReadonlyMap<Id, DosimeterShare>;
}

const TOTAL = z.object({ total: VALID.dose });
const DISPLAY_LIGHT_ONLY = { displayLux: 1, backgroundLux: 0, serviceLux: 0, daylightLux: 0, extraLight: [] };

/** The total, day by day, in proportion to the room's lit hours. */
function spreadOver(room: Exhibition, request: DosimeterRequest): RunningTotal {
  const lit = plannedEntry(request, { ...room, ...DISPLAY_LIGHT_ONLY });
  return new EntryDoses({ ...lit, measuredTotal: request.total }, []).doseThrough;
}

/** Days that an entry elsewhere owns are not days in this room. */
function daysUp(ledger: Ledger, room: Exhibition, range: DateRange, today: Day): Stretch<Entry>[] {
  const ids = new Set(displaysIn(ledger, room).map(({ id }) => id));
  return within(timelineOf(ledger, today).stretches, range).filter(({ doses }) => ids.has(doses.entry.displayId));
}

function measuredDaysOf(stretch: Stretch): DateRange[] {
  const { start, end, doses } = stretch;
  if (doses.entry.measuredTotal !== null) return [{ start, end }];
  return doses.measuredDays.filter(({ day }) => contains(stretch, day)).map(({ day }) => ({ start: day, end: day }));
}

/** Up to yesterday, from the day on which most objects went up or their last total ended. Null if that is not yet. */
export function dosimeterDates({ exhibition, ledgers }: Hanging, today: Day): { start: Day | null; end: Day } {
  const pasts = ledgers.map(ledger => daysUp(ledger, exhibition, upTo(today - 1), today)).filter(up => up.length);
  const end = pasts.length ? pasts.reduce((last, up) => Math.max(last, up[up.length - 1]!.end), FIRST_DAY) : today;
  const starts = pasts.flatMap(up => {
    const lastTotal = up.map(({ doses }) => doses.entry.measuredTotal !== null).lastIndexOf(true);
    return up[lastTotal + 1]?.start ?? [];
  });
  const [commonest] = [...groupBy(starts, day => day).values()].sort((a, b) => b.length - a.length || a[0]! - b[0]!);
  return { start: commonest?.[0] ?? null, end };
}

export function* recordDosimeter(
  { exhibition, ledgers }: Hanging,
  request: DosimeterRequest,
  context: ActionContext,
): Work<DosimeterPlan> {
  const { today, showDate } = context;
  const { start, end, total, objectIds, replacedIds } = request;
  if (end > today) throw new Refusal('A dosimeter’s last day cannot be after today', 'end');
  if (end < start) throw new Refusal('The last day must be on or after the first', 'end');
  checked(TOTAL, { total });
  const spread = spreadOver(exhibition, request);
  const shares = new Map<Id, DosimeterShare>();

  const record: BulkEdit = (ledger, leaveOut) => {
    const up = daysUp(ledger, exhibition, request, today);
    if (!up.length) throw new Refusal('It was not up here on those days');
    const measured = joined(up.flatMap(measuredDaysOf));
    const kept = replacedIds.includes(ledger.object.id) ? [] : measured;
    if (kept.length) leaveOut(`It keeps its own figure for ${kept.map(days => rangeText(days, showDate)).join(', ')}`);
    const days = joined(up).flatMap(run => uncovered(run, kept));
    shares.set(ledger.object.id, { days, measured, dose: days.reduce((sum, run) => sum + totalOver(spread, run), 0) });

    const edit = (held: Ledger, range: DateRange, displayId: Id, change: (part: Entry) => Partial<Entry>): Ledger =>
      editDays(held, displayOf(held, displayId).entries, range, part => ({ ...part, ...change(part) }), context);
    let edited = ledger;
    for (const stretch of up) {
      const { displayId } = stretch.doses.entry;
      // Each period gets its share here. Cut later, a total would be divided by the object's estimate instead.
      for (const range of uncovered(stretch, kept).flatMap(run => entryRanges(run, ledger.periods)))
        edited = edit(edited, range, displayId, part => ({ measuredTotal: totalOver(spread, part) }));
      edited = edit(edited, stretch, displayId, () => ({ status: 'logged' }));
    }
    return settled(edited, context);
  };
  const chosen = ledgers.filter(ledger =>
    objectIds ? objectIds.includes(ledger.object.id) : daysUp(ledger, exhibition, request, today).length,
  );
  const rows = yield* mapped(chosen, ledger => bulkRow(ledger, record));
  if (!shares.size) throw new Refusal(`No ${objectIds ? 'chosen ' : ''}object was up here on those days`, 'start');
  // Those that ask for a decision come first, and stay in place once it is made.
  const isPlain = ({ after }: BulkRow): number => Number(shares.get(after.object.id)?.measured.length === 0);
  rows.sort((a, b) => isPlain(a) - isPlain(b));
  return { ...bulkPlan('Dosimeter recorded', rows, context), shares };
}
