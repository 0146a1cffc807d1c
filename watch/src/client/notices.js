import { createStore } from "zustand/vanilla";
import { createFailureNotification } from "../../../src/watchProtocol/notifications";

/**
 * The outcome of one tap.
 * @typedef {object} Notice
 * @property {object} message The action that the tap sent.
 * @property {"accepted" | "pending" | "rejected" | "duplicate" | "unconfirmed"} status
 * @property {string} text
 * @property {string} detail
 */

const CONFIRMATION_VIBRATION = [0, 40];
const FAILURE_VIBRATION = [0, 250, 120, 250];

const isFailure = ({ status }) => status !== "accepted" && status !== "pending";

/** Queues notices for the screen. A failure that the screen cannot show becomes a notification. */
export const createNotices = (device) => {
  const store = createStore(() => ({ notices: [] }));
  let isScreenVisible = false;

  const postIfFailure = (notice) => {
    if (isFailure(notice))
      device.postNotification(createFailureNotification(notice, notice.message.memberId));
  };

  const omitAction = (notices, { clientId }) =>
    notices.filter(({ message }) => message.clientId !== clientId);

  /** Replaces an earlier notice about the same tap. */
  const showNotice = (notice) => {
    if (!isScreenVisible) {
      postIfFailure(notice);
      return;
    }
    device.vibrate(isFailure(notice) ? FAILURE_VIBRATION : CONFIRMATION_VIBRATION);
    store.setState(({ notices }) => ({ notices: [...omitAction(notices, notice.message), notice] }));
  };

  const dismissNotice = ({ message }) =>
    store.setState(({ notices }) => ({ notices: omitAction(notices, message) }));

  const clear = () => store.setState({ notices: [] });

  const setScreenVisible = (isVisible) => {
    isScreenVisible = isVisible;
    store.getState().notices.forEach(postIfFailure);
    clear();
  };

  return { store, showNotice, dismissNotice, setScreenVisible, clear };
};
