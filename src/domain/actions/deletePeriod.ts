import { overlaps } from '../day';
import { type ActionContext, found } from '../records/changes';
import type { Ledger } from '../records/ledger';
import type { Id } from '../records/values';
import { removeDays } from './days';

/**
 * Its entries stay, unless `withDays`. Where light goes with it, what later periods carried over is no longer kept
 * anywhere else, so their marks are cleared.
 */
export function deletePeriod(ledger: Ledger, id: Id, withDays: boolean, context: ActionContext): Ledger {
  const period = found(ledger.periods, id);
  const entries = withDays ? ledger.entries.filter(entry => overlaps(entry, period)) : [];
  const clears = entries.length > 0 || period.prior > 0;
  const periods = ledger.periods
    .filter(other => other !== period)
    .map(other =>
      clears && other.start > period.start && other.priorCarriedOver ? { ...other, priorCarriedOver: false } : other,
    );
  return removeDays({ ...ledger, periods }, entries, period, context);
}
