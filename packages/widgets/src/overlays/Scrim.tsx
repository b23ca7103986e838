import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../theme';

/** The second half of the double tap that opened an overlay must not close it. */
const DEAF_MS = 400;

/** Dims the screen behind an overlay. Screen readers and keyboards close it by its own button instead. */
export function Scrim({ onPress }: { onPress?: () => void }) {
  const [shownAt] = useState(Date.now);
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => Date.now() - shownAt > DEAF_MS && onPress?.()}
      style={styles.scrim}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
});
