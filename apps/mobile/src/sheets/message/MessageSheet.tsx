import type { Reach } from '@parchi/records';
import {
  type Job,
  LANGUAGE_LABELS,
  LANGUAGES,
  type MessageKind,
  shownRecipientOf,
  STAGE_LABELS,
  t,
} from '@parchi/rules';
import { Button, CheckboxRow, ChipChoice, Field, HStack, Notice, Sheet, Text } from '@parchi/widgets';

import { Loaded } from '../../components/Loaded';
import { useAction } from '../../hooks/useAction';
import { useMutation } from '../../hooks/useMutation';
import { useShortWindow } from '../../hooks/useShortWindow';
import { recordsApi } from '../../store/recordsApi';

import { SendBar } from './SendBar';
import { useContact } from './useContact';
import { useMessage } from './useMessage';

interface Props {
  opensOn?: MessageKind;
  onClose: () => void;
}

function Composer({ job, opensOn, onClose }: Props & { job: Job }) {
  const message = useMessage(job, opensOn);
  const contact = useContact(message, onClose);
  const isShort = useShortWindow();
  const setReach = useMutation(recordsApi.endpoints.setReach);
  const remember = useAction(t('The change was not saved'), (reach: Reach) => setReach({ jobId: job.id, ...reach }));

  return (
    <Sheet
      title={job.noWhatsApp ? t('Tell the customer') : t('WhatsApp update')}
      onClose={onClose}
      footer={<SendBar message={message} contact={contact} />}
    >
      <ChipChoice
        label={t('Stage')}
        options={message.kinds}
        labels={STAGE_LABELS}
        value={message.kind}
        oneLine={isShort}
        onChange={message.choose}
      />
      <Text kind="label">{t('To {name}, {phone}', { name: job.customerName, phone: shownRecipientOf(job) })}</Text>
      {message.companions.length > 0 && (
        <CheckboxRow
          label={t('{count, plural, one {Include {jobNumber} in this message} other {Include their # other jobs}}', {
            count: message.companions.length,
            jobNumber: message.companions[0]?.jobNumber ?? '',
          })}
          ticked={message.joins}
          onChange={(joins) => message.tick({ joins })}
        />
      )}
      <Field label={t('Message')} multiline value={message.text} onChangeText={(text) => message.write(text)} />
      {message.isEdited && (
        <Notice
          text={
            message.isRefreshed
              ? t('Brought up to date. Check your own words, which are unchanged.')
              : t('You have edited this text.')
          }
        >
          <Button look="plain" label={t('Write it anew')} onPress={message.writeAnew} />
        </Notice>
      )}
      <ChipChoice
        label={t('Language')}
        options={LANGUAGES}
        labels={LANGUAGE_LABELS}
        value={message.language}
        onChange={(customerLanguage) => remember({ customerLanguage })}
      />
      {message.language !== 'english' && (
        <Text kind="note" tone="secondary">
          {t('The built-in Hindi and Hinglish wording is model-made.')}
        </Text>
      )}
      <HStack spread>
        <CheckboxRow
          label={t('Has no WhatsApp')}
          ticked={job.noWhatsApp}
          onChange={(noWhatsApp) => remember({ noWhatsApp })}
        />
        <Button label={contact.isCopied ? t('Copied') : t('Copy')} icon="content-copy" onPress={contact.copy} />
      </HStack>
    </Sheet>
  );
}

/** Reads the job for itself, so that the text follows a payment made while the sheet is open. */
export function MessageSheet({ jobId, ...props }: Props & { jobId: string }) {
  const query = recordsApi.useJobQuery(jobId);
  if (query.data) return <Composer job={query.data} {...props} />;
  return (
    query.isError && (
      <Sheet title={t('WhatsApp update')} onClose={props.onClose}>
        <Loaded query={query} />
      </Sheet>
    )
  );
}
