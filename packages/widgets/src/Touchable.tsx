import { type Ref, useId } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { repeatsLastTap } from './doubleTap';
import { TOUCH_TARGET } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

let lastPressed: string | undefined;

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, onPress, role = 'button', ...pressable }: TouchableProps) {
  const id = useId();
  // The second half of a double tap must not press whatever the first brought under the finger.
  function press(event: GestureResponderEvent) {
    if (repeatsLastTap(event) && lastPressed !== id) return;
    lastPressed = id;
    onPress();
  }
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
      onPress={press}
      style={({ pressed }) => [styles.target, style, (pressed || pressable.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  dimmed: { opacity: 0.6 },
});
