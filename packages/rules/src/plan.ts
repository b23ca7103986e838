import { daysAfter } from './dates';
import type { Entitlement, Instant } from './model';

export const FREE_JOB_LIMIT = 50;
export const FEW_JOBS_LEFT = 10;
const WARNING_DAYS = 7;

export const hasPremium = ({ plan, state, validUntil }: Entitlement, now: Instant) =>
  plan !== 'free' && state === 'active' && (validUntil === null || validUntil > now);

/** A plan in force that nothing will renew, within a week of its end. */
export const endsSoon = ({ validUntil, renews }: { validUntil: Instant | null; renews: boolean }, now: Instant) =>
  !renews && validUntil !== null && validUntil > now && validUntil <= daysAfter(now, WARNING_DAYS);

/** Counted by numbers given out, so deleting a job frees no slot. Null means no limit. */
export const jobsLeft = (entitlement: Entitlement, nextJobSeq: number, now: Instant) =>
  hasPremium(entitlement, now) ? null : Math.max(0, FREE_JOB_LIMIT - (nextJobSeq - 1));
