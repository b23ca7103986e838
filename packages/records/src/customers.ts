import { type Customer, phoneFragment, Refusal, t } from '@parchi/rules';

import type { SqlValue } from './database/driver';
import { reading, writing } from './database/operation';
import { firstRow, type Session } from './database/session';

export interface CustomerListing extends Customer {
  jobCount: number;
}

const MAX_MATCHES = 5;
const PAGE_SIZE = 50;
const LISTING = 'id, phone, name, createdAt, jobCount';

export async function customerKeyFor(session: Session, phone: string, name: string) {
  const keyFrom = (sql: string, ...params: SqlValue[]) => firstRow<{ key: number }>(session, sql, params);
  const add = 'INSERT INTO customers (id, phone, name, createdAt) VALUES (?, ?, ?, ?) RETURNING key';
  const row =
    (await keyFrom('SELECT key FROM customers WHERE phone = ?', phone)) ??
    (await keyFrom(add, session.newId(), phone, name, session.now));
  if (!row) throw new Error('The customer was not stored');
  return row.key;
}

/**
 * Follows a change to a customer's jobs. A customer goes by the name on their latest job, and older jobs keep the name
 * that they were taken in under. The count is stored since a shop may put every walk-in under one number.
 */
export async function followJobs(session: Session, customer: number, gained: 1 | 0 | -1) {
  const latest = (column: string) =>
    `(SELECT ${column} FROM jobs WHERE customer = customers.key ORDER BY key DESC LIMIT 1)`;
  await session.all(
    `UPDATE customers SET jobCount = jobCount + ?, name = coalesce(${latest('customerName')}, name),
       latestJob = coalesce(${latest('key')}, 0) WHERE key = ?`,
    [gained, customer],
  );
}

/** Customers whose number begins or ends with the typed digits, the latest visitor first. */
export const matchCustomers = reading(async (session, typed: string) => {
  const fragment = phoneFragment(typed);
  if (!fragment) return [];
  // ":" is the character after "9".
  const starts = fragment.starts.map(() => 'UNION SELECT key, latestJob FROM customers WHERE phone >= ? AND phone < ?');
  return session.all<CustomerListing>(
    `SELECT ${LISTING} FROM customers WHERE key IN (SELECT key FROM (
       SELECT key, latestJob FROM customers WHERE substr(phone, -4) = substr(?, -4) AND phone GLOB '*' || ?
       ${starts.join(' ')} ORDER BY latestJob DESC LIMIT ${MAX_MATCHES}
     )) ORDER BY latestJob DESC`,
    [fragment.end, fragment.end, ...fragment.starts.flatMap((start) => [start, `${start}:`])],
  );
});

/** The newest customers first. Pass `next` as `before` for the following page. */
export const listCustomers = reading(async (session, before: number | null) => {
  const customers = await session.all<CustomerListing & { key: number }>(
    `SELECT key, ${LISTING} FROM customers WHERE key < ? ORDER BY key DESC LIMIT ${PAGE_SIZE}`,
    [before ?? Number.MAX_SAFE_INTEGER],
  );
  return { customers, next: customers[PAGE_SIZE - 1]?.key ?? null };
});

export const deleteCustomer = writing(async (session, id: string) => {
  const customer = await firstRow<CustomerListing>(session, `SELECT ${LISTING} FROM customers WHERE id = ?`, [id]);
  if (customer?.jobCount) {
    throw new Refusal(
      t('{name} has {count, plural, one {# job} other {# jobs}}, and so cannot be deleted.', {
        name: customer.name,
        count: customer.jobCount,
      }),
    );
  }
  await session.all('DELETE FROM customers WHERE id = ?', [id]);
});
