import { t } from '@parchi/rules';

import { enterCustomer } from '../../../store/intake';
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
        inputMode="tel"
        hint={t('The full number, or its first or last 4 digits.')}
        onChangeText={(typed) => dispatch(enterCustomer(kind, { phone: typed }))}
      />
      <CustomerMatches />
      <DraftField name="name" autoCapitalize="words" />
      <DraftField
        name="messagePhone"
        inputMode="tel"
        hint={t('Optional. WhatsApp messages go here, for when their WhatsApp is on the device that they leave.')}
      />
      {kind === 'fresh' && <CustomerStanding />}
    </>
  );
}
