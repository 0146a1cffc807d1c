import { formatOfficeDay } from "../utils/time";

export const isOffDuty = ({ offDutyUntil }, now) => offDutyUntil !== null && now < Date.parse(offDutyUntil);

/** @returns {"available" | "busy" | "offDuty"} */
export const getAvailability = (member, now) => {
  if (isOffDuty(member, now)) return "offDuty";
  return member.available ? "available" : "busy";
};

export const formatOffDutyTitle = (member, timeZone, now) =>
  isOffDuty(member, now)
    ? `Off duty until ${formatOfficeDay(member.offDutyUntil, timeZone)}`
    : "Off duty until…";

export const formatRole = ({ role, isProvider, roomId }) => {
  if (roomId) return "Room computer";
  if (role === "admin") return isProvider ? "Admin and provider" : "Admin";
  return role === "provider" ? "Provider" : "Staff";
};

/** A room's computer sends signals but is not offered as a target. */
export const getTargetableMembers = ({ members }) =>
  members.filter(({ active, roomId }) => active && !roomId);

export const getActiveGroupMembers = (group, { membersById }) =>
  group.memberIds.map((memberId) => membersById[memberId]).filter((member) => member?.active);
