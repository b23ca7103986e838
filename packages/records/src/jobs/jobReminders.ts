import { type Reminder, type ReminderFacts, type ReminderKind, remindersOf } from '@parchi/rules';

import type { SqlDriver, SqlValue } from '../database/driver';
import { jsonObjectOf, jsonRows } from '../database/jsonRows';
import type { Session } from '../database/session';
import type { Scheduled } from '../reminders';

import { PAID } from './selectJob';

const TIME_DIGITS = 14;

/** An id begins with the time at which the wait began, so that their order is that of the longest wait. */
const idOf = (job: number, { kind, since }: Reminder) => `${String(since).padStart(TIME_DIGITS, '0')} ${kind} ${job}`;

export function parseReminderId(id: string) {
  const [since, kind, job] = id.split(' ');
  return { since: Number(since), kind: kind as ReminderKind, job: Number(job) };
}

export const scheduleOf = (job: ReminderFacts & { key: number; jobNumber: string }) =>
  remindersOf(job).map((reminder): Scheduled => ({
    id: idOf(job.key, reminder),
    at: reminder.dueAt,
    text: job.jobNumber,
  }));

const FACTS = jsonObjectOf(
  ['key', 'jobNumber', 'status', 'told', 'estimatedCost', 'promisedDay', 'approvalAskedAt', 'returnedAt'],
  {
    paid: PAID,
    log: `(SELECT json_group_array(${jsonObjectOf(['kind', 'at', 'about'])} ORDER BY latest) FROM (
      SELECT kind, at, detail ->> 'about' AS about, max(key) AS latest FROM job_events
      WHERE job = jobs.key AND kind IN ('status', 'message', 'call') GROUP BY kind, about))`,
  },
);

/** The reminders that these jobs call for. A job that is settled and gone has none, and is not read. */
export async function selectScheduleWhere(sql: SqlDriver, condition: string, params: SqlValue[]) {
  const source = `jobs WHERE ${condition} AND (owing OR (status != 'delivered' AND returnedAt IS NULL))`;
  return (await jsonRows<Parameters<typeof scheduleOf>[0]>(sql, FACTS, source, params)).flatMap(scheduleOf);
}

export const selectSchedule = (sql: SqlDriver, firstKey: number, lastKey: number) =>
  selectScheduleWhere(sql, 'key BETWEEN ? AND ?', [firstKey, lastKey]);

/** Tells the Notifier only what has changed. */
export async function reschedule({ notifier }: Session, before: Scheduled[], after: Scheduled[]) {
  const dueAt = new Map(before.map(({ id, at }) => [id, at]));
  const kept = new Set(after.map(({ id }) => id));
  for (const { id } of before) if (!kept.has(id)) await notifier.cancel(id);
  for (const { id, at, text } of after) if (dueAt.get(id) !== at) await notifier.schedule(id, at, text);
}
