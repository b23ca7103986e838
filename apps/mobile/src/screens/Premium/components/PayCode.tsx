import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { parseUpiLink } from '@parchi/backend';
import type { Purchase } from '@parchi/records';
import { formatMoney, t } from '@parchi/rules';
import { Button, HStack, Notice, Text } from '@parchi/widgets';

import { useAction } from '../../../hooks/useAction';
import { answerAsSandboxBank } from '../../../store/premium/premium';
import { termsOf } from '../plans';

export function PayCode({ purchase: { link, txnId, plan }, sandbox }: { purchase: Purchase; sandbox: boolean }) {
  const answer = useAction(t('The sandbox bank did not answer'), (event: 'paid' | 'failed') =>
    answerAsSandboxBank(txnId, event),
  );
  const { amount, autoPay } = parseUpiLink(link);
  return (
    <>
      <View style={styles.code}>
        {amount !== undefined && <Text kind="title">{formatMoney(amount)}</Text>}
        <Text kind="caption" tone="secondary">
          {termsOf({ plan, autoPay })}
        </Text>
        <View accessible role="img" aria-label={t('UPI QR code')}>
          <QRCode value={link} size={240} quietZone={12} />
        </View>
      </View>
      <Text kind="caption">
        {t(
          'Scan this with a UPI app, unless you have paid. You can close Parchi: Premium starts when the bank confirms.',
        )}
      </Text>
      {sandbox && (
        <Notice tone="warning" icon="flask-outline" text={t('Sandbox bank: no money moves.')}>
          <HStack>
            <Button label={t('Approve')} look="plain" onPress={() => answer('paid')} />
            <Button label={t('Decline')} look="plain" onPress={() => answer('failed')} />
          </HStack>
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({ code: { alignItems: 'center' } });
