interface PendingItem<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Returns a function that runs one `processBatch` at a time per key. The first
 * item starts at once; items that arrive meanwhile form the next batch. Every
 * item of a batch receives that batch's result or error.
 */
export function createBatcher<Item, Result>(
  processBatch: (key: string, items: Item[]) => Promise<Result>,
) {
  const queues = new Map<string, PendingItem<Item, Result>[]>();

  async function drainQueue(key: string, queue: PendingItem<Item, Result>[]) {
    while (queue.length > 0) {
      const batch = queue.splice(0);
      try {
        const result = await processBatch(
          key,
          batch.map(({item}) => item),
        );
        batch.forEach(({resolve}) => resolve(result));
      } catch (error) {
        batch.forEach(({reject}) => reject(error));
      }
    }
    queues.delete(key);
  }

  return (key: string, item: Item) =>
    new Promise<Result>((resolve, reject) => {
      const pendingItem = {item, resolve, reject};
      const activeQueue = queues.get(key);
      if (activeQueue) {
        activeQueue.push(pendingItem);
        return;
      }
      const queue = [pendingItem];
      queues.set(key, queue);
      void drainQueue(key, queue);
    });
}
