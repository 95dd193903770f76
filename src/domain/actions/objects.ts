import { tidyAccessionNo } from '../accession';
import { type ActionContext, Refusal, sameValue } from '../records/changes';
import { checked, objectFields } from '../records/checks';
import type { Ledger } from '../records/ledger';
import { makeObject, type MuseumObject, type ObjectFields, type Policy } from '../records/records';

/** The policy is given as a record. */
export type Description = Omit<ObjectFields, 'policyId'>;

function tidied(fields: Description, policy: Policy | null): ObjectFields {
  return checked(objectFields, {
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
  const object = { ...ledger.object, ...tidied(fields, policy) };
  return sameValue(object, ledger.object) ? ledger : { ...ledger, policy, object: { ...object, updatedAt: now } };
}
