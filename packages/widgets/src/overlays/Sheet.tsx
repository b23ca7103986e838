import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconAction } from '../Action';
import { InputContext } from '../Field';
import { colors, radius, readableColumn, space } from '../theme';
import { Words } from '../Words';

import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { SheetInput } from './SheetInput';

/** A bottom sheet as tall as its content. It does not drag, so that scrolling a long text never closes it. */
export function Sheet({ title, onClose, children }: { title: string; onClose: () => void; children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <Scrim onPress={onClose} />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={null}
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        overDragResistanceFactor={0}
        // A browser would scroll to the focused field while it is still below the screen.
        animateOnMount={Platform.OS !== 'web'}
        topInset={top + space.l}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" style={styles.sheet}>
          <View style={[styles.content, { paddingBottom: bottom + space.m }]}>
            <View style={styles.header}>
              <Words role="heading" aria-level={2} kind="title">
                {title}
              </Words>
              <IconAction label="Close" icon="close" onPress={onClose} />
            </View>
            <InputContext value={SheetInput}>{children}</InputContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...readableColumn,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  content: { gap: space.s, paddingHorizontal: space.m, paddingTop: space.xs },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginRight: -space.s },
});
