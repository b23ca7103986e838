// The customer row that a job hangs on. A job keeps the name that it was taken in under, whatever the customer's is.
import { firstRow, onlyRow, type Session } from '../database/session';
import { followNames } from '../search/nameIndex';

/** A new number goes by the name on its first job. A relative's job on it renames nobody. */
export async function customerFor(session: Session, phone: string, name: string) {
  type Row = { key: number; name: string };
  const add = 'INSERT INTO customers (id, phone, name, createdAt) VALUES (?, ?, ?, ?) RETURNING key, name';
  return (
    (await firstRow<Row>(session, 'SELECT key, name FROM customers WHERE phone = ?', [phone])) ??
    onlyRow<Row>(session, add, [session.newId(), phone, name, session.now])
  );
}

/** Follows a change to a customer's jobs. The count is stored since a shop may put every walk-in under one number. */
export async function followJobs(session: Session, customer: number, gained: number) {
  await session.all(
    `UPDATE customers SET jobCount = jobCount + ?,
       latestJob = coalesce((SELECT max(key) FROM jobs WHERE customer = customers.key), 0) WHERE key = ?`,
    [gained, customer],
  );
}

/**
 * After a job has let go of a name. A customer who had it from that job alone takes the job's corrected name or, if
 * the job has left, that of their first other job. A name that the operator gave the customer stays.
 */
export async function releaseName(session: Session, customer: number, name: string, corrected: string | null = null) {
  await session.all(
    `UPDATE customers
     SET name = coalesce(?, (SELECT customerName FROM jobs WHERE customer = customers.key ORDER BY key LIMIT 1), name)
     WHERE key = ? AND name = ? AND formerNames = '[]'
       AND NOT EXISTS (SELECT 1 FROM jobs WHERE customer = customers.key AND customerName = customers.name)`,
    [corrected, customer, name],
  );
  await followNames(session, customer, [name, corrected ?? name]);
}

export async function leaveCustomer(session: Session, customer: number, name: string) {
  await followJobs(session, customer, -1);
  await releaseName(session, customer, name);
}

/** The operator's own correction. Jobs under the former name remain this person's. */
export async function renameCustomer(session: Session, customer: number, name: string) {
  await session.all(
    `UPDATE customers SET formerNames = json_insert(formerNames, '$[#]', name), name = ? WHERE key = ? AND name != ?`,
    [name, customer, name],
  );
}
