/** More would hold more photos in memory. */
const READS_AT_ONCE = 3;

/** For a promise that is awaited later, whose failure must not count as unhandled until then. */
export function awaitedLater<Result>(promise: Promise<Result>) {
  promise.catch(() => {});
  return promise;
}

/** Gives each item with its read, while the next few are under way, since most of a read's time is spent waiting. */
export function* readAhead<Item, Result>(items: Item[], read: (item: Item) => Promise<Result>) {
  const begun: [Item, Promise<Result>][] = [];
  for (const item of items) {
    begun.push([item, awaitedLater(read(item))]);
    if (begun.length === READS_AT_ONCE) yield* begun.splice(0, 1);
  }
  yield* begun;
}
