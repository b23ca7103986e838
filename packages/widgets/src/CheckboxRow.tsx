import { StyleSheet, View } from 'react-native';
import { Checkbox } from 'react-native-paper';

import { Text } from './Text';
import { space } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  ticked: boolean;
  onChange: (now: boolean) => void;
}

/** The row is the control, since Paper's box is smaller than a thumb and hides its state from a browser. */
const DECORATION = { 'aria-hidden': true, inert: true };

export function CheckboxRow({ label, ticked, onChange }: Props) {
  return (
    <Touchable role="checkbox" aria-checked={ticked} onPress={() => onChange(!ticked)} style={styles.row}>
      <View {...DECORATION} style={styles.box}>
        <Checkbox.Android status={ticked ? 'checked' : 'unchecked'} />
      </View>
      <Text>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: space.xs },
  box: { marginLeft: -6, pointerEvents: 'none' },
});
