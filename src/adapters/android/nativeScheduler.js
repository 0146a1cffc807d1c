import { MINUTE_MS, SECOND_MS } from "../../constants/durations";

// Added to every wake lock, so that the timeout which it covers fires, and its handler runs, before it ends.
const WAKE_LOCK_MARGIN_MS = 500;
// A task with at most this delay holds a wake lock, whatever its `wakeMode`.
const SHORT_DELAY_MS = 2 * SECOND_MS;
const MIN_ALARM_DELAY_MS = { wakeLock: MINUTE_MS, alarm: MINUTE_MS, deferredAlarm: 3 * MINUTE_MS };

/**
 * Runs all tasks from the background service's one timer, one alarm and one wake lock. The timer does not
 * advance while the CPU sleeps, so every call sets it again from `getElapsedTime`, which does.
 * @returns {import("../../sync/timers").Scheduler}
 */
export const createNativeScheduler = (nativeModule) => {
  const tasks = new Set();
  const wakeLocks = new Set();
  // Read once, so that a later change of the device's clock cannot alter the age of a Pending action.
  const bootTime = Date.now() - nativeModule.getElapsedTime();

  const updateWakeLock = () => {
    const now = nativeModule.getElapsedTime();
    for (const wakeLock of wakeLocks) {
      if (wakeLock.endTime <= now) wakeLocks.delete(wakeLock);
    }
    const lastEndTime = Math.max(now, ...[...wakeLocks].map(({ endTime }) => endTime));
    nativeModule.setWakeLock(lastEndTime - now + WAKE_LOCK_MARGIN_MS);
  };

  const acquireWakeLock = (timeoutMs) => {
    const wakeLock = { endTime: nativeModule.getElapsedTime() + timeoutMs };
    wakeLocks.add(wakeLock);
    updateWakeLock();
    return () => {
      if (wakeLocks.delete(wakeLock)) updateWakeLock();
    };
  };

  const getShortestDelayMs = (times) =>
    Math.max(0, Math.ceil(Math.min(...times) - nativeModule.getElapsedTime()));

  const updateTimer = () => {
    if (tasks.size === 0) {
      nativeModule.cancelTimer();
      return;
    }
    nativeModule.setTimer(
      getShortestDelayMs([...tasks].map(({ dueTime }) => dueTime)),
      getShortestDelayMs([...tasks].map(({ alarmTime }) => alarmTime)),
    );
  };

  nativeModule.addListener("onTimer", () => {
    const now = nativeModule.getElapsedTime();
    const dueTasks = [...tasks].filter(({ dueTime }) => dueTime <= now);
    try {
      for (const task of dueTasks.sort((left, right) => left.dueTime - right.dueTime)) {
        // An earlier task may have cancelled this one.
        if (tasks.delete(task)) task.callback();
      }
    } finally {
      // A task that throws must not stop the remaining ones.
      updateTimer();
    }
  });

  const schedule = (callback, delayMs, wakeMode = "alarm") => {
    const now = nativeModule.getElapsedTime();
    const alarmTime = now + Math.max(delayMs, MIN_ALARM_DELAY_MS[wakeMode]);
    const task = { callback, dueTime: now + delayMs, alarmTime };
    const needsWakeLock = wakeMode === "wakeLock" || delayMs <= SHORT_DELAY_MS;
    const releaseWakeLock = needsWakeLock ? acquireWakeLock(delayMs) : null;
    tasks.add(task);
    updateTimer();
    return () => {
      releaseWakeLock?.();
      if (tasks.delete(task)) updateTimer();
    };
  };

  return { getTime: () => bootTime + nativeModule.getElapsedTime(), schedule, acquireWakeLock };
};
