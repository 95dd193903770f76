import type { Day } from '../domain/day';
import { type Change, change, Refusal, sameValue } from '../domain/records/changes';
import { type HistoryEvent, historyOf } from '../domain/records/history';
import { groupBy } from '../domain/records/ledger';
import { type Policy, TABLE_NAMES } from '../domain/records/records';
import { STORED } from '../domain/records/stored';
import type { Id, Timestamp } from '../domain/records/values';
import { chunks } from '../domain/work';
import type { Sql } from './database';
import { LEDGER_PAGE, type LedgerReader } from './ledgerReader';
import { writeIndex } from './objectIndex';
import { appendHistory, batchSize, IN_LIST, type OnBatch, select, selectHistory, upsert } from './tables';

export interface WriteContext {
  readonly reader: LedgerReader;
  readonly today: Day;
  readonly now: Timestamp;
  /** From 0 to 1. It may throw to cancel. */
  readonly onProgress: (progress: number) => Promise<void>;
}

/** All that a write did, which is what its undo needs. */
export interface Written {
  readonly changes: readonly Change[];
  /** The history of objects that were deleted. It goes with them, and comes back with them. */
  readonly removedHistory: readonly HistoryEvent[];
  readonly objectIds: ReadonlySet<Id>;
}

export function progressOver(total: number, { onProgress }: WriteContext): OnBatch {
  let done = 0;
  return rows => onProgress(Math.min(1, (done += rows) / total));
}

export async function reindex(
  sql: Sql,
  ids: readonly Id[],
  { reader, today }: Pick<WriteContext, 'reader' | 'today'>,
  onBatch?: OnBatch,
): Promise<void> {
  for (const page of chunks(ids, LEDGER_PAGE)) {
    const ledgers = await reader.read(sql, page);
    await writeIndex(sql, ledgers, today);
    await onBatch?.(ledgers.reduce((rows, { periods, entries }) => rows + 1 + periods.length + entries.length, 0));
  }
}

async function writeRows(sql: Sql, changes: readonly Change[], onBatch: OnBatch): Promise<void> {
  const byTable = groupBy(changes, ({ table }) => table);
  for (const table of TABLE_NAMES) {
    await upsert(
      sql,
      table,
      (byTable.get(table) ?? []).flatMap(({ after }) => after ?? []),
      onBatch,
    );
  }
  for (const table of [...TABLE_NAMES].reverse()) {
    const ids = (byTable.get(table) ?? []).flatMap(({ before, after }) => (after ? [] : before!.id));
    for (const batch of chunks(ids, batchSize(table))) {
      await sql.run(`DELETE FROM ${STORED[table].name} WHERE id ${IN_LIST}`, JSON.stringify(batch));
      await onBatch(batch.length);
    }
  }
}

/** A preview can outlive the records that it was made from. Committing it would silently undo what happened since. */
async function checkCurrent(sql: Sql, changes: readonly Change[], onBatch: OnBatch): Promise<void> {
  for (const [table, own] of groupBy(changes, each => each.table)) {
    for (const batch of chunks(
      own.flatMap(({ before }) => before ?? []),
      batchSize(table),
    )) {
      const held = new Map(
        (await select(sql, table, `WHERE id ${IN_LIST}`, JSON.stringify(batch.map(({ id }) => id)))).map(row => [
          row.id,
          row,
        ]),
      );
      if (!batch.every(row => sameValue(row, held.get(row.id))))
        throw new Refusal('The records have changed. Check again before you save.');
      await onBatch(0);
    }
  }
}

/** A logger import goes when the last entry that links to it does. */
async function unlinkedImports(sql: Sql, changes: readonly Change[]): Promise<Change[]> {
  const ids = changes.flatMap(each =>
    each.table === 'entries'
      ? (each.before?.loggerImportIds.filter(id => !each.after?.loggerImportIds.includes(id)) ?? [])
      : [],
  );
  if (!ids.length) return [];
  const linked = `SELECT value FROM exposure_entries, json_each(logger_import_ids) WHERE logger_import_ids <> '[]'`;
  const unlinked = await select(
    sql,
    'loggerImports',
    `WHERE id ${IN_LIST} AND id NOT IN (${linked})`,
    JSON.stringify([...new Set(ids)]),
  );
  return unlinked.map(logger => change('loggerImports', logger, null));
}

/** Writes a set of changes with its history and index rows, inside the caller's transaction. */
export async function writeChanges(
  sql: Sql,
  changes: readonly Change[],
  undoing: Written | null,
  context: WriteContext,
): Promise<Written> {
  const objectIds = new Set<Id>();
  const deleted = new Set<Id>();
  const policies: Policy[] = await select(sql, 'policies');
  for (const each of changes) {
    const record = (each.after ?? each.before)!;
    if ('objectId' in record) objectIds.add(record.objectId);
    if (each.table === 'objects') (each.after ? objectIds : deleted).add(record.id);
    if (each.table === 'policies' && each.after) policies.unshift(each.after);
  }
  const onBatch = progressOver(changes.length * 3, context);
  if (!undoing) await checkCurrent(sql, changes, onBatch);
  const removedHistory: HistoryEvent[][] = [];
  for (const page of chunks([...deleted], LEDGER_PAGE))
    removedHistory.push(await selectHistory(sql, `object_id ${IN_LIST}`, JSON.stringify(page)));

  await writeRows(sql, changes, onBatch);
  const unlinked = await unlinkedImports(sql, changes);
  await writeRows(sql, unlinked, onBatch);

  await appendHistory(sql, undoing?.removedHistory ?? []);
  const policyName = (id: Id): string => policies.find(policy => policy.id === id)?.name ?? '';
  for (const batch of chunks(changes, batchSize('history'))) {
    const events = batch.map(each => historyOf(each, context.now, undoing !== null, policyName));
    const kept = events.filter((event): event is HistoryEvent => event !== null && !deleted.has(event[0] ?? ''));
    await appendHistory(sql, kept);
    await onBatch(batch.length);
    for (const [, policyId, ...rest] of kept.filter(event => event[1] !== null && event[6] === 'changed')) {
      const holders = await sql.values<Id>('SELECT id FROM objects WHERE policy_id = ?', policyId);
      await appendHistory(
        sql,
        holders.map(id => [id, policyId, ...rest]),
      );
      for (const id of holders) objectIds.add(id);
    }
  }
  await reindex(
    sql,
    [...objectIds].filter(id => !deleted.has(id)),
    context,
    onBatch,
  );
  for (const id of deleted) objectIds.add(id);
  return { changes: [...changes, ...unlinked], removedHistory: removedHistory.flat(), objectIds };
}
