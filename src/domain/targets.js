import { getActiveGroupMembers, isOffDuty } from "./members";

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

export const isSameTarget = (left, right) =>
  left.targetKind === right.targetKind &&
  left.targetMemberId === right.targetMemberId &&
  left.targetGroupId === right.targetGroupId;

export const getTargetName = ({ targetKind, targetMemberId, targetGroupId }, directory) => {
  if (targetKind === "person") return directory.membersById[targetMemberId]?.displayName ?? "A teammate";
  if (targetKind === "group") return directory.groupsById[targetGroupId]?.name ?? "A group";
  return "Next available";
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

/**
 * False when the target is gone or everyone in it is off duty, so that nobody would be alerted.
 * The member `excludedMemberId` does not count.
 */
export const isTargetReachable = (target, directory, now, { excludedMemberId } = {}) =>
  getTargetMembers(target, directory).some(
    (member) => member.id !== excludedMemberId && !isOffDuty(member, now),
  );
