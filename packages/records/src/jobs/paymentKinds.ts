import { paymentKinds } from '@parchi/rules';

import type { SqlWriter } from '../database/driver';

import type { StoredFacts } from './jobState';

/** Gives the payments of these jobs the kinds that they have now, and writes only those that differ. */
export async function storePaymentKinds(sql: SqlWriter, jobs: Pick<StoredFacts, 'estimatedCost' | 'payments'>[]) {
  const changes = jobs.flatMap(({ estimatedCost, payments: rows }) =>
    paymentKinds(rows, estimatedCost).flatMap((kind, index) =>
      kind === rows[index]?.kind ? [] : [[rows[index]?.key, kind]],
    ),
  );
  if (changes.length === 0) return;
  await sql.all('UPDATE payments SET kind = value ->> 1 FROM json_each(?) WHERE payments.key = value ->> 0', [
    JSON.stringify(changes),
  ]);
}
