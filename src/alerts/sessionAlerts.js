import { MINUTE_MS, ROW_MOVE_GUARD_MS } from "../constants/durations";
import { startAlertRunner } from "./alertRunner";
import { ENDED_REQUEST_NOTIFICATION } from "./planning/notifications";

const RECENT_USE_MS = MINUTE_MS;
const DEVICE_SOURCES = ["app", "notification"];

/** One session's alerts on this phone or computer, with the rules for its buttons and its receipts. */
export const startSessionAlerts = ({ session, watchRelay, adapters, restrictionMonitor }) => {
  const { scheduler, notifier, appVisibility } = adapters;
  let lastUseTime = -Infinity;
  let lastPress = null;

  const isRecentlyUsed = () => Math.abs(scheduler.getTime() - lastUseTime) < RECENT_USE_MS;

  // Battery optimization delays an alert but does not silence one that has arrived.
  const canAlertAudibly = () =>
    session.device.kind === "phone" &&
    restrictionMonitor.store.getState().restrictions.every((name) => name === "batteryOptimization");

  const post = async (notification, prefs) => {
    // Do Not Disturb can start while the phone is locked, and no event reports that.
    if (notification.isAudible) await restrictionMonitor.refresh();
    await notifier.post({ ...notification, memberId: session.memberId }, prefs);
  };

  const runner = startAlertRunner({
    session,
    scheduler,
    notifier: { post, dismiss: notifier.dismiss },
    recordName: "alerts",
    deviceId: session.device.id,
    sources: DEVICE_SOURCES,
    selectPrefs: (state) => state.devicePrefs,
    isForeground: appVisibility.isForeground,
    // The phone reports on the watch's taps while the watch cannot.
    getPendingSources: () => (watchRelay.canNotify() ? DEVICE_SOURCES : [...DEVICE_SOURCES, "watch"]),
    shouldReportRejection: (result) =>
      result.source === "notification" || (watchRelay.isLateResult(result) && !watchRelay.canNotify()),
    canConfirmDelivery: (wasAlerted) => isRecentlyUsed() || (wasAlerted && canAlertAudibly()),
  });

  // Whatever was posted without permission never appeared.
  const unsubscribeFromRestrictions = restrictionMonitor.store.subscribe((state, previousState) => {
    if (previousState.restrictions.some((name) => !state.restrictions.includes(name))) runner.restore();
  });

  const unsubscribeFromWatch = watchRelay.store.subscribe(() => runner.refresh());

  const recordUse = () => {
    const wasRecentlyUsed = isRecentlyUsed();
    lastUseTime = scheduler.getTime();
    if (!wasRecentlyUsed) runner.refresh();
  };

  /** Resolves once the answer is stored in the outbox. */
  const handleButtonPress = async (press) => {
    const { requestClientId, action, clientId, pressedAt } = press;
    // After "On my way", Done takes its position, so the second tap of a double tap would finish the request.
    const isDoubleTap =
      lastPress?.requestClientId === requestClientId &&
      Math.abs(pressedAt - lastPress.pressedAt) < ROW_MOVE_GUARD_MS;
    if (isDoubleTap) return;
    lastPress = press;
    const enqueueAnswer = () =>
      session.transitionRequest(requestClientId, action, { clientId, source: "notification" });
    // A cache that could not be written or read lacks the request until a fetch.
    const entryId = (await enqueueAnswer()) ?? (await session.refresh().then(enqueueAnswer));
    if (entryId === null) await runner.postNotification(ENDED_REQUEST_NOTIFICATION);
  };

  const stop = () => {
    unsubscribeFromRestrictions();
    unsubscribeFromWatch();
    return runner.stop();
  };

  return { refresh: runner.refresh, recordUse, handleButtonPress, stop };
};
