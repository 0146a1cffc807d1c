import { ANSWER_LABELS } from "../../constants/answers";

const BASE_URL = process.env.EXPO_BASE_URL ?? "";

/** Safari on an iPad has no `Notification` until the app is added to the home screen. */
export const getNotificationPermission = () => window.Notification?.permission ?? "denied";

/**
 * Only a service worker's notifications can have buttons and outlive a reload. A failure is logged and not
 * passed on, because the runner's retry would repeat the tone.
 */
const runWithRegistration = async (operation) => {
  if (getNotificationPermission() !== "granted") return;
  try {
    await navigator.serviceWorker.register(`${BASE_URL}/service-worker.js`);
    await operation(await navigator.serviceWorker.ready);
  } catch (error) {
    console.error("Cannot update the browser's notifications:", error);
  }
};

const showNotification = ({ id, title, body, actions, isAudible, memberId, requestClientId }) =>
  runWithRegistration((registration) =>
    registration.showNotification(title, {
      tag: id,
      body,
      icon: `${BASE_URL}/icon-192.png`,
      data: { memberId, requestClientId },
      actions: actions.map((action) => ({ action, title: ANSWER_LABELS[action] })),
      requireInteraction: actions.includes("ack"),
      renotify: isAudible,
      // The page plays the member's tone instead of the system's sound.
      silent: true,
    }),
  );

const closeNotifications = (filter) =>
  runWithRegistration(async (registration) => {
    for (const notification of await registration.getNotifications(filter)) notification.close();
  });

export const createBrowserNotifier = (sound) => ({
  post: (notification, prefs) => {
    if (notification.isAudible && prefs.sound) sound.playTone(prefs.tone);
    return showNotification(notification);
  },
  dismiss: (id) => closeNotifications({ tag: id }),
  dismissAll: () => closeNotifications(),
});

export const browserResponses = {
  subscribe: (listener) => {
    const handleMessage = ({ data }) => listener(data);
    navigator.serviceWorker.addEventListener("message", handleMessage);
    // The service worker answers with the click that opened this page, if one did.
    navigator.serviceWorker.controller?.postMessage("subscribed");
    return () => navigator.serviceWorker.removeEventListener("message", handleMessage);
  },
};
