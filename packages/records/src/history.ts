import {
  amountDue,
  type Device,
  handsetKey,
  identifiesDevice,
  isOpen,
  PAST_JOB_COLUMNS,
  type PastJob,
  peopleOn,
  sumOf,
  TYPE_CODE_DIGITS,
} from '@parchi/rules';

import { jsonObjectOf, jsonRows } from './database/jsonRows';
import { reading } from './database/operation';
import { firstRow } from './database/session';
import { CHECKLIST, type ChecklistRow, IS_OPEN, withChecklist } from './jobs/jobSql';
import { selectSummaries } from './jobs/selectJob';

const MAX_RECENT_JOBS = 30;
const MAX_DEVICE_JOBS = 3;

/** For a query on customers: these columns of each one's recent jobs, the latest first, as JSON. */
export const recentJobsAs = (columns: string[]) =>
  `(SELECT json_group_array(${jsonObjectOf(columns)} ORDER BY key DESC) FROM (
     SELECT key, ${columns.join(', ')} FROM jobs WHERE customer = customers.key ORDER BY key DESC LIMIT ${MAX_RECENT_JOBS}))`;

/** What the shop knows of a phone number: who has used it, with their recent jobs, and its open jobs and dues. */
export const getCustomerHistory = reading(async (session, phone: string) => {
  const [customer, unsettled] = await Promise.all([
    firstRow<{ name: string; formerNames: string; jobs: string }>(
      session,
      `SELECT name, formerNames, ${recentJobsAs([...PAST_JOB_COLUMNS])} AS jobs FROM customers WHERE phone = ?`,
      [phone],
    ),
    selectSummaries(
      session,
      `jobs INDEXED BY jobs_unsettled WHERE customer = (SELECT key FROM customers WHERE phone = ?)
       AND (owing OR ${IS_OPEN}) ORDER BY key DESC`,
      [phone],
    ),
  ]);
  if (!customer) return null;
  return {
    people: peopleOn(customer.name, JSON.parse(customer.formerNames), JSON.parse(customer.jobs)),
    openJobs: unsettled.filter(({ status }) => isOpen(status)),
    dues: sumOf(unsettled.map(amountDue)),
  };
});

export type CustomerHistory = Awaited<ReturnType<typeof getCustomerHistory>>;

/** The latest jobs whose IMEI in this column has a given `handsetKey`. */
const handsetIn = (column: string) =>
  `SELECT * FROM (SELECT key FROM jobs
     WHERE ${column} IS NOT NULL AND substr(${column}, 1, 14) = substr(?, 1, 14) AND id != ?
       AND iif(${column} GLOB '*[^0-9]*' OR length(${column}) > 17, ${column}, substr(${column}, 1, 14)) = ?
     ORDER BY ${IS_OPEN} DESC, key DESC LIMIT ${MAX_DEVICE_JOBS})`;

/** This device's earlier jobs by either IMEI, open ones first, and the model that its type code had last time. */
export const getImeiHistory = reading(async (session, typed: { imeis: string[]; exceptJobId: string }) => {
  const imeis = typed.imeis.filter(identifiesDevice).map(handsetKey);
  const typeCode = new RegExp(`^\\d{${TYPE_CODE_DIGITS}}`).exec(imeis[0] ?? '')?.[0] ?? null;
  const lookups = imeis.flatMap((imei) => ['imei', 'imei2'].map((column) => ({ imei, column })));
  if (lookups.length === 0) return { jobs: [], sameType: null };
  const [jobs, sameType] = await Promise.all([
    jsonRows<PastJob & ChecklistRow>(
      session,
      `${jsonObjectOf([...PAST_JOB_COLUMNS], CHECKLIST)} ORDER BY ${IS_OPEN} DESC, jobs.key DESC`,
      `jobs JOIN intake_forms ON intake_forms.key = form
       WHERE jobs.key IN (${lookups.map(({ column }) => handsetIn(column)).join(' UNION ')})`,
      lookups.flatMap(({ imei }) => [imei, typed.exceptJobId, imei]),
    ),
    firstRow<Device>(
      session,
      `SELECT brand, model FROM jobs WHERE imei IS NOT NULL AND substr(imei, 1, ${TYPE_CODE_DIGITS}) = ?
       AND model != '' AND id != ? ORDER BY key DESC LIMIT 1`,
      [typeCode, typed.exceptJobId],
    ),
  ]);
  return { jobs: jobs.slice(0, MAX_DEVICE_JOBS).map(withChecklist), sameType: sameType ?? null };
});
