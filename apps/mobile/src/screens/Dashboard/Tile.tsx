import { StyleSheet } from 'react-native';

import { Glyph, type GlyphName, radius, space, Touch, Words } from '@parchi/widgets';

interface Props {
  label: string;
  figure: string;
  icon: GlyphName;
  color: string;
  onPress: () => void;
}

const LONG_FIGURE = 10;

export function Tile({ label, figure, icon, color, onPress }: Props) {
  return (
    <Touch aria-label={`${label}: ${figure}`} onPress={onPress} style={[styles.tile, { backgroundColor: color }]}>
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
    minWidth: '45%',
    maxWidth: '100%',
    flexBasis: 'auto',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.s,
    borderRadius: radius.control,
  },
  label: { textAlign: 'center' },
});
