import { AVAILABILITY_STYLES } from "../constants/availability";
import { getAvailability } from "./members";

const findAcknowledgedRequest = (member, openRequests) =>
  openRequests.find(({ status, assigneeId }) => status === "acknowledged" && assigneeId === member.id);

/** Returns the `label` and the `intent` that Send shows beside a person. */
export const getMemberStatus = (member, { openRequests, directory }, now) => {
  const availability = getAvailability(member, now);
  if (availability === "offDuty") return AVAILABILITY_STYLES.offDuty;
  if (!member.isSignedIn) return { label: "Signed out", intent: "neutral" };
  const room = directory.roomsById[findAcknowledgedRequest(member, openRequests)?.roomId];
  if (room)
    return { label: room.name, intent: "info", icon: "walk", spokenLabel: `On the way to ${room.name}` };
  return AVAILABILITY_STYLES[availability];
};

/** Counts the providers that the server could offer the signed-in member's Next available signal to. */
export const countFreeProviders = ({ openRequests, directory, member: sender }, now) =>
  directory.members.filter(
    (member) =>
      member.active &&
      member.isProvider &&
      member.isSignedIn &&
      member.id !== sender.id &&
      getAvailability(member, now) === "available" &&
      !findAcknowledgedRequest(member, openRequests),
  ).length;
