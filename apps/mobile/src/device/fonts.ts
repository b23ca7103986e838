import { loadAsync } from 'expo-font';

import { fontFiles } from '@parchi/widgets';

export const loadFonts = (): Promise<unknown> => loadAsync(fontFiles);
