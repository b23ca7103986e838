import { StyleSheet } from 'react-native';

import { colors, HStack, type IconName, radius, space, Text, ThemedIcon, Touchable } from '@parchi/widgets';

interface Props {
  icon: IconName;
  label: string;
  figure: string;
  onPress: () => void;
}

/** One figure under the tiles, which opens what it counts. */
export function DashboardLine({ icon, label, figure, onPress }: Props) {
  return (
    <Touchable aria-label={`${label}: ${figure}`} onPress={onPress} style={styles.line}>
      <ThemedIcon name={icon} tone="primary" />
      <HStack spread style={styles.words}>
        <Text>{label}</Text>
        <Text kind="strong">{figure}</Text>
      </HStack>
      <ThemedIcon name="chevron-right" tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.xs,
    paddingLeft: space.m,
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
});
