import { claimSoleInstance } from './storage/soleInstance';

// Gestures need no root here, so their library loads only with the pattern pad.
export { View as AppRoot } from 'react-native';

/** SQLite's worker can be made only while the page is free, so it goes before the app's first draw. */
export function whenReadyToDraw(register: () => void): void {
  void Promise.allSettled([claimSoleInstance()]).then(() => setTimeout(register));
}
