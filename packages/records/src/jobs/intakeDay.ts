import { type Instant, type Job, lastMidnight, Refusal, t } from '@parchi/rules';

import { type Session, updateRow } from '../database/session';

/** A job moved off paper dates from its day of intake, and any other from when it was entered. */
export function creationTime(takenInOn: Instant | null, enteredAt: Instant) {
  if (takenInOn === null || takenInOn === lastMidnight(enteredAt)) return enteredAt;
  if (takenInOn > enteredAt)
    throw new Refusal(t('The day of intake cannot be after the day that the job was entered.'));
  return takenInOn;
}

/** The advance that was taken with the device moves too. */
export async function moveIntakeDay(session: Session, key: number, was: Job, takenInOn: Instant | null) {
  if (takenInOn === was.takenInOn) return;
  const createdAt = creationTime(takenInOn, was.enteredAt);
  await updateRow(session, 'jobs', key, { createdAt });
  await session.all('UPDATE payments SET paidAt = ? WHERE job = ? AND paidAt = ?', [createdAt, key, was.createdAt]);
}
