/** A phone wants the app registered before its bundle has finished running. */
export function whenReadyToDraw(register: () => void): void {
  register();
}
