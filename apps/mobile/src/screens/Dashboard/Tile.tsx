import { StyleSheet, View } from 'react-native';

import { Glyph, type GlyphName, radius, space, Touch, Words } from '@parchi/widgets';

interface Props {
  label: string;
  figure: string;
  icon: GlyphName;
  color: string;
  onPress: () => void;
}

const LONG_FIGURE = 10;

/** Half a row wide, or a whole one where large text needs it. */
export function Tile({ label, figure, icon, color, onPress }: Props) {
  return (
    <View style={styles.cell}>
      <Touch aria-label={`${label}: ${figure}`} onPress={onPress} style={[styles.tile, { backgroundColor: color }]}>
        <Words kind="label" tone="onPrimary">
          {label}{' '}
        </Words>
        <Words kind={figure.length > LONG_FIGURE ? 'strong' : 'figure'} tone="onPrimary">
          {figure}
        </Words>
        <Glyph name={icon} tone="onPrimary" size={28} />
      </Touch>
    </View>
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
