import { createContext, type RefObject, useContext } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

export const ScrollerContext = createContext<RefObject<KeyboardAwareScrollViewRef | null> | null>(null);

/** The scroll view of the page that this part is on. */
export const usePageScroller = () => useContext(ScrollerContext);
