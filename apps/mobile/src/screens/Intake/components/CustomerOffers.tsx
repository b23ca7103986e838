import { secondPhoneOf, t } from '@parchi/rules';
import { Chip, ChipGroup } from '@parchi/widgets';

import { useDraftText, useIntake } from '../draftContext';
import { useCustomerHistory, usePerson } from '../FromRecords';

/** Each name used on the typed number, unless its only name stands in the field already. */
export function NamesOnNumber() {
  const { change } = useIntake();
  const people = useCustomerHistory()?.people ?? [];
  const chosen = usePerson();
  if (people.every((person) => person === chosen)) return null;
  return (
    <ChipGroup oneLine label={t('Names on this number')}>
      {people.map(({ name }) => (
        <Chip
          key={name}
          icon="account-outline"
          label={name}
          chosen={name === chosen?.name}
          onPress={() => change({ name })}
        />
      ))}
    </ChipGroup>
  );
}

/** Offered and never filled, since it may have been a friend's phone for that day. */
export function LastSecondNumber() {
  const { change } = useIntake();
  const last = usePerson()?.jobs.find(({ messagePhone }) => messagePhone);
  const messagePhone = last && secondPhoneOf(last);
  const typed = useDraftText('messagePhone');
  if (!messagePhone || typed !== '') return null;
  return (
    <ChipGroup label={t('From an earlier job')}>
      <Chip
        icon="history"
        label={t('Same second number {number}', { number: messagePhone })}
        onPress={() => change({ messagePhone })}
      />
    </ChipGroup>
  );
}
