import { correctionsTo, type Intake, recipientOf } from '@parchi/rules';

import { updateRow } from '../database/session';
import { dropDraft } from '../drafts';
import { releasePhotos } from '../photoFiles';
import { addName } from '../search/nameIndex';

import { changingJob, logEvents } from './changeJob';
import { moveIntakeDay } from './intakeDay';
import { formKeyFor } from './intakeForm';
import { intakeColumns, storeIntakeParts } from './intakeParts';
import { customerFor, followJobs, leaveCustomer, releaseName } from './jobCustomer';
import { blotOutLock } from './lockInProblem';
import { replaceLock } from './locks';
import { selectJob } from './selectJob';

/** Corrects an intake, apart from its amounts. A changed phone moves only this job. */
export const correctIntake = changingJob(async (session, job, intake: Intake) => {
  const { key } = job;
  const was = await selectJob(session, intake.jobId);
  const { key: customer, name: ownName } = await customerFor(session, intake.phone, intake.name);
  // A message that went to another number told this customer nothing.
  const told = Number(was.told && recipientOf(was) === recipientOf(intake));
  const form = await formKeyFor(session, was.terms, intake);
  await updateRow(session, 'jobs', key, { customer, form, told, ...intakeColumns(intake, 'correction') });
  await session.all('DELETE FROM checklist_entries WHERE job = ?', [key]);
  await releasePhotos(session, key);
  await storeIntakeParts(session, key, intake);
  await replaceLock(session, key, intake.lock);
  await moveIntakeDay(session, key, was, intake.takenInOn);
  await logEvents(session, key, correctionsTo(was, intake));
  await blotOutLock(session, key, was.problem, intake.problem);

  if (was.phone === intake.phone) return releaseName(session, customer, was.customerName, intake.name);
  await followJobs(session, customer, 1);
  await addName(session, customer, intake.name, ownName);
  await leaveCustomer(session, (await customerFor(session, was.phone, was.customerName)).key, was.customerName);
  // A number that was only ever a typing mistake must not be suggested again.
  await session.all('DELETE FROM customers WHERE phone = ? AND jobCount = 0', [was.phone]);
});

export const deleteJob = changingJob<{ jobId: string }>(async (session, job) => {
  await releasePhotos(session, job.key);
  await dropDraft(session, job.id);
  const deleted = await session.all<{ customer: number }>('DELETE FROM jobs WHERE key = ? RETURNING customer', [
    job.key,
  ]);
  for (const { customer } of deleted) await leaveCustomer(session, customer, job.customerName);
});
