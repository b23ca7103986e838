import type { JobAmounts, JobFields, JobSummary, PaymentFacts, ReminderFacts } from '@parchi/rules';

import type { SqlDriver, SqlValue } from '../database/driver';
import { jsonObjectOf, namedRows } from '../database/jsonRows';
import type { DerivedColumns } from '../derived';

import { FIELD_VALUES, HAS_LOCK, PAID, parseFields, partsIn, SUMMARY } from './jobSql';

/** A job's facts, with what was last derived from them. Its payments are in the order of entry. */
export type StoredFacts = JobFields &
  JobAmounts &
  DerivedColumns & { key: number; jobNumber: string; payments: (PaymentFacts & { key: number })[] };

/** All that a change to a job goes by. */
export type JobState = StoredFacts & JobSummary & ReminderFacts & { hasLock: boolean; paymentIds: string[] };

const FACTS = {
  ...Object.fromEntries(['key', 'jobNumber', 'status', 'repairKey', 'owing'].map((name) => [name, `jobs.${name}`])),
  ...FIELD_VALUES,
  paid: PAID,
  payments: partsIn('payments', jsonObjectOf(['key', 'amount', 'kind', 'whileReceived']), 'key'),
};

const STATE = {
  ...FACTS,
  ...SUMMARY,
  hasLock: HAS_LOCK,
  paymentIds: partsIn('payments', 'id', 'key'),
  log: `(SELECT json_group_array(${jsonObjectOf(['kind', 'at', 'about'])} ORDER BY latest) FROM (
    SELECT kind, at, detail ->> 'about' AS about, max(key) AS latest FROM job_events
    WHERE job = jobs.key AND kind IN ('status', 'message', 'call') GROUP BY kind, about))`,
};

export const IN_RANGE = 'jobs.key >= ? AND jobs.key < ?';

const selecting =
  <Row>(values: Record<string, string>) =>
  async (sql: SqlDriver, condition: string, ...params: SqlValue[]) =>
    (
      await namedRows<Row>(sql, values, `jobs JOIN customers ON customers.key = customer WHERE ${condition}`, params)
    ).map(parseFields);

/** For a whole shop, where each value that is left out saves time. */
export const selectingFacts = <Name extends keyof StoredFacts>(names: Name[]) =>
  selecting<Pick<StoredFacts, Name>>(
    Object.fromEntries(Object.entries(FACTS).filter(([name]) => names.includes(name as Name))),
  );

export const selectStates = selecting<JobState>(STATE);
