import type { SqlDriver, SqlValue, SqlWriter } from '../database/driver';
import { boundRows } from '../database/jsonRows';
import { onlyRow } from '../database/session';

import { damaged, type Table } from './contents';

/** The rows whose key is `from` or above, and below `to`. Null leaves that end open. */
export interface KeyRange {
  from: SqlValue;
  to: SqlValue;
}

/** A blob sorts after every number and text. */
const AFTER_ALL_KEYS = "x'ff'";

const keysFrom = ({ key }: Table, comparison: '>' | '>=', from: SqlValue) =>
  from === null ? '? IS NULL' : `${key} ${comparison} ?`;

/** SQLite writes the page as one JSON text, so no row becomes a JavaScript object. `end` is SQL that gives its `to`. */
const selectRows = (sql: SqlDriver, table: Table, from: SqlValue, end: string, endParams: SqlValue[]) =>
  onlyRow<{ json: string; to: SqlValue }>(
    sql,
    `SELECT pageEnd AS "to", (
       SELECT json_group_array(json_array(${table.columns.join(', ')})) FROM ${table.name}
       WHERE ${keysFrom(table, '>=', from)} AND ${table.key} < coalesce(pageEnd, ${AFTER_ALL_KEYS})
     ) AS json FROM (SELECT (${end}) AS pageEnd)`,
    [from, ...endParams],
  );

export const selectPage = (sql: SqlDriver, table: Table, { from, to }: KeyRange) =>
  selectRows(sql, table, from, '?', [to]);

/** About this many rows, with the key at which the next page starts. */
export function selectNextPage(sql: SqlDriver, table: Table, from: SqlValue, rows: number) {
  const end = `SELECT ${table.key} FROM ${table.name} WHERE ${keysFrom(table, '>', from)} ORDER BY 1 LIMIT 1 OFFSET ?`;
  return selectRows(sql, table, from, end, [from, rows]);
}

/** Adds one page, whose rows hold these columns, to the table. */
export function loadPage(sql: SqlWriter, table: Table, columns: string[], json: Uint8Array) {
  if (columns.length === 0 || !columns.every((name) => table.columns.includes(name))) throw damaged();
  return sql.all(`INSERT INTO ${table.name} (${columns.join(', ')}) ${boundRows(columns.length)}`, [json]);
}
