import { type Day, dayCount, LAST_DAY, within } from '../day';
import { isPlanned, type Stretch, timelineOf, timesUp } from '../dose/timeline';
import type { Ledger } from '../records/ledger';
import type { Policy } from '../records/records';
import { exposureOf, peakOf, talliesOf } from './exposure';
import {
  type Breaches,
  breachesOf,
  type FirstBreaches,
  LIMIT_NAMES,
  limitedLux,
  type LimitName,
  restsBetween,
} from './limits';

/** How much of one limit is used, in its own unit: hundredths of a lux, a dose, or days. */
export interface LimitUse {
  readonly name: LimitName;
  readonly limit: number;
  /**
   * As of today: the brightest level so far, the window that ends today, or the days rested (null on display or before
   * any display).
   */
  readonly now: number | null;
  /** The worst that the plans ahead make it: their brightest level, fullest window or shortest rest. */
  readonly planned: number | null;
  readonly breaches: FirstBreaches;
}

type Use = Pick<LimitUse, 'limit' | 'now' | 'planned'>;

function useOf(ledger: Ledger, policy: Policy, name: LimitName, today: Day): Use | null {
  const { stretches } = timelineOf(ledger, today);
  const ahead = (days: readonly Stretch[]): Stretch[] =>
    within(days, { start: today + 1, end: LAST_DAY }).filter(isPlanned);
  const begun = stretches.filter(({ start }) => start <= today);
  if (name === 'maxLux') {
    const brightest = (days: readonly Stretch[]): number | null =>
      days.length ? Math.max(...days.map(({ doses }) => limitedLux(doses.entry))) : null;
    return policy.maxLux === null
      ? null
      : { limit: policy.maxLux, now: brightest(begun), planned: brightest(ahead(stretches)) };
  }
  if (name === 'rest') {
    if (policy.restDays === null) return null;
    const lastEnd = timesUp(begun).pop()?.end ?? today;
    const rests = restsBetween(timesUp(stretches))
      .filter(rest => rest.end >= today)
      .map(dayCount);
    return {
      limit: policy.restDays,
      now: lastEnd < today ? today - lastEnd : null,
      planned: rests.length ? Math.min(...rests) : null,
    };
  }
  const tallies = talliesOf(exposureOf(ledger.periods, stretches), policy, name);
  if (!tallies[0]) return null;
  const peaks = tallies.flatMap(tally => (ahead(tally.checked).length ? peakOf(tally, ahead(tally.checked)) : []));
  return {
    limit: tallies[0].limit,
    now: Math.max(...tallies.map(tally => tally.on(today))),
    planned: peaks.length ? Math.max(...peaks) : null,
  };
}

/** One for each limit that the object's policy sets. */
export function limitUses(ledger: Ledger, today: Day): LimitUse[] {
  const { policy } = ledger;
  if (!policy) return [];
  const breaches: Breaches = breachesOf(ledger, today);
  return LIMIT_NAMES.flatMap(name => {
    const use = useOf(ledger, policy, name, today);
    return use ? [{ name, ...use, breaches: breaches[name] }] : [];
  });
}
