import type { Instant } from '@parchi/rules';

import type { Notifier } from '../reminders';

import type { SqlDriver, SqlParam, SqlValue } from './driver';

/** One turn in the queue: the connection, and a clock that stands still meanwhile. */
export interface Session extends SqlDriver {
  now: Instant;
  newId(): string;
  notifier: Notifier;
}

export type Columns = Record<string, SqlValue>;

/** Only a query may be stopped at its first row. A write that returns one has still to finish, and may fail. */
export const firstRow = async <Row>(sql: SqlDriver, query: string, params?: SqlParam[]): Promise<Row | undefined> =>
  (await sql.all<Row>(query, params, query.startsWith('SELECT')))[0];

/** For a statement that always gives a row. */
export async function onlyRow<Row>(sql: SqlDriver, query: string, params?: SqlParam[]) {
  const row = await firstRow<Row>(sql, query, params);
  if (!row) throw new Error(`No row came from ${query}`);
  return row;
}

/** The one number that a query gives, such as a count or a sum. Null, as over no rows, is 0. */
export const selectNumber = async (sql: SqlDriver, query: string, params?: SqlParam[]) =>
  Object.values((await firstRow<Record<string, number | null>>(sql, query, params)) ?? {})[0] ?? 0;

/** -1 for an empty table. */
export const selectLastKey = (sql: SqlDriver, table: string) =>
  selectNumber(sql, `SELECT coalesce(max(key), -1) FROM ${table}`);

/** In one call, since each crosses a thread. */
export const execEach = <Item>(sql: SqlDriver, items: Item[], statementFor: (item: Item) => string) =>
  sql.exec(items.map(statementFor).join(';'));

export const marks = (count: number) => '?, '.repeat(count).slice(0, -2);

/** Table and column names come from the code alone; every value is bound. */
export async function insertRows(sql: SqlDriver, table: string, rows: Columns[]) {
  const names = Object.keys(rows[0] ?? {});
  if (names.length === 0) return;
  const values: SqlValue[] = [];
  for (const row of rows) for (const name of names) values.push(row[name] ?? null);
  const tuple = `(${marks(names.length)})`;
  await sql.all(`INSERT INTO ${table} (${names.join(', ')}) VALUES ${rows.map(() => tuple).join(', ')}`, values);
}

export async function updateRow(sql: SqlDriver, table: string, key: number, columns: Columns) {
  const settings = Object.keys(columns).map((name) => `${name} = ?`);
  await sql.all(`UPDATE ${table} SET ${settings.join(', ')} WHERE key = ?`, [...Object.values(columns), key]);
}
