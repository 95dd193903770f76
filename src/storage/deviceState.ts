import type { Timestamp } from '../domain/records/values';
import type { Sql } from './database';
import { insertRows } from './tables';

/** What this device knows about its own backups. It is not part of the collection. */
export interface DeviceState {
  readonly lastBackupAt?: Timestamp | null;
  readonly changedAt?: Timestamp | null;
  /** How the last files were read, as JSON. */
  readonly importChoices?: string;
  /** Reading rounds that are under way, as JSON. */
  readonly rounds?: string;
  /** The first change that no backup holds. */
  readonly unsavedSince?: Timestamp | null;
  /** Set by a change, and cleared by the daily safety copy. */
  readonly uncopiedSince?: Timestamp | null;
}

export async function readDeviceState(sql: Sql): Promise<DeviceState> {
  return JSON.parse(await sql.value<string>('SELECT json_group_object(name, value) FROM device_state'));
}

export function writeDeviceState(sql: Sql, state: DeviceState): Promise<void> {
  return insertRows(sql, 'device_state', ['name', 'value'], Object.entries(state), 'name');
}

/** Fails if nothing can be written. It belongs in a transaction, and leaves no trace. */
export async function tryWriting(sql: Sql): Promise<void> {
  await sql.run(`INSERT INTO device_state VALUES ('trial', '')`);
  await sql.run(`DELETE FROM device_state WHERE name = 'trial'`);
}
