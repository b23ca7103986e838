import { useMemo } from 'react';

import { type Device, deviceKey, deviceName, modelSuggester, t } from '@parchi/rules';
import { Chip, ChipGroup } from '@parchi/widgets';

import { recordsApi } from '../../../store/recordsApi';
import { useDraftText, useIntake } from '../draftContext';

import { DraftField } from './DraftField';

export function ModelField() {
  const { change, focus } = useIntake();
  const brand = useDraftText('brand');
  const model = useDraftText('model');
  const { currentData: frequent } = recordsApi.useFrequentModelsQuery(brand);
  const suggest = useMemo(() => modelSuggester(brand, frequent ?? []), [brand, frequent]);
  const suggestions = suggest(model);
  const isSettled = suggestions.some((device) => brand !== '' && device.model === model);

  function choose(device: Device) {
    change(device);
    focus('problem');
  }

  return (
    <>
      <DraftField
        name="model"
        then="imei"
        autoCapitalize="words"
        // A typed model makes the brand beside it the operator's own, so it outlasts the prefill.
        onChangeText={(typed) => change(brand ? { brand, model: typed } : { model: typed })}
      />
      {!isSettled && (brand || model) && suggestions.length > 0 ? (
        <ChipGroup oneLine label={t('Suggestions')}>
          {suggestions.map((device) => (
            <Chip
              key={deviceKey(device)}
              label={brand ? device.model : deviceName(device)}
              onPress={() => choose(device)}
            />
          ))}
        </ChipGroup>
      ) : null}
    </>
  );
}
