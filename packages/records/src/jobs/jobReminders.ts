import { type Reminder, type ReminderFacts, type ReminderKind, remindersOf } from '@parchi/rules';

import type { Session } from '../database/session';
import type { Scheduled } from '../reminders';

type RemindedJob = ReminderFacts & { key: number; jobNumber: string };

const TIME_DIGITS = 14;

/** An id begins with the time at which the wait began, so that their order is that of the longest wait. */
const idOf = (job: number, { kind, since }: Reminder) => `${String(since).padStart(TIME_DIGITS, '0')} ${kind} ${job}`;

export function parseReminderId(id: string) {
  const [since, kind, job] = id.split(' ');
  return { since: Number(since), kind: kind as ReminderKind, job: Number(job) };
}

export const scheduleOf = (job: RemindedJob) =>
  remindersOf(job).map((reminder): Scheduled => ({
    id: idOf(job.key, reminder),
    at: reminder.dueAt,
    text: job.jobNumber,
  }));

/** Tells the Notifier only what has changed. */
export async function reschedule({ notifier }: Session, were: RemindedJob[], are: RemindedJob[]) {
  const [before, after] = [were.flatMap(scheduleOf), are.flatMap(scheduleOf)];
  const dueAt = new Map(before.map(({ id, at }) => [id, at]));
  const kept = new Set(after.map(({ id }) => id));
  for (const { id } of before) if (!kept.has(id)) await notifier.cancel(id);
  for (const { id, at, text } of after) if (dueAt.get(id) !== at) await notifier.schedule(id, at, text);
}
