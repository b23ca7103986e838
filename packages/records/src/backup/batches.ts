// A backup's pages are small so that the counter never waits for one. A restore takes many at a time.
import { type ByteSource, type Entry, expandSource, totalLength } from '@parchi/backend';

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

/** The rows of all its pages, as one JSON array. */
export async function expandBatch({ pages }: Batch) {
  const rows = (await Promise.all(pages.map(expandSource))).map((json) => json.slice(1, -1));
  return `[${rows.filter(Boolean).join()}]`;
}
