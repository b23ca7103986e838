import { StyleSheet, View } from 'react-native';

import type { SheetFrameProps } from './SheetFrame';

/** It does not slide, since a browser would scroll to the focused field while that is still below the screen. */
export function SheetFrame({ children }: SheetFrameProps) {
  return <View style={styles.frame}>{children}</View>;
}

const styles = StyleSheet.create({ frame: { position: 'absolute', left: 0, right: 0, bottom: 0 } });
