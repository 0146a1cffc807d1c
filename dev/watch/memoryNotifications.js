import { createStore } from "zustand/vanilla";
import { INTERRUPTION_FILTERS, RINGER_MODES } from "../../src/constants/android";
import { CHANNEL_IMPORTANCE } from "../../src/watchProtocol/notifications";

/**
 * Stands in for the watch's notification tray and system settings. It is a JavaScript copy of the logic of
 * `WatchNotifications.kt`, `NotificationButtonService.kt` and `SystemState.kt`, and has to change with them.
 * In its store, `alerts` lists every new notification of a high-importance channel, oldest first.
 */
export const createMemoryNotifications = ({ scheduler, sendRequest, logError, areNotificationsEnabled }) => {
  const store = createStore(() => ({
    areNotificationsEnabled,
    isCharging: false,
    isLocked: false,
    interruptionFilter: INTERRUPTION_FILTERS.all,
    ringerMode: RINGER_MODES.normal,
    isMirroring: true,
    notifications: [],
    alerts: [],
    toastText: null,
  }));
  const channelsById = new Map();
  let lastUpdate = null;

  const readSystemState = () => {
    const { isMirroring, notifications, alerts, toastText, ...settings } = store.getState();
    return JSON.stringify({ ...settings, channels: [...channelsById.values()] });
  };

  const createChannel = ({ id, importance, tone, vibrationPattern }) =>
    channelsById.set(id, {
      id,
      importance,
      canBypassDnd: false,
      hasSound: tone !== null,
      hasVibration: vibrationPattern.length > 0,
    });

  const keepNotifications = (isKept) =>
    store.setState(({ notifications }) => ({ notifications: notifications.filter(isKept) }));

  const dismissNotification = (dismissedTag) => keepNotifications(({ tag }) => tag !== dismissedTag);

  const postNotification = (notification) => {
    createChannel(notification.channel);
    if (!store.getState().areNotificationsEnabled) return;
    const { notifications, alerts } = store.getState();
    const otherNotifications = notifications.filter(({ tag }) => tag !== notification.tag);
    const isNew = otherNotifications.length === notifications.length;
    const isAlert = isNew && notification.channel.importance === CHANNEL_IMPORTANCE.high;
    store.setState({
      notifications: [notification, ...otherNotifications],
      alerts: isAlert ? [...alerts, notification] : alerts,
    });
  };

  const postLocalNotification = (notification) => {
    dismissNotification(notification.tag);
    postNotification(notification);
  };

  const updateMirroring = () => store.setState((state) => ({ isMirroring: !state.areNotificationsEnabled }));

  const applyUpdate = (update) => {
    if (update.relayId === lastUpdate?.relayId && update.version <= lastUpdate.version) return;
    lastUpdate = update;
    keepNotifications(({ tag }) => update.keptTags.some((prefix) => tag.startsWith(prefix)));
    const clockOffsetMs = update.serverTime - scheduler.getTime();
    update.notifications.forEach((notification) => postNotification({ ...notification, clockOffsetMs }));
  };

  const handlePhoneRequest = (text) => {
    applyUpdate(JSON.parse(text));
    updateMirroring();
    return readSystemState();
  };

  const showResponse = ({ notification, text }, failureTag) => {
    if (notification) {
      postLocalNotification(notification);
    } else if (text) {
      dismissNotification(failureTag);
      store.setState({ toastText: text });
    }
  };

  const pressButton = async ({ buttons, clockOffsetMs }, buttonLabel) => {
    const { message, timeoutMs, failure } = buttons.find(({ label }) => label === buttonLabel);
    const text = JSON.stringify({ ...message, tappedAt: scheduler.getTime() + clockOffsetMs });
    try {
      showResponse(JSON.parse(await sendRequest(text, timeoutMs)), failure.tag);
    } catch (error) {
      logError(error, "The phone did not respond to a notification button");
      postLocalNotification(failure);
    }
  };

  return {
    store,
    readSystemState,
    handlePhoneRequest,
    postLocalNotification,
    dismissNotification,
    updateMirroring,
    pressButton,
  };
};
