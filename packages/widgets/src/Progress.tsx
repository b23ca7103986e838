import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { paperTheme } from './paperTheme';
import { colors, radius } from './theme';

/** Paper ignores a zero, and would go on showing the step before. */
const EMPTY = 0.0001;

export function Progress({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      {/* Paper gives its value only to a phone's screen reader. */}
      <View aria-hidden style={styles.bar}>
        <ProgressBar theme={paperTheme} animatedValue={fraction || EMPTY} color={colors.primary} style={styles.bar} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: '100%' },
  bar: { height: 8, borderRadius: radius.control, backgroundColor: colors.border },
});
