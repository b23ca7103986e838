import createIconSet from '@expo/vector-icons/createIconSet';

import glyphs from '../fonts/icons.json';
import font from '../fonts/MaterialCommunityIcons.ttf';

/** Only these are in the font. scripts/subsetFonts.ts adds others. */
export type IconName = keyof typeof glyphs;

// The default export, since metro.config.js gives this module to Paper in place of the whole set.
export default createIconSet<IconName, string>(glyphs, 'material-community', font);
