import { calendarDate, type Day, earliest, LAST_DAY, within, yearRange } from '../day';
import { largest, largestDose, ofPart, type Part, partsIn } from '../dose/parts';
import { ownPrior } from '../dose/received';
import { datedTotal, totalOver } from '../dose/runningTotal';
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

/** For one part or, without one, each figure's largest over the parts. */
export function lifetimeOf(ledger: Ledger, today: Day, part: Part = null): Lifetime {
  const all = timelineOf(ledger, today).stretches;
  const stretches = ofPart(all, part);
  return {
    total: ownPrior(ledger) + largestDose(stretches.filter(isLogged), LAST_DAY),
    notYetLogged: largestDose(stretches.filter(isPlanned), today),
    received: ownPrior(ledger) + largestDose(stretches, today),
    outsidePeriods: largestDose(outsideOf(ledger.periods, stretches), today),
    recordBegins: earliest(ledger.periods[0]?.start ?? null, all[0]?.start ?? null),
  };
}

/** Each calendar year from the start of the record to the end of its last period or plan, for its fullest part. */
export function yearlyExposure(ledger: Ledger, today: Day): YearExposure[] {
  const { stretches } = timelineOf(ledger, today);
  const ranges = [...ledger.periods, ...stretches];
  if (!ranges.length) return [];
  const first = ranges.reduce((day, { start }) => Math.min(day, start), LAST_DAY);
  const last = ranges.reduce((day, { end }) => Math.max(day, end), first);
  const prior = datedTotal(exposureOf(ledger.periods, stretches).priors.map(({ day, dose }) => [day, dose]));
  const years: YearExposure[] = [];
  for (let { year } = calendarDate(first); year <= calendarDate(last).year; year++) {
    const range = yearRange(year);
    const days = within(stretches, range);
    const parts = partsIn(days).map(part => ({
      logged: runningDose(ofPart(days, part).filter(isLogged))(range.end),
      planned: runningDose(ofPart(days, part).filter(isPlanned))(range.end),
    }));
    years.push({ year, prior: totalOver(prior, range), ...largest(parts, ({ logged, planned }) => logged + planned) });
  }
  return years;
}
