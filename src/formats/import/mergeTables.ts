import { uniqueKey } from '../../domain/accession';
import { ledgerChanges } from '../../domain/actions/ledgerEdit';
import { type ActionContext, type Change, changedRows } from '../../domain/records/changes';
import { checked, RECORD_CHECKS } from '../../domain/records/checks';
import type { Ledger } from '../../domain/records/ledger';
import { BLANK_POLICY, type Policy } from '../../domain/records/records';
import { mapped, stage, type Work } from '../../domain/work';
import { type Cell, type Problem, textOf } from '../table/table';
import { columnsFor, type Mapping } from './mapping';
import { checkAgrees, inGroup, RowRefusal } from './mergeFields';
import { ObjectDraft } from './objectDraft';
import { dataRows, rowReader, type Survey } from './rows';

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
  /** For each table: its header, then its rows with problems, each with its messages in a last column. */
  readonly rejected: readonly (readonly string[])[][];
}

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
  replace: boolean,
  actionContext: ActionContext,
): Work<Merge> {
  const heldPolicies = new Map(held.policies.map(policy => [uniqueKey(policy.name), policy]));
  const heldLedgers = new Map(Array.from(held.ledgers, ledger => [uniqueKey(ledger.object.accessionNo), ledger]));
  const context = { ...actionContext, replace, policies: new Map(heldPolicies) };
  const givenPolicies = new Map<string, object>();
  const drafts = new Map<string, ObjectDraft>();
  const problems: Problem[] = [];
  const rejected: string[][][] = [];
  let replaceable = 0;

  const addPolicy = ({ name, ...given }: Partial<Policy> & { name: string }): void => {
    const key = uniqueKey(name);
    // A limit that was not there before changes what fits, so it is no mere filling of a blank.
    const before =
      heldPolicies.get(key) &&
      Object.fromEntries(
        Object.entries(heldPolicies.get(key)!).map(([field, value]) => [
          field,
          value ?? (field === 'approvedBy' ? null : -1),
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
  };

  for (const [index, { mapping, scalars }] of tables.entries()) {
    const read = rowReader(mapping, scalars);
    const bad = [[...mapping.headings, 'Problem']];
    const addRow = (cells: readonly Cell[], found: Problem[]): void => {
      const values = read(cells, found);
      if (found.length) return;
      if (values.policy) return addPolicy(values.policy as { name: string });
      const key = uniqueKey(values.object!.accessionNo as string);
      const draft = drafts.get(key) ?? new ObjectDraft(heldLedgers.get(key) ?? null);
      draft.add(values, context);
      drafts.set(key, draft);
    };
    const rows = dataRows(mapping, (cells, row, fault) => {
      const found: Problem[] = fault ? [{ message: fault }] : [];
      try {
        if (!fault) addRow(cells, found);
      } catch (error) {
        if (!(error instanceof RowRefusal)) throw error;
        found.push(problemOf(error, mapping));
        if (error.replaceable) replaceable += 1;
      }
      if (!found.length) return;
      for (const problem of found)
        problems.push({ ...problem, row, ...(tables.length > 1 && { sheet: mapping.table.sheet! }) });
      const width = mapping.headings.length;
      bad.push([
        ...mapping.headings.map((_, place) => textOf(cells[place])),
        found.map(({ message }) => message).join(' '),
        ...cells.slice(width).map(textOf),
      ]);
    });
    yield* stage(rows, (0.9 * index) / tables.length, (0.9 * (index + 1)) / tables.length);
    if (bad.length > 1) rejected.push(bad);
  }
  const finished = mapped([...drafts.values()], draft => ({ before: draft.held, after: draft.finish(context) }));
  const edits = yield* stage(finished, 0.9, 1);
  return { edits, policies: [...context.policies.values()], problems, replaceable, rejected };
}

export function* changesOf(merge: Merge, heldPolicies: readonly Policy[]): Work<Change[]> {
  const changes = changedRows('policies', heldPolicies, merge.policies);
  for (const [index, { before, after }] of merge.edits.entries()) {
    for (const change of ledgerChanges(before, after)) changes.push(change);
    if (index % 200 === 0) yield index / merge.edits.length;
  }
  return changes;
}
