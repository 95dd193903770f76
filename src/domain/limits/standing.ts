import { contains, type DateRange, type Day, isOngoing, LAST_DAY } from '../day';
import { displaysOf, isAllLogged, isEndedNotLogged, isUpOn, type WholeDisplay } from '../records/display';
import type { Ledger } from '../records/ledger';
import type { Period } from '../records/records';
import { type Budget, budgetOf } from './budget';
import { dayBeforeWindow } from './exposure';
import { fitOf } from './fit';
import { type Forecast, fullest, partForecasts, soonestOver } from './forecast';
import { goesWithoutPeriods, type Obstacle } from './judge';
import { type Breach, breachesOf, firstBreach } from './limits';
import { unbudgetedDays } from './outlook';

export type PeriodTiming = 'current' | 'next' | 'past';

/** What the list says of an object. */
export interface Standing {
  readonly shown: { readonly timing: PeriodTiming; readonly forecast: Forecast; readonly budget: Budget } | null;
  /** The first period, from the shown one on, whose allowance is reached or whose plan does not fit. */
  readonly overPeriod: Forecast | null;
  /** A logged breach that still bears on the shown period. Older ones stay on the object's own page. */
  readonly loggedBreach: Breach | null;
  readonly plannedBreach: Breach | null;
  /** What stops its displays that still have days to log, wherever they lie. */
  readonly obstacles: readonly Obstacle[];
  readonly unbudgeted: DateRange | null;
  /** What it has received, logged or not, over the shown period's allowance. Null without a period. */
  readonly shareUsed: number | null;
  /** The latest display whose last day has passed with days unlogged. */
  readonly ended: WholeDisplay | null;
  readonly onDisplayNow: boolean;
  readonly endedNotLogged: boolean;
  readonly overOrDue: boolean;
  readonly noCurrentPeriod: boolean;
  /** All of this holds from the `today` that it was worked out for until this day. */
  readonly validUntil: Day;
}

/** The period that contains today; failing that the next one, failing that the latest. */
export function shownPeriod(ledger: Ledger, today: Day): Period | null {
  return ledger.periods.find(period => period.end >= today) ?? ledger.periods[ledger.periods.length - 1] ?? null;
}

function timingOf(period: Period, today: Day): PeriodTiming {
  if (period.start > today) return 'next';
  return period.end < today ? 'past' : 'current';
}

function validUntil({ periods, entries }: Ledger, today: Day): Day {
  let until = LAST_DAY;
  for (const { start, end } of [...periods, ...entries]) {
    if (end >= today) until = Math.min(until, start > today ? start - 1 : end);
  }
  const movesDaily = entries.some(entry => entry.status === 'planned' && contains(entry, today));
  // How far an ongoing display is planned, and the window of an object without periods, move on with today.
  return movesDaily || entries.some(isOngoing) || (!periods.length && entries.length) ? today : until;
}

function breachesBearingOn(
  ledger: Ledger,
  period: Period | null,
  today: Day,
): Pick<Standing, 'loggedBreach' | 'plannedBreach'> {
  const all = breachesOf(ledger, today);
  const plannedBreach = firstBreach(all, 'planned');
  const first = firstBreach(all, 'logged');
  if (!first) return { loggedBreach: null, plannedBreach };
  const start = dayBeforeWindow(period?.start ?? today, ledger.policy?.rollingYears ?? 0);
  const recent =
    first.day >= start ? all : { ...breachesOf(ledger, today, { start, end: LAST_DAY }), lifetime: all.lifetime };
  return { loggedBreach: firstBreach(recent, 'logged'), plannedBreach };
}

export function standing(ledger: Ledger, today: Day): Standing {
  const period = shownPeriod(ledger, today);
  const forecasts = ledger.periods
    .filter(({ start }) => period && start >= period.start)
    .map(each => partForecasts(ledger, each, today));
  const figures = forecasts[0] && fullest(forecasts[0]);
  const shown = figures
    ? { timing: timingOf(figures.period, today), forecast: figures, budget: budgetOf(figures) }
    : null;
  const overPeriod =
    forecasts.map(parts => soonestOver(parts) ?? fullest(parts)).find(each => each.alreadyReached || !each.planFits) ??
    null;
  const { loggedBreach, plannedBreach } = breachesBearingOn(ledger, period, today);
  const displays = displaysOf(ledger);
  const { obstacles } = fitOf(
    ledger,
    displays.filter(display => !isAllLogged(display)),
    today,
  );
  const ended = displays.filter(display => isEndedNotLogged(display, today)).pop() ?? null;
  const overElsewhere = obstacles.find(({ kind }) => kind === 'allowance' || kind === 'limit');
  return {
    shown,
    overPeriod,
    loggedBreach,
    plannedBreach,
    obstacles,
    unbudgeted: unbudgetedDays(ledger, today),
    ended,
    shareUsed: shown && shown.budget.received / shown.budget.allowance,
    onDisplayNow: displays.some(display => isUpOn(display, today)),
    endedNotLogged: ended !== null,
    overOrDue: Boolean(overPeriod ?? loggedBreach ?? plannedBreach ?? overElsewhere),
    noCurrentPeriod: shown?.timing !== 'current' && !goesWithoutPeriods(ledger),
    validUntil: validUntil(ledger, today),
  };
}
