import { skipToken } from '@reduxjs/toolkit/query';
import { View } from 'react-native';

import { chooseCustomer, type Customer, parsePhone, phoneFragment, phoneOf, t } from '@parchi/rules';
import { ListRow } from '@parchi/widgets';

import { enterCustomer } from '../../../store/intake';
import { recordsApi } from '../../../store/recordsApi';
import { useAppDispatch } from '../../../store/store';
import { useDraftText, useIntake } from '../draftContext';

/** The customers that part of a number could belong to. A tap fills them in and moves on. */
export function CustomerMatches() {
  const { kind, change } = useIntake();
  const dispatch = useAppDispatch();
  const typed = useDraftText('phone');
  const isPart = phoneFragment(typed) !== null && parsePhone(typed).value === undefined;
  const { data: matches } = recordsApi.useCustomerMatchesQuery(isPart ? typed : skipToken);
  if (!isPart || !matches?.length) return null;

  async function choose(customer: Customer) {
    await dispatch(enterCustomer(kind, chooseCustomer(customer)));
    if (kind === 'fresh') change({ step: 'device' });
  }

  return (
    <View role="group" aria-label={t('Matching customers')}>
      {matches.map((customer) => (
        <ListRow
          key={customer.id}
          icon="account-outline"
          title={customer.name}
          detail={phoneOf(customer)}
          onPress={() => choose(customer)}
        />
      ))}
    </View>
  );
}
