import { createStore } from "zustand/vanilla";
import { NETWORK_TIMEOUT_MS } from "../constants/durations";
import { getErrorMessage } from "../domain/errorMessages";
import { isExpired } from "../domain/requestRules";
import { ApiError } from "../services/httpClient";
import { EMPTY_OUTBOX, acceptEntry, addEntry, markReported, rejectEntry } from "./outboxState";
import { outboxSchema } from "./recordSchemas";
import { serializeTask } from "./serializeTask";
import { createRetryTimer } from "./timers";

export const OUTBOX_RECORD_NAME = "outbox";

const EXPIRED_SEND_MESSAGE = "It waited too long for a connection and has expired";

/**
 * Stores every action and delivers them one at a time, in order. An entry leaves only with the server's
 * reply, and its `clientId` makes a repeated delivery harmless.
 */
export const createOutbox = ({ memberStorage, scheduler, deliverEntry, onRejected }) => {
  const record = memberStorage.createRecord(OUTBOX_RECORD_NAME, outboxSchema);
  const store = createStore(() => EMPTY_OUTBOX);
  let isStopped = false;

  const update = (reduce) => {
    store.setState(reduce);
    return record.save(store.getState());
  };

  /** Resolves to false when the entry has to be tried again. */
  const settleEntry = async (entry) => {
    scheduler.acquireWakeLock(NETWORK_TIMEOUT_MS);
    try {
      const reply = await deliverEntry(entry);
      const isExpiredSend = entry.kind === "send" && isExpired(reply);
      await update((outbox) =>
        isExpiredSend ? rejectEntry(outbox, entry, EXPIRED_SEND_MESSAGE) : acceptEntry(outbox, entry, reply),
      );
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.isRetryable || error.status === 401) return false;
      await update((outbox) => rejectEntry(outbox, entry, getErrorMessage(error)));
      if (!isStopped) onRejected();
    }
    return true;
  };

  const flush = serializeTask(async () => {
    while (!isStopped && store.getState().entries.length > 0) {
      const isSettled = await settleEntry(store.getState().entries[0]);
      if (!isSettled) {
        if (!isStopped) retryTimer.start();
        return;
      }
      retryTimer.reset();
    }
  });

  const retryTimer = createRetryTimer(scheduler, flush);

  /** Shows the entry at once, and resolves when it is stored. A known `clientId` is ignored. */
  const enqueue = (entry) => {
    const write = update((outbox) => addEntry(outbox, entry));
    flush();
    return write;
  };

  const markResultReported = (clientId) => update((outbox) => markReported(outbox, clientId));

  const load = async () => store.setState((await record.load()) ?? EMPTY_OUTBOX);

  const stop = () => {
    isStopped = true;
    retryTimer.reset();
  };

  return { store, load, enqueue, flush, markResultReported, stop };
};
