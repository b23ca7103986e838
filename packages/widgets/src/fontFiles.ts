import regular from '../fonts/NotoSans_400Regular.ttf';
import bold from '../fonts/NotoSans_600SemiBold.ttf';

import Icons from './icons';
import { fonts } from './theme';

export const textFontFiles = { regular, bold };

/** By family, as expo-font loads them. */
export const fontFiles = { [fonts.regular]: regular, [fonts.bold]: bold, ...Icons.font };
