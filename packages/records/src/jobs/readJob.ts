import {
  type ChecklistEntry,
  type Job,
  type JobSummary,
  type LogEntry,
  parseJobNumber,
  type Payment,
  type Photo,
  Refusal,
  withLabels,
} from '@parchi/rules';

import type { SqlValue } from '../database/driver';
import { reading } from '../database/operation';
import { firstRow, type Session } from '../database/session';

export type KeyedSummary = JobSummary & { key: number };
type Stored<Row> = Omit<Row, 'told'> & { told: number };
type JobRow = Omit<Job, 'checklist' | 'photos' | 'payments' | 'log'> & { key: number; checklistLabels: string };

export const PAID = '(SELECT coalesce(sum(amount), 0) FROM payments WHERE payments.job = jobs.key)';
const SUMMARY = `jobs.key, jobs.id, jobNumber, customerName, brand, model, problem, status, estimatedCost, told,
  jobs.createdAt, ${PAID} AS paid`;

export const missingJob = () => new Refusal('This job is no longer on this phone.');

/** `source` is the query from after FROM to its end. */
export async function readSummaries(session: Session, source: string, params: SqlValue[]): Promise<KeyedSummary[]> {
  const rows = await session.all<Stored<KeyedSummary>>(`SELECT ${SUMMARY} FROM ${source}`, params);
  return rows.map((row) => ({ ...row, told: row.told === 1 }));
}

export async function readJob(session: Session, id: string): Promise<Job> {
  const row = await firstRow<Stored<JobRow>>(
    session,
    `SELECT ${SUMMARY}, phone, messagePhone, imei, updatedAt, deliveredAt, terms, checklistLabels
     FROM jobs JOIN customers ON customers.key = customer JOIN intake_forms ON intake_forms.key = form
     WHERE jobs.id = ?`,
    [id],
  );
  if (!row) throw missingJob();
  const { key, checklistLabels, told, ...job } = row;
  const parts = <Part>(columns: string, table: string, order: string) =>
    session.all<Part>(`SELECT ${columns} FROM ${table} WHERE job = ? ORDER BY ${order}`, [key]);

  const [checklist, photos, payments, events] = await Promise.all([
    parts<ChecklistEntry>('state, note', 'checklist_entries', 'position'),
    parts<Photo>('id, slot, filePath, takenAt', 'photos', 'key'),
    parts<Payment>('id, amount, method, kind, paidAt, note', 'payments', 'paidAt, key'),
    parts<{ detail: string }>('id, at, kind, detail', 'job_events', 'key'),
  ]);
  return {
    ...job,
    told: told === 1,
    checklist: withLabels(checklist, JSON.parse(checklistLabels)),
    photos,
    payments,
    log: events.map(({ detail, ...event }): LogEntry => ({ ...event, ...JSON.parse(detail) })),
  };
}

export const getJob = reading(readJob);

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
