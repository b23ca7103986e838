import { StyleSheet, useWindowDimensions } from 'react-native';

import { balanceOf, formatBalance, formatMoney, METHOD_LABELS, PAYMENT_METHODS, t } from '@parchi/rules';
import { Box, ChipChoice, LabelledValue, Notice, space, TOUCH_TARGET } from '@parchi/widgets';

import { BALANCE_TONES } from '../../../components/statusLook';
import { amountsOf, useDraft, useIntake } from '../draftContext';

import { AmountOffers } from './AmountOffers';
import { DraftField } from './DraftField';

const NARROWEST_AMOUNT = 140;
/** The offers, the methods and the balance. */
const BELOW_ADVANCE = 3 * (TOUCH_TARGET + space.xs);

function LiveBalance() {
  const amounts = useDraft(amountsOf);
  if (!amounts) return null;
  const { state, amount } = balanceOf(amounts);
  return (
    <>
      <LabelledValue label={t('Balance')} value={formatBalance(amounts)} tone={BALANCE_TONES[state]} />
      {state === 'refund' && (
        <Notice
          tone="warning"
          text={t('The advance is {amount} above the estimate.', { amount: formatMoney(amount) })}
        />
      )}
    </>
  );
}

export function Amounts() {
  const { change } = useIntake();
  const method = useDraft((draft) => draft.advanceMethod);
  // With large text the two no longer fit side by side.
  const half = { flexGrow: 1, flexBasis: NARROWEST_AMOUNT * useWindowDimensions().fontScale };
  return (
    <>
      <Box style={styles.pair}>
        <Box style={half}>
          <DraftField name="estimatedCost" then="advance" inputMode="decimal" placeholder={t('If known')} />
        </Box>
        <Box style={half}>
          <DraftField name="advance" inputMode="decimal" roomBelow={BELOW_ADVANCE} />
        </Box>
      </Box>
      <AmountOffers />
      <ChipChoice
        label={t('Paid by')}
        options={PAYMENT_METHODS}
        labels={METHOD_LABELS}
        value={method}
        onChange={(advanceMethod) => change({ advanceMethod })}
      />
      <LiveBalance />
    </>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s } });
