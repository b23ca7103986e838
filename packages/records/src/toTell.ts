import type { JobSummary, Reminder } from '@parchi/rules';

import { reading } from './database/operation';
import { selectNumber } from './database/session';
import { parseReminderId } from './jobs/jobReminders';
import { selectSummaries } from './jobs/selectJob';

export interface DueReminder extends Pick<Reminder, 'kind' | 'since'> {
  id: string;
  job: JobSummary;
}

const PAGE_SIZE = 30;

export const countToTell = reading((session) =>
  selectNumber(session, 'SELECT count(*) FROM reminders WHERE at <= ?', [session.now]),
);

/** The day's round, longest waiting first. Pass `next` as `after` for the following page. */
export const listToTell = reading(async (session, after: string | null) => {
  const rows = await session.all<{ id: string }>(
    `SELECT id FROM reminders WHERE id > ? AND at <= ? ORDER BY id LIMIT ${PAGE_SIZE}`,
    [after ?? '', session.now],
  );
  const due = rows.map(({ id }) => ({ id, ...parseReminderId(id) }));
  const jobs = await selectSummaries(session, 'jobs WHERE key IN (SELECT value FROM json_each(?))', [
    JSON.stringify(due.map(({ job }) => job)),
  ]);
  const reminders = due.flatMap((reminder): DueReminder[] =>
    jobs.filter(({ key }) => key === reminder.job).map((job) => ({ ...reminder, job })),
  );
  return { reminders, next: rows[PAGE_SIZE - 1]?.id ?? null };
});
