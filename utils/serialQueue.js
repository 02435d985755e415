/**
 * Returns enqueueTask(runTask), which settles as runTask does. Each task starts after the previous
 * one has settled, whether it succeeded or failed.
 */
export function createSerialQueue() {
  let lastResult = Promise.resolve();

  return function enqueueTask(runTask) {
    lastResult = lastResult.then(runTask, runTask);
    return lastResult;
  };
}
