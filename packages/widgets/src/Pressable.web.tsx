import { StyleSheet } from 'react-native';

import { Box } from './elements';
import type { PressableProps } from './Pressable';

/** A browser tracks presses and double taps itself, and the page's style sheet dims what is pressed. */
export function Pressable(props: PressableProps) {
  const { style, disabled, onPressIn, onPress, accessibilityState: _phoneOnly, ...view } = props;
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
  const events = !disabled && { 'data-pressable': true, onClick, onKeyDown, onPointerDown: onPressIn };
  return (
    <Box
      tabIndex={disabled ? -1 : 0}
      aria-disabled={disabled || undefined}
      {...view}
      {...(events as object)}
      style={[styles.pressable, style]}
    />
  );
}

const styles = StyleSheet.create({ pressable: { cursor: 'pointer' } });
