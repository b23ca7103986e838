import { phoneFragment } from '@parchi/rules';

import type { CustomerListing } from './customers';
import { reading } from './database/operation';

const MAX_MATCHES = 5;

/** Customers whose number begins or ends with the typed digits, the latest visitor first. */
export const matchCustomers = reading(async (session, typed: string) => {
  const fragment = phoneFragment(typed);
  if (!fragment) return [];
  // ":" is the character after "9".
  const starts = fragment.starts.map(() => 'UNION SELECT key, latestJob FROM customers WHERE phone >= ? AND phone < ?');
  return session.all<CustomerListing>(
    `SELECT id, phone, writtenPhone, name, createdAt, jobCount FROM customers WHERE key IN (SELECT key FROM (
       SELECT key, latestJob FROM customers WHERE substr(phone, -4) = substr(?, -4) AND phone GLOB '*' || ?
       ${starts.join(' ')} ORDER BY latestJob DESC LIMIT ${MAX_MATCHES}
     )) ORDER BY latestJob DESC`,
    [fragment.end, fragment.end, ...fragment.starts.flatMap((start) => [start, `${start}:`])],
  );
});
