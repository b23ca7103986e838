import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { type Instant, lastMidnight } from '@parchi/rules';

import { pickerWords } from './pickerWords';

export interface DayRequest {
  label: string;
  day: Instant;
  latest?: Instant;
}

export interface DayInputProps extends DayRequest {
  /** NaN while the date is incomplete. */
  onChange: (day: Instant) => void;
}

const pickerProps = ({ day, latest }: DayRequest, onChange: DayInputProps['onChange']) => ({
  mode: 'date' as const,
  value: new Date(day),
  maximumDate: latest === undefined ? undefined : new Date(latest),
  onValueChange: (_event: unknown, picked: Date) => onChange(lastMidnight(picked.getTime())),
});

const openAndroidDialog = (request: DayRequest) =>
  new Promise<Instant | undefined>((resolve) =>
    DateTimePickerAndroid.open({
      ...pickerProps(request, resolve),
      ...pickerWords.android(),
      onDismiss: () => resolve(undefined),
    }),
  );

/** Only Android has a dialog of its own. Elsewhere `DayInput` stands in a sheet. */
export const openDayDialog = Platform.OS === 'android' ? openAndroidDialog : null;

export function DayInput({ onChange, ...request }: DayInputProps) {
  return (
    <DateTimePicker
      {...pickerProps(request, onChange)}
      {...pickerWords.ios()}
      display="inline"
      accessibilityLabel={request.label}
    />
  );
}
