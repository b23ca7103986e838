import {
  daysAfter,
  type Instant,
  isUnfinished,
  type JobFilter,
  lastMidnight,
  OPEN_STATUSES,
  type Status,
  UNCOLLECTED_AFTER_DAYS,
} from '@parchi/rules';

import type { SqlValue } from '../database/driver';
import { marks } from '../database/session';

interface Selection {
  /** The jobs table, with the index that keeps a large shop from being read whole. */
  table: string;
  condition: string;
  params: SqlValue[];
}

const STATUS_SINCE = `(SELECT at FROM job_events WHERE job = jobs.key AND kind = 'status' ORDER BY key DESC LIMIT 1)`;

const select = (index: string, condition: string, ...params: SqlValue[]): Selection => ({
  table: `jobs INDEXED BY ${index}`,
  condition,
  params,
});

const amongStatuses = (statuses: Status[], condition = 'true', ...params: SqlValue[]) =>
  select('jobs_by_status', `status IN (${marks(statuses.length)}) AND ${condition}`, ...statuses, ...params);

/** The dashboard counts and the list shows by this one definition, so a tile opens exactly what it counts. */
export function selectionOf(filter: JobFilter, now: Instant): Selection {
  const today = lastMidnight(now);
  switch (filter) {
    case 'all':
      return { table: 'jobs', condition: 'true', params: [] };
    case 'open':
      return amongStatuses(OPEN_STATUSES);
    case 'today':
      return select('jobs_by_time', 'jobs.createdAt >= ? AND jobs.createdAt < ?', today, daysAfter(today, 1));
    case 'late':
      return amongStatuses(OPEN_STATUSES.filter(isUnfinished), 'promisedDay < ?', today);
    case 'dues':
      return select('jobs_owing', 'owing');
    case 'uncollected':
      return amongStatuses(['ready'], `${STATUS_SINCE} < ?`, daysAfter(today, 1 - UNCOLLECTED_AFTER_DAYS));
    case 'not_returned':
      return select('jobs_not_returned', `status = 'cancelled' AND returnedAt IS NULL`);
    default:
      return amongStatuses([filter]);
  }
}
