import { type Customer, type Paise, plainText, Refusal, t } from '@parchi/rules';

import { jsonObjectOf } from './database/jsonRows';
import { reading, writing } from './database/operation';
import { firstRow } from './database/session';
import { PAID } from './jobs/jobSql';
import { selectByNumber } from './matches';
import { matchNames } from './search/matchNames';

export interface CustomerListing extends Customer {
  key: number;
  jobCount: number;
  /** Another name on the number, by which a search found it. */
  foundAs?: string | null;
}

const PAGE_SIZE = 50;
const LISTING_COLUMNS = ['key', 'id', 'phone', 'writtenPhone', 'name', 'createdAt', 'jobCount'];
export const LISTING = LISTING_COLUMNS.join(', ');

export const missingCustomer = () => new Refusal(t('This customer is no longer on this phone.'), { code: 'gone' });

/** The newest customers first. Pass `next` as `before` for the following page. */
export const listCustomers = reading(async (session, before: number | null) => {
  const customers = await session.all<CustomerListing>(
    `SELECT ${LISTING} FROM customers WHERE key < ? ORDER BY key DESC LIMIT ${PAGE_SIZE}`,
    [before ?? Number.MAX_SAFE_INTEGER],
  );
  return { customers, next: customers[PAGE_SIZE - 1]?.key ?? null };
});

/** Those whose number begins or ends with the typed digits, then all that the job search's rule finds. */
export const findCustomers = reading(async (session, typed: string) => {
  const byNumber = /^[\d +().-]+$/.test(plainText(typed))
    ? await selectByNumber<CustomerListing>(session, jsonObjectOf(LISTING_COLUMNS), typed, PAGE_SIZE + 1)
    : [];
  const names = await matchNames(session, typed, PAGE_SIZE + 1);
  const byName = await session.all<CustomerListing>(
    `SELECT ${LISTING}, nullif(foundAs, name) AS foundAs
     FROM (SELECT key AS place, value ->> 'id' AS found, value ->> 'name' AS foundAs FROM json_each(?))
     CROSS JOIN customers ON id = found ORDER BY place`,
    [JSON.stringify(names)],
  );
  const all = [...byNumber, ...byName];
  const customers = all.filter(({ id }, index) => all.findIndex((other) => other.id === id) === index);
  return { customers: customers.slice(0, PAGE_SIZE), more: Math.max(customers.length, names.length) > PAGE_SIZE };
});

export const getCustomer = reading(async (session, id: string) => {
  const customer = await firstRow<CustomerListing & { dues: Paise }>(
    session,
    `SELECT ${LISTING}, (SELECT coalesce(sum(estimatedCost - ${PAID}), 0) FROM jobs INDEXED BY jobs_unsettled
       WHERE customer = customers.key AND owing) AS dues
     FROM customers WHERE id = ?`,
    [id],
  );
  if (!customer) throw missingCustomer();
  return customer;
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
