import { shallow } from "zustand/vanilla/shallow";
import { startAlertRunner } from "../alerts/alertRunner";
import { SECOND_MS } from "../constants/durations";
import { getRejectionReporter } from "../domain/rejectionReporter";
import { getWaitingRequests } from "../domain/requestRules";
import { serializeTask } from "../sync/serializeTask";
import { createRetryTimer } from "../sync/timers";
import { getSessionStatus } from "./snapshot";
import { formatOutboxResult } from "./tapResults";
import { createWatchNotifier } from "./watchNotifier";

// How long after a sync the watch app counts as in use. It covers the HTTP calls of the receipts.
const IN_USE_DURATION_MS = 3 * SECOND_MS;

/**
 * Runs the watch's alerts. They pause while it is unreachable, so on its return it is alerted only for what
 * it missed. Call `update` after any change of the session or of `relayStore`.
 */
export const createWatchAlerts = ({ getSession, relayStore, adapters, sendUpdate, buttonGuard }) => {
  const { scheduler, createId, logError } = adapters;
  let appliedWatchState = null;
  let lastSync = { time: -Infinity, clientIds: [] };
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

  /** Whether a notification that is posted now appears on a watch that the member is wearing. */
  const canNotify = () => {
    const { session, isReachable, areNotificationsEnabled } = getWatchState();
    if (!session || !isReachable || !relayStore.getState().isWorn) return false;
    return areNotificationsEnabled && session.store.getState().watchPrefs.notify;
  };

  /** Whether an `OutboxResult` belongs to a tap on the watch whose response has already been sent. */
  const isLateResult = ({ source, clientId }) =>
    source === "watch" && !relayStore.getState().awaitedTaps.some((tap) => tap.clientId === clientId);

  const isReportedByWatch = (result, canWatchReport) =>
    isLateResult(result) && getRejectionReporter(result, { canWatchReport }) === "watch";

  /** Whether the watch app has just shown every request that waits for the member. */
  const isInUse = ({ store, memberId }) =>
    Math.abs(scheduler.getTime() - lastSync.time) < IN_USE_DURATION_MS &&
    getWaitingRequests(store.getState().openRequests, memberId).every(({ clientId }) =>
      lastSync.clientIds.includes(clientId),
    );

  const removeStaleNotifications = async () => {
    try {
      await notifier.flush();
      retryTimer.reset();
    } catch (error) {
      logError(error, "Removing the watch's stale notifications failed");
      if (getWatchState().isReachable) retryTimer.start();
    }
  };

  const retryTimer = createRetryTimer(scheduler, removeStaleNotifications);

  const createDevice = (session) => ({
    id: session.device.watchId,
    kind: "watch",
    notifier,
    getStatus: () => ({
      isReachable: getWatchState().isReachable,
      isInUse: isInUse(session),
      canWatchNotify: canNotify(),
    }),
    shouldReportRejection: (result) => isReportedByWatch(result, canNotify()),
  });

  const update = serializeTask(async () => {
    const watchState = getWatchState();
    if (shallow(watchState, appliedWatchState)) return;
    const { session, isReachable } = watchState;
    if (session !== appliedWatchState?.session) {
      await runner?.stop();
      notifier = createWatchNotifier({ session, createId, sendUpdate, buttonGuard });
      runner = session && startAlertRunner({ session, adapters, device: createDevice(session) });
    }
    appliedWatchState = watchState;
    retryTimer.reset();
    if (!isReachable) return;
    removeStaleNotifications();
    runner?.restore();
  });

  /** Call when a worn watch has requested a snapshot with `rows`. */
  const recordShownRows = (rows) => {
    const waitingRows = rows.filter(({ status }) => status === "waiting");
    lastSync = { time: scheduler.getTime(), clientIds: waitingRows.map(({ clientId }) => clientId) };
    runner?.refresh();
  };

  /** Returns the rejections that only the watch app's screen can show, and marks them as reported. */
  const takeUnreportedRejections = () => {
    const { session } = getWatchState();
    if (!session || canNotify()) return [];
    const state = session.store.getState();
    const results = state.outboxResults.filter((result) => isReportedByWatch(result, true));
    for (const { clientId } of results) session.markResultReported(clientId);
    return results.map((result) => ({
      ...formatOutboxResult(result, state, session.getServerTime()),
      subjectKey: result.request?.clientId ?? result.clientId,
    }));
  };

  return {
    update,
    canNotify,
    isLateResult,
    recordShownRows,
    takeUnreportedRejections,
    runTestAlert: () => runner.runTestAlert(),
  };
};
