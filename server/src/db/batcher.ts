import { setImmediate, setTimeout } from 'node:timers/promises';

const LARGEST_BATCH = 100;

interface Waiting<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Group commit: items that arrive while one batch is being written go into the next, and share its wait for the disk.
 * `write` gives one result for each item, in order. An Error among them fails that item alone.
 */
export function createBatcher<Item, Result>(
  write: (items: Item[]) => Promise<(Result | Error)[]>,
  gatherMs = 0,
): (item: Item) => Promise<Result> {
  const waiting: Waiting<Item, Result>[] = [];
  let draining = false;

  async function drain(): Promise<void> {
    draining = true;
    while (waiting.length > 0) {
      await (gatherMs > 0 && waiting.length < LARGEST_BATCH ? setTimeout(gatherMs) : setImmediate());
      const batch = waiting.splice(0, LARGEST_BATCH);
      try {
        const results = await write(batch.map(({ item }) => item));
        results.forEach((result, at) =>
          result instanceof Error ? batch[at]?.reject(result) : batch[at]?.resolve(result),
        );
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
    }
    draining = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!draining) void drain();
    });
}
