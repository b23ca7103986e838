import type { JobFields, JobSummary, PaymentFacts, ReminderFacts } from '@parchi/rules';

import type { SqlDriver, SqlValue } from '../database/driver';
import { jsonObjectOf, jsonRows } from '../database/jsonRows';

import { FIELD_VALUES, HAS_LOCK, PAID, partsIn, SUMMARY } from './jobSql';

/** All of a job that a change to it goes by, and that its derived data follows from. */
export interface JobState extends JobSummary, JobFields, Pick<ReminderFacts, 'log'> {
  key: number;
  repairKey: string | null;
  owing: number;
  hasLock: boolean;
  /** In the order in which they were entered. */
  payments: (PaymentFacts & { key: number; id: string })[];
}

/** A job that is settled and gone has no reminders, so its log is not read. */
const LATEST_EVENTS = `json(iif((status != 'delivered' AND returnedAt IS NULL) OR estimatedCost > ${PAID},
  (SELECT json_group_array(${jsonObjectOf(['kind', 'at', 'about'])} ORDER BY latest) FROM (
     SELECT kind, at, detail ->> 'about' AS about, max(key) AS latest FROM job_events
     WHERE job = jobs.key AND kind IN ('status', 'message', 'call') GROUP BY kind, about)), '[]'))`;

const STATE = jsonObjectOf(['repairKey', 'owing'], {
  ...SUMMARY,
  ...FIELD_VALUES,
  hasLock: HAS_LOCK,
  payments: partsIn('payments', jsonObjectOf(['key', 'id', 'amount', 'kind', 'whileReceived']), 'key'),
  log: LATEST_EVENTS,
});

export const selectStates = (sql: SqlDriver, condition: string, ...params: SqlValue[]) =>
  jsonRows<JobState>(sql, STATE, `jobs JOIN customers ON customers.key = customer WHERE ${condition}`, params);
