import type { SqlDriver, SqlWriter } from './database/driver';
import type { OnProgress } from './database/migrations';
import { inStretches } from './database/pipelined';
import { selectLastKey } from './database/session';
import { derivedColumns, staleColumns } from './derived';
import { IN_RANGE, selectingFacts } from './jobs/jobState';
import { storePaymentKinds } from './jobs/paymentKinds';

const JOBS_AT_ONCE = 2000;

const selectFacts = selectingFacts([
  ...(['key', 'brand', 'model', 'problem', 'repairKey'] as const),
  ...(['status', 'estimatedCost', 'paid', 'payments', 'owing'] as const),
]);

async function storeDerivedColumns(sql: SqlWriter, jobs: Awaited<ReturnType<typeof selectFacts>>) {
  const rows = jobs.filter((job) => staleColumns(job)).map((job) => ({ key: job.key, ...derivedColumns(job) }));
  const names = Object.keys(rows[0] ?? {}).slice(1);
  if (names.length === 0) return;
  const values = names.map((_, index) => `value ->> ${index + 1}`);
  await sql.all(
    `UPDATE jobs SET (${names.join(', ')}) = (${values.join(', ')}) FROM json_each(?) WHERE jobs.key = value ->> 0`,
    [JSON.stringify(rows.map((row) => Object.values(row)))],
  );
}

/** What is derived but stands in the shop's own tables. A backup holds it, so only a migration can leave it stale. */
export async function refreshDerivedColumns(sql: SqlDriver, onProgress: OnProgress) {
  await inStretches(sql, {
    lastKey: await selectLastKey(sql, 'jobs'),
    length: JOBS_AT_ONCE,
    read: (first) => selectFacts(sql, IN_RANGE, first, first + JOBS_AT_ONCE),
    async write(ahead, jobs) {
      await storeDerivedColumns(ahead, jobs);
      await storePaymentKinds(ahead, jobs);
    },
    onProgress,
  });
}
