import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { RINGER_MODES } from "../../src/constants/android";
import { createFakeNativeTimer } from "./fakeNativeTimer";

/** Has the functions of the Kotlin module, and `system`, through which a test acts as Android. */
export const createFakeBackgroundServiceModule = () => {
  const emitter = new EventEmitter();
  const presses = new Map();
  const { nativeFunctions, ...timerControls } = createFakeNativeTimer(() => emitter.emit("onTimer"));

  /** As `NotificationEventReceiver` does. */
  const storeButtonPress = ({ content }, action) => {
    const clientId = randomUUID();
    presses.set(clientId, JSON.stringify({ clientId, action, pressedAt: Date.now(), data: content.data }));
    emitter.emit("onButtonPressesChange");
  };

  return {
    ...nativeFunctions,
    addListener: (eventName, listener) => {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    startService: jest.fn(),
    stopService: jest.fn(),
    getRingerMode: jest.fn(() => RINGER_MODES.normal),
    listButtonPresses: () => [...presses.values()],
    removeButtonPress: (clientId) => presses.delete(clientId),
    system: { ...timerControls, storeButtonPress },
  };
};
