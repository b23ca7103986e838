import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHECKLIST_NAMES, chooseChecklist, DEVICE_KINDS, deviceKindOf, leftByRestOk, t } from '@parchi/rules';
import { ChipChoice, colors, space, usePageScroller } from '@parchi/widgets';

import { useDraft } from '../draftContext';
import { checksOf, useDraftRule } from '../useChecklist';

import { ChecklistRow } from './ChecklistRow';

export function ChecklistStep() {
  const apply = useDraftRule();
  const kind = useDraft(deviceKindOf);
  const keys = useDraft((draft) => checksOf(draft).map(({ key }) => key));
  const firstLeft = useDraft((draft) => leftByRestOk(checksOf(draft))[0]?.key);
  const isRestMarked = useDraft((draft) => checksOf(draft).some(({ by }) => by === 'rest'));

  // Rest OK brings the first item that it left into view.
  const scroller = usePageScroller();
  const list = useRef<View>(null);
  const leftRow = useRef<View>(null);
  useEffect(() => {
    if (!isRestMarked || !list.current) return;
    leftRow.current?.measureLayout(list.current, (_x, y) => scroller?.current?.scrollTo({ y }));
  }, [isRestMarked, scroller]);

  return (
    <View ref={list} style={styles.list}>
      <View style={styles.sets}>
        <ChipChoice
          label={t('Kind of device')}
          options={DEVICE_KINDS}
          labels={CHECKLIST_NAMES}
          value={kind}
          onChange={(chosen) => apply((draft) => chooseChecklist(draft, chosen))}
        />
      </View>
      {keys.map((key, position) => (
        <ChecklistRow key={key} position={position} ref={key === firstLeft ? leftRow : undefined} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Out to the page's edges, since twelve rows need all the room there is.
  list: { flexGrow: 1, margin: -space.m, backgroundColor: colors.card },
  sets: { paddingHorizontal: space.m, backgroundColor: colors.page },
});
