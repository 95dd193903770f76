import { type Day, within } from '../day';
import { largest, ofPart, type Part, partsIn, samePart } from '../dose/parts';
import { firstDayReaching, totalOver } from '../dose/runningTotal';
import { isLogged, isPlanned, runningDose, type Stretch, timelineOf } from '../dose/timeline';
import type { Dose } from '../quantities';
import type { Ledger } from '../records/ledger';
import type { Period } from '../records/records';

export interface Forecast {
  readonly period: Period;
  readonly part: Part;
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

export function partForecast(ledger: Ledger, period: Period, today: Day, part: Part): Forecast {
  const stretches = ofPart(within(timelineOf(ledger, today).stretches, period), part);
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
    part,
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

/** One for each part that is shown in the period, or one for the whole object. */
export function partForecasts(ledger: Ledger, period: Period, today: Day): Forecast[] {
  const { stretches } = timelineOf(ledger, today);
  const parts = partsIn(stretches);
  const shown = parts[0] === null ? parts : partsIn(within(stretches, period));
  return shown.map(part => partForecast(ledger, period, today, parts.find(each => samePart(each, part)) ?? null));
}

export function fullest(forecasts: readonly Forecast[]): Forecast {
  return largest(forecasts, ({ logged, planned }) => logged + planned);
}

/** The one whose plan goes over first, which need not be the fullest. */
export function soonestOver(forecasts: readonly Forecast[]): Forecast | null {
  const first = largest(forecasts, ({ overDate }) => -(overDate ?? Infinity));
  return first.overDate === null ? null : first;
}

/** Of an object with parts, that of the part with the most light. If it fits, they all do. */
export function forecast(ledger: Ledger, period: Period, today: Day): Forecast {
  return fullest(partForecasts(ledger, period, today));
}
