import { chooseDevice, deviceKey, deviceName, devicesOf, draftFields, t } from '@parchi/rules';
import { Chip, ChipGroup, Heading } from '@parchi/widgets';

import { useShortWindow } from '../../../hooks/useShortWindow';
import { useDraft, useIntake } from '../draftContext';
import { usePerson } from '../FromRecords';

/** The devices that this person has brought before. A relative's stay with the relative. */
export function KnownDevices() {
  const { change, focus, current } = useIntake();
  const person = usePerson();
  const isShort = useShortWindow();
  const chosenKey = useDraft((draft) => deviceKey(draftFields(draft)));
  const devices = devicesOf(person?.jobs ?? []);
  if (!person || devices.length === 0) return null;
  const label = t('Devices of {name}', { name: person.name });
  return (
    <>
      {!isShort && <Heading>{label}</Heading>}
      <ChipGroup oneLine label={label}>
        {devices.map((device) => (
          <Chip
            key={deviceKey(device)}
            icon="history"
            label={deviceName(device)}
            chosen={deviceKey(device) === chosenKey}
            onPress={() => {
              change(chooseDevice(current(), device));
              focus('problem');
            }}
          />
        ))}
      </ChipGroup>
    </>
  );
}
