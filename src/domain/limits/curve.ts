import { type DateRange, type Day, dayCount, within } from '../day';
import { ofPart } from '../dose/parts';
import { isLogged, isPlanned, runningDose, type Stretch, timelineOf } from '../dose/timeline';
import type { Dose } from '../quantities';
import type { Ledger } from '../records/ledger';
import type { DayDose } from '../records/values';
import type { Forecast } from './forecast';

/** Running totals at the end of each day. A line starts on the eve of its first day, which may precede the period. */
export interface Curves {
  /** From prior exposure, over the logged days. */
  readonly logged: readonly DayDose[];
  /** From prior and logged exposure, over the planned days, as the forecast adds them up. */
  readonly planned: readonly DayDose[];
}

const SAMPLES = 60;

function curve(stretches: readonly Stretch[], base: Dose, span: DateRange, landmarks: readonly Day[]): DayDose[] {
  const days = new Set([span.start - 1, span.end, ...landmarks]);
  const step = Math.ceil(stretches.reduce((sum, stretch) => sum + dayCount(stretch), 0) / SAMPLES);
  for (const { start, end, doses } of stretches) {
    for (let day = start - 1; day < end; day += step) days.add(day);
    days.add(end);
    for (const { day } of doses.entry.extraLight.slice(0, SAMPLES)) days.add(day - 1).add(day);
  }
  const through = runningDose(stretches);
  return [...days]
    .filter(day => day >= span.start - 1 && day <= span.end)
    .sort((a, b) => a - b)
    .map(day => ({ day, dose: base + through(day) }));
}

/** The lines of the cumulative chart, sampled so that ten years draw as quickly as two months. */
export function curvesOf(ledger: Ledger, { period, part, logged, reachDate, overDate }: Forecast, today: Day): Curves {
  const stretches = ofPart(within(timelineOf(ledger, today).stretches, period), part);
  const loggedDays = stretches.filter(isLogged);
  const plans = stretches.filter(isPlanned);
  const landmarks = [reachDate, overDate].filter(day => day !== null);
  const planStart = plans[0]?.start;
  const loggedEnd = Math.max(loggedDays[loggedDays.length - 1]?.end ?? period.start, (planStart ?? period.start) - 1);
  const plan = planStart === undefined ? null : { start: planStart, end: plans[plans.length - 1]!.end };
  return {
    logged: curve(
      loggedDays,
      period.prior,
      { start: period.start, end: stretches.length ? loggedEnd : period.end },
      landmarks,
    ),
    planned: plan ? curve(plans, period.prior + logged, plan, landmarks) : [],
  };
}
