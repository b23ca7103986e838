import { correctionsTo, type Intake, jobFieldsOf, recipientOf } from '@parchi/rules';

import { updateRow } from '../database/session';
import { selectJobFacts } from '../derived';
import { dropDraft } from '../drafts';
import { countHabits } from '../habits';
import { setJobPhotos } from '../photoFiles';
import { addName } from '../search/nameIndex';

import { changingJob, logEvents } from './changeJob';
import { moveIntakeDay } from './intakeDay';
import { formKeyFor } from './intakeForm';
import { intakeColumns, storeIntakeParts } from './intakeParts';
import { customerKeyFor, followJobs, leaveCustomer, releaseName } from './jobCustomer';
import { blotOutLock } from './lockInProblem';
import { eraseLock, replaceLock } from './locks';
import { selectJob } from './selectJob';

/** Corrects an intake, apart from its amounts. A changed phone moves only this job. */
export const correctIntake = changingJob(async (session, job, intake: Intake) => {
  const { key } = job;
  const was = await selectJob(session, intake.jobId);
  const customer = await customerKeyFor(session, intake.phone, intake.name);
  // A message that went to another number told this customer nothing.
  const told = Number(was.told && recipientOf(was) === recipientOf(intake));
  const form = await formKeyFor(session, was.terms, intake);
  await updateRow(session, 'jobs', key, { customer, form, told, ...intakeColumns(intake, 'correction') });
  await countHabits(session, [was], -1);
  await storeIntakeParts(
    session,
    { ...jobFieldsOf(intake), key, jobNumber: job.jobNumber, status: job.status, paid: job.paid },
    intake,
  );
  await replaceLock(session, key, intake.lock);
  await moveIntakeDay(session, key, was, intake.takenInOn);
  await logEvents(session, key, correctionsTo(was, intake));
  await blotOutLock(session, key, was.problem, intake.problem);

  if (was.phone === intake.phone) return releaseName(session, customer, was.customerName, intake.name);
  await followJobs(session, customer, 1);
  await addName(session, customer, intake.name);
  await leaveCustomer(session, await customerKeyFor(session, was.phone, was.customerName), was.customerName);
  // A number that was only ever a typing mistake must not be suggested again.
  await session.all('DELETE FROM customers WHERE phone = ? AND jobCount = 0', [was.phone]);
});

export const deleteJob = changingJob<{ jobId: string }>(async (session, job) => {
  await setJobPhotos(session, job.key, []);
  await countHabits(session, await selectJobFacts(session, job.key, job.key), -1);
  await dropDraft(session, job.id);
  await eraseLock(session, job.key);
  const deleted = await session.all<{ customer: number }>('DELETE FROM jobs WHERE key = ? RETURNING customer', [
    job.key,
  ]);
  for (const { customer } of deleted) await leaveCustomer(session, customer, job.customerName);
});
