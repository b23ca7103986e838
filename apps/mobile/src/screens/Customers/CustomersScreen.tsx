import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';

import type { CustomerListing } from '@parchi/records';
import { isSearch, t } from '@parchi/rules';
import { EmptyState, ListRow, Notice, Text } from '@parchi/widgets';

import { PagedList } from '../../components/lists/PagedList';
import { SearchField } from '../../components/lists/SearchField';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useVisit, useVisitState } from '../../hooks/useVisit';
import { recordsApi } from '../../store/recordsApi';

import { detailOf } from './customerDetail';

function CustomerRow({ customer }: { customer: CustomerListing }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="account-outline"
      title={customer.name}
      detail={detailOf(customer)}
      onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
    >
      {customer.foundAs ? <Text kind="caption">{t('Also used by {name}', { name: customer.foundAs })}</Text> : null}
    </ListRow>
  );
}

export function CustomersScreen() {
  const visit = useVisit();
  const [search, setSearch] = useVisitState(visit, '');
  const searching = isSearch(search);
  const list = recordsApi.useCustomersInfiniteQuery();
  const found = recordsApi.useFoundCustomersQuery(searching ? search : skipToken);
  const nobody = searching
    ? t('No match. Try part of the name or phone number.')
    : t('Customers appear here as you take in their devices.');

  return (
    <Screen
      list
      title={t('Customers')}
      pinned={<SearchField value={search} onChangeText={setSearch} placeholder={t('Name or phone')} />}
    >
      <PagedList
        contentKey={`${visit} ${search}`}
        data={searching ? found.data?.customers : list.data?.pages.flatMap(({ customers }) => customers)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CustomerRow customer={item} />}
        onEndReached={() => !searching && list.hasNextPage && void list.fetchNextPage()}
        ListFooterComponent={
          searching && found.data?.more ? <Notice text={t('More customers match. Type more to find them.')} /> : null
        }
        ListEmptyComponent={
          <Loaded<unknown> query={searching ? found : list}>
            {() => <EmptyState icon="account-outline" text={nobody} />}
          </Loaded>
        }
      />
    </Screen>
  );
}
