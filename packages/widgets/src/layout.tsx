import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box, type BoxProps } from './elements';
import { Text } from './Text';
import { colors, radius, space, type Tone } from './theme';

/** Children side by side, wrapping when they no longer fit. */
export function HStack({ spread, style, ...view }: BoxProps & { spread?: boolean }) {
  return <Box {...view} style={[styles.row, spread && styles.spread, style]} />;
}

export function Heading({ children }: { children: string }) {
  return (
    <Text role="heading" aria-level={2} kind="label" tone="secondary">
      {children}
    </Text>
  );
}

interface CardProps {
  title?: string;
  /** A button at the title's right. */
  action?: ReactNode;
  stripe?: Tone;
  children: ReactNode;
}

export function Card({ title, action, stripe, children }: CardProps) {
  return (
    <Box style={styles.panel}>
      {stripe && <Box style={[styles.stripe, { backgroundColor: colors[stripe] }]} />}
      <Box style={styles.panelBody}>
        {title ? (
          <HStack spread style={action ? styles.tightTitle : null}>
            <Text role="heading" aria-level={2} kind="strong">
              {title}
            </Text>
            {action}
          </HStack>
        ) : null}
        {children}
      </Box>
    </Box>
  );
}

/** A label with its value at the right. */
export function LabelledValue({ label, value, tone }: { label: string; value: string; tone?: Tone }) {
  return (
    <HStack spread>
      <Text tone="secondary">{label}</Text>
      <Text selectable tone={tone}>
        {value}
      </Text>
    </HStack>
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
