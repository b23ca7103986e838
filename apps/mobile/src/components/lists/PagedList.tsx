import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';

interface Props<Item> extends FlashListProps<Item> {
  /** A new key scrolls back to the top. */
  contentKey: string;
}

const NO_ANCHOR = { disabled: true };
/** How far past the edges rows are drawn ahead, once those in view are on screen. */
const AHEAD = 250;
/** The first rows would otherwise be drawn and measured one by one. */
const A_SCREEN_AT_ONCE = { initialDrawBatchSize: 8 };

/** A list under a search box, whose last rows a drag frees from the keyboard. */
export function PagedList<Item>({ contentKey, ...props }: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [contentKey]);
  return (
    <FlashList
      ref={list}
      keyboardShouldPersistTaps="handled"
      // A browser takes any scroll for a drag, even the one back to the top while a search is being typed.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      maintainVisibleContentPosition={NO_ANCHOR}
      drawDistance={useDeferredValue(AHEAD, 0)}
      overrideProps={A_SCREEN_AT_ONCE}
      onEndReachedThreshold={1}
      {...props}
    />
  );
}
