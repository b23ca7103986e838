import { formatDate, formatDateTime } from '../dates';
import { msg, t, translated } from '../i18n/translate';
import { formatMoney } from '../input/money';
import { describeCorrection } from '../intake/corrections';
import { METHOD_LABELS, STAGE_LABELS } from '../labels';

import { formatEstimate } from './balance';
import type { LogEntry } from './events';

/** The app cannot know whether a message was sent or read, so the log never says so. */
const MESSAGE_TITLES = {
  whatsapp: msg('“{about}” message opened in WhatsApp'),
  sms: msg('“{about}” message opened as an SMS'),
  shared: msg('“{about}” message shared'),
  copied: msg('“{about}” message copied'),
};

const CHANGE_TITLES = translated({
  details: msg('Intake corrected'),
  checklist: msg('Checklist changed'),
  photos: msg('Photos changed'),
  items: msg('Items changed'),
  promise: msg('Promised day moved'),
});

const fromTo = (from: string, to: string) => t('{from} to {to}', { from, to });

export function describeLogEntry(entry: LogEntry): { title: string; detail?: string } {
  switch (entry.kind) {
    case 'status':
      return { title: entry.from ? fromTo(STAGE_LABELS[entry.from], STAGE_LABELS[entry.to]) : STAGE_LABELS[entry.to] };
    case 'message':
      return { title: t(MESSAGE_TITLES[entry.channel], { about: STAGE_LABELS[entry.about] }), detail: entry.text };
    case 'call':
      return { title: t('Number opened in the dialler') };
    case 'estimate':
      return { title: t('Estimate changed'), detail: fromTo(formatEstimate(entry.from), formatEstimate(entry.to)) };
    case 'payment_removed':
      return {
        title: t('Payment removed'),
        detail: t('{amount}, {method}, dated {date}', {
          amount: formatMoney(entry.amount),
          method: METHOD_LABELS[entry.method],
          date: formatDateTime(entry.paidAt),
        }),
      };
    case 'backdated':
      return { title: t('Entered later'), detail: t('Taken in {date}', { date: formatDate(entry.day) }) };
    default:
      return { title: CHANGE_TITLES[entry.kind], detail: entry.changes.map(describeCorrection).join('\n') };
  }
}

export const lastChangeOf = (log: LogEntry[], kind: LogEntry['kind']) =>
  log.filter((entry) => entry.kind === kind).at(-1)?.at;
