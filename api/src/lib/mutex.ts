export type Mutex = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Each piece of work starts when the one before it has settled. */
export function createMutex(): Mutex {
  let latest: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = latest.then(work);
    latest = result.catch(() => undefined);
    return result;
  };
}
