import { type DateRange, type Day, overlaps } from '../day';
import type { ActionContext } from '../records/changes';
import type { Ledger } from '../records/ledger';
import type { LoggerImport } from '../records/records';
import type { Id } from '../records/values';
import { replaceEntries } from './ledgerEdit';

/** Links the import to those of these entries that its days touch or adjoin, since a reading can hold past midnight. */
export function linkLogger(
  ledger: Ledger,
  entryIds: readonly Id[],
  logger: LoggerImport,
  days: DateRange,
  { now }: ActionContext,
): Ledger {
  const reach = { start: days.start - 1, end: days.end + 1 };
  const loggerImports = [...ledger.loggerImports.filter(({ id }) => id !== logger.id), logger];
  return replaceEntries({ ...ledger, loggerImports }, entryIds, entry =>
    overlaps(entry, reach) && !entry.loggerImportIds.includes(logger.id)
      ? { ...entry, loggerImportIds: [...entry.loggerImportIds, logger.id], updatedAt: now }
      : entry,
  );
}

/** Low days were confirmed for the readings as they were, so they must be confirmed again. */
export function unlinkLogger(ledger: Ledger, importId: Id, { now }: ActionContext): Ledger {
  const linked = ledger.entries.filter(entry => entry.loggerImportIds.includes(importId)).map(({ id }) => id);
  return replaceEntries(ledger, linked, entry => ({
    ...entry,
    loggerImportIds: entry.loggerImportIds.filter(id => id !== importId),
    confirmedLowDays: [],
    updatedAt: now,
  }));
}

export function setConfirmedLowDays(ledger: Ledger, entryId: Id, days: readonly Day[], { now }: ActionContext): Ledger {
  return replaceEntries(ledger, [entryId], entry => ({
    ...entry,
    confirmedLowDays: [...days].sort((a, b) => a - b),
    updatedAt: now,
  }));
}
