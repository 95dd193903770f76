import { type DateRange, type Day, FIRST_DAY, onwardsFrom, overlaps } from '../day';
import type { Hundredths } from '../quantities';
import { type ActionContext, Refusal } from '../records/changes';
import { checked, entryFields } from '../records/checks';
import { datedLight } from '../records/datedLight';
import { datesOf, displaysIn } from '../records/display';
import { newEntry, plannedEntry } from '../records/entry';
import { kindOf } from '../records/exhibitionKind';
import type { Ledger } from '../records/ledger';
import type { EntryFields, Exhibition } from '../records/records';
import { placed, type PlanContext, refuseOverlap, removeDays } from './days';
import { newDisplay } from './entries';
import { nextSequence, patchDisplay } from './ledgerEdit';
import { makeRoomFor } from './running';

/** Objects join and leave an exhibition. */

export interface StayRequest {
  readonly lux: Hundredths;
  /** Null: with the exhibition. */
  readonly start: Day | null;
  readonly end: Day | null;
  readonly spot: string | null;
  readonly caseName?: string | null;
  /** An ongoing display elsewhere ends the day before. */
  readonly endsOngoing: boolean;
}

/** Null is with the exhibition. What joins a permanent room that is already open has not hung there since it opened. */
export function defaultStart(exhibition: Exhibition, today: Day): Day | null {
  return exhibition.end === null && exhibition.start < today ? today : null;
}

export function roomEntry(exhibition: Exhibition, dates: DateRange, lux: Hundredths): EntryFields {
  return plannedEntry(dates, { ...exhibition, ...datedLight(exhibition, dates), displayLux: lux });
}

export function stayDates(exhibition: Exhibition, { start, end }: Pick<StayRequest, 'start' | 'end'>): DateRange {
  return { start: start ?? exhibition.start, end: end ?? datesOf(exhibition).end };
}

export function addStay(ledger: Ledger, exhibition: Exhibition, request: StayRequest, context: PlanContext): Ledger {
  const dates = stayDates(exhibition, request);
  if (dates.start < exhibition.start || dates.end > datesOf(exhibition).end || dates.start > dates.end)
    throw new Refusal(`Its dates must lie within the ${kindOf(exhibition)}’s`);
  refuseOverlap(
    displaysIn(ledger, exhibition)
      .flatMap(({ entries }) => entries)
      .find(entry => overlaps(entry, dates)),
    dates,
    context,
  );
  const free = request.endsOngoing ? makeRoomFor(ledger, dates, undefined, context) : ledger;
  const display = newDisplay(ledger, dates, context, {
    exhibitionId: exhibition.id,
    spot: request.spot,
    caseName: request.caseName ?? null,
    ending: request.end === null ? 'withExhibition' : 'onDate',
    startsWithExhibition: request.start === null,
  });
  const fields = checked(entryFields, roomEntry(exhibition, dates, request.lux));
  const entry = newEntry(
    fields,
    { objectId: ledger.object.id, displayId: display.id, periodId: null, sequence: nextSequence(free) },
    context,
  );
  return placed(free, { ...free, displays: [...free.displays, display], entries: [...free.entries, entry] }, context);
}

/** Its planned days in the exhibition from `day` on are dropped. */
export function freedFrom(ledger: Ledger, exhibition: Exhibition, day: Day, context: ActionContext): Ledger {
  const planned = displaysIn(ledger, exhibition).flatMap(({ entries }) =>
    entries.filter(({ status }) => status === 'planned'),
  );
  return removeDays(ledger, planned, onwardsFrom(day), context);
}

/** Logged entries stay in the ledger. With `keepsPast` so do planned days up to today, since that light may have fallen. */
export function leave(ledger: Ledger, exhibition: Exhibition, keepsPast: boolean, context: ActionContext): Ledger {
  const ended = freedFrom(ledger, exhibition, keepsPast ? context.today + 1 : FIRST_DAY, context);
  const apart = {
    exhibitionId: null,
    spot: null,
    caseName: null,
    ending: 'onDate',
    startsWithExhibition: false,
  } as const;
  return displaysIn(ended, exhibition).reduce((edited, { id }) => patchDisplay(edited, id, apart), ended);
}
