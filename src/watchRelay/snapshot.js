import { findDuplicateRequest, getRecentSends } from "../domain/recentSends";
import { getAllowedActions } from "../domain/requestActions";
import { getRequestLabels } from "../domain/requestLabels";
import { getReceivedRequests, getWaitingRequests } from "../domain/requestRules";
import { formatRecentTime } from "../utils/time";
import { MAX_WATCH_MESSAGE_BYTES, MAX_WATCH_RESULT_COUNT } from "../watchProtocol/constants";
import { formatOutboxResult } from "./actionResults";

// The watch draws every row that it gets.
const MAX_ROW_COUNT = 50;
// For the snapshot's fields around `queue`.
const ENVELOPE_BYTES = 500;

const CONNECTIONS = { online: "live", polling: "live", connecting: "connecting", offline: "offline" };

const countJsonBytes = (value) => new TextEncoder().encode(JSON.stringify(value)).length;

const createRow = (request, { directory, member }) => {
  const { signalIcon, ...labels } = getRequestLabels(request, directory, member.id);
  const { clientId, status, createdAt, note, isPending = false } = request;
  return {
    ...labels,
    clientId,
    status,
    createdAt,
    note,
    isPending,
    actions: getAllowedActions(request, member).filter((action) => action !== "reassign"),
  };
};

/** Returns rows for the first of `requests` that fit into `maxBytes` as a JSON list. */
const createRows = (requests, state, maxBytes) => {
  const rows = [];
  let byteCount = 0;
  for (const request of requests.slice(0, MAX_ROW_COUNT)) {
    const row = createRow(request, state);
    byteCount += countJsonBytes(row) + ",".length;
    if (byteCount > maxBytes) break;
    rows.push(row);
  }
  return rows;
};

const getSendStatus = ({ draft, isTargetReachable }, { openRequests, directory }) => {
  if (!isTargetReachable) return "unreachable";
  const duplicate = findDuplicateRequest(openRequests, draft, directory);
  if (!duplicate) return "ready";
  return duplicate.isPending ? "pending" : "waiting";
};

const createRecentSends = (state, now) =>
  getRecentSends(state, now).map((recentSend) => ({
    key: recentSend.key,
    signalLabel: recentSend.signal.label,
    signalColor: recentSend.signal.colour,
    roomName: recentSend.room.name,
    targetName: recentSend.targetName,
    status: getSendStatus(recentSend, state),
    draft: recentSend.draft,
  }));

const createQueue = (state, now) => {
  const requests = getReceivedRequests(state.openRequests, state.member.id);
  const connection = CONNECTIONS[state.connectionStatus];
  const queue = {
    connection,
    lastSyncText: connection === "live" ? null : formatRecentTime(state.lastSyncedAt, now),
    isMotionReduced: state.watchPrefs.reducedMotion,
    waitingCount: getWaitingRequests(requests, state.member.id).length,
    recentSends: createRecentSends(state, now),
    results: state.outboxResults
      .filter(({ source }) => source === "watch")
      .slice(-MAX_WATCH_RESULT_COUNT)
      .map((result) => formatOutboxResult(result, state.directory)),
  };
  const rows = createRows(requests, state, MAX_WATCH_MESSAGE_BYTES - ENVELOPE_BYTES - countJsonBytes(queue));
  return { ...queue, rows, omittedCount: requests.length - rows.length };
};

/** @returns {"signedOut" | "loading" | "planExcluded" | "ready"} Whether `session` can serve a watch. */
export const getSessionStatus = (session) => {
  if (!session) return "signedOut";
  const { isLoaded, directory } = session.store.getState();
  if (!isLoaded) return "loading";
  return directory.office.watchEnabled ? "ready" : "planExcluded";
};

/** Returns everything that the watch draws. It changes only when the watch's screens would. */
export const createSnapshotContent = ({ session, wasAppOpened }) => {
  const status = session || wasAppOpened ? getSessionStatus(session) : "neverOpened";
  return {
    status,
    memberId: session?.memberId ?? null,
    queue: status === "ready" ? createQueue(session.store.getState(), session.getServerTime()) : null,
  };
};
