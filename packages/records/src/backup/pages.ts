import type { SqlDriver, SqlValue } from '../database/driver';
import { firstRow, marks } from '../database/session';

import { damaged, listColumns } from './contents';

const FIRST_PAGE_ROWS = 16;
const MOST_PAGE_ROWS = 2000;
const PAGE_LENGTH = 100_000;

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
  let limit = FIRST_PAGE_ROWS;
  do {
    const rest = `FROM ${table} ${start.length > 0 ? `WHERE (${key}) >= (${marks(start.length)})` : ''} ORDER BY ${key}`;
    const page = await firstRow<{ json: string; rowCount: number; next: string | null }>(
      sql,
      `SELECT json_group_array(${row}) AS json, count(*) AS rowCount,
         (SELECT json_array(${key}) ${rest} LIMIT 1 OFFSET ?) AS next
       FROM (SELECT * ${rest} LIMIT ?)`,
      [...start, limit, ...start, limit],
    );
    if (!page?.rowCount) return;
    await visit(page.json, page.rowCount);
    start = JSON.parse(page.next ?? '[]');
    // Rows differ in size a thousandfold between tables, so each page is sized by the one before.
    limit = Math.min(MOST_PAGE_ROWS, Math.ceil((page.rowCount * PAGE_LENGTH) / page.json.length));
  } while (start.length > 0);
}

/** Gives a function that adds one page, whose rows hold these columns, to the table. */
export async function pageLoader(sql: SqlDriver, table: string, columns: string[]) {
  const known = (await listColumns(sql, table)).map(({ name }) => name);
  if (!columns.every((name) => known.includes(name))) throw damaged();
  const values = columns.map((_, index) => `value ->> ${index}`);
  const insert = `INSERT INTO ${table} (${columns.join(', ')}) SELECT ${values.join(', ')} FROM json_each(?)`;
  return (json: string) => sql.all(insert, [json]);
}
