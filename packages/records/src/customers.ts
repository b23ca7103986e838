import { type Customer, Refusal, t } from '@parchi/rules';

import { reading, writing } from './database/operation';
import { firstRow } from './database/session';

export interface CustomerListing extends Customer {
  jobCount: number;
}

const PAGE_SIZE = 50;
const LISTING = 'id, phone, name, createdAt, jobCount';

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
