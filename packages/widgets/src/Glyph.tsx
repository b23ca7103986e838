import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { colors, type Tone } from './theme';

export type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

export const glyphFont = MaterialCommunityIcons.font;

/** An icon is decoration: the control around it carries the name. */
export function Glyph({ name, tone = 'primary', size = 22 }: { name: GlyphName; tone?: Tone; size?: number }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[tone]} />;
}
