import { tidyAccessionNo, uniqueKey } from '../accession';
import { type ActionContext, Refusal, sameValue } from '../records/changes';
import { checked, objectFields } from '../records/checks';
import { pick } from '../records/field';
import type { Ledger } from '../records/ledger';
import { BLANK_OBJECT, makeObject, type MuseumObject, type ObjectFields, type Policy } from '../records/records';
import type { Detail } from '../records/values';

const RARE = ['details', 'needsNoAllowance', 'blueWool'] as const;
type Rare = (typeof RARE)[number];

/** The policy is given as a record. */
export type Description = Omit<ObjectFields, 'policyId' | Rare> & Partial<Pick<ObjectFields, Rare>>;

function tidied(fields: Description, policy: Policy | null): ObjectFields {
  const names = (fields.details ?? []).map(({ name }) => uniqueKey(name));
  if (new Set(names).size < names.length) throw new Refusal('Two details have the same name');
  return checked(objectFields, {
    ...BLANK_OBJECT,
    ...fields,
    accessionNo: tidyAccessionNo(fields.accessionNo),
    policyId: policy?.id ?? null,
  });
}

/** `holder` is the object that already has this number's `uniqueKey`, if any. */
export function checkAccessionFree(holder: MuseumObject | null | undefined, edited: MuseumObject | null): void {
  if (holder && holder.id !== edited?.id) throw new Refusal('Accession number already used', 'accessionNo');
}

export function newLedger(fields: Description, policy: Policy | null, { newId, now }: ActionContext): Ledger {
  const object = makeObject(tidied(fields, policy), { id: newId(), createdAt: now, updatedAt: now });
  return { object, policy, periods: [], displays: [], entries: [], loggerImports: [] };
}

export function editObject(ledger: Ledger, fields: Description, policy: Policy | null, { now }: ActionContext): Ledger {
  const object = { ...ledger.object, ...tidied({ ...pick(ledger.object, RARE), ...fields }, policy) };
  return sameValue(object, ledger.object) ? ledger : { ...ledger, policy, object: { ...object, updatedAt: now } };
}

/** Those given replace those of their name, and the rest stay. */
export function withDetails(held: readonly Detail[], given: readonly Detail[]): readonly Detail[] {
  if (!given.length) return held;
  const byName = new Map(held.map(detail => [uniqueKey(detail.name), detail]));
  for (const { name, value } of given)
    byName.set(uniqueKey(name), { name: byName.get(uniqueKey(name))?.name ?? name, value });
  const merged = [...byName.values()];
  return sameValue(merged, held) ? held : merged;
}
