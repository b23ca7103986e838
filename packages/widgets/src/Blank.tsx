import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Glyph, type GlyphName } from './Glyph';
import { colors, space } from './theme';
import { Words } from './Words';

/** Stands where there is nothing to show, and says what to do next. */
export function Blank({ icon, text, children }: { icon: GlyphName; text: string; children?: ReactNode }) {
  return (
    <View style={styles.blank}>
      <Glyph name={icon} tone="accent" size={48} />
      <Words tone="secondary" style={styles.text}>
        {text}
      </Words>
      {children}
    </View>
  );
}

export function Waiting() {
  return <ActivityIndicator aria-label="Loading" color={colors.primary} style={styles.blank} />;
}

const styles = StyleSheet.create({
  blank: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.m, padding: space.xl },
  text: { textAlign: 'center' },
});
