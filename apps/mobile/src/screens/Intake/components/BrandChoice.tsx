import { useState } from 'react';

import { draftFields, isListedModel, QUICK_BRANDS, suggestBrands } from '@parchi/rules';
import { Pill, Pills } from '@parchi/widgets';

import { recordsApi } from '../../../store/recordsApi';
import { useAppStore } from '../../../store/store';
import { useDraftText, useIntake } from '../draftContext';

import { DraftField } from './DraftField';

function OtherBrand({ asked, onChoose }: { asked: boolean; onChoose: (brand: string) => void }) {
  const typed = useDraftText('brand');
  const brands = suggestBrands(typed, recordsApi.useFrequentBrandsQuery().data ?? []);
  return (
    <>
      <DraftField name="brand" then="model" label="Brand" autoFocus={asked} autoCapitalize="words" />
      {!brands.includes(typed) && (
        <Pills oneLine label="Suggested makers">
          {brands.map((brand) => (
            <Pill key={brand} label={brand} onPress={() => onChoose(brand)} />
          ))}
        </Pills>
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
      <Pills label="Maker">
        {QUICK_BRANDS.map((quick) => (
          <Pill key={quick} label={quick} chosen={quick === brand} onPress={() => choose(quick)} />
        ))}
        <Pill label="Other" chosen={isOther} onPress={chooseOther} />
      </Pills>
      {(isOther || asked) && <OtherBrand asked={asked} onChoose={choose} />}
    </>
  );
}
