import { getAvailability } from "../domain/members";
import { getRecentSends } from "../domain/recentSends";
import { getReceivedRequests, getWaitingRequests } from "../domain/requestRules";
import { formatRecentTime } from "../utils/time";
import { MAX_WATCH_MESSAGE_BYTES } from "../watchProtocol/constants";
import { getSessionFailureChannel } from "./failureNotifications";
import { createRecentSend, createRow } from "./snapshotItems";
import { formatAvailability, formatOutboxResult } from "./tapResults";

// The watch's list is not virtualized.
const MAX_ROW_COUNT = 50;
const MAX_RESULT_COUNT = 20;
// Reserved for the snapshot's fields other than `queue`.
const ENVELOPE_BYTES = 1000;

const CONNECTIONS = { online: "live", polling: "live", connecting: "connecting", offline: "offline" };

const countJsonBytes = (value) => new TextEncoder().encode(JSON.stringify(value)).length;

/** Returns the first of `rows` that fit into `maxBytes` as a JSON array. */
const truncateRows = (rows, maxBytes) => {
  let byteCount = 0;
  for (const [index, row] of rows.entries()) {
    byteCount += countJsonBytes(row) + ",".length;
    if (byteCount > maxBytes) return rows.slice(0, index);
  }
  return rows;
};

const createAvailability = (state, now) => ({
  status: getAvailability(state.member, now),
  text: formatAvailability(state, now),
  isPending: state.outboxEntries.some(({ kind }) => kind === "member"),
});

const createQueue = (state, now) => {
  const requests = getReceivedRequests(state.openRequests, state.member.id);
  const connection = CONNECTIONS[state.connectionStatus];
  const queue = {
    connection,
    lastSyncText: connection === "live" ? null : formatRecentTime(state.lastSyncedAt, now),
    isMotionReduced: state.watchPrefs.reducedMotion,
    availability: createAvailability(state, now),
    waitingCount: getWaitingRequests(requests, state.member.id).length,
    recentSends: getRecentSends(state, now).map((recentSend) => createRecentSend(recentSend, state)),
    results: state.outboxResults
      .filter(({ source }) => source === "watch")
      .slice(-MAX_RESULT_COUNT)
      .map((result) => formatOutboxResult(result, state, now)),
  };
  const rows = truncateRows(
    requests.slice(0, MAX_ROW_COUNT).map((request) => createRow(request, state, now)),
    MAX_WATCH_MESSAGE_BYTES - ENVELOPE_BYTES - countJsonBytes(queue),
  );
  return { ...queue, rows, omittedCount: requests.length - rows.length };
};

/** @returns {"signedOut" | "loading" | "planExcluded" | "ready"} Whether `session` can serve a watch. */
export const getSessionStatus = (session) => {
  if (!session) return "signedOut";
  const { isLoaded, directory } = session.store.getState();
  if (!isLoaded) return "loading";
  return directory.office.watchEnabled ? "ready" : "planExcluded";
};

/** Returns a snapshot without its version and time, so that an unchanged one can be detected. */
export const createSnapshotContent = ({ session, wasAppLaunched }) => {
  const status = session || wasAppLaunched ? getSessionStatus(session) : "neverOpened";
  return {
    status,
    memberId: session?.memberId ?? null,
    failureChannel: getSessionFailureChannel(session),
    queue: status === "ready" ? createQueue(session.store.getState(), session.getServerTime()) : null,
  };
};
