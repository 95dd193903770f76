import { contains, type DateRange, type Day, isOngoing, NO_END, overlaps, uncovered } from '../day';
import { countedDoses } from '../dose/split';
import { dosesOf, plannedDays } from '../dose/timeline';
import { FitCheck, fitOf } from '../limits/fit';
import { forecast } from '../limits/forecast';
import { type Fit, goesWithoutPeriods, lastPossibleEnd } from '../limits/judge';
import { type BrighterSource, brighterSources } from '../limits/limits';
import { isUnlimited } from '../limits/unlimited';
import type { Dose, Hundredths, LightUnit } from '../quantities';
import { datesOf, displaysIn, isAllLogged, type WholeDisplay } from '../records/display';
import { type ExhibitionKind, kindOf } from '../records/exhibitionKind';
import type { Ledger } from '../records/ledger';
import type { Entry, Exhibition } from '../records/records';
import { mapped, type Work } from '../work';
import { daysAfter } from './newDays';
import { type Answer, highestLux, latestEnd } from './whatFits';

/** One object's line in the checklist. */
export interface Member extends Fit {
  readonly ledger: Ledger;
  /** What it is a member of. */
  readonly kind: ExhibitionKind;
  /** In date order. */
  readonly displays: readonly WholeDisplay[];
  readonly entries: readonly Entry[];
  readonly dates: DateRange;
  readonly spot: string | null;
  /** The level that holds today, or else the nearest. */
  readonly lux: Hundredths;
  /** Up to today, where it is ongoing. */
  readonly dose: Dose;
  readonly allLogged: boolean;
  /** A display that should have moved with the exhibition's dates, and could not. */
  readonly leftBehind: WholeDisplay | null;
  readonly brighter: readonly BrighterSource[];
}

export interface Margins {
  readonly latestEnd: Answer;
  readonly highestLux: Answer;
}

/** How long before an ongoing display's periods end the next ones are asked for. */
const NOTICE_DAYS = 60;

function isLeftBehind(display: WholeDisplay, exhibition: Exhibition): boolean {
  const dates = datesOf(exhibition);
  return (
    (display.ending === 'withExhibition' && display.end !== dates.end) ||
    (display.startsWithExhibition && display.start !== dates.start) ||
    (!overlaps(display, dates) && !isAllLogged(display))
  );
}

/** Null for an object that is not in the exhibition. */
export function memberOf(ledger: Ledger, exhibition: Exhibition, today: Day): Member | null {
  const displays = displaysIn(ledger, exhibition);
  const last = displays[displays.length - 1];
  if (!last) return null;
  const entries = displays.flatMap(display => display.entries);
  const doses = entries.map(entry => countedDoses(ledger, entry, today));
  return {
    ...fitOf(ledger, displays, today),
    ledger,
    kind: kindOf(exhibition),
    displays,
    entries,
    dates: { start: displays[0]!.start, end: last.end },
    spot: last.spot,
    lux: (entries.find(({ end }) => end >= today) ?? last.last).displayLux,
    dose: doses.reduce((sum, { total }) => sum + total, 0),
    allLogged: isAllLogged({ entries }),
    leftBehind: displays.find(display => isLeftBehind(display, exhibition)) ?? null,
    brighter: brighterSources(
      entries.map(entry => dosesOf(ledger, entry, today)),
      ledger.policy,
      displays,
    ),
  };
}

export function* membersOf(ledgers: readonly Ledger[], exhibition: Exhibition, today: Day): Work<Member[]> {
  return (yield* mapped(ledgers, ledger => memberOf(ledger, exhibition, today) ?? [])).flat();
}

export function memberFits({ obstacles, leftBehind }: Member): boolean {
  return !obstacles.length && !leftBehind;
}

/** The days for which an ongoing display should have its periods by now. */
export function noticeFor(start: Day, today: Day): DateRange {
  return { start: Math.max(start, today), end: Math.max(start, today + NOTICE_DAYS) };
}

/** An ongoing display has run past its periods, or soon will. */
export function needsNextPeriod(ledger: Ledger, display: DateRange, today: Day): boolean {
  if (!isOngoing(display) || goesWithoutPeriods(ledger)) return false;
  return uncovered(noticeFor(display.start, today), ledger.periods).length > 0;
}

/** Today, unless that is logged or measured already. */
export function firstDayToPlan({ entries }: WholeDisplay, today: Day): Day {
  const isFixed = entries.some(
    entry => contains(entry, today) && (entry.status === 'logged' || entry.measuredTotal !== null),
  );
  return isFixed ? today + 1 : today;
}

/** For the display that is up, or else the next. Null when none has planned days left, or nothing limits it. */
export function marginsOf(
  { ledger, displays }: Member,
  exhibition: Exhibition,
  today: Day,
  unit: LightUnit,
): Margins | null {
  const display = displays.find(
    ({ end, last }) => end >= today && last.status === 'planned' && last.measuredTotal === null,
  );
  if (!display || isUnlimited(ledger)) return null;
  const check = new FitCheck(ledger, today, display.entries);
  const onwards = isOngoing(display) ? [] : [daysAfter(display.last, NO_END, exhibition)];
  return {
    latestEnd: latestEnd(check, [...display.entries, ...onwards], lastPossibleEnd(display.start, today)),
    highestLux: highestLux(check, display.entries, unit, firstDayToPlan(display, today)),
  };
}

/** Those that do not fit, soonest first; then those that fit, by how much of an allowance they take up. */
export function worstFirst(members: readonly Member[], today: Day): Member[] {
  const fullest = ({ ledger, dates }: Member): number =>
    Math.max(
      0,
      ...ledger.periods
        .filter(period => overlaps(period, dates))
        .map(period => {
          const { remaining, planned } = forecast(ledger, period, today);
          return 1 - (remaining - planned) / period.allowance;
        }),
    );
  const dayOf = ({ obstacles, leftBehind }: Member): Day => obstacles[0]?.day ?? leftBehind?.start ?? NO_END;
  return members
    .map(member => ({ member, day: dayOf(member), share: fullest(member) }))
    .sort((a, b) => a.day - b.day || b.share - a.share)
    .map(({ member }) => member);
}

/** The dates that a timeline must span. What is ongoing is drawn to a year from now. */
export function spanOf(exhibition: Exhibition, members: readonly Member[], today: Day): DateRange {
  return members
    .flatMap(({ displays }) => displays)
    .reduce<DateRange>(
      (span, display) => ({
        start: Math.min(span.start, display.start),
        end: Math.max(span.end, plannedDays(display, today).end),
      }),
      { start: exhibition.start, end: exhibition.end ?? exhibition.start },
    );
}

/** Each spot's objects together, in the order in which they hang. */
export function inHangingOrder(members: readonly Member[]): Member[] {
  const spots = [...new Set(members.map(({ spot }) => spot))].sort((a, b) => Number(a === null) - Number(b === null));
  return [...members].sort((a, b) => spots.indexOf(a.spot) - spots.indexOf(b.spot) || a.dates.start - b.dates.start);
}
