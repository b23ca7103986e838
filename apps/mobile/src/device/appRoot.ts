export { GestureHandlerRootView as AppRoot } from 'react-native-gesture-handler';

/** A phone wants the app registered before its bundle has finished running. */
export function whenReadyToDraw(register: () => void): void {
  register();
}
