import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph, type GlyphName } from './Glyph';
import { Across } from './layout';
import { radius, space, tints } from './theme';
import { Words } from './Words';

type NoticeTone = keyof typeof tints;

const ICONS: Record<NoticeTone, GlyphName> = {
  info: 'information-outline',
  good: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface Props {
  tone?: NoticeTone;
  icon?: GlyphName;
  text: string;
  /** Buttons, which stand at the right or, with no room there, below. */
  children?: ReactNode;
}

export function Notice({ tone = 'info', icon = ICONS[tone], text, children }: Props) {
  return (
    <Across
      aria-live="polite"
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tints[tone] }]}
    >
      <View style={styles.message}>
        <Glyph name={icon} tone={tone} />
        <Words kind="caption">{text}</Words>
      </View>
      {children}
    </Across>
  );
}

const styles = StyleSheet.create({
  notice: { justifyContent: 'flex-end', columnGap: 0, rowGap: 0, borderRadius: radius.control },
  message: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexBasis: 170, gap: space.s, padding: space.s },
});
