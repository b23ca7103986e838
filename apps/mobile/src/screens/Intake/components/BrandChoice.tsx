import { useState } from 'react';

import { draftFields, isListedModel, QUICK_BRANDS, suggestBrands, t } from '@parchi/rules';
import { Chip, ChipGroup } from '@parchi/widgets';

import { recordsApi } from '../../../store/recordsApi';
import { useAppStore } from '../../../store/store';
import { useDraftText, useIntake } from '../draftContext';

import { DraftField } from './DraftField';

function OtherBrand({ asked, onChoose }: { asked: boolean; onChoose: (brand: string) => void }) {
  const typed = useDraftText('brand');
  const brands = suggestBrands(typed, recordsApi.useFrequentBrandsQuery().data ?? []);
  return (
    <>
      <DraftField name="brand" then="model" autoFocus={asked} autoCapitalize="words" />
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
  const { change, focus, select } = useIntake();
  const store = useAppStore();
  const brand = useDraftText('brand');
  const [asked, setAsked] = useState(false);
  const isQuick = QUICK_BRANDS.includes(brand);
  // Once shown, the field stays while it is emptied and typed in again.
  const [wasOther, setWasOther] = useState(false);
  const isOther = !isQuick && (asked || wasOther || brand !== '');
  if (isOther !== wasOther) setWasOther(isOther);

  /** One brand's model does not follow to another. Free text stays. */
  function setBrand(chosen: string) {
    const isStranded = chosen !== brand && isListedModel(draftFields(select(store.getState())));
    change(isStranded && brand ? { brand: chosen, model: '' } : { brand: chosen });
  }

  function choose(chosen: string) {
    setAsked(false);
    setBrand(chosen);
    focus('model');
  }

  function chooseOther() {
    setAsked(true);
    if (isOther) focus('brand');
    else setBrand('');
  }

  return (
    <>
      <ChipGroup label={t('Maker')}>
        {QUICK_BRANDS.map((quick) => (
          <Chip key={quick} label={quick} chosen={quick === brand} onPress={() => choose(quick)} />
        ))}
        <Chip label={t('Other')} chosen={isOther} onPress={chooseOther} />
      </ChipGroup>
      {(isOther || asked) && <OtherBrand asked={asked} onChoose={choose} />}
    </>
  );
}
