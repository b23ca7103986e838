import { StyleSheet } from 'react-native';

import { Glyph, type GlyphName } from './Glyph';
import { colors, radius, space, type Tone } from './theme';
import { Touch, type TouchProps } from './Touch';
import { Words } from './Words';

export interface ActionProps extends TouchProps {
  label: string;
  icon?: GlyphName;
  look?: 'filled' | 'outlined' | 'plain';
  tone?: Tone;
  /** Takes the spare width of its row. */
  grow?: boolean;
}

/** A button whose label wraps, where Paper's would cut it off at large text sizes. */
export function Action({ label, icon, look = 'outlined', tone = 'primary', grow, style, ...touch }: ActionProps) {
  const ink = look === 'filled' ? 'onPrimary' : tone;
  const paint = { filled: { backgroundColor: colors[tone] }, outlined: { borderColor: colors[tone] }, plain: null };
  return (
    <Touch aria-label={label} {...touch} style={[styles.action, paint[look], grow && styles.grow, style]}>
      {icon && <Glyph name={icon} tone={ink} size={20} />}
      <Words kind={look === 'plain' ? 'label' : 'strong'} tone={ink} style={styles.label}>
        {label}
      </Words>
    </Touch>
  );
}

export function IconAction({
  label,
  icon,
  tone,
  ...touch
}: TouchProps & { label: string; icon: GlyphName; tone?: Tone }) {
  return (
    <Touch aria-label={label} {...touch} style={[styles.icon, touch.style]}>
      <Glyph name={icon} tone={tone} size={24} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  grow: { flexGrow: 1, paddingHorizontal: space.s },
  label: { textAlign: 'center' },
  icon: { alignItems: 'center' },
});
