import type { Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type View, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from './theme';

export interface TouchProps extends Omit<PressableProps, 'style' | 'onPress'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touch({ style, onPress, role = 'button', ...pressable }: TouchProps) {
  // In a browser, Pressable answers the space bar only as a button.
  const spaceBar = role !== 'button' && {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...pressable}
      {...(spaceBar as object)}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, (pressed || pressable.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  dimmed: { opacity: 0.6 },
});
