import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { colors, radius, space, type Tone } from './theme';
import { type IconName, ThemedIcon } from './ThemedIcon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  look?: 'filled' | 'outlined' | 'plain';
  tone?: Tone;
  /** Takes the spare width of its row. */
  grow?: boolean;
}

/** A button whose label wraps, where Paper's would cut it off at large text sizes. */
export function Button({ label, icon, look = 'outlined', tone = 'primary', grow, style, ...touch }: ButtonProps) {
  const ink = look === 'filled' ? 'onPrimary' : tone;
  const paint = { filled: { backgroundColor: colors[tone] }, outlined: { borderColor: colors[tone] }, plain: null };
  return (
    <Touchable aria-label={label} {...touch} style={[styles.action, paint[look], grow && styles.grow, style]}>
      {icon && <ThemedIcon name={icon} tone={ink} size={20} />}
      <Text kind={look === 'plain' ? 'label' : 'strong'} tone={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  tone,
  ...touch
}: TouchableProps & { label: string; icon: IconName; tone?: Tone }) {
  return (
    <Touchable aria-label={label} {...touch} style={[styles.icon, touch.style]}>
      <ThemedIcon name={icon} tone={tone} size={24} />
    </Touchable>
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
