import type { Purchase } from '@parchi/records';
import { formatDateTime, msg, t, translated } from '@parchi/rules';
import { Button, Card, Notice, Text, useAsk } from '@parchi/widgets';

import { PLAN_NAMES } from '../../../components/premium/planWords';
import { useAction } from '../../../hooks/useAction';
import { putAwayPayment } from '../../../store/premium/premium';
import { useAppDispatch, useAppSelector } from '../../../store/store';

import { PayCode } from './PayCode';

/** Payments that were never made must not bury the plans. */
const MOST_UNPAID_SHOWN = 2;

const TITLES = translated({
  pending: msg('Payment pending'),
  success: msg('Payment successful'),
  failed: msg('Payment failed'),
});
const STRIPES = { pending: 'warning', success: 'good', failed: 'danger' } as const;

function PurchaseCard({ purchase, sandbox }: { purchase: Purchase; sandbox: boolean }) {
  const { txnId, status, plan, startedAt, reference, payable } = purchase;
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const check = useAppSelector(({ premiumCheck }) => premiumCheck);
  const isUnknown = status === 'pending' && check.unknown?.includes(txnId);
  const putAway = useAction(t('Not put away'), async () => {
    const question = {
      title: t('Put this payment away?'),
      text: t('It leaves this screen. If you have paid it, it still counts when the bank confirms.'),
      choices: { away: t('Put it away') },
      dismiss: t('Keep it'),
    };
    if (status === 'failed' || (await ask(question))) await dispatch(putAwayPayment(txnId));
  });

  return (
    <Card
      title={TITLES[status]}
      stripe={STRIPES[status]}
      action={status !== 'success' && <Button label={t('Put away')} look="plain" onPress={putAway} />}
    >
      {status === 'pending' && check.unanswered ? (
        <Notice
          tone="warning"
          icon="wifi-off"
          text={t('This payment cannot be checked just now, as the server is out of reach. Parchi keeps trying.')}
        />
      ) : null}
      {isUnknown && (
        <Notice
          tone="danger"
          text={t(
            'The server has no record of this payment, so do not pay it. If you have, give the seller the number below.',
          )}
        />
      )}
      {payable && !isUnknown && <PayCode purchase={purchase} sandbox={sandbox} />}
      {reference ? <Text selectable>{t('Bank reference: {reference}', { reference })}</Text> : null}
      <Text selectable kind="caption" tone="secondary">
        {`${PLAN_NAMES[plan]}, ${formatDateTime(startedAt)}\n${txnId}`}
      </Text>
    </Card>
  );
}

export function Purchases({ purchases, sandbox }: { purchases: Purchase[]; sandbox: boolean }) {
  const older = purchases.filter(({ status }) => status !== 'success').slice(MOST_UNPAID_SHOWN);
  return (
    <>
      {purchases
        .filter((purchase) => !older.includes(purchase))
        .map((purchase) => (
          <PurchaseCard key={purchase.txnId} purchase={purchase} sandbox={sandbox} />
        ))}
      {older.length > 0 && (
        <Notice
          text={t(
            'Also pending: {count, plural, one {# older payment} other {# older payments}}, which will count if the bank confirms.',
            { count: older.length },
          )}
        />
      )}
    </>
  );
}
