import type { Day } from '../day';
import type { ActionContext } from '../records/changes';
import type { Ledger } from '../records/ledger';
import type { Entry, Exhibition, PeriodFields } from '../records/records';
import { savePeriod } from './periods';
import { extendTo } from './running';
import { stayIds, withDatedLight } from './stay';

export interface RenewalContext extends ActionContext {
  readonly exhibitions: readonly Exhibition[];
}

/** The entry that runs to the last day of the object's last period, and so may still be up. */
export function runsToLastDay(ledger: Ledger): Entry | null {
  const last = ledger.periods[ledger.periods.length - 1];
  return ledger.entries.find(entry => entry.end === last?.end) ?? null;
}

/** Carries a display on from its last part. In an exhibition, the new days get the room's closure days and events. */
export function continueDisplay(ledger: Ledger, last: Entry, end: Day, context: RenewalContext): Ledger {
  const extended = extendTo(ledger, last.id, end, context);
  const exhibition = context.exhibitions.find(({ id }) => id === last.exhibitionId);
  return exhibition
    ? withDatedLight(extended, stayIds(extended, exhibition), exhibition, { start: last.end + 1, end }, context)
    : extended;
}

/** Adds the next period and, if asked, carries the display that ran to the last day on to its end. */
export function renew(ledger: Ledger, period: PeriodFields, continues: boolean, context: RenewalContext): Ledger {
  const running = continues ? runsToLastDay(ledger) : null;
  const renewed = savePeriod(ledger, null, period, context);
  return running ? continueDisplay(renewed, running, period.end, context) : renewed;
}
