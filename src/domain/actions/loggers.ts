import { contains, type DateRange, type Day, overlaps } from '../day';
import { type LoggerDay, loggerDays } from '../dose/loggerDays';
import type { Dose } from '../quantities';
import { type ActionContext, change } from '../records/changes';
import { sortedDays } from '../records/datedLight';
import type { Ledger } from '../records/ledger';
import type { Entry, LoggerImport } from '../records/records';
import type { Id } from '../records/values';
import { type BulkPlan, bulkPlan, bulkRow } from './bulk';
import { replaceEntries } from './ledgerEdit';

/** Links the import to those of these entries that its days touch or adjoin, since a reading can hold past midnight. */
export function linkLogger(
  ledger: Ledger,
  entries: readonly Entry[],
  logger: LoggerImport,
  days: DateRange,
  context: ActionContext,
): Ledger {
  const reach = { start: days.start - 1, end: days.end + 1 };
  const loggerImports = [...ledger.loggerImports.filter(({ id }) => id !== logger.id), logger];
  return replaceEntries(
    { ...ledger, loggerImports },
    entries,
    entry =>
      overlaps(entry, reach) && !entry.loggerImportIds.includes(logger.id)
        ? { ...entry, loggerImportIds: [...entry.loggerImportIds, logger.id] }
        : entry,
    context,
  );
}

/** A low day was confirmed for its readings as they were, so it must be confirmed again if this import had a part in them. */
export function unlinkLogger(ledger: Ledger, importId: Id, context: ActionContext): Ledger {
  const linked = ledger.entries.filter(entry => entry.loggerImportIds.includes(importId));
  const dosesBy = (ids: readonly Id[]): Map<Day, Dose> =>
    new Map(loggerDays(ledger.loggerImports.filter(({ id }) => ids.includes(id))).map(({ day, dose }) => [day, dose]));
  const unlink = (entry: Entry): Entry => {
    const loggerImportIds = entry.loggerImportIds.filter(id => id !== importId);
    if (!entry.confirmedLowDays.length) return { ...entry, loggerImportIds };
    const [removed, before, after] = [dosesBy([importId]), dosesBy(entry.loggerImportIds), dosesBy(loggerImportIds)];
    const stands = (day: Day): boolean => after.has(day) && (!removed.has(day) || after.get(day) === before.get(day));
    return { ...entry, loggerImportIds, confirmedLowDays: entry.confirmedLowDays.filter(stands) };
  };
  return replaceEntries(ledger, linked, unlink, context);
}

/** The daily figures that came in a table, without their readings. */
export function removeImportedLoggerDays(ledger: Ledger, id: Id, context: ActionContext): Ledger {
  return replaceEntries(ledger, [{ id }], entry => ({ ...entry, importedLoggerDays: [] }), context);
}

export function setConfirmedLowDays(ledger: Ledger, id: Id, days: readonly Day[], context: ActionContext): Ledger {
  return replaceEntries(ledger, [{ id }], entry => ({ ...entry, confirmedLowDays: sortedDays(days) }), context);
}

/** Stores a file's readings once, and links them to the entries of each target. `days` are those that it has readings on. */
export function importLogger(
  targets: readonly { readonly ledger: Ledger; readonly entries: readonly Entry[] }[],
  file: Omit<LoggerImport, 'id' | 'importedAt'>,
  days: readonly LoggerDay[],
  context: ActionContext,
): BulkPlan {
  const known = targets
    .flatMap(({ ledger }) => ledger.loggerImports)
    .find(({ readings }) => readings === file.readings);
  const logger = known ?? { ...file, id: context.newId(), importedAt: context.now };
  const touches = targets.some(({ entries }) => entries.some(entry => days.some(({ day }) => contains(entry, day))));
  const rows = targets.map(({ ledger, entries }) =>
    bulkRow(ledger, held =>
      touches
        ? linkLogger(held, entries, logger, { start: days[0]!.day, end: days[days.length - 1]!.day }, context)
        : held,
    ),
  );
  return bulkPlan(
    'Logger file imported',
    rows,
    context,
    touches && !known ? [change('loggerImports', null, logger)] : [],
  );
}
