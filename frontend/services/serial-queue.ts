/** A queue in which each piece of work starts once the one before has ended, well or badly. */
export function createSerialQueue() {
  let lastTurn: Promise<unknown> = Promise.resolve();
  return <Result>(work: () => Promise<Result>): Promise<Result> => {
    const result = lastTurn.then(work);
    lastTurn = result.catch(() => undefined);
    return result;
  };
}
