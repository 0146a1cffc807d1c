import { registerCleanup } from "./cleanup";

/** Stops the global timers for the current test, as a locked phone does. */
export const freezeGlobalTimers = () => {
  // Node's own sockets need `nextTick`, which React Native does not have.
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
  registerCleanup(() => jest.useRealTimers());
};
