import { Asset } from 'expo-asset';

import { fontFiles } from '@parchi/widgets';

/** expo-font would poll for each font, and restyle the page as it does. */
export const loadFonts = (): Promise<unknown> =>
  Promise.all(
    Object.entries(fontFiles).map(async ([family, file]) => {
      document.fonts.add(await new FontFace(family, `url("${Asset.fromModule(file).uri}")`).load());
    }),
  );
