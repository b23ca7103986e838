import { skipToken } from '@reduxjs/toolkit/query';
import { useDeferredValue } from 'react';

import {
  advanceOffers,
  amountAsTyped,
  amountsOfDraft,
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
import { useDraft, useIntake } from '../draftContext';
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

/** One line under the amounts. The earlier price leads until there is an estimate, and then the advances do. */
export function AmountOffers() {
  const { change, focus } = useIntake();
  const { estimatedCost, paid } = useDraft(amountsOfDraft) ?? {};
  const isPriced = useDraft((draft) => draft.estimatedCost !== '');
  const usual = advanceOffers(useUsual().advances);
  const isShort = useShortWindow();

  const fill = (field: 'estimatedCost' | 'advance', amount: Paise | null) => {
    change({ [field]: amountAsTyped(amount) });
    focus('advance');
  };
  const advanceOf = (amount: Paise) => ({
    chosen: amount === paid,
    onPress: () => fill('advance', amount),
  });
  const lastPrice = <LastPrice onChoose={(amount) => fill('estimatedCost', amount)} />;

  return (
    <ChipGroup label={t('Usual amounts')} oneLine={isShort}>
      {!isPriced && lastPrice}
      {usual.map((amount) => (
        <Chip
          key={amount}
          label={formatRupees(amount)}
          spoken={t('Advance {amount}', { amount: formatRupees(amount) })}
          {...advanceOf(amount)}
        />
      ))}
      {estimatedCost ? <Chip label={t('Full advance')} {...advanceOf(estimatedCost)} /> : null}
      {isPriced && lastPrice}
    </ChipGroup>
  );
}
