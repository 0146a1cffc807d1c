import { NETWORK_TIMEOUT_MS, SECOND_MS } from "../constants/durations";

/**
 * JavaScript's own timers stop on a locked phone, so code that must run there uses a scheduler.
 * @typedef {object} Scheduler
 * @property {() => number} getTime The device's time in epoch milliseconds.
 * @property {(callback: () => void, delayMs: number) => () => void} schedule Returns a cancel function.
 * @property {(durationMs: number) => void} acquireWakeLock Keeps the CPU running for at least `durationMs`.
 */

const INITIAL_BACKOFF_MS = SECOND_MS;
const MAX_BACKOFF_MS = 15 * SECOND_MS;
// About five minutes of attempts. A phone that stays offline for hours must be allowed to sleep.
const MAX_WAKE_LOCK_ATTEMPT_COUNT = 35;

/** A timer with at most one pending run: `start` replaces the previous one. */
export const createTimer = (scheduler, callback) => {
  let cancelPendingRun = null;
  const cancel = () => cancelPendingRun?.();
  const start = (delayMs) => {
    cancel();
    cancelPendingRun = scheduler.schedule(callback, delayMs);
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

  const start = () => {
    const delayMs = getDelayMs(attemptCount);
    if (attemptCount < MAX_WAKE_LOCK_ATTEMPT_COUNT) scheduler.acquireWakeLock(delayMs + NETWORK_TIMEOUT_MS);
    attemptCount += 1;
    timer.start(delayMs);
  };

  const reset = () => {
    attemptCount = 0;
    timer.cancel();
  };

  return { start, reset };
};
