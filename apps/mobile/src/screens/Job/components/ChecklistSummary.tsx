import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  CHECK_LABELS,
  checkLabel,
  type CheckState,
  inState,
  type LabelledCheck,
  summariseChecklist,
  t,
} from '@parchi/rules';
import { Box, space, Text, ThemedIcon, Touchable } from '@parchi/widgets';

import { CHECK_LOOK } from '../../../components/statusLook';

function CheckLine({ state, text }: { state: CheckState; text: string }) {
  const look = CHECK_LOOK[state];
  return (
    <Box style={styles.line}>
      <ThemedIcon name={look.icon} tone={look.tone} size={20} />
      <Text kind={state === 'faulty' ? 'label' : 'caption'} tone={state === 'faulty' ? 'danger' : 'text'}>
        {text}
      </Text>
    </Box>
  );
}

function ItemsIn({ state, checklist }: { state: CheckState; checklist: LabelledCheck[] }) {
  const labels = inState(checklist, state).map((check) => checkLabel(check));
  return labels.length > 0 && <CheckLine state={state} text={`${CHECK_LABELS[state]}: ${labels.join(', ')}`} />;
}

/** Faults and what was not checked stand out. The OK items are folded into their count, which opens them. */
export function ChecklistSummary({ checklist }: { checklist: LabelledCheck[] }) {
  const [open, setOpen] = useState(false);
  const summary = summariseChecklist(checklist);
  const counts = <Text>{summary}</Text>;
  return (
    <>
      {inState(checklist, 'ok').length === 0 ? (
        counts
      ) : (
        <Touchable
          aria-label={t('{summary}. Show OK items', { summary })}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={styles.fold}
        >
          {counts}
          <ThemedIcon name={open ? 'chevron-up' : 'chevron-down'} tone="secondary" />
        </Touchable>
      )}
      {inState(checklist, 'faulty').map((check, index) => (
        <CheckLine
          key={index}
          state="faulty"
          text={`${checkLabel(check)}: ${CHECK_LABELS.faulty}${check.note && ` (${check.note})`}`}
        />
      ))}
      <ItemsIn state="unchecked" checklist={checklist} />
      {open && <ItemsIn state="ok" checklist={checklist} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.s },
  fold: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginVertical: -space.s },
});
