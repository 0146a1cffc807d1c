import { getActiveGroupMembers } from "./members";
import { UNREACHABLE_LABELS, getUnreachableReason, isReachable } from "./reachability";

/**
 * @typedef {object} Target
 * @property {"person" | "group" | "next"} targetKind
 * @property {string | null} targetMemberId
 * @property {string | null} targetGroupId
 */

export const NEXT_AVAILABLE_TARGET = { targetKind: "next", targetMemberId: null, targetGroupId: null };

export const createPersonTarget = (memberId) => ({
  targetKind: "person",
  targetMemberId: memberId,
  targetGroupId: null,
});

export const createGroupTarget = (groupId) => ({
  targetKind: "group",
  targetMemberId: null,
  targetGroupId: groupId,
});

/** Picks the target's fields from a request or a recent send. */
export const getTarget = ({ targetKind, targetMemberId, targetGroupId }) => ({
  targetKind,
  targetMemberId,
  targetGroupId,
});

/** Returns null for a signal without a default target. */
export const getDefaultTarget = (signal) =>
  signal.defaultTargetKind && {
    targetKind: signal.defaultTargetKind,
    targetMemberId: signal.defaultTargetMemberId,
    targetGroupId: signal.defaultTargetGroupId,
  };

/** Returns the id of the member or the group, or "next" for Next available. */
export const getTargetId = ({ targetKind, targetMemberId, targetGroupId }) =>
  targetMemberId ?? targetGroupId ?? targetKind;

export const isSameTarget = (left, right) => getTargetId(left) === getTargetId(right);

export const getTargetName = ({ targetKind, targetMemberId, targetGroupId }, directory) => {
  if (targetKind === "person") return directory.membersById[targetMemberId]?.displayName ?? "A teammate";
  if (targetKind === "group") return directory.groupsById[targetGroupId]?.name ?? "A group";
  return "Next available";
};

/**
 * Returns the fields and the `name` of the `Target` that `request` is with now: its assignee, its candidate, all
 * providers while they replace its person or group, or else its own target.
 */
export const getCurrentTarget = (request, directory) => {
  const memberId = request.assigneeId ?? request.candidateId;
  if (!memberId && request.fallbackReason && request.targetKind !== "next") {
    return { ...createGroupTarget(null), name: "All providers" };
  }
  const target = memberId ? createPersonTarget(memberId) : getTarget(request);
  return { ...target, name: getTargetName(target, directory) };
};

/** Returns the active members that a signal to the target could be routed to. */
export const getTargetMembers = ({ targetKind, targetMemberId, targetGroupId }, directory) => {
  if (targetKind === "person") {
    return directory.members.filter(({ id, active }) => active && id === targetMemberId);
  }
  if (targetKind === "group") {
    const group = directory.groupsById[targetGroupId];
    return group && !group.archived ? getActiveGroupMembers(group, directory) : [];
  }
  return directory.members.filter(({ active, isProvider }) => active && isProvider);
};

/** Returns the default target of `signal` if that is a person or a group with a member, or else `otherTarget`. */
export const getSignalTarget = (signal, otherTarget, directory) => {
  const defaultTarget = getDefaultTarget(signal);
  if (!defaultTarget || defaultTarget.targetKind === "next") return otherTarget;
  return getTargetMembers(defaultTarget, directory).length > 0 ? defaultTarget : otherTarget;
};

/**
 * Returns why a signal from the member `senderId` to `target` would alert nobody, or null if it would alert
 * somebody. The sender does not count as a member of a group or of Next available.
 */
export const getTargetWarning = (target, directory, now, senderId) => {
  const members = getTargetMembers(target, directory);
  if (target.targetKind === "person" && members.length === 1) {
    return UNREACHABLE_LABELS[getUnreachableReason(members[0], now)] ?? null;
  }
  const hasReachableMember = members.some((member) => member.id !== senderId && isReachable(member, now));
  return hasReachableMember ? null : "Nobody can be reached";
};
