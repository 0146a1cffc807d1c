import { formatClockTime } from "../utils/time";
import { formatBusy, getAvailability, isOffDuty } from "./members";
import { UNREACHABLE_LABELS, getUnreachableReason, isReachable } from "./reachability";
import { getWaitingRequests } from "./requestRules";
import { NEXT_AVAILABLE_TARGET, getTargetMembers } from "./targets";

export const getOnDutyProviders = (directory, now) =>
  getTargetMembers(NEXT_AVAILABLE_TARGET, directory).filter((provider) => !isOffDuty(provider, now));

/** A request that is still Acknowledged takes precedence over a later one that is Done. */
const findLastAcknowledgedRequest = (provider, requests) => {
  const ownRequests = requests
    .filter(({ assigneeId, acknowledgedAt }) => assigneeId === provider.id && acknowledgedAt)
    .sort((left, right) => Date.parse(right.acknowledgedAt) - Date.parse(left.acknowledgedAt));
  return ownRequests.find(({ status }) => status === "acknowledged") ?? ownRequests[0];
};

/** Returns null for a provider who is reachable and Available. */
const formatStatus = (provider, now) => {
  const unreachableReason = getUnreachableReason(provider, now);
  if (unreachableReason) return UNREACHABLE_LABELS[unreachableReason];
  return getAvailability(provider, now) === "busy" ? formatBusy(provider) : null;
};

const formatLine = (provider, { confirmedRequests, directory }, now) => {
  const statusText = formatStatus(provider, now);
  const request = findLastAcknowledgedRequest(provider, confirmedRequests);
  const roomName = directory.roomsById[request?.roomId]?.shortName;
  if (!roomName) return statusText ?? "Available";
  if (request.status !== "acknowledged") return `${statusText ?? "Available"} · Last in ${roomName}`;
  return statusText
    ? `${roomName} · ${statusText}`
    : `${roomName} since ${formatClockTime(request.acknowledgedAt)}`;
};

/** Returns where `provider` last acknowledged, their status, and how many requests wait for them. */
export const getProviderLine = (provider, state, now) => ({
  text: formatLine(provider, state, now),
  isReachable: isReachable(provider, now),
  waitingCount: getWaitingRequests(state.confirmedRequests, provider.id).length,
});
