import { firstPassing } from '../bisect';
import { type Day, dayCount, LAST_DAY } from '../day';
import { type FitCheck, placementObstacle } from '../limits/fit';
import { isOnDisplay, opensOn, WEEKDAYS } from '../records/light';
import { HOURS_IN_DAY, type Hundredths, MAX_LUX } from '../quantities';
import type { EntryFields } from '../records/records';
import { within } from '../dose/timeline';

const QUARTER_HOUR = 25;
const WHOLE_LUX = 100;

/** A typed total belongs to the dates and light that it was measured with. */
function varied(display: EntryFields, changes: Partial<EntryFields>): EntryFields {
  return { ...display, measuredTotal: null, ...changes };
}

/** The day before the first end date that fails, for a display in one part or several. */
export function latestEnd(check: FitCheck, ...parts: EntryFields[]): Day | null {
  const { start } = parts[0]!;
  const ending = (end: Day): EntryFields[] =>
    parts
      .filter(part => part.start <= end)
      .map(part => (part.end > end || part === parts[parts.length - 1] ? varied(part, { end }) : part));
  if (!check.fits(...ending(start))) return null;

  // Within one period a later end only adds light. Entering the next can move its prior exposure, so each is searched alone.
  let failure = start;
  for (const part of within(check.ledger.periods, { start, end: LAST_DAY })) {
    if (part.start > failure) break;
    const fails = (end: Day): boolean => !check.fitsApartFromRest(...ending(end));
    failure = fails(part.end) ? firstPassing(part.start, part.end, fails) : part.end + 1;
    if (failure <= part.end) break;
  }

  const next = check.displays.find(other => other.start > start);
  const shortRest = next ? Math.max(start, next.start - (check.ledger.policy?.restDays ?? 0)) : failure;
  return (shortRest < failure && !check.fits(...ending(shortRest)) ? shortRest : failure) - 1;
}

/** The highest whole lux that fits, for all the parts of a display at once. */
export function highestLux(check: FitCheck, ...parts: EntryFields[]): Hundredths | null {
  if (!parts.some(isOnDisplay)) return null;
  const fails = (lux: number): boolean =>
    !check.fits(...parts.map(part => varied(part, { displayLux: lux * WHOLE_LUX })));
  return fails(1) ? null : (firstPassing(2, MAX_LUX / WHOLE_LUX, fails) - 1) * WHOLE_LUX;
}

/** The most display hours, in quarter hours, that fit. Weekdays with their own hours keep them. */
export function mostHours(check: FitCheck, display: EntryFields): Hundredths | null {
  const weekdays = WEEKDAYS.filter(weekday => opensOn(display, weekday) && display.hoursByWeekday[weekday] === null);
  if (!weekdays.length) return null;
  const serviceHours = Math.max(...weekdays.map(weekday => display.serviceHours[weekday] ?? 0));
  const most = Math.floor((HOURS_IN_DAY - serviceHours) / QUARTER_HOUR);
  const fails = (quarters: number): boolean => !check.fits(varied(display, { displayHours: quarters * QUARTER_HOUR }));
  // Where the background is brighter than the display, more hours mean less light.
  const quarters = fails(most) ? firstPassing(1, most, fails) - 1 : most;
  return quarters > 0 && !fails(quarters) ? quarters * QUARTER_HOUR : null;
}

/** The first date within the object's periods, from `notBefore` on, at which a display of the same length fits. */
export function earliestStart(check: FitCheck, display: EntryFields, notBefore: Day): Day | null {
  const { periods } = check.ledger;
  const length = dayCount(display);
  const last = (periods[periods.length - 1]?.end ?? -Infinity) - length + 1;
  let start = notBefore;
  while (start <= last) {
    const moved = varied(display, { start, end: start + length - 1 });
    const obstacle = placementObstacle(check.ledger, moved);
    if (!obstacle && check.fits(moved)) return start;
    if (obstacle?.kind === 'overlap') start = obstacle.entry.end + 1;
    else if (obstacle?.kind === 'noPeriod') start = obstacle.range.end + 1;
    else start += 1;
  }
  return null;
}
