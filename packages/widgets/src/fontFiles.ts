import icons from '../fonts/MaterialCommunityIcons.ttf';
import regular from '../fonts/NotoSans_400Regular.ttf';
import bold from '../fonts/NotoSans_600SemiBold.ttf';

import { fonts } from './theme';

export const textFontFiles = { regular, bold };

/** By family. */
export const fontFiles = { [fonts.regular]: regular, [fonts.bold]: bold, [fonts.icons]: icons };
