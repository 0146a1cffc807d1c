/**
 * For platforms without the background service: a browser, Expo Go and the watch.
 * @type {import("../sync/timers").Scheduler}
 */
export const timerScheduler = {
  getTime: () => Date.now(),
  schedule: (callback, delayMs) => {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
  acquireWakeLock: () => () => {},
};
