import type { JobEvent } from '@parchi/rules';

import { writing } from '../database/operation';
import { insertRows, type Session, updateRow } from '../database/session';
import { selectJobFacts, storeDerivedColumns } from '../derived';

import { reschedule, selectSchedule } from './jobReminders';
import { eraseLockOnceLeft } from './locks';
import { type KeyedSummary, missingJob, selectSummaries } from './selectJob';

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

/** Every change to a saved job passes here, so that its time, its derived columns, reminders and lock always follow. */
export async function changeJob(session: Session, jobId: string, change: (job: KeyedSummary) => Outcome) {
  const [job] = await selectSummaries(session, 'jobs WHERE id = ?', [jobId]);
  if (!job) throw missingJob();
  const reminders = await selectSchedule(session, job.key, job.key);
  if ((await change(job)) === 'unchanged') return;
  await updateRow(session, 'jobs', job.key, { updatedAt: session.now });
  await storeDerivedColumns(session, await selectJobFacts(session, job.key, job.key));
  await reschedule(session, reminders, await selectSchedule(session, job.key, job.key));
  await eraseLockOnceLeft(session, job.key);
}

/** An operation that is one change to one job. */
export const changingJob = <Input extends { jobId: string }>(
  change: (session: Session, job: KeyedSummary, input: Input) => Outcome,
) => writing((session, input: Input) => changeJob(session, input.jobId, (job) => change(session, job, input)));
