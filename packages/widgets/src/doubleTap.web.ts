/** A browser counts the clicks of a double tap itself. */
export const repeatsLastTap = (event?: { nativeEvent?: { detail?: number } }) => (event?.nativeEvent?.detail ?? 0) > 1;
