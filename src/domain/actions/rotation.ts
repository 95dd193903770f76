import { type DateRange, type Day, uncovered, weekdayOf } from '../day';
import { FitCheck } from '../limits/fit';
import { goesWithoutPeriods, lastPossibleEnd } from '../limits/judge';
import { sameSpot, tenanciesOf, type Tenancy } from '../planning/spots';
import type { Hundredths } from '../quantities';
import { Refusal } from '../records/changes';
import { ENTRY_TOO_LONG } from '../records/checks';
import { datesOf } from '../records/display';
import { kindOf } from '../records/exhibitionKind';
import type { Ledger } from '../records/ledger';
import { type BulkPlan, bulkPlan, bulkRow, type BulkRow } from './bulk';
import type { PlanContext } from './days';
import type { Hanging } from './exhibitions';
import { withPeriodsFor } from './periods';
import { addStay, freedFrom, roomEntry } from './stay';

export interface RotationRequest extends DateRange {
  readonly spot: string;
  /** The weekday on which an object can go up in another's place. Monday is 0. */
  readonly changeover: number;
  readonly objects: readonly { readonly ledger: Ledger; readonly lux: Hundredths }[];
}

export interface Rotation extends BulkPlan {
  readonly stays: readonly (DateRange & { readonly ledger: Ledger })[];
  readonly uncovered: readonly DateRange[];
}

function nextChangeover(after: Day, weekday: number): Day {
  return after + ((weekday - weekdayOf(after) + 6) % 7) + 1;
}

/** The eve of each changeover within the range, and its last day. Latest first. */
export function possibleEnds({ start, end }: DateRange, weekday: number): Day[] {
  const ends: Day[] = [];
  for (let day = nextChangeover(start, weekday); day <= end; day += 7) ends.push(day - 1);
  return [...ends, end].reverse();
}

/**
 * At each changeover, the first waiting object that can hang goes up for the longest stay that fits. A week in which none
 * can is left uncovered. Every chosen object gives up its planned days in the exhibition from the rotation's start.
 */
export function planRotation(
  { exhibition, ledgers }: Hanging,
  request: RotationRequest,
  context: PlanContext,
): Rotation {
  const { changeover } = request;
  if (request.start < exhibition.start || request.end > datesOf(exhibition).end)
    throw new Refusal(
      `Choose dates within the ${kindOf(exhibition)}`,
      request.start < exhibition.start ? 'start' : 'end',
    );
  if (request.end > lastPossibleEnd(request.start, request.start)) throw new Refusal(ENTRY_TOO_LONG, 'end');
  const waiting = request.objects.map(({ ledger, lux }) => {
    const freed = freedFrom(ledger, exhibition, request.start, context);
    return {
      ledger,
      lux,
      freed,
      check: new FitCheck(withPeriodsFor(freed, request, context.allowance, context), context.today),
    };
  });
  const chosen = new Set(waiting.map(({ ledger }) => ledger.object.id));
  const inSpot = (some: readonly Ledger[]): Tenancy[] =>
    some.flatMap(tenanciesOf).filter(tenancy => sameSpot(tenancy, { exhibitionId: exhibition.id, spot: request.spot }));
  const spot = inSpot(ledgers)[0]?.spot ?? request.spot;
  const taken = inSpot([
    ...ledgers.filter(({ object }) => !chosen.has(object.id)),
    ...waiting.map(({ freed }) => freed),
  ]);

  const rows = new Map<Ledger, BulkRow>();
  const stays: Rotation['stays'][number][] = [];
  const hang = ({ start, end: last }: DateRange): Day | null => {
    for (const [index, { ledger, lux, freed, check }] of waiting.entries()) {
      const end = possibleEnds({ start, end: last }, changeover).find(day =>
        check.fits([roomEntry(exhibition, { start, end: day }, lux)]),
      );
      if (end === undefined) continue;
      // The stays that open and close the exhibition are planned to do so, and follow it if its dates change.
      const dates = { start: start === exhibition.start ? null : start, end: end === exhibition.end ? null : end };
      rows.set(
        ledger,
        bulkRow(ledger, () => addStay(freed, exhibition, { ...dates, lux, spot, endsOngoing: false }, context)),
      );
      waiting.splice(index, 1);
      stays.push({ ledger, start, end });
      return end;
    }
    return null;
  };
  for (const free of uncovered(request, taken)) {
    for (let start = free.start; start <= free.end && waiting.length;) {
      const end = hang({ start, end: free.end });
      start = end === null ? nextChangeover(start, changeover) : end + 1;
    }
  }
  const empty = uncovered(request, [...taken, ...stays]);
  for (const { ledger, freed, check } of waiting) {
    const lacksAllowance = !goesWithoutPeriods(ledger) && uncovered(request, check.ledger.periods).length > 0;
    rows.set(
      ledger,
      bulkRow(ledger, (_, leaveOut) => {
        if (lacksAllowance) throw new Refusal('It needs an allowance for these dates', 'allowance');
        leaveOut(
          empty.length
            ? 'It gets no stay: it fits on none of the dates that are left'
            : 'It gets no stay: the others cover every day',
        );
        return freed;
      }),
    );
  }
  const inOrder = request.objects.map(({ ledger }) => rows.get(ledger)!);
  return { ...bulkPlan('Rotation saved', inOrder, context), stays, uncovered: empty };
}
