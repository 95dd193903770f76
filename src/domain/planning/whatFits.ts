import { firstPassing } from '../bisect';
import { addMonths, cutBy, type Day, dayCount, isOngoing, within } from '../day';
import type { FitCheck } from '../limits/fit';
import { goesWithoutPeriods, type Obstacle } from '../limits/judge';
import { HOURS_IN_DAY, type Hundredths, levelToLux, levelWithin, type LightUnit, MAX_LUX } from '../quantities';
import { moved, relitFrom } from '../records/entry';
import { isOnDisplay, type Light, opensOn, WEEKDAYS } from '../records/light';
import type { EntryFields } from '../records/records';
import { seasonRuns } from '../records/seasons';

/** Each answer changes one thing about a display, and only on the days from today on. Taking it gives a plan that fits. */

export type NoAnswer = 'ended' | 'begun' | 'goesOn' | 'offDisplay' | 'ownHours';

export interface Answer {
  readonly value: number | null;
  /** Why there is none or, for the latest end, what stops a later one. */
  readonly reason: Obstacle | NoAnswer | null;
}

const QUARTER_HOUR = 25;
const SEARCHED_YEARS = 10;

function none(reason: Answer['reason'] | undefined): Answer {
  return { value: null, reason: reason ?? null };
}

function hasEnded({ today }: FitCheck, parts: readonly EntryFields[]): boolean {
  const { end, status, measuredTotal } = parts[parts.length - 1]!;
  return end < today || status === 'logged' || measuredTotal !== null;
}

/** The day before the first end date that fails. The last part runs on as far as it is needed, up to `bound`. */
export function latestEnd(check: FitCheck, parts: readonly EntryFields[], bound: Day, notBefore = check.today): Answer {
  if (hasEnded(check, parts)) return none('ended');
  const { periods, policy } = check.ledger;
  const from = Math.max(parts[0]!.start, notBefore);
  const obstaclesAt = (end: Day): readonly Obstacle[] => {
    const begun = parts.filter(part => part.start <= end);
    return check.fit(begun.map((part, index) => (index === begun.length - 1 ? { ...part, end } : part))).obstacles;
  };
  const [first] = obstaclesAt(from);
  if (first) return none(first);

  // Within one period a later end only adds light. Entering the next can move its prior exposure, so each is searched
  // alone. Rest is the one limit that a later end can mend, by closing the gap.
  const fails = (end: Day): boolean => obstaclesAt(end).some(each => each.kind !== 'limit' || each.limit !== 'rest');
  const failing = cutBy({ start: from, end: bound }, periods).find(({ end }) => fails(end));
  const failure = failing ? firstPassing(failing.start, failing.end, fails) : bound + 1;
  const next = check.judge.timesUp.find(other => other.start > from);
  const shortRest = next ? Math.max(from, next.start - policy!.restDays!) : failure;
  const stop = shortRest < failure && obstaclesAt(shortRest).length ? shortRest : failure;
  return { value: stop - 1, reason: stop > bound ? { kind: 'tooLong', day: stop } : obstaclesAt(stop)[0]! };
}

/** The largest whole number up to `most` with which the light fits. */
function mostLight(
  check: FitCheck,
  parts: readonly EntryFields[],
  from: Day,
  most: number,
  light: (steps: number) => Partial<Light>,
): Answer {
  const obstacleAt = (steps: number): Obstacle | undefined =>
    check.fit(parts.flatMap(part => relitFrom(part, from, light(steps)))).obstacles[0];
  // Where the background is brighter than the display, more hours mean less light.
  if (!obstacleAt(most)) return { value: most, reason: null };
  const least = obstacleAt(1);
  return least ? none(least) : { value: firstPassing(2, most, steps => Boolean(obstacleAt(steps))) - 1, reason: null };
}

/** In whole lux or in hundredths of a foot-candle, so that the figure shown is the one that fits. */
export function highestLux(
  check: FitCheck,
  parts: readonly EntryFields[],
  unit: LightUnit,
  from = check.today,
): Answer {
  if (hasEnded(check, parts)) return none('ended');
  if (!parts.some(part => part.end >= from && isOnDisplay(part))) return none('offDisplay');
  const perUnit = unit === 'fc' ? 100 : 1;
  const luxOf = (steps: number): Hundredths => levelToLux(steps / perUnit, unit);
  const most = Math.floor(levelWithin(MAX_LUX, unit) * perUnit);
  const { value, reason } = mostLight(check, parts, from, most, steps => ({ displayLux: luxOf(steps) }));
  return { value: value && luxOf(value), reason };
}

/** In quarter hours. Weekdays and seasons with their own hours keep them. */
export function mostHours(check: FitCheck, parts: readonly EntryFields[], from = check.today): Answer {
  if (hasEnded(check, parts)) return none('ended');
  const last = parts[parts.length - 1]!;
  const weekdays = WEEKDAYS.filter(weekday => opensOn(last, weekday) && last.hoursByWeekday[weekday] === null);
  if (!weekdays.length) return none(isOnDisplay(last) ? 'ownHours' : 'offDisplay');
  // Seasons repeat, so a year of days shows whether any has the usual hours.
  const start = Math.max(from, parts[0]!.start);
  const ahead = within(parts, { start, end: addMonths(start, 12) });
  if (ahead.every(part => seasonRuns(part.seasons, part).every(({ place }) => place >= 0))) return none('ownHours');
  const serviceHours = Math.max(...weekdays.map(weekday => last.serviceHours[weekday] ?? 0));
  const most = Math.floor((HOURS_IN_DAY - serviceHours) / QUARTER_HOUR);
  if (!most) return none('ownHours');
  const { value, reason } = mostLight(check, parts, from, most, steps => ({ displayHours: steps * QUARTER_HOUR }));
  return { value: value && value * QUARTER_HOUR, reason };
}

/** The first date from today on at which the same plan fits: within its periods or, where it needs none, ten years. */
export function earliestStart(check: FitCheck, plan: EntryFields): Answer {
  if (hasEnded(check, [plan])) return none('ended');
  const { ledger, today } = check;
  if (plan.start < today) return none('begun');
  const lastDay = goesWithoutPeriods(ledger)
    ? addMonths(today, 12 * SEARCHED_YEARS)
    : (ledger.periods[ledger.periods.length - 1]?.end ?? today) - (isOngoing(plan) ? 0 : dayCount(plan) - 1);
  let reason: Obstacle | undefined;
  for (let start = today; start <= Math.max(today, lastDay);) {
    const { obstacles } = check.fit([moved(plan, start - plan.start)]);
    if (!obstacles.length) return { value: start, reason: null };
    reason = obstacles[0];
    const past = obstacles.map(each =>
      each.kind === 'overlap'
        ? each.entry.end
        : each.kind === 'noPeriod' && !isOngoing(each.range)
          ? each.range.end
          : start,
    );
    start = Math.max(...past) + 1;
  }
  return none(reason);
}
