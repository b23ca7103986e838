import { nameEntry } from '@parchi/rules';

import type { SqlDriver } from '../database/driver';
import { jsonRows } from '../database/jsonRows';
import { inStretches } from '../database/pipelined';
import { firstRow, selectLastKey } from '../database/session';

type NameUse = [customer: number, name: string];

const CUSTOMERS_AT_ONCE = 4096;

const STORE_NAMES = `INSERT OR REPLACE INTO customer_names (customer, name, text, sounds, lastUsed)
  SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3,
    coalesce((SELECT max(jobs.key) FROM jobs WHERE customer = value ->> 0 AND customerName = value ->> 1), 0)
  FROM json_each(?)`;

const entriesOf = (uses: NameUse[]) =>
  JSON.stringify(uses.map(([customer, name]) => [customer, name, nameEntry(name).text, nameEntry(name).sounds]));

async function storePresentNames(sql: SqlDriver, first: number, last: number) {
  await sql.all(
    `INSERT OR REPLACE INTO present_names (customer, text, sounds)
     SELECT key, text, sounds FROM customers CROSS JOIN customer_names own ON customer = key AND own.name = customers.name
     WHERE key BETWEEN ? AND ? AND EXISTS (SELECT 1 FROM customer_names WHERE customer = key AND name != own.name)`,
    [first, last],
  );
}

/** For a new job, of a customer whose own name is `own`. */
export async function addName(sql: SqlDriver, customer: number, name: string, own: string) {
  await sql.all(STORE_NAMES, [entriesOf([[customer, name]])]);
  if (name !== own) await storePresentNames(sql, customer, customer);
}

/** After any other change to a customer or their jobs, with the names that it gave or took. */
export async function followNames(sql: SqlDriver, customer: number, names: string[]) {
  const own = (await firstRow<{ name: string }>(sql, 'SELECT name FROM customers WHERE key = ?', [customer]))?.name;
  if (own === undefined) return;
  await sql.all(STORE_NAMES, [entriesOf([...new Set([own, ...names])].map((name) => [customer, name]))]);
  await sql.all(
    'DELETE FROM customer_names WHERE customer = ? AND name IN (SELECT value FROM json_each(?)) AND name != ? AND lastUsed = 0',
    [customer, JSON.stringify(names), own],
  );
  await sql.all('DELETE FROM present_names WHERE customer = ?', [customer]);
  await storePresentNames(sql, customer, customer);
}

function selectUses(sql: SqlDriver, first: number) {
  const range = [first, first + CUSTOMERS_AT_ONCE - 1];
  return jsonRows<NameUse>(
    sql,
    'json_array(key, name)',
    `(SELECT key, name FROM customers WHERE key BETWEEN ? AND ?
      UNION SELECT customer, customerName FROM jobs WHERE customer BETWEEN ? AND ?)`,
    [...range, ...range],
  );
}

export async function indexAllNames(sql: SqlDriver) {
  const lastKey = await selectLastKey(sql, 'customers');
  await inStretches(sql, {
    lastKey,
    length: CUSTOMERS_AT_ONCE,
    read: (first) => selectUses(sql, first),
    write: (ahead, uses) => ahead.all(STORE_NAMES, [entriesOf(uses)]),
  });
  await storePresentNames(sql, 0, lastKey);
}
