import type { JobEvent } from '@parchi/rules';

import { writing } from '../database/operation';
import { insertRows, type Session, updateRow } from '../database/session';
import { selectJobFacts, storeDerivedColumns } from '../derived';

import { type KeyedSummary, missingJob, selectSummaries } from './selectJob';

export const logEvents = (session: Session, job: number, events: JobEvent[]) =>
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

/** Every change to a saved job passes here, so that its time and its derived columns always follow. */
export const changingJob = <Input extends { jobId: string }>(
  change: (session: Session, job: KeyedSummary, input: Input) => Promise<'unchanged' | void>,
) =>
  writing(async (session, input: Input) => {
    const [job] = await selectSummaries(session, 'jobs WHERE id = ?', [input.jobId]);
    if (!job) throw missingJob();
    if ((await change(session, job, input)) === 'unchanged') return;
    await updateRow(session, 'jobs', job.key, { updatedAt: session.now });
    await storeDerivedColumns(session, await selectJobFacts(session, job.key, job.key));
  });
