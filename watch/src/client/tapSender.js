import { createStore } from "zustand/vanilla";
import {
  AVAILABILITY_SUBJECT_KEY,
  WATCH_REQUEST_ATTEMPT_COUNT,
  WATCH_REQUEST_TIMEOUT_MS,
} from "../../../src/watchProtocol/constants";
import { encodeMessage } from "../../../src/watchProtocol/messages";
import { getUnconfirmedLabels } from "../../../src/watchProtocol/notifications";

/**
 * @typedef {object} Tap
 * @property {string} subjectKey Identifies the request, the recent send or the status that was tapped.
 * @property {string} label The text of the button.
 * @property {string} [title] The signal and the room.
 * @property {object} message What the phone receives, without `tappedAt`.
 */

const formatTitle = ({ signalLabel, roomName }) => `${signalLabel} · ${roomName}`;

/**
 * Sends taps to the phone and shows the result of each. Its store holds `sendingKeys`: the `subjectKey` of
 * each tap that awaits its response. A second tap on such a subject is ignored.
 */
export const createTapSender = ({ adapters, parsePhoneMessage, link, results }) => {
  const { bridge, device, logError } = adapters;
  const store = createStore(() => ({ sendingKeys: [] }));

  /** Uses only the bridge's timeouts, because JavaScript's timers stop when the app is in the background. */
  const requestResult = async (text) => {
    for (let attemptCount = 0; attemptCount < WATCH_REQUEST_ATTEMPT_COUNT; attemptCount += 1) {
      try {
        const response = parsePhoneMessage(await bridge.sendRequest(text, WATCH_REQUEST_TIMEOUT_MS));
        if (response?.type === "result") return response;
      } catch (error) {
        logError(error, "Sending a tap to the phone failed");
      }
    }
    return null;
  };

  /** For a tap whose responses were all lost. A snapshot may have brought its result in the meantime. */
  const getFallbackResult = ({ label, title, message: { clientId } }) => {
    const serverResult = link.store.getState().queue?.results.find((result) => result.clientId === clientId);
    return (
      serverResult ?? { clientId, status: "unconfirmed", choices: [], ...getUnconfirmedLabels(label, title) }
    );
  };

  /** @param {Tap} tap */
  const sendTap = async (tap) => {
    const { subjectKey, message } = tap;
    if (store.getState().sendingKeys.includes(subjectKey)) return;
    store.setState(({ sendingKeys }) => ({ sendingKeys: [...sendingKeys, subjectKey] }));

    const response = await requestResult(encodeMessage({ ...message, tappedAt: link.getServerTime() }));
    const isSameMember = link.store.getState().memberId === message.memberId;
    if (isSameMember) results.showResult({ ...(response ?? getFallbackResult(tap)), subjectKey, tap });
    store.setState(({ sendingKeys }) => ({ sendingKeys: sendingKeys.filter((key) => key !== subjectKey) }));
  };

  const sendNewTap = ({ subjectKey, label, title }, fields) => {
    const { memberId } = link.store.getState();
    return sendTap({
      subjectKey,
      label,
      title,
      message: { ...fields, clientId: device.createId(), memberId },
    });
  };

  const sendTransition = (requestClientId, title, { action, label, payload }) =>
    sendNewTap(
      { subjectKey: requestClientId, label, title },
      { type: "transition", requestClientId, action, payload },
    );

  /** Each of these resolves when its result is shown. */
  const actions = {
    transitionRequest: (row, action) => {
      const button = row.actions.find((rowButton) => rowButton.action === action);
      return sendTransition(row.clientId, formatTitle(row), button);
    },
    sendSignal: (recentSend) =>
      sendNewTap(
        { subjectKey: recentSend.key, label: "Send again", title: formatTitle(recentSend) },
        { type: "send", draft: recentSend.draft, isDuplicateConfirmed: false },
      ),
    updateAvailability: ({ label, available, busyMinutes }) =>
      sendNewTap(
        { subjectKey: AVAILABILITY_SUBJECT_KEY, label },
        { type: "availability", available, busyMinutes },
      ),
    // A request has the `clientId` of its send.
    undoSend: ({ tap }) =>
      sendTransition(tap.message.clientId, tap.title, { action: "cancel", label: "Undo" }),
    answerQuestion: ({ tap }, changes) => sendNewTap(tap, { ...tap.message, ...changes }),
    // The `clientId` stays the same, so the tap takes effect once even if the first message arrived.
    retryTap: ({ tap }) => sendTap(tap),
  };

  return { store, actions };
};
