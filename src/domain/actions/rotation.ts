import { type DateRange, type Day, uncovered, weekdayOf } from '../day';
import { FitCheck } from '../limits/fit';
import type { Hundredths } from '../quantities';
import { Refusal } from '../records/changes';
import type { Ledger } from '../records/ledger';
import type { Exhibition } from '../records/records';
import { bulkRow, type BulkRow, withPeriodsFor } from './bulk';
import { endOn } from './running';
import { addStay, roomDisplay, type StayContext, stayIds, stayOf } from './stay';

export interface RotationRequest extends DateRange {
  readonly spot: string;
  /** The weekday on which an object can go up in another's place. Monday is 0. */
  readonly changeover: number;
  readonly objects: readonly { readonly ledger: Ledger; readonly lux: Hundredths }[];
  /** When other objects already hang in this spot. */
  readonly taken: readonly DateRange[];
}

export interface Rotation {
  readonly rows: readonly BulkRow[];
  readonly stays: readonly (DateRange & { readonly ledger: Ledger })[];
  readonly uncovered: readonly DateRange[];
}

function nextChangeover(after: Day, weekday: number): Day {
  return after + ((weekday - weekdayOf(after) + 6) % 7) + 1;
}

/** The eve of each changeover within the range, and its last day. Latest first. */
function possibleEnds({ start, end }: DateRange, weekday: number): Day[] {
  const ends: Day[] = [];
  for (let day = nextChangeover(start, weekday); day <= end; day += 7) ends.push(day - 1);
  return [...ends, end].reverse();
}

/**
 * At each changeover, the first waiting object that can hang goes up for the longest stay that fits. A week in which none
 * can is left uncovered. An object that is already in the exhibition gives up its planned days from the rotation's start.
 */
export function planRotation(exhibition: Exhibition, request: RotationRequest, context: StayContext): Rotation {
  const { spot, changeover } = request;
  const rows = new Map<Ledger, BulkRow>();
  const freed = (ledger: Ledger): Ledger => endOn(ledger, stayIds(ledger, exhibition), request.start - 1, context);
  const waiting = request.objects.flatMap(({ ledger, lux }) => {
    const trial = bulkRow(ledger, each => withPeriodsFor(freed(each), request, context.allowance, context));
    rows.set(ledger, {
      ...trial,
      after: ledger,
      changes: [],
      refusal: trial.refusal ?? new Refusal('No dates are left on which it fits'),
    });
    return trial.refusal ? [] : { ledger, lux, check: new FitCheck(trial.after) };
  });

  const stays: Rotation['stays'][number][] = [];
  const hang = ({ start, end: last }: DateRange): Day | null => {
    for (const [index, { ledger, lux, check }] of waiting.entries()) {
      const end = possibleEnds({ start, end: last }, changeover).find(day =>
        check.fits(roomDisplay(exhibition, { start, end: day }, lux, spot)),
      );
      if (end === undefined) continue;
      const row = bulkRow(ledger, each => addStay(freed(each), exhibition, { start, end, lux, spot }, context));
      rows.set(ledger, row);
      if (row.refusal) continue;
      waiting.splice(index, 1);
      stays.push({ ledger, start, end });
      return end;
    }
    return null;
  };
  for (const free of uncovered(request, request.taken)) {
    for (let start = free.start; start <= free.end && waiting.length;) {
      const end = hang({ start, end: free.end });
      start = end === null ? nextChangeover(start, changeover) : end + 1;
    }
  }
  // One that hung in this spot under an earlier plan, and now gets no stay, must not keep days that others have taken.
  for (const { ledger } of waiting) {
    if (
      stayOf(ledger, exhibition).some(
        entry => entry.spot === spot && entry.status === 'planned' && entry.end >= request.start,
      )
    )
      rows.set(ledger, bulkRow(ledger, freed));
  }
  return { rows: [...rows.values()], stays, uncovered: uncovered(request, [...request.taken, ...stays]) };
}
