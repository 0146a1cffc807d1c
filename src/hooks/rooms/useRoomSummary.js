import memoizeOne from "memoize-one";
import { EMPTY_ROOM_SUMMARY, summarizeRooms } from "../../domain/roomSummaries";
import { useSessionState } from "../useSession";

// Shared by all tiles, so that an event costs one pass over the requests instead of one for each tile.
const getSummariesByRoomId = memoizeOne(summarizeRooms);

/** @returns {import("../../domain/roomSummaries").RoomSummary} */
export const useRoomSummary = (roomId) =>
  useSessionState(({ openRequests, requests, connectionStatus }) => {
    const summary = getSummariesByRoomId(openRequests, requests)[roomId] ?? EMPTY_ROOM_SUMMARY;
    // The stored cache omits other members' ended requests, so `lastDoneTime` needs a fetch.
    const isSynced = connectionStatus === "online" || connectionStatus === "polling";
    return isSynced ? summary : { ...summary, lastDoneTime: null };
  });
