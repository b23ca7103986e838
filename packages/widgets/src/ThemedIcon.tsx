import { StyleSheet } from 'react-native';

import glyphs from '../fonts/icons.json';

import { PlainText } from './elements';
import { inks } from './Text';
import { fonts, type Tone } from './theme';

/** Only these are in the font. scripts/subsetFonts.ts adds others. */
export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: keyof typeof sizes;
}

/** An icon is decoration: the control around it carries the name. */
export function ThemedIcon({ name, tone = 'primary', size = 22 }: Props) {
  return (
    <PlainText aria-hidden allowFontScaling={false} style={[sizes[size], inks[tone]]}>
      {String.fromCodePoint(glyphs[name])}
    </PlainText>
  );
}

const sized = (fontSize: number) => ({ fontFamily: fonts.icons, fontSize, userSelect: 'none' }) as const;

const sizes = StyleSheet.create({
  14: sized(14),
  18: sized(18),
  20: sized(20),
  22: sized(22),
  24: sized(24),
  26: sized(26),
  28: sized(28),
  48: sized(48),
});
