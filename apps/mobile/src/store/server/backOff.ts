const FIRST_MS = 2_000;
const LONGEST_MS = 30_000;

/** How long to wait after so many tries. The spread keeps every shop from calling a returning server at once. */
export const backOff = (tries: number) => Math.min(LONGEST_MS, FIRST_MS * 2 ** tries) * (1 - Math.random() / 4);
