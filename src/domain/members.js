import { MINUTE_MS } from "../constants/durations";
import { formatClockTime, formatOfficeDay } from "../utils/time";

export const isOffDuty = ({ offDutyUntil }, now) => offDutyUntil !== null && now < Date.parse(offDutyUntil);

/** @returns {"available" | "busy" | "offDuty"} */
export const getAvailability = (member, now) => {
  if (isOffDuty(member, now)) return "offDuty";
  // A device without a connection does not receive the server's end of Busy.
  const hasBusyEnded = Boolean(member.busyUntil) && now >= Date.parse(member.busyUntil);
  return member.available || hasBusyEnded ? "available" : "busy";
};

/** The `changes` for `session.updateAvailability` that end Busy and Off duty. */
export const AVAILABLE_CHANGES = { available: true, busyUntil: null, offDutyUntil: null };

/** The `changes` that start Busy at `tapTime`. `minutes` is null when it has no end. */
export const createBusyChanges = (minutes, tapTime) => ({
  available: false,
  busyUntil: minutes === null ? null : new Date(tapTime + minutes * MINUTE_MS).toISOString(),
  offDutyUntil: null,
});

export const formatBusy = ({ busyUntil }) =>
  busyUntil ? `Busy until ${formatClockTime(busyUntil)}` : "Busy";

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
