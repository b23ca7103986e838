import {
  assertPaise,
  formatJobNumber,
  FREE_JOB_LIMIT,
  type Intake,
  jobFieldsOf,
  jobsLeft,
  Refusal,
  t,
} from '@parchi/rules';

import { writing } from '../database/operation';
import { firstRow, insertRows, updateRow } from '../database/session';
import { derivedColumns } from '../derived';
import { selectEntitlement } from '../premium/entitlement';
import { addName } from '../search/nameIndex';
import { requireShop, SHOP_KEY } from '../shop';

import { logEvents } from './changeJob';
import { creationTime } from './intakeDay';
import { formKeyFor } from './intakeForm';
import { intakeColumns, storeIntakeParts } from './intakeParts';
import { customerKeyFor, followJobs } from './jobCustomer';
import { reschedule, scheduleOf } from './jobReminders';
import { addLock } from './locks';

/** Takes a device in. Saving the same intake again changes nothing. */
export const saveJob = writing(async (session, intake: Intake) => {
  if (await firstRow(session, 'SELECT 1 FROM jobs WHERE id = ?', [intake.jobId])) return;
  const { now } = session;
  const shop = await requireShop(session);
  const key = shop.nextJobSeq;
  if (jobsLeft(await selectEntitlement(session), key, now) === 0) {
    throw new Refusal(t('All {limit} free job cards are used.', { limit: FREE_JOB_LIMIT }), { code: 'free_limit' });
  }
  await updateRow(session, 'shop', SHOP_KEY, { nextJobSeq: key + 1 });

  const createdAt = creationTime(intake.takenInOn, now);
  const paid = assertPaise(intake.advance ?? 0);
  const [status, jobNumber] = ['received' as const, formatJobNumber(shop.jobPrefix, key)];
  const facts = { ...jobFieldsOf(intake), key, jobNumber, status, paid };
  const customer = await customerKeyFor(session, intake.phone, intake.name);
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
  await storeIntakeParts(session, facts, intake);
  await addLock(session, key, intake.lock);
  await reschedule(
    session,
    [],
    scheduleOf({ ...facts, told: false, approvalAskedAt: null, returnedAt: null, log: [] }),
  );
  await followJobs(session, customer, 1);
  await addName(session, customer, intake.name);
  if (paid > 0) {
    const advance = { amount: paid, method: intake.advanceMethod, kind: 'advance', paidAt: createdAt, note: '' };
    await insertRows(session, 'payments', [{ id: session.newId(), job: key, ...advance }]);
  }
  await logEvents(session, key, [
    { kind: 'status', from: null, to: status },
    ...(createdAt === now ? [] : [{ kind: 'backdated' as const, day: createdAt }]),
  ]);
});
