import { enterPhone } from '../../../store/intake';
import { useAppDispatch } from '../../../store/store';
import { useIntake } from '../draftContext';

import { CustomerMatches } from './CustomerMatches';
import { CustomerStanding } from './CustomerStanding';
import { DraftField } from './DraftField';

export function CustomerStep() {
  const { kind } = useIntake();
  const dispatch = useAppDispatch();
  return (
    <>
      <DraftField
        name="phone"
        then="name"
        label="Phone"
        inputMode="tel"
        hint="The full number, or its first or last 4 digits."
        onChangeText={(typed) => dispatch(enterPhone(kind, typed))}
      />
      <CustomerMatches />
      <DraftField name="name" label="Name" autoCapitalize="words" />
      <DraftField
        name="messagePhone"
        label="Second number"
        inputMode="tel"
        hint="Optional. WhatsApp messages go here, for when their WhatsApp is on the device that they leave."
      />
      {kind === 'fresh' && <CustomerStanding />}
    </>
  );
}
