/** Returns a function that runs each operation after the previous one has settled. */
export function createSerialQueue(): <Result>(operation: () => Promise<Result>) => Promise<Result> {
  let lastResult: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastResult.then(operation, operation);
    lastResult = result;
    return result;
  };
}
