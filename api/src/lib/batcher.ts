import { busy, Refusal } from './refusal';

type Waiting<Item, Result> = {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
};

const LARGEST_BATCH = 500;
const LONGEST_LINE = 20_000;

/**
 * Hands `run` everything that arrived while its last call was busy. A lone item waits for nothing,
 * and a crowd shares one commit. `run` answers each item, in order, with a result or a refusal.
 */
export function batched<Item, Result>(
  run: (items: Item[]) => Promise<(Result | Refusal)[]>,
): (item: Item) => Promise<Result> {
  const line: Waiting<Item, Result>[] = [];
  let draining = false;

  async function runBatch(batch: Waiting<Item, Result>[]): Promise<void> {
    try {
      const results = await run(batch.map(({ item }) => item));
      results.forEach((result, index) =>
        result instanceof Refusal ? batch[index]?.reject(result) : batch[index]?.resolve(result),
      );
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
  }

  function drainSoon(): void {
    draining = line.length > 0;
    // Requests that are already on the sockets get to join this batch.
    if (draining) setImmediate(() => void runBatch(line.splice(0, LARGEST_BATCH)).then(drainSoon));
  }

  return (item) =>
    new Promise((resolve, reject) => {
      if (line.length >= LONGEST_LINE) throw busy();
      line.push({ item, resolve, reject });
      if (!draining) drainSoon();
    });
}
