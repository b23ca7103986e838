import { useActionSheet } from '@expo/react-native-action-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@parchi/rules';
import { colors, fonts, IconButton } from '@parchi/widgets';

/** The app bar's ⋮, for what is rare and destructive. It needs an ActionSheetProvider above it. */
export function MoreActions({ items }: { items: { label: string; run(): unknown }[] }) {
  const { showActionSheetWithOptions } = useActionSheet();
  const { bottom } = useSafeAreaInsets();
  const show = () =>
    showActionSheetWithOptions(
      {
        options: [...items.map(({ label }) => label), t('Close')],
        cancelButtonIndex: items.length,
        destructiveButtonIndex: items.map((_item, index) => index),
        destructiveColor: colors.danger,
        textStyle: { fontFamily: fonts.regular, color: colors.text },
        containerStyle: { paddingBottom: bottom },
      },
      (index = items.length) => void items[index]?.run(),
    );
  return <IconButton label={t('More actions')} icon="dots-vertical" onPress={show} />;
}
