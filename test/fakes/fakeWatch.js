import { randomUUID } from "node:crypto";
import { createMemoryWatch } from "../../dev/watch/memoryWatch";
import { createFakeScheduler } from "./fakeScheduler";

const MAX_DATA_LAYER_BYTES = 100000;

const parseMessage = (text) => {
  try {
    return { type: "systemState", ...JSON.parse(text) };
  } catch (error) {
    return { type: "malformed", error };
  }
};

/**
 * An in-memory watch with a clock of its own, on a link that a test can break. `messages` records every message
 * of either device. The response to a notification update has no `type` and is recorded as "systemState".
 */
export const createFakeWatch = ({ clockErrorMs, areNotificationsEnabled, unrecordedTypes = [] } = {}) => {
  const scheduler = createFakeScheduler({ clockErrorMs });
  const messages = [];
  const holdRules = [];
  let droppedTypes = [];

  const transmit = (text, deliver) => {
    const message = parseMessage(text);
    if (!unrecordedTypes.includes(message.type)) messages.push(message);
    if (droppedTypes.includes(message.type) || Buffer.byteLength(text) > MAX_DATA_LAYER_BYTES) return;
    const ruleIndex = holdRules.findIndex(({ type }) => type === message.type);
    if (ruleIndex === -1) deliver();
    else holdRules.splice(ruleIndex, 1)[0].resolve({ message, deliver });
  };

  const logError = jest.fn();
  const vibrate = jest.fn();
  const watch = createMemoryWatch({
    scheduler,
    createId: randomUUID,
    logError,
    transmit,
    vibrate,
    areNotificationsEnabled,
  });
  const shownResults = new Map();
  watch.client.store.subscribe(({ results }) => {
    for (const result of results) shownResults.set(result.clientId, result);
  });

  return {
    ...watch,
    /** The last result that the watch app showed for each tap, by `clientId`. */
    shownResults,
    scheduler,
    logError,
    vibrate,
    messages,
    getState: watch.client.store.getState,
    getRows: () => watch.client.store.getState().queue?.rows ?? [],
    getNotifications: () => watch.tray.store.getState().notifications,
    getAlerts: () => watch.tray.store.getState().alerts,
    /** Resolves to `{ message, deliver }` for the next message of `type`, which is lost unless delivered. */
    holdNextMessage: (type) => new Promise((resolve) => holdRules.push({ type, resolve })),
    /** Drops every message whose type is in `types`, which replaces the previous list. */
    setDroppedTypes: (types) => (droppedTypes = types),
  };
};
