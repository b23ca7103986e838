import { t } from '../i18n/translate';
import { formatMoney } from '../input/money';
import { formatBalance, formatEstimate, priceLabel } from '../job/balance';
import { totalOf } from '../job/payments';
import type { PaymentKind, PrintedJob } from '../model';

import { html } from './markup';

const amount = (label: string, value: string) =>
  html`<div>
    <h2>${label}</h2>
    <p class="large">${value}</p>
  </div>`;

/** The price, less what was paid and plus what was refunded, is the balance. */
export function amounts(job: PrintedJob) {
  const total = (...kinds: PaymentKind[]) => totalOf(job.payments.filter(({ kind }) => kinds.includes(kind)));
  const [advance, later, refunded] = [total('advance'), total('part', 'final'), total('refund')];
  return html`<section class="amounts">
    ${amount(priceLabel(job), formatEstimate(job.estimatedCost))}
    ${(advance > 0 || later === 0) && amount(t('Advance'), formatMoney(advance))}
    ${later > 0 && amount(advance > 0 ? t('Paid later') : t('Paid'), formatMoney(later))}
    ${refunded > 0 && amount(t('Refunded'), formatMoney(refunded))} ${amount(t('Balance'), formatBalance(job))}
  </section>`;
}
