import { SECOND_MS } from "../constants/durations";
import { findDuplicateRequest } from "../domain/recentSends";
import { formatRequestTitle } from "../domain/requestLabels";
import { getTargetName, isTargetReachable } from "../domain/targets";
import { MAX_WATCH_ACTION_AGE_MS } from "../watchProtocol/constants";
import { formatOutboxEntry, formatOutboxResult } from "./actionResults";
import { getSessionStatus } from "./snapshot";

// Shorter than WATCH_REQUEST_TIMEOUT_MS, so that a slow server gives "Pending" and not a timeout.
const RESULT_TIMEOUT_MS = 3 * SECOND_MS;

const createRejection = (text, detail) => ({ status: "rejected", text, detail });

const checkSession = (session, { memberId }) => {
  if (session?.memberId !== memberId) return createRejection("You’re signed out", "Nothing was sent.");
  const status = getSessionStatus(session);
  if (status === "planExcluded")
    return createRejection("Not included in your office plan", "Nothing was sent.");
  return status === "ready"
    ? null
    : createRejection("Your phone isn’t ready", "Nothing was sent. Try again.");
};

const checkSend = ({ draft, isDuplicateConfirmed }, { directory, openRequests }, now) => {
  if (!isTargetReachable(draft, directory, now)) {
    return createRejection(
      `Can’t reach ${getTargetName(draft, directory)}`,
      "Not sent. Choose who on your phone.",
    );
  }
  if (!isDuplicateConfirmed && findDuplicateRequest(openRequests, draft, directory)) {
    return { status: "duplicate", text: "Already waiting", detail: formatRequestTitle(draft, directory) };
  }
  return null;
};

const checkNewAction = (message, state, now) => {
  // The absolute value also refuses a stored tap after the phone's clock was set back.
  if (Math.abs(now - message.tappedAt) > MAX_WATCH_ACTION_AGE_MS) {
    return createRejection("Not sent. Try again", "Your tap reached your phone too late.");
  }
  if (message.type === "send") return checkSend(message, state, now);
  const isKnown = state.requests.some(({ clientId }) => clientId === message.requestClientId);
  return isKnown ? null : createRejection("No longer in the queue", "That request has ended.");
};

const enqueueAction = (session, message) => {
  const options = { clientId: message.clientId, source: "watch" };
  return message.type === "send"
    ? session.sendSignal(message.draft, options)
    : session.transitionRequest(message.requestClientId, message.action, options);
};

/** Returns null for an action that the outbox has not seen. */
const findResult = (session, message) => {
  const { outboxResults, outboxEntries, directory } = session.store.getState();
  const hasClientId = ({ clientId }) => clientId === message.clientId;
  const result = outboxResults.find(hasClientId);
  if (result) return formatOutboxResult(result, directory);
  const entry = outboxEntries.find(hasClientId);
  return entry ? formatOutboxEntry(entry, directory) : null;
};

/** Puts the watch's taps into the phone's outbox. A repeated message gets the result of the first. */
export const createActionHandler = (scheduler) => {
  const unansweredMessages = new Set();

  const waitForResult = (session, message) =>
    new Promise((resolve) => {
      const finish = () => {
        unsubscribe();
        cancelTimeout();
        resolve();
      };
      const checkState = ({ connectionStatus }) => {
        if (connectionStatus === "offline" || findResult(session, message).status !== "pending") finish();
      };
      const unsubscribe = session.store.subscribe(checkState);
      const cancelTimeout = scheduler.schedule(finish, RESULT_TIMEOUT_MS);
      checkState(session.store.getState());
    });

  /** Resolves to the `status`, `text` and `detail` of the reply. */
  const handleAction = async (session, message) => {
    const sessionRefusal = checkSession(session, message);
    if (sessionRefusal) return sessionRefusal;
    const isNew = findResult(session, message) === null;
    const actionRefusal = isNew && checkNewAction(message, session.store.getState(), session.getServerTime());
    if (actionRefusal) return actionRefusal;

    unansweredMessages.add(message);
    if (isNew) await enqueueAction(session, message);
    await waitForResult(session, message);
    const result = findResult(session, message);
    if (result.status === "rejected") await session.markResultReported(message.clientId);
    unansweredMessages.delete(message);
    return result;
  };

  /** Whether an `OutboxResult` belongs to a tap on the watch whose reply has already been sent. */
  const isLateResult = ({ source, clientId }) =>
    source === "watch" && ![...unansweredMessages].some((message) => message.clientId === clientId);

  return { handleAction, isLateResult };
};
