import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@parchi/rules';

import { IconButton } from '../Button';
import { useKeyboardState } from '../keyboard';
import { Text } from '../Text';
import { colors, radius, readableColumn, space } from '../theme';

import { Overlay } from './Overlay';
import { useOnDismiss } from './Presenter';
import { Scrim } from './Scrim';
import { SheetFrame } from './SheetFrame';
import { useAskToDiscard } from './useAsk';

interface Props {
  title: string;
  /** The main button, which stays in view while the rest scrolls. */
  footer?: ReactNode;
  /** Something has been typed, so a stray tap beside the sheet does nothing, and every other way out asks first. */
  holdsInput?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. */
export function Sheet({ title, footer, holdsInput, onClose, children }: Props) {
  const askToDiscard = useAskToDiscard();
  async function dismiss() {
    if (!holdsInput || (await askToDiscard())) onClose();
  }
  useOnDismiss(dismiss);

  const { top, bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const room = {
    // Always short of the top: the library never moves a sheet to position 0, and would leave it out of sight.
    maxHeight: useWindowDimensions().height - top - space.l,
    // The library's own way knows nothing of a keyboard that was open before the sheet, and would stay under it.
    paddingBottom: space.m + Math.max(keyboardHeight, bottom),
  };
  return (
    <Overlay label={title} onClose={dismiss}>
      <Scrim onPress={holdsInput ? undefined : onClose} />
      <SheetFrame topInset={top}>
        <View style={[styles.sheet, room]}>
          <View style={styles.header}>
            <Text role="heading" aria-level={2} kind="title">
              {title}
            </Text>
            <IconButton label={t('Close')} icon="close" onPress={dismiss} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.body} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <View style={styles.footer}>{footer}</View>
        </View>
      </SheetFrame>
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
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.xs,
    paddingLeft: space.m,
  },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: space.s, paddingHorizontal: space.m, paddingTop: space.xs },
  footer: { gap: space.s, paddingHorizontal: space.m, paddingTop: space.s },
});
