import { type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CHECK_LABELS,
  CHECK_STATES,
  checkLabel,
  type ChecklistEntry,
  markItems,
  parseFaultNote,
  t,
} from '@parchi/rules';
import { Box, colors, Field, HStack, SegmentedRadio, space, Text, ThemedIcon, tints, Touchable } from '@parchi/widgets';

import { CHECK_LOOK } from '../../../components/statusLook';
import { useDraft } from '../draftContext';
import { checksOf, useDraftRule } from '../useChecklist';
import { useIntakeInput } from '../useIntakeInput';

export function ChecklistRow({ position, ref }: { position: number; ref?: Ref<View> }) {
  const noteInput = useIntakeInput(`note${position}`);
  const apply = useDraftRule();
  const check = useDraft((draft) => checksOf(draft)[position]);
  const [wantsNote, setWantsNote] = useState(false);
  if (!check) return null;
  const { key, state, note, by, named } = check;
  const label = checkLabel(check);
  const change = (entry: Partial<ChecklistEntry>) => apply((draft) => markItems(draft, [key], entry));
  const awaited = named && state === 'unchecked';

  function addNote() {
    setWantsNote(true);
    change({ state });
  }

  return (
    <View ref={ref} style={[styles.item, awaited && styles.awaited]}>
      <HStack style={styles.row}>
        {by === 'chip' ? (
          <Touchable
            aria-label={t('{label}: from the problem. Add a note', { label })}
            onPress={addNote}
            style={styles.words}
          >
            <Text kind="label">{label}</Text>
            <Box style={styles.remark}>
              <Text kind="note" tone="danger">
                {t('From the problem')}
              </Text>
              <ThemedIcon name="pencil-outline" tone="secondary" size={14} />
            </Box>
          </Touchable>
        ) : (
          <Box style={styles.words}>
            <Text kind="label">{label}</Text>
            {awaited && (
              <Text kind="note" tone="warning">
                {t('In the problem')}
              </Text>
            )}
          </Box>
        )}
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
        <Box style={styles.note}>
          <Field
            {...noteInput}
            label={t('Note on {label}', { label })}
            autoFocus={wantsNote}
            startsFocused={wantsNote}
            onBlur={() => setWantsNote(false)}
            value={note}
            onChangeText={(typed) => change({ note: typed })}
            error={parseFaultNote(note).error}
          />
        </Box>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingLeft: space.m, paddingRight: space.xs, borderTopWidth: 1, borderColor: colors.band },
  awaited: { backgroundColor: tints.warning },
  row: { columnGap: space.xs, rowGap: 0 },
  // It takes all the spare width, so the buttons spread only when they have a line to themselves.
  words: { flexGrow: 1000, flexBasis: 84, paddingVertical: space.xs },
  remark: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  note: { paddingRight: space.s, paddingBottom: space.s },
});
