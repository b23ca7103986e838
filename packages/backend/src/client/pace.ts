const SMALLEST_PIECE = 64_000;
/** Larger pieces are a little quicker on a fast link, and hold far more memory. */
const LARGEST_PIECE = 1_000_000;
const PIECE_SECONDS = 2;
/** Until it is measured, the link is taken for a mobile plan that has run out of fast data. */
const SLOW_BYTES_A_SECOND = 8_000;

/** Sizes each piece of a transfer to the link, so that a cut loses seconds and a slow link is not taken for dead. */
export function createPace() {
  let rate = SLOW_BYTES_A_SECOND;
  return {
    pieceBytes: () => Math.round(Math.min(LARGEST_PIECE, Math.max(SMALLEST_PIECE, rate * PIECE_SECONDS))),
    /** Runs a call that carries this many bytes, and tells it how long they may take. */
    async timed<Result>(bytes: number, call: (allowedMs: number) => Promise<Result>) {
      const start = performance.now();
      try {
        const result = await call((2000 * bytes) / rate);
        // A small call's time is mostly the round trip.
        if (bytes >= SMALLEST_PIECE) rate = (1000 * bytes) / Math.max(1, performance.now() - start);
        return result;
      } catch (error) {
        rate = SLOW_BYTES_A_SECOND;
        throw error;
      }
    },
  };
}
