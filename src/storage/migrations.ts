import { Refusal } from '../domain/records/changes';
import type { Database, Sql } from './database';

const WEEK = `open_weekdays INTEGER NOT NULL, display_hours INTEGER NOT NULL, hours_by_weekday JSON_TEXT NOT NULL, holidays JSON_TEXT NOT NULL`;
const ROOM = `${WEEK}, background_lux INTEGER NOT NULL, service_lux INTEGER NOT NULL, service_hours JSON_TEXT NOT NULL,
  daylight_lux INTEGER NOT NULL, daylight_hours INTEGER NOT NULL, extra_light JSON_TEXT NOT NULL`;
const EMPTY_LIST = `JSON_TEXT NOT NULL DEFAULT '[]'`;

/** Migration n takes the schema from version n − 1 to n. A released one never changes. Units are in docs/backup.md. */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE settings (id TEXT PRIMARY KEY, date_format TEXT NOT NULL, light_unit TEXT NOT NULL, paper_size TEXT NOT NULL)`,
    `CREATE TABLE policies (id TEXT PRIMARY KEY, name TEXT NOT NULL, approved_by TEXT, period_allowance INTEGER, period_months INTEGER,
      max_lux INTEGER, rolling_years INTEGER, rolling_dose INTEGER, rolling_days INTEGER, rest_days INTEGER, lifetime_dose INTEGER)`,
    `CREATE TABLE week_patterns (id TEXT PRIMARY KEY, name TEXT NOT NULL, ${WEEK})`,
    `CREATE TABLE exhibitions (id TEXT PRIMARY KEY, name TEXT NOT NULL, place TEXT, start_date TEXT NOT NULL, end_date TEXT, ${ROOM},
      created_at TEXT NOT NULL, updated_at TEXT NOT NULL)`,
    `CREATE TABLE logger_imports (id TEXT PRIMARY KEY, file_name TEXT NOT NULL, light_column TEXT NOT NULL, imported_at TEXT NOT NULL,
      readings TEXT NOT NULL)`,
    `CREATE TABLE objects (id TEXT PRIMARY KEY, accession_no TEXT NOT NULL, title TEXT NOT NULL, location TEXT, notes TEXT,
      policy_id TEXT REFERENCES policies, is_sample INTEGER NOT NULL, created_at TEXT NOT NULL, updated_at TEXT NOT NULL)`,
    `CREATE INDEX objects_by_policy ON objects (policy_id)`,
    `CREATE INDEX sample_objects ON objects (is_sample) WHERE is_sample = 1`,
    `CREATE TABLE budget_periods (id TEXT PRIMARY KEY, object_id TEXT NOT NULL REFERENCES objects ON DELETE CASCADE, label TEXT NOT NULL,
      start_date TEXT NOT NULL, end_date TEXT NOT NULL, allowance INTEGER NOT NULL, prior INTEGER NOT NULL,
      prior_carried_over INTEGER NOT NULL, prior_entered_on TEXT NOT NULL, approved_by TEXT, created_at TEXT NOT NULL)`,
    `CREATE INDEX periods_by_object ON budget_periods (object_id)`,
    `CREATE TABLE exposure_entries (id TEXT PRIMARY KEY, object_id TEXT NOT NULL REFERENCES objects ON DELETE CASCADE,
      period_id TEXT NOT NULL REFERENCES budget_periods ON DELETE CASCADE, sequence INTEGER NOT NULL, status TEXT NOT NULL,
      start_date TEXT NOT NULL, end_date TEXT NOT NULL, display_lux INTEGER NOT NULL, ${ROOM}, measured_total INTEGER,
      logger_import_ids JSON_TEXT NOT NULL, confirmed_low_days JSON_TEXT NOT NULL, imported_logger_days JSON_TEXT NOT NULL,
      read_on TEXT, read_by TEXT, meter TEXT, note TEXT, exhibition_id TEXT REFERENCES exhibitions, spot TEXT, logged_at TEXT,
      updated_at TEXT NOT NULL)`,
    `CREATE INDEX entries_by_object ON exposure_entries (object_id)`,
    `CREATE INDEX entries_by_period ON exposure_entries (period_id)`,
    `CREATE INDEX entries_by_exhibition ON exposure_entries (exhibition_id, object_id) WHERE exhibition_id IS NOT NULL`,
    `CREATE INDEX entries_by_update ON exposure_entries (updated_at) WHERE open_weekdays > 0`,
    `CREATE INDEX entries_with_loggers ON exposure_entries (logger_import_ids, object_id) WHERE logger_import_ids <> '[]'`,
    `CREATE TABLE history (object_id TEXT REFERENCES objects ON DELETE CASCADE, policy_id TEXT, at TEXT NOT NULL, undo INTEGER NOT NULL,
      kind TEXT NOT NULL, subject TEXT NOT NULL, action TEXT NOT NULL, fields JSON_TEXT NOT NULL)`,
    `CREATE INDEX history_by_object ON history (object_id)`,
    `CREATE TRIGGER history_is_append_only BEFORE UPDATE ON history BEGIN SELECT RAISE(ABORT, 'history is append-only'); END`,
    `CREATE TABLE object_index (object_id TEXT PRIMARY KEY REFERENCES objects ON DELETE CASCADE, accession_key TEXT NOT NULL UNIQUE,
      sort_key TEXT NOT NULL, search_key TEXT NOT NULL, share_used REAL NOT NULL, flags INTEGER NOT NULL, valid_from INTEGER NOT NULL,
      valid_until INTEGER NOT NULL)`,
    `CREATE INDEX index_by_number ON object_index (sort_key, accession_key, flags, search_key)`,
    `CREATE INDEX index_by_share ON object_index (share_used DESC, sort_key)`,
    `CREATE INDEX index_by_flags ON object_index (flags)`,
    `CREATE INDEX index_by_start ON object_index (valid_from)`,
    `CREATE INDEX index_by_expiry ON object_index (valid_until)`,
    `CREATE TABLE device_state (name TEXT PRIMARY KEY, value TEXT)`,
  ],
  // Each entry starts as a display of its own, which `upgradeRecords` then joins up.
  [
    `ALTER TABLE objects ADD COLUMN sample_edited INTEGER NOT NULL DEFAULT 0`,
    `ALTER TABLE objects ADD COLUMN details ${EMPTY_LIST}`,
    `ALTER TABLE objects ADD COLUMN needs_no_allowance INTEGER NOT NULL DEFAULT 0`,
    `ALTER TABLE objects ADD COLUMN blue_wool INTEGER`,
    `ALTER TABLE policies ADD COLUMN blue_wool INTEGER`,
    `ALTER TABLE policies ADD COLUMN source TEXT`,
    `ALTER TABLE week_patterns ADD COLUMN seasons ${EMPTY_LIST}`,
    `ALTER TABLE exhibitions ADD COLUMN seasons ${EMPTY_LIST}`,
    `ALTER TABLE exhibitions ADD COLUMN case_order ${EMPTY_LIST}`,
    `CREATE TABLE displays (id TEXT PRIMARY KEY, object_id TEXT NOT NULL REFERENCES objects ON DELETE CASCADE,
      exhibition_id TEXT REFERENCES exhibitions, spot TEXT, ending TEXT NOT NULL, starts_with_exhibition INTEGER NOT NULL,
      taken_down INTEGER NOT NULL, review TEXT, case_name TEXT, readings JSON_TEXT NOT NULL)`,
    `INSERT INTO displays SELECT id, object_id, exhibition_id, spot, 'onDate', 0, 0, NULL, NULL, '[]' FROM exposure_entries`,
    `CREATE INDEX displays_by_object ON displays (object_id)`,
    `CREATE INDEX displays_by_exhibition ON displays (exhibition_id, object_id) WHERE exhibition_id IS NOT NULL`,
    `CREATE INDEX displays_to_review ON displays (object_id) WHERE review IS NOT NULL`,
    `ALTER TABLE exposure_entries RENAME TO old_entries`,
    `CREATE TABLE exposure_entries (id TEXT PRIMARY KEY, object_id TEXT NOT NULL REFERENCES objects ON DELETE CASCADE,
      display_id TEXT NOT NULL REFERENCES displays ON DELETE CASCADE, period_id TEXT REFERENCES budget_periods ON DELETE SET NULL,
      sequence INTEGER NOT NULL, status TEXT NOT NULL, start_date TEXT NOT NULL, end_date TEXT, display_lux INTEGER NOT NULL, ${ROOM},
      measured_total INTEGER, logger_import_ids JSON_TEXT NOT NULL, confirmed_low_days JSON_TEXT NOT NULL,
      imported_logger_days JSON_TEXT NOT NULL, read_on TEXT, read_by TEXT, meter TEXT, note TEXT, edited_by_hand JSON_TEXT NOT NULL,
      logged_at TEXT, updated_at TEXT NOT NULL, seasons JSON_TEXT NOT NULL, part TEXT)`,
    `INSERT INTO exposure_entries SELECT id, object_id, id, period_id, sequence, status, start_date, end_date, display_lux, open_weekdays,
      display_hours, hours_by_weekday, holidays, background_lux, service_lux, service_hours, daylight_lux, daylight_hours, extra_light,
      measured_total, logger_import_ids, confirmed_low_days, imported_logger_days, read_on, read_by, meter, note, '[]', logged_at,
      updated_at, '[]', NULL FROM old_entries`,
    `DROP TABLE old_entries`,
    `CREATE INDEX entries_by_object ON exposure_entries (object_id)`,
    `CREATE INDEX entries_by_display ON exposure_entries (display_id)`,
    `CREATE INDEX entries_by_period ON exposure_entries (period_id)`,
    `CREATE INDEX entries_by_update ON exposure_entries (updated_at) WHERE open_weekdays > 0`,
    `CREATE INDEX entries_with_loggers ON exposure_entries (logger_import_ids, object_id) WHERE logger_import_ids <> '[]'`,
  ],
];

/** What a backup leaves out: a cache that is worked out again from the records, and facts about this device. */
export const UNSAVED_TABLES = ['object_index', 'device_state'];

export function schemaVersion(database: Database): Promise<number> {
  return database.read(sql => sql.value<number>('PRAGMA user_version'));
}

export interface Upgrade {
  /** Runs first, if there is anything to lose. */
  readonly keepCopy: () => Promise<void>;
  /** Brings the records up to date once the schema is. It is given the version that they were stored in. */
  readonly upgradeRecords: (sql: Sql, from: number) => Promise<void>;
}

/** The schema, the records and the version number commit together. */
export async function migrate(
  database: Database,
  { keepCopy, upgradeRecords }: Upgrade,
  migrations = MIGRATIONS,
): Promise<void> {
  const version = await schemaVersion(database);
  if (version > migrations.length)
    throw new Refusal('These records were saved by a newer version of Museum Light. Update the app to open them.');
  if (version === migrations.length) return;
  if (version > 0) await keepCopy();
  await database.transaction(async sql => {
    for (const statement of migrations.slice(version).flat()) await sql.run(statement);
    if (version > 0) await upgradeRecords(sql, version);
    await sql.run(`PRAGMA user_version = ${migrations.length}`);
  });
}
