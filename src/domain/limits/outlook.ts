import { contains, type DateRange, type Day, earliest, LAST_DAY, within } from '../day';
import { isPlanned, outsideOf, type Stretch, timelineOf, timesUp } from '../dose/timeline';
import { displaysOf, isAllLogged, isUpOn, type WholeDisplay } from '../records/display';
import type { Ledger } from '../records/ledger';
import type { Entry, Period } from '../records/records';
import { fitOf } from './fit';
import { type Forecast, fullest, partForecasts, soonestOver } from './forecast';
import { type Fit, goesWithoutPeriods, type Obstacle } from './judge';
import { type Breach, breachesOf, type BrighterSource, brighterSources, firstBreach } from './limits';

/** A period's forecast, with the verdict on every display that still has days to log in it, wherever else it reaches. */
export interface Outlook {
  /** Null for the days that no period covers. */
  readonly forecast: Forecast | null;
  /** This period's forecast if its plan goes over, or else that of the first later period that these displays break. */
  readonly over: Forecast | null;
  readonly loggedBreach: Breach | null;
  /** It may lie in a later period. */
  readonly plannedBreach: Breach | null;
  /** All else that stops these displays: an earlier overrun, an overlap, days with no allowance. */
  readonly others: readonly Obstacle[];
  readonly until: Fit['until'];
  readonly hasPlans: boolean;
  readonly needsNoAllowance: boolean;
  /** The first planned day that is over an allowance or breaks a limit. */
  readonly firstUnsafeDay: Day | null;
  /** The earlier of the last safe date and the day before the first planned breach. Null if no planned day is safe. */
  readonly takeDownBy: Day | null;
  /** The display that holds the first unsafe day has begun and is still up. */
  readonly stillUp: boolean;
  readonly brighter: readonly BrighterSource[];
}

/** What lies in the period or, with none, outside all of them. */
export function stretchesIn(ledger: Ledger, period: Period | null, today: Day): Stretch<Entry>[] {
  const { stretches } = timelineOf(ledger, today);
  return period ? within(stretches, period) : outsideOf(ledger.periods, stretches);
}

function displaysWith(ledger: Ledger, days: readonly Stretch<Entry>[], onlyUnfinished: boolean): WholeDisplay[] {
  const ids = new Set(days.map(({ doses }) => doses.entry.displayId));
  const entries = ledger.entries.filter(({ displayId }) => ids.has(displayId));
  if (onlyUnfinished && isAllLogged({ entries })) return [];
  return displaysOf({ ...ledger, entries }).filter(display => !onlyUnfinished || !isAllLogged(display));
}

export function outlook(ledger: Ledger, period: Period | null, today: Day): Outlook {
  const days = stretchesIn(ledger, period, today);
  const bounds = period ?? { start: days[0]?.start ?? LAST_DAY, end: days[days.length - 1]?.end ?? LAST_DAY };
  const { obstacles, until } = fitOf(ledger, displaysWith(ledger, days, period !== null), today);

  const forecasts = period && partForecasts(ledger, period, today);
  const figures = forecasts && fullest(forecasts);
  const [laterOver = null] = obstacles.flatMap(
    each =>
      (each.kind === 'allowance' && each.day > bounds.end && soonestOver(partForecasts(ledger, each.period, today))) ||
      [],
  );
  const over = (forecasts && soonestOver(forecasts)) ?? laterOver;
  const breaches = breachesOf(ledger, today, bounds);
  const [laterBreach = null] = obstacles.flatMap(each => (each.kind === 'limit' && each.day > bounds.end ? each : []));
  const loggedBreach = firstBreach(breaches, 'logged');
  const plannedBreach = firstBreach(breaches, 'planned') ?? laterBreach;
  const isTold = (obstacle: Obstacle): boolean =>
    obstacle.kind === 'allowance'
      ? obstacle.period === period || obstacle.period === over?.period
      : obstacle.kind === 'limit' &&
        (obstacle.limit === plannedBreach?.limit || obstacle.limit === loggedBreach?.limit);

  const firstUnsafeDay = earliest(over?.overDate ?? null, plannedBreach?.day ?? null);
  const planned = days.filter(isPlanned);
  const hasSafeDay = firstUnsafeDay !== null && planned.some(({ start }) => start < firstUnsafeDay);
  return {
    forecast: figures,
    over,
    loggedBreach,
    plannedBreach,
    others: obstacles.filter(obstacle => !isTold(obstacle)),
    until,
    hasPlans: planned.length > 0,
    needsNoAllowance: ledger.object.needsNoAllowance,
    firstUnsafeDay,
    takeDownBy: hasSafeDay ? earliest(over?.lastSafeDate ?? null, firstUnsafeDay - 1) : null,
    stillUp:
      firstUnsafeDay !== null &&
      timesUp(timelineOf(ledger, today).stretches).some(
        time => contains(time, today) && contains(time, firstUnsafeDay),
      ) &&
      displaysOf(ledger).some(display => isUpOn(display, today)),
    brighter: brighterSources([...new Set(days.map(({ doses }) => doses))], ledger.policy, ledger.displays),
  };
}

/** The first days with light that lack the allowance that they need. An ongoing display's count once they have come. */
export function unbudgetedDays(ledger: Ledger, today: Day): DateRange | null {
  if (goesWithoutPeriods(ledger) || ledger.entries.every(({ periodId }) => periodId !== null)) return null;
  const displays = displaysWith(ledger, stretchesIn(ledger, null, today), false);
  return fitOf(ledger, displays, today).obstacles.find(obstacle => obstacle.kind === 'noPeriod')?.range ?? null;
}

/** Whether days outside the periods are worth a page of their own. The far end of an ongoing display is not. */
export function hasDaysOutside(ledger: Ledger, today: Day): boolean {
  return goesWithoutPeriods(ledger)
    ? stretchesIn(ledger, null, today).length > 0
    : unbudgetedDays(ledger, today) !== null;
}
