import { formatBalance } from '../job/balance';
import type { Job, MessageKind, Shop } from '../model';

import { composeMessage, recipientOf } from './compose';

/** The operator's own wording of a message, with what was true when they began it. */
export interface MessageEdit {
  jobId: string;
  kind: MessageKind;
  text: string;
  balance: string;
  recipient: string;
  composed: string;
}

export function beginEdit(kind: MessageKind, job: Job, shop: Shop): MessageEdit {
  const composed = composeMessage(kind, job, shop);
  return { jobId: job.id, kind, text: composed, balance: formatBalance(job), recipient: recipientOf(job), composed };
}

/** What has changed under an edited text, in words for the operator. Null while the text is still current. */
export function changeUnder(edit: MessageEdit, job: Job, shop: Shop) {
  const now = beginEdit(edit.kind, job, shop);
  if (now.balance !== edit.balance) return `The balance changed after you edited this text. It is now ${now.balance}.`;
  const same = now.recipient === edit.recipient && now.composed === edit.composed;
  return same ? null : 'The job’s details changed after you edited this text.';
}
