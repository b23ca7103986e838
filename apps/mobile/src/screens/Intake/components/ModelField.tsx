import { useMemo } from 'react';

import { chooseDevice, type Device, deviceKey, deviceName, draftFields, modelSuggester, t } from '@parchi/rules';
import { Chip, ChipGroup, Deferred } from '@parchi/widgets';

import { recordsApi } from '../../../store/recordsApi';
import { useDraft, useDraftText, useIntake } from '../draftContext';

import { DraftField } from './DraftField';

function Suggestions() {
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

  if (isSettled || !(brand || model) || suggestions.length === 0) return null;
  return (
    <ChipGroup oneLine label={t('Suggestions')}>
      {suggestions.map((device) => (
        <Chip
          key={deviceKey(device)}
          label={device.brand === brand ? device.model : deviceName(device)}
          onPress={() => choose(device)}
        />
      ))}
    </ChipGroup>
  );
}

export function ModelField() {
  const isPrefilled = useDraft((draft) => draft.model === null && draftFields(draft).model !== '');
  return (
    <>
      <DraftField name="model" then="imei" autoCapitalize="words" />
      <Deferred>{!isPrefilled && <Suggestions />}</Deferred>
    </>
  );
}
