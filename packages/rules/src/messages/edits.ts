import { type InferType, object, string } from 'yup';

import { t } from '../i18n/translate';
import { formatBalance } from '../job/balance';
import { type Job, MESSAGE_KINDS, type MessageKind, type Shop } from '../model';
import { withDefaults } from '../stored';

import { composeMessage, recipientOf } from './compose';

const text = () => string().default('');

const editSchema = object({
  jobId: text(),
  kind: string().oneOf(MESSAGE_KINDS).default('received'),
  text: text(),
  balance: text(),
  recipient: text(),
  composed: text(),
});

/** The operator's own wording of a message, with what was true when they began it. */
export type MessageEdit = InferType<typeof editSchema>;

export const parseStoredEdit = (stored: unknown) => withDefaults(editSchema, stored);

export function beginEdit(kind: MessageKind, job: Job, shop: Shop): MessageEdit {
  const composed = composeMessage(kind, job, shop);
  return { jobId: job.id, kind, text: composed, balance: formatBalance(job), recipient: recipientOf(job), composed };
}

/** What has changed under an edited text, in words for the operator. Null while the text is still current. */
export function changeUnder(edit: MessageEdit, job: Job, shop: Shop) {
  const now = beginEdit(edit.kind, job, shop);
  if (now.balance !== edit.balance)
    return t('The balance changed after you edited this text. It is now {balance}.', { balance: now.balance });
  const same = now.recipient === edit.recipient && now.composed === edit.composed;
  return same ? null : t('The job’s details changed after you edited this text.');
}
