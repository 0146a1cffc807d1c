const cleanups = [];

/** Runs `cleanup` after the current test, before the ones that were registered earlier. */
export const registerCleanup = (cleanup) => cleanups.push(cleanup);

export const runCleanups = async () => {
  while (cleanups.length > 0) await cleanups.pop()();
};
