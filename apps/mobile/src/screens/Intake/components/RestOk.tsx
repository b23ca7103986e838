import { useEffect, useRef, useState } from 'react';
import { StyleSheet, type View } from 'react-native';

import { leftByRestOk, markRestOk, restOf, summariseChecklist, t, undoRestOk, untestableReason } from '@parchi/rules';
import { Button, HStack, Text, useAsk } from '@parchi/widgets';

import { useDraft } from '../draftContext';
import { checksOf, useDraftRule } from '../useChecklist';

import { StillToCheck } from './StillToCheck';

export function RestOk() {
  const apply = useDraftRule();
  const ask = useAsk();
  const checks = useDraft(checksOf);
  const problem = useDraft((draft) => draft.problem);
  const canUndo = checks.some(({ by }) => by === 'rest');
  const [tried, setTried] = useState(false);

  async function markRest() {
    const title = restOf(checks).length > 0 && untestableReason(checks, problem);
    if (title) {
      const text = t('A dead device cannot be tested. Marking the rest OK says that they worked when it came in.');
      const question = { title, text, dismiss: t('Leave them not checked') };
      if (!(await ask({ ...question, choices: { mark: t('Mark the rest OK') } }))) return;
    }
    setTried(true);
    apply(markRestOk);
  }

  function undo() {
    setTried(false);
    apply(undoRestOk);
  }

  // A keyboard starts from the summary: Tab reaches Rest OK, and one Return too many claims nothing.
  const summary = useRef<View>(null);
  useEffect(() => summary.current?.focus(), []);

  return (
    <>
      {(tried || canUndo) && <StillToCheck checks={leftByRestOk(checks)} />}
      <HStack ref={summary} tabIndex={-1} style={styles.row}>
        <Text role="status" kind="label" style={styles.summary}>
          {summariseChecklist(checks)}
        </Text>
        {canUndo && <Button label={t('Undo')} look="plain" onPress={undo} />}
        <Button label={t('Rest OK')} icon="check-all" tone="good" onPress={markRest} />
      </HStack>
    </>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', outlineStyle: 'solid', outlineWidth: 0 },
  summary: { flexGrow: 1, flexBasis: 90 },
});
