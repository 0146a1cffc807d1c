import { SECOND_MS } from "../constants/durations";
import { getAlertPrefs, getUrgentPrefs, listPrefsRestrictions } from "../domain/alertPrefs";
import { serializeTask } from "../sync/serializeTask";
import { createRetryTimer, createTimer } from "../sync/timers";
import {
  EMPTY_ALERT_HISTORY,
  alertHistorySchema,
  invalidateContents,
  recordAlert,
} from "./planning/alertHistory";
import { planAlerts } from "./planning/planAlerts";
import { planReceipts } from "./planning/receipts";
import { createReceiptSender } from "./receiptSender";
import { createRejectionAlerts } from "./rejectionAlerts";
import { startTestAlerts } from "./testAlerts";

/**
 * Either function may reject; the runner then plans again after a backoff.
 * @typedef {object} Notifier
 * @property {(notification: import("./planning/notifications").AlertNotification, prefs: object) =>
 *   Promise<string[]>} post Resolves to the keys of `ALERT_RESTRICTIONS` that applied to this post.
 * @property {(id: string) => Promise<void>} dismiss
 */

/**
 * A phone, a computer, or the watch of a phone.
 * @typedef {object} AlertDevice
 * @property {string} id The id under which the server stores its preferences.
 * @property {"phone" | "watch" | "desktop" | "web"} kind
 * @property {Notifier} notifier
 * @property {() => { isReachable: boolean, isInUse: boolean, canWatchNotify: boolean }} getStatus While
 *   `isReachable` is false nothing is planned, so the device is alerted for what it missed when it returns.
 * @property {(result: object) => boolean} shouldReportRejection Whether `getRejectionReporter` assigns the
 *   `OutboxResult` to this device's notifications.
 * @property {(requestClientIds: string[]) => void} [showUnattendedToast]
 */

const POST_WAKE_LOCK_MS = 2 * SECOND_MS;
/** The delay of the plan after a tap in the app, so that the tap's result is painted first. */
const TAP_PLAN_DELAY_MS = 200;

/**
 * Applies `planAlerts` and `planReceipts` for one session on one device, until `stop` is called.
 * @param {{ session: object, adapters: object, device: AlertDevice }} options
 */
export const startAlertRunner = ({ session, adapters, device }) => {
  const { scheduler, appVisibility, logError } = adapters;
  const recordName = device.kind === "watch" ? "watchAlerts" : "alerts";
  const record = session.memberStorage.createRecord(recordName, alertHistorySchema);
  const receiptSender = createReceiptSender({ session, adapters });
  let history = null;
  // A reboot or an update removes the device's notifications, so every start restores them.
  let isRestoreDue = true;
  let isStopped = false;

  /** Resolves to the restrictions that applied to the post, the member's preferences included. */
  const postNotification = async (notification) => {
    const prefs = getAlertPrefs(session.store.getState(), device.kind);
    const prefsRestrictions = listPrefsRestrictions(prefs, device.kind);
    if (isStopped || !prefs.notify) return prefsRestrictions;
    const releaseWakeLock = scheduler.acquireWakeLock(POST_WAKE_LOCK_MS);
    const postPrefs = notification.isUrgent ? getUrgentPrefs(prefs) : prefs;
    const systemRestrictions = await device.notifier.post(notification, postPrefs).finally(releaseWakeLock);
    return [...systemRestrictions, ...prefsRestrictions];
  };

  /** The history is saved after the posts, so a crash in between repeats an alert instead of losing it. */
  const applyPlan = async (plan) => {
    let nextHistory = plan.history;
    for (const id of plan.dismissedIds) await device.notifier.dismiss(id);
    for (const notification of plan.posts) {
      if (isStopped) return;
      const restrictions = await postNotification(notification);
      if (notification.isAudible) nextHistory = recordAlert(nextHistory, plan.alertedClientIds, restrictions);
    }
    if (plan.unattendedClientIds.length > 0) device.showUnattendedToast?.(plan.unattendedClientIds);

    const hasChanged = JSON.stringify(nextHistory) !== JSON.stringify(history);
    history = nextHistory;
    if (hasChanged) await record.save(history);
  };

  const refresh = serializeTask(async () => {
    history ??= (await record.load()) ?? EMPTY_ALERT_HISTORY;
    const state = session.store.getState();
    const { isReachable, isInUse, canWatchNotify } = device.getStatus();
    // Until the first fetch ends, the stored queue may list requests that have ended.
    if (isStopped || !isReachable || !state.isLoaded || state.connectionStatus === "connecting") return;
    if (isRestoreDue) history = invalidateContents(history);
    isRestoreDue = false;

    const input = { state, now: session.getServerTime(), deviceKind: device.kind };
    const plan = planAlerts({
      ...input,
      history,
      isForeground: appVisibility.isForeground(),
      canWatchNotify,
    });
    if (plan.nextPlanTime === Infinity) planTimer.cancel();
    else planTimer.start(plan.nextPlanTime - input.now);

    // If the plan fails, `plan.history` has its new request records, in which no alert is recorded.
    let receiptHistory = plan.history;
    try {
      await applyPlan(plan);
      receiptHistory = history;
      if (!isStopped) await reportRejections();
      retryTimer.reset();
    } catch (error) {
      logError(error, `Updating the notifications of the ${device.kind} device failed`);
      // Part of the plan may have taken effect, so each of its notifications is posted or dismissed again.
      history = invalidateContents({
        ...history,
        contents: { ...history.contents, ...plan.history.contents },
      });
      if (!isStopped) retryTimer.start();
    }

    const canSend = !isStopped && state.connectionStatus !== "offline";
    receiptSender.setReceipts(canSend ? planReceipts({ ...input, history: receiptHistory, isInUse }) : []);
  });

  const planTimer = createTimer(scheduler, refresh);
  const retryTimer = createRetryTimer(scheduler, refresh);
  const reportRejections = createRejectionAlerts({ session, device, postNotification });
  const testAlerts = startTestAlerts({ session, adapters, device, postNotification });
  const unsubscribeFromStore = session.store.subscribe((state, previousState) => {
    const hasNewEntry = state.outboxEntries.length > previousState.outboxEntries.length;
    if (hasNewEntry && appVisibility.isForeground()) planTimer.start(TAP_PLAN_DELAY_MS);
    else refresh();
  });

  /** Posts every current notification again, without sound. */
  const restore = () => {
    isRestoreDue = true;
    return refresh();
  };

  /** Resolves when the last post has ended. The posted notifications are not dismissed. */
  const stop = () => {
    isStopped = true;
    unsubscribeFromStore();
    testAlerts.stop();
    planTimer.cancel();
    retryTimer.reset();
    receiptSender.setReceipts([]);
    return refresh();
  };

  refresh();
  return { refresh, restore, postNotification, runTestAlert: testAlerts.run, stop };
};
