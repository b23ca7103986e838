import { View } from 'react-native';

import { balanceOf, formatBalance, formatEstimate, formatMoney, type JobAmounts, priceLabel, t } from '@parchi/rules';
import { HStack, Text, type Tone } from '@parchi/widgets';

import { BALANCE_TONES } from '../../../components/statusLook';

function Total({ label, value, tone }: { label: string; value: string; tone?: Tone }) {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`}>
      <Text kind="caption" tone="secondary">
        {label}
      </Text>
      <Text kind={tone ? 'strong' : 'body'} tone={tone}>
        {value}
      </Text>
    </View>
  );
}

export function Totals({ amounts }: { amounts: JobAmounts }) {
  return (
    <HStack spread>
      <Total label={priceLabel(amounts)} value={formatEstimate(amounts.estimatedCost)} />
      <Total label={t('Paid')} value={formatMoney(amounts.paid)} />
      <Total label={t('Balance')} value={formatBalance(amounts)} tone={BALANCE_TONES[balanceOf(amounts).state]} />
    </HStack>
  );
}
