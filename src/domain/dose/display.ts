import { contains, type DateRange, type Day, dayCount } from '../day';
import type { Ledger } from '../records/ledger';
import { type Light, roomOf } from '../records/light';
import { BLANK_ENTRY, type Entry, type EntryFields } from '../records/records';
import type { EntryDoses } from './entryDoses';
import { totalOver } from './runningTotal';

/** A plan with no measurement, note or exhibition. */
export function plannedDisplay({ start, end }: DateRange, light: Light): EntryFields {
  return { ...BLANK_ENTRY, ...roomOf(light), displayLux: light.displayLux, start, end };
}

/** The same light for the same number of days, from another date. */
export function repeated(display: EntryFields, start: Day): EntryFields {
  return plannedDisplay({ start, end: start + dayCount(display) - 1 }, { ...display, holidays: [], extraLight: [] });
}

/** The dated details for which `keeps` holds. */
export function datedDetails(
  display: EntryFields,
  keeps: (day: Day) => boolean,
): Pick<EntryFields, 'holidays' | 'extraLight' | 'confirmedLowDays' | 'importedLoggerDays'> {
  return {
    holidays: display.holidays.filter(keeps),
    extraLight: display.extraLight.filter(({ day }) => keeps(day)),
    confirmedLowDays: display.confirmedLowDays.filter(keeps),
    importedLoggerDays: display.importedLoggerDays.filter(({ day }) => keeps(day)),
  };
}

/**
 * One part of a split, with its share of a typed total. Holidays and extra light beyond the whole display's dates stay
 * with the part at that end, where a later change of dates can still reach them.
 */
export function partOf<T extends EntryFields>(doses: EntryDoses<T>, { start, end }: DateRange): T {
  const whole = doses.entry;
  if (start === whole.start && end === whole.end) return whole;
  const reach = { start: start === whole.start ? -Infinity : start, end: end === whole.end ? Infinity : end };
  const measuredTotal = whole.measuredTotal === null ? null : totalOver(doses.doseThrough, { start, end });
  return { ...whole, ...datedDetails(whole, day => contains(reach, day)), start, end, measuredTotal };
}

/** The unbroken run of entries, split from one display, that holds this one. In date order. */
export function partsOfDisplay(ledger: Ledger, entry: Entry): Entry[] {
  const runs: Entry[][] = [];
  for (const part of ledger.entries.filter(other => other.sequence === entry.sequence)) {
    const run = runs[runs.length - 1];
    if (run && run[run.length - 1]!.end + 1 === part.start) run.push(part);
    else runs.push([part]);
  }
  return runs.find(run => run.some(part => part.id === entry.id)) ?? [entry];
}

/** The other entries whose dates meet this one's. */
export function overlapping(ledger: Ledger, entry: Entry): Entry[] {
  return ledger.entries.filter(other => other.id !== entry.id && other.start <= entry.end && entry.start <= other.end);
}
