import { HOUR_MS } from "../constants/durations";
import { formatCount } from "../utils/text";

const HOURS_PER_DAY = 24;

export const isInviteExpired = ({ expiresAt }, now) => Date.parse(expiresAt) <= now;

export const formatInviteStatus = (invite, now) => {
  if (isInviteExpired(invite, now)) return "Link expired";
  if (!invite.emailSent) return "Email not sent";
  const hourCount = Math.ceil((Date.parse(invite.expiresAt) - now) / HOUR_MS);
  const dayCount = Math.round(hourCount / HOURS_PER_DAY);
  return `Link expires in ${hourCount < HOURS_PER_DAY ? formatCount(hourCount, "hour") : formatCount(dayCount, "day")}`;
};
