import type { Day } from '../day';
import { displaysOf } from '../records/display';
import { pick } from '../records/field';
import type { Ledger } from '../records/ledger';
import { isOnDisplay } from '../records/light';
import { inReadingOrder, isSameReading } from '../records/reading';
import type { Display, Entry } from '../records/records';
import type { Id } from '../records/values';

/** In a table, and in format 1, rows that touch are one display. This joins displays that follow one another. */
export function withTouchingJoined(ledger: Ledger, mayJoin: (earlier: Id, later: Id) => boolean): Ledger {
  const starts = new Set(ledger.entries.map(({ start }) => start));
  if (!ledger.entries.some(({ end }) => starts.has(end + 1))) return ledger;
  const byEve = new Map<string, Id>();
  const keyOf = ({ exhibitionId, spot }: Display, entry: Entry, day: Day): string =>
    JSON.stringify([exhibitionId, spot, isOnDisplay(entry), day]);
  const records = new Map(ledger.displays.map(display => [display.id, display]));
  const into = new Map<Id, Id>();
  for (const display of displaysOf(ledger)) {
    const key = keyOf(display, display.first, display.start - 1);
    const earlier = byEve.get(key);
    if (earlier && mayJoin(earlier, display.id)) {
      const id = into.get(earlier) ?? earlier;
      byEve.delete(key);
      into.set(display.id, id);
      records.delete(display.id);
      const first = records.get(id)!;
      const later = display.readings.filter(reading => !first.readings.some(each => isSameReading(each, reading)));
      records.set(id, {
        ...first,
        ...pick(display, ['ending', 'takenDown', 'review']),
        caseName: display.caseName ?? first.caseName,
        readings: inReadingOrder([...first.readings, ...later]),
      });
    }
    if (!display.takenDown) byEve.set(keyOf(display, display.last, display.end), display.id);
  }
  const entries = ledger.entries.map(entry =>
    into.has(entry.displayId) ? { ...entry, displayId: into.get(entry.displayId)! } : entry,
  );
  return { ...ledger, displays: [...records.values()], entries };
}
