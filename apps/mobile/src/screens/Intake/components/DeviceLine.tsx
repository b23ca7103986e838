import { StyleSheet } from 'react-native';

import { deviceName, draftFields, formatMoney, t } from '@parchi/rules';
import { Box, space, Text, ThemedIcon, Touchable } from '@parchi/widgets';

import { useDraft, useDraftText, useIntake } from '../draftContext';
import { useCustomerHistory } from '../FromRecords';

/** Whose device is being taken in, for the app bar of a short window. A tap goes back to its brand and model. */
export function DeviceLine({ onUnfold }: { onUnfold: () => void }) {
  const { kind, change, focus } = useIntake();
  const device = useDraft((draft) => deviceName(draftFields(draft))) || t('No device chosen');
  const name = useDraftText('name');
  const { dues = 0, people = [] } = useCustomerHistory() ?? {};
  const amount = formatMoney(dues);
  const isShared = people.some((person) => person.name !== name);
  const owed = isShared ? t('Number owes {amount}', { amount }) : t('{amount} due', { amount });
  const owes = kind === 'fresh' && dues > 0;
  const spoken = [t('Change device: {device}', { device }), name, owes && owed].filter(Boolean).join(' ');

  function unfold() {
    change({ step: 'device' });
    focus('model');
    onUnfold();
  }

  return (
    <Touchable aria-label={spoken} onPress={unfold}>
      <Box style={styles.line}>
        <Text kind="strong" numberOfLines={1}>
          {device}
        </Text>
        <ThemedIcon name="pencil-outline" tone="secondary" size={18} />
      </Box>
      <Box style={styles.line}>
        <Text kind="note" tone="secondary" numberOfLines={1}>
          {name}
        </Text>
        {owes && (
          <Text kind="note" tone="warning" style={styles.dues}>
            {owed}
          </Text>
        )}
      </Box>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  dues: { flexShrink: 0 },
});
