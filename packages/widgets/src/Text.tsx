import { StyleSheet } from 'react-native';

import { byTone } from './byTone';
import { PlainText, type PlainTextProps } from './elements';
import { fonts, type Tone } from './theme';

interface Props extends PlainTextProps {
  kind?: keyof typeof styles;
  tone?: Tone;
}

export function Text({ kind = 'body', tone = 'text', style, ...text }: Props) {
  return <PlainText {...text} style={[styles[kind], inks[tone], style]} />;
}

export const inks = byTone((color) => ({ color }));

// A browser would otherwise make room for the whole of a long unbroken word.
const fits = { flexShrink: 1, minWidth: 0, maxWidth: '100%' } as const;
const sized = (fontFamily: string, fontSize: number) => ({ fontFamily, fontSize, ...fits });

const styles = StyleSheet.create({
  figure: sized(fonts.bold, 24),
  title: sized(fonts.bold, 19),
  strong: sized(fonts.bold, 16),
  body: sized(fonts.regular, 16),
  label: sized(fonts.bold, 14),
  caption: sized(fonts.regular, 14),
  note: sized(fonts.regular, 13),
});
