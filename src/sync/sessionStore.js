import memoizeOne from "memoize-one";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { DEFAULT_DEVICE_PREFS, DEFAULT_WATCH_PREFS } from "../constants/prefs";
import { indexDirectory } from "../domain/directory";
import { isOpen, sortInQueueOrder } from "../domain/requestRules";
import { applyOutboxToMember, applyOutboxToPrefs, applyOutboxToRequests } from "./optimisticState";
import { OUTBOX_RECORD_NAME } from "./outbox";

/**
 * Everything that screens, alerts and the watch read. A field keeps its identity until it changes.
 * @typedef {object} SessionState
 * @property {boolean} isLoaded False until there is a cache; `directory` and `member` are null until then.
 * @property {ReturnType<typeof indexDirectory> | null} directory
 * @property {object | null} member The signed-in member.
 * @property {object[]} requests Open and ended requests, in no order.
 * @property {object[]} confirmedRequests `requests` as the server last reported them, without the outbox's actions.
 * @property {object[]} openRequests The whole office's open requests, in queue order.
 * @property {object[]} sendHistory Input for `getRecentSends`.
 * @property {typeof DEFAULT_DEVICE_PREFS} devicePrefs
 * @property {typeof DEFAULT_WATCH_PREFS} watchPrefs
 * @property {import("./outboxState").OutboxEntry[]} outboxEntries
 * @property {import("./outboxState").OutboxResult[]} outboxResults Oldest first.
 * @property {import("./outboxState").RejectedSend[]} rejectedSends Oldest first.
 * @property {boolean} isOutboxStalled The outbox has entries that were loaded from storage, or has settled
 *   none for its `STALL_TIMEOUT_MS`.
 * @property {boolean} isOutboxPending The outbox has entries, and the device is offline or their delivery
 *   has stalled. They are then shown as Pending.
 * @property {"connecting" | "online" | "polling" | "offline"} connectionStatus
 * @property {number | null} lastSyncedAt When the queue was last known to be current, unless "online".
 * @property {boolean} hasUnsavedData The last write to the device's storage failed.
 * @property {boolean} hasCorruptOutbox The stored outbox could not be read at start-up.
 */

const NO_REQUESTS = [];

/** Returns a read-only Zustand store of `SessionState`, derived from the given sources. */
export const createSessionStore = ({ memberId, device, cache, outbox, liveSync, memberStorage }) => {
  const getDirectory = memoizeOne(indexDirectory);
  const getMember = memoizeOne(applyOutboxToMember);
  const getRequests = memoizeOne(applyOutboxToRequests);
  const getOpenRequests = memoizeOne((requests) => sortInQueueOrder(requests.filter(isOpen)));

  const deriveState = (previousState) => {
    const cached = cache.getState();
    const { outbox: storedOutbox, isStalled } = outbox.store.getState();
    const { entries, results, rejectedSends } = storedOutbox;
    const connectionStatus = liveSync.store.getState().status;
    const isOutboxPending = entries.length > 0 && (isStalled || connectionStatus === "offline");
    const { unsavedNames, corruptNames } = memberStorage.store.getState();
    const directory = cached.directory && getDirectory(cached.directory);
    const member = directory && getMember(directory.membersById[memberId], entries);
    const requests = directory
      ? getRequests(cached.queue.requests, entries, member, directory, isOutboxPending)
      : NO_REQUESTS;

    const derivePrefs = (previousPrefs, defaultPrefs, deviceId) => {
      const prefs = applyOutboxToPrefs(defaultPrefs, cached.prefs[deviceId], entries, deviceId);
      return shallow(prefs, previousPrefs) ? previousPrefs : prefs;
    };

    return {
      isLoaded: directory !== null,
      directory,
      member,
      requests,
      confirmedRequests: cached.queue.requests,
      openRequests: getOpenRequests(requests),
      sendHistory: cached.sendHistory,
      devicePrefs: derivePrefs(previousState?.devicePrefs, DEFAULT_DEVICE_PREFS, device.id),
      watchPrefs: derivePrefs(previousState?.watchPrefs, DEFAULT_WATCH_PREFS, device.watchId),
      outboxEntries: entries,
      outboxResults: results,
      rejectedSends,
      isOutboxStalled: isStalled,
      isOutboxPending,
      connectionStatus,
      lastSyncedAt: cached.clock.lastSyncedAt,
      hasUnsavedData: unsavedNames.length > 0,
      hasCorruptOutbox: corruptNames.includes(OUTBOX_RECORD_NAME),
    };
  };

  const store = createStore(() => deriveState(null));
  for (const source of [cache, outbox.store, liveSync.store, memberStorage.store]) {
    source.subscribe(() => store.setState(deriveState));
  }
  return store;
};
