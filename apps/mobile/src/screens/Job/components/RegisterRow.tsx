import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box, HStack, type IconName, space, Text, ThemedIcon } from '@parchi/widgets';

interface Props {
  icon: IconName;
  label: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function RegisterRow({ icon, label, action, children }: Props) {
  return (
    <HStack role="group" aria-label={label} style={styles.row}>
      <Box style={styles.entry}>
        <ThemedIcon name={icon} tone="secondary" />
        <Box style={styles.lines}>
          <Text kind="caption" tone="secondary">
            {label}
          </Text>
          {children}
        </Box>
      </Box>
      {action}
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', columnGap: 0 },
  entry: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexBasis: 170, gap: space.m },
  lines: { flex: 1 },
});
