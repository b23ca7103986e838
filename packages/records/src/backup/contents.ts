import { Refusal, t } from '@parchi/rules';

import type { SqlDriver } from '../database/driver';
import { DERIVED_TABLES } from '../derived';

export interface Manifest {
  schemaVersion: number;
  shopName: string;
  jobPrefix: string;
  nextJobSeq: number;
  jobCount: number;
  photoCount: number;
  /** By table, the columns that each row gives values for. */
  columns: Record<string, string[]>;
}

export const MANIFEST = 'manifest';
export const ROWS = 'rows/';
export const COPIES = 'photo copies';

/** These describe the phone, not the shop: no backup holds them, and a restore leaves them as they are. */
export const PHONE_TABLES = [
  'backup_state',
  'photo_copies',
  'absent_photos',
  'entitlement',
  'recovery_codes',
  'purchases',
  'backup_records',
  'loose_files',
  'drafts',
];

export const damaged = () =>
  new Refusal(t('This backup is incomplete. Try an earlier one. Your data has not changed.'));

export interface Table {
  name: string;
  columns: string[];
  /** The first column of its primary key. */
  key: string;
}

export async function describeTables(sql: SqlDriver): Promise<Table[]> {
  const rows = await sql.all<{ name: string; columns: string; key: string }>(
    `SELECT tables.name, json_group_array(columns.name) AS columns,
       coalesce(max(iif(pk = 1, columns.name, NULL)), 'rowid') AS key
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND tables.name NOT GLOB 'sqlite_*' GROUP BY tables.name`,
  );
  return rows.map((row) => ({ ...row, columns: JSON.parse(row.columns) }));
}

/** A table that a migration adds is backed up with no further code. A restore rebuilds the derived ones. */
export const describeBackedUpTables = async (sql: SqlDriver) =>
  (await describeTables(sql)).filter(({ name }) => !PHONE_TABLES.includes(name) && !DERIVED_TABLES.includes(name));
