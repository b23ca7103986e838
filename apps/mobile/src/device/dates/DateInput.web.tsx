import { format } from 'date-fns/format';
import type { ComponentProps } from 'react';

import type { Instant } from '@parchi/rules';
import { colors, fonts, radius, space, TOUCH_TARGET } from '@parchi/widgets';

/** How each input writes its value, and what makes that a local time: a bare date would be read as UTC. */
const TYPES = {
  date: { pattern: 'yyyy-MM-dd', time: 'T00:00' },
  'datetime-local': { pattern: "yyyy-MM-dd'T'HH:mm", time: '' },
};

interface Props extends Pick<ComponentProps<'input'>, 'onClick' | 'onFocus' | 'onKeyDown' | 'onBlur'> {
  type: keyof typeof TYPES;
  label: string;
  value: Instant;
  latest?: Instant;
  /** It then covers its parent, and still takes taps and keys. */
  unseen?: boolean;
  /** NaN while the date is incomplete. */
  onChange: (value: Instant) => void;
}

export function DateInput({ type, label, value, latest, unseen, onChange, ...events }: Props) {
  const { pattern, time } = TYPES[type];
  const written = (at = NaN) => (Number.isNaN(at) ? undefined : format(at, pattern));
  return (
    <input
      {...events}
      type={type}
      aria-label={label}
      defaultValue={written(value)}
      max={written(latest)}
      onChange={(event) => onChange(new Date(event.target.value + time).getTime())}
      style={unseen ? UNSEEN : SHOWN}
    />
  );
}

const UNSEEN = { position: 'absolute', inset: 0, width: '100%', opacity: 0, cursor: 'pointer' } as const;
const SHOWN = {
  boxSizing: 'border-box',
  minHeight: TOUCH_TARGET,
  padding: space.s,
  border: `1px solid ${colors.outline}`,
  borderRadius: radius.control,
  color: colors.text,
  fontFamily: fonts.regular,
  fontSize: 16,
} as const;
