import type { SqlDriver, SqlValue } from '../database/driver';
import { firstRow } from '../database/session';

import { damaged, type Table } from './contents';

/** The rows whose key is `from` or above, and below `to`. Null leaves that end open. */
export interface KeyRange {
  from: SqlValue;
  to: SqlValue;
}

function within({ key }: Table, bounds: Record<string, SqlValue>) {
  const given = Object.entries(bounds).filter(([, value]) => value !== null);
  const where = given.map(([comparison]) => `${key} ${comparison} ?`).join(' AND ') || 'true';
  return { where, params: given.map(([, value]) => value) };
}

/** The key at which a page of about this many rows ends. */
export async function findPageEnd(sql: SqlDriver, table: Table, from: SqlValue, rows: number) {
  const { where, params } = within(table, { '>': from });
  const query = `SELECT ${table.key} AS key FROM ${table.name} WHERE ${where} ORDER BY 1 LIMIT 1 OFFSET ?`;
  return (await firstRow<{ key: SqlValue }>(sql, query, [...params, rows]))?.key ?? null;
}

/** SQLite writes the page as one JSON text, so no row becomes a JavaScript object. */
export async function selectPage(sql: SqlDriver, table: Table, { from, to }: KeyRange) {
  const { where, params } = within(table, { '>=': from, '<': to });
  const page = await firstRow<{ json: string; rowCount: number }>(
    sql,
    `SELECT json_group_array(json_array(${table.columns.join(', ')})) AS json, count(*) AS rowCount
     FROM ${table.name} WHERE ${where}`,
    params,
  );
  return page ?? { json: '[]', rowCount: 0 };
}

/** Adds one page, whose rows hold these columns, to the table. */
export function loadPage(sql: SqlDriver, table: Table, columns: string[], json: string) {
  if (columns.length === 0 || !columns.every((name) => table.columns.includes(name))) throw damaged();
  const values = columns.map((_, index) => `value ->> ${index}`);
  return sql.all(`INSERT INTO ${table.name} (${columns.join(', ')}) SELECT ${values.join(', ')} FROM json_each(?)`, [
    json,
  ]);
}
