/** Asks the browser to keep the app itself, for loads with no network, and the shop's data. */
export function keepOnDevice(): void {
  // Either may be refused, as in a private window. The app then still runs, for as long as its host does.
  addEventListener('load', () => {
    void Promise.allSettled([askToKeepData(), navigator.serviceWorker.register('/service-worker.js')]);
  });
}

let lastAnswer = true;

/** Whether the browser agrees never to evict the shop's data. It may agree later, once the page is bookmarked. */
export const askToKeepData = async (): Promise<boolean> =>
  (lastAnswer = await navigator.storage.persist().catch(() => false));

export const wasDataKept = (): boolean => lastAnswer;
