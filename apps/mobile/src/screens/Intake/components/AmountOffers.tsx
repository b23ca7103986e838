import { skipToken } from '@reduxjs/toolkit/query';
import { useDeferredValue } from 'react';

import {
  advanceOffers,
  amountAsTyped,
  briefProblem,
  draftFields,
  formatMoney,
  formatRupees,
  type Paise,
  repairKey,
  t,
} from '@parchi/rules';
import { Chip, ChipGroup } from '@parchi/widgets';

import { useShortWindow } from '../../../hooks/useShortWindow';
import { recordsApi } from '../../../store/recordsApi';
import { amountsOf, useDraft, useIntake } from '../draftContext';
import { useUsual } from '../FromRecords';

function LastPrice({ onChoose }: { onChoose: (amount: Paise) => void }) {
  const repair = useDraft((draft) => {
    const { brand, model, problem } = draftFields(draft);
    return { brand, model, problem };
  });
  // The key or the chip is drawn before the records are asked.
  const asked = useDeferredValue(repair);
  const { currentData: price } = recordsApi.useLastPriceQuery(repairKey(asked) ? asked : skipToken);
  if (!price || asked !== repair) return null;
  const amount = formatMoney(price.amount);
  const label = price.charged ? t('Last charged {amount}', { amount }) : t('Last quoted {amount}', { amount });
  const covering = price.covering ? ` (${briefProblem(price.covering)})` : '';
  return <Chip icon="history" label={label + covering} onPress={() => onChoose(price.amount)} />;
}

function useFill(field: 'estimatedCost' | 'advance') {
  const { change, focus } = useIntake();
  return (amount: Paise) => {
    change({ [field]: amountAsTyped(amount) });
    focus('advance');
  };
}

function AdvanceChip({ amount, ...words }: { amount: Paise; label: string; spoken?: string }) {
  const fill = useFill('advance');
  const chosen = useDraft((draft) => amountsOf(draft)?.paid === amount);
  return <Chip {...words} chosen={chosen} onPress={() => fill(amount)} />;
}

/** One line under the amounts. The earlier price leads until there is an estimate, and then the advances do. */
export function AmountOffers() {
  const estimatedCost = useDraft((draft) => amountsOf(draft)?.estimatedCost);
  const isPriced = useDraft((draft) => draft.estimatedCost !== '');
  const usual = advanceOffers(useUsual().advances);
  const isShort = useShortWindow();
  const lastPrice = <LastPrice onChoose={useFill('estimatedCost')} />;

  return (
    <ChipGroup label={t('Usual amounts')} oneLine={isShort}>
      {!isPriced && lastPrice}
      {usual.map((amount) => (
        <AdvanceChip
          key={amount}
          amount={amount}
          label={formatRupees(amount)}
          spoken={t('Advance {amount}', { amount: formatRupees(amount) })}
        />
      ))}
      {estimatedCost ? <AdvanceChip amount={estimatedCost} label={t('Full advance')} /> : null}
      {isPriced && lastPrice}
    </ChipGroup>
  );
}
