import { REQUEST_ACTIONS } from "./requestActions";

/**
 * Returns the teammates who may take `action` ("ack" or "done") on `request` at the signed-in room's computer.
 * It is empty on any other device, for another room's request, and unless the room has `allowsAnswers`.
 */
export const getRoomAnswerers = (request, action, { directory, member }) => {
  if (request.roomId !== member.roomId || !directory.roomsById[member.roomId]?.allowsAnswers) return [];
  return directory.members.filter(
    (teammate) => teammate.active && REQUEST_ACTIONS[action].isAllowed(request, teammate),
  );
};
