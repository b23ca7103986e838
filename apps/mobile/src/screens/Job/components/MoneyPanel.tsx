import { StyleSheet, View } from 'react-native';

import {
  formatDateTime,
  formatEstimate,
  formatMoney,
  isOpen,
  type Job,
  METHOD_LABELS,
  parseAmount,
  parseOptionalAmount,
  type Payment,
  PAYMENT_KIND_LABELS,
  t,
} from '@parchi/rules';
import { Button, Card, colors, IconButton, LabelledValue, space, Text, useAsk } from '@parchi/widgets';

import { useAction } from '../../../hooks/useAction';
import { recordsApi } from '../../../store/recordsApi';

import { useEstimateSheet } from '../../../sheets/money/AmountSheet';

export function MoneyPanel({ job }: { job: Job }) {
  const ask = useAsk();
  const askEstimate = useEstimateSheet();
  // Only an open job can wait for its price.
  const parse = isOpen(job.status) ? parseOptionalAmount : parseAmount;
  const wording = { title: t('Edit estimate'), label: t('Estimated cost'), button: t('Save estimate') };
  const [removePayment] = recordsApi.useRemovePaymentMutation();

  const remove = useAction(t('The payment was not removed'), async ({ id, amount }: Payment) => {
    const question = {
      title: t('Remove this payment of {amount}?', { amount: formatMoney(amount) }),
      text: t('The job’s log will say so.'),
    };
    if (
      await ask({ ...question, choices: { remove: t('Remove payment') }, destructive: true, dismiss: t('Keep it') })
    ) {
      await removePayment({ jobId: job.id, paymentId: id }).unwrap();
    }
  });

  return (
    <Card
      title={t('Payments')}
      action={
        <Button look="plain" label={t('Edit estimate')} onPress={() => askEstimate(job, { ...wording, parse })} />
      }
    >
      <LabelledValue label={t('Estimated cost')} value={formatEstimate(job.estimatedCost)} />
      {job.payments.length === 0 && <Text tone="secondary">{t('Nothing paid yet.')}</Text>}
      <View role="list" aria-label={t('Payments')}>
        {job.payments.map((payment) => (
          <View key={payment.id} role="listitem" style={styles.payment}>
            <View style={styles.lines}>
              <LabelledValue
                label={`${PAYMENT_KIND_LABELS[payment.kind]}, ${METHOD_LABELS[payment.method]}`}
                value={formatMoney(payment.amount)}
              />
              <Text kind="caption" tone="muted">
                {formatDateTime(payment.paidAt)}
                {payment.note ? ` · ${payment.note}` : ''}
              </Text>
            </View>
            <IconButton
              label={t('Remove {amount}', { amount: formatMoney(payment.amount) })}
              icon="trash-can-outline"
              tone="danger"
              onPress={() => remove(payment)}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  payment: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  lines: { flex: 1 },
});
