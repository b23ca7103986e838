import { useMemo } from 'react';

import { chooseDevice, type Device, deviceKey, deviceName, modelSuggester, t } from '@parchi/rules';
import { Chip, ChipGroup } from '@parchi/widgets';

import { recordsApi } from '../../../store/recordsApi';
import { useDraft, useDraftText, useIntake } from '../draftContext';

import { DraftField } from './DraftField';

export function ModelField() {
  const { change, focus, current } = useIntake();
  const brand = useDraftText('brand');
  const model = useDraftText('model');
  const prefilled = useDraft((draft) => draft.brand === null);
  const { data: frequent } = recordsApi.useFrequentModelsQuery(prefilled ? '' : brand);
  const suggest = useMemo(() => modelSuggester(brand, frequent ?? [], { prefilled }), [brand, frequent, prefilled]);
  const suggestions = suggest(model);
  const isSettled = suggestions.some((device) => device.brand === brand && device.model === model);

  function choose(device: Device) {
    change(chooseDevice(current(), device));
    focus('problem');
  }

  return (
    <>
      <DraftField name="model" then="imei" autoCapitalize="words" />
      {!isSettled && (brand || model) && suggestions.length > 0 ? (
        <ChipGroup oneLine label={t('Suggestions')}>
          {suggestions.map((device) => (
            <Chip
              key={deviceKey(device)}
              label={device.brand === brand ? device.model : deviceName(device)}
              onPress={() => choose(device)}
            />
          ))}
        </ChipGroup>
      ) : null}
    </>
  );
}
