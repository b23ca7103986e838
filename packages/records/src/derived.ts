// All that can be worked out from the jobs again: search text, habits, repair keys, kinds of payment, marks and reminders.
import { amountDue, type JobAmounts, type JobFields, repairKey } from '@parchi/rules';

import type { Columns } from './database/session';

/** The tables that a rebuild fills from nothing. */
export const DERIVED_TABLES = ['job_search', 'search_sieve', 'customer_names', 'present_names', 'habits', 'reminders'];

type ColumnFacts = JobAmounts & Pick<JobFields, 'brand' | 'model' | 'problem'>;
export type DerivedColumns = ReturnType<typeof derivedColumns>;

/** The derived columns of the jobs table. */
export const derivedColumns = (job: ColumnFacts) => ({
  repairKey: repairKey(job),
  owing: Number(amountDue(job) > 0),
});

/** Only those that differ from what is stored, since writing a column also moves its indexes. Null if none does. */
export function staleColumns(job: ColumnFacts & DerivedColumns): Columns | null {
  const stale = Object.entries(derivedColumns(job)).filter(
    ([name, value]) => job[name as keyof DerivedColumns] !== value,
  );
  return stale.length > 0 ? Object.fromEntries(stale) : null;
}
