import { StyleSheet } from 'react-native';

import { Box, type IconName, radius, space, Text, ThemedIcon, Touchable } from '@parchi/widgets';

interface Props {
  label: string;
  figure: string;
  icon: IconName;
  color: string;
  onPress: () => void;
}

const LONG_FIGURE = 10;

/** Half a row wide, or a whole one where large text needs it. */
export function Tile({ label, figure, icon, color, onPress }: Props) {
  return (
    <Box style={styles.cell}>
      <Touchable aria-label={`${label}: ${figure}`} onPress={onPress} style={[styles.tile, { backgroundColor: color }]}>
        <Text kind="label" tone="onPrimary">
          {label}{' '}
        </Text>
        <Text kind={figure.length > LONG_FIGURE ? 'strong' : 'figure'} tone="onPrimary">
          {figure}
        </Text>
        <ThemedIcon name={icon} tone="onPrimary" size={28} />
      </Touchable>
    </Box>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: space.xs },
  tile: {
    flexGrow: 1,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: space.s,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
});
