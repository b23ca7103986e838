import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { colors, fonts, radius } from './theme';

/** Paper's Babel plugin knows its light theme only as DefaultTheme. Any name unknown to it bundles all of Paper. */
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  animation: { scale: 0 },
  roundness: radius.control,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 } }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.card,
    surface: colors.card,
    surfaceVariant: colors.band,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondary,
    outline: colors.outline,
    error: colors.danger,
    backdrop: colors.scrim,
    inverseSurface: colors.text,
    inverseOnSurface: colors.onPrimary,
  },
};
