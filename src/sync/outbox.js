import { createStore } from "zustand/vanilla";
import { SECOND_MS } from "../constants/durations";
import { getErrorMessage } from "../domain/errorMessages";
import { isExpired } from "../domain/requestRules";
import { ApiError } from "../services/httpClient";
import {
  EMPTY_OUTBOX,
  acceptEntry,
  addEntry,
  isSendCancelled,
  markReported,
  rejectEntry,
  removeRejectedSend,
} from "./outboxState";
import { OUTBOX_MIGRATIONS } from "./recordMigrations";
import { outboxSchema } from "./recordSchemas";
import { serializeTask } from "./serializeTask";
import { createRetryTimer, createTimer } from "./timers";

export const OUTBOX_RECORD_NAME = "outbox";

const STALL_TIMEOUT_MS = 2 * SECOND_MS;
const EXPIRED_SEND_MESSAGE = "It waited too long for a connection and has expired";

/**
 * Stores every action and delivers them one at a time, in order. Only the server's response removes an
 * entry, and its `clientId` makes a repeated delivery idempotent.
 *
 * `store` holds the stored `outbox`, and `isStalled`: true when entries wait and none has been settled for
 * `STALL_TIMEOUT_MS`, or when they were loaded from storage.
 */
export const createOutbox = ({ memberStorage, scheduler, deliverEntry, onRejected }) => {
  const record = memberStorage.createRecord(OUTBOX_RECORD_NAME, outboxSchema, OUTBOX_MIGRATIONS);
  const store = createStore(() => ({ outbox: EMPTY_OUTBOX, isStalled: false }));
  let isStopped = false;

  const getOutbox = () => store.getState().outbox;
  const hasEntries = () => getOutbox().entries.length > 0;
  const markStalled = () => store.setState({ isStalled: hasEntries() });
  const stallTimer = createTimer(scheduler, markStalled);

  const saveOutbox = (outbox) => {
    store.setState({ outbox });
    return record.save(getOutbox());
  };

  const saveSettledOutbox = (outbox) => {
    if (outbox.entries.length > 0) stallTimer.start(STALL_TIMEOUT_MS);
    else stallTimer.cancel();
    store.setState({ outbox, isStalled: false });
    return record.save(getOutbox());
  };

  /** Resolves to false when the entry has to be tried again. */
  const settleEntry = async (entry) => {
    try {
      const response = await deliverEntry(entry, { isCancelled: isSendCancelled(getOutbox(), entry) });
      const isExpiredSend = entry.kind === "send" && isExpired(response);
      await saveSettledOutbox(
        isExpiredSend
          ? rejectEntry(getOutbox(), entry, EXPIRED_SEND_MESSAGE)
          : acceptEntry(getOutbox(), entry, response),
      );
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.isRetryable || error.status === 401) return false;
      await saveSettledOutbox(rejectEntry(getOutbox(), entry, getErrorMessage(error)));
      if (!isStopped) onRejected();
    }
    return true;
  };

  const flush = serializeTask(async () => {
    while (!isStopped && hasEntries()) {
      const isSettled = await settleEntry(getOutbox().entries[0]);
      if (!isSettled) {
        if (!isStopped) retryTimer.start();
        return;
      }
      retryTimer.reset();
    }
  });

  const retryTimer = createRetryTimer(scheduler, flush);

  /** Applies the entry at once, and resolves when it is stored. A known `clientId` is ignored. */
  const enqueue = (entry) => {
    if (!hasEntries()) stallTimer.start(STALL_TIMEOUT_MS);
    const write = saveOutbox(addEntry(getOutbox(), entry));
    flush();
    return write;
  };

  const markResultReported = (clientId) => saveOutbox(markReported(getOutbox(), clientId));

  const dismissSend = (clientId) => saveOutbox(removeRejectedSend(getOutbox(), clientId));

  const load = async () => {
    store.setState({ outbox: (await record.load()) ?? EMPTY_OUTBOX });
    markStalled();
  };

  const stop = () => {
    isStopped = true;
    retryTimer.reset();
  };

  return { store, load, enqueue, flush, markResultReported, dismissSend, stop };
};
