import { type Bytes, joinBytes, totalLength } from '../format/bytes';

/** Joins each call's parts in a buffer that an earlier call is done with, since fresh memory costs more than the copy. */
export function createBodies() {
  const spare: Bytes[] = [];
  let inUse = 0;
  return async function withBody(parts: Bytes[], send: (body: Bytes) => Promise<unknown>) {
    const length = totalLength(parts);
    const used = spare.pop();
    const buffer = used && used.length >= length ? used : new Uint8Array(length);
    inUse += 1;
    try {
      await send(joinBytes(parts, buffer.subarray(0, length)));
      // A call that failed may still be reading its body.
      spare.push(buffer);
    } finally {
      if (--inUse === 0) spare.length = 0;
    }
  };
}
