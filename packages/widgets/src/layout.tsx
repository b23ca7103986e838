import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, space, type Tone } from './theme';
import { Words } from './Words';

/** Children side by side, wrapping when they no longer fit. */
export function Across({ spread, style, ...view }: ViewProps & { ref?: Ref<View>; spread?: boolean }) {
  return <View {...view} style={[styles.row, spread && styles.spread, style]} />;
}

export function Heading({ children }: { children: string }) {
  return (
    <Words role="heading" aria-level={2} kind="label" tone="secondary">
      {children}
    </Words>
  );
}

interface PanelProps {
  title?: string;
  /** A button at the title's right. */
  action?: ReactNode;
  stripe?: Tone;
  children: ReactNode;
}

export function Panel({ title, action, stripe, children }: PanelProps) {
  return (
    <View style={styles.panel}>
      {stripe && <View style={[styles.stripe, { backgroundColor: colors[stripe] }]} />}
      <View style={styles.panelBody}>
        {title ? (
          <Across spread style={action ? styles.tightTitle : null}>
            <Words role="heading" aria-level={2} kind="strong">
              {title}
            </Words>
            {action}
          </Across>
        ) : null}
        {children}
      </View>
    </View>
  );
}

/** A label with its value at the right. */
export function Fact({ label, value, tone }: { label: string; value: string; tone?: Tone }) {
  return (
    <Across spread>
      <Words tone="secondary">{label}</Words>
      <Words selectable tone={tone}>
        {value}
      </Words>
    </Across>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s, rowGap: space.xs },
  spread: { justifyContent: 'space-between' },
  panel: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  stripe: { width: space.s },
  panelBody: { flex: 1, gap: 6, padding: space.m },
  tightTitle: { marginVertical: -space.s, marginRight: -space.s },
});
