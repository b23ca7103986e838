import { type JobAmounts, amountDue, type JobEvent, type Status } from '@parchi/rules';

import { writing } from '../database/operation';
import { firstRow, insertRows, type Session, updateRow } from '../database/session';

import { type KeyedSummary, missingJob, PAID, selectSummaries } from './selectJob';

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

export const owingMark = (amounts: JobAmounts) => Number(amountDue(amounts) > 0);

/** Every change to a saved job passes here, so that its time and its place among the dues always follow. */
export const changingJob = <Input extends { jobId: string }>(
  change: (session: Session, job: KeyedSummary, input: Input) => Promise<'unchanged' | void>,
) =>
  writing(async (session, input: Input) => {
    const [job] = await selectSummaries(session, 'jobs WHERE id = ?', [input.jobId]);
    if (!job) throw missingJob();
    if ((await change(session, job, input)) === 'unchanged') return;
    const amounts = await firstRow<JobAmounts & { owing: number }>(
      session,
      `UPDATE jobs SET updatedAt = ? WHERE key = ? RETURNING status, estimatedCost, owing, ${PAID} AS paid`,
      [session.now, job.key],
    );
    if (amounts && amounts.owing !== owingMark(amounts))
      await updateRow(session, 'jobs', job.key, { owing: owingMark(amounts) });
  });
