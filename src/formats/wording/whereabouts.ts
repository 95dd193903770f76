import { uniqueKey } from '../../domain/accession';
import type { Day } from '../../domain/day';
import { displaysOf, isUpOn } from '../../domain/records/display';
import type { Ledger } from '../../domain/records/ledger';
import type { Exhibition } from '../../domain/records/records';

/** "Drawing Room, Case 2". Null unless the object is up today in a room or an exhibition. */
export function whereItHangs(ledger: Ledger, exhibitions: readonly Exhibition[], today: Day): string | null {
  const display = displaysOf(ledger)
    .filter(each => each.exhibitionId !== null && isUpOn(each, today))
    .pop();
  const exhibition = exhibitions.find(({ id }) => id === display?.exhibitionId);
  if (!display || !exhibition) return null;
  return [...new Set([exhibition.name, display.caseName, display.spot])].filter(Boolean).join(', ');
}

/** For an object's page and report: where it hangs, and its own location if that is somewhere else. */
export function whereaboutsLines(ledger: Ledger, exhibitions: readonly Exhibition[], today: Day): string[] {
  const { location } = ledger.object;
  const hangs = whereItHangs(ledger, exhibitions, today);
  if (hangs === null) return location ? [`Location: ${location}`] : [];
  const isElsewhere = location && !`${uniqueKey(hangs)},`.startsWith(`${uniqueKey(location)},`);
  return [`On display: ${hangs}`, ...(isElsewhere ? [`Usual location: ${location}`] : [])];
}
