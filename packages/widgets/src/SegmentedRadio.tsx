import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { colors, radius, type Tone } from './theme';
import { Touchable } from './Touchable';

interface Props<Option extends string> {
  label: string;
  options: readonly Option[];
  labels: Record<Option, string>;
  looks: Record<Option, { tone: Tone }>;
  value: Option;
  onChange: (option: Option) => void;
}

/** A radio group drawn as joined buttons. */
export function SegmentedRadio<Option extends string>({
  label,
  options,
  labels,
  looks,
  value,
  onChange,
}: Props<Option>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, index) => {
        const chosen = option === value;
        const fill = { backgroundColor: colors[looks[option].tone] };
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option)}
            style={[styles.segment, index > 0 && styles.divided, chosen && fill]}
          >
            <Text kind="caption" tone={chosen ? 'onPrimary' : 'text'} style={styles.label}>
              {labels[option]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    maxWidth: '100%',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  segment: { flexShrink: 1, paddingHorizontal: 6 },
  divided: { borderLeftWidth: 1, borderColor: colors.outline },
  label: { textAlign: 'center' },
});
