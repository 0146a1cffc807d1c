import { createStore } from "zustand/vanilla";
import {
  SILENT_CHANNEL,
  createFailureNotification,
  getFailureTag,
} from "../../../src/watchProtocol/notifications";

/**
 * The outcome of one tap, with the fields of the phone's "result" message.
 * @typedef {object} TapResult
 * @property {string} clientId
 * @property {string} subjectKey
 * @property {"accepted" | "pending" | "rejected" | "question" | "unconfirmed" | "unknown"} status
 * @property {string} text
 * @property {string} detail
 * @property {{ label: string, changes: object | null }[]} choices
 * @property {import("./tapSender").Tap} [tap] Absent for a rejection that a sync reported.
 */

const CONFIRMATION_VIBRATION_PATTERN = [0, 40];

const isFailure = ({ status }) => status !== "accepted" && status !== "pending";

const isSettled = ({ status }) => status !== "pending" && status !== "unconfirmed";

/** A notification cannot ask a question, so it states the consequence of not answering. */
const getFailureLabels = (result) =>
  result.status === "question" ? { text: "Nothing was sent", detail: result.tap.title } : result;

/**
 * Holds the `results` that the screen has yet to show, oldest first and one for each subject. A failure that
 * the screen cannot show becomes a notification.
 */
export const createTapResults = ({ device, link }) => {
  const store = createStore(() => ({ results: [] }));
  let isScreenVisible = false;

  const getResults = () => store.getState().results;

  const getOtherResults = ({ subjectKey }) => getResults().filter((other) => other.subjectKey !== subjectKey);

  const postFailure = (result, channel) => {
    const { memberId } = link.store.getState();
    const options = { memberId, subjectKey: result.subjectKey, channel };
    device.postNotification(createFailureNotification(getFailureLabels(result), options));
  };

  /** @param {TapResult} result */
  const showResult = (result) => {
    const { memberId, failureChannel } = link.store.getState();
    if (!isFailure(result)) device.dismissNotification(getFailureTag(memberId, result.subjectKey));
    if (!isScreenVisible) {
      if (isFailure(result)) postFailure(result, failureChannel);
      return;
    }
    const isVibrationOn = failureChannel.vibrationPattern.length > 0;
    if (isVibrationOn) {
      device.vibrate(isFailure(result) ? failureChannel.vibrationPattern : CONFIRMATION_VIBRATION_PATTERN);
    }
    store.setState({ results: [...getOtherResults(result), result] });
  };

  const dismissResult = (result) => store.setState({ results: getOtherResults(result) });

  /**
   * The server's result only corrects a result that is still on the screen. Otherwise the row shows an
   * acceptance, and the phone reports a rejection.
   */
  const applyServerResults = (serverResults) => {
    if (getResults().every(isSettled)) return;
    const results = getResults().map((result) => {
      const serverResult = serverResults.find(({ clientId }) => clientId === result.clientId);
      return serverResult && !isSettled(result) ? { ...result, ...serverResult } : result;
    });
    store.setState({ results });
  };

  const setScreenVisible = (isVisible) => {
    isScreenVisible = isVisible;
    // These have already vibrated.
    for (const result of getResults().filter(isFailure)) postFailure(result, SILENT_CHANNEL);
    store.setState({ results: [] });
  };

  link.store.subscribe(({ memberId, queue }, previousState) => {
    if (memberId !== previousState.memberId) store.setState({ results: [] });
    if (queue) applyServerResults(queue.results);
  });

  return { store, showResult, dismissResult, setScreenVisible };
};
