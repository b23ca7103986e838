// All that can be worked out from the jobs again: search text, habits, repair keys, kinds of payment, marks and reminders.
import { amountDue, type JobAmounts, type JobFields, repairKey } from '@parchi/rules';

import type { SqlDriver } from './database/driver';
import type { OnProgress } from './database/migrations';
import { type Columns, selectNumber } from './database/session';
import { countHabits } from './habits';
import { scheduleOf } from './jobs/jobReminders';
import { type JobState, selectStates } from './jobs/jobState';
import { storePaymentKinds } from './jobs/paymentKinds';
import { storeReminders } from './reminders';
import { SEGMENT } from './search/bits';
import { indexAllNames } from './search/nameIndex';
import { indexSegment } from './search/searchIndex';

/** All that the derived data of a job follows from. */
export type JobFacts = JobFields & JobAmounts & { key: number; jobNumber: string };

/** The tables that a rebuild fills from nothing. */
export const DERIVED_TABLES = ['job_search', 'search_sieve', 'customer_names', 'present_names', 'habits', 'reminders'];

/** The derived columns of the jobs table. */
export const derivedColumns = (job: Omit<JobFacts, 'key' | 'jobNumber'>) => ({
  repairKey: repairKey(job),
  owing: Number(amountDue(job) > 0),
});

/** Only those that differ from what is stored, since writing a column also moves its indexes. */
export const staleColumns = (job: JobState): Columns =>
  Object.fromEntries(
    Object.entries(derivedColumns(job)).filter(([name, value]) => job[name as keyof JobState] !== value),
  );

async function storeDerivedColumns(sql: SqlDriver, jobs: JobState[]) {
  const rows = jobs
    .filter((job) => Object.keys(staleColumns(job)).length > 0)
    .map((job) => ({ key: job.key, ...derivedColumns(job) }));
  const names = Object.keys(rows[0] ?? {}).slice(1);
  if (names.length === 0) return;
  const [columns, values] = [names.join(', '), names.map((_, index) => `value ->> ${index + 1}`).join(', ')];
  await sql.all(`UPDATE jobs SET (${columns}) = (${values}) FROM json_each(?) WHERE jobs.key = value ->> 0`, [
    JSON.stringify(rows.map((row) => Object.values(row))),
  ]);
}

/** Runs after every migration and restore, so that a better rule never leaves old rows behind. */
export async function rebuildDerived(sql: SqlDriver, onProgress?: OnProgress) {
  await sql.exec(DERIVED_TABLES.map((table) => `DELETE FROM ${table}`).join('; '));
  const lastKey = await selectNumber(sql, 'SELECT coalesce(max(key), -1) FROM jobs');
  await indexAllNames(sql);
  for (let first = 0; first <= lastKey; first += SEGMENT) {
    const jobs = await selectStates(sql, 'jobs.key BETWEEN ? AND ?', first, first + SEGMENT - 1);
    await storeDerivedColumns(sql, jobs);
    await storePaymentKinds(sql, jobs);
    await indexSegment(sql, first / SEGMENT, jobs, lastKey);
    await countHabits(sql, jobs, 1);
    await storeReminders(sql, jobs.flatMap(scheduleOf));
    onProgress?.(Math.min(1, (first + SEGMENT) / (lastKey + 1)));
  }
}
