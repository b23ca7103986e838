// How a job's customer is reached: the form of their number, their language and their channel.
import type { Intake, Job } from '@parchi/rules';

import { writing } from '../database/operation';
import { firstRow, type Session, updateRow } from '../database/session';

import { missingJob } from './selectJob';

/** A number typed as bare digits leaves what is known of it. */
export async function storeWrittenPhones(session: Session, job: number, intake: Intake) {
  if (intake.messagePhone) {
    await updateRow(session, 'jobs', job, { writtenMessagePhone: intake.writtenMessagePhone ?? null });
  }
  if (intake.writtenPhone) {
    await session.all('UPDATE customers SET writtenPhone = ? WHERE phone = ?', [intake.writtenPhone, intake.phone]);
  }
}

export type Reach = Partial<Pick<Job, 'customerLanguage' | 'noWhatsApp'>>;

/** Holds for every job of this job's customer. */
export const setReach = writing(async (session, { jobId, customerLanguage, noWhatsApp }: Reach & { jobId: string }) => {
  const changed = await firstRow(
    session,
    `UPDATE customers SET customerLanguage = coalesce(?, customerLanguage), noWhatsApp = coalesce(?, noWhatsApp)
     WHERE key = (SELECT customer FROM jobs WHERE id = ?) RETURNING key`,
    [customerLanguage ?? null, noWhatsApp === undefined ? null : Number(noWhatsApp), jobId],
  );
  if (!changed) throw missingJob();
});
