import { isOffDuty } from "./members";
import { isRecipient, isTimed, wasPassedOnBy } from "./requestRules";

/** @typedef {"offDuty" | "signedOut" | "disconnected"} UnreachableReason */

export const UNREACHABLE_LABELS = {
  offDuty: "Off duty",
  signedOut: "Signed out",
  disconnected: "No device connected",
};

/** @returns {UnreachableReason | null} Null when a signal to `member` would alert them. */
export const getUnreachableReason = (member, now) => {
  if (isOffDuty(member, now)) return "offDuty";
  if (!member.active || !member.isSignedIn) return "signedOut";
  return member.isConnected ? null : "disconnected";
};

export const isReachable = (member, now) => getUnreachableReason(member, now) === null;

const isAwaited = (request, memberId) => memberId !== request.senderId && !wasPassedOnBy(request, memberId);

/** Returns the request's recipients, except its sender and the member who passed it on. */
export const getAwaitedMembers = (request, { membersById }) =>
  request.recipientIds
    .filter((memberId) => isAwaited(request, memberId))
    .map((memberId) => membersById[memberId])
    // An event can name a new member before the refetched directory lists them.
    .filter(Boolean);

/** Whether the server will, within seconds, route a Next available request to a reachable provider. */
const hasFurtherCandidate = (request, { members }, now) =>
  request.targetKind === "next" &&
  members
    .filter(({ id, isProvider }) => isProvider && isAwaited(request, id) && !isRecipient(request, id))
    .some((member) => isReachable(member, now));

/**
 * Returns why nobody will answer a Waiting request, or null when somebody can: "returned" when its only
 * recipient has returned it, that recipient's `UnreachableReason`, or "nobody" for any other number of
 * recipients. An unconfirmed or timed request has not been routed, so it gives null.
 * @returns {UnreachableReason | "returned" | "nobody" | null}
 */
export const getUnattendedReason = (request, directory, now) => {
  if (request.status !== "waiting" || request.isUnconfirmed || isTimed(request)) return null;
  const isOwnReminder = request.targetMemberId === request.senderId;
  if (isOwnReminder || hasFurtherCandidate(request, directory, now)) return null;
  const awaitedMembers = getAwaitedMembers(request, directory);
  if (awaitedMembers.length === 1) {
    const [member] = awaitedMembers;
    return member.id === request.releasedById ? "returned" : getUnreachableReason(member, now);
  }
  const canAnswer = (member) => member.id !== request.releasedById && isReachable(member, now);
  return awaitedMembers.some(canAnswer) ? null : "nobody";
};
