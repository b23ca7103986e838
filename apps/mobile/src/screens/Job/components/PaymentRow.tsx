import { StyleSheet } from 'react-native';

import { describePayment, formatDateTime, formatMoney, isRefund, type Payment, signedAmount, t } from '@parchi/rules';
import { Box, IconButton, LabelledValue, space, Text } from '@parchi/widgets';

export function PaymentRow({ payment, onRemove }: { payment: Payment; onRemove: () => void }) {
  const amount = formatMoney(payment.amount);
  return (
    <Box style={styles.payment}>
      <Box style={styles.lines}>
        <LabelledValue
          label={describePayment(payment)}
          value={formatMoney(signedAmount(payment))}
          tone={isRefund(payment) ? 'danger' : 'text'}
        />
        <Text kind="caption" tone="muted">
          {formatDateTime(payment.paidAt)}
          {payment.note ? ` · ${payment.note}` : ''}
        </Text>
      </Box>
      <IconButton
        label={isRefund(payment) ? t('Remove refund {amount}', { amount }) : t('Remove {amount}', { amount })}
        icon="trash-can-outline"
        tone="danger"
        onPress={onRemove}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  payment: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
  lines: { flex: 1 },
});
