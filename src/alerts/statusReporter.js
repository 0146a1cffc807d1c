import { getWaitingRequests } from "../domain/requestRules";

const CONNECTION_TEXTS = {
  connecting: "Connecting…",
  online: "Connected and ready for signals",
  polling: "Reconnecting. Signals may be late",
  offline: "Offline. Signals can’t reach you",
};

/** Returns the text of the background service's notification, or null when the service should not run. */
const getServiceText = ({ devicePrefs, watchPrefs, directory, connectionStatus }) => {
  const isNeeded = devicePrefs.notify || (watchPrefs.notify && directory?.office.watchEnabled);
  return isNeeded ? CONNECTION_TEXTS[connectionStatus] : null;
};

/** Mirrors a session's state, or null, to the phone's background service and to a browser's tab title. */
export const createStatusReporter = ({ backgroundService, showWaitingCount }) => {
  let lastServiceText;

  /** `isForced` repeats an unchanged start, which Android may have refused while the app was hidden. */
  const reportState = (state, { isForced = false } = {}) => {
    showWaitingCount?.(state?.isLoaded ? getWaitingRequests(state.openRequests, state.member.id).length : 0);

    const serviceText = state && getServiceText(state);
    if (!backgroundService || (serviceText === lastServiceText && !isForced)) return;
    lastServiceText = serviceText;
    if (serviceText) backgroundService.startService(serviceText);
    else backgroundService.stopService();
  };

  return { reportState };
};
