import { foldText, type Intake, repairKey } from '@parchi/rules';

import { followLatestJob } from '../customers';
import { insertRows, type Session } from '../database/session';
import { dropDraft } from '../drafts';
import { countHabits } from '../habits';
import { setJobPhotos } from '../photoFiles';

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
  { key, jobNumber, customer }: { key: number; jobNumber: string; customer: number },
  intake: Intake,
) {
  await session.all('DELETE FROM checklist_entries WHERE job = ?', [key]);
  await insertRows(
    session,
    'checklist_entries',
    intake.checklist.map(({ state, note }, position) => ({ job: key, position, state, note })),
  );
  await setJobPhotos(session, key, intake.photos);

  // Folded text has no line break, so no query can match across two fields.
  const fields = [intake.name, jobNumber, intake.phone, intake.messagePhone].filter((field) => field !== null);
  const head = `${fields.map(foldText).join('\n')}\n`;
  await session.all('INSERT OR REPLACE INTO job_search (job, imeiAt, text) VALUES (?, length(?) + 1, ?)', [
    key,
    head,
    head + foldText(intake.imei ?? ''),
  ]);

  await followLatestJob(session, customer);
  await countHabits(session, intake, 1);
  await dropDraft(session, intake.jobId);
}
