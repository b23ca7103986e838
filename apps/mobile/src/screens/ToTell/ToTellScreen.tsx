import { FlashList } from '@shopify/flash-list';

import { t } from '@parchi/rules';
import { EmptyState } from '@parchi/widgets';

import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { recordsApi } from '../../store/recordsApi';

import { ReminderRow } from './ReminderRow';

export function ToTellScreen() {
  const list = recordsApi.useToTellInfiniteQuery();
  return (
    <Screen list title={t('To tell')}>
      <FlashList
        data={list.data?.pages.flatMap(({ reminders }) => reminders)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ReminderRow reminder={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => list.hasNextPage && void list.fetchNextPage()}
        ListEmptyComponent={
          <Loaded query={list}>
            {() => <EmptyState icon="check-all" text={t('Nobody is waiting to hear from you today.')} />}
          </Loaded>
        }
      />
    </Screen>
  );
}
