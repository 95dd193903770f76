import { uniqueKey } from '../../domain/accession';
import { ledgerChanges } from '../../domain/actions/ledgerEdit';
import { lacksPolicyPeriod, withPolicyPeriod } from '../../domain/actions/periods';
import { newStarters } from '../../domain/actions/starters';
import { type ActionContext, type Change, changedRows, sameValue } from '../../domain/records/changes';
import { checked, RECORD_CHECKS } from '../../domain/records/checks';
import type { Ledger } from '../../domain/records/ledger';
import { BLANK_POLICY, type Policy } from '../../domain/records/records';
import { mapped, stage, type Work } from '../../domain/work';
import type { Sheet } from '../export/workbook';
import type { Cell, Problem, RowCounts } from '../table/table';
import { columnsFor, type Mapping } from './mapping';
import { type BadRow, sheetToMend } from './mend';
import { checkAgrees, inGroup, RowRefusal } from './mergeFields';
import { ObjectDraft } from './objectDraft';
import { dataRows, rowReader, type RowValues, type Survey } from './rows';

export interface Surveyed extends Survey {
  readonly mapping: Mapping;
}

export interface Merge {
  /** Each object that the file names. */
  readonly edits: readonly { readonly before: Ledger | null; readonly after: Ledger }[];
  /** Those held before, and those of the file. */
  readonly policies: readonly Policy[];
  readonly problems: readonly Problem[];
  /** Rows that differ from what was held, and would be taken if that were replaced. */
  readonly replaceable: number;
  readonly counts: RowCounts;
  /** The rows with problems. */
  readonly toMend: () => Sheet[];
  /** The policy names in the file that are not those of a policy. */
  readonly strangePolicies: readonly string[];
  /** Objects that are left without a period by the file, and whose policy offers one. */
  readonly lackingPeriods: number;
}

export const NEEDS_NO_ALLOWANCE = true;
/** A policy's name, the mark in place of a policy, or null for neither. */
export type PolicyMeaning = string | typeof NEEDS_NO_ALLOWANCE | null;

export interface MergeChoices {
  readonly replace?: boolean;
  /** For a name in the file, by its `uniqueKey`: what it stands for. */
  readonly policyNames?: ReadonlyMap<string, PolicyMeaning>;
  readonly starters?: boolean;
  readonly addPeriods?: boolean;
}

const REPEATED =
  'An earlier row has this number. If it is not what tells the objects apart, choose the column that does.';

function problemOf({ message, group, field }: RowRefusal, mapping: Mapping): Problem {
  const column = columnsFor(mapping).find(each => each.group === group && each.field === field);
  const source = column && mapping.sources.get(column);
  return {
    message: column ? `${column.heading}: ${message}` : message,
    column: typeof source === 'number' ? mapping.headings[source] : column?.heading,
  };
}

