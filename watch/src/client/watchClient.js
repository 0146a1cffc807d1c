import { createStore } from "zustand/vanilla";
import { createPhoneLink } from "./phoneLink";
import { createPhoneMessageParser } from "./phoneMessageParser";
import { createTapResults } from "./tapResults";
import { createTapSender } from "./tapSender";

/**
 * The watch app's logic, without React. Its store merges the stores of its three parts with the watch's
 * system settings. The entry point hands in the `adapters`.
 */
export const createWatchClient = (adapters) => {
  const { device, scheduler, logError } = adapters;
  const parsePhoneMessage = createPhoneMessageParser(logError);
  const link = createPhoneLink({
    adapters,
    parsePhoneMessage,
    onRejections: (rejections) => rejections.forEach(results.showResult),
  });
  const results = createTapResults({ device, link });
  const tapSender = createTapSender({ adapters, parsePhoneMessage, link, results });
  const store = createStore(() => ({ areNotificationsEnabled: true, isSystemMotionReduced: false }));
  let isStarted = false;

  for (const source of [link.store, results.store, tapSender.store]) {
    store.setState(source.getState());
    source.subscribe((state) => store.setState(state));
  }

  const readSystemSettings = async () => {
    device.updateMirroring();
    const { areNotificationsEnabled } = device.readSystemState();
    store.setState({ areNotificationsEnabled });
    store.setState({ isSystemMotionReduced: await device.isMotionReduced() });
  };

  const enableNotifications = async () => {
    await device.requestNotificationPermission();
    await readSystemSettings();
    // A sync reports the permission to the phone.
    if (isStarted) await link.reconnect();
  };

  /** Call whenever the app enters the foreground. Resolves after the first sync. */
  const start = async () => {
    if (isStarted) return;
    isStarted = true;
    results.setScreenVisible(true);
    await Promise.all([readSystemSettings(), link.start()]);
  };

  /** Call when the app enters the background. Taps that await a response continue. */
  const stop = () => {
    isStarted = false;
    results.setScreenVisible(false);
    link.stop();
  };

  return {
    store,
    device,
    scheduler,
    logError,
    ...tapSender.actions,
    dismissResult: results.dismissResult,
    getServerTime: link.getServerTime,
    reconnect: link.reconnect,
    enableNotifications,
    start,
    stop,
  };
};
