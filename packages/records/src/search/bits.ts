import { BITS, NO_BITS, SEGMENT, WIDTH } from './sieve';

/** The digits of the segment's number before each row that is read. */
export const LABEL = 6;

/** The bits of the whole shop, which end at its last segment with any. */
export type Bits = Uint8Array;

export function decoded(rows: string): Bits {
  const bytes = new TextEncoder().encode(rows);
  const starts = Array.from({ length: rows.length / (LABEL + WIDTH) }, (_, row) => row * (LABEL + WIDTH));
  const segments = starts.map((start) => Number(rows.slice(start, start + LABEL)));
  const bits = new Uint8Array((Math.max(...segments) + 1) * WIDTH);
  starts.forEach((start, row) =>
    bits.set(bytes.subarray(start + LABEL, start + LABEL + WIDTH), (segments[row] ?? 0) * WIDTH),
  );
  return bits;
}

export function bitsOf(jobs: number[] = []): Bits {
  const bits = new Uint8Array(Math.ceil(jobs.reduce((end, job) => Math.max(end, job + 1), 0) / SEGMENT) * WIDTH);
  for (const job of jobs) {
    const at = Math.floor(job / BITS);
    bits[at] = (bits[at] ?? 0) | (1 << (job % BITS));
  }
  return bits;
}

/** Four characters at a time. */
export function combined(given: Bits[], how: 'and' | 'or'): Bits {
  const all = how === 'and' ? given : given.filter((bits) => bits.length > 0);
  if (all.length === 1 && all[0]) return all[0];
  const lengths = all.map((bits) => bits.length);
  const length = how === 'and' ? Math.min(...lengths) : Math.max(0, ...lengths);
  const result = new Int32Array(length / 4).fill(how === 'and' ? -1 : 0);
  for (const bits of all) {
    const other = new Int32Array(bits.buffer, 0, Math.min(length, bits.length) / 4);
    if (how === 'and') for (let at = 0; at < other.length; at++) result[at] = (result[at] ?? 0) & (other[at] ?? 0);
    else for (let at = 0; at < other.length; at++) result[at] = (result[at] ?? 0) | (other[at] ?? 0);
  }
  return new Uint8Array(result.buffer);
}

export function newestIn(bits: Bits, before: number, count: number) {
  const jobs: number[] = [];
  for (let at = Math.min(bits.length - 1, Math.floor(before / BITS)); at >= 0; at--) {
    const six = (bits[at] ?? 0) & (NO_BITS - 1);
    for (let bit = BITS - 1; six !== 0 && bit >= 0; bit--) {
      const job = at * BITS + bit;
      if (six & (1 << bit) && job < before && jobs.push(job) === count) return jobs;
    }
  }
  return jobs;
}
