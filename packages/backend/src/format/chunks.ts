import { BackendError } from '../errors';

import type { Bytes, ReadBytes } from './bytes';
import { TAG_BYTES } from './cipher';
import { type Cipher, OPENING_BYTES } from './envelope';

export const CHUNK_BYTES = 1024 * 1024;
const SEALED_BYTES = CHUNK_BYTES + TAG_BYTES;

/** Cuts a run of bytes into chunks, and seals each. */
export async function sealChunks(cipher: Cipher, parts: Uint8Array[]) {
  const sealed: Bytes[] = [];
  const chunk = new Uint8Array(CHUNK_BYTES);
  let filled = 0;

  async function flush(last: boolean) {
    sealed.push(await cipher.seal(sealed.length + 1, last, chunk.subarray(0, filled)));
    filled = 0;
  }
  for (const bytes of parts) {
    for (let offset = 0; offset < bytes.length;) {
      if (filled === CHUNK_BYTES) await flush(false);
      const part = bytes.subarray(offset, offset + CHUNK_BYTES - filled);
      chunk.set(part, filled);
      filled += part.length;
      offset += part.length;
    }
  }
  await flush(true);
  return sealed;
}

/** Reads the run back. No byte is handed out before its chunk's tag has been checked. */
export function openChunks(cipher: Cipher, read: ReadBytes, size: number) {
  const count = Math.max(1, Math.ceil((size - OPENING_BYTES) / SEALED_BYTES));
  let index = 0;
  let chunk = new Uint8Array();

  async function hasMore() {
    while (chunk.length === 0) {
      if (index === count) return false;
      const offset = OPENING_BYTES + index++ * SEALED_BYTES;
      const next = await cipher.open(index, index === count, await read(offset, Math.min(SEALED_BYTES, size - offset)));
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
