import type { Day } from '../../domain/day';
import type { Forecast } from '../../domain/limits/forecast';
import { timeOpen } from '../../domain/limits/volume';
import type { Ledger } from '../../domain/records/ledger';
import type { Show } from './show';

/** "Open on 70 days in all, and since 1 Jun 2027 without a break." */
export function timeOpenSentence(ledger: Ledger, today: Day, show: Show): string {
  const { days, since } = timeOpen(ledger, today);
  if (!days) return 'The volume has not been open yet.';
  return `The volume has been open on ${show.count(days, 'day')} in all${since === null ? '' : `, and without a break since ${show.date(since)}`}.`;
}

/** What a part would have left in the period after its plans. */
export function afterPlanText({ remaining, planned }: Forecast, show: Show): string {
  return planned ? `${show.dose(planned)} planned, then ${show.remaining(remaining - planned)}` : 'Nothing planned';
}
