import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { formatDateTime, type Instant } from '@parchi/rules';
import { Button, HStack, Text } from '@parchi/widgets';

import { useNow } from '../../hooks/useNow';

import { pickerWords } from './pickerWords';

export interface DateTimeFieldProps {
  label: string;
  value: Instant;
  /** NaN while the date is incomplete. */
  onChange: (value: Instant) => void;
}

export function DateTimeField({ label, value, onChange }: DateTimeFieldProps) {
  const picker = { value: new Date(value), maximumDate: new Date(useNow()) };
  const report = (_event: unknown, picked: Date) => onChange(picked.getTime());

  // Android has no single dialog for both.
  const pickDateThenTime = () =>
    DateTimePickerAndroid.open({
      ...picker,
      ...pickerWords.android(),
      mode: 'date',
      onValueChange: (event, day) => {
        report(event, day);
        DateTimePickerAndroid.open({ ...pickerWords.android(), value: day, mode: 'time', onValueChange: report });
      },
    });

  return (
    <HStack spread>
      <Text tone="secondary">{label}</Text>
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          {...picker}
          {...pickerWords.ios()}
          mode="datetime"
          accessibilityLabel={label}
          onValueChange={report}
        />
      ) : (
        <Button look="plain" icon="calendar-outline" label={formatDateTime(value)} onPress={pickDateThenTime} />
      )}
    </HStack>
  );
}
