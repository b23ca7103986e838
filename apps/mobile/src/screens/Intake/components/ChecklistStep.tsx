import { StyleSheet, View } from 'react-native';

import { CHECK_LABELS, CHECK_STATES, type ChecklistEntry, parseFaultNote, t } from '@parchi/rules';
import { Field, HStack, SegmentedRadio, space, Text } from '@parchi/widgets';

import { CHECK_LOOK } from '../../../components/statusLook';
import { draftActions } from '../../../store/drafts';
import { useAppDispatch } from '../../../store/store';
import { useDraft, useIntake } from '../draftContext';

function ChecklistRow({ label, position }: { label: string; position: number }) {
  const { kind } = useIntake();
  const dispatch = useAppDispatch();
  const entry = useDraft((draft) => draft.checklist[position]);
  if (!entry) return null;
  const change = (changes: Partial<ChecklistEntry>) =>
    dispatch(draftActions.checked({ kind, positions: [position], entry: changes }));

  return (
    <>
      <HStack>
        <Text kind="label" style={styles.label}>
          {label}
        </Text>
        <SegmentedRadio
          label={label}
          options={CHECK_STATES}
          labels={CHECK_LABELS}
          looks={CHECK_LOOK}
          value={entry.state}
          onChange={(state) => change({ state })}
        />
      </HStack>
      {entry.state === 'faulty' && (
        <Field
          label={t('Note on {label}', { label })}
          value={entry.note}
          onChangeText={(note) => change({ note })}
          error={parseFaultNote(entry.note).error}
        />
      )}
    </>
  );
}

export function ChecklistStep({ labels }: { labels: string[] }) {
  return (
    <View style={styles.list}>
      {labels.map((label, position) => (
        <ChecklistRow key={position} label={label} position={position} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  label: { flexGrow: 1, flexBasis: 80 },
});
