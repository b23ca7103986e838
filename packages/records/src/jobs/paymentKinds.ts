import { type Paise, type PaymentFacts, paymentKinds } from '@parchi/rules';

import type { SqlDriver } from '../database/driver';
import { firstRow } from '../database/session';

interface Account {
  price: Paise | null;
  rows: (PaymentFacts & { key: number })[];
}

const ROW = `json_object('key', key, 'amount', amount, 'kind', kind, 'whileReceived', whileReceived)`;

/** Gives the payments of these jobs the kinds that they have now, and writes only those that differ. */
export async function storePaymentKinds(sql: SqlDriver, firstKey: number, lastKey: number) {
  const found = await firstRow<{ json: string }>(
    sql,
    `SELECT json_group_array(json_object('price', estimatedCost, 'rows',
       (SELECT json_group_array(${ROW} ORDER BY key) FROM payments WHERE job = jobs.key))) AS json
     FROM jobs WHERE key BETWEEN ? AND ?`,
    [firstKey, lastKey],
  );
  const changes = (JSON.parse(found?.json ?? '[]') as Account[]).flatMap(({ price, rows }) =>
    paymentKinds(rows, price).flatMap((kind, index) => (kind === rows[index]?.kind ? [] : [[rows[index]?.key, kind]])),
  );
  if (changes.length === 0) return;
  await sql.all('UPDATE payments SET kind = value ->> 1 FROM json_each(?) WHERE payments.key = value ->> 0', [
    JSON.stringify(changes),
  ]);
}
