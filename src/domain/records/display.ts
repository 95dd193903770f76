import { byStart, contains, type DateRange, type Day, NO_END, overlaps } from '../day';
import { found } from './changes';
import { groupBy, type Ledger } from './ledger';
import { isOnDisplay } from './light';
import type { Display, Entry, Exhibition } from './records';
import type { Id } from './values';

/** A display with its entries, which follow one another without a gap. */
export interface WholeDisplay extends Display, DateRange {
  /** In date order. */
  readonly entries: readonly Entry[];
  readonly first: Entry;
  readonly last: Entry;
}

function whole(display: Display, entries: Entry[]): WholeDisplay {
  const first = entries.sort(byStart)[0]!;
  const last = entries[entries.length - 1]!;
  return Object.assign({ entries, first, last, start: first.start, end: last.end }, display);
}

/** In date order. */
export function displaysOf({ displays, entries }: Ledger): WholeDisplay[] {
  const parts = groupBy(entries, entry => entry.displayId);
  return displays
    .flatMap(display => (parts.has(display.id) ? whole(display, parts.get(display.id)!) : []))
    .sort(byStart);
}

export function displayOf({ displays, entries }: Ledger, id: Id): WholeDisplay {
  return whole(
    found(displays, id),
    entries.filter(entry => entry.displayId === id),
  );
}

export function displaysIn(ledger: Ledger, exhibition: Pick<Exhibition, 'id'>): WholeDisplay[] {
  return displaysOf({
    ...ledger,
    displays: ledger.displays.filter(({ exhibitionId }) => exhibitionId === exhibition.id),
  });
}

export function isAllLogged({ entries }: Pick<WholeDisplay, 'entries'>): boolean {
  return entries.every(({ status }) => status === 'logged');
}

export function isEndedNotLogged(display: WholeDisplay, today: Day): boolean {
  return display.end < today && !isAllLogged(display);
}

export function isUpOn(display: WholeDisplay, today: Day): boolean {
  return !display.takenDown && display.entries.some(entry => isOnDisplay(entry) && contains(entry, today));
}

/** The other entries whose dates meet this one's. */
export function overlapping(ledger: Ledger, entry: Entry): Entry[] {
  return ledger.entries.filter(other => other.id !== entry.id && overlaps(other, entry));
}

export function datesOf({ start, end }: Pick<Exhibition, 'start' | 'end'>): DateRange {
  return { start, end: end ?? NO_END };
}
