const ignore = () => undefined;

/** Runs work in order, either alone or together with its neighbours. A piece that fails does not hold up the next. */
export function createTurns() {
  let lastAlone: Promise<unknown> = Promise.resolve();
  let allSoFar = lastAlone;
  return {
    alone<Result>(this: void, work: () => Promise<Result>) {
      const turn = allSoFar.then(work);
      allSoFar = lastAlone = turn.catch(ignore);
      return turn;
    },
    together<Result>(this: void, work: () => Promise<Result>) {
      const turn = lastAlone.then(work);
      allSoFar = Promise.all([allSoFar, turn.catch(ignore)]).then(ignore);
      return turn;
    },
  };
}

/** Gives a function that runs work one piece at a time. */
export const createQueue = () => createTurns().alone;
