import { useState } from 'react';

import { t } from '@parchi/rules';

import { enterCustomer } from '../../../store/intake/intake';
import { useAppDispatch } from '../../../store/store';
import { useDraftText, useIntake } from '../draftContext';

import { NameMatches, PhoneMatches } from './CustomerMatches';
import { LastSecondNumber, NamesOnNumber } from './CustomerOffers';
import { CustomerStanding } from './CustomerStanding';
import { DraftField } from './DraftField';

function NameField() {
  const { change } = useIntake();
  const [typed, setTyped] = useState<string>();
  const name = useDraftText('name');

  function type(text: string) {
    setTyped(text);
    change({ name: text });
  }

  return (
    <>
      <DraftField name="name" autoCapitalize="words" onChangeText={type} />
      <NamesOnNumber />
      <NameMatches retyped={name === typed} />
    </>
  );
}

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
        onChangeText={(phone) => dispatch(enterCustomer(kind, { phone }))}
      />
      <PhoneMatches />
      <NameField />
      {kind === 'fresh' && <CustomerStanding listsJobs />}
      <DraftField
        name="messagePhone"
        inputMode="tel"
        hint={t('Optional. WhatsApp messages go here, for when their WhatsApp is on the device that they leave.')}
      />
      <LastSecondNumber />
    </>
  );
}
