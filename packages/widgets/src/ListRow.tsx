import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from './elements';
import { Text } from './Text';
import { colors, space, type Tone } from './theme';
import { type IconName, ThemedIcon } from './ThemedIcon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  tone?: Tone;
  title?: string;
  detail?: string;
  /** Lines that take the place of the title and detail. */
  children?: ReactNode;
  /** The moment to start reading what a tap will show. */
  onPressIn?: () => void;
  onPress: () => void;
}

export function ListRow({ icon, tone, title, detail, children, ...touch }: Props) {
  return (
    <Touchable {...touch} style={styles.row}>
      <ThemedIcon name={icon} tone={tone} size={26} />
      <Box style={styles.lines}>
        {title ? <Text kind="strong">{title}</Text> : null}
        {detail ? (
          <Text kind="caption" tone="secondary">
            {detail}
          </Text>
        ) : null}
        {children}
      </Box>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  lines: { flex: 1 },
});
