import { type JobSummary, type Status, STATUSES } from '../model';

export const isOpen = (status: Status) => status !== 'delivered' && status !== 'cancelled';

export const OPEN_STATUSES = STATUSES.filter(isOpen);

/** The status flow. Every screen and query asks this one rule. */
export function canMove(from: Status, to: Status) {
  if (from === to || from === 'cancelled') return false;
  if (from === 'delivered') return to === 'ready';
  return to !== 'delivered' || from === 'ready';
}

/** The steps that lead to a status, through Ready where the flow has no direct move; empty if none do. */
export function statusRoute(from: Status, to: Status): Status[] {
  if (canMove(from, to)) return [to];
  const throughReady = from !== to && to !== 'cancelled' && canMove(from, 'ready') && canMove('ready', to);
  return throughReady ? ['ready', to] : [];
}

const PROGRESS: Record<Status, number> = {
  received: 0,
  in_repair: 1,
  waiting_parts: 1,
  ready: 2,
  delivered: 3,
  cancelled: 3,
};

export const isStepBack = (from: Status, to: Status) => PROGRESS[to] < PROGRESS[from];

export const awaitsTelling = ({ status, told }: Pick<JobSummary, 'status' | 'told'>) =>
  !told && (status === 'ready' || status === 'waiting_parts');

export const UNCOLLECTED_AFTER_DAYS = 3;

/** A cancelled job's device is still in the shop until it is returned. */
export const deviceHasLeft = ({ status, returnedAt }: Pick<JobSummary, 'status' | 'returnedAt'>) =>
  status === 'delivered' || returnedAt !== null;

export const awaitsReturn = (job: Pick<JobSummary, 'status' | 'returnedAt'>) =>
  !isOpen(job.status) && !deviceHasLeft(job);

export const awaitsCollection = (job: Pick<JobSummary, 'status' | 'returnedAt'>) =>
  job.status === 'ready' || awaitsReturn(job);
