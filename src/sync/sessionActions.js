/**
 * The actions that go through the outbox. Each shows at once, and resolves to its entry's `clientId`
 * once the entry is stored; the server's result arrives later, in `outboxResults`.
 * `options` may carry the `clientId` and `source` of a tap on the watch or on a notification.
 */
export const createSessionActions = ({ store, outbox, device, createId, getServerTime }) => {
  const enqueue = async (fields, { clientId = createId(), source = "app" } = {}) => {
    await outbox.enqueue({ ...fields, clientId, source, queuedAt: getServerTime() });
    return clientId;
  };

  /** @param draft `signalTypeId`, `roomId`, `note` and the fields of a `Target`. */
  const sendSignal = (draft, { clientId = createId(), source } = {}) => {
    const request = { id: null, clientId, signalTypeId: draft.signalTypeId, roomId: draft.roomId };
    return enqueue({ kind: "send", request, draft }, { clientId, source });
  };

  /** Resolves to null, and queues nothing, when this device does not know the request. */
  const transitionRequest = async (requestClientId, action, options) => {
    const request = store.getState().requests.find(({ clientId }) => clientId === requestClientId);
    if (!request) return null;
    const { id, clientId, signalTypeId, roomId } = request;
    return enqueue({ kind: "transition", request: { id, clientId, signalTypeId, roomId }, action }, options);
  };

  /** @param changes `available` and `offDutyUntil`. */
  const updateAvailability = (changes) => enqueue({ kind: "member", changes });

  const updateDevicePrefs = (changes) =>
    enqueue({
      kind: "prefs",
      deviceId: device.id,
      changes: { ...store.getState().devicePrefs, ...changes, deviceKind: device.kind },
    });

  const updateWatchPrefs = (changes) =>
    enqueue({
      kind: "prefs",
      deviceId: device.watchId,
      changes: { ...store.getState().watchPrefs, ...changes, deviceKind: "watch" },
    });

  return { sendSignal, transitionRequest, updateAvailability, updateDevicePrefs, updateWatchPrefs };
};
