// Which message a job calls for.

import { daysSince } from '../dates';
import { approvalOf } from '../job/approval';
import { leftOwing } from '../job/balance';
import type { LogEntry } from '../job/events';
import { lastChangeOf } from '../job/log';
import { awaitsCollection, isOpen } from '../job/status';
import { type Instant, type Job, type MessageKind, STAGES, type Status } from '../model';
import { isLate, isUnfinished } from '../register/days';

import { type Reminder, remindersOf, waitsOf } from './reminders';

export const daysInStatus = ({ log }: Pick<Job, 'log'>, now: Instant) =>
  daysSince(lastChangeOf(log, 'status') ?? now, now);

const isContact = ({ kind }: LogEntry) => kind === 'message' || kind === 'call';

const postpones = (entry: LogEntry) =>
  entry.kind === 'promise' &&
  entry.changes.some(
    (change) => typeof change !== 'string' && change.from !== null && Number(change.to) > Number(change.from),
  );

/** The messages that make sense for a job as it is. A cancelled job has no stage to move to. */
export function messageKindsFor(job: Job, now: Instant): MessageKind[] {
  const cancelled = job.status === 'cancelled';
  const fits = {
    cancelled,
    approval: isOpen(job.status) && Boolean(job.estimatedCost),
    estimate: !cancelled && job.estimatedCost !== null && job.log.some(({ kind }) => kind === 'estimate'),
    late: isLate(job, now) || (isUnfinished(job.status) && job.log.some(postpones)),
    collect: awaitsCollection(job),
    payment: leftOwing(job),
  };
  return [...(cancelled ? [] : STAGES), ...(Object.keys(fits) as (keyof typeof fits)[]).filter((kind) => fits[kind])];
}

/** What has happened since the customer last heard from the shop, or the status last changed. */
function untoldEntries({ log }: Job) {
  const settled = log.map((entry) => isContact(entry) || entry.kind === 'status' || entry.kind === 'approval');
  return log.slice(settled.lastIndexOf(true) + 1);
}

function priceNews(job: Job): MessageKind | null {
  const { estimatedCost: price, status } = job;
  const first = untoldEntries(job).find((entry) => entry.kind === 'estimate');
  if (!first || price === null || price === first.from) return null;
  if (status === 'cancelled') return 'cancelled';
  const approval = approvalOf(job);
  const needsConsent = approval ? approval.state !== 'approved' : price > (first.from ?? 0);
  return isOpen(status) && price > 0 && needsConsent ? 'approval' : 'estimate';
}

/** The chase that the passing of time calls for. A job that was entered today is told that first, however late it is. */
function dueAmong(reminders: Reminder[], job: Job, now: Instant) {
  const justEntered = job.status === 'received' && !job.told && daysInStatus(job, now) === 0;
  return justEntered ? undefined : reminders.find(({ dueAt }) => dueAt <= now)?.kind;
}

/** The message that the job's banner asks for, until the customer has been contacted about it. */
export function offeredMessage(job: Job, now: Instant): MessageKind | null {
  const news = priceNews(job) ?? (isUnfinished(job.status) && untoldEntries(job).some(postpones) ? 'late' : null);
  return news ?? dueAmong(remindersOf(job), job, now) ?? (job.told ? null : job.status);
}

/** What the sheet opens on: the banner's message, or else the one that is most likely to be wanted. */
export const fittingMessage = (job: Job, now: Instant): MessageKind =>
  offeredMessage(job, now) ??
  (approvalOf(job)?.state === 'awaiting' ? 'approval' : null) ??
  (leftOwing(job) ? 'payment' : null) ??
  dueAmong(waitsOf(job), job, now) ??
  job.status;

/** Whether a job belongs in the message that goes out for another job of its customer. */
export function callsFor(job: Job, kind: MessageKind, now: Instant) {
  // One visit collects every device and settles every debt, however recent.
  if (kind === 'collect' || kind === 'payment') return messageKindsFor(job, now).includes(kind);
  if (kind === 'approval') return fittingMessage(job, now) === kind;
  return offeredMessage(job, now) === kind;
}

/** Whether a message leaves the customer knowing the job's status. Any word about the work says that it came in. */
export const tellsStatus = (kind: MessageKind, status: Status) =>
  kind === status ||
  kind === 'collect' ||
  kind === 'payment' ||
  (kind === 'late' && isUnfinished(status)) ||
  (status === 'received' && (kind === 'approval' || kind === 'estimate'));
