import { useEffect, useRef, useState } from 'react';
import { StyleSheet, type View } from 'react-native';

import { type CheckState, isDead, summariseChecklist, withLabels } from '@parchi/rules';
import { Action, Row, useAsk, Words } from '@parchi/widgets';

import { draftActions } from '../../../store/drafts';
import { useAppDispatch } from '../../../store/store';
import { useDraft, useIntake } from '../draftContext';

export function RestOk({ labels }: { labels: string[] }) {
  const { kind } = useIntake();
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const checklist = useDraft((draft) => draft.checklist);
  const [marked, setMarked] = useState<number[]>([]);

  const positionsIn = (state: CheckState) =>
    checklist.flatMap((entry, position) => (entry.state === state ? position : []));
  const mark = (positions: number[], state: CheckState) =>
    dispatch(draftActions.checked({ kind, positions, entry: { state } }));
  const rest = positionsIn('unchecked');
  const undoable = positionsIn('ok').filter((position) => marked.includes(position));

  async function markRest() {
    if (isDead(withLabels(checklist, labels))) {
      const text = 'A dead device cannot be tested. Marking the rest OK says that they worked when it came in.';
      const question = { title: 'Power is faulty', text, dismiss: 'Leave them not checked' };
      if (!(await ask({ ...question, choices: ['Mark the rest OK'] }))) return;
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
    <Row ref={summary} tabIndex={-1} style={styles.row}>
      <Words role="status" kind="label" style={styles.summary}>
        {summariseChecklist(checklist)}
      </Words>
      {undoable.length > 0 && <Action label="Undo" look="plain" onPress={undo} />}
      <Action label="Rest OK" icon="check-all" tone="good" onPress={markRest} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', outlineWidth: 0 },
  summary: { flexGrow: 1, flexBasis: 90 },
});
