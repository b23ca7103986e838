import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

export interface SheetFrameProps {
  topInset: number;
  children: ReactNode;
}

/** Slides a sheet up. It does not drag, so that scrolling a long text never closes it. */
export function SheetFrame({ topInset, children }: SheetFrameProps) {
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backgroundComponent={null}
      enableContentPanningGesture={false}
      overDragResistanceFactor={0}
      topInset={topInset}
    >
      <BottomSheetView>{children}</BottomSheetView>
    </BottomSheet>
  );
}
