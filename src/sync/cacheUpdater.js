import { isKnownSignalIcon } from "../domain/directory";
import { getDirectory } from "../services/directoryService";
import { listPrefs } from "../services/prefsService";
import { getRequests, getSendHistory } from "../services/requestService";
import { getOfficeDate } from "../utils/time";
import { mergeByVersion } from "./mergeByVersion";

/** Writes fetches, socket events and the responses to this device's own actions into `cache`. */
export const createCacheUpdater = ({ cache, httpClient, scheduler, logError }) => {
  // Null until this process has fetched a snapshot, so a cold start always fetches one.
  let snapshotTime = null;
  // A fetched list replaces the cached one, so what arrived during the fetch is merged into it again.
  let concurrentUpdates = null;

  const getServerTime = () => scheduler.getTime() + cache.getState().clock.offsetMs;

  const hasRequestVersion = (requestId, version) =>
    cache.getState().queue.requests.some((request) => request.id === requestId && request.version >= version);

  const applyRequest = async (request) => {
    concurrentUpdates?.requests.push(request);
    const { queue } = cache.getState();
    const requests = mergeByVersion(queue.requests, [request]);
    if (requests !== queue.requests) await cache.update({ queue: { ...queue, requests } });
  };

  const applyMember = async (member) => {
    concurrentUpdates?.members.push(member);
    const { directory } = cache.getState();
    if (!directory) return;
    const members = mergeByVersion(directory.members, [member]);
    if (members !== directory.members) await cache.update({ directory: { ...directory, members } });
  };

  const applyPrefs = (prefs) =>
    cache.update({ prefs: { ...cache.getState().prefs, [prefs.deviceId]: prefs } });

  const setLastSyncedAt = (lastSyncedAt) =>
    cache.update({ clock: { ...cache.getState().clock, lastSyncedAt } });

  const getFetchCursor = () => {
    const { queue, directory } = cache.getState();
    if (!snapshotTime) return undefined;
    const { timeZone } = directory.office;
    const isSameDay = getOfficeDate(getServerTime(), timeZone) === getOfficeDate(snapshotTime, timeZone);
    return isSameDay ? queue.cursor : undefined;
  };

  const fetchResponses = async () => {
    const queueResponse = await getRequests(httpClient, getFetchCursor());
    const serverTime = Date.parse(queueResponse.serverTime);
    const clock = { offsetMs: serverTime - scheduler.getTime(), lastSyncedAt: serverTime };

    const cachedDirectory = cache.getState().directory;
    const isDirectoryStale =
      queueResponse.isSnapshot || queueResponse.directoryVersion !== cachedDirectory.version;
    const [directory, sendHistory, prefsList] = await Promise.all([
      isDirectoryStale ? getDirectory(httpClient) : null,
      queueResponse.isSnapshot ? getSendHistory(httpClient) : null,
      // Only this device writes its preferences, so a cached copy is never stale.
      cachedDirectory ? null : listPrefs(httpClient),
    ]);
    return { queueResponse, clock, directory, sendHistory, prefsList };
  };

  const logUnknownIcons = (signals) => {
    for (const { icon } of signals.filter((signal) => !isKnownSignalIcon(signal.icon))) {
      logError(new Error(`Unknown signal icon: ${icon}`), "Reading a signal failed");
    }
  };

  const applyResponses = ({ queueResponse, clock, directory, sendHistory, prefsList }) => {
    const cached = cache.getState();
    const requests = queueResponse.isSnapshot
      ? mergeByVersion(queueResponse.requests, concurrentUpdates.requests)
      : mergeByVersion(cached.queue.requests, queueResponse.requests);
    const changes = { clock, queue: { requests, cursor: queueResponse.cursor } };

    if (directory) {
      logUnknownIcons(directory.signals);
      changes.directory = {
        ...directory,
        members: mergeByVersion(directory.members, concurrentUpdates.members),
      };
    }
    if (prefsList) {
      const fetchedPrefs = Object.fromEntries(prefsList.map((prefs) => [prefs.deviceId, prefs]));
      changes.prefs = { ...fetchedPrefs, ...cached.prefs };
    }
    if (queueResponse.isSnapshot) {
      changes.sendHistory = sendHistory;
      snapshotTime = queueResponse.serverTime;
    }
    cache.update(changes);
  };

  /** The only function that moves the cursor. Calls must not overlap. */
  const fetchChanges = async () => {
    concurrentUpdates = { requests: [], members: [] };
    try {
      applyResponses(await fetchResponses());
    } finally {
      concurrentUpdates = null;
    }
  };

  return {
    getServerTime,
    hasRequestVersion,
    fetchChanges,
    applyRequest,
    applyMember,
    applyPrefs,
    setLastSyncedAt,
  };
};
