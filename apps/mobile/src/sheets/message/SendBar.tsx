import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { STAGE_LABELS, t } from '@parchi/rules';
import { Button, CheckboxRow, HStack, IconButton, space } from '@parchi/widgets';

import { printJobCard } from '../../device/sharing/jobCard';
import { useAction } from '../../hooks/useAction';
import { useShop } from '../../hooks/useShop';

import type { useContact } from './useContact';
import type { MessageState } from './useMessage';
import { Warnings } from './Warnings';

/** With large text, the warnings scroll rather than push Send off the screen. */
const SHARE_OF_WINDOW = 0.3;

interface Props {
  message: MessageState;
  contact: ReturnType<typeof useContact>;
}

/** The sheet's foot, which never scrolls away: the warnings, the tick, and the ways to reach the customer. */
export function SendBar({ message, contact }: Props) {
  const { job, route } = message;
  const shop = useShop();
  const maxHeight = useWindowDimensions().height * SHARE_OF_WINDOW;
  const print = useAction(t('The card was not printed'), () => printJobCard(job, shop));
  const [first, then] = route.map((step) => STAGE_LABELS[step]);

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" style={{ maxHeight }} contentContainerStyle={styles.remarks}>
        <Warnings message={message} />
      </ScrollView>
      {first && (
        <CheckboxRow
          label={
            then
              ? t('Also set the status to {first} and then {then}', { first, then })
              : t('Also set the status to {status}', { status: first })
          }
          ticked={message.setsStatus}
          onChange={(setsStatus) => message.tick({ setsStatus })}
        />
      )}
      {job.noWhatsApp ? (
        <HStack>
          <Button label={t('Send SMS')} icon="message-text-outline" look="filled" grow onPress={contact.sms} />
          <Button label={t('Call')} icon="phone-outline" grow onPress={contact.call} />
          <Button label={t('Print')} icon="printer-outline" grow onPress={print} />
        </HStack>
      ) : (
        <HStack>
          <Button label={t('Send on WhatsApp')} icon="whatsapp" look="filled" grow onPress={contact.whatsApp} />
          <IconButton label={t('Call')} icon="phone-outline" tone="primary" onPress={contact.call} />
        </HStack>
      )}
    </>
  );
}

const styles = StyleSheet.create({ remarks: { gap: space.xs } });
