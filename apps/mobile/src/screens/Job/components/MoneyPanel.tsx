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
  readAmount,
  readOptionalAmount,
} from '@parchi/rules';
import { Action, colors, Fact, IconAction, Panel, space, useAsk, Words } from '@parchi/widgets';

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
  const read = isOpen(job.status) ? readOptionalAmount : readAmount;
  const [removePayment] = recordsApi.useRemovePaymentMutation();

  const remove = useAction('The payment was not removed', async ({ id, amount }: Payment) => {
    const question = { title: `Remove this payment of ${formatMoney(amount)}?`, text: 'The job’s log will say so.' };
    if (await ask({ ...question, choices: ['Remove payment'], destructive: true, dismiss: 'Keep it' })) {
      await removePayment({ jobId: job.id, paymentId: id }).unwrap();
    }
  });

  return (
    <Panel
      title="Payments"
      action={
        <Action look="plain" label="Edit estimate" onPress={() => askEstimate(job, { ...ESTIMATE_SHEET, read })} />
      }
    >
      <Fact label="Estimated cost" value={formatEstimate(job.estimatedCost)} />
      {job.payments.length === 0 && <Words tone="secondary">Nothing paid yet.</Words>}
      <View role="list" aria-label="Payments">
        {job.payments.map((payment) => (
          <View key={payment.id} role="listitem" style={styles.payment}>
            <View style={styles.lines}>
              <Fact
                label={`${PAYMENT_KIND_LABELS[payment.kind]}, ${METHOD_LABELS[payment.method]}`}
                value={formatMoney(payment.amount)}
              />
              <Words kind="caption" tone="muted">
                {formatDateTime(payment.paidAt)}
                {payment.note ? ` · ${payment.note}` : ''}
              </Words>
            </View>
            <IconAction
              label={`Remove ${formatMoney(payment.amount)}`}
              icon="trash-can-outline"
              tone="danger"
              onPress={() => remove(payment)}
            />
          </View>
        ))}
      </View>
    </Panel>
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
