import { getTarget, getTargetName, getTargetWarning, isSameTarget } from "./targets";

const RECENT_SEND_COUNT = 5;

const isSelectable = (item) => item !== undefined && !item.archived;

/** Returns a `Map` from each signal and room pair's key to its latest send, newest first. */
const getLatestSends = ({ sendHistory, requests, directory, member }) => {
  const sends = [...sendHistory, ...requests.filter(({ senderId }) => senderId === member.id)]
    .filter(({ signalTypeId }) => isSelectable(directory.signalsById[signalTypeId]))
    .filter(({ roomId }) => isSelectable(directory.roomsById[roomId]))
    .sort((left, right) => getSendTime(right) - getSendTime(left));

  const sendsByKey = new Map();
  for (const send of sends) {
    const key = `${send.signalTypeId}/${send.roomId}`;
    if (!sendsByKey.has(key)) sendsByKey.set(key, send);
  }
  return sendsByKey;
};

/** The `createdAt` of a timed request is later than its tap. A `sendHistory` that version 1.0.0 cached has no `sentAt`. */
const getSendTime = ({ sentAt, createdAt }) => Date.parse(sentAt ?? createdAt);

/**
 * Returns the member's most recent signal and room pairs, newest first, each with its last target.
 * `state.sendHistory` covers earlier days, and `state.requests` adds today's sends and the Pending ones.
 * The pairs with `pinnedKeys` come first, in that order, however old they are.
 */
export const getRecentSends = (state, now, pinnedKeys = []) => {
  const { directory, member } = state;
  const sendsByKey = getLatestSends(state);
  const keys = new Set([...pinnedKeys.filter((key) => sendsByKey.has(key)), ...sendsByKey.keys()]);

  return [...keys].slice(0, RECENT_SEND_COUNT).map((key) => {
    const send = sendsByKey.get(key);
    const targetWarning = getTargetWarning(send, directory, now, member.id);
    return {
      key,
      signal: directory.signalsById[send.signalTypeId],
      room: directory.roomsById[send.roomId],
      draft: { signalTypeId: send.signalTypeId, roomId: send.roomId, note: null, ...getTarget(send) },
      targetName: getTargetName(send, directory),
      targetWarning,
    };
  });
};

const isPersonInGroup = ({ targetMemberId }, { targetGroupId }, { groupsById }) =>
  groupsById[targetGroupId]?.memberIds.includes(targetMemberId) ?? false;

const doTargetsOverlap = (left, right, directory) =>
  isSameTarget(left, right) ||
  isPersonInGroup(left, right, directory) ||
  isPersonInGroup(right, left, directory);

/**
 * Returns a Waiting request with the signal and room of `draft`, if its target is the same, or if one target is
 * a person and the other a group of that person.
 */
export const findDuplicateRequest = (requests, draft, directory) =>
  requests.find(
    (request) =>
      request.status === "waiting" &&
      request.signalTypeId === draft.signalTypeId &&
      request.roomId === draft.roomId &&
      doTargetsOverlap(request, draft, directory),
  );
