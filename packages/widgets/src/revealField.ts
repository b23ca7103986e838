import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Scrolls the focused field into view, with room below it. On a phone that room is the scroller's `bottomOffset`. */
export const revealField = (scroller: KeyboardAwareScrollViewRef, _room: number) =>
  scroller.assureFocusedInputVisible();
