import { useId } from 'react';
import { StyleSheet } from 'react-native';

import { Pressable, type PressableProps } from './Pressable';
import { DIMMED, TOUCH_TARGET } from './theme';

export interface TouchableProps extends PressableProps {
  onPress: () => void;
}

let lastPressed: string | undefined;

/** The second half of a double tap must not press whatever the first brought under the finger. */
function counts(id: string, repeats: boolean) {
  if (repeats && lastPressed !== id) return false;
  lastPressed = id;
  return true;
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, onPress, role = 'button', ...pressable }: TouchableProps) {
  const id = useId();
  return (
    <Pressable
      {...pressable}
      role={role}
      onPress={(repeats) => counts(id, repeats) && onPress()}
      style={[styles.target, style, pressable.disabled && DIMMED]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
});
