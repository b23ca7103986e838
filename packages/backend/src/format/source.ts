import { type Bytes, joinBytes, type ReadBytes, totalLength } from './bytes';
import { compress, expand } from './compress';

/** A run of bytes that is made only as it is read, so that it is never in memory whole. */
export interface ByteSource {
  length: number;
  read: ReadBytes;
}

export const sourceOf = (bytes: Bytes): ByteSource => ({
  length: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
});

export const joinSources = (sources: ByteSource[]): ByteSource => ({
  length: totalLength(sources),
  async read(offset, length) {
    const parts: Bytes[] = [];
    let start = 0;
    for (const source of sources) {
      const [from, to] = [Math.max(0, offset - start), Math.min(source.length, offset + length - start)];
      if (from < to) parts.push(await source.read(from, to - from));
      start += source.length;
    }
    return joinBytes(parts);
  },
});

export const compressedSource = async (text: string) => sourceOf(await compress(text));

export const expandedBytes = async ({ read, length }: ByteSource) => expand(await read(0, length));

export const expandSource = async (source: ByteSource) => new TextDecoder().decode(await expandedBytes(source));
