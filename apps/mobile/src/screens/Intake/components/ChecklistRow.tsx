import { StyleSheet, View } from 'react-native';

import {
  CHECK_LABELS,
  CHECK_STATES,
  checkLabel,
  type ChecklistEntry,
  markItem,
  parseFaultNote,
  t,
} from '@parchi/rules';
import { colors, Field, HStack, SegmentedRadio, space, Text, tints } from '@parchi/widgets';

import { CHECK_LOOK } from '../../../components/statusLook';
import { useDraft } from '../draftContext';
import { checksOf, useDraftRule } from '../useChecklist';
import { useIntakeInput } from '../useIntakeInput';

export function ChecklistRow({ position }: { position: number }) {
  const noteInput = useIntakeInput(`note${position}`);
  const apply = useDraftRule();
  const check = useDraft((draft) => checksOf(draft)[position]);
  if (!check) return null;
  const { key, state, note, by, named } = check;
  const label = checkLabel(check);
  const change = (entry: Partial<ChecklistEntry>) => apply((draft) => markItem(draft, key, entry));
  const awaited = named && state === 'unchecked';

  return (
    <View style={[styles.item, awaited && styles.awaited]}>
      <HStack style={styles.row}>
        <View style={styles.words}>
          <Text kind="label">{label}</Text>
          {by === 'chip' && (
            <Text kind="note" tone="danger">
              {t('From the problem')}
            </Text>
          )}
          {awaited && (
            <Text kind="note" tone="warning">
              {t('Named in the problem')}
            </Text>
          )}
        </View>
        <SegmentedRadio
          label={label}
          options={CHECK_STATES}
          quiet="unchecked"
          labels={CHECK_LABELS}
          looks={CHECK_LOOK}
          value={state}
          onChange={(chosen) => change({ state: chosen })}
        />
      </HStack>
      {state === 'faulty' && by !== 'chip' && (
        <View style={styles.note}>
          <Field
            {...noteInput}
            label={t('Note on {label}', { label })}
            value={note}
            onChangeText={(typed) => change({ note: typed })}
            error={parseFaultNote(note).error}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingLeft: space.m, paddingRight: space.xs, borderTopWidth: 1, borderColor: colors.band },
  awaited: { backgroundColor: tints.warning },
  row: { columnGap: space.xs, rowGap: 0 },
  words: { flexGrow: 1, flexBasis: 120 },
  note: { paddingRight: space.s, paddingBottom: space.s },
});
