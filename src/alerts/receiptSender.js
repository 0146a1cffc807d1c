import { NETWORK_TIMEOUT_MS } from "../constants/durations";
import { getWaitingRequests } from "../domain/requestRules";
import { postReceipt } from "../services/requestService";
import { serializeTask } from "../sync/serializeTask";
import { createRetryTimer } from "../sync/timers";

/**
 * Confirms delivery of the Waiting requests that `canConfirm` accepts. Receipts stay out of the outbox:
 * the queue itself says which are missing, and none may delay an answer.
 */
export const createReceiptSender = ({ session, scheduler, canConfirm }) => {
  // By request id. The server clears `deliveredAt` in a later version when a recipient is removed.
  const confirmedVersions = new Map();
  let isStopped = false;

  // A sender can be a recipient of their own signal, which proves no delivery to a teammate.
  const isSentToOthers = ({ senderId, targetMemberId }) =>
    senderId === session.memberId && targetMemberId !== session.memberId;

  const findUnconfirmedRequest = () => {
    const { openRequests, connectionStatus } = session.store.getState();
    if (isStopped || connectionStatus === "offline") return undefined;
    return getWaitingRequests(openRequests, session.memberId)
      .filter(({ id, version, deliveredAt }) => !deliveredAt && confirmedVersions.get(id) !== version)
      .find((request) => !isSentToOthers(request) && canConfirm(request));
  };

  const flush = serializeTask(async () => {
    for (let request = findUnconfirmedRequest(); request; request = findUnconfirmedRequest()) {
      scheduler.acquireWakeLock(NETWORK_TIMEOUT_MS);
      try {
        await postReceipt(session.httpClient, request.id);
      } catch (error) {
        if (error.isRetryable) {
          if (!isStopped) retryTimer.start();
          return;
        }
      }
      confirmedVersions.set(request.id, request.version);
      retryTimer.reset();
    }
  });

  const retryTimer = createRetryTimer(scheduler, flush);

  const stop = () => {
    isStopped = true;
    retryTimer.reset();
  };

  return { flush, stop };
};