/** Merges a file's tables into the records held before it. A row with a problem imports nothing. */
export function* mergeTables(
  tables: readonly Surveyed[],
  held: { ledgers: Iterable<Ledger>; policies: readonly Policy[] },
  { replace = false, policyNames, starters, addPeriods }: MergeChoices,
  actionContext: ActionContext,
): Work<Merge> {
  const heldPolicies = new Map(held.policies.map(policy => [uniqueKey(policy.name), policy]));
  const heldLedgers = new Map(Array.from(held.ledgers, ledger => [uniqueKey(ledger.object.accessionNo), ledger]));
  const context = { ...actionContext, replace, policies: new Map(heldPolicies) };
  const givenPolicies = new Map<string, object>();
  const drafts = new Map<string, ObjectDraft>();
  const problems: Problem[] = [];
  const rejected: [Surveyed, BadRow[]][] = [];
  const counts = { imported: 0, unchanged: 0, problems: 0, passedOver: 0 };
  const strangePolicies = new Map<string, string>();
  let replaceable = 0;
  let lackingPeriods = 0;

  const addPolicy = ({ name, ...given }: Partial<Policy> & { name: string }): boolean => {
    const key = uniqueKey(name);
    const old = context.policies.get(key);
    // A limit that was not there before changes what fits, so it is no mere filling of a blank.
    const before =
      heldPolicies.get(key) &&
      Object.fromEntries(
        Object.entries(heldPolicies.get(key)!).map(([field, value]) => [
          field,
          value ?? (['approvedBy', 'blueWool', 'source'].includes(field) ? null : -1),
        ]),
      );
    checkAgrees('policy', `the policy ${name}`, given, givenPolicies.get(key), replace ? undefined : before);
    context.policies.set(
      key,
      inGroup('policy', () =>
        checked(RECORD_CHECKS.policies, {
          ...BLANK_POLICY,
          name,
          id: context.newId(),
          ...context.policies.get(key),
          ...given,
        }),
      ),
    );
    givenPolicies.set(key, { ...givenPolicies.get(key), ...given });
    return !sameValue(old, context.policies.get(key));
  };
  const translatePolicy = (object: { policyId?: string; needsNoAllowance?: boolean }): void => {
    const key = uniqueKey(object.policyId!);
    if (context.policies.has(key)) return;
    if (!strangePolicies.has(key)) strangePolicies.set(key, object.policyId!);
    const meaning = policyNames?.get(key);
    if (meaning !== undefined) object.policyId = typeof meaning === 'string' ? meaning : undefined;
    if (meaning === NEEDS_NO_ALLOWANCE) object.needsNoAllowance ??= true;
  };
  const finish = (draft: ObjectDraft): Merge['edits'][number] => {
    const after = draft.finish(context);
    const isLacking = lacksPolicyPeriod(after);
    if (isLacking) lackingPeriods += 1;
    return { before: draft.held, after: isLacking && addPeriods ? withPolicyPeriod(after, context) : after };
  };

  for (const [index, table] of tables.entries()) {
    const { mapping, scalars } = table;
    if (starters && mapping.holds === 'ledger')
      for (const each of newStarters([...context.policies.values()], context))
        context.policies.set(uniqueKey(each.name), each);
    const read = rowReader(mapping, scalars);
    const bad: BadRow[] = [];
    // A list has one row for each object, so a repeat would make two objects one. A row with no title may be a stub.
    const listed = [...mapping.sources.keys()].every(({ group }) => group === 'object') ? new Set<string>() : null;
    const addRow = (values: RowValues): boolean => {
      if (values.policy) return addPolicy(values.policy as { name: string });
      const key = uniqueKey(values.object!.accessionNo as string);
      if (values.reading && !drafts.has(key) && !heldLedgers.has(key))
        throw new RowRefusal('There is no object with this number.', 'object', 'accessionNo');
      const mark = `${Boolean(values.object!.title)} ${key}`;
      if (listed?.has(mark)) throw new RowRefusal(REPEATED, 'object', 'accessionNo');
      listed?.add(mark);
      if (values.object!.policyId) translatePolicy(values.object!);
      const draft = drafts.get(key) ?? new ObjectDraft(heldLedgers.get(key) ?? null);
      const isNews = values.reading ? draft.read(values.reading, context) : draft.add(values, context);
      drafts.set(key, draft);
      return isNews;
    };
    const onRow = (cells: readonly Cell[], row: number, fault: string | null): void => {
      const found: Problem[] = fault ? [{ message: fault }] : [];
      try {
        const values = fault ? {} : read(cells, found);
        if (!found.length) return void (addRow(values) ? counts.imported++ : counts.unchanged++);
      } catch (error) {
        if (!(error instanceof RowRefusal)) throw error;
        found.push(problemOf(error, mapping));
        if (error.replaceable) replaceable += 1;
      }
      for (const problem of found)
        problems.push({ ...problem, row, ...(tables.length > 1 && { sheet: mapping.table.sheet! }) });
      counts.problems += 1;
      bad.push({ cells, messages: found.map(({ message }) => message), shifted: Boolean(fault) });
    };
    const rows = dataRows(mapping, onRow, () => counts.passedOver++);
    yield* stage(rows, (0.9 * index) / tables.length, (0.9 * (index + 1)) / tables.length);
    if (bad.length) rejected.push([table, bad]);
  }
  return {
    edits: yield* stage(mapped([...drafts.values()], finish), 0.9, 1),
    policies: [...context.policies.values()],
    problems,
    replaceable,
    counts,
    toMend: () => rejected.map(([{ mapping, scalars }, rows], index) => sheetToMend(mapping, scalars, rows, index + 1)),
    strangePolicies: [...strangePolicies.values()],
    lackingPeriods,
  };
}

export function* changesOf(merge: Merge, heldPolicies: readonly Policy[]): Work<Change[]> {
  const changes = changedRows('policies', heldPolicies, merge.policies);
  for (const [index, { before, after }] of merge.edits.entries()) {
    for (const change of ledgerChanges(before, after)) changes.push(change);
    if (index % 200 === 0) yield index / merge.edits.length;
  }
  return changes;
}
