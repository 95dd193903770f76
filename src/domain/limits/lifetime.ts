import { calendarDate, type Day, earliest, LAST_DAY, yearRange } from '../day';
import { ownPrior } from '../dose/received';
import { datedTotal, type RunningTotal, totalOver } from '../dose/runningTotal';
import { isLogged, isPlanned, outsideOf, runningDose, timelineOf } from '../dose/timeline';
import type { Dose } from '../quantities';
import type { Ledger } from '../records/ledger';
import { exposureOf } from './exposure';

export interface Lifetime {
  /** Prior and logged exposure in and outside periods, without prior exposure that was carried over. */
  readonly total: Dose;
  readonly notYetLogged: Dose;
  /** The total, and every other day up to and including today. */
  readonly received: Dose;
  /** What was received on days that no period covers. */
  readonly outsidePeriods: Dose;
  /** The start of the first period or entry. Nothing is known of earlier light. */
  readonly recordBegins: Day | null;
}

export interface YearExposure {
  readonly year: number;
  readonly prior: Dose;
  readonly logged: Dose;
  readonly planned: Dose;
}

function totalsOf(ledger: Ledger, today: Day): Record<'prior' | 'logged' | 'planned', RunningTotal> {
  const { stretches } = timelineOf(ledger, today);
  return {
    prior: datedTotal(exposureOf(ledger.periods, stretches).priors.map(({ day, dose }) => [day, dose])),
    logged: runningDose(stretches.filter(isLogged)),
    planned: runningDose(stretches.filter(isPlanned)),
  };
}

export function lifetimeOf(ledger: Ledger, today: Day): Lifetime {
  const { stretches } = timelineOf(ledger, today);
  const total = ownPrior(ledger) + runningDose(stretches.filter(isLogged))(LAST_DAY);
  const notYetLogged = runningDose(stretches.filter(isPlanned))(today);
  return {
    total,
    notYetLogged,
    received: ownPrior(ledger) + runningDose(stretches)(today),
    outsidePeriods: runningDose(outsideOf(ledger.periods, stretches))(today),
    recordBegins: earliest(ledger.periods[0]?.start ?? null, stretches[0]?.start ?? null),
  };
}

/** Each calendar year from the start of the record to the end of its last period or plan. */
export function yearlyExposure(ledger: Ledger, today: Day): YearExposure[] {
  const ranges = [...ledger.periods, ...timelineOf(ledger, today).stretches];
  if (!ranges.length) return [];
  const first = ranges.reduce((day, { start }) => Math.min(day, start), LAST_DAY);
  const last = ranges.reduce((day, { end }) => Math.max(day, end), first);
  const { prior, logged, planned } = totalsOf(ledger, today);
  const years: YearExposure[] = [];
  for (let { year } = calendarDate(first); year <= calendarDate(last).year; year++) {
    const range = yearRange(year);
    years.push({
      year,
      prior: totalOver(prior, range),
      logged: totalOver(logged, range),
      planned: totalOver(planned, range),
    });
  }
  return years;
}
