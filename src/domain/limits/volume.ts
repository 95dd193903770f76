import { type Day, dayCount, upTo, within } from '../day';
import { namedParts } from '../dose/parts';
import { timelineOf, timesUp } from '../dose/timeline';
import type { Ledger } from '../records/ledger';
import type { Period } from '../records/records';
import { type Forecast, partForecast } from './forecast';
import { type Lifetime, lifetimeOf } from './lifetime';

export interface PartUse {
  readonly part: string;
  readonly lifetime: Lifetime;
  readonly forecast: Forecast | null;
}

/** In the order in which they were first shown. An object that names no parts has none. */
export function partUses(ledger: Ledger, period: Period | null, today: Day): PartUse[] {
  return namedParts(timelineOf(ledger, today).stretches).map(part => ({
    part,
    lifetime: lifetimeOf(ledger, today, part),
    forecast: period && partForecast(ledger, period, today, part),
  }));
}

/** The binding bears every day on display, whichever part is shown. `since` is when the present time up began. */
export function timeOpen(ledger: Ledger, today: Day): { days: number; since: Day | null } {
  const times = within(timesUp(timelineOf(ledger, today).stretches), upTo(today));
  return {
    days: times.reduce((days, time) => days + dayCount(time), 0),
    since: times.find(({ end }) => end === today)?.start ?? null,
  };
}
