import type { GestureResponderEvent } from 'react-native';

/** A browser counts the clicks of a double tap itself. */
export const repeatsLastTap = (event?: GestureResponderEvent) =>
  ((event?.nativeEvent as Partial<UIEvent> | undefined)?.detail ?? 0) > 1;
