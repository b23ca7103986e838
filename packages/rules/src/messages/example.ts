import { daysAfter } from '../dates';
import { t } from '../i18n/translate';
import { formatJobNumber } from '../job/jobNumber';
import { type Instant, type MessageKind, type Shop, type Status, STATUSES } from '../model';

import type { MessageSubject } from './facts';

const STATUS_FOR: Partial<Record<MessageKind, Status>> = { collect: 'ready', payment: 'delivered' };

/** The job that a template is previewed on. */
export function exampleJob(kind: MessageKind, shop: Shop, now: Instant): MessageSubject {
  const status = STATUSES.find((known) => known === kind) ?? STATUS_FOR[kind] ?? 'in_repair';
  const at = daysAfter(now, -5);
  return {
    jobNumber: formatJobNumber(shop.jobPrefix, 42),
    customerName: t('Asha Verma'),
    customerLanguage: null,
    brand: 'Samsung',
    model: 'Galaxy M31',
    problem: t('Broken screen'),
    status,
    estimatedCost: 200_000,
    paid: 50_000,
    checklist: [{ id: 'display', label: null, state: 'faulty', note: '' }],
    leftItems: ['cover'],
    promisedDay: daysAfter(now, 1),
    deliveredAt: status === 'delivered' ? now : null,
    warrantyDays: shop.warrantyDays,
    log: [
      { id: 'estimate', at, kind: 'estimate', from: null, to: 200_000, found: t('The display has to be replaced') },
      { id: 'status', at, kind: 'status', from: 'received', to: status },
    ],
  };
}
