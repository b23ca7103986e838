import { deviceKey, deviceName, draftFields, t } from '@parchi/rules';
import { Chip, ChipGroup, Heading } from '@parchi/widgets';

import { useDraft, useIntake } from '../draftContext';
import { useCustomerHistory } from '../useCustomerHistory';

export function KnownDevices() {
  const { change } = useIntake();
  const history = useCustomerHistory();
  const chosenKey = useDraft((draft) => deviceKey(draftFields(draft)));
  if (!history?.devices.length) return null;
  const label = t('Devices of {name}', { name: history.name });
  return (
    <>
      <Heading>{label}</Heading>
      <ChipGroup oneLine label={label}>
        {history.devices.map((device) => (
          <Chip
            key={deviceKey(device)}
            icon="history"
            label={deviceName(device)}
            chosen={deviceKey(device) === chosenKey}
            // As a prefill, it goes when the number changes.
            onPress={() => change({ brand: null, model: null, prefill: { name: history.name, ...device } })}
          />
        ))}
      </ChipGroup>
    </>
  );
}
