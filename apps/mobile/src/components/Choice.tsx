import { StyleSheet, View } from 'react-native';

import { colors, HStack, radius, space, Text, ThemedIcon, Touchable } from '@parchi/widgets';

interface Props {
  title: string;
  figure: string;
  detail?: string;
  chosen: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** One card of a radio group. */
export function Choice({ title, figure, detail, chosen, ...touch }: Props) {
  return (
    <Touchable role="radio" aria-checked={chosen} {...touch} style={[styles.card, chosen && styles.chosen]}>
      <ThemedIcon name={chosen ? 'radiobox-marked' : 'radiobox-blank'} tone="primary" />
      <View style={styles.lines}>
        <HStack spread>
          <Text kind="strong">{title}</Text>
          <Text kind="strong">{figure}</Text>
        </HStack>
        {detail ? (
          <Text kind="caption" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primary },
  lines: { flex: 1 },
});
