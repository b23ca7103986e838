import { callsFor, type Job, type MessageKind, OPEN_STATUSES, type Status, STATUSES } from '@parchi/rules';

import { reading } from '../database/operation';

import { IS_OPEN } from './jobSql';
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

/** The customer's name, or one that they had before a correction or a merge. */
const isOwnName = (column: string) => `${column} COLLATE NOCASE IN (SELECT value FROM json_each(ownNames))`;

/** The other jobs that could share a job's message. A relative on the same number gets a message of their own. */
export const getCompanions = reading(async (session, { jobId, kind }: { jobId: string; kind: MessageKind }) => {
  const rows = await session.all<{ id: string }>(
    `SELECT id FROM (SELECT jobs.key AS lead, customer AS owner, customerName AS addressee, messagePhone AS second,
       json_insert(formerNames, '$[#]', name) AS ownNames
       FROM jobs JOIN customers ON customers.key = customer WHERE jobs.id = ?)
     CROSS JOIN jobs ON key IN (
       SELECT key FROM jobs WHERE customer = owner AND (owing OR ${IS_OPEN})
       UNION ALL SELECT key FROM (SELECT key FROM jobs WHERE customer = owner ORDER BY key DESC LIMIT ${RECENT_JOBS}))
     WHERE key != lead AND messagePhone IS second AND ${CANDIDATES[kind]}
       AND (customerName = addressee COLLATE NOCASE OR (${isOwnName('addressee')} AND ${isOwnName('customerName')}))
     ORDER BY key LIMIT ${MAX_COMPANIONS}`,
    [jobId],
  );
  const jobs: Job[] = [];
  for (const { id } of rows) jobs.push(await selectJob(session, id));
  return jobs.filter((job) => callsFor(job, kind, session.now));
});
