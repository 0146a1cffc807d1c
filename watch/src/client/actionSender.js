import { createStore } from "zustand/vanilla";
import {
  MAX_WATCH_RESULT_COUNT,
  WATCH_REQUEST_ATTEMPT_COUNT,
  WATCH_REQUEST_TIMEOUT_MS,
} from "../../../src/watchProtocol/constants";
import { encodeMessage, parsePhoneMessage } from "../../../src/watchProtocol/messages";
import { getUnconfirmedLabels } from "../../../src/watchProtocol/notifications";

const formatTitle = ({ signalLabel, roomName }) => `${signalLabel} · ${roomName}`;

/**
 * Sends taps to the phone and reports the outcome of each. Its store holds `sendingKeys`: the `clientId` of
 * each row and the `key` of each recent send that has a tap in flight, and that ignores a second one.
 */
export const createActionSender = ({ bridge, device, link, notices }) => {
  const store = createStore(() => ({ sendingKeys: [] }));
  // Actions without the server's result, which a later snapshot may bring. Oldest first.
  let unsettledActions = [];

  const reportOutcome = (action, { status, text, detail }) => {
    if (!unsettledActions.includes(action)) return;
    const isSettled = status !== "pending" && status !== "unconfirmed";
    if (isSettled) unsettledActions = unsettledActions.filter((other) => other !== action);
    notices.showNotice({ ...action, status, text, detail });
    if (action.isSending) {
      action.isSending = false;
      store.setState(({ sendingKeys }) => ({ sendingKeys: sendingKeys.filter((key) => key !== action.key) }));
    }
  };

  /** Uses only the bridge's timeouts, because JavaScript's timers stop when the wrist is lowered. */
  const requestResult = async (message) => {
    for (let attemptCount = 0; attemptCount < WATCH_REQUEST_ATTEMPT_COUNT; attemptCount += 1) {
      const reply = await bridge
        .sendRequest(encodeMessage(message), WATCH_REQUEST_TIMEOUT_MS)
        .then(parsePhoneMessage, () => null);
      if (reply?.type === "result") return reply;
    }
    return null;
  };

  const sendAction = async ({ key, title }, fields) => {
    const { sendingKeys } = store.getState();
    if (sendingKeys.includes(key)) return;
    const { memberId } = link.store.getState();
    const message = { ...fields, clientId: device.createId(), memberId, tappedAt: link.getServerTime() };
    const action = { key, title, message, isSending: true };
    unsettledActions = [...unsettledActions, action].filter(
      ({ isSending }, index, actions) => isSending || index >= actions.length - MAX_WATCH_RESULT_COUNT,
    );
    store.setState({ sendingKeys: [...sendingKeys, key] });

    const result = await requestResult(message);
    reportOutcome(action, result ?? { status: "unconfirmed", ...getUnconfirmedLabels(title) });
  };

  link.store.subscribe(({ memberId, queue }, previousState) => {
    if (memberId !== previousState.memberId) {
      unsettledActions = [];
      notices.clear();
      store.setState({ sendingKeys: [] });
    }
    for (const action of unsettledActions) {
      const result = queue?.results.find(({ clientId }) => clientId === action.message.clientId);
      if (result) reportOutcome(action, result);
    }
  });

  const sendTransition = (requestClientId, title, action) =>
    sendAction({ key: requestClientId, title }, { type: "transition", requestClientId, action });

  /** Each of these resolves once its outcome is reported. */
  const actions = {
    transitionRequest: (row, action) => sendTransition(row.clientId, formatTitle(row), action),
    sendSignal: (recentSend) =>
      sendAction(
        { key: recentSend.key, title: formatTitle(recentSend) },
        { type: "send", draft: recentSend.draft, isDuplicateConfirmed: false },
      ),
    sendDuplicate: (notice) => sendAction(notice, { ...notice.message, isDuplicateConfirmed: true }),
    // A request has the `clientId` of its send.
    undoSend: ({ message, title }) => sendTransition(message.clientId, title, "cancel"),
  };

  return { store, actions };
};
