import { shallow } from "zustand/vanilla/shallow";
import { startAlertRunner } from "../alerts/alertRunner";
import { serializeTask } from "../sync/serializeTask";
import { createRetryTimer } from "../sync/timers";
import { getSessionStatus } from "./snapshot";
import { createWatchNotifier } from "./watchNotifier";

/**
 * Runs the watch's alerts while it is reachable. The runner's history outlasts an absence, so on return the
 * watch is alerted for what it missed and for nothing else. Returns the function to call after any change.
 */
export const createWatchAlerts = ({ client, relayStore, adapters, sendUpdate, isReplyPending }) => {
  const { scheduler, createId } = adapters;
  let currentTarget = null;
  let notifier = null;
  let runner = null;

  const getTarget = () => {
    const { session } = client.store.getState();
    const { peerStatus, areNotificationsEnabled } = relayStore.getState();
    return {
      session: getSessionStatus(session) === "ready" ? session : null,
      isReachable: peerStatus === "reachable",
      areNotificationsEnabled,
    };
  };

  const removeStaleNotifications = async () => {
    try {
      await notifier.flush();
      retryTimer.reset();
    } catch {
      if (getTarget().isReachable) retryTimer.start();
    }
  };

  const retryTimer = createRetryTimer(scheduler, removeStaleNotifications);

  const canNotify = () => relayStore.getState().areNotificationsEnabled;

  const startRunner = (session) =>
    startAlertRunner({
      session,
      scheduler,
      notifier,
      recordName: "watchAlerts",
      deviceId: session.device.watchId,
      sources: ["watch"],
      selectPrefs: (state) => state.watchPrefs,
      shouldReportRejection: ({ source, clientId }) =>
        source === "watch" && canNotify() && !isReplyPending(clientId),
      canConfirmDelivery: (wasAlerted) => wasAlerted && canNotify(),
    });

  return serializeTask(async () => {
    if (shallow(getTarget(), currentTarget)) return;
    await runner?.stop();
    retryTimer.reset();

    const target = getTarget();
    const { session, isReachable } = target;
    if (session !== currentTarget?.session) {
      notifier = createWatchNotifier({ session, createId, sendUpdate, onReply: relayStore.setState });
    }
    currentTarget = target;
    notifier.forgetPlannedPosts();
    if (isReachable) removeStaleNotifications();
    runner = isReachable && session ? startRunner(session) : null;
  });
};
