import { createStore } from "zustand/vanilla";
import { CHANNEL_IMPORTANCE } from "../../src/watchProtocol/notifications";

const hasAlertChannel = ({ channel }) => channel.importance === CHANNEL_IMPORTANCE.high;

/**
 * Stands in for the watch's notification tray, `WatchNotifications.kt` and `NotificationButtonReceiver.kt`.
 * In its store, `alerts` lists every notification that vibrated or sounded, oldest first, and
 * `isSilenced` stands for Do Not Disturb.
 */
export const createMemoryNotifications = ({ scheduler, sendRequest, areEnabled }) => {
  const store = createStore(() => ({
    areEnabled,
    isSilenced: false,
    isMirroring: true,
    notifications: [],
    alerts: [],
    toastText: null,
  }));
  let lastUpdate = null;
  let lastTap = null;

  const keepNotifications = (isKept) =>
    store.setState(({ notifications }) => ({ notifications: notifications.filter(isKept) }));

  const postNotification = (notification) => {
    const { notifications, alerts, isSilenced } = store.getState();
    if (!store.getState().areEnabled) return;
    const otherNotifications = notifications.filter(({ tag }) => tag !== notification.tag);
    const isNew = otherNotifications.length === notifications.length;
    const isAlert = isNew && hasAlertChannel(notification) && !isSilenced;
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
    const state = store.getState();
    const reply = { areNotificationsEnabled: state.areEnabled };
    if (update.notifications.some(hasAlertChannel))
      reply.wasAlertAudible = state.areEnabled && !state.isSilenced;
    return JSON.stringify(reply);
  };

  const showReply = ({ status, text, detail = "" }, failure) => {
    if (status === "accepted" || status === "pending") store.setState({ toastText: text });
    else postLocalNotification({ ...failure, title: text, body: detail });
  };

  const acceptTap = ({ message: { requestClientId }, doubleTapMs }) => {
    const now = scheduler.getTime();
    if (requestClientId === lastTap?.requestClientId && now - lastTap.time < doubleTapMs) return false;
    lastTap = { requestClientId, time: now };
    return true;
  };

  const pressButton = async ({ buttons, clockOffsetMs }, buttonLabel) => {
    const button = buttons.find(({ label }) => label === buttonLabel);
    if (!acceptTap(button)) return;
    const { message, timeoutMs, failure } = button;
    const text = JSON.stringify({ ...message, tappedAt: scheduler.getTime() + clockOffsetMs });
    try {
      showReply(JSON.parse(await sendRequest(text, timeoutMs)), failure);
    } catch {
      postLocalNotification(failure);
    }
  };

  return { store, answerPhoneRequest, postLocalNotification, updateMirroring, pressButton };
};
