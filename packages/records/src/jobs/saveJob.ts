import {
  assertPaise,
  type Entitlement,
  formatJobNumber,
  FREE_JOB_LIMIT,
  type Intake,
  jobFieldsOf,
  jobsLeft,
  Refusal,
  type Shop,
  t,
} from '@parchi/rules';

import { writing } from '../database/operation';
import { insertRows, onlyRow, updateRow } from '../database/session';
import { derivedColumns } from '../derived';
import { countHabits } from '../habits';
import { ENTITLEMENT } from '../premium/entitlement';
import { addName } from '../search/nameIndex';
import { indexForSearch } from '../search/searchIndex';
import { SHOP_KEY } from '../shop';

import { logEvents } from './changeJob';
import { creationTime } from './intakeDay';
import { formKeyFor } from './intakeForm';
import { intakeColumns, storeIntakeParts } from './intakeParts';
import { customerFor, followJobs } from './jobCustomer';
import { reschedule } from './jobReminders';
import { addLock } from './locks';

/** Takes a device in. Saving the same intake again changes nothing. */
export const saveJob = writing(async (session, intake: Intake) => {
  const { now } = session;
  const shop = await onlyRow<Entitlement & Pick<Shop, 'nextJobSeq' | 'jobPrefix' | 'terms'> & { isSaved: number }>(
    session,
    `SELECT ${ENTITLEMENT}, nextJobSeq, jobPrefix, terms, EXISTS (SELECT 1 FROM jobs WHERE id = ?) AS isSaved
     FROM entitlement, shop`,
    [intake.jobId],
  );
  if (shop.isSaved) return;
  const key = shop.nextJobSeq;
  if (jobsLeft(shop, key, now) === 0) {
    throw new Refusal(t('All {limit} free job cards are used.', { limit: FREE_JOB_LIMIT }), { code: 'free_limit' });
  }
  await updateRow(session, 'shop', SHOP_KEY, { nextJobSeq: key + 1 });

  const createdAt = creationTime(intake.takenInOn, now);
  const paid = assertPaise(intake.advance ?? 0);
  const [status, jobNumber] = ['received' as const, formatJobNumber(shop.jobPrefix, key)];
  const facts = { ...jobFieldsOf(intake), key, jobNumber, status, paid };
  const { key: customer, name: ownName } = await customerFor(session, intake.phone, intake.name);
  await insertRows(session, 'jobs', [
    {
      key,
      id: intake.jobId,
      jobNumber,
      customer,
      form: await formKeyFor(session, shop.terms, intake),
      status,
      createdAt,
      updatedAt: now,
      ...intakeColumns(intake, 'new'),
      ...derivedColumns(facts),
    },
  ]);
  await storeIntakeParts(session, key, intake);
  await indexForSearch(session, [facts]);
  await countHabits(session, [facts], 1);
  await addLock(session, key, intake.lock);
  await reschedule(session, [], [{ ...facts, told: false, approvalAskedAt: null, returnedAt: null, log: [] }]);
  await followJobs(session, customer, 1);
  await addName(session, customer, intake.name, ownName);
  if (paid > 0) {
    const advance = { amount: paid, method: intake.advanceMethod, kind: 'advance', paidAt: createdAt, note: '' };
    await insertRows(session, 'payments', [{ id: session.newId(), job: key, ...advance }]);
  }
  await logEvents(session, key, [
    { kind: 'status', from: null, to: status },
    ...(createdAt === now ? [] : [{ kind: 'backdated' as const, day: createdAt }]),
  ]);
});
