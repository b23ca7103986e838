import { fieldCorrections, type IntakeValues } from '@parchi/rules';

import { updateRow } from '../database/session';

import { changingJob, logEvents } from './changeJob';
import { intakeColumns } from './intakeParts';

type Amendment = Partial<Pick<IntakeValues, 'promisedDay' | 'privateNote'>>;

/** Changes what the job's own screen can change, with no visit to Edit intake. */
export const amendJob = changingJob(async (session, job, { changes }: { jobId: string; changes: Amendment }) => {
  await updateRow(session, 'jobs', job.key, intakeColumns(changes, 'correction'));
  await logEvents(session, job.key, fieldCorrections(job, changes));
});
