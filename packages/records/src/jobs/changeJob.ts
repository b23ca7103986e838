import { type Account, amountDue, type JobEvent, type Status } from '@parchi/rules';

import { writing } from '../database/operation';
import { insertRows, type Session, updateRow } from '../database/session';

import { type KeyedSummary, missingJob, readSummaries } from './readJob';

type Event = JobEvent | { kind: 'status'; from: Status | null; to: Status };

export const logEvents = (session: Session, job: number, events: Event[]) =>
  insertRows(
    session,
    'job_events',
    events.map(({ kind, ...detail }) => ({
      id: session.newId(),
      job,
      at: session.now,
      kind,
      detail: JSON.stringify(detail),
    })),
  );

export const owingMark = (account: Account) => Number(amountDue(account) > 0);

async function findSummary(session: Session, jobId: string) {
  const [job] = await readSummaries(session, 'jobs WHERE id = ?', [jobId]);
  return job;
}

/** Every change to a saved job passes here, so that its time and its place among the dues always follow. */
export const changingJob = <Input extends { jobId: string }>(
  change: (session: Session, job: KeyedSummary, input: Input) => Promise<void>,
) =>
  writing(async (session, input: Input) => {
    const job = await findSummary(session, input.jobId);
    if (!job) throw missingJob();
    await change(session, job, input);
    const changed = await findSummary(session, input.jobId);
    if (changed) await updateRow(session, 'jobs', job.key, { updatedAt: session.now, owing: owingMark(changed) });
  });
