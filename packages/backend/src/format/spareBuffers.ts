import type { Bytes } from './bytes';

/** Lets one call of a transfer use the buffer of an earlier one, since fresh memory costs more than filling it. */
export function createSpareBuffers() {
  // Held weakly, so that none outlasts the transfer for long.
  const spare: WeakRef<ArrayBuffer>[] = [];
  return {
    /** It may hold anything until it is filled. */
    take(length: number): Bytes {
      const used = spare.pop()?.deref();
      return used && used.byteLength >= length ? new Uint8Array(used, 0, length) : new Uint8Array(length);
    },
    /** Only once nothing will read it again. */
    giveBack: ({ buffer }: Bytes) => void spare.push(new WeakRef(buffer)),
  };
}
