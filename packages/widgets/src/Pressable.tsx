import { type GestureResponderEvent, Pressable as NativePressable, type ViewProps } from 'react-native';

import type { BoxProps } from './elements';
import { DIMMED } from './theme';

export interface PressableProps extends BoxProps, Pick<ViewProps, 'accessibilityState'> {
  disabled?: boolean;
  /** A finger has come down, and may yet slide away. */
  onPressIn?: () => void;
  /** `repeats` is true for the second tap of a double tap. */
  onPress: (repeats: boolean) => void;
}

const WITHIN_MS = 350;
const WITHIN_DP = 24;

let last = { pageX: NaN, pageY: NaN, timestamp: NaN };

function repeatsLastTap(event?: GestureResponderEvent) {
  const { pageX = NaN, pageY = NaN, timestamp = NaN } = event?.nativeEvent ?? {};
  const repeats =
    timestamp - last.timestamp < WITHIN_MS && Math.hypot(pageX - last.pageX, pageY - last.pageY) < WITHIN_DP;
  last = { pageX, pageY, timestamp };
  return repeats;
}

/** Dimmed while it is pressed. */
export function Pressable({ style, onPress, ...view }: PressableProps) {
  return (
    <NativePressable
      {...view}
      onPress={(event) => onPress(repeatsLastTap(event))}
      style={({ pressed }) => [style, pressed && DIMMED]}
    />
  );
}
