/**
 * Returns a function that queues a run of `task`, never synchronously. Runs do
 * not overlap, and all calls made before a run starts share that run.
 */
export function createSerialTask(
  task: () => Promise<void>,
  onError: (error: unknown) => void,
): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isQueued = false;

  return () => {
    if (!isQueued) {
      isQueued = true;
      lastRun = lastRun
        .then(() => {
          isQueued = false;
          return task();
        })
        .catch(onError);
    }
    return lastRun;
  };
}
