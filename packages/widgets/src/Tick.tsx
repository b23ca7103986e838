import { StyleSheet } from 'react-native';

import { Glyph } from './Glyph';
import { space } from './theme';
import { Touch } from './Touch';
import { Words } from './Words';

export function Tick({
  label,
  ticked,
  onChange,
}: {
  label: string;
  ticked: boolean;
  onChange: (now: boolean) => void;
}) {
  return (
    <Touch role="checkbox" aria-checked={ticked} onPress={() => onChange(!ticked)} style={styles.row}>
      <Glyph name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'} size={24} />
      <Words>{label}</Words>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: space.s },
});
