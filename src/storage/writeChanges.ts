import type { Day } from '../domain/day';
import { checkStated, type LedgerEdit, type Loss, lossOf } from '../domain/dose/received';
import { checkSpotsFree, newTenancies, tenanciesOf, type Tenancy } from '../domain/planning/spots';
import {
  type ActionContext,
  type Change,
  change,
  type ChangeSet,
  type ChangeTo,
  Refusal,
  sameValue,
} from '../domain/records/changes';
import { checked, RECORD_CHECKS } from '../domain/records/checks';
import { type HistoryEvent, historyOf, lossEvent, type Occasion } from '../domain/records/history';
import { groupBy, type Ledger, LEDGER_TABLES } from '../domain/records/ledger';
import type { RecordTypes, TableName } from '../domain/records/records';
import { isConsistent } from '../domain/records/validity';
import type { Id, Timestamp } from '../domain/records/values';
import { chunks } from '../domain/work';
import type { Sql } from './database';
import { LEDGER_PAGE, type LedgerReader } from './ledgerReader';
import { writeIndex } from './objectIndex';
import { appendHistory, IN_LIST, type OnBatch, select, selectHistory } from './tables';
import { dropRows, putRows } from './writeRows';

export interface WriteContext {
  readonly reader: LedgerReader;
  readonly today: Day;
  readonly now: Timestamp;
  readonly showDate: ActionContext['showDate'];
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

function stale(): Refusal {
  return new Refusal('The records have changed. Check again before you save.');
}

/** A preview can outlive the records that it was made from. Committing it would silently undo what happened since. */
function applied<T extends TableName>(
  table: T,
  held: readonly RecordTypes[T][],
  changes: readonly Change[],
): RecordTypes[T][] {
  const rows = new Map<Id, RecordTypes[T]>(held.map(row => [row.id, row]));
  for (const { before, after } of changes.filter(each => each.table === table) as ChangeTo<T>[]) {
    const { id } = (after ?? before)!;
    if (!sameValue(before, rows.get(id) ?? null)) throw stale();
    if (after) rows.set(id, checked(RECORD_CHECKS[table], after));
    else rows.delete(id);
  }
  return [...rows.values()];
}

async function checkShared(sql: Sql, changes: readonly Change[]): Promise<void> {
  for (const [table, own] of groupBy(changes, each => each.table)) {
    const ids = JSON.stringify(own.map(({ before, after }) => (after ?? before)!.id));
    applied(table, await select(sql, table, `WHERE id ${IN_LIST}`, ids), own);
  }
}

/** These objects as the database holds them, and as the changes would leave them. */
async function editsOf(
  sql: Sql,
  ids: readonly Id[],
  changes: readonly Change[],
  reader: LedgerReader,
): Promise<Map<Id, LedgerEdit>> {
  const held = await reader.read(sql, ids);
  const rows = {
    objects: applied(
      'objects',
      held.map(({ object }) => object),
      changes,
    ),
    periods: applied(
      'periods',
      held.flatMap(({ periods }) => periods),
      changes,
    ),
    displays: applied(
      'displays',
      held.flatMap(({ displays }) => displays),
      changes,
    ),
    entries: applied(
      'entries',
      held.flatMap(({ entries }) => entries),
      changes,
    ),
  };
  const byObject = (ledgers: readonly Ledger[]): Map<Id, Ledger> =>
    new Map(ledgers.map(ledger => [ledger.object.id, ledger]));
  const [before, after] = [byObject(held), byObject(await reader.assemble(sql, rows))];
  if (LEDGER_TABLES.some(table => rows[table].some(({ objectId }) => !after.has(objectId)))) throw stale();
  return new Map(ids.map(id => [id, { before: before.get(id) ?? null, after: after.get(id) ?? null }]));
}

async function checkSpots(sql: Sql, wanted: readonly Tenancy[], context: WriteContext): Promise<void> {
  if (!wanted.length) return;
  const exhibitionIds = JSON.stringify([...new Set(wanted.map(({ exhibitionId }) => exhibitionId))]);
  const ids = await sql.values<Id>(
    `SELECT DISTINCT object_id FROM displays WHERE spot IS NOT NULL AND exhibition_id ${IN_LIST}`,
    exhibitionIds,
  );
  for (const page of chunks(ids, LEDGER_PAGE))
    checkSpotsFree(wanted, (await context.reader.read(sql, page)).flatMap(tenanciesOf), context);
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
  const listed = new Set(
    changes.flatMap(({ table, before }) => (table === 'loggerImports' && before ? before.id : [])),
  );
  return unlinked.filter(({ id }) => !listed.has(id)).map(logger => change('loggerImports', logger, null));
}

/** A change to a policy goes into the history of each object that has it. Resolves to those objects. */
async function recordShared(sql: Sql, changes: readonly Change[], occasion: Occasion): Promise<Id[]> {
  const events = changes.flatMap(each => [historyOf(each, occasion)].filter(event => event !== null));
  await appendHistory(sql, events);
  const touched: Id[][] = [];
  for (const [, policyId, ...rest] of events.filter(event => event[6] === 'changed')) {
    const holders = await sql.values<Id>('SELECT id FROM objects WHERE policy_id = ?', policyId);
    await appendHistory(
      sql,
      holders.map(id => [id, policyId, ...rest]),
    );
    touched.push(holders);
  }
  return touched.flat();
}

function ownerOf({ table, before, after }: Change): Id | null {
  const record = (after ?? before)!;
  return 'objectId' in record ? record.objectId : table === 'objects' ? record.id : null;
}

/**
 * Writes a set of changes with its history and index rows, inside the caller's transaction. The promises are kept here:
 * each ledger as written is one that a restore accepts, and none loses received light that the user was not told of.
 */
export async function writeChanges(
  sql: Sql,
  { changes, stated }: Omit<ChangeSet, 'summary'>,
  undoing: Written | null,
  context: WriteContext,
): Promise<Written> {
  const { reader, today, now } = context;
  const byOwner = groupBy(changes, ownerOf);
  const shared = byOwner.get(null) ?? [];
  const ids = [...byOwner.keys()].filter(id => id !== null);
  const onBatch = progressOver(changes.length * 3, context);
  await checkShared(sql, shared);
  await putRows(sql, shared, onBatch);
  const policies = await select(sql, 'policies');
  const occasion = {
    at: now,
    undo: undoing !== null,
    policyName: (id: Id) => policies.find(policy => policy.id === id)?.name ?? '',
  };
  const exhibitionIds = new Set(await sql.values<Id>('SELECT id FROM exhibitions'));
  const oldHistory = groupBy(undoing?.removedHistory ?? [], ([id]) => id);

  const losses: Loss[] = [];
  const tenancies: Tenancy[] = [];
  const removedHistory: HistoryEvent[][] = [];
  for (const page of chunks(ids, LEDGER_PAGE)) {
    const own = page.flatMap(id => byOwner.get(id)!);
    const edits = await editsOf(sql, page, own, reader);
    const events: HistoryEvent[] = [];
    const ledgers: Ledger[] = [];
    for (const [id, edit] of edits) {
      const loss = lossOf(edit, today);
      if (loss) losses.push(loss);
      if (!edit.after) continue;
      if (!isConsistent(edit.after, exhibitionIds)) throw stale();
      ledgers.push(edit.after);
      tenancies.push(...newTenancies(edit));
      const recorded = byOwner.get(id)!.map(each => historyOf(each, occasion, loss !== null));
      for (const event of [...(oldHistory.get(id) ?? []), ...recorded, loss && lossEvent(loss, occasion)])
        if (event) events.push(event);
    }
    await onBatch(own.length);
    const deleted = page.filter(id => !edits.get(id)!.after);
    if (deleted.length) removedHistory.push(await selectHistory(sql, `object_id ${IN_LIST}`, JSON.stringify(deleted)));
    await putRows(sql, own, onBatch);
    await dropRows(sql, own, onBatch);
    await appendHistory(sql, events);
    await writeIndex(sql, ledgers, today);
    await onBatch(own.length);
  }
  // An undo puts back exactly what was there, whatever rule that broke.
  if (!undoing) await checkSpots(sql, tenancies, context);
  if (!undoing) checkStated(losses, stated);

  const unlinked = await unlinkedImports(sql, changes);
  await dropRows(sql, [...shared, ...unlinked], onBatch);
  if (unlinked.length) reader.forget();
  const holders = await recordShared(sql, shared, occasion);
  await reindex(sql, holders, context, onBatch);
  return {
    changes: [...changes, ...unlinked],
    removedHistory: removedHistory.flat(),
    objectIds: new Set([...ids, ...holders]),
  };
}
