import { createStore } from "zustand/vanilla";
import { getAlertPrefs } from "../domain/alertPrefs";
import { serializeTask } from "../sync/serializeTask";
import { isButtonAction } from "./planning/buttons";
import { planSignOutAlerts } from "./planning/connectionAlerts";
import { findRejectionReporter } from "./rejectionAlerts";
import { createRestrictionMonitor } from "./restrictionMonitor";
import { startSessionAlerts } from "./sessionAlerts";
import { createStatusReporter } from "./statusReporter";

/**
 * A tap on a notification or on one of its buttons.
 * @typedef {object} NotificationResponse
 * @property {string} action A `ButtonAction`. Any other value is a tap on the notification itself.
 * @property {string} memberId The member for whom the notification was posted.
 * @property {string | null} requestClientId
 * @property {string} [tabName]
 * @property {number} pressedAt The device's time in epoch milliseconds.
 * @property {string} [clientId] Identifies a press that the platform may report more than once.
 */

const EMPTY_STATE = { isSetupDue: false, destination: null, unattendedClientIds: [] };

/**
 * Alerts the signed-in member on this device. Its store holds what the screens have yet to do: ask for
 * permissions (`isSetupDue`), navigate to the `destination` of a tapped notification, and show a toast for the
 * requests `unattendedClientIds`.
 */
export const createDeviceAlerts = ({ client, watchRelay, adapters }) => {
  const { notifier, notificationResponses, alertRestrictions, appVisibility, logError } = adapters;
  const store = createStore(() => EMPTY_STATE);
  let session = null;
  let sessionAlerts = null;
  let unsubscribeFromSession = null;
  let unsubscribeFunctions = [];
  let isRunning = false;
  let isStarting = false;

  const getSessionState = () => client.store.getState().session?.store.getState() ?? null;

  /** A room's computer never alerts, so it has no restrictions to report. */
  const getMonitoredPrefs = () => {
    const state = getSessionState();
    return state && !state.member?.roomId ? state.devicePrefs : null;
  };

  const restrictionMonitor = createRestrictionMonitor({ adapters, getPrefs: getMonitoredPrefs });

  const statusReporter = createStatusReporter(adapters, () => ({
    state: getSessionState(),
    signOutReason: client.store.getState().signOutReason,
    restrictions: restrictionMonitor.store.getState().restrictions,
  }));

  const showUnattendedToast = (clientIds) =>
    store.setState((state) => ({ unattendedClientIds: [...state.unattendedClientIds, ...clientIds] }));

  const handleStateChange = (state, previousState) => {
    statusReporter.reportStatus();
    const hasLoaded = state.isLoaded && !previousState.isLoaded;
    if (hasLoaded || state.devicePrefs !== previousState.devicePrefs) restrictionMonitor.refresh();
  };

  const postSignOutAlerts = async ({ store: sessionStore, memberId, device, getServerTime }) => {
    const state = sessionStore.getState();
    const prefs = getAlertPrefs(state, device.kind);
    const { signOutReason } = client.store.getState();
    if (!signOutReason || !prefs.notify) return;
    for (const notification of planSignOutAlerts({ state, signOutReason, now: getServerTime() })) {
      await notifier.post({ ...notification, memberId }, prefs);
    }
  };

  /** Never rejects, because a failure must not leave the next member without alerts. */
  const resetNotifications = async (previousSession) => {
    // A start keeps the resumed session's notifications, and a start in the background the sign-out alerts.
    if (isStarting && (session || !appVisibility.isForeground())) return;
    try {
      await notifier.dismissAll();
      if (previousSession) await postSignOutAlerts(previousSession);
    } catch (error) {
      logError(error, "Resetting the notifications for a change of session failed");
    }
  };

  const switchSession = serializeTask(async () => {
    const previousSession = session;
    session = isRunning ? client.store.getState().session : null;
    if (session && session === previousSession) return;

    unsubscribeFromSession?.();
    await sessionAlerts?.stop();
    sessionAlerts = null;
    if (!isRunning) {
      // After `stop` the member is still signed in, so the notifications and the service stay.
      statusReporter.resetWindowTitle();
      return;
    }

    unsubscribeFromSession = session?.store.subscribe(handleStateChange);
    statusReporter.reportStatus();
    await resetNotifications(previousSession);
    await restrictionMonitor.refresh();
    if (!session) return;
    sessionAlerts = startSessionAlerts({
      session,
      watchRelay,
      adapters,
      restrictionMonitor,
      showUnattendedToast,
    });
  });

  const handleClientChange = (state, previousState) => {
    if (state.session === previousState.session) return;
    store.setState({ ...EMPTY_STATE, isSetupDue: state.session !== null });
    switchSession();
  };

  const handleVisibilityChange = () => {
    sessionAlerts?.refresh();
    if (!appVisibility.isForeground()) return;
    sessionAlerts?.recordUse();
    restrictionMonitor.refresh();
    statusReporter.restartService();
  };

  /** @param {NotificationResponse} response */
  const handleResponse = async (response) => {
    if (!sessionAlerts || response.memberId !== session?.memberId) return;
    const { action, requestClientId, tabName } = response;
    if (isButtonAction(action)) await sessionAlerts.handleButtonPress(response);
    else store.setState({ destination: { requestClientId, tabName } });
  };

  /** Call it after `client.start`, so that a press that was stored before this process finds its session. */
  const start = async () => {
    isRunning = true;
    unsubscribeFunctions = [
      client.store.subscribe(handleClientChange),
      appVisibility.subscribe(handleVisibilityChange),
      alertRestrictions.subscribe(restrictionMonitor.refresh),
      restrictionMonitor.store.subscribe(statusReporter.reportStatus),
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

  const getRejectionReporter = (result, state) =>
    findRejectionReporter(result, { state, watchRelay, adapters, restrictionMonitor });

  return {
    store,
    restrictionMonitor,
    recordUse: () => sessionAlerts?.recordUse(),
    runTestAlert: () => sessionAlerts.runTestAlert(),
    getRejectionReporter,
    start,
    stop,
  };
};
