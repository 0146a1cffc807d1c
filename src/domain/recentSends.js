import { getTarget, getTargetName, isSameTarget, isTargetReachable } from "./targets";

const RECENT_SEND_COUNT = 5;

/**
 * Returns the member's most recent signal and room pairs, newest first, each with its last target.
 * `sendHistory` covers earlier days; `requests` adds today's sends and the Pending ones.
 */
export const getRecentSends = ({ sendHistory, requests, directory, member }, now) => {
  const sends = [...sendHistory, ...requests.filter(({ senderId }) => senderId === member.id)];
  sends.sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));

  const recentSends = new Map();
  for (const send of sends) {
    const key = `${send.signalTypeId}/${send.roomId}`;
    const signal = directory.signalsById[send.signalTypeId];
    const room = directory.roomsById[send.roomId];
    if (recentSends.has(key) || !signal || !room || signal.archived || room.archived) continue;
    recentSends.set(key, {
      key,
      signal,
      room,
      draft: { signalTypeId: signal.id, roomId: room.id, note: null, ...getTarget(send) },
      targetName: getTargetName(send, directory),
      isTargetReachable: isTargetReachable(send, directory, now),
    });
    if (recentSends.size === RECENT_SEND_COUNT) break;
  }
  return [...recentSends.values()];
};

/** Returns a Waiting request with the same signal, room and target as `draft`, if there is one. */
export const findDuplicateRequest = (requests, draft) =>
  requests.find(
    (request) =>
      request.status === "waiting" &&
      request.signalTypeId === draft.signalTypeId &&
      request.roomId === draft.roomId &&
      isSameTarget(request, draft),
  );
