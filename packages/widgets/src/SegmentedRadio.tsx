import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { colors, radius, type Tone } from './theme';
import { Touchable } from './Touchable';

interface Props<Option extends string> {
  label: string;
  options: readonly Option[];
  labels: Record<Option, string>;
  looks: Record<Option, { tone: Tone }>;
  /** The option that claims nothing, drawn narrow, on two lines and without a frame. */
  quiet?: Option;
  value: Option;
  onChange: (option: Option) => void;
}

/** A radio group drawn as a row of buttons. */
export function SegmentedRadio<Option extends string>(props: Props<Option>) {
  const { label, options, labels, looks, quiet, value, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const [chosen, isQuiet] = [option === value, option === quiet];
        const { tone } = looks[option];
        const fill = isQuiet ? styles.quietChosen : { backgroundColor: colors[tone], borderColor: colors[tone] };
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={labels[option]}
            aria-checked={chosen}
            onPress={() => onChange(option)}
            style={isQuiet ? styles.narrow : styles.wide}
          >
            <View style={[styles.face, isQuiet && styles.quiet, chosen && fill]}>
              <Text
                kind={isQuiet ? 'note' : 'label'}
                tone={chosen && !isQuiet ? 'onPrimary' : tone}
                style={styles.label}
              >
                {isQuiet ? labels[option].replace(' ', '\n') : labels[option]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexGrow: 1, maxWidth: '100%' },
  wide: { flexGrow: 1, minWidth: 74, paddingHorizontal: 2 },
  narrow: { flexShrink: 1, paddingHorizontal: 2 },
  face: {
    justifyContent: 'center',
    minHeight: 40,
    paddingHorizontal: 3,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  quiet: { borderColor: 'transparent', backgroundColor: 'transparent' },
  quietChosen: { backgroundColor: colors.band },
  label: { textAlign: 'center' },
});
