import { type CustomerDetails, fieldCorrections } from '@parchi/rules';

import { type CustomerListing, LISTING, missingCustomer } from './customers';
import { writing } from './database/operation';
import { firstRow, type Session, updateRow } from './database/session';
import { logEventsOf } from './jobs/changeJob';
import { followJobs, renameCustomer } from './jobs/jobCustomer';
import { reschedule } from './jobs/jobReminders';
import { IS_OPEN } from './jobs/jobSql';
import { type JobState, selectStates } from './jobs/jobState';
import { followNames } from './search/nameIndex';
import { indexForSearch } from './search/searchIndex';

const JOBS_AT_ONCE = 1000;

/** Before the number itself changes: each job's log says so, and its search and reminders follow. */
async function renumberJobs(session: Session, was: CustomerListing, { phone, writtenPhone }: CustomerDetails) {
  const customer = was.key;
  const logged = (job: JobState) =>
    fieldCorrections({ ...job, writtenPhone: was.writtenPhone }, { phone, writtenPhone });
  const batch = `jobs.key IN (SELECT key FROM jobs WHERE customer = ? AND key > ? ORDER BY key LIMIT ${JOBS_AT_ONCE})`;
  for (let after = -1; ;) {
    const jobs = await selectStates(session, batch, customer, after);
    if (jobs.length === 0) break;
    await logEventsOf(
      session,
      jobs.flatMap((job) => logged(job).map((event) => [job.key, event] as const)),
    );
    await indexForSearch(
      session,
      jobs.map((job) => ({ ...job, phone })),
    );
    after = Math.max(...jobs.map(({ key }) => key));
  }
  const selectOpen = () => selectStates(session, `customer = ? AND ${IS_OPEN}`, customer);
  const open = await selectOpen();
  // A message that went to another number told this customer nothing.
  await session.all(
    `UPDATE jobs SET updatedAt = ?, told = told AND (messagePhone IS NOT NULL OR NOT ${IS_OPEN})
     WHERE customer = ?`,
    [session.now, customer],
  );
  await reschedule(session, open, await selectOpen());
}

/** Whether a number has WhatsApp stays with the number. A chosen language is the person's, and comes along. */
async function merge(session: Session, from: CustomerListing, into: CustomerListing) {
  const names = await session.all<{ name: string }>('SELECT name FROM customer_names WHERE customer = ?', [from.key]);
  await session.all('UPDATE jobs SET customer = ? WHERE customer = ?', [into.key, from.key]);
  await session.all(
    `UPDATE customers SET createdAt = min(customers.createdAt, gone.createdAt),
       customerLanguage = coalesce(customers.customerLanguage, gone.customerLanguage),
       formerNames = (SELECT json_group_array(value) FROM (
         SELECT value FROM json_each(customers.formerNames) UNION SELECT value FROM json_each(gone.formerNames)
         UNION SELECT gone.name EXCEPT SELECT customers.name))
     FROM customers gone WHERE customers.key = ? AND gone.key = ?`,
    [into.key, from.key],
  );
  await session.all('DELETE FROM customers WHERE key = ?', [from.key]);
  await followJobs(session, into.key, from.jobCount);
  await followNames(
    session,
    into.key,
    names.map(({ name }) => name),
  );
}

interface CustomerCorrection extends CustomerDetails {
  id: string;
  /** The customer whom the operator has agreed to merge this one into. */
  mergeInto?: string;
}

/**
 * Jobs keep the name that they were taken in under. Where the number is another customer's and no merge was agreed,
 * nothing changes and that customer is given as `heldBy`. In a merge their name stays, unless a new one was typed.
 */
export const correctCustomer = writing(async (session, correction: CustomerCorrection) => {
  const { name, phone, writtenPhone } = correction;
  const select = (column: string, value: string) =>
    firstRow<CustomerListing>(session, `SELECT ${LISTING} FROM customers WHERE ${column} = ?`, [value]);
  const was = await select('id', correction.id);
  if (!was) throw missingCustomer();
  const other = phone === was.phone ? undefined : await select('phone', phone);
  if (other && other.id !== correction.mergeInto) return { id: was.id, heldBy: other };

  const kept = other ?? was;
  if (phone !== was.phone) await renumberJobs(session, was, correction);
  if (other) await merge(session, was, other);
  else
    await updateRow(session, 'customers', was.key, {
      phone,
      writtenPhone,
      ...(phone !== was.phone && { noWhatsApp: 0 }),
    });
  if (name !== was.name) {
    await renameCustomer(session, kept.key, name);
    await followNames(session, kept.key, [kept.name]);
  }
  return { id: kept.id, heldBy: null };
});
