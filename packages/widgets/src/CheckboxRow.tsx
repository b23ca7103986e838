import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { space } from './theme';
import { ThemedIcon } from './ThemedIcon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  ticked: boolean;
  onChange: (now: boolean) => void;
}

export function CheckboxRow({ label, ticked, onChange }: Props) {
  return (
    <Touchable role="checkbox" aria-checked={ticked} onPress={() => onChange(!ticked)} style={styles.row}>
      <ThemedIcon name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'} size={24} />
      <Text>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: space.s },
});
