import application from "../constants/application.json";
import { getAlertPrefs } from "../domain/alertPrefs";
import { getWaitingRequests } from "../domain/requestRules";

const CONNECTION_TEXTS = {
  connecting: "Connecting…",
  online: "Connected and ready for signals",
  polling: "Reconnecting. Signals may be late",
  offline: "Offline. Signals can’t reach you",
};

const NOTIFIER_FAILURE_TEXT = "Can’t show signals. Open Roomcue";

/** Returns the text of the background service's notification, or null when the service should not run. */
const getServiceText = ({ state, restrictions }) => {
  if (!state) return null;
  const isNeededForWatch = getAlertPrefs(state, "watch").notify && state.directory?.office.watchEnabled;
  if (!getAlertPrefs(state, "phone").notify && !isNeededForWatch) return null;
  if (restrictions.includes("notifierFailed")) return NOTIFIER_FAILURE_TEXT;
  return CONNECTION_TEXTS[state.connectionStatus];
};

const getWindowTitle = ({ state, signOutReason }) => {
  if (!state) return signOutReason ? `Signed out · ${application.name}` : application.name;
  const waitingCount = state.isLoaded ? getWaitingRequests(state.openRequests, state.member.id).length : 0;
  const title = waitingCount > 0 ? `(${waitingCount}) ${application.name}` : application.name;
  return state.connectionStatus === "offline" ? `Offline · ${title}` : title;
};

/**
 * Shows the device's status in the phone's background service and in a browser's tab title.
 * @param getStatus Returns the session's `state` or null, the `signOutReason` and the `restrictions`.
 */
export const createStatusReporter = ({ backgroundService, setWindowTitle }, getStatus) => {
  let lastServiceText;

  const reportStatus = () => {
    const status = getStatus();
    setWindowTitle?.(getWindowTitle(status));

    const serviceText = getServiceText(status);
    if (!backgroundService || serviceText === lastServiceText) return;
    lastServiceText = serviceText;
    if (serviceText) backgroundService.startService(serviceText);
    else backgroundService.stopService();
  };

  /** Android can reject a start of the service from the background without reporting it. */
  const restartService = () => {
    lastServiceText = undefined;
    reportStatus();
  };

  const resetWindowTitle = () => setWindowTitle?.(application.name);

  return { reportStatus, restartService, resetWindowTitle };
};
