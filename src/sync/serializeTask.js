/**
 * Returns a function that runs the async `task`, never two runs at once. All calls made during a run
 * share one further run, so each call's promise settles after a run that started after the call.
 */
export const serializeTask = (task) => {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  const runTask = () => {
    isRunQueued = false;
    return task();
  };

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(runTask, runTask);
    }
    return lastRun;
  };
};
