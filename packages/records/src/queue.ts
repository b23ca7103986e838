/** Gives a function that runs work one piece at a time, in order. A piece that fails does not hold up the next. */
export function createQueue() {
  let lastTurn: Promise<unknown> = Promise.resolve();
  return <Result>(work: () => Promise<Result>) => {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => undefined);
    return turn;
  };
}
