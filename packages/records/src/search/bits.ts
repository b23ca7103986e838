/** Bits are stored as text, six to a character, so that SQLite can join many rows into one value. */
export const BITS = 6;
export const NO_BITS = 2 ** BITS;
export const WIDTH = 340;
export const SEGMENT = BITS * WIDTH;

/** A row's place in the sieve is its gram times this, plus its segment. */
export const PLACES_PER_GRAM = 1_000_000;

/** One bit for each job of the shop. Those past its end are not set. */
export type Bits = Uint8Array;

/** The bits of each gram. */
export function decoded(places: number[], rows: string) {
  const bytes = new TextEncoder().encode(rows);
  const length = (places.reduce((last, place) => Math.max(last, place % PLACES_PER_GRAM), 0) + 1) * WIDTH;
  const ofGram = new Map<number, Bits>();
  places.forEach((place, row) => {
    const gram = Math.floor(place / PLACES_PER_GRAM);
    const bits = ofGram.get(gram) ?? new Uint8Array(length);
    ofGram.set(gram, bits);
    bits.set(bytes.subarray(row * WIDTH, (row + 1) * WIDTH), (place % PLACES_PER_GRAM) * WIDTH);
  });
  return ofGram;
}

export function bitsOf(jobs: number[]): Bits {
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

const FOUR_CHARACTERS = (NO_BITS - 1) * 0x01010101;

export function newestIn(bits: Bits, before: number, count: number) {
  const jobs: number[] = [];
  const fours = new Int32Array(bits.buffer);
  for (let four = Math.min(fours.length - 1, Math.floor(before / BITS / 4)); four >= 0; four--) {
    if (((fours[four] ?? 0) & FOUR_CHARACTERS) === 0) continue;
    for (let job = Math.min(before, (four + 1) * 4 * BITS) - 1; job >= four * 4 * BITS; job--) {
      if ((bits[Math.floor(job / BITS)] ?? 0) & (1 << (job % BITS)) && jobs.push(job) === count) return jobs;
    }
  }
  return jobs;
}
