import type { SqlDriver, SqlWriter } from './database/driver';
import type { OnProgress } from './database/migrations';
import { inStretches } from './database/pipelined';
import { selectNumber } from './database/session';
import { DERIVED_TABLES, derivedColumns, staleColumns } from './derived';
import { countHabits } from './habits';
import { scheduleOf } from './jobs/jobReminders';
import { selectStates, selectStoredFacts, type StoredFacts } from './jobs/jobState';
import { storePaymentKinds } from './jobs/paymentKinds';
import { storeReminders } from './reminders';
import { SEGMENT } from './search/bits';
import { indexAllNames } from './search/nameIndex';
import { indexSegment } from './search/searchIndex';

const IN_RANGE = 'jobs.key >= ? AND jobs.key < ?';
/** A job that is settled and gone has no reminders. */
const UNSETTLED = `(owing OR (status != 'delivered' AND returnedAt IS NULL))`;

async function storeDerivedColumns(sql: SqlWriter, jobs: StoredFacts[]) {
  const rows = jobs.filter((job) => staleColumns(job)).map((job) => ({ key: job.key, ...derivedColumns(job) }));
  const names = Object.keys(rows[0] ?? {}).slice(1);
  if (names.length === 0) return;
  const values = names.map((_, index) => `value ->> ${index + 1}`);
  await sql.all(
    `UPDATE jobs SET (${names.join(', ')}) = (${values.join(', ')}) FROM json_each(?) WHERE jobs.key = value ->> 0`,
    [JSON.stringify(rows.map((row) => Object.values(row)))],
  );
}

/** Runs after every migration and restore, so that a better rule never leaves old rows behind. */
export async function rebuildDerived(sql: SqlDriver, onProgress?: OnProgress) {
  await sql.exec(DERIVED_TABLES.map((table) => `DELETE FROM ${table}`).join('; '));
  const lastKey = await selectNumber(sql, 'SELECT coalesce(max(key), -1) FROM jobs');
  await indexAllNames(sql);
  await inStretches(sql, {
    lastKey,
    length: SEGMENT,
    read: (first) => selectStoredFacts(sql, IN_RANGE, first, first + SEGMENT),
    async write(ahead, jobs, first) {
      await indexSegment(ahead, first / SEGMENT, jobs, lastKey);
      // These seldom write, so their work is done while SQLite stores the sieve.
      await storeDerivedColumns(ahead, jobs);
      await storePaymentKinds(ahead, jobs);
      await countHabits(ahead, jobs, 1);
      onProgress?.(Math.min(1, (first + SEGMENT) / (lastKey + 1)));
    },
  });
  for (let first = 0; first <= lastKey; first += SEGMENT) {
    const unsettled = await selectStates(sql, `${IN_RANGE} AND ${UNSETTLED}`, first, first + SEGMENT);
    if (unsettled.length > 0) await storeReminders(sql, unsettled.flatMap(scheduleOf));
  }
}
