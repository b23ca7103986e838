import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { colors, type Tone } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFont = MaterialCommunityIcons.font;

/** An icon is decoration: the control around it carries the name. */
export function ThemedIcon({ name, tone = 'primary', size = 22 }: { name: IconName; tone?: Tone; size?: number }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[tone]} />;
}
