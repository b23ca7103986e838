import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import type { Contact } from '@parchi/records';
import {
  formatPhone,
  isStepBack,
  type Job,
  type MessageChannel,
  type MessageKind,
  messageKindsFor,
  parseMessage,
  parsePhone,
  recipientOf,
  STAGE_LABELS,
  STAGES,
  statusRoute,
  t,
} from '@parchi/rules';
import { Button, CheckboxRow, ChipChoice, Field, HStack, Notice, Sheet, Text } from '@parchi/widgets';

import { openChat, openDialler } from '../../device/messaging';
import { useAction } from '../../hooks/useAction';
import { currentJob } from '../../store/jobs';
import { recordsApi } from '../../store/recordsApi';
import { useAppDispatch } from '../../store/store';
import { useStatusChange } from '../money/useStatusChange';

import { useMessageText } from './useMessageText';

interface Props {
  opensOn: MessageKind;
  onClose: () => void;
}

function Composer({ job, opensOn, onClose }: Props & { job: Job }) {
  const dispatch = useAppDispatch();
  const changeStatus = useStatusChange();
  const [logContact] = recordsApi.useLogContactMutation();
  const [{ kind, setsStatus }, setChoice] = useState({ kind: opensOn, setsStatus: false });
  const [copied, setCopied] = useState<string>();
  const message = useMessageText(job, kind);

  const text = message.textFor(job);
  const { error } = parseMessage(text);
  const staleness = message.changeUnder(job);
  const phone = recipientOf(job);
  const stage = STAGES.find((known) => known === kind);
  const route = stage ? statusRoute(job.status, stage) : [];
  const log = (contact: Contact) => logContact({ jobIds: [job.id], contact }).unwrap();

  function choose(chosen: MessageKind) {
    // Sending an earlier stage's message again is no reason to move the job back.
    setChoice({ kind: chosen, setsStatus: STAGES.some((to) => to === chosen && !isStepBack(job.status, to)) });
  }

  /** Stores the status first, since the app may not survive the switch to another. */
  const storeStatus = async () => !stage || !setsStatus || route.length === 0 || changeStatus(job, stage);

  async function handOver(open: (text: string) => Promise<MessageChannel | null>) {
    if (error || !(await storeStatus())) return null;
    const current = await dispatch(currentJob(job.id));
    // The balance changed just now under an edited text: stay, so that the operator sees the notice.
    if (message.changeUnder(current) !== staleness) return null;
    const finalText = parseMessage(message.textFor(current)).value ?? text;
    const channel = await open(finalText);
    if (channel) await log({ kind: 'message', about: kind, channel, text: finalText });
    return channel;
  }

  const send = useAction(t('The message did not open'), async () => {
    if (!(await handOver((finalText) => openChat(phone, finalText)))) return;
    onClose();
    message.writeAnew();
  });
  const copy = useAction(t('The message was not copied'), () =>
    handOver(async (finalText) => {
      if (!(await setStringAsync(finalText))) throw new Error('the clipboard refused it');
      setCopied(finalText);
      return 'copied';
    }),
  );
  const call = useAction(t('The call did not start'), async () => {
    if (!(await storeStatus())) return;
    await openDialler(phone);
    await log({ kind: 'call' });
  });

  const { warning } = parsePhone(`+${phone}`);
  return (
    <Sheet
      title={t('WhatsApp update')}
      onClose={onClose}
      footer={<Button label={t('Send on WhatsApp')} icon="whatsapp" look="filled" onPress={send} />}
    >
      <ChipChoice
        label={t('Stage')}
        options={messageKindsFor(job)}
        labels={STAGE_LABELS}
        value={kind}
        onChange={choose}
      />
      <Text kind="label">{t('To {name}, {phone}', { name: job.customerName, phone: formatPhone(phone) })}</Text>
      {warning && <Notice tone="warning" text={warning} />}
      <Field label={t('Message')} multiline value={text} onChangeText={message.write} error={error} />
      {message.isEdited && (
        <Notice tone={staleness ? 'warning' : 'info'} text={staleness ?? t('You have edited this text.')}>
          <Button look="plain" label={t('Write it anew')} onPress={message.writeAnew} />
        </Notice>
      )}
      {route.length > 0 && (
        <CheckboxRow
          label={t('Also set the status to {status}', {
            status: route.map((step) => STAGE_LABELS[step]).join(t(' and then ')),
          })}
          ticked={setsStatus}
          onChange={(ticked) => setChoice({ kind, setsStatus: ticked })}
        />
      )}
      <HStack>
        <Button label={copied === text ? t('Copied') : t('Copy')} icon="content-copy" grow onPress={copy} />
        <Button label={t('Call')} icon="phone-outline" grow onPress={call} />
      </HStack>
    </Sheet>
  );
}

/** Reads the job for itself, so that the text follows a payment made while the sheet is open. */
export function MessageSheet({ jobId, ...props }: Props & { jobId: string }) {
  const { data: job } = recordsApi.useJobQuery(jobId);
  return job ? <Composer job={job} {...props} /> : null;
}
