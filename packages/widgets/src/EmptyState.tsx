import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { t } from '@parchi/rules';

import { Text } from './Text';
import { colors, space } from './theme';
import { type IconName, ThemedIcon } from './ThemedIcon';

/** Stands where there is nothing to show, and says what to do next. */
export function EmptyState({ icon, text, children }: { icon: IconName; text: string; children?: ReactNode }) {
  return (
    <View style={styles.blank}>
      <ThemedIcon name={icon} tone="accent" size={48} />
      <Text tone="secondary" style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

export function Spinner() {
  return <ActivityIndicator aria-label={t('Loading')} color={colors.primary} style={styles.blank} />;
}

const styles = StyleSheet.create({
  blank: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.m, padding: space.xl },
  text: { textAlign: 'center' },
});
