import { StyleSheet, View } from 'react-native';

import { describePayment, formatDateTime, formatMoney, isRefund, type Payment, signedAmount, t } from '@parchi/rules';
import { IconButton, LabelledValue, space, Text } from '@parchi/widgets';

export function PaymentRow({ payment, onRemove }: { payment: Payment; onRemove: () => void }) {
  const amount = formatMoney(payment.amount);
  return (
    <View style={styles.payment}>
      <View style={styles.lines}>
        <LabelledValue
          label={describePayment(payment)}
          value={formatMoney(signedAmount(payment))}
          tone={isRefund(payment) ? 'danger' : 'text'}
        />
        <Text kind="caption" tone="muted">
          {formatDateTime(payment.paidAt)}
          {payment.note ? ` · ${payment.note}` : ''}
        </Text>
      </View>
      <IconButton
        label={isRefund(payment) ? t('Remove refund {amount}', { amount }) : t('Remove {amount}', { amount })}
        icon="trash-can-outline"
        tone="danger"
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  payment: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
  lines: { flex: 1 },
});
