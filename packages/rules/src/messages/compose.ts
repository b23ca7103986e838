import { msg } from '../i18n/translate';
import { formatMoney } from '../input/money';
import { formatPhone } from '../input/phone';
import { requiredText, wellFormed } from '../input/text';
import { formatBalance } from '../job/balance';
import { inState, listFaults } from '../job/checklist';
import { deviceName } from '../job/device';
import { type Device, type Job, type JobAmounts, type MessageKind, type PrintedJob, type Shop, STAGES } from '../model';

import { fillTemplate } from './template';
import { WORDING } from './wording';

export type MessageSubject = JobAmounts &
  Device &
  Pick<PrintedJob, 'jobNumber' | 'customerName' | 'problem' | 'checklist'>;
type Sender = Pick<Shop, 'name' | 'phone' | 'language' | 'templates'>;

export const defaultTemplate = (shop: Pick<Shop, 'language'>, kind: MessageKind) =>
  WORDING[shop.language].templates[kind];

export const templateOf = (shop: Sender, kind: MessageKind) => shop.templates[kind] ?? defaultTemplate(shop, kind);

/** "None" alone would vouch for items that nobody tested. */
function faultsIn({ checklist }: MessageSubject, { language }: Sender) {
  const { words } = WORDING[language];
  const unchecked = inState(checklist, 'unchecked').length;
  if (unchecked === checklist.length) return words.nothingChecked;
  const faults = listFaults(checklist) || words.noFaults;
  return unchecked === 0 ? faults : `${faults}; ${words.notChecked(unchecked, checklist.length)}`;
}

export function renderMessage(template: string, job: MessageSubject, shop: Sender) {
  const { words } = WORDING[shop.language];
  return fillTemplate(template, {
    customerName: job.customerName,
    jobNumber: job.jobNumber,
    // A brand alone would read "your Apple is ready".
    device: deviceName({ brand: job.brand, model: job.model || words.device }),
    balance: formatBalance(job, words),
    problem: job.problem,
    estimate: job.estimatedCost === null ? words.noEstimate : formatMoney(job.estimatedCost),
    paid: formatMoney(job.paid),
    faults: faultsIn(job, shop),
    shopName: shop.name,
    shopPhone: formatPhone(shop.phone),
  });
}

export const composeMessage = (kind: MessageKind, job: MessageSubject, shop: Sender) =>
  renderMessage(templateOf(shop, kind), job, shop);

export const parseMessage = requiredText('message', msg('Write a message first.'));

/** A cancelled job has only its own message, which asks for no money. */
export function messageKindsFor(job: Pick<Job, 'status' | 'log'>): MessageKind[] {
  if (job.status === 'cancelled') return ['cancelled'];
  return job.log.some(({ kind }) => kind === 'estimate') ? [...STAGES, 'estimate'] : [...STAGES];
}

/** The message that the latest change calls for, until the customer has been contacted about it. */
export function offeredMessage(job: Pick<Job, 'status' | 'told' | 'log' | 'estimatedCost'>): MessageKind | null {
  const latest = job.log.filter(({ kind }) => ['status', 'estimate', 'message', 'call'].includes(kind)).at(-1);
  if (latest?.kind === 'estimate' && job.estimatedCost !== null) {
    return job.status === 'cancelled' ? 'cancelled' : 'estimate';
  }
  return job.told ? null : job.status;
}

/** Whether a message leaves the customer knowing the job's status. */
export const tellsStatus = (kind: MessageKind, status: Job['status']) =>
  kind === status || kind === 'collect' || kind === 'payment';

export const recipientOf = (job: Pick<Job, 'phone' | 'messagePhone'>) => job.messagePhone ?? job.phone;

export const encodeMessage = (text: string) => encodeURIComponent(wellFormed(text));
