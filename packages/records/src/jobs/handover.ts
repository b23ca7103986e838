import { deviceHasLeft, type Direction, type NewPayment, type Paise, Refusal, t } from '@parchi/rules';

import { updateRow } from '../database/session';

import { changingJob, logEvents } from './changeJob';
import { storeEstimate } from './estimate';
import { isStored, storePayment } from './money';
import { moveJob } from './status';

interface Handover {
  jobId: string;
  /** The final price of a job that had none. */
  price?: Paise;
  /** What changes hands with the device. */
  money?: Pick<NewPayment, 'id' | 'amount' | 'method'> & { direction: Direction };
  collectedBy: string;
}

/** Delivers a job, or returns a cancelled job's device, together with its money. Doing it again changes nothing. */
export const handOver = changingJob(async (session, job, { price, money, collectedBy }: Handover) => {
  if (deviceHasLeft(job)) {
    if (money && !isStored(job, money)) throw new Refusal(t('This device was already handed over.'));
    return 'unchanged';
  }
  if (price !== undefined) await storeEstimate(session, job, price);
  if (money) await storePayment(session, job, { ...money, paidAt: session.now, note: '' });
  if (job.status !== 'cancelled') return moveJob(session, job, 'delivered', collectedBy);
  await updateRow(session, 'jobs', job.key, { returnedAt: session.now });
  await logEvents(session, job.key, [{ kind: 'returned', collectedBy }]);
});
