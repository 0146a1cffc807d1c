import { MINUTE_MS, SECOND_MS } from "../constants/durations";

/**
 * How a task runs on a phone whose CPU sleeps: "wakeLock" keeps the CPU running until the task is due,
 * "alarm" wakes it after a minute at the earliest, and "deferredAlarm" after three.
 * @typedef {"wakeLock" | "alarm" | "deferredAlarm"} WakeMode
 */

/**
 * JavaScript's own timers stop on a locked phone, so code that must run there uses a scheduler.
 * @typedef {object} Scheduler
 * @property {() => number} getTime The device's time in epoch milliseconds.
 * @property {(callback: () => void, delayMs: number, wakeMode?: WakeMode) => () => void} schedule Returns a
 *   function that cancels the task. `wakeMode` is "alarm" by default.
 * @property {(timeoutMs: number) => () => void} acquireWakeLock Keeps the CPU running until shortly after
 *   `timeoutMs`, or after the returned function is called.
 */

const INITIAL_BACKOFF_MS = SECOND_MS;
const MAX_BACKOFF_MS = 15 * SECOND_MS;
// A phone that is offline for hours must be allowed to sleep between attempts.
const MAX_RETRY_WAKE_LOCK_MS = 5 * MINUTE_MS;

/** A timer with at most one pending run: `start` replaces the previous one. */
export const createTimer = (scheduler, callback) => {
  let cancelPendingRun = null;
  const cancel = () => cancelPendingRun?.();
  const start = (delayMs, wakeMode) => {
    cancel();
    cancelPendingRun = scheduler.schedule(callback, delayMs, wakeMode);
  };
  return { start, cancel };
};

const getRandomDelayMs = (minimumMs, maximumMs) =>
  Math.round(minimumMs + Math.random() * (maximumMs - minimumMs));

/** Exponential backoff with jitter, so that an office's devices do not all retry at the same moment. */
const getBackoffDelayMs = (attemptCount) => {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** attemptCount, MAX_BACKOFF_MS);
  return getRandomDelayMs(backoffMs / 2, backoffMs);
};

/**
 * A server restart closes the sockets of every office at once. After one early attempt, the delay is uniform
 * over the whole backoff range, so that they return no faster than the server can accept them.
 */
export const getReconnectDelayMs = (attemptCount) =>
  attemptCount === 0 ? getBackoffDelayMs(0) : getRandomDelayMs(INITIAL_BACKOFF_MS, MAX_BACKOFF_MS);

export const createRetryTimer = (scheduler, callback, getDelayMs = getBackoffDelayMs) => {
  const timer = createTimer(scheduler, callback);
  let attemptCount = 0;
  let firstFailureTime = null;

  const start = () => {
    if (attemptCount === 0) firstFailureTime = scheduler.getTime();
    const isRecentFailure = scheduler.getTime() - firstFailureTime < MAX_RETRY_WAKE_LOCK_MS;
    timer.start(getDelayMs(attemptCount), isRecentFailure ? "wakeLock" : "deferredAlarm");
    attemptCount += 1;
  };

  const reset = () => {
    attemptCount = 0;
    timer.cancel();
  };

  return { start, reset };
};
