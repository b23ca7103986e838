import {
  amountDue,
  type Device,
  distinctDevices,
  isOpen,
  type Paise,
  repairKey,
  TYPE_CODE_DIGITS,
} from '@parchi/rules';

import { reading } from './database/operation';
import { firstRow } from './database/session';
import { selectJob, selectSummaries } from './jobs/selectJob';

const MAX_RECENT_JOBS = 20;
const MAX_DEVICES = 5;
const MAX_DEVICE_JOBS = 3;
/** Worded as in the schema, or SQLite would not use the indexes on it. */
const IS_OPEN = `status NOT IN ('delivered', 'cancelled')`;

/** What the shop knows of a phone number: the name, their devices (latest first), open jobs and dues. */
export const getCustomerHistory = reading(async (session, phone: string) => {
  const customer = await firstRow<{ key: number; name: string }>(
    session,
    'SELECT key, name FROM customers WHERE phone = ?',
    [phone],
  );
  if (!customer) return null;
  const jobs = await selectSummaries(
    session,
    `jobs WHERE key IN (
       SELECT key FROM (SELECT key FROM jobs WHERE customer = ? ORDER BY key DESC LIMIT ${MAX_RECENT_JOBS})
       UNION ALL SELECT key FROM jobs INDEXED BY jobs_unsettled WHERE customer = ? AND (owing OR ${IS_OPEN})
     ) ORDER BY key DESC`,
    [customer.key, customer.key],
  );
  return {
    name: jobs[0]?.customerName ?? customer.name,
    devices: distinctDevices(jobs.map(({ brand, model }) => ({ brand, model }))).slice(0, MAX_DEVICES),
    openJobs: jobs.filter(({ status }) => isOpen(status)),
    dues: jobs.reduce((sum, job) => sum + amountDue(job), 0),
  };
});

/** This device's earlier jobs, open ones first, and the model that its type code had last time. */
export const getImeiHistory = reading(async (session, { imei, exceptJobId }: { imei: string; exceptJobId: string }) => {
  // Many cheap or repaired phones show the same row of zeros, which identifies none of them.
  if (/^0+$/.test(imei)) return { jobs: [], sameType: null };
  const typeCode = new RegExp(`^\\d{${TYPE_CODE_DIGITS}}`).exec(imei)?.[0] ?? null;
  const [ids, sameType] = await Promise.all([
    session.all<{ id: string }>(
      `SELECT id FROM jobs WHERE imei = ? AND id != ?
       ORDER BY ${IS_OPEN} DESC, key DESC LIMIT ${MAX_DEVICE_JOBS}`,
      [imei, exceptJobId],
    ),
    firstRow<Device>(
      session,
      `SELECT brand, model FROM jobs WHERE imei IS NOT NULL AND substr(imei, 1, ${TYPE_CODE_DIGITS}) = ?
       AND model != '' AND id != ? ORDER BY key DESC LIMIT 1`,
      [typeCode, exceptJobId],
    ),
  ]);
  const jobs = await Promise.all(ids.map(({ id }) => selectJob(session, id)));
  return { jobs, sameType: sameType ?? null };
});

export const getLastCharge = reading(async (session, repair: Device & { problem: string }) => {
  const row = await firstRow<{ estimatedCost: Paise }>(
    session,
    `SELECT estimatedCost FROM jobs WHERE repairKey = ? AND estimatedCost > 0 AND status != 'cancelled'
     ORDER BY key DESC LIMIT 1`,
    [repairKey(repair)],
  );
  return row?.estimatedCost ?? null;
});
