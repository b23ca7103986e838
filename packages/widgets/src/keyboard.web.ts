// A browser's keyboard shrinks the window and covers nothing, so the library's animated views would have no work.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native';

const CLOSED = { isVisible: false, height: 0 };

export const useKeyboardState = <Part>(pick: (keyboard: typeof CLOSED) => Part) => pick(CLOSED);
