import { StyleSheet, View } from 'react-native';

import type { PressableProps } from './Pressable';

const MARK = { pressable: true };

/** A browser tracks presses and double taps itself, and the page's style sheet dims what is pressed. */
export function Pressable({ style, disabled, onPressIn, onPress, ...view }: PressableProps) {
  function onClick(event: MouseEvent) {
    event.stopPropagation();
    onPress(event.detail > 1);
  }
  // Only a button clicks by itself at these keys.
  function onKeyDown(event: KeyboardEvent) {
    if (view.role === 'button' || (event.key !== ' ' && event.key !== 'Enter')) return;
    event.preventDefault();
    onPress(false);
  }
  const events = !disabled && { dataSet: MARK, onClick, onKeyDown, onPointerDown: onPressIn };
  return (
    <View
      tabIndex={disabled ? -1 : 0}
      aria-disabled={disabled}
      {...view}
      {...(events as object)}
      style={[styles.pressable, style]}
    />
  );
}

const styles = StyleSheet.create({ pressable: { cursor: 'pointer' } });
