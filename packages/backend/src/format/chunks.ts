import { BackendError } from '../errors';

import type { Bytes, ReadBytes } from './bytes';
import { TAG_BYTES } from './cipher';
import { type Cipher, OPENING_BYTES } from './envelope';
import type { ByteSource } from './source';

/** Cuts a run into chunks, each sealed when it is read. The run must not change, as a chunk may be sealed twice. */
export function sealChunks(cipher: Cipher, plain: ByteSource): ByteSource[] {
  const count = Math.max(1, Math.ceil(plain.length / cipher.chunkBytes));
  // A slow link reads one chunk in many pieces.
  let latest: { nth: number; sealed: Bytes } | undefined;

  return Array.from({ length: count }, (_, nth) => {
    const start = nth * cipher.chunkBytes;
    const plainBytes = Math.min(cipher.chunkBytes, plain.length - start);
    const seal = async () => cipher.seal(nth + 1, nth + 1 === count, await plain.read(start, plainBytes));
    return {
      length: plainBytes + TAG_BYTES,
      async read(offset, length) {
        if (latest?.nth !== nth) latest = { nth, sealed: await seal() };
        return latest.sealed.subarray(offset, offset + length);
      },
    };
  });
}

/** Reads the run back. No byte is handed out before its chunk's tag has been checked. */
export function openChunks(cipher: Cipher, read: ReadBytes, size: number) {
  const sealedBytes = cipher.chunkBytes + TAG_BYTES;
  const count = Math.max(1, Math.ceil((size - OPENING_BYTES) / sealedBytes));
  let index = 0;
  let chunk = new Uint8Array();

  async function hasMore() {
    while (chunk.length === 0) {
      if (index === count) return false;
      const offset = OPENING_BYTES + index++ * sealedBytes;
      const next = await cipher.open(index, index === count, await read(offset, Math.min(sealedBytes, size - offset)));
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
