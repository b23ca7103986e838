import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { daysAfter, formatDate, type Instant, t } from '@parchi/rules';
import { Button, EmptyState, IconButton, space, Text } from '@parchi/widgets';

import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { recordsApi } from '../../store/recordsApi';

import { DayTotals } from './DayTotals';
import { MoneyRow } from './MoneyRow';

export function DayMoneyScreen() {
  /** Null follows today across midnight. */
  const [chosen, setChosen] = useState<Instant | null>(null);
  const query = recordsApi.useDayMoneyQuery(chosen);
  const { data } = query;

  function step(days: number) {
    if (!data) return;
    const day = daysAfter(chosen ?? data.today, days);
    setChosen(day < data.today ? day : null);
  }

  const stepper = data && (
    <View style={styles.stepper}>
      <IconButton label={t('Previous day')} icon="arrow-left" onPress={() => step(-1)} />
      <Text role="heading" aria-level={2} aria-live="polite" kind="strong">
        {formatDate(data.day)}
      </Text>
      <IconButton label={t('Next day')} icon="arrow-right" disabled={chosen === null} onPress={() => step(1)} />
    </View>
  );

  return (
    <Screen
      list
      title={chosen === null ? t("Today's money") : t("The day's money")}
      actions={chosen !== null && <Button look="plain" label={t('Today')} onPress={() => setChosen(null)} />}
      pinned={stepper}
    >
      <Loaded query={query}>
        {({ day, rows, takings }) => (
          <FlashList
            key={day}
            data={rows}
            renderItem={({ item }) => <MoneyRow row={item} />}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={<DayTotals takings={takings} />}
            ListEmptyComponent={<EmptyState icon="cash" text={t('No payments or refunds on this day.')} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: space.xs },
});
