import { format } from 'date-fns/format';

import { colors, fonts, HStack, radius, space, Text, TOUCH_TARGET } from '@parchi/widgets';

import type { DateTimeFieldProps } from './DateTimeField';

export function DateTimeField({ label, value, onChange }: DateTimeFieldProps) {
  return (
    <HStack spread>
      <Text tone="secondary">{label}</Text>
      <input
        type="datetime-local"
        aria-label={label}
        defaultValue={Number.isNaN(value) ? '' : format(value, "yyyy-MM-dd'T'HH:mm")}
        onChange={(event) => onChange(new Date(event.target.value).getTime())}
        style={inputStyle}
      />
    </HStack>
  );
}

const inputStyle = {
  boxSizing: 'border-box',
  minHeight: TOUCH_TARGET,
  maxWidth: '100%',
  padding: space.s,
  border: `1px solid ${colors.outline}`,
  borderRadius: radius.control,
  color: colors.text,
  fontFamily: fonts.regular,
  fontSize: 16,
} as const;
