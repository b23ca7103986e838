import { StyleSheet } from 'react-native';

import { byTone } from './byTone';
import { Box } from './elements';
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

interface SegmentProps {
  label: string;
  tone: Tone;
  chosen: boolean;
  isQuiet: boolean;
  onPress: () => void;
}

function Segment({ label, tone, chosen, isQuiet, onPress }: SegmentProps) {
  const fill = isQuiet ? styles.quietChosen : fills[tone];
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      onPress={onPress}
      style={isQuiet ? styles.narrow : styles.wide}
    >
      <Text
        kind={isQuiet ? 'note' : 'label'}
        tone={chosen && !isQuiet ? 'onPrimary' : tone}
        style={[styles.face, isQuiet && styles.quiet, chosen && fill]}
      >
        {isQuiet ? label.replace(' ', '\n') : label}
      </Text>
    </Touchable>
  );
}

/** A radio group drawn as a row of buttons. */
export function SegmentedRadio<Option extends string>(props: Props<Option>) {
  const { label, options, labels, looks, quiet, value, onChange } = props;
  return (
    <Box role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Segment
          key={option}
          label={labels[option]}
          tone={looks[option].tone}
          chosen={option === value}
          isQuiet={option === quiet}
          onPress={() => onChange(option)}
        />
      ))}
    </Box>
  );
}

const fills = byTone((color) => ({ backgroundColor: color, borderColor: color }));

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexGrow: 1, maxWidth: '100%' },
  wide: { flexGrow: 1, minWidth: 74, paddingHorizontal: 2 },
  narrow: { flexShrink: 1, paddingHorizontal: 2 },
  face: {
    paddingVertical: 9,
    paddingHorizontal: 3,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    textAlign: 'center',
  },
  quiet: { paddingVertical: 1, borderColor: 'transparent', backgroundColor: 'transparent' },
  quietChosen: { backgroundColor: colors.band },
});
