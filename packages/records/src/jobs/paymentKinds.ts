import { type Paise, type PaymentFacts, paymentKinds } from '@parchi/rules';

import type { SqlDriver } from '../database/driver';
import { jsonObjectOf, jsonRows } from '../database/jsonRows';

interface JobPayments {
  price: Paise | null;
  rows: (PaymentFacts & { key: number })[];
}

const PAYMENT = jsonObjectOf(['key', 'amount', 'kind', 'whileReceived']);
const JOB = jsonObjectOf([], {
  price: 'estimatedCost',
  rows: `(SELECT json_group_array(${PAYMENT} ORDER BY key) FROM payments WHERE job = jobs.key)`,
});

/** Gives the payments of these jobs the kinds that they have now, and writes only those that differ. */
export async function storePaymentKinds(sql: SqlDriver, firstKey: number, lastKey: number) {
  const jobs = await jsonRows<JobPayments>(sql, JOB, 'jobs WHERE key BETWEEN ? AND ?', [firstKey, lastKey]);
  const changes = jobs.flatMap(({ price, rows }) =>
    paymentKinds(rows, price).flatMap((kind, index) => (kind === rows[index]?.kind ? [] : [[rows[index]?.key, kind]])),
  );
  if (changes.length === 0) return;
  await sql.all('UPDATE payments SET kind = value ->> 1 FROM json_each(?) WHERE payments.key = value ->> 0', [
    JSON.stringify(changes),
  ]);
}
