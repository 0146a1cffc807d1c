import { performance } from "node:perf_hooks";
import { clearTimeout, setTimeout } from "node:timers";

// The wake lock that `emitTimerEvent` takes in BackgroundServiceModule.kt.
const TIMER_WAKE_LOCK_MS = 500;

/**
 * The timer, the alarm and the wake lock of a locked phone: the timer advances only while a wake lock is
 * held, and the alarm always does. Time follows the real clock, also while Jest's global timers are frozen,
 * and `advanceTime` adds to it.
 */
export const createFakeNativeTimer = (emitTimerEvent) => {
  const wakeLockEndTimes = { javaScript: 0, timerEvent: 0 };
  let offsetMs = 0;
  let lastUpdateTime = performance.now();
  let totalWakeLockMs = 0;
  let timer = null;
  let timeout = null;

  const getElapsedTime = () => performance.now() + offsetMs;

  const getSleepTime = () => Math.max(...Object.values(wakeLockEndTimes));

  const countAwakeTime = () => {
    const now = getElapsedTime();
    const awakeMs = Math.max(0, Math.min(now, getSleepTime()) - lastUpdateTime);
    totalWakeLockMs += awakeMs;
    if (timer) timer.remainingMs -= awakeMs;
    lastUpdateTime = now;
  };

  const getFireTime = () => {
    if (!timer) return Infinity;
    const dueTime = lastUpdateTime + timer.remainingMs;
    const isDueBeforeSleep = timer.remainingMs < 0 || dueTime < getSleepTime();
    return isDueBeforeSleep ? Math.min(dueTime, timer.alarmTime) : timer.alarmTime;
  };

  const applyChange = (change) => {
    countAwakeTime();
    change();
    clearTimeout(timeout);
    if (timer) timeout = setTimeout(fireTimer, Math.max(0, getFireTime() - getElapsedTime())).unref();
  };

  const fireTimer = () => {
    applyChange(() => {
      timer = null;
      wakeLockEndTimes.timerEvent = getElapsedTime() + TIMER_WAKE_LOCK_MS;
    });
    emitTimerEvent();
  };

  const advanceTo = (time) => applyChange(() => (offsetMs += Math.max(0, time - getElapsedTime())));

  const advanceTime = (durationMs) => {
    const endTime = getElapsedTime() + durationMs;
    while (getFireTime() <= endTime) {
      advanceTo(getFireTime());
      fireTimer();
    }
    advanceTo(endTime);
  };

  const getTotalWakeLockMs = () => {
    countAwakeTime();
    return totalWakeLockMs;
  };

  return {
    nativeFunctions: {
      getElapsedTime,
      setWakeLock: (durationMs) =>
        applyChange(() => (wakeLockEndTimes.javaScript = getElapsedTime() + durationMs)),
      setTimer: (delayMs, alarmDelayMs) =>
        applyChange(() => (timer = { remainingMs: delayMs, alarmTime: getElapsedTime() + alarmDelayMs })),
      cancelTimer: () => applyChange(() => (timer = null)),
    },
    advanceTime,
    getTotalWakeLockMs,
    isAwake: () => getElapsedTime() < getSleepTime(),
  };
};
