import { formatDate, formatDateTime } from '../dates';
import { msg, t, translated } from '../i18n/translate';
import { formatMoney } from '../input/money';
import { describeCorrection } from '../intake/corrections';
import { METHOD_LABELS, STAGE_LABELS } from '../labels';

import { describeAnswer } from './approval';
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
const lines = (...texts: string[]) => texts.filter(Boolean).join('\n');
const collector = (name?: string) => (name ? t('Collected by {name}', { name }) : undefined);

export function describeLogEntry(entry: LogEntry): { title: string; detail?: string } {
  switch (entry.kind) {
    case 'status':
      return {
        title: entry.from ? fromTo(STAGE_LABELS[entry.from], STAGE_LABELS[entry.to]) : STAGE_LABELS[entry.to],
        detail: entry.estimate
          ? t('The estimate was {amount}.', { amount: formatMoney(entry.estimate) })
          : collector(entry.collectedBy),
      };
    case 'message':
      return { title: t(MESSAGE_TITLES[entry.channel], { about: STAGE_LABELS[entry.about] }), detail: entry.text };
    case 'call':
      return { title: t('Number opened in the dialler') };
    case 'estimate':
      return entry.from === entry.to
        ? { title: t('Finding changed'), detail: entry.found }
        : {
            title: t('Estimate changed'),
            detail: lines(fromTo(formatEstimate(entry.from), formatEstimate(entry.to)), entry.found),
          };
    case 'approval':
      return { title: describeAnswer(entry.approved, entry.amount) };
    case 'payment_removed':
    case 'refund_removed':
      return {
        title: entry.kind === 'refund_removed' ? t('Refund removed') : t('Payment removed'),
        detail: lines(
          t('{amount}, {method}, dated {date}', {
            amount: formatMoney(entry.amount),
            method: METHOD_LABELS[entry.method],
            date: formatDateTime(entry.paidAt),
          }),
          entry.note,
        ),
      };
    case 'returned':
      return { title: t('Device returned'), detail: collector(entry.collectedBy) };
    case 'backdated':
      return { title: t('Entered later'), detail: t('Taken in {date}', { date: formatDate(entry.day) }) };
    default:
      return { title: CHANGE_TITLES[entry.kind], detail: entry.changes.map(describeCorrection).join('\n') };
  }
}

export const lastChangeOf = (log: LogEntry[], kind: LogEntry['kind']) =>
  log.filter((entry) => entry.kind === kind).at(-1)?.at;
