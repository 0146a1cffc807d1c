import { createStore } from "zustand/vanilla";
import { CHANNEL_IMPORTANCE } from "../../src/utils/watchNotifications";

/**
 * Stands in for the watch's notification tray, `WatchNotifications.kt` and `NotificationButtonReceiver.kt`.
 * In its store, `alerts` lists every notification that vibrated or sounded, oldest first.
 */
export const createMemoryNotifications = ({ scheduler, sendRequest, areEnabled }) => {
  const store = createStore(() => ({
    areEnabled,
    isMirroring: true,
    notifications: [],
    alerts: [],
    toastText: null,
  }));
  let lastUpdate = null;

  const keepNotifications = (isKept) =>
    store.setState(({ notifications }) => ({ notifications: notifications.filter(isKept) }));

  const postNotification = (notification) => {
    const { notifications, alerts } = store.getState();
    if (!store.getState().areEnabled) return;
    const otherNotifications = notifications.filter(({ tag }) => tag !== notification.tag);
    const isNew = otherNotifications.length === notifications.length;
    const isAlert = isNew && notification.channel.importance === CHANNEL_IMPORTANCE.high;
    store.setState({
      notifications: [notification, ...otherNotifications],
      alerts: isAlert ? [...alerts, notification] : alerts,
    });
  };

  const postLocalNotification = (notification) => {
    keepNotifications(({ tag }) => tag !== notification.tag);
    postNotification(notification);
  };

  const updateMirroring = () => store.setState((state) => ({ isMirroring: !state.areEnabled }));

  const answerPhoneRequest = (text) => {
    const update = JSON.parse(text);
    if (update.relayId !== lastUpdate?.relayId || update.version > lastUpdate.version) {
      lastUpdate = update;
      keepNotifications(({ tag }) => update.keptTags.includes(tag));
      const clockOffsetMs = update.serverTime - scheduler.getTime();
      update.notifications.forEach((notification) => postNotification({ ...notification, clockOffsetMs }));
    }
    updateMirroring();
    return JSON.stringify({ areNotificationsEnabled: store.getState().areEnabled });
  };

  const pressButton = async ({ buttons, clockOffsetMs }, buttonLabel) => {
    const { message, timeoutMs, failure } = buttons.find(({ label }) => label === buttonLabel);
    const text = JSON.stringify({ ...message, tappedAt: scheduler.getTime() + clockOffsetMs });
    try {
      store.setState({ toastText: JSON.parse(await sendRequest(text, timeoutMs)).text });
    } catch {
      postLocalNotification(failure);
    }
  };

  return { store, answerPhoneRequest, postLocalNotification, updateMirroring, pressButton };
};
