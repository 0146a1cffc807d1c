import { AVAILABLE_CHANGES, createBusyChanges } from "../domain/members";
import { createButtonFailure } from "./failureNotifications";
import { checkNewTap, checkSession } from "./tapChecks";
import { formatOutboxEntry, formatOutboxResult } from "./tapResults";

const enqueueTransition = (session, { requestClientId, action, payload }, options) =>
  action === "reassign"
    ? session.handOverRequest(requestClientId, payload, options)
    : session.transitionRequest(requestClientId, action, options);

const enqueueTap = (session, message) => {
  const { type, clientId, tappedAt } = message;
  const options = { clientId, tappedAt, source: "watch" };
  if (type === "send") return session.sendSignal(message.draft, options);
  if (type === "transition") return enqueueTransition(session, message, options);
  const changes = message.available ? AVAILABLE_CHANGES : createBusyChanges(message.busyMinutes, tappedAt);
  return session.updateAvailability(changes, options);
};

/** Returns null for a tap whose `clientId` is not in the outbox. */
const findResult = (session, { clientId }) => {
  const state = session.store.getState();
  const result = state.outboxResults.find((outboxResult) => outboxResult.clientId === clientId);
  if (result) return formatOutboxResult(result, state, session.getServerTime());
  const entry = state.outboxEntries.find((outboxEntry) => outboxEntry.clientId === clientId);
  return entry ? formatOutboxEntry(entry, state) : null;
};

/**
 * Returns a function that puts a tap on the watch into the phone's outbox, and resolves to the response.
 * A repeated message gets the result of the first.
 */
export const createTapHandler = ({ getSession, relayStore, buttonGuard }) => {
  const updateAwaitedTaps = (update) =>
    relayStore.setState(({ awaitedTaps }) => ({ awaitedTaps: update(awaitedTaps) }));

  const getResult = async (session, message) => {
    const sessionRejection = checkSession(session, message);
    if (sessionRejection) return sessionRejection;
    const isNew = findResult(session, message) === null;
    const checkResult = isNew
      ? checkNewTap(message, session.store.getState(), session.getServerTime())
      : null;
    if (checkResult) return checkResult;

    updateAwaitedTaps((taps) => [...taps, message]);
    if (isNew) await enqueueTap(session, message);
    await session.waitForResult(message.clientId);
    const result = findResult(session, message);
    // A watch that has left range does not get the response, so its rejection stays unreported.
    const isReachable = relayStore.getState().peerStatus === "reachable";
    if (result.status === "rejected" && isReachable) await session.markResultReported(message.clientId);
    updateAwaitedTaps((taps) => taps.filter((tap) => tap !== message));
    return result;
  };

  return async (message) => {
    const { clientId, notificationKey, tappedAt } = message;
    const isFromNotification = notificationKey !== undefined;
    if (
      isFromNotification &&
      !buttonGuard.acceptPress({ requestClientId: notificationKey, pressedAt: tappedAt })
    ) {
      return { type: "ignored" };
    }

    const session = getSession();
    const response = { ...(await getResult(session, message)), type: "result", clientId };
    // A toast would be missed if the wrist is lowered before the response arrives.
    if (isFromNotification && response.status === "rejected") {
      response.notification = createButtonFailure(response, message, session);
    }
    return response;
  };
};
