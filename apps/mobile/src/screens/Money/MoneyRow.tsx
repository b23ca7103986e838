import type { DayRow } from '@parchi/records';
import { describePayment, formatDateTime, formatMoney, isRefund, signedAmount } from '@parchi/rules';
import { HStack, ListRow, Text } from '@parchi/widgets';

import { useOpenJob } from '../../hooks/useOpenJob';

export function MoneyRow({ row }: { row: DayRow }) {
  const openJob = useOpenJob();
  const refund = isRefund(row);
  return (
    <ListRow
      icon={refund ? 'cash-minus' : 'cash-plus'}
      tone={refund ? 'danger' : 'good'}
      onPress={() => openJob(row.jobId)}
    >
      <HStack spread>
        <Text kind="strong" numberOfLines={2}>
          {row.customerName}
        </Text>
        <Text kind="label" tone={refund ? 'danger' : 'text'}>
          {formatMoney(signedAmount(row))}
        </Text>
      </HStack>
      <Text kind="caption" tone="secondary">
        {row.jobNumber} · {describePayment(row)}
      </Text>
      <Text kind="caption" tone="muted" numberOfLines={2}>
        {formatDateTime(row.paidAt)}
        {row.note ? ` · ${row.note}` : ''}
      </Text>
    </ListRow>
  );
}
