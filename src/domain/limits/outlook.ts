import { contains, type Day, earliest } from '../day';
import { isPlanned, timelineOf, timesUp } from '../dose/timeline';
import type { Ledger } from '../records/ledger';
import type { Period } from '../records/records';
import { type Forecast, forecast } from './forecast';
import { type Breach, breachesOf, type BrighterSource, brighterSources, firstBreach } from './limits';

/** A period's forecast together with what the object's policy says of it. */
export interface Outlook {
  readonly forecast: Forecast;
  readonly loggedBreach: Breach | null;
  /** It may lie in the next period, when a display runs on into it. */
  readonly plannedBreach: Breach | null;
  /** The first planned day that is over the allowance or breaks a limit. */
  readonly firstUnsafeDay: Day | null;
  /** The earlier of the last safe date and the day before the first planned breach. Null if no planned day is safe. */
  readonly takeDownBy: Day | null;
  /** The display that holds the first unsafe day has begun and is still up. */
  readonly stillUp: boolean;
  readonly brighter: readonly BrighterSource[];
}

export function outlook(ledger: Ledger, period: Period, today: Day): Outlook {
  const { entries, stretches } = timelineOf(ledger);
  const figures = forecast(ledger, period, today);
  const displays = ledger.policy || figures.overDate !== null ? timesUp(stretches) : [];
  const end = displays.find(display => contains(display, period.end))?.end ?? period.end;
  const breaches = breachesOf(ledger, { start: period.start, end });
  const loggedBreach = firstBreach(breaches, 'logged');
  const plannedBreach = firstBreach(breaches, 'planned');
  const firstUnsafeDay = earliest(figures.overDate, plannedBreach?.day ?? null);
  const hasSafeDay =
    firstUnsafeDay !== null &&
    stretches.some(days => isPlanned(days) && days.end >= period.start && days.start < firstUnsafeDay);
  return {
    forecast: figures,
    loggedBreach: loggedBreach && loggedBreach.day <= period.end ? loggedBreach : null,
    plannedBreach,
    firstUnsafeDay,
    takeDownBy: hasSafeDay ? earliest(figures.lastSafeDate, plannedBreach && plannedBreach.day - 1) : null,
    stillUp:
      firstUnsafeDay !== null &&
      displays.some(display => contains(display, firstUnsafeDay) && contains(display, today)),
    brighter: brighterSources(
      entries.filter(({ entry }) => entry.periodId === period.id),
      ledger.policy,
    ),
  };
}
