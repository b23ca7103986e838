import { Platform } from 'react-native';

export const inBrowser = (css: object) => (Platform.OS === 'web' ? css : {});

/** A browser keeps this box's picture while others change or push it down. The margin spares a focus ring. */
export const paintedApart = inBrowser({ contain: 'content', overflowClipMargin: 4 });
