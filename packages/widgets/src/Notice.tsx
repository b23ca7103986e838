import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from './elements';
import { HStack } from './layout';
import { Text } from './Text';
import { radius, space, tints } from './theme';
import { type IconName, ThemedIcon } from './ThemedIcon';

type NoticeTone = keyof typeof tints;

const ICONS: Record<NoticeTone, IconName> = {
  info: 'information-outline',
  good: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface Props {
  tone?: NoticeTone;
  icon?: IconName;
  text: string;
  /** Buttons, which stand at the right or, with no room there, below. */
  children?: ReactNode;
}

export function Notice({ tone = 'info', icon = ICONS[tone], text, children }: Props) {
  return (
    <HStack
      aria-live="polite"
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tints[tone] }]}
    >
      <Box style={styles.message}>
        <ThemedIcon name={icon} tone={tone} />
        <Text kind="caption">{text}</Text>
      </Box>
      {children}
    </HStack>
  );
}

const styles = StyleSheet.create({
  notice: { justifyContent: 'flex-end', columnGap: 0, rowGap: 0, borderRadius: radius.control },
  message: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexBasis: 170, gap: space.s, padding: space.s },
});
