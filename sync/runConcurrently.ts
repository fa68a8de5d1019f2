/**
 * Calls runTask for each item, maxConcurrency at a time. After a failure it starts no more, and
 * rejects only once the running tasks have ended, so that none outlives its sync.
 */
export async function runConcurrently<Item>(
  items: readonly Item[],
  maxConcurrency: number,
  runTask: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  let nextIndex = 0;
  const runWorker = async (): Promise<void> => {
    while (nextIndex < items.length && errors.length === 0) {
      await runTask(items[nextIndex++] as Item).catch((error) => errors.push(error));
    }
  };
  await Promise.all(Array.from({ length: maxConcurrency }, runWorker));
  if (errors.length > 0) throw errors[0];
}
