import { describeUnattended } from "./delivery";
import { isTimed } from "./requestRules";
import { getCurrentTarget } from "./targets";

/**
 * @typedef {object} RoomSummary
 * @property {object | null} request The open request that the room's tile shows.
 * @property {number} openCount
 * @property {number | null} lastDoneTime In epoch milliseconds.
 */

/** @type {RoomSummary} */
export const EMPTY_ROOM_SUMMARY = { request: null, openCount: 0, lastDoneTime: null };

/** A tile shows the request with the lowest rank. The last rank is an unconfirmed Done or cancellation. */
const getRank = (request) => {
  if (isTimed(request)) return 2;
  return { waiting: 0, acknowledged: 1 }[request.status] ?? 3;
};

/**
 * @param {object[]} openRequests In queue order.
 * @returns {Record<string, RoomSummary>} By room id; a room without requests has no entry.
 */
export const summarizeRooms = (openRequests, requests) => {
  const summariesByRoomId = {};
  const getSummary = ({ roomId }) => {
    summariesByRoomId[roomId] ??= { ...EMPTY_ROOM_SUMMARY };
    return summariesByRoomId[roomId];
  };

  for (const request of openRequests) {
    const summary = getSummary(request);
    summary.openCount += 1;
    if (!summary.request || getRank(request) < getRank(summary.request)) summary.request = request;
  }
  for (const request of requests) {
    if (request.status !== "done") continue;
    const summary = getSummary(request);
    summary.lastDoneTime = Math.max(summary.lastDoneTime ?? 0, Date.parse(request.doneAt));
  }
  return summariesByRoomId;
};

const createStatus = (statusLabel, statusIcon, intent) => ({ statusLabel, statusIcon, intent });

const getTileStatus = (request, directory, now) => {
  if (request.isPending) return createStatus("Pending", "cloud-offline-outline", "neutral");
  if (request.isUnconfirmed) return createStatus("Sending", "ellipsis-horizontal", "neutral");
  if (request.status === "acknowledged") return createStatus("Acknowledged", "walk", "info");
  const unattended = describeUnattended(request, directory, now);
  if (unattended) return createStatus(unattended.text, unattended.icon, "warning");
  return createStatus(isTimed(request) ? "Timer running" : "Waiting", "hourglass-outline", "neutral");
};

/** Returns the status of a tile's request, with the fields and the `name` of the `Target` that it is with now. */
export const describeTileRequest = (request, directory, now) => {
  const { name, ...target } = getCurrentTarget(request, directory);
  return {
    ...target,
    ...getTileStatus(request, directory, now),
    name: request.isPending ? `Pending · ${name}` : name,
  };
};
