import type { SqlDriver, SqlValue } from './driver';
import { firstRow } from './session';

/** Many rows as one JSON text, which crosses from SQLite's thread far sooner than the rows themselves would. */
export async function jsonRows<Row>(sql: SqlDriver, row: string, source: string, params: SqlValue[]): Promise<Row[]> {
  const found = await firstRow<{ json: string }>(sql, `SELECT json_group_array(${row}) AS json FROM ${source}`, params);
  return JSON.parse(found?.json ?? '[]');
}
