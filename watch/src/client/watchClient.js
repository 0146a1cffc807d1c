import { createStore } from "zustand/vanilla";
import { createActionSender } from "./actionSender";
import { createNotices } from "./notices";
import { createPhoneLink } from "./phoneLink";

/**
 * Everything that the watch app does, without React. Its store joins those of the link, the action sender
 * and the notices with the watch's own settings. The entry point hands in the adapters.
 */
export const createWatchClient = ({ bridge, device, scheduler }) => {
  const link = createPhoneLink({ bridge, device, scheduler });
  const notices = createNotices(device);
  const actionSender = createActionSender({ bridge, device, link, notices });
  const store = createStore(() => ({ areNotificationsEnabled: true, isSystemMotionReduced: false }));
  let isStarted = false;

  for (const source of [link.store, notices.store, actionSender.store]) {
    store.setState(source.getState());
    source.subscribe((state) => store.setState(state));
  }

  const readSystemSettings = async () => {
    device.updateMirroring();
    store.setState({ areNotificationsEnabled: device.areNotificationsEnabled() });
    store.setState({ isSystemMotionReduced: await device.isMotionReduced() });
  };

  const enableNotifications = async () => {
    await device.requestNotificationPermission();
    await readSystemSettings();
    // The phone learns of the permission from a sync.
    if (isStarted) await link.reconnect();
  };

  /** Call whenever the app comes to the screen. Resolves after the first sync. */
  const start = async () => {
    if (isStarted) return;
    isStarted = true;
    notices.setScreenVisible(true);
    await Promise.all([readSystemSettings(), link.start()]);
  };

  /** Call when the app leaves the screen. Taps in flight continue. */
  const stop = () => {
    isStarted = false;
    notices.setScreenVisible(false);
    link.stop();
  };

  return {
    store,
    device,
    scheduler,
    ...actionSender.actions,
    dismissNotice: notices.dismissNotice,
    getServerTime: link.getServerTime,
    reconnect: link.reconnect,
    enableNotifications,
    start,
    stop,
  };
};
