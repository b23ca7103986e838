import { type Intake, repairKey } from '@parchi/rules';

import { insertRows, type Session } from '../database/session';
import { dropDraft } from '../drafts';
import { countHabits } from '../habits';
import { setJobPhotos } from '../photoFiles';
import { indexForSearch } from '../search/searchIndex';

export const intakeColumns = (intake: Intake) => ({
  customerName: intake.name,
  messagePhone: intake.messagePhone,
  brand: intake.brand,
  model: intake.model,
  imei: intake.imei,
  problem: intake.problem,
  repairKey: repairKey(intake),
});

/** Writes all that hangs on a job's row, for a new intake and a corrected one alike. */
export async function storeIntakeParts(
  session: Session,
  { key, jobNumber }: { key: number; jobNumber: string },
  intake: Intake,
) {
  await session.all('DELETE FROM checklist_entries WHERE job = ?', [key]);
  await insertRows(
    session,
    'checklist_entries',
    intake.checklist.map(({ state, note }, position) => ({ job: key, position, state, note })),
  );
  await setJobPhotos(session, key, intake.photos);
  await indexForSearch(session, key, jobNumber, intake);
  await countHabits(session, intake, 1);
  await dropDraft(session, intake.jobId);
}
