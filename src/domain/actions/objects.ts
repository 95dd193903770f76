import { tidyAccessionNo } from '../accession';
import { type ActionContext, Refusal, sameValue } from '../changes';
import { checked, objectFields } from '../checks';
import type { Ledger, MuseumObject, Policy } from '../records';

export type ObjectFields = Pick<MuseumObject, 'accessionNo' | 'title' | 'location' | 'notes'>;

function tidied(fields: ObjectFields, policy: Policy | null): ObjectFields & Pick<MuseumObject, 'policyId'> {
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

export function newLedger(fields: ObjectFields, policy: Policy | null, { newId, now }: ActionContext): Ledger {
  const object = { ...tidied(fields, policy), id: newId(), isSample: false, createdAt: now, updatedAt: now };
  return { object, policy, periods: [], entries: [], loggerImports: [] };
}

export function editObject(
  ledger: Ledger,
  fields: ObjectFields,
  policy: Policy | null,
  { now }: ActionContext,
): Ledger {
  const object = { ...ledger.object, ...tidied(fields, policy) };
  return sameValue(object, ledger.object) ? ledger : { ...ledger, policy, object: { ...object, updatedAt: now } };
}
