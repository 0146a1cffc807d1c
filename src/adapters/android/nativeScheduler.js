import { MINUTE_MS } from "../../constants/durations";

// A sleeping phone that is offline for hours must not be woken for every reconnection attempt.
const MIN_ALARM_DELAY_MS = MINUTE_MS;

/**
 * Runs all tasks from the background service's one timer. That timer stands still while the CPU sleeps, so
 * every call sets it again from a clock that does not; each ping from the server causes such a call.
 * @returns {import("../../sync/timers").Scheduler}
 */
export const createNativeScheduler = (nativeModule) => {
  const tasks = new Set();
  // Read once, so that a later change of the device's clock cannot age a Pending send or a watch's tap.
  const bootTime = Date.now() - nativeModule.getElapsedTime();

  const resetTimer = () => {
    if (tasks.size === 0) {
      nativeModule.cancelTimer();
      return;
    }
    const nextDueTime = Math.min(...[...tasks].map(({ dueTime }) => dueTime));
    const delayMs = Math.max(0, Math.ceil(nextDueTime - nativeModule.getElapsedTime()));
    nativeModule.setTimer(delayMs, Math.max(delayMs, MIN_ALARM_DELAY_MS));
  };

  nativeModule.addListener("onTimer", () => {
    const now = nativeModule.getElapsedTime();
    const dueTasks = [...tasks].filter(({ dueTime }) => dueTime <= now);
    for (const task of dueTasks.sort((left, right) => left.dueTime - right.dueTime)) {
      // An earlier task may have cancelled this one.
      if (tasks.delete(task)) task.callback();
    }
    resetTimer();
  });

  const schedule = (callback, delayMs) => {
    const task = { callback, dueTime: nativeModule.getElapsedTime() + delayMs };
    tasks.add(task);
    resetTimer();
    return () => {
      if (tasks.delete(task)) resetTimer();
    };
  };

  return {
    getTime: () => bootTime + nativeModule.getElapsedTime(),
    schedule,
    acquireWakeLock: (durationMs) => nativeModule.acquireWakeLock(durationMs),
  };
};
