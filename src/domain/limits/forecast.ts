import { type Day, within } from '../day';
import { firstDayReaching, totalOver } from '../dose/runningTotal';
import { isLogged, isPlanned, runningDose, type Stretch, timelineOf } from '../dose/timeline';
import type { Dose } from '../quantities';
import type { Ledger } from '../records/ledger';
import type { Period } from '../records/records';

export interface Forecast {
  readonly period: Period;
  readonly logged: Dose;
  /** Allowance less prior and logged exposure. Negative when over. */
  readonly remaining: Dose;
  readonly planned: Dose;
  /** The exposure of planned days up to and including today. */
  readonly notYetLogged: Dose;
  readonly plannedOpenDays: number;
  readonly daysThatFit: number;
  readonly alreadyReached: boolean;
  /** The first day at or above the allowance: a logged one when `alreadyReached`, or none if prior exposure did it. */
  readonly reachDate: Day | null;
  /** The verdict. It counts closed days too. */
  readonly planFits: boolean;
  /** The first planned day above the allowance. */
  readonly overDate: Day | null;
  /** When the plan does not fit: the last planned day, open or closed, within the allowance. */
  readonly lastSafeDate: Day | null;
}

function openDaysIn(stretches: readonly Stretch[]): number {
  return stretches.reduce((days, stretch) => days + totalOver(stretch.doses.countOpenDays(), stretch), 0);
}

export function forecast(ledger: Ledger, period: Period, today: Day): Forecast {
  const stretches = within(timelineOf(ledger, today).stretches, period);
  const loggedDays = stretches.filter(isLogged);
  const plans = stretches.filter(isPlanned);
  const loggedThrough = runningDose(loggedDays);
  const plannedThrough = runningDose(plans);
  const logged = loggedThrough(period.end);
  const planned = plannedThrough(period.end);
  const afterPrior = period.allowance - period.prior;
  const remaining = afterPrior - logged;

  let reachDate: Day | null = null;
  if (remaining > 0) reachDate = firstDayReaching(plans, plannedThrough, remaining);
  else if (afterPrior > 0) reachDate = firstDayReaching(loggedDays, loggedThrough, afterPrior);

  const overDate = firstDayReaching(plans, plannedThrough, remaining + 1);
  const safeDays = overDate === null ? null : within(plans, { start: period.start, end: overDate - 1 });
  const plannedOpenDays = openDaysIn(plans);
  return {
    period,
    logged,
    remaining,
    planned,
    notYetLogged: plannedThrough(today),
    plannedOpenDays,
    daysThatFit: safeDays ? openDaysIn(safeDays) : plannedOpenDays,
    alreadyReached: remaining <= 0,
    reachDate,
    planFits: planned <= remaining,
    overDate,
    lastSafeDate: safeDays?.[safeDays.length - 1]?.end ?? null,
  };
}
