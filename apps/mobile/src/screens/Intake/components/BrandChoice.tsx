import { useState } from 'react';

import { chooseBrand, QUICK_BRANDS, suggestBrands, t } from '@parchi/rules';
import { Chip, ChipGroup } from '@parchi/widgets';

import { useShortWindow } from '../../../hooks/useShortWindow';
import { useDraftText, useIntake } from '../draftContext';
import { useUsual } from '../FromRecords';

import { DraftField } from './DraftField';

function OtherBrand({ onChoose }: { onChoose: (brand: string) => void }) {
  const typed = useDraftText('brand');
  const brands = suggestBrands(typed, useUsual().brands);
  return (
    <>
      <DraftField name="brand" then="model" autoCapitalize="words" />
      {!brands.includes(typed) && (
        <ChipGroup oneLine label={t('Suggested makers')}>
          {brands.map((brand) => (
            <Chip key={brand} label={brand} onPress={() => onChoose(brand)} />
          ))}
        </ChipGroup>
      )}
    </>
  );
}

export function BrandChoice() {
  const { change, focus, current } = useIntake();
  const brand = useDraftText('brand');
  const isShort = useShortWindow();
  // Once shown, the field stays while it is emptied and typed in again.
  const [wasOther, setWasOther] = useState(false);
  const [asked, setAsked] = useState(false);
  const isOther = !QUICK_BRANDS.includes(brand) && (asked || wasOther || brand !== '');
  if (isOther !== wasOther) setWasOther(isOther);

  function choose(chosen: string) {
    setAsked(false);
    change(chooseBrand(current(), chosen));
    focus('model');
  }

  function chooseOther() {
    setAsked(true);
    if (!isOther) change(chooseBrand(current(), ''));
    focus('brand');
  }

  return (
    <>
      <ChipGroup label={t('Maker')} oneLine={isShort}>
        {QUICK_BRANDS.map((quick) => (
          <Chip key={quick} label={quick} chosen={quick === brand} onPress={() => choose(quick)} />
        ))}
        <Chip label={t('Other')} chosen={isOther} onPress={chooseOther} />
      </ChipGroup>
      {(isOther || asked) && <OtherBrand onChoose={choose} />}
    </>
  );
}
