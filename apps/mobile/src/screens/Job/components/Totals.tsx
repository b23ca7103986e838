import { View } from 'react-native';

import { type JobAmounts, balanceOf, formatBalance, formatEstimate, formatMoney } from '@parchi/rules';
import { HStack, type Tone, Text } from '@parchi/widgets';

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
      <Total label="Estimate" value={formatEstimate(amounts.estimatedCost)} />
      <Total label="Paid" value={formatMoney(amounts.paid)} />
      <Total label="Balance" value={formatBalance(amounts)} tone={BALANCE_TONES[balanceOf(amounts).state]} />
    </HStack>
  );
}
