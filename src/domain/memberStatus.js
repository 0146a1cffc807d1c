import { AVAILABILITY_STYLES } from "../constants/availability";
import { formatBusy, getAvailability } from "./members";
import { UNREACHABLE_LABELS, getUnreachableReason, isReachable } from "./reachability";
import { formatSince } from "./requestProgress";
import { sortInQueueOrder } from "./requestRules";

const UNREACHABLE_STYLE = { intent: "warning", icon: "warning", labelColor: "warning" };

/** Returns the member's first Acknowledged request in queue order. */
const findAcknowledgedRequest = (member, requests) =>
  sortInQueueOrder(
    requests.filter(({ status, assigneeId }) => status === "acknowledged" && assigneeId === member.id),
  )[0];

/** Returns the props of `MemberStatus` for a person who can be chosen. */
export const getMemberStatus = (member, { confirmedRequests, directory }, now) => {
  const unreachableReason = getUnreachableReason(member, now);
  if (unreachableReason) {
    return { label: UNREACHABLE_LABELS[unreachableReason], ...UNREACHABLE_STYLE };
  }
  if (getAvailability(member, now) === "busy")
    return { ...AVAILABILITY_STYLES.busy, label: formatBusy(member) };

  const request = findAcknowledgedRequest(member, confirmedRequests);
  const room = directory.roomsById[request?.roomId];
  if (!room) return AVAILABILITY_STYLES.available;
  const sinceText = formatSince(request, now);
  const spokenLabel = sinceText ? `${room.name} ${sinceText}` : `On the way to ${room.name}`;
  return { label: room.name, intent: "info", icon: "walk", spokenLabel };
};

/** Counts the reachable providers who qualify for an offer of the signed-in member's Next available signal. */
export const countFreeProviders = ({ confirmedRequests, directory, member: sender }, now) => {
  const acknowledgedRequests = confirmedRequests.filter(({ status }) => status === "acknowledged");
  const assigneeIds = new Set(acknowledgedRequests.map(({ assigneeId }) => assigneeId));
  return directory.members.filter(
    (member) =>
      member.isProvider &&
      member.id !== sender.id &&
      isReachable(member, now) &&
      getAvailability(member, now) === "available" &&
      !assigneeIds.has(member.id),
  ).length;
};
