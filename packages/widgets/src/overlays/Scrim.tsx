import { StyleSheet, View } from 'react-native';

import { colors } from '../theme';

/** Dims the screen behind an overlay. Screen readers and keyboards close it by its own button instead. */
export function Scrim({ onPress }: { onPress: () => void }) {
  return <View aria-hidden onStartShouldSetResponder={() => true} onResponderRelease={onPress} style={styles.scrim} />;
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
});
