import { calendarDate, type Day, LAST_DAY, yearRange } from '../day';
import { exposureOf } from '../limits/exposure';
import type { Dose } from '../quantities';
import type { Ledger } from '../records/ledger';
import { datedTotal, type RunningTotal, totalOver } from './runningTotal';
import { isLogged, isPlanned, runningDose, timelineOf } from './timeline';

export interface Lifetime {
  /** Prior and logged exposure over all periods, without prior exposure that was carried over. */
  readonly total: Dose;
  readonly notYetLogged: Dose;
  /** The start of the first period. Nothing is known of earlier light. */
  readonly recordBegins: Day | null;
}

export interface YearExposure {
  readonly year: number;
  readonly prior: Dose;
  readonly logged: Dose;
  readonly planned: Dose;
}

function totalsOf(ledger: Ledger): Record<'prior' | 'logged' | 'planned', RunningTotal> {
  const { stretches } = timelineOf(ledger);
  return {
    prior: datedTotal(exposureOf(ledger.periods, stretches).priors.map(({ day, dose }) => [day, dose])),
    logged: runningDose(stretches.filter(isLogged)),
    planned: runningDose(stretches.filter(isPlanned)),
  };
}

export function lifetimeOf(ledger: Ledger, today: Day): Lifetime {
  const { prior, logged, planned } = totalsOf(ledger);
  return {
    total: prior(LAST_DAY) + logged(LAST_DAY),
    notYetLogged: planned(today),
    recordBegins: ledger.periods[0]?.start ?? null,
  };
}

/** Each calendar year from the first period's start to the last one's end. */
export function yearlyExposure(ledger: Ledger): YearExposure[] {
  const first = ledger.periods[0];
  const last = ledger.periods[ledger.periods.length - 1];
  if (!first || !last) return [];
  const { prior, logged, planned } = totalsOf(ledger);
  const years: YearExposure[] = [];
  for (let { year } = calendarDate(first.start); year <= calendarDate(last.end).year; year++) {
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
