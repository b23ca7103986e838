import { BackendError } from '../errors';
import type { Bytes, Spool } from '../transfer/spool';

import { CHUNK_BYTES, type Cipher, OPENING_BYTES, TAG_BYTES } from './envelope';

/** Chunks in flight at once, so that the disk and the cipher work side by side. */
const DEPTH = 4;
const SEALED_BYTES = CHUNK_BYTES + TAG_BYTES;

/** A promise that waits in a queue must not count as an unhandled rejection before its turn comes. */
function queued<T>(promise: Promise<T>) {
  promise.catch(() => {});
  return promise;
}

/** Cuts a stream of bytes into chunks, and appends each one sealed. */
export function sealChunks(cipher: Cipher, append: Spool['append']) {
  const appends: Promise<void>[] = [];
  const chunk = new Uint8Array(CHUNK_BYTES);
  let filled = 0;
  let index = 0;

  async function flush(last: boolean) {
    // WebCrypto copies its input before it returns, so one buffer serves every chunk.
    const sealed = cipher.seal(++index, last, chunk.subarray(0, filled));
    filled = 0;
    appends.push(queued(Promise.all([sealed, appends.at(-1)]).then(([bytes]) => append(bytes))));
    if (appends.length > DEPTH) await appends.shift();
  }

  return {
    async write(bytes: Uint8Array) {
      for (let offset = 0; offset < bytes.length;) {
        if (filled === CHUNK_BYTES) await flush(false);
        const part = bytes.subarray(offset, offset + CHUNK_BYTES - filled);
        chunk.set(part, filled);
        filled += part.length;
        offset += part.length;
      }
    },
    async end() {
      await flush(true);
      await appends.at(-1);
    },
    /** Waits out the appends that a failure left in flight. */
    settle: () => Promise.allSettled(appends),
  };
}

/** Reads the stream back. No byte is handed out before its chunk's tag has been checked. */
export function openChunks(cipher: Cipher, read: Spool['read'], size: number) {
  const count = Math.max(1, Math.ceil((size - OPENING_BYTES) / SEALED_BYTES));
  const ahead: Promise<Bytes | null>[] = [];
  let asked = 0;
  let chunk = new Uint8Array();

  async function open(index: number) {
    const offset = OPENING_BYTES + (index - 1) * SEALED_BYTES;
    return cipher.open(index, index === count, await read(offset, Math.min(SEALED_BYTES, size - offset)));
  }

  async function hasMore() {
    while (chunk.length === 0) {
      while (asked < count && ahead.length < DEPTH) ahead.push(queued(open(++asked)));
      if (ahead.length === 0) return false;
      const next = await ahead.shift();
      if (!next) throw new BackendError('damaged');
      chunk = next;
    }
    return true;
  }

  function take(most: number) {
    const part = chunk.subarray(0, most);
    chunk = chunk.subarray(part.length);
    return part;
  }

  return {
    hasMore,
    fractionRead: () => (asked - ahead.length) / count,
    async read(length: number) {
      if (length <= chunk.length) return take(length);
      const bytes = new Uint8Array(length);
      for (let filled = 0; filled < length;) {
        if (!(await hasMore())) throw new BackendError('damaged');
        const part = take(length - filled);
        bytes.set(part, filled);
        filled += part.length;
      }
      return bytes;
    },
  };
}
