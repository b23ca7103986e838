import { AppState } from 'react-native';

import { recordsApi } from './recordsApi';
import type { AppStore } from './store';

const MINUTE = 60_000;

/** Refreshes what depends on the time, on each full minute (midnight is one) and on return to the app. */
export function followClock({ dispatch }: AppStore) {
  let timer: ReturnType<typeof setTimeout>;
  const wait = () => (timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE)));

  function tick() {
    clearTimeout(timer);
    dispatch(recordsApi.util.invalidateTags(['Clock']));
    wait();
  }
  wait();
  const listener = AppState.addEventListener('change', (state) => state === 'active' && tick());
  return () => {
    clearTimeout(timer);
    listener.remove();
  };
}
