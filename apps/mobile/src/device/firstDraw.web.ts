import { claimSoleInstance } from './storage/soleInstance';

/** SQLite's worker can be made only while the page is free, so it goes before the app's first draw. */
export function whenReadyToDraw(register: () => void): void {
  void Promise.allSettled([claimSoleInstance()]).then(() => setTimeout(register));
}
