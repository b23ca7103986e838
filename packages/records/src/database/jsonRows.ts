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

/** For very many rows. Each comes as an array, at half the size, and gets its names here. */
export async function namedRows<Row>(
  sql: SqlDriver,
  values: Record<string, string>,
  source: string,
  params: SqlValue[],
) {
  const names = Object.keys(values);
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  const rows = await jsonRows<unknown[]>(sql, `json_array(${Object.values(values).join(', ')})`, source, params);
  return rows.map((row) => {
    const named = { ...blank };
    names.forEach((name, at) => (named[name] = row[at]));
    return named as Row;
  });
}

/** A JSON object of columns under their own names, and of any other expressions under the names given. */
export function jsonObjectOf(columns: string[], named: Record<string, string> = {}) {
  const pairs = [...columns.map((column) => [column, column]), ...Object.entries(named)];
  return `json_object(${pairs.map(([name, value]) => `'${name}', ${value}`).join(', ')})`;
}

/**
 * The other way: a query for the rows of one bound JSON text, in which each is an array of `width` values. The OFFSET
 * keeps SQLite from flattening it, so that a row is parsed once and not for each value.
 */
export const boundRows = (width: number) =>
  `SELECT ${Array.from({ length: width }, (_, at) => `row ->> '$[${at}]'`).join(', ')}
   FROM (SELECT jsonb(value) AS row FROM json_each(CAST(? AS TEXT)) LIMIT -1 OFFSET 0)`;
