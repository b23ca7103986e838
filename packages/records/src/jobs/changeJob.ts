import { deviceHasLeft, type JobEvent } from '@parchi/rules';

import { writing } from '../database/operation';
import { insertRows, type Session, updateRow } from '../database/session';
import { staleColumns } from '../derived';
import { recountHabits } from '../habits';
import { reindex } from '../search/searchIndex';

import { reschedule } from './jobReminders';
import { type JobState, selectStates } from './jobState';
import { eraseLock } from './locks';
import { storePaymentKinds } from './paymentKinds';
import { missingJob } from './selectJob';

export const logEventsOf = (session: Session, events: (readonly [job: number, event: JobEvent])[]) =>
  insertRows(
    session,
    'job_events',
    events.map(([job, { kind, ...detail }]) => ({
      id: session.newId(),
      job,
      at: session.now,
      kind,
      detail: JSON.stringify(detail),
    })),
  );

type Outcome = Promise<'unchanged' | void>;

export const logEvents = (session: Session, job: number, events: JobEvent[]) =>
  logEventsOf(
    session,
    events.map((event) => [job, event]),
  );

/** Every change to a saved job passes here, so that its time, its derived data and its lock always follow. */
export async function changeJob(session: Session, jobId: string, change: (job: JobState) => Outcome) {
  const read = async () => (await selectStates(session, 'jobs.id = ?', jobId))[0];
  const was = await read();
  if (!was) throw missingJob();
  if ((await change(was)) === 'unchanged') return;
  const job = await read();
  if (job) {
    await updateRow(session, 'jobs', job.key, { updatedAt: session.now, ...staleColumns(job) });
    await storePaymentKinds(session, [job]);
    await reindex(session, was, job);
  }
  await recountHabits(session, was, job);
  await reschedule(session, [was], job ? [job] : []);
  if (job ? job.hasLock && deviceHasLeft(job) : was.hasLock) await eraseLock(session, was.key);
}

/** An operation that is one change to one job. */
export const changingJob = <Input extends { jobId: string }>(
  change: (session: Session, job: JobState, input: Input) => Outcome,
) => writing((session, input: Input) => changeJob(session, input.jobId, (job) => change(session, job, input)));
