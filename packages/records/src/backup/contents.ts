import { Refusal, t } from '@parchi/rules';

import type { SqlDriver } from '../database/driver';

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

/** These describe the phone, not the shop: no backup holds them, and a restore leaves them as they are. */
export const PHONE_TABLES = ['entitlement', 'recovery_codes', 'purchases', 'backup_records', 'loose_files', 'drafts'];

export const damaged = () =>
  new Refusal(t('This backup is incomplete. Try an earlier one. Your data has not changed.'));

export async function listTables(sql: SqlDriver) {
  const rows = await sql.all<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY name",
  );
  return rows.map(({ name }) => name);
}

export const listShopTables = async (sql: SqlDriver) =>
  (await listTables(sql)).filter((table) => !PHONE_TABLES.includes(table));

export const listColumns = (sql: SqlDriver, table: string) =>
  sql.all<{ name: string; pk: number }>('SELECT name, pk FROM pragma_table_info(?) ORDER BY cid', [table]);
