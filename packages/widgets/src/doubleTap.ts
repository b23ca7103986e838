import type { GestureResponderEvent } from 'react-native';

const WITHIN_MS = 350;
const WITHIN_DP = 24;

let last = { pageX: NaN, pageY: NaN, timestamp: NaN };

/** Whether this tap is the second of a double tap. */
export function repeatsLastTap(event?: GestureResponderEvent) {
  const { pageX = NaN, pageY = NaN, timestamp = NaN } = event?.nativeEvent ?? {};
  const repeats =
    timestamp - last.timestamp < WITHIN_MS && Math.hypot(pageX - last.pageX, pageY - last.pageY) < WITHIN_DP;
  last = { pageX, pageY, timestamp };
  return repeats;
}
