import { shallow } from "zustand/vanilla/shallow";
import { startAlertRunner } from "../alerts/alertRunner";
import { getRejectionReporter } from "../domain/rejectionReporter";
import { serializeTask } from "../sync/serializeTask";
import { createRetryTimer } from "../sync/timers";
import { getSessionStatus } from "./snapshot";
import { createWatchNotifier } from "./watchNotifier";

/**
 * Runs the watch's alerts. They pause while it is unreachable, so on return it is alerted for what it missed
 * and for nothing else. Call `update` after any change.
 */
export const createWatchAlerts = ({ getSession, relayStore, adapters, sendUpdate, isLateResult }) => {
  const { scheduler, createId } = adapters;
  let appliedWatchState = null;
  let notifier = null;
  let runner = null;

  const getWatchState = () => {
    const session = getSession();
    const { peerStatus, areNotificationsEnabled } = relayStore.getState();
    return {
      session: getSessionStatus(session) === "ready" ? session : null,
      isReachable: peerStatus === "reachable",
      areNotificationsEnabled,
    };
  };

  /** Whether a notification that is posted now appears on the watch. */
  const canNotify = () => {
    const { session, isReachable, areNotificationsEnabled } = getWatchState();
    return (
      session !== null && isReachable && areNotificationsEnabled && session.store.getState().watchPrefs.notify
    );
  };

  const removeStaleNotifications = async () => {
    try {
      await notifier.flush();
      retryTimer.reset();
    } catch {
      if (getWatchState().isReachable) retryTimer.start();
    }
  };

  const retryTimer = createRetryTimer(scheduler, removeStaleNotifications);

  const post = async (notification, prefs) => {
    await notifier.post(notification, prefs);
    const { areNotificationsEnabled, wasAlertAudible } = relayStore.getState();
    if (!areNotificationsEnabled) return ["watchNotificationsOff"];
    return wasAlertAudible ? [] : ["watchSilenced"];
  };

  const getStatus = () => ({
    isReachable: getWatchState().isReachable,
    isInUse: false,
    canWatchNotify: canNotify(),
  });

  // The response to a tap reports every result that is not late.
  const shouldReportRejection = (result) =>
    isLateResult(result) && getRejectionReporter(result, { canWatchReport: canNotify() }) === "watch";

  const startRunner = (session) =>
    startAlertRunner({
      session,
      adapters,
      device: {
        id: session.device.watchId,
        kind: "watch",
        notifier: { post, dismiss: notifier.dismiss },
        getStatus,
        shouldReportRejection,
      },
    });

  const update = serializeTask(async () => {
    const watchState = getWatchState();
    if (shallow(watchState, appliedWatchState)) return;
    const { session, isReachable } = watchState;
    if (session !== appliedWatchState?.session) {
      await runner?.stop();
      notifier = createWatchNotifier({ session, createId, sendUpdate, onReply: relayStore.setState });
      runner = session && startRunner(session);
    }
    appliedWatchState = watchState;
    retryTimer.reset();
    if (!isReachable) return;
    removeStaleNotifications();
    runner?.restore();
  });

  return { update, canNotify, runTestAlert: () => runner.runTestAlert() };
};
