import {
  type Job,
  type JobSummary,
  parseJobNumber,
  parseStoredEvent,
  Refusal,
  type StoredEvent,
  t,
} from '@parchi/rules';

import type { SqlValue } from '../database/driver';
import { jsonObjectOf, jsonRows } from '../database/jsonRows';
import { reading } from '../database/operation';
import { firstRow, type Session } from '../database/session';

import {
  CHECKLIST,
  type ChecklistRow,
  FIELD_VALUES,
  HAS_LOCK,
  jsonBoolean,
  parseFields,
  partsIn,
  SUMMARY,
  withChecklist,
} from './jobSql';

export type KeyedSummary = JobSummary & { key: number };
type JobRow = Omit<Job, 'checklist' | 'log'> & ChecklistRow & { key: number; log: StoredEvent[] };

const SUMMARY_OBJECT = jsonObjectOf([], SUMMARY);

export const missingJob = () => new Refusal(t('This job is no longer on this phone.'), { code: 'gone' });

/** `source` is the query from after FROM to its end. */
export const selectSummaries = (session: Session, source: string, params: SqlValue[]) =>
  jsonRows<KeyedSummary>(session, 'json(summary)', `(SELECT ${SUMMARY_OBJECT} AS summary FROM ${source})`, params);

const WHOLE_JOB = jsonObjectOf(
  [
    ...['updatedAt', 'deliveredAt', 'warrantyDays', 'terms'],
    ...['writtenPhone', 'writtenMessagePhone', 'customerLanguage'],
  ],
  {
    ...SUMMARY,
    ...FIELD_VALUES,
    ...CHECKLIST,
    noWhatsApp: jsonBoolean('noWhatsApp'),
    hasLock: HAS_LOCK,
    photos: partsIn('photos', jsonObjectOf(['id', 'slot', 'filePath', 'takenAt']), 'key'),
    payments: partsIn('payments', jsonObjectOf(['id', 'amount', 'method', 'kind', 'paidAt', 'note']), 'paidAt, key'),
    log: partsIn('job_events', jsonObjectOf(['id', 'at', 'kind'], { detail: 'json(detail)' }), 'key'),
  },
);
const WITH_CUSTOMER_AND_FORM =
  'jobs JOIN customers ON customers.key = customer JOIN intake_forms ON intake_forms.key = form';

export async function selectJob(session: Session, id: string): Promise<Job> {
  const [row] = await jsonRows<JobRow>(session, WHOLE_JOB, `${WITH_CUSTOMER_AND_FORM} WHERE jobs.id = ?`, [id]);
  if (!row) throw missingJob();
  const { key, log, ...job } = withChecklist(parseFields(row));
  return { ...job, log: log.map(parseStoredEvent) };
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
