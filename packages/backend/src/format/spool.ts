import { type Bytes, joinBytes } from './bytes';
import { gcmOf, NONCE_BYTES } from './cipher';
import { type BackupCrypto, KEY_BYTES, randomBytes } from './keys';
import type { ByteSource } from './source';

const SEGMENT_BYTES = 1_000_000;

export interface Spool {
  /** Gives the way to read the bytes back. One call at a time. */
  add(bytes: Bytes): Promise<ByteSource>;
}

/** Stores a scratch file, and gives the way to read it. */
export type PutAside = (bytes: Bytes) => Promise<() => Promise<Bytes | null>>;

interface Segment {
  length: number;
  /** Empty once the segment is in a file. */
  parts: Bytes[];
  load?(): Promise<Bytes>;
}

/**
 * Holds a large shop's records in scratch files, so that memory does not grow with the shop. Their key is never stored,
 * so a file that a kill leaves behind tells nothing.
 */
export async function createSpool(crypto: BackupCrypto, putAside: PutAside): Promise<Spool> {
  const gcm = await gcmOf(crypto, randomBytes(crypto, KEY_BYTES));
  let filling: Segment = { length: 0, parts: [] };
  let latest: { segment: Segment; length: number; bytes: Promise<Bytes> } | undefined;

  async function moveToFile(segment: Segment) {
    const nonce = randomBytes(crypto, NONCE_BYTES);
    const read = await putAside(await gcm.seal(nonce, joinBytes(segment.parts)));
    segment.parts = [];
    segment.load = async () => {
      const bytes = await gcm.open(nonce, (await read()) ?? new Uint8Array());
      if (!bytes) throw new Error('A scratch file is gone or altered');
      return bytes;
    };
  }

  /** Reads that overlap share one load. */
  function bytesOf(segment: Segment) {
    if (latest?.segment === segment && latest.length === segment.length) return latest.bytes;
    latest = { segment, length: segment.length, bytes: segment.load?.() ?? Promise.resolve(joinBytes(segment.parts)) };
    return latest.bytes;
  }

  return {
    async add(bytes) {
      if (filling.length >= SEGMENT_BYTES) {
        // A full phone needs its backup most of all, so what cannot be written stays in memory.
        await moveToFile(filling).catch(() => {});
        filling = { length: 0, parts: [] };
      }
      const [segment, start] = [filling, filling.length];
      segment.parts.push(bytes);
      segment.length += bytes.length;
      return {
        length: bytes.length,
        read: async (offset, length) => (await bytesOf(segment)).subarray(start + offset, start + offset + length),
      };
    },
  };
}
