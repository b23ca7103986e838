import { FlashList } from '@shopify/flash-list';

import type { CustomerListing } from '@parchi/records';
import { countOf, formatPhone } from '@parchi/rules';
import { Blank, ListRow, useAsk } from '@parchi/widgets';

import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { recordsApi } from '../../store/recordsApi';

const detailOf = ({ phone, jobCount }: CustomerListing) => `${formatPhone(phone)} · ${countOf(jobCount, 'job')}`;

export function CustomersScreen() {
  const ask = useAsk();
  const list = recordsApi.useCustomersInfiniteQuery();
  const [deleteCustomer] = recordsApi.useDeleteCustomerMutation();

  const offerDeletion = useAction('The customer was not deleted', async (customer: CustomerListing) => {
    const question = { title: customer.name, text: detailOf(customer), dismiss: 'Close' };
    if (await ask({ ...question, choices: ['Delete customer'], destructive: true })) {
      await deleteCustomer(customer.id).unwrap();
    }
  });

  return (
    <Screen list title="Customers">
      <FlashList
        data={list.data?.pages.flatMap(({ customers }) => customers)}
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
        onEndReached={() => list.hasNextPage && void list.fetchNextPage()}
        ListEmptyComponent={
          <Loaded query={list}>
            {() => <Blank icon="account-outline" text="Customers appear here as you take in their devices." />}
          </Loaded>
        }
      />
    </Screen>
  );
}
