import { skipToken } from '@reduxjs/toolkit/query';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import type { CustomerListing } from '@parchi/records';
import { formatPhone, t } from '@parchi/rules';
import { EmptyState, ListRow, useAsk } from '@parchi/widgets';

import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useAction } from '../../hooks/useAction';
import { recordsApi } from '../../store/recordsApi';

const detailOf = ({ phone, jobCount }: CustomerListing) =>
  `${formatPhone(phone)} · ${t('{count, plural, one {# job} other {# jobs}}', { count: jobCount })}`;

export function CustomersScreen() {
  const ask = useAsk();
  const list = recordsApi.useCustomersInfiniteQuery();
  const [search, setSearch] = useState('');
  const searching = search.trim() !== '';
  const matches = recordsApi.useCustomerMatchesQuery(searching ? search : skipToken);
  const [deleteCustomer] = recordsApi.useDeleteCustomerMutation();

  const offerDeletion = useAction(t('The customer was not deleted'), async (customer: CustomerListing) => {
    const question = { title: customer.name, text: detailOf(customer), dismiss: t('Close') };
    if (await ask({ ...question, choices: { delete: t('Delete customer') }, destructive: true })) {
      await deleteCustomer(customer.id).unwrap();
    }
  });

  return (
    <Screen
      list
      title={t('Customers')}
      pinned={
        <SearchField
          value={search}
          onChangeText={setSearch}
          inputMode="tel"
          placeholder={t('Phone, or its first or last 4 digits')}
        />
      }
    >
      <FlashList
        data={searching ? matches.data : list.data?.pages.flatMap(({ customers }) => customers)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ListRow
            icon="account-outline"
            title={item.name}
            detail={detailOf(item)}
            onPress={() => offerDeletion(item)}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => !searching && list.hasNextPage && void list.fetchNextPage()}
        ListEmptyComponent={
          <Loaded query={list}>
            {() => (
              <EmptyState
                icon="account-outline"
                text={
                  searching
                    ? t('No match. Type at least four digits of the phone number.')
                    : t('Customers appear here as you take in their devices.')
                }
              />
            )}
          </Loaded>
        }
      />
    </Screen>
  );
}
