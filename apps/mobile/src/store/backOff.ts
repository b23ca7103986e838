const FIRST_MS = 2_000;
/** A try that fails at its first call costs nothing. One that fails in mid-transfer costs data and battery. */
const LONGEST_MS = { cheap: 30_000, dear: 300_000 };

export type Cost = keyof typeof LONGEST_MS;

/** How long to wait after so many tries. The spread keeps every shop from calling a returning server at once. */
export const backOff = (tries: number, cost: Cost = 'cheap') =>
  Math.min(LONGEST_MS[cost], FIRST_MS * 2 ** tries) * (1 - Math.random() / 4);
