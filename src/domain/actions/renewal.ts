import type { ActionContext } from '../changes';
import type { Entry, Ledger } from '../records';
import { type PeriodFields, savePeriod } from './periods';
import { extendTo } from './running';

/** The entry that runs to the last day of the object's last period, and so may still be up. */
export function runsToLastDay(ledger: Ledger): Entry | null {
  const last = ledger.periods[ledger.periods.length - 1];
  return ledger.entries.find(entry => entry.end === last?.end) ?? null;
}

/** Adds the next period and, if asked, carries the display that ran to the last day on to its end. */
export function renew(ledger: Ledger, period: PeriodFields, continueDisplay: boolean, context: ActionContext): Ledger {
  const running = continueDisplay ? runsToLastDay(ledger) : null;
  const renewed = savePeriod(ledger, null, period, context);
  return running ? extendTo(renewed, running.id, period.end, context) : renewed;
}
