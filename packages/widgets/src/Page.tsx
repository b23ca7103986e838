import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from './elements';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { Text } from './Text';
import { colors, readableColumn, space, TOUCH_TARGET } from './theme';
import { RoomContext, useFieldRoom } from './useFieldRoom';
import { ScrollerContext } from './usePageScroller';

export interface PageProps {
  title: string;
  /** Stands in the title's place, which is then only read out. */
  subject?: ReactNode;
  leading?: ReactNode;
  /** Icon buttons at the right of the app bar. */
  actions?: ReactNode;
  /** Stays put under the app bar. */
  pinned?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** The content is a list that scrolls by itself. */
  list?: boolean;
  /** A new key scrolls back to the top. */
  contentKey?: string;
  children: ReactNode;
}

export function Page({ title, subject, leading, actions, pinned, footer, list, contentKey, children }: PageProps) {
  const { top, bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // One scroll view for every key: a new one would not know of a keyboard that is open already.
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const shownKey = useRef(contentKey);
  useLayoutEffect(() => {
    // A new page is at the top already, and a scroll would lay it out early.
    if (shownKey.current !== contentKey) scroller.current?.scrollTo({ y: 0, animated: false });
    shownKey.current = contentKey;
  }, [contentKey]);
  const { room, askForRoom, events } = useFieldRoom(scroller);
  return (
    <Box style={[styles.page, !footer && { paddingBottom: bottom }]}>
      <Box style={[styles.top, { paddingTop: top }]}>
        <Box style={[styles.column, styles.bar, Boolean(subject) && styles.low]}>
          {leading}
          {subject ? (
            <View role="heading" aria-level={1} aria-label={title} style={styles.fill}>
              {subject}
            </View>
          ) : (
            <Text
              role="heading"
              aria-level={1}
              kind="title"
              numberOfLines={2}
              style={[styles.fill, !leading && styles.indented]}
            >
              {title}
            </Text>
          )}
          {actions}
        </Box>
        {pinned && <Box style={styles.column}>{pinned}</Box>}
      </Box>
      {list ? (
        <Box style={[styles.column, styles.fill]}>{children}</Box>
      ) : (
        <KeyboardAwareScrollView
          ref={scroller}
          bottomOffset={footerHeight + room}
          {...events}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content]}
        >
          <ScrollerContext value={scroller}>
            <RoomContext value={askForRoom}>{children}</RoomContext>
          </ScrollerContext>
        </KeyboardAwareScrollView>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }} style={[styles.foot, { paddingBottom: bottom }]}>
          <View
            style={[styles.column, styles.footer]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: readableColumn,
  top: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET + space.s, paddingHorizontal: space.xs },
  low: { minHeight: TOUCH_TARGET },
  indented: { paddingLeft: space.m },
  content: { flexGrow: 1, gap: space.s, padding: space.m },
  foot: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  footer: { gap: space.s, paddingHorizontal: space.m, paddingVertical: space.s },
});
