import { assertPaise, formatJobNumber, FREE_JOB_LIMIT, type Intake, jobsLeft, Refusal, type Shop } from '@parchi/rules';

import { customerKeyFor, followJobs } from '../customers';
import { writing } from '../database/operation';
import { firstRow, insertRows, type Session, updateRow } from '../database/session';
import { selectEntitlement } from '../premium/entitlement';
import { requireShop, SHOP_KEY } from '../shop';

import { logEvents, owingMark } from './changeJob';
import { intakeColumns, storeIntakeParts } from './intakeParts';

async function currentFormKey(session: Session, shop: Shop) {
  const form = [shop.terms, JSON.stringify(shop.checklistLabels)];
  const keyFrom = async (sql: string) => (await firstRow<{ key: number }>(session, sql, form))?.key;
  return (
    (await keyFrom('SELECT key FROM intake_forms WHERE terms = ? AND checklistLabels = ?')) ??
    (await keyFrom('INSERT INTO intake_forms (terms, checklistLabels) VALUES (?, ?) RETURNING key')) ??
    null
  );
}

/** Takes a device in. Saving the same intake again changes nothing. */
export const saveJob = writing(async (session, intake: Intake) => {
  if (await firstRow(session, 'SELECT 1 FROM jobs WHERE id = ?', [intake.jobId])) return;
  const { now } = session;
  const shop = await requireShop(session);
  const key = shop.nextJobSeq;
  if (jobsLeft(await selectEntitlement(session), key, now) === 0) {
    throw new Refusal(`All ${FREE_JOB_LIMIT} free job cards are used.`, 'free_limit');
  }
  await updateRow(session, 'shop', SHOP_KEY, { nextJobSeq: key + 1 });

  const { estimatedCost } = intake;
  const paid = assertPaise(intake.advance ?? 0);
  const status = 'received';
  const job = {
    key,
    id: intake.jobId,
    jobNumber: formatJobNumber(shop.jobPrefix, key),
    customer: await customerKeyFor(session, intake.phone, intake.name),
    form: await currentFormKey(session, shop),
    ...intakeColumns(intake),
    estimatedCost,
    status,
    owing: owingMark({ status, estimatedCost, paid }),
    createdAt: now,
    updatedAt: now,
  };
  await insertRows(session, 'jobs', [job]);
  await storeIntakeParts(session, job, intake);
  await followJobs(session, job.customer, 1);
  if (paid > 0) {
    const advance = { amount: paid, method: intake.advanceMethod, kind: 'advance', paidAt: now, note: '' };
    await insertRows(session, 'payments', [{ id: session.newId(), job: key, ...advance }]);
  }
  await logEvents(session, key, [{ kind: 'status', from: null, to: status }]);
});
