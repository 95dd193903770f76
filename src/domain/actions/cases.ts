import { tidyAccessionNo, uniqueKey } from '../accession';
import { inWalkingOrder, type Placing } from '../planning/round';
import { type ActionContext, type Change, changedRows, type ChangeSet, sameValue } from '../records/changes';
import { checked } from '../records/checks';
import type { Ledger } from '../records/ledger';
import { type Exhibition, RECORDS } from '../records/records';
import { z } from 'zod';
import type { Hanging } from './exhibitions';
import { ledgerChanges } from './ledgerEdit';

/** The cases and walls by which a round is walked. They change no dose. */

const caseFields = z.object({ caseName: RECORDS.displays.caseName.check });

function casesOf({ exhibition, ledgers }: Hanging): string[] {
  const names = ledgers
    .flatMap(({ displays }) => displays)
    .flatMap(({ exhibitionId, caseName }) => (exhibitionId === exhibition.id ? (caseName ?? []) : []));
  return inWalkingOrder(names, exhibition.caseOrder);
}

function reordered(exhibition: Exhibition, caseOrder: readonly string[], { now }: ActionContext): Change[] {
  if (sameValue(caseOrder, exhibition.caseOrder)) return [];
  return changedRows('exhibitions', [exhibition], [{ ...exhibition, caseOrder, updatedAt: now }]);
}

/** A name that differs only in letter case is the same case. New cases come last, and empty ones go. */
export function putInCases(hanging: Hanging, placings: readonly Placing[], context: ActionContext): ChangeSet {
  const { exhibition } = hanging;
  const held = casesOf(hanging);
  const spellings = new Map(held.map(name => [uniqueKey(name), name]));
  const placed = new Map<string, string | null>();
  for (const placing of placings) {
    const { caseName } = checked(caseFields, { caseName: tidyAccessionNo(placing.caseName ?? '') || null });
    if (caseName && !spellings.has(uniqueKey(caseName))) spellings.set(uniqueKey(caseName), caseName);
    placed.set(placing.ledger.object.id, caseName && spellings.get(uniqueKey(caseName))!);
  }
  const put = (ledger: Ledger): Ledger => {
    const caseName = placed.get(ledger.object.id);
    if (caseName === undefined) return ledger;
    const displays = ledger.displays.map(each => (each.exhibitionId === exhibition.id ? { ...each, caseName } : each));
    return { ...ledger, displays };
  };
  const ledgers = hanging.ledgers.map(put);
  const order = casesOf({ exhibition: { ...exhibition, caseOrder: held }, ledgers });
  const names = [...new Set(placed.values())];
  const objects = placed.size === 1 ? '1 object' : `${placed.size} objects`;
  const where = names.length > 1 ? `${names.length} cases` : (names[0] ?? 'no case');
  return {
    summary: `${objects} now in ${where}`,
    changes: [
      ...reordered(exhibition, order, context),
      ...ledgers.flatMap((after, index) => ledgerChanges(hanging.ledgers[index]!, after)),
    ],
  };
}

/** With no case to come after, it is the first. */
export function moveCase(hanging: Hanging, name: string, after: string | null, context: ActionContext): ChangeSet {
  const order = casesOf(hanging).filter(other => uniqueKey(other) !== uniqueKey(name));
  order.splice(order.findIndex(other => after !== null && uniqueKey(other) === uniqueKey(after)) + 1, 0, name);
  return {
    summary: after === null ? `${name} comes first` : `${name} comes after ${after}`,
    changes: reordered(hanging.exhibition, order, context),
  };
}
