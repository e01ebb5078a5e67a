export type Listeners<Args extends unknown[], Result> = {
  /** Returns the function that removes the listener again. */
  add(listener: (...args: Args) => Result): () => void;
  call(...args: Args): Result[];
};

export function createListeners<Args extends unknown[] = [], Result = unknown>(): Listeners<
  Args,
  Result
> {
  const listeners = new Set<(...args: Args) => Result>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    call: (...args) => [...listeners].map((listener) => listener(...args)),
  };
}
