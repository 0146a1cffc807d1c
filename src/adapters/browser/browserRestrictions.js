import { getNotificationPermission } from "./browserNotifier";

const PERMISSION_RESTRICTIONS = { granted: null, default: "permissionNeeded", denied: "browserDenied" };

/** @returns {import("../../alerts/restrictionMonitor").AlertRestrictions} */
export const createBrowserRestrictions = (sound) => ({
  list: async (prefs) =>
    [
      PERMISSION_RESTRICTIONS[getNotificationPermission()],
      prefs.sound && sound.store.getState().isBlocked && "autoplay",
    ].filter(Boolean),
  resolve: async (restriction, prefs) =>
    restriction === "autoplay" ? sound.playTone(prefs.tone) : Notification.requestPermission(),
  subscribe: (listener) => {
    const unsubscribeFromSound = sound.store.subscribe(listener);
    // The page regains focus when the browser's site settings close.
    window.addEventListener("focus", listener);
    return () => {
      unsubscribeFromSound();
      window.removeEventListener("focus", listener);
    };
  },
});
