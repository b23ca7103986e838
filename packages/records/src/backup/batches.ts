// A backup's pages are small so that the counter never waits for one. A restore takes many at a time.
import { type ByteSource, type Entry, expandedBytes, joinBytes, totalLength } from '@parchi/backend';

/** Compressed, which is about a third of the text. */
const BATCH_BYTES = 200_000;

interface Batch {
  name: string;
  pages: ByteSource[];
}

export function batchesOf(rows: Entry[]) {
  const batches: Batch[] = [];
  for (const { name, bytes } of rows) {
    const last = batches.at(-1);
    if (last?.name === name && totalLength(last.pages) < BATCH_BYTES) last.pages.push(bytes);
    else batches.push({ name, pages: [bytes] });
  }
  return batches;
}

const [OPEN, COMMA, CLOSE] = [Uint8Array.of(0x5b), Uint8Array.of(0x2c), Uint8Array.of(0x5d)];

/** The rows of all its pages, as one JSON array in UTF-8. */
export async function expandBatch({ pages }: Batch) {
  const expanded = await Promise.all(pages.map(expandedBytes));
  const rows = expanded.map((array) => array.subarray(1, -1)).filter(({ length }) => length > 0);
  return joinBytes([OPEN, ...rows.flatMap((some) => [COMMA, some]).slice(1), CLOSE]);
}
