import { addYears } from 'date-fns/addYears';

import type { Offer } from '@parchi/backend';

import type { Merchant } from '../settings';

const MANDATE_YEARS = 10;
const indianDate = new Intl.DateTimeFormat('en-GB', { timeZone: 'Asia/Kolkata', dateStyle: 'short' });
const ddmmyyyy = (date: Date) => indianDate.format(date).replaceAll('/', '');

// UPI apps read "+" as a plus, and some refuse an escaped "@".
const escape = (value: string) => encodeURIComponent(value).replaceAll('%40', '@');

export const rupees = (paise: number) => (paise / 100).toFixed(2);

export function upiLink(merchant: Merchant, { plan, price, autoPay }: Offer, txnId: string, now: Date) {
  const fields = {
    pa: merchant.upiId,
    pn: merchant.name,
    mc: merchant.categoryCode,
    tr: txnId,
    // The note reaches the owner's statement, which is where `confirm` gets its txnId.
    tn: `Premium ${plan} ${txnId}`,
    am: rupees(price),
    cu: 'INR',
    ...(autoPay && {
      mn: `Premium ${plan}`,
      tid: txnId,
      amrule: 'EXACT',
      recur: plan.toUpperCase(),
      recurtype: 'ON',
      recurvalue: String(Number(ddmmyyyy(now).slice(0, 2))),
      validitystart: ddmmyyyy(now),
      validityend: ddmmyyyy(addYears(now, MANDATE_YEARS)),
      // The initiation mode of a link that opens a UPI app.
      mode: '04',
      purpose: '14',
      txnType: 'CREATE',
    }),
  };
  const query = Object.entries(fields).flatMap(([name, value]) => (value ? [`${name}=${escape(value)}`] : []));
  return `upi://${autoPay ? 'mandate' : 'pay'}?${query.join('&')}`;
}
