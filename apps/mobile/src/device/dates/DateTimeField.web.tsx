import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDateTime, t } from '@parchi/rules';
import { colors, HStack, radius, space, Text, ThemedIcon, TOUCH_TARGET } from '@parchi/widgets';

import { DateInput } from './DateInput.web';
import type { DateTimeFieldProps } from './DateTimeField';

/**
 * A browser writes dates in its own order, often the month first. So its input lies unseen over the date in words,
 * and shows beside them only for someone who types.
 */
export function DateTimeField({ label, value, onChange }: DateTimeFieldProps) {
  const [use, setUse] = useState<'none' | 'focused' | 'typing'>('none');
  const whole = !Number.isNaN(value);
  return (
    <HStack spread>
      <Text tone="secondary">{label}</Text>
      <View style={[styles.box, use === 'focused' && styles.focused]}>
        <HStack style={styles.words}>
          <ThemedIcon name="calendar-outline" tone="primary" size={20} />
          <Text kind="label" tone="primary">
            {whole ? formatDateTime(value) : t('Pick a date')}
          </Text>
        </HStack>
        <DateInput
          type="datetime-local"
          label={label}
          value={value}
          onChange={onChange}
          onClick={(event) => use !== 'typing' && event.currentTarget.showPicker()}
          onFocus={() => setUse('focused')}
          onKeyDown={({ key }) => /^(\d|Arrow|Backspace)/.test(key) && setUse('typing')}
          onBlur={() => setUse('none')}
          unseen={use !== 'typing'}
        />
      </View>
    </HStack>
  );
}

const styles = StyleSheet.create({
  box: { maxWidth: '100%', borderWidth: 2, borderColor: 'transparent', borderRadius: radius.control },
  focused: { borderColor: colors.primary },
  words: { flexWrap: 'nowrap', minHeight: TOUCH_TARGET, paddingHorizontal: space.s },
});
