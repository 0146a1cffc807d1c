import { REQUEST_ACTIONS } from "../domain/requestActions";

/**
 * Describes a tap on the watch or on a notification. A tap in the app needs none of the fields.
 * @typedef {object} TapOptions
 * @property {string} [clientId] Makes a repeated message idempotent.
 * @property {"app" | "notification" | "watch"} [source]
 * @property {number} [tappedAt] The server's time of the tap, in epoch milliseconds.
 */

/**
 * The actions that go through the outbox. Each is displayed at once, and resolves to its entry's `clientId`
 * when the entry is stored. `waitForResult` gives the server's result.
 */
export const createSessionActions = ({ store, outbox, device, createId, getServerTime }) => {
  /** @param {TapOptions} [options] */
  const enqueue = async (
    fields,
    { clientId = createId(), source = "app", tappedAt = getServerTime() } = {},
  ) => {
    await outbox.enqueue({ ...fields, clientId, source, queuedAt: tappedAt });
    return clientId;
  };

  /** @param draft `signalTypeId`, `roomId`, `note` and the fields of a `Target`. */
  const sendSignal = (draft, { clientId = createId(), ...options } = {}) => {
    const request = { id: null, clientId, signalTypeId: draft.signalTypeId, roomId: draft.roomId };
    return enqueue({ kind: "send", request, draft }, { ...options, clientId });
  };

  /** Replaces a rejected send with a new send of its draft, in which `draftChanges` replace fields. */
  const retrySend = async (rejectedClientId, draftChanges) => {
    const rejectedSend = store.getState().rejectedSends.find(({ clientId }) => clientId === rejectedClientId);
    if (!rejectedSend) return null;
    // Both updates precede the first `await`, so one write stores them together.
    outbox.dismissSend(rejectedClientId);
    return sendSignal({ ...rejectedSend.draft, ...draftChanges });
  };

  const findRequest = (requestClientId) =>
    store.getState().requests.find(({ clientId }) => clientId === requestClientId);

  /** Resolves to null, and enqueues nothing, when the request is not in the cache or the outbox. */
  const transitionRequest = async (requestClientId, action, { payload, ...options } = {}) => {
    const request = findRequest(requestClientId);
    if (!request) return null;
    const { id, clientId, signalTypeId, roomId } = request;
    const entryFields = {
      kind: "transition",
      request: { id, clientId, signalTypeId, roomId },
      action,
      payload: { ...REQUEST_ACTIONS[action].getPayload?.(request), ...payload },
    };
    return enqueue(entryFields, options);
  };

  /** Only a Waiting request can be passed on, so one that the member has acknowledged is returned first. */
  const handOverRequest = (requestClientId, target, { clientId, ...options } = {}) => {
    const request = findRequest(requestClientId);
    if (request?.status === "acknowledged" && request.assigneeId === store.getState().member.id) {
      // Not awaited, so that one write stores both entries.
      transitionRequest(requestClientId, "release", options);
    }
    return transitionRequest(requestClientId, "reassign", { ...options, clientId, payload: target });
  };

  /** @param changes `available`, `busyUntil` and `offDutyUntil`. */
  const updateAvailability = (changes, options) => enqueue({ kind: "member", changes }, options);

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

  /**
   * Resolves when the entry `clientId` is settled or has to be shown as Pending.
   * @returns {Promise<"accepted" | "rejected" | "pending">}
   */
  const waitForResult = (clientId) =>
    new Promise((resolve) => {
      const checkState = ({ outboxResults, isOutboxPending }) => {
        const result = outboxResults.find((outboxResult) => outboxResult.clientId === clientId);
        if (!result && !isOutboxPending) return;
        unsubscribe();
        resolve(result?.status ?? "pending");
      };
      const unsubscribe = store.subscribe(checkState);
      checkState(store.getState());
    });

  return {
    sendSignal,
    retrySend,
    dismissSend: outbox.dismissSend,
    transitionRequest,
    handOverRequest,
    updateAvailability,
    updateDevicePrefs,
    updateWatchPrefs,
    waitForResult,
    markResultReported: outbox.markResultReported,
  };
};
