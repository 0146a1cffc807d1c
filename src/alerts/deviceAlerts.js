import { createStore } from "zustand/vanilla";
import { omitPrefsEntries } from "../domain/pendingActions";
import { serializeTask } from "../sync/serializeTask";
import { createSignedOutNotification } from "./planning/notifications";
import { createRestrictionMonitor } from "./restrictionMonitor";
import { startSessionAlerts } from "./sessionAlerts";
import { createStatusReporter } from "./statusReporter";

/**
 * A tap on a notification or on one of its buttons.
 * @typedef {object} NotificationResponse
 * @property {"open" | "ack" | "done"} action
 * @property {string} memberId The member for whom the notification was posted.
 * @property {string | null} requestClientId
 * @property {number} pressedAt The device's time in epoch milliseconds.
 * @property {string} [clientId] For a press that may be reported again.
 */

/**
 * Alerts the signed-in member on this device. Its store holds what the screens have yet to do:
 * `isSetupDue` after a sign-in, and the `openedRequestClientId` of a tapped notification.
 */
export const createDeviceAlerts = ({ client, watchRelay, adapters }) => {
  const { notifier, notificationResponses, alertRestrictions, appVisibility } = adapters;
  const store = createStore(() => ({ isSetupDue: false, openedRequestClientId: null }));
  const statusReporter = createStatusReporter(adapters);
  let session = null;
  let sessionAlerts = null;
  let unsubscribeFromSession = null;
  let unsubscribeFunctions = [];
  let isRunning = false;
  let isStarting = false;

  const getSessionState = () => client.store.getState().session?.store.getState() ?? null;

  const restrictionMonitor = createRestrictionMonitor({
    alertRestrictions,
    getPrefs: () => getSessionState()?.devicePrefs,
  });

  const handleStateChange = (state, previousState) => {
    statusReporter.reportState(state);
    if (state.devicePrefs !== previousState.devicePrefs) restrictionMonitor.refresh();
  };

  /** An expired session keeps its outbox, and the removal of "Not sent yet" would look like delivery. */
  const reportKeptEntries = async ({ store: sessionStore, memberId }) => {
    const state = sessionStore.getState();
    const entries = omitPrefsEntries(state.outboxEntries);
    if (entries.length === 0 || !state.devicePrefs.notify) return;
    await notifier.post({ ...createSignedOutNotification(entries, state), memberId }, state.devicePrefs);
  };

  const resetNotifications = async (previousSession) => {
    // A start keeps the resumed session's notifications, and in the background the report of kept entries.
    if (isStarting && (session || !appVisibility.isForeground())) return;
    await notifier.dismissAll();
    const hasExpired = client.store.getState().signOutReason === "session_expired";
    if (previousSession && hasExpired) await reportKeptEntries(previousSession);
  };

  const switchSession = serializeTask(async () => {
    const previousSession = session;
    session = isRunning ? client.store.getState().session : null;
    if (session && session === previousSession) return;

    unsubscribeFromSession?.();
    await sessionAlerts?.stop();
    sessionAlerts = null;
    // After `stop` the member is still signed in, so the notifications and the service stay.
    if (!isRunning) return;

    unsubscribeFromSession = session?.store.subscribe(handleStateChange);
    statusReporter.reportState(getSessionState());
    // A failure must not leave the next member without alerts.
    await resetNotifications(previousSession).catch(() => {});
    await restrictionMonitor.refresh();
    if (session) sessionAlerts = startSessionAlerts({ session, watchRelay, adapters, restrictionMonitor });
  });

  const handleClientChange = (state, previousState) => {
    if (state.session === previousState.session) return;
    store.setState({ isSetupDue: state.session !== null, openedRequestClientId: null });
    switchSession();
  };

  const handleVisibilityChange = () => {
    sessionAlerts?.refresh();
    if (!appVisibility.isForeground()) return;
    sessionAlerts?.recordUse();
    restrictionMonitor.refresh();
    statusReporter.reportState(getSessionState(), { isForced: true });
  };

  /** @param {NotificationResponse} response */
  const handleResponse = async (response) => {
    if (!sessionAlerts || response.memberId !== session?.memberId) return;
    if (response.action === "open") store.setState({ openedRequestClientId: response.requestClientId });
    else await sessionAlerts.handleButtonPress(response);
  };

  /** Call it after `client.start`, so that a press from before this process finds its session. */
  const start = async () => {
    isRunning = true;
    unsubscribeFunctions = [
      client.store.subscribe(handleClientChange),
      appVisibility.subscribe(handleVisibilityChange),
      alertRestrictions.subscribe(restrictionMonitor.refresh),
    ];
    isStarting = true;
    await switchSession();
    isStarting = false;
    unsubscribeFunctions.push(notificationResponses.subscribe(handleResponse));
  };

  const stop = () => {
    isRunning = false;
    for (const unsubscribe of unsubscribeFunctions.splice(0)) unsubscribe();
    return switchSession();
  };

  return { store, restrictionMonitor, recordUse: () => sessionAlerts?.recordUse(), start, stop };
};
