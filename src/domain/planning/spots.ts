import { uniqueKey } from '../accession';
import { byStart, type DateRange, type Day, intersection, onwardsFrom, overlaps, rangeText, uncovered } from '../day';
import type { LedgerEdit } from '../dose/received';
import { type ActionContext, Refusal } from '../records/changes';
import { datesOf, displaysOf } from '../records/display';
import { groupBy, type Ledger } from '../records/ledger';
import type { Exhibition, MuseumObject } from '../records/records';
import type { Id } from '../records/values';

/** A spot holds one object at a time. */

/** The days on which one object holds a spot. */
export interface Tenancy extends DateRange {
  readonly exhibitionId: Id;
  readonly spot: string;
  readonly object: MuseumObject;
}

export interface SpotState {
  readonly spot: string;
  /** From today on. */
  readonly empty: readonly DateRange[];
  /** Two objects at once, which only records from an earlier release can have. */
  readonly shared: readonly [Tenancy, Tenancy] | null;
}

export function tenanciesOf(ledger: Ledger | null): Tenancy[] {
  if (!ledger?.displays.some(({ spot }) => spot !== null)) return [];
  return displaysOf(ledger).flatMap(({ exhibitionId, spot, start, end }) =>
    exhibitionId === null || spot === null ? [] : { exhibitionId, spot, start, end, object: ledger.object },
  );
}

export function sameSpot(
  a: Pick<Tenancy, 'exhibitionId' | 'spot'>,
  b: Pick<Tenancy, 'exhibitionId' | 'spot'>,
): boolean {
  return a.exhibitionId === b.exhibitionId && uniqueKey(a.spot) === uniqueKey(b.spot);
}

function clash(a: Tenancy, b: Tenancy): boolean {
  return overlaps(a, b) && a.object.id !== b.object.id && sameSpot(a, b);
}

/** The days in spots that an edit adds. */
export function newTenancies({ before, after }: LedgerEdit): Tenancy[] {
  const held = tenanciesOf(before);
  return tenanciesOf(after).flatMap(tenancy =>
    uncovered(
      tenancy,
      held.filter(old => sameSpot(old, tenancy)),
    ).map(days => ({ ...tenancy, ...days })),
  );
}

export function checkSpotsFree(
  wanted: readonly Tenancy[],
  taken: readonly Tenancy[],
  { showDate }: Pick<ActionContext, 'showDate'>,
): void {
  const holder = taken.find(other => wanted.some(tenancy => clash(tenancy, other)));
  if (holder)
    throw new Refusal(
      `${holder.spot} holds ${holder.object.accessionNo} for ${rangeText(holder, showDate)}`,
      'leavesSpot',
    );
}

export function spotsOf(exhibition: Exhibition, ledgers: readonly Ledger[], today: Day): SpotState[] {
  const tenancies = ledgers.flatMap(tenanciesOf).filter(({ exhibitionId }) => exhibitionId === exhibition.id);
  const ahead = intersection(datesOf(exhibition), onwardsFrom(today));
  return Array.from(groupBy(tenancies.sort(byStart), ({ spot }) => uniqueKey(spot)).values(), own => {
    const second = own.find((tenancy, index) => own.slice(0, index).some(other => clash(tenancy, other)));
    return {
      spot: own[0]!.spot,
      empty: ahead ? uncovered(ahead, own) : [],
      shared: second ? [own.find(other => clash(second, other))!, second] : null,
    };
  });
}
