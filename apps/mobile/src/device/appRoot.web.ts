// Gestures need no root here, so their library loads only with the pattern pad.
export { View as AppRoot } from 'react-native';
