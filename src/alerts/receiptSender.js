import { postReceipt } from "../services/requestService";
import { serializeTask } from "../sync/serializeTask";
import { createRetryTimer } from "../sync/timers";

// The server removes a request's receipts in a later version, after which the same receipt is sent again.
const getReceiptKey = ({ request, deliveryKind }) => [request.id, request.version, deliveryKind].join();

/**
 * Sends the receipts that `planReceipts` returns. They bypass the outbox, because the queue itself shows which
 * are missing, and because a receipt must not delay an answer.
 */
export const createReceiptSender = ({ session, adapters: { scheduler, logError } }) => {
  let dueReceipts = [];
  let sentKeys = new Set();

  const findUnsentReceipt = () => dueReceipts.find((receipt) => !sentKeys.has(getReceiptKey(receipt)));

  /** Resolves to false when `receipt` has to be sent again. */
  const sendReceipt = async ({ request, deliveryKind }) => {
    try {
      await postReceipt(session.httpClient, request.id, { deliveryKind });
      return true;
    } catch (error) {
      if (error.isRetryable) return false;
      // The client handles a 401 by ending the session.
      if (error.status !== 401) logError(error, `The server rejected the receipt for request ${request.id}`);
      return true;
    }
  };

  const flush = serializeTask(async () => {
    for (let receipt = findUnsentReceipt(); receipt; receipt = findUnsentReceipt()) {
      const isSettled = await sendReceipt(receipt);
      if (!isSettled) {
        if (dueReceipts.length > 0) retryTimer.start();
        return;
      }
      sentKeys.add(getReceiptKey(receipt));
    }
    retryTimer.reset();
  });

  const retryTimer = createRetryTimer(scheduler, flush);

  /** Replaces the receipts to send. */
  const setReceipts = (receipts) => {
    dueReceipts = receipts;
    sentKeys = new Set(receipts.map(getReceiptKey).filter((key) => sentKeys.has(key)));
    flush();
  };

  return { setReceipts };
};
