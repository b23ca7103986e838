import { StyleSheet, type TextStyle } from 'react-native';

import { colors, type Tone } from './theme';

/** A style for each colour. Declared styles become classes in a browser, where an inline one is compiled at every draw. */
export const byTone = (styleOf: (color: string) => TextStyle) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, styleOf(color)])) as Record<
      Tone,
      TextStyle
    >,
  );
