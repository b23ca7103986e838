import { StyleSheet, View } from 'react-native';

import { colors, Glyph, radius, Across, space, Touch, Words } from '@parchi/widgets';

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
    <Touch role="radio" aria-checked={chosen} {...touch} style={[styles.card, chosen && styles.chosen]}>
      <Glyph name={chosen ? 'radiobox-marked' : 'radiobox-blank'} tone="primary" />
      <View style={styles.lines}>
        <Across spread>
          <Words kind="strong">{title}</Words>
          <Words kind="strong">{figure}</Words>
        </Across>
        {detail ? (
          <Words kind="caption" tone="secondary">
            {detail}
          </Words>
        ) : null}
      </View>
    </Touch>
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
