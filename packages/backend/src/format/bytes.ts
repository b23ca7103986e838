import { BackendError } from '../errors';

export type Bytes = Uint8Array<ArrayBuffer>;

/** Gives exactly the bytes that are asked for. */
export type ReadBytes = (offset: number, length: number) => Promise<Bytes>;

export const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const totalLength = (parts: { length: number }[]) => parts.reduce((total, { length }) => total + length, 0);

export function joinBytes(parts: Uint8Array[], whole: Bytes = new Uint8Array(totalLength(parts))): Bytes {
  let filled = 0;
  for (const part of parts) {
    whole.set(part, filled);
    filled += part.length;
  }
  return whole;
}

export const LENGTH_BYTES = 4;

/** Splits a run of parts that each begin with their length. */
export function splitByLength(bytes: Bytes) {
  const parts: Bytes[] = [];
  for (let start = LENGTH_BYTES; start <= bytes.length;) {
    const end = start + viewOf(bytes).getUint32(start - LENGTH_BYTES);
    if (end > bytes.length) throw new BackendError('unreachable');
    parts.push(bytes.subarray(start, end));
    start = end + LENGTH_BYTES;
  }
  return parts;
}
