import type { SqlDriver, SqlValue } from '../database/driver';
import { firstRow, marks } from '../database/session';

import { listColumns } from './contents';

const PAGE_ROWS = 1000;

/** Walks a table in key order. SQLite writes each page as one JSON text, so no row becomes a JavaScript object. */
export async function forEachPage(
  sql: SqlDriver,
  table: string,
  visit: (json: string, rowCount: number) => Promise<unknown>,
  only?: string,
) {
  const columns = await listColumns(sql, table);
  const keys = columns.filter(({ pk }) => pk > 0).sort((a, b) => a.pk - b.pk);
  const key = keys.map(({ name }) => name).join(', ') || 'rowid';
  const row = only ?? `json_array(${columns.map(({ name }) => name).join(', ')})`;
  let start: SqlValue[] = [];
  do {
    const rest = `FROM ${table} ${start.length > 0 ? `WHERE (${key}) >= (${marks(start.length)})` : ''} ORDER BY ${key}`;
    const page = await firstRow<{ json: string; rowCount: number; next: string | null }>(
      sql,
      `SELECT json_group_array(${row}) AS json, count(*) AS rowCount,
         (SELECT json_array(${key}) ${rest} LIMIT 1 OFFSET ${PAGE_ROWS}) AS next
       FROM (SELECT * ${rest} LIMIT ${PAGE_ROWS})`,
      [...start, ...start],
    );
    if (page?.rowCount) await visit(page.json, page.rowCount);
    start = JSON.parse(page?.next ?? '[]');
  } while (start.length > 0);
}

/** Gives a function that adds one page to the table. */
export async function pageLoader(sql: SqlDriver, table: string) {
  const values = (await listColumns(sql, table)).map((_, index) => `value ->> ${index}`);
  const insert = `INSERT INTO ${table} SELECT ${values.join(', ')} FROM json_each(?)`;
  return (json: string) => sql.all(insert, [json]);
}
