import { rowChanges } from '../domain/actions/ledgerEdit';
import { upgraded } from '../domain/actions/upgrade';
import type { Day } from '../domain/day';
import { tenanciesOf } from '../domain/planning/spots';
import type { Id } from '../domain/records/values';
import { chunks } from '../domain/work';
import type { Sql } from './database';
import { LEDGER_PAGE, LedgerReader } from './ledgerReader';
import { writeIndex } from './objectIndex';
import { select } from './tables';
import { dropRows, putRows } from './writeRows';

/** The upgrade leaves no history: it changes how records are kept, and not what they say. */
export async function upgradeRecords(sql: Sql, from: number, today: Day): Promise<void> {
  const reader = new LedgerReader();
  const exhibitions = await select(sql, 'exhibitions');
  const inSpots = await reader.read(
    sql,
    await sql.values<Id>('SELECT DISTINCT object_id FROM displays WHERE spot IS NOT NULL'),
  );
  const around = { exhibitions, tenancies: inSpots.flatMap(tenanciesOf) };
  for (const page of chunks(await sql.values<Id>('SELECT id FROM objects'), LEDGER_PAGE)) {
    const old = await reader.read(sql, page);
    const ledgers = old.map(ledger => upgraded(ledger, from, around));
    const changes = ledgers.flatMap((ledger, index) => rowChanges(old[index]!, ledger));
    await putRows(sql, changes);
    await dropRows(sql, changes);
    await writeIndex(sql, ledgers, today);
  }
}
