import { StyleSheet, View } from 'react-native';

import { formatMoney, METHOD_LABELS, PAYMENT_METHODS, t, type Takings } from '@parchi/rules';
import { Card, colors, HStack, LabelledValue, space, Text } from '@parchi/widgets';

export function DayTotals({ takings: { byMethod, refunded, total } }: { takings: Takings }) {
  return (
    <View role="group" aria-label={t('Totals')} style={styles.totals}>
      <Card>
        {PAYMENT_METHODS.map((method) => (
          <LabelledValue key={method} label={METHOD_LABELS[method]} value={formatMoney(byMethod[method])} />
        ))}
        <HStack spread style={styles.sum}>
          <Text kind="strong">{t('Total')}</Text>
          <Text kind="title">{formatMoney(total)}</Text>
        </HStack>
        {refunded > 0 && (
          <Text kind="caption" tone="secondary">
            {t('After refunds of {amount}.', { amount: formatMoney(refunded) })}
          </Text>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { padding: space.m },
  sum: { paddingTop: space.s, borderTopWidth: 1, borderColor: colors.border },
});
