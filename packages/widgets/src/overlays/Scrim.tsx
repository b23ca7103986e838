import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../theme';

/** The second half of the double tap that opened an overlay must not close it. */
const DEAF_MS = 400;

export function useTapBeside(onPress?: () => void) {
  const [shownAt] = useState(Date.now);
  return () => void (Date.now() - shownAt > DEAF_MS && onPress?.());
}

/** Dims the screen behind an overlay. Screen readers and keyboards close it by its own button instead. */
export function Scrim({ onPress }: { onPress?: () => void }) {
  const tap = useTapBeside(onPress);
  return <View aria-hidden onStartShouldSetResponder={() => true} onResponderRelease={tap} style={styles.scrim} />;
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
});
