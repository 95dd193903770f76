import { searchKey, sortKey, uniqueKey } from '../accession';
import { contains, type Day } from '../day';
import type { Hundredths } from '../quantities';
import { datesOf, displaysIn, isAllLogged, type WholeDisplay } from '../records/display';
import { groupBy, type Ledger } from '../records/ledger';
import type { LightReading } from '../records/reading';
import { readingsOf } from '../records/readingsOf';
import type { Exhibition } from '../records/records';

/** One object on a reading round. */
export interface Stop {
  readonly ledger: Ledger;
  readonly caseName: string | null;
  readonly spot: string | null;
  /** The level that is counted on the round's date, or else the nearest. */
  readonly lux: Hundredths;
  readonly lastReading: LightReading | null;
  /** Only an object that is up takes its case's figure: the next of a rotation is not there to be read. */
  readonly isUp: boolean;
}

/** A case or wall, which one reading serves. */
export interface Case {
  readonly name: string;
  readonly stops: readonly Stop[];
}

export interface Round {
  /** In walking order. */
  readonly cases: readonly Case[];
  /** In no case. */
  readonly loose: readonly Stop[];
  readonly stops: readonly Stop[];
}

/** The display that a reading of this date is about: the one that was up, or else the next. */
export function displayRead(ledger: Ledger, exhibition: Exhibition, day: Day): WholeDisplay {
  const displays = displaysIn(ledger, exhibition);
  return displays.find(({ end }) => end >= day) ?? displays[displays.length - 1]!;
}

export function roundDay(exhibition: Exhibition, today: Day): Day {
  return Math.min(today, datesOf(exhibition).end);
}

/** These names in the order that the user set. Those that it lacks follow, with Case 9 before Case 10. */
export function inWalkingOrder(names: Iterable<string>, order: readonly string[]): string[] {
  const places = new Map(order.map((name, index) => [uniqueKey(name), index]));
  const place = (name: string): number => places.get(uniqueKey(name)) ?? order.length;
  return [...groupBy(names, uniqueKey).values()]
    .map(([name]) => name!)
    .sort((a, b) => place(a) - place(b) || (sortKey(a) < sortKey(b) ? -1 : 1));
}

/** All but the objects that had come down, and been logged, before that day. */
export function roundOf(exhibition: Exhibition, ledgers: readonly Ledger[], day: Day): Round {
  const stops = ledgers.flatMap((ledger): Stop | [] => {
    const display = displayRead(ledger, exhibition, day);
    if (display.end < day && isAllLogged(display)) return [];
    return {
      ledger,
      caseName: display.caseName,
      spot: display.spot,
      lux: (display.entries.find(({ end }) => end >= day) ?? display.last).displayLux,
      lastReading: readingsOf(display).pop() ?? null,
      // A show that is being hung is read for its opening day.
      isUp: contains(display, day) || contains(display, Math.max(day, exhibition.start)),
    };
  });
  const groups = groupBy(stops, ({ caseName }) => caseName && uniqueKey(caseName));
  const names = inWalkingOrder(
    stops.flatMap(({ caseName }) => caseName ?? []),
    exhibition.caseOrder,
  );
  const cases = names.map(name => ({ name, stops: groups.get(uniqueKey(name))! }));
  const loose = groups.get(null) ?? [];
  return { cases, loose, stops: [...cases.flatMap(each => each.stops), ...loose] };
}

export function upIn({ stops }: Pick<Case, 'stops'>): Stop[] {
  return stops.filter(({ isUp }) => isUp);
}

export function limitOf({ ledger }: Stop): Hundredths | null {
  return ledger.policy?.maxLux ?? null;
}

/** The objects whose limit this level is above, the most sensitive first. */
export function tooBrightFor(stops: readonly Stop[], lux: Hundredths): Stop[] {
  return stops.filter(stop => lux > (limitOf(stop) ?? Infinity)).sort((a, b) => limitOf(a)! - limitOf(b)!);
}

/** A round's figures are kept under an object's id, or under this for a case. */
export function caseKey(name: string): string {
  return `case ${uniqueKey(name)}`;
}

/** An object's own figure, or else its case's. */
export function levelsOf(
  { stops }: Round,
  figures: ReadonlyMap<string, Hundredths>,
): { ledger: Ledger; lux: Hundredths }[] {
  return stops.flatMap(({ ledger, caseName, isUp }) => {
    const lux = figures.get(ledger.object.id) ?? (caseName && isUp ? figures.get(caseKey(caseName)) : undefined);
    return lux === undefined ? [] : { ledger, lux };
  });
}

/** Those whose number, title, location, case or a detail holds the text. */
export function stopsMatching(stops: readonly Stop[], text: string): Stop[] {
  const sought = searchKey(text);
  return stops.filter(({ ledger: { object }, caseName }) =>
    [object.accessionNo, object.title, object.location, caseName, ...object.details.map(({ value }) => value)].some(
      each => each !== null && searchKey(each).includes(sought),
    ),
  );
}

export interface Placing {
  readonly ledger: Ledger;
  readonly caseName: string | null;
}

/** Something that the objects already have, and that could name their cases. */
export interface CaseSource {
  readonly name: string;
  readonly cases: readonly string[];
  /** Only of the objects that are in no case yet. */
  readonly placings: readonly Placing[];
}

/** It divides the objects if it has several values, each shared by two of them on average. */
export function caseSources({ stops }: Round): CaseSource[] {
  const values = stops.flatMap(stop =>
    [
      { name: 'Location', value: stop.ledger.object.location },
      { name: 'Spot', value: stop.spot },
      ...stop.ledger.object.details,
    ].flatMap(({ name, value }) => (value?.trim() ? { name, stop, value: value.trim() } : [])),
  );
  return [...groupBy(values, ({ name }) => uniqueKey(name)).values()].flatMap(all => {
    const count = new Set(all.map(({ value }) => uniqueKey(value))).size;
    const loose = all.filter(({ stop }) => stop.caseName === null);
    if (count < 2 || count * 2 > all.length || !loose.length) return [];
    return {
      name: all[0]!.name,
      cases: inWalkingOrder(
        loose.map(({ value }) => value),
        [],
      ),
      placings: loose.map(({ stop, value }) => ({ ledger: stop.ledger, caseName: value })),
    };
  });
}
