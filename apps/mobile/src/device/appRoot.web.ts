// Gestures need no root here, so their library loads only with the pattern pad.
export { View as AppRoot } from 'react-native';

export const firstMetrics = {
  frame: { x: 0, y: 0, width: innerWidth, height: innerHeight },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};
