import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, Platform, View } from 'react-native';

interface Props<Item> extends Omit<FlashListProps<Item>, 'ListHeaderComponent'> {
  /** A new key scrolls back to the top. */
  contentKey: string;
  header?: ReactElement;
}

const NO_ANCHOR = { disabled: true };
/** How far past the edges rows are drawn ahead, once they have moved up. In most lists they never do. */
const AHEAD = 250;
/** The first rows would otherwise be drawn and measured one by one. */
const A_SCREEN_AT_ONCE = { initialDrawBatchSize: 8 };

/** A list under a search box, whose last rows a drag frees from the keyboard. */
export function PagedList<Item>({ contentKey, header, ...props }: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const headerHeight = useRef(0);
  const [hasMoved, setHasMoved] = useState(false);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [contentKey]);

  /** FlashList does not notice when its header loses a notice. */
  function followHeader({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height < headerHeight.current) setHasMoved(true);
    headerHeight.current = layout.height;
  }

  return (
    <FlashList
      ref={list}
      keyboardShouldPersistTaps="handled"
      // A browser takes any scroll for a drag, even the one back to the top while a search is being typed.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      maintainVisibleContentPosition={NO_ANCHOR}
      drawDistance={hasMoved ? AHEAD : 0}
      onScroll={() => setHasMoved(true)}
      overrideProps={A_SCREEN_AT_ONCE}
      onEndReachedThreshold={1}
      ListHeaderComponent={header && <View onLayout={followHeader}>{header}</View>}
      {...props}
    />
  );
}
