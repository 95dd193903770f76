import { tidyAccessionNo } from '../accession';
import { type ActionContext, Refusal, sameValue } from '../records/changes';
import { checked, objectFields } from '../records/checks';
import type { Ledger, MuseumObject, Policy } from '../records/records';

export type ObjectFields = Pick<MuseumObject, 'accessionNo' | 'title' | 'location' | 'notes'>;

function tidied(fields: ObjectFields, policy: Policy | null): ObjectFields & Pick<MuseumObject, 'policyId'> {
  return checked(objectFields, {
    title: fields.title,
    location: fields.location,
    notes: fields.notes,
    accessionNo: tidyAccessionNo(fields.accessionNo),
    policyId: policy?.id ?? null,
  });
}

/** `holder` is the object that already has this number's `uniqueKey`, if any. */
export function checkAccessionFree(holder: MuseumObject | null | undefined, edited: MuseumObject | null): void {
  if (holder && holder.id !== edited?.id) throw new Refusal('Accession number already used', 'accessionNo');
}

export function newLedger(fields: ObjectFields, policy: Policy | null, { newId, now }: ActionContext): Ledger {
  const { accessionNo, title, location, notes, policyId } = tidied(fields, policy);
  const object = {
    id: newId(),
    accessionNo,
    title,
    location,
    notes,
    policyId,
    isSample: false,
    createdAt: now,
    updatedAt: now,
  };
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
