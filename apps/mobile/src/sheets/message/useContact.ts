import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import type { Contact } from '@parchi/records';
import { describeStale, type Job, type MessageChannel, parseMessage, recipientOf, Refusal, t } from '@parchi/rules';
import { useAsk } from '@parchi/widgets';

import { openChat, openDialler, openSms } from '../../device/sharing/messaging';
import { useAction } from '../../hooks/useAction';
import { useMutation } from '../../hooks/useMutation';
import { failureOf } from '../../store/failure';
import { currentJob } from '../../store/jobs';
import { recordsApi } from '../../store/recordsApi';
import { useAppDispatch } from '../../store/store';
import { useStatusChange } from '../money/useStatusChange';

import type { MessageState } from './useMessage';

type Open = (phone: string, text: string) => Promise<MessageChannel | null>;

function unloggedTitle(contact: Contact) {
  if (contact.kind === 'call') return t('The dialler opened, but the log was not saved');
  return {
    whatsapp: t('WhatsApp opened, but the log was not saved'),
    sms: t('The SMS opened, but the log was not saved'),
    shared: t('The message was shared, but the log was not saved'),
    copied: t('The message was copied, but the log was not saved'),
  }[contact.channel];
}

/** The ways to reach the customer. Only sending sets the status, since only Send has the tick beside it. */
export function useContact(message: MessageState, onSent: () => void) {
  const ask = useAsk();
  const dispatch = useAppDispatch();
  const changeStatus = useStatusChange();
  const logContact = useMutation(recordsApi.endpoints.logContact);
  const [copiedText, setCopiedText] = useState<string>();
  const { job, jobIds, kind, newStatus } = message;

  /** The contact has been made by now, so a failure here must not read as a reason to make it again. */
  async function log(contact: Contact): Promise<void> {
    const failure = await logContact({ jobIds, contact }).then(() => null, failureOf);
    if (!failure) return;
    const again = await ask({
      title: unloggedTitle(contact),
      text: t('There is no need to tell the customer again. {cause}', { cause: failure.message }),
      choices: { retry: t('Save the log') },
      dismiss: t('Not now'),
    });
    if (again) await log(contact);
  }

  async function confirmedText(current: Job) {
    const { text, stale, corrected } = message.textFor(current);
    if (stale.length === 0) return text;
    const answer = await ask({
      title: t('An amount has changed'),
      text: describeStale(stale),
      choices: { update: t('Use the new amount'), keep: t('Keep what I wrote') },
      dismiss: t('Back to the message'),
    });
    if (answer === 'update') message.write(corrected, current);
    return answer && { update: corrected, keep: text }[answer];
  }

  async function passOn(open: Open) {
    const current = await dispatch(currentJob(job.id));
    const { value: text } = parseMessage((await confirmedText(current)) ?? '');
    const channel = text && (await open(recipientOf(current), text));
    if (channel) await log({ kind: 'message', about: kind, channel, text });
    return Boolean(channel);
  }

  const send = useAction(t('The message did not open'), async (open: Open) => {
    // The status is stored first, since the app may not survive the switch to another.
    if (message.error || (newStatus && !(await changeStatus(job, newStatus)))) return;
    if (!(await passOn(open))) return;
    onSent();
    message.writeAnew();
  });

  return {
    isCopied: copiedText !== undefined && copiedText === parseMessage(message.text).value,
    whatsApp: () => send(openChat),
    sms: () => send(openSms),
    copy: useAction(t('The message was not copied'), () =>
      passOn(async (_phone, text) => {
        if (!(await setStringAsync(text))) throw new Refusal(t('The clipboard refused it.'));
        setCopiedText(text);
        return 'copied';
      }),
    ),
    call: useAction(t('The call did not start'), async () => {
      await openDialler(recipientOf(job));
      await log({ kind: 'call' });
    }),
  };
}
