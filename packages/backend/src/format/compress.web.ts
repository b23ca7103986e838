import type { Bytes } from './bytes';

/** A browser compresses in a worker, and so pays for each call and not for its length. */
export const PAGE_LENGTH = 250_000;

let worker: Worker | undefined;
/** The worker answers in order. */
const waiting: { resolve(answer: Bytes): void; reject(error: Error): void }[] = [];

function startWorker() {
  const started = new Worker(new URL('./deflateWorker', window.location.href));
  started.onmessage = ({ data }) => waiting.shift()?.resolve(data);
  // It did not load, or was given a damaged page. The next call starts another.
  started.onerror = (event) => {
    event.preventDefault();
    started.terminate();
    worker = undefined;
    for (const { reject } of waiting.splice(0)) reject(new Error(event.message ?? 'The worker did not load'));
  };
  return started;
}

const ask = (given: string | Bytes) =>
  new Promise<Bytes>((resolve, reject) => {
    (worker ??= startWorker()).postMessage(given);
    waiting.push({ resolve, reject });
  });

export const compress = (text: string) => ask(text);

/** A view would take its whole buffer along. */
export const expand = (bytes: Bytes) => ask(bytes.slice());
