import { useEffect, useRef } from 'react';
import { StyleSheet, type View } from 'react-native';

import { type CheckState, summariseChecklist, t, untestableReason, withLabels } from '@parchi/rules';
import { Button, HStack, Text, useAsk } from '@parchi/widgets';

import { draftActions } from '../../../store/drafts';
import { useAppDispatch } from '../../../store/store';
import { useDraft, useIntake } from '../draftContext';

interface Props {
  labels: string[];
  /** The items that Rest OK has set, kept above so that Undo outlasts a visit to another step. */
  marked: number[];
  setMarked: (positions: number[]) => void;
}

export function RestOk({ labels, marked, setMarked }: Props) {
  const { kind } = useIntake();
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const checklist = useDraft((draft) => draft.checklist);
  const problem = useDraft((draft) => draft.problem);

  const positionsIn = (state: CheckState) =>
    checklist.flatMap((entry, position) => (entry.state === state ? position : []));
  const mark = (positions: number[], state: CheckState) =>
    dispatch(draftActions.checked({ kind, positions, entry: { state } }));
  const rest = positionsIn('unchecked');
  const undoable = positionsIn('ok').filter((position) => marked.includes(position));

  async function markRest() {
    const title = untestableReason(withLabels(checklist, labels), problem);
    if (title) {
      const text = t('A dead device cannot be tested. Marking the rest OK says that they worked when it came in.');
      const question = { title, text, dismiss: t('Leave them not checked') };
      if (!(await ask({ ...question, choices: { mark: t('Mark the rest OK') } }))) return;
    }
    setMarked([...undoable, ...rest]);
    mark(rest, 'ok');
  }

  function undo() {
    mark(undoable, 'unchecked');
    setMarked([]);
  }

  // A keyboard starts from the summary: Tab reaches Rest OK, and one Return too many claims nothing.
  const summary = useRef<View>(null);
  useEffect(() => summary.current?.focus(), []);

  return (
    <HStack ref={summary} tabIndex={-1} style={styles.row}>
      <Text role="status" kind="label" style={styles.summary}>
        {summariseChecklist(checklist)}
      </Text>
      {undoable.length > 0 && <Button label={t('Undo')} look="plain" onPress={undo} />}
      <Button label={t('Rest OK')} icon="check-all" tone="good" onPress={markRest} />
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', outlineWidth: 0 },
  summary: { flexGrow: 1, flexBasis: 90 },
});
