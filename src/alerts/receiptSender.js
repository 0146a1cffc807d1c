import { NETWORK_TIMEOUT_MS } from "../constants/durations";
import { postReceipt } from "../services/requestService";
import { serializeTask } from "../sync/serializeTask";
import { createRetryTimer } from "../sync/timers";
import { getWaitingRequests } from "../utils/requestRules";
import { getOwnActionIds } from "./ownActions";

/**
 * Confirms delivery of the Waiting requests that `canConfirm` accepts. Receipts stay out of the outbox:
 * the queue itself says which are missing, and none may delay an answer.
 */
export const createReceiptSender = ({ session, scheduler, sources, canConfirm }) => {
  // By request id. The server clears `deliveredAt` in a later version when a recipient is removed.
  const confirmedVersions = new Map();
  let isStopped = false;

  const findUnconfirmedRequest = () => {
    const state = session.store.getState();
    if (isStopped || state.connectionStatus === "offline") return undefined;
    const ownActionIds = getOwnActionIds(state, sources);
    // The sender can be the only recipient of a group or of Next available, and nobody else has it then.
    const isSentToOthers = ({ clientId, targetMemberId }) =>
      ownActionIds.has(clientId) && targetMemberId !== session.memberId;
    return getWaitingRequests(state.openRequests, session.memberId)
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
