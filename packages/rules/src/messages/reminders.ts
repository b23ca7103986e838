// When a customer is next to be told something, and why. The To tell list and a job's banner both follow this.

import { daysAfter, daysSince, midnightAfter } from '../dates';
import { msg, t } from '../i18n/translate';
import { leftOwing } from '../job/balance';
import { awaitsCollection, UNCOLLECTED_AFTER_DAYS } from '../job/status';
import type { Instant, JobAmounts, JobSummary, MessageKind } from '../model';
import { isUnfinished } from '../register/days';

// Days are counted by the calendar, so that the morning's round holds all of that day.
const OWING_AFTER_DAYS = 7;
const REST_DAYS = 3;

/** Each is named after the message that it calls for. */
export type ReminderKind = Extract<MessageKind, 'ready' | 'late' | 'approval' | 'collect' | 'payment'>;

export interface Reminder {
  kind: ReminderKind;
  /** When the wait began. */
  since: Instant;
  dueAt: Instant;
}

export type ReminderFacts = JobAmounts &
  Pick<JobSummary, 'told' | 'promisedDay' | 'approvalAskedAt' | 'returnedAt'> & {
    /** Oldest first. The latest entry of each kind is enough. */
    log: { kind: string; at: Instant; about?: MessageKind | null }[];
  };

/** What the customer or the shop is waiting for, whatever reminders were sent. */
export function waitsOf(job: ReminderFacts): Reminder[] {
  const { status, told, promisedDay, approvalAskedAt: askedAt, log } = job;
  const since = log.filter(({ kind }) => kind === 'status').at(-1)?.at ?? 0;
  const waits: Reminder[] = [];
  if (status === 'ready' && !told) waits.push({ kind: 'ready', since, dueAt: 0 });
  else if (awaitsCollection(job)) {
    waits.push({ kind: 'collect', since, dueAt: midnightAfter(since, UNCOLLECTED_AFTER_DAYS) });
  }
  if (leftOwing(job)) {
    waits.push({ kind: 'payment', since, dueAt: midnightAfter(since, OWING_AFTER_DAYS) });
  }
  // Before lateness: work that waits for the customer's answer calls for no apology first.
  if (askedAt !== null) waits.push({ kind: 'approval', since: askedAt, dueAt: daysAfter(askedAt, 1) });
  if (promisedDay !== null && isUnfinished(status)) {
    waits.push({ kind: 'late', since: promisedDay, dueAt: midnightAfter(promisedDay, 1) });
  }
  return waits;
}

/** A job's reminders, due or still to come. One that was sent, or a call in its place, rests it for three days. */
export const remindersOf = (job: ReminderFacts) =>
  waitsOf(job).map((wait): Reminder => {
    const chased = job.log.filter(({ kind, about, at }) => at > wait.since && (kind === 'call' || about === wait.kind));
    return { ...wait, dueAt: Math.max(wait.dueAt, ...chased.slice(-1).map(({ at }) => midnightAfter(at, REST_DAYS))) };
  });

const REASONS = {
  ready: msg('{days, plural, =0 {Ready today} one {Ready for # day} other {Ready for # days}}, not told'),
  late: msg('Late by {days, plural, one {# day} other {# days}}'),
  approval: msg('No answer on the price for {days, plural, one {# day} other {# days}}'),
  collect: msg('Not collected for {days, plural, one {# day} other {# days}}'),
  payment: msg('Owing for {days, plural, one {# day} other {# days}}'),
};

export const describeReminder = ({ kind, since }: Pick<Reminder, 'kind' | 'since'>, now: Instant) =>
  t(REASONS[kind], { days: Math.max(0, daysSince(since, now)) });
