import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { performance } from "node:perf_hooks";
import { clearTimeout, setTimeout } from "node:timers";

/** The Kotlin module's timer and stored button presses. It runs while Jest's global timers are frozen. */
export const createFakeBackgroundServiceModule = () => {
  const emitter = new EventEmitter();
  const presses = new Map();
  let timeout = null;
  let sleptMs = 0;

  const cancelTimer = () => clearTimeout(timeout);

  return {
    addListener: (eventName, listener) => {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    acquireWakeLock: () => {},
    getElapsedTime: () => performance.now() + sleptMs,
    setTimer: jest.fn((delayMs) => {
      cancelTimer();
      timeout = setTimeout(() => emitter.emit("onTimer"), delayMs).unref();
    }),
    cancelTimer,
    listButtonPresses: () => [...presses.values()],
    removeButtonPress: (clientId) => presses.delete(clientId),

    /** Time passes, and the timer stands still. */
    suspendCpu: (durationMs) => (sleptMs += durationMs),
    /** As `ButtonPressReceiver` does. */
    storeButtonPress: ({ content }, action) => {
      const clientId = randomUUID();
      presses.set(
        clientId,
        JSON.stringify({ clientId, action, pressedAt: performance.now(), data: content.data }),
      );
      emitter.emit("onButtonPressesChange");
    },
  };
};
