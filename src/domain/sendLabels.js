import { MINUTE_MS } from "../constants/durations";
import { formatCount } from "../utils/text";
import { formatClockTime } from "../utils/time";
import { countFreeProviders } from "./memberStatus";
import { isReachable } from "./reachability";
import { formatRequestTitle, getMemberName } from "./requestLabels";
import { isTimed } from "./requestRules";
import { NEXT_AVAILABLE_TARGET, getTargetMembers, getTargetName, getTargetWarning } from "./targets";

/** Returns the target's name as it reads within a sentence. */
export const formatInlineTarget = (target, directory) =>
  target.targetKind === "next" ? "next available" : getTargetName(target, directory);

/** Returns null for a signal that alerts at once. */
export const formatAlertDelay = ({ alertDelayMinutes }) =>
  alertDelayMinutes > 0 ? `Alerts after ${alertDelayMinutes} min` : null;

/** Returns when `signal` alerts if it is sent at `sendTime`, or null if it alerts at once. */
export const formatAlertTime = ({ alertDelayMinutes }, sendTime) =>
  alertDelayMinutes > 0 ? `Alerts at ${formatClockTime(sendTime + alertDelayMinutes * MINUTE_MS)}` : null;

/** Describes who would get a signal that the signed-in member sends to Next available. */
export const describeNextAvailable = (state, now) => {
  const { directory, member } = state;
  const providers = getTargetMembers(NEXT_AVAILABLE_TARGET, directory);
  if (providers.length === 0) return "Your office has no providers yet";
  if (providers.every(({ id }) => id === member.id)) return "You’re the only provider";

  const warning = getTargetWarning(NEXT_AVAILABLE_TARGET, directory, now, member.id);
  if (warning) return warning;

  const freeCount = countFreeProviders(state, now);
  if (freeCount === 0) return "Nobody is free, so all providers will see it";
  return `${formatCount(freeCount, "provider is", "providers are")} free now`;
};

/** Counts the people of a group, other than the signed-in member, whom a signal would alert. */
export const describeGroup = (target, { directory, member }, now) => {
  const groupMembers = getTargetMembers(target, directory);
  if (groupMembers.length === 0) return "Nobody in this group";

  const reachableCount = groupMembers.filter(
    (other) => other.id !== member.id && isReachable(other, now),
  ).length;
  return `${reachableCount === 0 ? "Nobody" : formatCount(reachableCount, "person", "people")} can be reached`;
};

/** Returns the message of the question before a signal is sent a second time. */
export const describeDuplicate = (request, { directory, member }) => {
  const senderName = request.senderId === member.id ? "You" : getMemberName(request.senderId, directory);
  const subject = `${formatRequestTitle(request, directory)} to ${formatInlineTarget(request, directory)}`;
  const outcome = isTimed(request)
    ? `it alerts at ${formatClockTime(request.createdAt)}`
    : "nobody has answered yet";
  return `${senderName} already sent ${subject}, and ${outcome}.`;
};
