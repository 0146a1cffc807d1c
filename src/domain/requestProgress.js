import { MINUTE_MS } from "../constants/durations";
import { formatOrdinal } from "../utils/text";
import { formatClockTime } from "../utils/time";
import { formatBusy, getAvailability } from "./members";
import { getMemberName, getNameForViewer } from "./requestLabels";
import { getWaitingRequests, isExpired } from "./requestRules";

// Each function words one fact about a request, and returns null when that fact does not hold.

const ON_THE_WAY_DURATION_MS = 2 * MINUTE_MS;

const UNCONFIRMED_LABELS = { done: "Finishing…", cancelled: "Cancelling…" };

export const FALLBACK_LABELS = {
  no_candidate: "Shown to all providers",
  deactivation: "Shown to all providers after a deactivation",
  empty_group: "Shown to all providers because the group is empty",
};

/** Names the action that the server has not accepted yet. */
export const formatUnconfirmedAction = ({ isUnconfirmed, status }) =>
  isUnconfirmed ? (UNCONFIRMED_LABELS[status] ?? "Sending…") : null;

/** Returns, for example, "since 8:17 AM" once the assignee has had the time to arrive. */
export const formatSince = ({ status, isUnconfirmed, acknowledgedAt }, now) => {
  if (status !== "acknowledged" || isUnconfirmed) return null;
  const isOnTheWay = now - Date.parse(acknowledgedAt) < ON_THE_WAY_DURATION_MS;
  return isOnTheWay ? null : `since ${formatClockTime(acknowledgedAt)}`;
};

/** Returns, for example, "Dr. Haddad is on the way", and later "Dr. Haddad since 8:17 AM". */
export const formatAssignee = (request, directory, viewerId, now) => {
  if (request.status !== "acknowledged" || request.isUnconfirmed) return null;
  const sinceText = formatSince(request, now);
  if (request.assigneeId === viewerId) return sinceText ? `Yours ${sinceText}` : "You’re on the way";
  return `${getMemberName(request.assigneeId, directory)} ${sinceText ?? "is on the way"}`;
};

/** Names who last passed a Waiting request on, changed its room or returned it. */
export const formatLastHandover = (request, directory, viewerId) => {
  const { status, isUnconfirmed, releasedById, releasedAt, reassignedById, reassignedAt } = request;
  if (status !== "waiting" || isUnconfirmed) return null;
  const isReleaseLast = releasedById && (!reassignedAt || Date.parse(releasedAt) >= Date.parse(reassignedAt));
  if (isReleaseLast) return `Returned by ${getNameForViewer(releasedById, directory, viewerId)}`;

  const name = getNameForViewer(reassignedById, directory, viewerId);
  if (request.reassignReason === "handover") return `Passed on by ${name}`;
  return request.reassignReason === "room_change" ? `Room changed by ${name}` : null;
};

export const formatFallback = ({ status, fallbackReason }) => {
  if (status !== "waiting" || !fallbackReason) return null;
  return FALLBACK_LABELS[fallbackReason] ?? FALLBACK_LABELS.no_candidate;
};

const getAwaitedPerson = ({ status, targetMemberId, recipientIds }, directory) =>
  status === "waiting" && recipientIds.includes(targetMemberId)
    ? directory.membersById[targetMemberId]
    : null;

/** Returns "Busy", or for example "Busy until 8:35 AM", for a Waiting request to one person. */
export const formatTargetBusy = (request, directory, now) => {
  const person = getAwaitedPerson(request, directory);
  return person && getAvailability(person, now) === "busy" ? formatBusy(person) : null;
};

/** Returns, for example, "2nd in line" for a Waiting request to one person, unless it is their first. */
export const formatQueuePosition = (request, { openRequests, directory }) => {
  const person = getAwaitedPerson(request, directory);
  if (!person) return null;
  const waitingRequests = getWaitingRequests(openRequests, person.id);
  const index = waitingRequests.findIndex(({ clientId }) => clientId === request.clientId);
  return index > 0 ? `${formatOrdinal(index + 1)} in line` : null;
};

/** Says how and when the request ended. */
export const formatEnd = (request, directory, viewerId) => {
  if (request.isUnconfirmed) return null;
  if (request.status === "done") return `Finished at ${formatClockTime(request.doneAt)}`;
  if (request.status !== "cancelled") return null;
  const time = formatClockTime(request.cancelledAt);
  if (isExpired(request)) return `Nobody finished it by ${time}`;
  return `Cancelled by ${getNameForViewer(request.cancelledById, directory, viewerId)} at ${time}`;
};
