import type { Change } from '../domain/records/changes';
import { groupBy } from '../domain/records/ledger';
import { TABLE_NAMES } from '../domain/records/records';
import { STORED } from '../domain/records/stored';
import { chunks } from '../domain/work';
import type { Sql } from './database';
import { batchSize, IN_LIST, type OnBatch, upsert } from './tables';

/** Adds and updates the rows of these tables, parents first. */
export async function putRows(sql: Sql, changes: readonly Change[], onBatch?: OnBatch): Promise<void> {
  const byTable = groupBy(changes, ({ table }) => table);
  for (const table of TABLE_NAMES)
    await upsert(
      sql,
      table,
      (byTable.get(table) ?? []).flatMap(({ after }) => after ?? []),
      onBatch,
    );
}

/** Deletes, children first. */
export async function dropRows(sql: Sql, changes: readonly Change[], onBatch?: OnBatch): Promise<void> {
  const byTable = groupBy(
    changes.filter(({ after }) => !after),
    ({ table }) => table,
  );
  for (const table of [...TABLE_NAMES].reverse()) {
    for (const batch of chunks(byTable.get(table) ?? [], batchSize(STORED[table].name))) {
      await sql.run(
        `DELETE FROM ${STORED[table].name} WHERE id ${IN_LIST}`,
        JSON.stringify(batch.map(({ before }) => before!.id)),
      );
      await onBatch?.(batch.length);
    }
  }
}
