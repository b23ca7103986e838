import Icons, { type IconName } from './icons';
import { colors, type Tone } from './theme';

export type { IconName };

/** An icon is decoration: the control around it carries the name. */
export function ThemedIcon({ name, tone = 'primary', size = 22 }: { name: IconName; tone?: Tone; size?: number }) {
  return <Icons aria-hidden name={name} size={size} color={colors[tone]} />;
}
