import { COLUMN_FIELDS, type Intake, type IntakeValues } from '@parchi/rules';

import { type Columns, insertRows, type Session } from '../database/session';
import type { JobFacts } from '../derived';
import { dropDraft } from '../drafts';
import { countHabits } from '../habits';
import { setJobPhotos } from '../photoFiles';
import { indexForSearch } from '../search/searchIndex';

import { storeWrittenPhones } from './reach';

/** The columns of the jobs table that an intake fills. */
export const intakeColumns = (values: Partial<IntakeValues>, as: 'new' | 'correction') =>
  Object.fromEntries(
    COLUMN_FIELDS.filter(
      ({ name, table, newJobOnly }) => name in values && !table && (as === 'new' || !newJobOnly),
    ).map(({ name, column, isJson }) => [column, isJson ? JSON.stringify(values[name]) : values[name]]),
  ) as Columns;

/** Writes all that hangs on a job's row, for a new intake and a corrected one alike. */
export async function storeIntakeParts(session: Session, job: JobFacts, intake: Intake) {
  await session.all('DELETE FROM checklist_entries WHERE job = ?', [job.key]);
  await insertRows(
    session,
    'checklist_entries',
    intake.checklist.map(({ state, note }, position) => ({ job: job.key, position, state, note })),
  );
  await storeWrittenPhones(session, job.key, intake);
  await setJobPhotos(session, job.key, intake.photos);
  await indexForSearch(session, [job]);
  await countHabits(session, [job], 1);
  await dropDraft(session, intake.jobId);
}
