import { inState, listFaults } from '../checklist/summary';
import { dateIn, lastMidnight } from '../dates';
import { formatMoney } from '../input/money';
import { problemIn } from '../intake/problems';
import { findingOf } from '../job/approval';
import { amountToCollect, balanceOf, formatBalance } from '../job/balance';
import { deviceName } from '../job/device';
import { deviceHasLeft } from '../job/status';
import { warrantyEnd } from '../job/warranty';
import type { Device, Instant, JobAmounts, PrintedJob, Shop } from '../model';
import { isUnfinished } from '../register/days';
import { listItems } from '../register/leftItems';

import { daysInStatus } from './offer';
import type { Facts } from './template';
import type { Wording } from './wording/parts';

/** All of a job that a message can see. */
export type MessageSubject = JobAmounts &
  Device &
  Pick<
    PrintedJob,
    | 'jobNumber'
    | 'customerName'
    | 'customerLanguage'
    | 'problem'
    | 'checklist'
    | 'leftItems'
    | 'promisedDay'
    | 'deliveredAt'
    | 'returnedAt'
    | 'warrantyDays'
    | 'warrantyOf'
    | 'log'
  >;
export type Sender = Pick<Shop, 'name' | 'phone' | 'upiId' | 'language' | 'templates'>;

/** "None" would vouch for items that nobody tested. */
const faultsIn = ({ checklist }: MessageSubject, { locale, words }: Wording) =>
  listFaults(checklist, locale) || (inState(checklist, 'unchecked').length === 0 ? words.noFaults : null);

/** A day that has passed promises nothing, and neither does one for work that is done. */
const dayStillPromised = ({ promisedDay, status }: MessageSubject, now: Instant) =>
  isUnfinished(status) && promisedDay !== null && promisedDay >= lastMidnight(now) ? promisedDay : null;

export function factsOf(job: MessageSubject, shop: Sender, wording: Wording, now: Instant): Facts {
  const { locale, words } = wording;
  const date = (day: Instant | null) => (day === null ? null : dateIn(day, locale));
  const waited = daysInStatus(job, now);
  // A brand alone would read "your Apple is ready".
  const device = deviceName({ brand: job.brand, model: job.model || words.device });
  return {
    customerName: job.customerName,
    jobNumber: job.jobNumber,
    device,
    balance: balanceOf(job).state === 'pending' ? null : formatBalance(job, { pending: '', refund: words.refund }),
    problem: problemIn(job.problem, locale),
    estimate: job.estimatedCost === null ? words.noEstimate : formatMoney(job.estimatedCost),
    paid: job.paid > 0 ? formatMoney(job.paid) : null,
    faults: faultsIn(job, wording),
    leftItems: listItems(job.leftItems, locale),
    finding: findingOf(job),
    promisedDay: date(dayStillPromised(job, now)),
    waited: waited > 0 ? words.days(waited) : null,
    toCollect: deviceHasLeft(job) ? null : device,
    warrantyEnd: date(warrantyEnd(job)),
    warrantyOf: job.warrantyOf,
    upiId: amountToCollect(job) > 0 ? shop.upiId : null,
    shopName: shop.name,
    shopPhone: shop.phone,
  };
}
