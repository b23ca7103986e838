import { COLUMN_FIELDS, type Intake, type IntakeValues } from '@parchi/rules';

import { type Columns, insertRows, type Session } from '../database/session';
import { dropDraft } from '../drafts';
import { addPhotos } from '../photoFiles';

import { storeWrittenPhones } from './reach';

/** The columns of the jobs table that an intake fills. */
export const intakeColumns = (values: Partial<IntakeValues>, as: 'new' | 'correction') =>
  Object.fromEntries(
    COLUMN_FIELDS.filter(
      ({ name, table, newJobOnly }) => name in values && !table && (as === 'new' || !newJobOnly),
    ).map(({ name, column, parseStored }) => [column, parseStored ? JSON.stringify(values[name]) : values[name]]),
  ) as Columns;

/** Writes the rows that hang on a job, for a new intake and a corrected one alike. */
export async function storeIntakeParts(session: Session, job: number, intake: Intake) {
  await insertRows(
    session,
    'checklist_entries',
    intake.checklist.map(({ state, note }, position) => ({ job, position, state, note })),
  );
  await storeWrittenPhones(session, job, intake);
  await addPhotos(session, job, intake.photos);
  await dropDraft(session, intake.jobId);
}
