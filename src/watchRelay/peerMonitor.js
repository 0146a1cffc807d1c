import { MINUTE_MS } from "../constants/durations";
import { serializeTask } from "../sync/serializeTask";
import { createTimer } from "../sync/timers";

// Polling recovers from a failed query and from a missed capability event.
const POLL_INTERVAL_MS = MINUTE_MS;

/** Passes the watch's `PeerStatus` to `onStatus` whenever it may have changed, between `start` and `stop`. */
export const createPeerMonitor = ({ watchBridge, scheduler, logError }, onStatus) => {
  let unsubscribe = null;
  let hasLastQueryFailed = false;

  const queryStatus = async () => {
    try {
      const status = await watchBridge.getPeerStatus();
      hasLastQueryFailed = false;
      return status;
    } catch (error) {
      // Every query fails on a phone that was never paired with a watch, so repeats are not logged.
      if (!hasLastQueryFailed) logError(error, "Querying the watch's status failed");
      hasLastQueryFailed = true;
      return "disconnected";
    }
  };

  const refresh = serializeTask(async () => {
    const status = await queryStatus();
    const isStopped = unsubscribe === null;
    if (isStopped) return;
    onStatus(status);
    pollTimer.start(POLL_INTERVAL_MS);
  });

  const pollTimer = createTimer(scheduler, refresh);

  const start = () => {
    unsubscribe = watchBridge.subscribeToPeerChanges(refresh);
    return refresh();
  };

  const stop = () => {
    unsubscribe?.();
    unsubscribe = null;
    pollTimer.cancel();
  };

  return { refresh, start, stop };
};
