import type { SqlDriver, SqlValue } from './driver';
import { firstRow } from './session';

/** Many rows as one JSON text, which crosses from SQLite's thread far sooner than the rows themselves would. */
export async function jsonRows<Row>(sql: SqlDriver, row: string, source: string, params: SqlValue[]): Promise<Row[]> {
  const found = await firstRow<{ json: string }>(sql, `SELECT json_group_array(${row}) AS json FROM ${source}`, params);
  return JSON.parse(found?.json ?? '[]');
}

/** The rows of a whole query, in its order, by the names of its columns. */
export const queryRows = <Row>(sql: SqlDriver, columns: string[], query: string, params: SqlValue[] = []) =>
  jsonRows<Row>(sql, jsonObjectOf(columns), `(${query})`, params);

/** A JSON object of columns under their own names, and of any other expressions under the names given. */
export function jsonObjectOf(columns: string[], named: Record<string, string> = {}) {
  const pairs = [...columns.map((column) => [column, column]), ...Object.entries(named)];
  return `json_object(${pairs.map(([name, value]) => `'${name}', ${value}`).join(', ')})`;
}
