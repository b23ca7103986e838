import { format } from 'date-fns/format';

import type { Instant } from '@parchi/rules';
import { colors, fonts, radius, space, TOUCH_TARGET } from '@parchi/widgets';

import type { DayInputProps } from './dayPicker';

const isoDay = (day?: Instant) => (day === undefined || Number.isNaN(day) ? undefined : format(day, 'yyyy-MM-dd'));

export const openDayDialog = null;

export function DayInput({ label, day, latest, onChange }: DayInputProps) {
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={isoDay(day)}
      max={isoDay(latest)}
      onChange={(event) => onChange(new Date(`${event.target.value}T00:00`).getTime())}
      style={inputStyle}
    />
  );
}

const inputStyle = {
  boxSizing: 'border-box',
  minHeight: TOUCH_TARGET,
  padding: space.s,
  border: `1px solid ${colors.outline}`,
  borderRadius: radius.control,
  color: colors.text,
  fontFamily: fonts.regular,
  fontSize: 16,
} as const;
