import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Glyph, type GlyphName } from './Glyph';
import { colors, radius, space } from './theme';
import { Touch } from './Touch';
import { Words } from './Words';

interface PillProps {
  label: string;
  /** Left out for a pill that acts rather than holds a choice. */
  chosen?: boolean;
  icon?: GlyphName;
  onPress: () => void;
}

export function Pill({ label, chosen, icon, onPress }: PillProps) {
  const ink = chosen ? 'onPrimary' : 'primary';
  return (
    <Touch
      aria-label={label}
      aria-pressed={chosen}
      accessibilityState={{ selected: chosen }}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, chosen && styles.chosen]}>
        {icon && <Glyph name={icon} tone={ink} size={18} />}
        <Words kind="caption" tone={ink}>
          {label}
        </Words>
      </View>
    </Touch>
  );
}

/** A named set of pills, wrapped over lines or on one line that scrolls. */
export function Pills({ label, oneLine, children }: { label: string; oneLine?: boolean; children: ReactNode }) {
  const group = (
    <View role="group" aria-label={label} style={[styles.row, !oneLine && styles.wrapped]}>
      {children}
    </View>
  );
  if (!oneLine) return group;
  return (
    <ScrollView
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

export function PillChoice<Option extends string>({ options, labels, value, onChange, ...group }: ChoiceProps<Option>) {
  return (
    <Pills {...group}>
      {options.map((option) => (
        <Pill key={option} label={labels[option]} chosen={option === value} onPress={() => onChange(option)} />
      ))}
    </Pills>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: space.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 38,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
  row: { flexDirection: 'row', columnGap: 6 },
  wrapped: { flexWrap: 'wrap' },
  line: { flexGrow: 0, flexShrink: 0 },
});
