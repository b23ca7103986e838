import { fieldCorrections, type IntakeValues } from '@parchi/rules';

import { updateRow } from '../database/session';
import { selectJobFacts } from '../derived';
import { indexForSearch } from '../search/searchIndex';

import { changingJob, logEvents } from './changeJob';
import { intakeColumns } from './intakeParts';

export type Amendment = Partial<Pick<IntakeValues, 'promisedDay' | 'privateNote'>>;

/** Changes what the job's own screen can change, with no visit to Edit intake. */
export const amendJob = changingJob(async (session, { key }, { changes }: { jobId: string; changes: Amendment }) => {
  const [was] = await selectJobFacts(session, key, key);
  if (!was) return;
  await updateRow(session, 'jobs', key, intakeColumns(changes, 'correction'));
  await logEvents(session, key, fieldCorrections(was, changes));
  await indexForSearch(session, await selectJobFacts(session, key, key));
});
