import { contains, type DateRange, type Day, dayCount, isOngoing, NO_END, onwardsFrom, upTo } from '../day';
import type { ActionContext } from './changes';
import { datedLight } from './datedLight';
import type { WholeDisplay } from './display';
import { type Light, roomOf } from './light';
import { type Entry, type EntryFields, makeEntry, makeEntryFields } from './records';

export type DatedDetails = Pick<EntryFields, 'holidays' | 'extraLight' | 'confirmedLowDays' | 'importedLoggerDays'>;

/** A plan with no measurement or note. */
export function plannedEntry({ start, end }: DateRange, light: Light): EntryFields {
  return makeEntryFields(roomOf(light), { displayLux: light.displayLux, start, end });
}

export function newEntry(
  fields: EntryFields,
  { objectId, displayId, periodId, sequence }: Pick<Entry, 'objectId' | 'displayId' | 'periodId' | 'sequence'>,
  { newId, now }: ActionContext,
): Entry {
  const loggedAt = fields.status === 'logged' ? now : null;
  return makeEntry(fields, { id: newId(), objectId, displayId, periodId, sequence, loggedAt, updatedAt: now });
}

/** The same light for the same number of days, from another date. */
export function repeated(display: WholeDisplay, start: Day): EntryFields {
  const end = isOngoing(display) ? NO_END : start + dayCount(display) - 1;
  return {
    ...plannedEntry({ start, end }, { ...display.last, holidays: [], extraLight: [] }),
    part: display.last.part,
  };
}

/** The same plan some days later. Its events move with it; holidays belong to the calendar and stay. */
export function moved<T extends EntryFields>(plan: T, days: number): T {
  const extraLight = plan.extraLight.map(extra => ({ ...extra, day: extra.day + days }));
  return { ...plan, extraLight, start: plan.start + days, end: isOngoing(plan) ? NO_END : plan.end + days };
}

/** The dated details that lie within these days. */
export function datedDetails(entry: DatedDetails, days: DateRange): DatedDetails {
  return {
    ...datedLight(entry, days),
    confirmedLowDays: entry.confirmedLowDays.filter(day => contains(days, day)),
    importedLoggerDays: entry.importedLoggerDays.filter(({ day }) => contains(days, day)),
  };
}

/** The plan in two parts, with other light from `day` on. Days before it, and a measured total, stay as they are. */
export function relitFrom(plan: EntryFields, day: Day, light: Partial<Light>): EntryFields[] {
  if (plan.end < day || plan.measuredTotal !== null) return [plan];
  if (plan.start >= day) return [{ ...plan, ...light }];
  return [
    { ...plan, ...datedDetails(plan, upTo(day - 1)), end: day - 1 },
    { ...plan, ...datedDetails(plan, onwardsFrom(day)), ...light, start: day },
  ];
}
