import { StyleSheet, View } from 'react-native';

import {
  formatDateTime,
  formatEstimate,
  formatMoney,
  isOpen,
  type Job,
  METHOD_LABELS,
  type Payment,
  PAYMENT_KIND_LABELS,
  parseAmount,
  parseOptionalAmount,
} from '@parchi/rules';
import { Button, colors, LabelledValue, IconButton, Card, space, useAsk, Text } from '@parchi/widgets';

import { useAction } from '../../../hooks/useAction';
import { recordsApi } from '../../../store/recordsApi';

import { useEstimateSheet } from './AmountSheet';

const ESTIMATE_SHEET = {
  title: 'Edit estimate',
  label: 'Estimated cost',
  button: 'Save estimate',
};

export function MoneyPanel({ job }: { job: Job }) {
  const ask = useAsk();
  const askEstimate = useEstimateSheet();
  // Only an open job can wait for its price.
  const read = isOpen(job.status) ? parseOptionalAmount : parseAmount;
  const [removePayment] = recordsApi.useRemovePaymentMutation();

  const remove = useAction('The payment was not removed', async ({ id, amount }: Payment) => {
    const question = { title: `Remove this payment of ${formatMoney(amount)}?`, text: 'The job’s log will say so.' };
    if (await ask({ ...question, choices: ['Remove payment'], destructive: true, dismiss: 'Keep it' })) {
      await removePayment({ jobId: job.id, paymentId: id }).unwrap();
    }
  });

  return (
    <Card
      title="Payments"
      action={
        <Button look="plain" label="Edit estimate" onPress={() => askEstimate(job, { ...ESTIMATE_SHEET, read })} />
      }
    >
      <LabelledValue label="Estimated cost" value={formatEstimate(job.estimatedCost)} />
      {job.payments.length === 0 && <Text tone="secondary">Nothing paid yet.</Text>}
      <View role="list" aria-label="Payments">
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
              label={`Remove ${formatMoney(payment.amount)}`}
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
