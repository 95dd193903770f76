import { byCreation } from '../actions/ledgerEdit';
import { byStart } from '../day';
import type { Ledger, RecordTypes, TableName } from './records';

export type Records<T extends TableName = TableName> = { readonly [Name in T]: readonly RecordTypes[Name][] };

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
  records: Records<'objects' | 'periods' | 'entries' | 'policies' | 'loggerImports'>,
): Ledger[] {
  const periods = groupBy(records.periods, period => period.objectId);
  const entries = groupBy(records.entries, entry => entry.objectId);
  const policies = new Map(records.policies.map(policy => [policy.id, policy]));
  const imports = new Map(records.loggerImports.map(logger => [logger.id, logger]));
  return records.objects.map(object => {
    const own = (entries.get(object.id) ?? []).sort(byCreation);
    return {
      object,
      policy: policies.get(object.policyId ?? '') ?? null,
      periods: (periods.get(object.id) ?? []).sort(byStart),
      entries: own,
      loggerImports: [...new Set(own.flatMap(entry => entry.loggerImportIds))].flatMap(id => imports.get(id) ?? []),
    };
  });
}
