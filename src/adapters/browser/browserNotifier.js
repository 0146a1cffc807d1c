import { getButtonLabel } from "../../alerts/planning/buttons";
import { NOTIFICATION_LOCK_NAME } from "../../constants/webLocks";
import { BASE_PATH, getActiveRegistration } from "./serviceWorker";

/** Safari on an iPad has no `Notification` until the app is added to the home screen. */
export const getNotificationPermission = () => window.Notification?.permission ?? "denied";

const isPageFocused = () => document.visibilityState === "visible" && document.hasFocus();

const runWithRegistration = async (operation) => {
  if (getNotificationPermission() !== "granted") return;
  const registration = await getActiveRegistration();
  await navigator.locks.request(NOTIFICATION_LOCK_NAME, () => operation(registration));
};

/**
 * Chrome displays three notifications and queues the rest, so three persistent ones would hide every later
 * one. A Waiting request's is persistent only if no other is, or if it is urgent and only one other is.
 */
const shouldPersist = ({ id, actions, isUrgent }, displayedNotifications) => {
  const persistentCount = displayedNotifications.filter(
    ({ tag, requireInteraction }) => tag !== id && requireInteraction,
  ).length;
  return actions.includes("ack") && persistentCount < (isUrgent ? 2 : 1);
};

const showNotification = (notification, { hasPlayedTone, hasSystemSound }) =>
  runWithRegistration(async (registration) => {
    const { id, title, body, actions, isAudible, isInQueue, memberId, requestClientId, tabName } =
      notification;
    const displayedNotifications = await registration.getNotifications();
    const isUpdate = displayedNotifications.some(({ tag }) => tag === id);
    const isOnlyAlert = isAudible && !hasPlayedTone;
    // The focused page shows the request's row, and a notification would cover its Send button.
    if (isInQueue && isPageFocused() && !isUpdate && !isOnlyAlert) return;

    await registration.showNotification(title, {
      tag: id,
      body,
      icon: `${BASE_PATH}/icon-192.png`,
      data: { memberId, requestClientId, tabName },
      actions: actions.map((action) => ({ action, title: getButtonLabel(action) })),
      requireInteraction: !isPageFocused() && shouldPersist(notification, displayedNotifications),
      renotify: isAudible,
      silent: !hasSystemSound,
    });
  });

const closeNotifications = (filter) =>
  runWithRegistration(async (registration) => {
    for (const notification of await registration.getNotifications(filter)) notification.close();
  });

export const createBrowserNotifier = (sound) => ({
  /** The page plays the member's tone. If the browser blocks it, the notification has the system's sound. */
  post: async (notification, prefs) => {
    const shouldSound = notification.isAudible && prefs.sound;
    const hasPlayedTone = shouldSound && (await sound.playTone(prefs.tone));
    await showNotification(notification, { hasPlayedTone, hasSystemSound: shouldSound && !hasPlayedTone });
  },
  dismiss: (id) => closeNotifications({ tag: id }),
  dismissAll: () => closeNotifications(),
});
