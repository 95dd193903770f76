import { contains, isOngoing, overlaps } from '../day';
import { displaysOf, type WholeDisplay } from './display';
import type { Ledger } from './ledger';
import type { Entry } from './records';
import type { Id } from './values';

/**
 * What must hold between one object's records. The write path and a restore both ask this, so nothing is written that
 * could not be restored. Rules that only guide new input are not here: older records that break them still open.
 */
export function isConsistent(ledger: Ledger, exhibitionIds: ReadonlySet<Id>): boolean {
  const { object, policy, periods, entries, loggerImports } = ledger;
  const periodsById = new Map(periods.map(period => [period.id, period]));
  const liesRight = (entry: Entry): boolean => {
    if (entry.periodId === null) return isOngoing(entry) || !periods.some(period => overlaps(period, entry));
    const period = periodsById.get(entry.periodId);
    return period !== undefined && contains(period, entry.start) && contains(period, entry.end);
  };
  const holdsTogether = (display: WholeDisplay): boolean =>
    display.entries.every((entry, index) => !index || entry.start === display.entries[index - 1]!.end + 1) &&
    (display.exhibitionId === null ? display.ending !== 'withExhibition' : exhibitionIds.has(display.exhibitionId)) &&
    (display.ending === 'withExhibition' || isOngoing(display) === (display.ending === 'whenTakenDown'));
  const displays = displaysOf(ledger);
  return (
    (object.policyId === null || policy !== null) &&
    periods.every((period, index) => period.start > (periods[index - 1]?.end ?? -Infinity)) &&
    entries.every(
      entry => liesRight(entry) && entry.loggerImportIds.every(id => loggerImports.some(logger => logger.id === id)),
    ) &&
    displays.length === ledger.displays.length &&
    displays.reduce((count, display) => count + display.entries.length, 0) === entries.length &&
    displays.every(holdsTogether)
  );
}
