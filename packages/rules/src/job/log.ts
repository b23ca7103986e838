import { formatDateTime } from '../dates';
import { formatMoney } from '../input/money';
import { METHOD_LABELS, STAGE_LABELS } from '../labels';
import type { LogEntry, MessageChannel } from '../model';

import { formatEstimate } from './balance';

/** The app cannot know whether a message was sent or read, so the log never says so. */
const CHANNEL_WORDS: Record<MessageChannel, string> = {
  whatsapp: 'opened in WhatsApp',
  shared: 'shared',
  copied: 'copied',
};

const CHANGE_TITLES = { details: 'Intake corrected', checklist: 'Checklist changed', photos: 'Photos changed' };

export function describeLogEntry(entry: LogEntry): { title: string; detail?: string } {
  switch (entry.kind) {
    case 'status':
      return { title: [entry.from, entry.to].flatMap((status) => (status ? STAGE_LABELS[status] : [])).join(' to ') };
    case 'message':
      return { title: `“${STAGE_LABELS[entry.about]}” message ${CHANNEL_WORDS[entry.channel]}`, detail: entry.text };
    case 'call':
      return { title: 'Number opened in the dialler' };
    case 'estimate':
      return { title: 'Estimate changed', detail: `${formatEstimate(entry.from)} to ${formatEstimate(entry.to)}` };
    case 'payment_removed':
      return {
        title: 'Payment removed',
        detail: `${formatMoney(entry.amount)}, ${METHOD_LABELS[entry.method]}, dated ${formatDateTime(entry.paidAt)}`,
      };
    default:
      return { title: CHANGE_TITLES[entry.kind], detail: entry.changes.join('\n') };
  }
}

export const lastChangeOf = (log: LogEntry[], kind: LogEntry['kind']) =>
  log.filter((entry) => entry.kind === kind).at(-1)?.at;
