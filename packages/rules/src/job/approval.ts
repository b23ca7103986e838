import { t } from '../i18n/translate';
import { formatMoney } from '../input/money';
import type { Instant, Job, Paise } from '../model';

import type { LogEntry } from './events';
import { isOpen } from './status';

export type Approval =
  | { state: 'awaiting'; since: Instant }
  | { state: 'approved' | 'declined'; amount: Paise; at: Instant }
  /** The customer was asked, but not about the present price. */
  | { state: 'unapproved'; approvedAmount: Paise | null };

const asksApproval = (entry: LogEntry) => entry.kind === 'message' && entry.about === 'approval';

/** Where the customer's consent to an open job's price stands. Null if they were never asked. */
export function approvalOf(job: Pick<Job, 'status' | 'estimatedCost' | 'approvalAskedAt' | 'log'>): Approval | null {
  const { estimatedCost: price, approvalAskedAt, log } = job;
  if (!isOpen(job.status) || price === null) return null;
  if (approvalAskedAt !== null) return { state: 'awaiting', since: approvalAskedAt };

  const answers = log.filter((entry) => entry.kind === 'approval');
  // A refusal stands for any higher price too, and a consent for any lower one.
  const answer = answers.filter(({ approved, amount }) => (approved ? price <= amount : price >= amount)).at(-1);
  if (answer) return { state: answer.approved ? 'approved' : 'declined', amount: answer.amount, at: answer.at };
  if (answers.length === 0 && !log.some(asksApproval)) return null;
  return { state: 'unapproved', approvedAmount: answers.filter(({ approved }) => approved).at(-1)?.amount ?? null };
}

export const describeAnswer = (approved: boolean, price: Paise) =>
  approved
    ? t('Customer approved {amount}', { amount: formatMoney(price) })
    : t('Customer declined {amount}', { amount: formatMoney(price) });

/** What the shop found, as given with the latest estimate. */
export const findingOf = ({ log }: Pick<Job, 'log'>) =>
  log.filter((entry) => entry.kind === 'estimate').at(-1)?.found ?? '';
