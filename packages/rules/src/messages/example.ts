import { daysAfter } from '../dates';
import { translate } from '../i18n/translate';
import { formatJobNumber } from '../job/jobNumber';
import { type Instant, type MessageKind, type Shop, type Status, STATUSES } from '../model';

import type { MessageSubject } from './facts';
import { WORDING } from './wording';

const STATUS_FOR: Partial<Record<MessageKind, Status>> = { collect: 'ready', payment: 'delivered' };

/** The job that a template is previewed on. */
export function exampleJob(kind: MessageKind, shop: Shop, now: Instant, language = shop.language): MessageSubject {
  const status = STATUSES.find((known) => known === kind) ?? STATUS_FOR[kind] ?? 'in_repair';
  const { locale } = WORDING[language];
  const at = daysAfter(now, -5);
  return {
    jobNumber: formatJobNumber(shop.jobPrefix, 42),
    customerName: translate(locale, 'Asha Verma'),
    customerLanguage: null,
    brand: 'Samsung',
    model: 'Galaxy M31',
    problem: translate(locale, 'Broken screen'),
    status,
    estimatedCost: 200_000,
    paid: 50_000,
    checklist: [{ id: 'display', label: null, state: 'faulty', note: '' }],
    leftItems: ['cover'],
    promisedDay: daysAfter(now, 1),
    deliveredAt: status === 'delivered' ? now : null,
    returnedAt: null,
    warrantyDays: shop.warrantyDays,
    warrantyOf: formatJobNumber(shop.jobPrefix, 7),
    log: [
      {
        id: 'estimate',
        at,
        kind: 'estimate',
        from: null,
        to: 200_000,
        found: translate(locale, 'The display has to be replaced'),
      },
      { id: 'status', at, kind: 'status', from: 'received', to: status },
    ],
  };
}
