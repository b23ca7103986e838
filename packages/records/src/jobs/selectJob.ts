import {
  type Job,
  JOB_FIELDS,
  type JobSummary,
  parseJobNumber,
  parseStoredEvent,
  Refusal,
  t,
  withMarks,
} from '@parchi/rules';

import type { SqlValue } from '../database/driver';
import { jsonObjectOf } from '../database/jsonRows';
import { reading } from '../database/operation';
import { firstRow, type Session } from '../database/session';

export type KeyedSummary = JobSummary & { key: number };
type Stored<Row> = Omit<Row, 'told'> & { told: number };
type Part = 'checklist' | 'photos' | 'payments' | 'log';
type JobRow = Omit<Job, Part> & Record<Part | keyof ChecklistRow | 'fields', string> & { key: number };

export const SIGNED_AMOUNT = `iif(kind = 'refund', -amount, amount)`;
export const PAID = `(SELECT coalesce(sum(${SIGNED_AMOUNT}), 0) FROM payments WHERE payments.job = jobs.key)`;
const SUMMARY = `jobs.key, jobs.id, jobNumber, customerName, brand, model, problem, status, estimatedCost, told,
  jobs.createdAt, promisedDay, returnedAt, approvalAskedAt, ${PAID} AS paid`;

export const missingJob = () => new Refusal(t('This job is no longer on this phone.'), { code: 'gone' });

/** `source` is the query from after FROM to its end. */
export async function selectSummaries(session: Session, source: string, params: SqlValue[]): Promise<KeyedSummary[]> {
  const rows = await session.all<Stored<KeyedSummary>>(`SELECT ${SUMMARY} FROM ${source}`, params);
  return rows.map((row) => ({ ...row, told: row.told === 1 }));
}

/** Each field's name on a job, with the SQL that gives its value inside a JSON object. */
export const FIELD_VALUES = Object.fromEntries(
  JOB_FIELDS.map(({ column, isJson, table = 'jobs' }) => [
    column,
    isJson ? `json(${table}.${column})` : `${table}.${column}`,
  ]),
);

/** A job's rows of another table, as one JSON column. */
const partsIn = (table: string, row: string, order: string) =>
  `(SELECT json_group_array(${row} ORDER BY ${order}) FROM ${table} WHERE job = jobs.key)`;

/** The columns that a job's checklist is made from, where `intake_forms` is joined. */
export const CHECKLIST_COLUMNS = `checkItems,
  ${partsIn('checklist_entries', jsonObjectOf(['state', 'note']), 'position')} AS marks`;
export type ChecklistRow = Record<'checkItems' | 'marks', string>;

export const withChecklist = <Row extends ChecklistRow>({ checkItems, marks, ...row }: Row) => ({
  ...row,
  checklist: withMarks(JSON.parse(checkItems), JSON.parse(marks)),
});

/** One statement, since each costs three trips to SQLite's thread. */
const WHOLE_JOB = `SELECT ${SUMMARY}, updatedAt, deliveredAt, warrantyDays, terms, deviceKind, ${CHECKLIST_COLUMNS},
    writtenPhone, writtenMessagePhone, customerLanguage, noWhatsApp,
    ${jsonObjectOf([], FIELD_VALUES)} AS fields, EXISTS (SELECT 1 FROM locks WHERE job = jobs.key) AS hasLock,
    ${partsIn('photos', jsonObjectOf(['id', 'slot', 'filePath', 'takenAt']), 'key')} AS photos,
    ${partsIn('payments', jsonObjectOf(['id', 'amount', 'method', 'kind', 'paidAt', 'note']), 'paidAt, key')} AS payments,
    ${partsIn('job_events', jsonObjectOf(['id', 'at', 'kind'], { detail: 'json(detail)' }), 'key')} AS log
  FROM jobs JOIN customers ON customers.key = customer JOIN intake_forms ON intake_forms.key = form
  WHERE jobs.id = ?`;

export async function selectJob(session: Session, id: string): Promise<Job> {
  const row = await firstRow<Stored<JobRow>>(session, WHOLE_JOB, [id]);
  if (!row) throw missingJob();
  const { key, fields, ...job } = withChecklist(row);
  return {
    ...job,
    ...JSON.parse(fields),
    hasLock: Boolean(job.hasLock),
    noWhatsApp: Boolean(job.noWhatsApp),
    told: job.told === 1,
    photos: JSON.parse(job.photos),
    payments: JSON.parse(job.payments),
    log: JSON.parse(job.log).map(parseStoredEvent),
  };
}

export const getJob = reading(selectJob);

/** The id of the job with this number. With no prefix given, the sequence alone decides. */
export const findJobByNumber = reading(async (session, typed: string) => {
  const number = parseJobNumber(typed);
  if (!number) return null;
  const row = await firstRow<{ id: string }>(
    session,
    'SELECT id FROM jobs WHERE key = ? AND jobNumber = coalesce(?, jobNumber)',
    [number.sequence, number.jobNumber],
  );
  return row?.id ?? null;
});
