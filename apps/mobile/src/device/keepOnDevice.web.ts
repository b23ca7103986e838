/** Asks the browser never to evict the shop's data, and to keep the app itself for loads with no network. */
export function keepOnDevice(): void {
  // Either may be refused, as in a private window. The app then still runs, for as long as its host does.
  addEventListener('load', () => {
    void Promise.allSettled([navigator.storage.persist(), navigator.serviceWorker.register('/service-worker.js')]);
  });
}
