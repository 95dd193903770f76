import { ALL_TIME, contains, type DateRange, type Day, dayCount, earliest, within } from '../day';
import type { EntryDoses } from '../dose/entryDoses';
import { isLogged, isPlanned, type Stretch, timelineOf, timesUp } from '../dose/timeline';
import type { Hundredths } from '../quantities';
import type { Ledger } from '../records/ledger';
import { isOnDisplay, type Light } from '../records/light';
import type { Display, Policy } from '../records/records';
import { exposureOf, firstDayAbove, firstPriorAbove, talliesOf, WINDOW_LIMITS } from './exposure';

export const LIMIT_NAMES = ['maxLux', 'rollingLuxHours', 'rollingDays', 'rest', 'lifetime'] as const;
export type LimitName = (typeof LIMIT_NAMES)[number];

/** The first logged day and the first planned day that break a limit. */
export interface FirstBreaches {
  readonly logged: Day | null;
  readonly planned: Day | null;
}

export type Breaches = Readonly<Record<LimitName, FirstBreaches>>;

export interface Breach {
  readonly limit: LimitName;
  readonly day: Day;
}

export type BrighterSource = 'service' | 'extra' | 'daylight' | 'logger' | 'spotCheck';

const UNBROKEN: FirstBreaches = { logged: null, planned: null };
const NO_BREACHES: Breaches = {
  maxLux: UNBROKEN,
  rollingLuxHours: UNBROKEN,
  rollingDays: UNBROKEN,
  rest: UNBROKEN,
  lifetime: UNBROKEN,
};

/** The level that a policy's highest lux is compared with. */
export function limitedLux(light: Light): Hundredths {
  return Math.max(light.backgroundLux, isOnDisplay(light) ? light.displayLux : 0);
}

export function firstTooBright(days: readonly Stretch[], policy: Policy | null): Day | null {
  const maxLux = policy?.maxLux ?? null;
  return maxLux === null ? null : (days.find(({ doses }) => limitedLux(doses.entry) > maxLux)?.start ?? null);
}

/** The gaps between these times on display, which are in date order. Those that touch have none. */
export function restsBetween(times: readonly DateRange[]): DateRange[] {
  return times
    .slice(1)
    .map(({ start }, index) => ({ start: times[index]!.end + 1, end: start - 1 }))
    .filter(rest => dayCount(rest) > 0);
}

/** Each breaks the policy on the day after its end. */
export function shortRests(times: readonly DateRange[], policy: Policy | null): DateRange[] {
  const restDays = policy?.restDays;
  return restDays ? restsBetween(times).filter(rest => dayCount(rest) < restDays) : [];
}

/** Breaches on days within `bounds`. What came before still counts towards them. */
export function breachesOf(ledger: Ledger, today: Day, bounds: DateRange = ALL_TIME): Breaches {
  const { policy } = ledger;
  if (!policy) return NO_BREACHES;
  const { stretches } = timelineOf(ledger, today);
  const firstOf = (days: readonly Stretch[], find: (days: Stretch[]) => Day | null | undefined): FirstBreaches => {
    const bounded = within(days, bounds);
    return { logged: find(bounded.filter(isLogged)) ?? null, planned: find(bounded.filter(isPlanned)) ?? null };
  };

  const breaches = { ...NO_BREACHES };
  const { maxLux, restDays } = policy;
  if (maxLux !== null) {
    breaches.maxLux = firstOf(stretches, days => firstTooBright(days, policy));
  }
  if (restDays !== null) {
    const tooSoon = shortRests(timesUp(stretches), policy).map(rest => rest.end + 1);
    breaches.rest = firstOf(stretches, days => tooSoon.find(day => days.some(stretch => contains(stretch, day))));
  }
  const exposure = exposureOf(ledger.periods, stretches);
  for (const name of WINDOW_LIMITS) {
    for (const tally of talliesOf(exposure, policy, name)) {
      const { logged, planned } = firstOf(tally.checked, days => firstDayAbove(tally, days));
      breaches[name] = {
        logged: earliest(breaches[name].logged, logged, firstPriorAbove(tally, bounds)),
        planned: earliest(breaches[name].planned, planned),
      };
    }
  }
  return breaches;
}

export function firstBreach(breaches: Breaches, status: keyof FirstBreaches): Breach | null {
  if (breaches === NO_BREACHES) return null;
  let first: Breach | null = null;
  for (const limit of LIMIT_NAMES) {
    const day = breaches[limit][status];
    if (day !== null && (!first || day < first.day)) first = { limit, day };
  }
  return first;
}

/** Light above the policy's highest lux that does not break that limit, but is flagged beside the verdict. */
export function brighterSources(
  entries: readonly EntryDoses[],
  policy: Policy | null,
  displays: readonly Display[],
): BrighterSource[] {
  const maxLux = policy?.maxLux ?? null;
  if (maxLux === null) return [];
  const checks = displays.flatMap(({ readings }) => readings.filter(({ spotCheck, lux }) => spotCheck && lux > maxLux));
  const tests: [BrighterSource, (doses: EntryDoses) => boolean][] = [
    ['service', doses => doses.entry.serviceLux > maxLux && doses.totals().service > 0],
    ['extra', doses => doses.entry.extraLight.some(({ day, lux }) => lux > maxLux && doses.owns(day))],
    ['daylight', doses => doses.entry.daylightLux > maxLux && doses.totals().daylight > 0],
    ['logger', doses => doses.loggerDays.some(({ peakLux }) => peakLux > maxLux)],
    ['spotCheck', doses => checks.some(({ day }) => doses.owns(day))],
  ];
  return tests.filter(([, isBrighter]) => entries.some(isBrighter)).map(([source]) => source);
}
