import { getAwaitedMembers, getUnattendedReason } from "./reachability";

const MEMBER_REASON_TEXTS = {
  offDuty: "is off duty",
  signedOut: "is signed out",
  disconnected: "has no device connected",
  returned: "returned your signal",
};

/** Returns the title of the sender's alert for a request that nobody can answer, or null if somebody can. */
export const formatUnattendedTitle = (request, directory, now) => {
  const reason = getUnattendedReason(request, directory, now);
  if (reason === null) return null;
  if (reason === "nobody") return "Nobody can be reached";
  const [member] = getAwaitedMembers(request, directory);
  return `${member.displayName} ${MEMBER_REASON_TEXTS[reason]}`;
};
