import { StyleSheet, useWindowDimensions } from 'react-native';

import { Glyph, type GlyphName, radius, space, Touch, Words } from '@parchi/widgets';

interface Props {
  label: string;
  figure: string;
  icon: GlyphName;
  color: string;
  onPress: () => void;
}

const LONG_FIGURE = 10;
const NARROW = 280;

export function Tile({ label, figure, icon, color, onPress }: Props) {
  // Two columns, or one where large text needs the width.
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < NARROW ? '100%' : '45%';
  return (
    <Touch
      aria-label={`${label}: ${figure}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: color, flexBasis }]}
    >
      <Glyph name={icon} tone="onPrimary" size={28} />
      <Words kind={figure.length > LONG_FIGURE ? 'strong' : 'figure'} tone="onPrimary">
        {figure}
      </Words>
      <Words kind="label" tone="onPrimary" style={styles.label}>
        {label}
      </Words>
    </Touch>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.s,
    borderRadius: radius.control,
  },
  label: { textAlign: 'center' },
});
