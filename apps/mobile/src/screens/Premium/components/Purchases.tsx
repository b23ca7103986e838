import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { Purchase } from '@parchi/records';
import { formatDateTime, msg, t, translated } from '@parchi/rules';
import { Button, Card, HStack, Notice, Text } from '@parchi/widgets';

import { useAction } from '../../../hooks/useAction';
import { answerAsSandboxBank, syncPremium } from '../../../store/premium';
import { useAppDispatch } from '../../../store/store';
import { PLAN_NAMES } from '../plans';

const POLL_MS = 3000;
/** Each QR that was never paid stays pending, and they must not bury the plans. */
const MAX_SHOWN = 2;

const TITLES = translated({
  pending: msg('Payment pending'),
  success: msg('Payment successful'),
  failed: msg('Payment failed'),
});
const STRIPES = { pending: 'warning', success: 'good', failed: 'danger' } as const;

function usePolling(waiting: boolean) {
  const dispatch = useAppDispatch();
  useEffect(() => {
    let open = waiting;
    let timer: ReturnType<typeof setTimeout>;
    function wait() {
      if (open) timer = setTimeout(() => void dispatch(syncPremium('payments')).finally(wait), POLL_MS);
    }
    wait();
    return () => {
      open = false;
      clearTimeout(timer);
    };
  }, [waiting, dispatch]);
}

function PayCode({ purchase: { link, txnId }, sandbox }: { purchase: Purchase; sandbox: boolean }) {
  const dispatch = useAppDispatch();
  const answer = useAction(t('The sandbox bank did not answer'), (event: 'paid' | 'failed') =>
    dispatch(answerAsSandboxBank(txnId, event)),
  );
  return (
    <>
      <View accessible role="img" aria-label={t('UPI QR code')} style={styles.code}>
        <QRCode value={link} size={240} quietZone={12} />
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

export function Purchases({ purchases, sandbox }: { purchases: Purchase[]; sandbox: boolean }) {
  usePolling(purchases.some(({ status }) => status === 'pending'));
  const older = purchases.length - MAX_SHOWN;
  const panels = purchases.slice(0, MAX_SHOWN).map((purchase, index) => (
    <Card key={purchase.txnId} title={TITLES[purchase.status]} stripe={STRIPES[purchase.status]}>
      {index === 0 && purchase.status === 'pending' && <PayCode purchase={purchase} sandbox={sandbox} />}
      <Text selectable kind="caption" tone="secondary">
        {`${PLAN_NAMES[purchase.plan]}, ${formatDateTime(purchase.startedAt)}\n${purchase.txnId}`}
      </Text>
    </Card>
  ));
  return (
    <>
      {panels}
      {older > 0 && (
        <Notice
          text={t(
            'Also pending: {count, plural, one {# older payment} other {# older payments}}, which will count if the bank confirms.',
            { count: older },
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ code: { alignSelf: 'center' } });
