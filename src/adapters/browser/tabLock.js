import { INSTANCE_LOCK_NAME } from "../../constants/webLocks";

/**
 * A Web Lock that one tab holds until it closes or another steals it. A tab without it stays in the lock's
 * queue, so alerts continue when the holder closes.
 * @returns {import("../../runtime").InstanceLock}
 */
export const createTabLock = (logError) => {
  let onStatusChange = null;
  let queuedRequest = null;

  const holdLock = (lock) => {
    if (!lock) return joinQueue();
    queuedRequest = null;
    onStatusChange("held");
    return new Promise(() => {});
  };

  const requestLock = (options) => {
    navigator.locks.request(INSTANCE_LOCK_NAME, options, holdLock).catch((error) => {
      if (error.name === "AbortError") {
        // Another tab has stolen the lock, unless `steal` has aborted this request's `signal`.
        if (!options.signal?.aborted) joinQueue();
      } else {
        logError(error, "Requesting the tab lock failed");
        onStatusChange("unavailable");
      }
    });
  };

  const joinQueue = () => {
    onStatusChange("waiting");
    queuedRequest = new AbortController();
    requestLock({ signal: queuedRequest.signal });
  };

  const request = (listener) => {
    onStatusChange = listener;
    if (window.isSecureContext) requestLock({ ifAvailable: true });
    else onStatusChange("unavailable");
  };

  const steal = () => {
    if (!queuedRequest) return;
    queuedRequest.abort();
    queuedRequest = null;
    requestLock({ steal: true });
  };

  return { request, steal };
};
