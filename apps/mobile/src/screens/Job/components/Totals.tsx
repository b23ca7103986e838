import { View } from 'react-native';

import { type Account, balanceOf, formatBalance, formatEstimate, formatMoney } from '@parchi/rules';
import { Across, type Tone, Words } from '@parchi/widgets';

import { BALANCE_TONES } from '../../../components/statusLook';

function Total({ label, value, tone }: { label: string; value: string; tone?: Tone }) {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`}>
      <Words kind="caption" tone="secondary">
        {label}
      </Words>
      <Words kind={tone ? 'strong' : 'body'} tone={tone}>
        {value}
      </Words>
    </View>
  );
}

export function Totals({ account }: { account: Account }) {
  return (
    <Across spread>
      <Total label="Estimate" value={formatEstimate(account.estimatedCost)} />
      <Total label="Paid" value={formatMoney(account.paid)} />
      <Total label="Balance" value={formatBalance(account)} tone={BALANCE_TONES[balanceOf(account).state]} />
    </Across>
  );
}
