import { getAlertPrefs } from "../domain/alertPrefs";
import { isOutputBlocked } from "../domain/deliveryKind";
import { getRejectionReporter } from "../domain/rejectionReporter";
import { createRejectionNotification } from "./planning/notifications";

// No plan dismisses these, so their ids are reused to stay below Android's limit on notifications.
const MAX_REJECTION_NOTIFICATION_COUNT = 4;

/** Calls `getRejectionReporter` with the current conditions of this device and its watch. */
export const findRejectionReporter = (result, { state, watchRelay, adapters, restrictionMonitor }) => {
  const { restrictions } = restrictionMonitor.store.getState();
  return getRejectionReporter(result, {
    isForeground: adapters.appVisibility.isForeground(),
    canNotify: getAlertPrefs(state, adapters.deviceKind).notify && !isOutputBlocked("display", restrictions),
    canWatchReport: !watchRelay.isLateResult(result) || watchRelay.canNotify(),
  });
};

/**
 * Returns a function that posts one notification for the rejections that `device` reports, and marks them as
 * reported.
 */
export const createRejectionAlerts = ({ session, device, postNotification }) => {
  let notificationCount = 0;

  return async () => {
    const state = session.store.getState();
    // The rejections of one replay of the outbox are collected, so that they make one sound.
    const isReplaying = state.outboxEntries.length > 0 && !state.isOutboxStalled;
    const results = state.outboxResults.filter(device.shouldReportRejection);
    if (isReplaying || results.length === 0) return;

    const id = `rejection.${notificationCount % MAX_REJECTION_NOTIFICATION_COUNT}`;
    const clientIds = results.map(({ clientId }) => clientId);
    const notification = createRejectionNotification(id, results, state);
    const restrictions = await postNotification({ ...notification, alertKey: clientIds.join() });
    // The response to a post can show that the watch is not worn, which makes the phone the reporter.
    if (isOutputBlocked("display", restrictions) || !results.some(device.shouldReportRejection)) return;
    notificationCount += 1;
    await Promise.all(clientIds.map((clientId) => session.markResultReported(clientId)));
  };
};
