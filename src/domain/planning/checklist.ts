import { stayOf } from '../actions/stay';
import { type DateRange, type Day, earliest, overlaps } from '../day';
import { dosesOf, timelineOf, timesUp } from '../dose/timeline';
import { FitCheck, type Obstacle } from '../limits/fit';
import { forecast } from '../limits/forecast';
import { breachesOf, type BrighterSource, brighterSources, firstBreach } from '../limits/limits';
import type { Dose, Hundredths } from '../quantities';
import type { Ledger } from '../records/ledger';
import type { Entry, Exhibition } from '../records/records';
import { highestLux, latestEnd } from './whatFits';

/** One object's line in the checklist. */
export interface Member {
  readonly ledger: Ledger;
  readonly entries: readonly Entry[];
  readonly dates: DateRange;
  /** When it hangs. */
  readonly stays: readonly DateRange[];
  readonly spot: string | null;
  /** The level that holds today, or else the nearest. */
  readonly lux: Hundredths;
  readonly dose: Dose;
  readonly allLogged: boolean;
  /** The first thing that stops it. Null when it fits. */
  readonly obstacle: Obstacle | null;
  readonly brighter: readonly BrighterSource[];
}

export interface Margins {
  readonly lastSafeDate: Day | null;
  readonly highestLux: Hundredths | null;
}

function plannedCheck(ledger: Ledger, entries: readonly Entry[]): [FitCheck, ...Entry[]] {
  const planned = entries.filter(({ status }) => status === 'planned');
  return [
    new FitCheck(
      ledger,
      planned.map(({ id }) => id),
    ),
    ...planned,
  ];
}

/** What its logged days have already broken. */
function loggedObstacle(ledger: Ledger, logged: readonly Entry[], today: Day): Obstacle | null {
  for (const entry of logged) {
    const breach = firstBreach(breachesOf(ledger, entry), 'logged');
    if (breach) return { kind: 'limit', ...breach };
    const period = ledger.periods.find(each => overlaps(each, entry))!;
    const { remaining, reachDate } = forecast(ledger, period, today);
    if (remaining < 0) return { kind: 'allowance', period, overBy: -remaining, day: earliest(reachDate, entry.end)! };
  }
  return null;
}

/** Null for an object that is not in the exhibition. */
export function memberOf(ledger: Ledger, exhibition: Exhibition, today: Day): Member | null {
  const entries = stayOf(ledger, exhibition);
  const [first] = entries;
  const last = entries[entries.length - 1];
  if (!first || !last) return null;
  const [check, ...planned] = plannedCheck(ledger, entries);
  const doses = entries.map(entry => dosesOf(ledger, entry));
  const dates = { start: first.start, end: last.end };
  const stays = timesUp(timelineOf(ledger).stretches.filter(stretch => entries.includes(stretch.doses.entry)));
  return {
    ledger,
    entries,
    dates,
    stays: stays.length ? stays : [dates],
    spot: last.spot,
    lux: (entries.find(({ end }) => end >= today) ?? last).displayLux,
    dose: doses.reduce((sum, { total }) => sum + total, 0),
    allLogged: !planned.length,
    obstacle:
      check.obstacles(...planned)[0] ??
      loggedObstacle(
        ledger,
        entries.filter(({ status }) => status === 'logged'),
        today,
      ),
    brighter: brighterSources(doses, ledger.policy),
  };
}

/** For its planned days. Null once all are logged. */
export function marginsOf({ ledger, entries, allLogged }: Member): Margins | null {
  if (allLogged) return null;
  const proposal = plannedCheck(ledger, entries);
  return { lastSafeDate: latestEnd(...proposal), highestLux: highestLux(...proposal) };
}

/** Those that do not fit, soonest first; then those that fit, by how much of an allowance they take up. */
export function worstFirst(members: readonly Member[], today: Day): Member[] {
  const fullest = ({ ledger, dates }: Member): number =>
    Math.max(
      ...ledger.periods
        .filter(period => overlaps(period, dates))
        .map(period => {
          const { remaining, planned } = forecast(ledger, period, today);
          return 1 - (remaining - planned) / period.allowance;
        }),
    );
  return members
    .map(member => ({ member, day: member.obstacle?.day ?? Number.MAX_SAFE_INTEGER, share: fullest(member) }))
    .sort((a, b) => a.day - b.day || b.share - a.share)
    .map(({ member }) => member);
}

/** The dates that a timeline must span. */
export function spanOf(exhibition: Exhibition, members: readonly Member[]): DateRange {
  return members.reduce<DateRange>(
    (span, { dates }) => ({ start: Math.min(span.start, dates.start), end: Math.max(span.end, dates.end) }),
    { start: exhibition.start, end: exhibition.end ?? exhibition.start },
  );
}

/** Each spot's objects together, in the order in which they hang. */
export function inHangingOrder(members: readonly Member[]): Member[] {
  const spots = [...new Set(members.map(({ spot }) => spot))].sort((a, b) => Number(a === null) - Number(b === null));
  return [...members].sort((a, b) => spots.indexOf(a.spot) - spots.indexOf(b.spot) || a.dates.start - b.dates.start);
}
