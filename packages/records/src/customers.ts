import { countOf, type Customer, phoneFragment, Refusal } from '@parchi/rules';

import { reading, writing } from './database/operation';
import { firstRow, type Session } from './database/session';

export interface CustomerListing extends Customer {
  jobCount: number;
}

const MAX_MATCHES = 5;
const PAGE_SIZE = 50;
const LISTING = `id, phone, name, createdAt, (SELECT count(*) FROM jobs WHERE customer = customers.key) AS jobCount`;

export async function customerKeyFor(session: Session, phone: string, name: string) {
  const row = await firstRow<{ key: number }>(
    session,
    `INSERT INTO customers (id, phone, name, createdAt, latestJob) VALUES (?, ?, ?, ?, 0)
     ON CONFLICT (phone) DO UPDATE SET phone = phone RETURNING key`,
    [session.newId(), phone, name, session.now],
  );
  if (!row) throw new Error('The customer was not stored');
  return row.key;
}

/** A customer goes by the name on their latest job. Older jobs keep the name that they were taken in under. */
export async function followLatestJob(session: Session, customer: number) {
  await session.all(
    `UPDATE customers SET name = latest.customerName, latestJob = latest.key
     FROM (SELECT key, customerName FROM jobs WHERE customer = ? ORDER BY key DESC LIMIT 1) AS latest
     WHERE customers.key = ?`,
    [customer, customer],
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
    throw new Refusal(`${customer.name} has ${countOf(customer.jobCount, 'job')}, and so cannot be deleted.`);
  }
  await session.all('DELETE FROM customers WHERE id = ?', [id]);
});
