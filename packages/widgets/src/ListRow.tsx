import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph, type GlyphName } from './Glyph';
import { colors, space, type Tone } from './theme';
import { Touch } from './Touch';
import { Words } from './Words';

interface Props {
  icon: GlyphName;
  tone?: Tone;
  title?: string;
  detail?: string;
  /** Lines that take the place of the title and detail. */
  children?: ReactNode;
  onPress: () => void;
}

export function ListRow({ icon, tone, title, detail, children, onPress }: Props) {
  return (
    <Touch onPress={onPress} style={styles.row}>
      <Glyph name={icon} tone={tone} size={26} />
      <View style={styles.lines}>
        {title ? <Words kind="strong">{title}</Words> : null}
        {detail ? (
          <Words kind="caption" tone="secondary">
            {detail}
          </Words>
        ) : null}
        {children}
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  lines: { flex: 1 },
});
