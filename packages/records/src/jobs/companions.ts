import { callsFor, type Job, type MessageKind, OPEN_STATUSES, type Status, STATUSES } from '@parchi/rules';

import { reading } from '../database/operation';

import { selectJob } from './selectJob';

/** More would not be read on a phone, and a dealer may have hundreds. */
const MAX_COMPANIONS = 19;
const RECENT_JOBS = 40;

const among = (statuses: Status[]) => `status IN (${statuses.map((status) => `'${status}'`).join(', ')})`;

/** Narrows the jobs that are worth loading whole. The rule has the last word. */
const CANDIDATES = {
  ...Object.fromEntries(STATUSES.map((status) => [status, `${among([status])} AND NOT told`])),
  estimate: `${among(OPEN_STATUSES)} AND estimatedCost IS NOT NULL`,
  approval: `${among(OPEN_STATUSES)} AND estimatedCost > 0`,
  late: `${among(OPEN_STATUSES)} AND promisedDay IS NOT NULL`,
  collect: `${among(['ready', 'cancelled'])} AND returnedAt IS NULL`,
  payment: `${among(['delivered'])} AND owing`,
} as Record<MessageKind, string>;

/** The other jobs that could share a job's message. A relative on the same number gets a message of their own. */
export const getCompanions = reading(async (session, { jobId, kind }: { jobId: string; kind: MessageKind }) => {
  const rows = await session.all<{ id: string }>(
    `SELECT id FROM (SELECT key AS lead, customer AS owner, customerName AS name, messagePhone AS second FROM jobs WHERE id = ?)
     CROSS JOIN jobs ON key IN (
       SELECT key FROM jobs WHERE customer = owner AND (owing OR status NOT IN ('delivered', 'cancelled'))
       UNION ALL SELECT key FROM (SELECT key FROM jobs WHERE customer = owner ORDER BY key DESC LIMIT ${RECENT_JOBS}))
     WHERE key != lead AND customerName = name COLLATE NOCASE AND messagePhone IS second AND ${CANDIDATES[kind]}
     ORDER BY key LIMIT ${MAX_COMPANIONS}`,
    [jobId],
  );
  const jobs: Job[] = [];
  for (const { id } of rows) jobs.push(await selectJob(session, id));
  return jobs.filter((job) => callsFor(job, kind, session.now));
});
