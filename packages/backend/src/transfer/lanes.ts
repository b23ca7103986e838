/** Calls in flight at once, so that the disk, the cipher and the link work side by side. */
const LANES = 3;

/** Starts work side by side. After a failure no more starts, and none is still running when it is thrown. */
export async function inLanes(startAll: (start: (work: () => Promise<void>) => Promise<void>) => Promise<void>) {
  const running = new Set<Promise<unknown>>();
  const failures: unknown[] = [];

  /** Waits for a free lane before the work and not after, so that the caller readies the next while all are busy. */
  async function start(work: () => Promise<void>) {
    if (running.size >= LANES) await Promise.race(running);
    if (failures.length > 0) throw failures[0];
    const lane: Promise<unknown> = work()
      .catch((error: unknown) => failures.push(error))
      .then(() => running.delete(lane));
    running.add(lane);
  }
  await startAll(start).catch((error: unknown) => failures.push(error));
  await Promise.all(running);
  if (failures.length > 0) throw failures[0];
}
