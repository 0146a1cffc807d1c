import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { performance } from "node:perf_hooks";
import { clearTimeout, setTimeout } from "node:timers";

/** The Kotlin module's timer and stored button presses. It runs while Jest's global timers are frozen. */
export const createFakeBackgroundServiceModule = () => {
  const emitter = new EventEmitter();
  const presses = new Map();
  let timeout = null;
  let timerDueTime = null;
  let offsetMs = 0;

  const cancelTimer = () => {
    clearTimeout(timeout);
    timerDueTime = null;
  };

  const fireTimer = () => {
    cancelTimer();
    emitter.emit("onTimer");
  };

  const setTimer = (delayMs) => {
    cancelTimer();
    timerDueTime = performance.now() + delayMs;
    timeout = setTimeout(fireTimer, delayMs).unref();
  };

  return {
    addListener: (eventName, listener) => {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    acquireWakeLock: () => {},
    getElapsedTime: () => performance.now() + offsetMs,
    // `AudioManager.RINGER_MODE_NORMAL`
    getRingerMode: jest.fn(() => 2),
    setTimer: jest.fn(setTimer),
    cancelTimer,
    listButtonPresses: () => [...presses.values()],
    removeButtonPress: (clientId) => presses.delete(clientId),

    /** Advances both the elapsed time and the pending timer by `durationMs`. */
    advanceTime: (durationMs) => {
      offsetMs += durationMs;
      if (timerDueTime !== null) setTimer(Math.max(0, timerDueTime - durationMs - performance.now()));
    },
    /** Advances the elapsed time by `durationMs`, but not the pending timer. */
    suspendCpu: (durationMs) => (offsetMs += durationMs),
    /** As `ButtonPressReceiver` does. */
    storeButtonPress: ({ content }, action) => {
      const clientId = randomUUID();
      presses.set(clientId, JSON.stringify({ clientId, action, pressedAt: Date.now(), data: content.data }));
      emitter.emit("onButtonPressesChange");
    },
  };
};
