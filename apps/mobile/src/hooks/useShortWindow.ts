import { useWindowDimensions } from 'react-native';

import { useKeyboardState } from '@parchi/widgets';

const SHORT = 600;

/** Whether little height is left to draw in. A browser's keyboard shrinks the window, and a phone's covers it. */
export function useShortWindow() {
  const covered = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return useWindowDimensions().height - covered < SHORT;
}
