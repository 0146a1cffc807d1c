import { SECOND_MS } from "../constants/durations";
import { isSilent } from "../domain/alertPrefs";
import { serializeTask } from "../sync/serializeTask";
import { createRetryTimer, createTimer } from "../sync/timers";
import { EMPTY_ALERT_HISTORY, alertHistorySchema, invalidateContents } from "./planning/alertHistory";
import { TEST_NOTIFICATION, createRejectionNotification } from "./planning/notifications";
import { planAlerts } from "./planning/planAlerts";
import { createReceiptSender } from "./receiptSender";

/**
 * Either function may reject; the runner then plans again after a backoff.
 * @typedef {object} Notifier
 * @property {(notification: import("./planning/notifications").AlertNotification, prefs: object) => Promise<void>} post
 * @property {(id: string) => Promise<void>} dismiss
 */

const POST_WAKE_LOCK_MS = 2 * SECOND_MS;
// No rule dismisses these, so their ids are reused to stay below Android's limit on notifications.
const MAX_REJECTION_NOTIFICATION_COUNT = 4;

/**
 * Carries out `planAlerts` for one session on one device, the phone or its watch, until `stop` is called.
 * @param {object} options
 * @param {Notifier} options.notifier
 * @param {string} options.recordName The member's storage record that holds the history.
 * @param {string} options.deviceId Test alerts for this id are posted.
 * @param {string[]} options.sources As for `planAlerts`.
 * @param {(state: object) => object} options.selectPrefs
 * @param {() => boolean} [options.isPaused] While true nothing is planned, so the history does not advance.
 * @param {() => string[]} [options.getPendingSources] Returns `pendingSources` for `planAlerts`.
 * @param {() => boolean} [options.isForeground] As for `planAlerts`.
 * @param {(result: object) => boolean} options.shouldReportRejection Whether a rejected action gets a
 *   notification, which marks it as reported.
 * @param {(wasAlerted: boolean) => boolean} options.canConfirmDelivery Whether a request gets a receipt.
 */
export const startAlertRunner = ({
  session,
  scheduler,
  notifier,
  recordName,
  deviceId,
  sources,
  selectPrefs,
  isPaused = () => false,
  getPendingSources = () => sources,
  isForeground = () => true,
  shouldReportRejection,
  canConfirmDelivery,
}) => {
  const record = session.memberStorage.createRecord(recordName, alertHistorySchema);
  let history = null;
  // A reboot or an update removes the device's notifications, so every start restores them.
  let isRestoreDue = true;
  let rejectionCount = 0;
  let isStopped = false;

  const receiptSender = createReceiptSender({
    session,
    scheduler,
    canConfirm: ({ clientId }) =>
      canConfirmDelivery(clientId in history.requests && !isSilent(selectPrefs(session.store.getState()))),
  });

  const postNotification = async (notification) => {
    if (isStopped) return;
    scheduler.acquireWakeLock(POST_WAKE_LOCK_MS);
    await notifier.post(notification, selectPrefs(session.store.getState()));
  };

  const reportRejections = async (state) => {
    for (const result of state.outboxResults) {
      if (isStopped || result.isReported || !shouldReportRejection(result)) continue;
      const id = `rejection.${rejectionCount % MAX_REJECTION_NOTIFICATION_COUNT}`;
      await postNotification(createRejectionNotification(id, result, state));
      rejectionCount += 1;
      await session.markResultReported(result.clientId);
    }
  };

  /** The history is saved after the posts, so a crash in between repeats an alert instead of losing it. */
  const applyPlan = async (plan) => {
    for (const id of plan.dismissedIds) await notifier.dismiss(id);
    for (const notification of plan.posts) {
      if (isStopped) return;
      await postNotification(notification);
    }
    const hasChanged = JSON.stringify(plan.history) !== JSON.stringify(history);
    history = plan.history;
    if (hasChanged) await record.save(history);
  };

  const refresh = serializeTask(async () => {
    history ??= (await record.load()) ?? EMPTY_ALERT_HISTORY;
    const state = session.store.getState();
    // Until the first fetch ends, the stored queue may list requests that have ended.
    if (isStopped || isPaused() || !state.isLoaded || state.connectionStatus === "connecting") return;
    if (isRestoreDue) history = invalidateContents(history);
    isRestoreDue = false;

    const plan = planAlerts({
      state,
      history,
      now: session.getServerTime(),
      sources,
      pendingSources: getPendingSources(),
      isEnabled: selectPrefs(state).notify,
      isForeground: isForeground(),
    });
    if (plan.nextPlanTime === Infinity) planTimer.cancel();
    else planTimer.start(plan.nextPlanTime - session.getServerTime());

    try {
      await applyPlan(plan);
      await reportRejections(session.store.getState());
      retryTimer.reset();
    } catch {
      // Part of the plan may have taken effect, so each of its notifications is posted or dismissed again.
      history = invalidateContents({
        ...history,
        contents: { ...history.contents, ...plan.history.contents },
      });
      if (!isStopped) retryTimer.start();
    }
    receiptSender.flush();
  });

  const planTimer = createTimer(scheduler, refresh);
  const retryTimer = createRetryTimer(scheduler, refresh);

  /** Posts every current notification again, without sound. */
  const restore = () => {
    isRestoreDue = true;
    return refresh();
  };

  const unsubscribeFromStore = session.store.subscribe(() => refresh());
  const unsubscribeFromTestAlerts = session.subscribeToTestAlerts((targetDeviceId) => {
    // A test alert is not retried: its absence is the test's result.
    if (targetDeviceId === deviceId) postNotification(TEST_NOTIFICATION).catch(() => {});
  });

  /** Resolves once the last post has ended. The notifications stay. */
  const stop = () => {
    isStopped = true;
    unsubscribeFromStore();
    unsubscribeFromTestAlerts();
    planTimer.cancel();
    retryTimer.reset();
    receiptSender.stop();
    return refresh();
  };

  refresh();
  return { refresh, restore, postNotification, stop };
};
