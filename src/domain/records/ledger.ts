import { byStart } from '../day';
import type { Display, Entry, LoggerImport, MuseumObject, Period, Policy, Records } from './records';
import type { Id } from './values';

/** All that one object's figures depend on. */
export interface Ledger {
  readonly object: MuseumObject;
  readonly policy: Policy | null;
  /** In date order. */
  readonly periods: readonly Period[];
  readonly displays: readonly Display[];
  /** In order of creation: by sequence, then by start. */
  readonly entries: readonly Entry[];
  /** At least those that the entries link to. */
  readonly loggerImports: readonly LoggerImport[];
}

/** The tables whose rows belong to one object, parents first. */
export const LEDGER_TABLES = ['periods', 'displays', 'entries'] as const;

export function byId(a: { id: Id }, b: { id: Id }): number {
  return a.id < b.id ? -1 : 1;
}

export function byCreation(a: Entry, b: Entry): number {
  return a.sequence - b.sequence || a.start - b.start;
}

export function groupBy<T, K>(items: Iterable<T>, keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

/** Sorts rows into one ledger for each object, in the order of the objects. */
export function assembleLedgers(
  records: Records<'objects' | 'periods' | 'displays' | 'entries' | 'policies' | 'loggerImports'>,
): Ledger[] {
  const periods = groupBy(records.periods, period => period.objectId);
  const displays = groupBy(records.displays, display => display.objectId);
  const entries = groupBy(records.entries, entry => entry.objectId);
  const policies = new Map(records.policies.map(policy => [policy.id, policy]));
  const imports = new Map(records.loggerImports.map(logger => [logger.id, logger]));
  return records.objects.map(object => {
    const own = (entries.get(object.id) ?? []).sort(byCreation);
    return {
      object,
      policy: policies.get(object.policyId ?? '') ?? null,
      periods: (periods.get(object.id) ?? []).sort(byStart),
      displays: (displays.get(object.id) ?? []).sort(byId),
      entries: own,
      loggerImports: [...new Set(own.flatMap(entry => entry.loggerImportIds))].flatMap(id => imports.get(id) ?? []),
    };
  });
}
