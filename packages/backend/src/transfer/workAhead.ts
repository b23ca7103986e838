/** Each waits in memory until its turn. */
const AHEAD = 4;

/** Gives each item with its work, in order, while the work on the next few is already under way. */
export function* workAhead<Item, Result>(items: Item[], work: (item: Item, nth: number) => Promise<Result>) {
  const begun: [Item, Promise<Result>][] = [];
  for (const [nth, item] of items.entries()) {
    const result = work(item, nth);
    // A failure is thrown when its turn comes.
    result.catch(() => {});
    if (begun.push([item, result]) >= AHEAD) yield* begun.splice(0, 1);
  }
  yield* begun;
}
