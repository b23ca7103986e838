import { Children, type ReactNode, type Ref, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { paintedApart } from './browserStyles';
import { Box } from './elements';
import { Text } from './Text';
import { colors, radius, space } from './theme';
import { type IconName, ThemedIcon } from './ThemedIcon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Its name, where the label leans on what stands beside it. */
  spoken?: string;
  /** Left out for a pill that acts rather than holds a choice. */
  chosen?: boolean;
  icon?: IconName;
  onPress: () => void;
}

export function Chip({ label, spoken = label, chosen, icon, onPress }: ChipProps) {
  const ink = chosen ? 'onPrimary' : 'primary';
  return (
    <Touchable
      aria-label={spoken}
      aria-pressed={chosen}
      accessibilityState={{ selected: chosen }}
      onPress={onPress}
      style={styles.target}
    >
      {icon ? (
        <Box style={[styles.pill, styles.withIcon, chosen && styles.chosen]}>
          <ThemedIcon name={icon} tone={ink} size={18} />
          <Text kind="caption" tone={ink}>
            {label}
          </Text>
        </Box>
      ) : (
        <Text kind="caption" tone={ink} style={[styles.pill, chosen && styles.chosen]}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

interface GroupProps {
  label: string;
  oneLine?: boolean;
  /** Keeps to so many rows, which fill column by column. */
  rows?: number;
  scroller?: Ref<ScrollView>;
  children: ReactNode;
}

function inColumns(children: ReactNode, rows: number) {
  const pills = Children.toArray(children);
  return Array.from({ length: Math.ceil(pills.length / rows) }, (_, column) => (
    <Box key={column}>{pills.slice(column * rows, (column + 1) * rows)}</Box>
  ));
}

/** A named set of pills, which wraps over lines or else scrolls sideways. */
export function ChipGroup({ label, oneLine, rows, scroller, children }: GroupProps) {
  const wraps = !oneLine && !rows;
  const group = (
    <Box role="group" aria-label={label} style={[styles.row, wraps && styles.wrapped]}>
      {rows ? inColumns(children, rows) : children}
    </Box>
  );
  if (wraps) return group;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.line}
    >
      {group}
    </ScrollView>
  );
}

interface ChoiceProps<Option> {
  label: string;
  options: readonly Option[];
  labels: Record<Option & string, string>;
  value: Option;
  oneLine?: boolean;
  onChange: (option: Option) => void;
}

/** Leaves a glimpse of the pills before the chosen one. */
const LEAD = 72;

/** On one line, it keeps the chosen pill in view. */
export function ChipChoice<Option extends string>({ options, labels, value, onChange, ...group }: ChoiceProps<Option>) {
  const scroller = useRef<ScrollView>(null);
  const [lefts] = useState(() => new Map<Option, number>());
  const reveal = () =>
    void scroller.current?.scrollTo({ x: Math.max(0, (lefts.get(value) ?? 0) - LEAD), animated: false });
  useEffect(reveal, [lefts, value]);
  const measure =
    (option: Option): ViewProps['onLayout'] =>
    (event) => {
      lefts.set(option, event.nativeEvent.layout.x);
      if (option === value) reveal();
    };
  return (
    <ChipGroup {...group} scroller={scroller}>
      {options.map((option) => {
        const pill = (
          <Chip key={option} label={labels[option]} chosen={option === value} onPress={() => onChange(option)} />
        );
        return group.oneLine ? (
          <View key={option} onLayout={measure(option)}>
            {pill}
          </View>
        ) : (
          pill
        );
      })}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: space.xs },
  pill: {
    paddingVertical: 8.5,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    textAlign: 'center',
  },
  withIcon: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
  row: { flexDirection: 'row', columnGap: 6 },
  wrapped: { flexWrap: 'wrap', ...paintedApart },
  line: { flexGrow: 0, flexShrink: 0 },
});
