import { getAvailability } from "../../domain/members";
import { omitPrefsEntries } from "../../domain/pendingActions";
import { getWaitingRequests } from "../../domain/requestRules";
import { clampTimes } from "./alertHistory";

/** Whether the request reached its recipients by its send, and not by a timer, a return or a reassignment. */
const wasRoutedOnSend = ({ sentAt, createdAt, releasedAt, reassignedAt }) =>
  sentAt === createdAt && !releasedAt && !reassignedAt;

/** Selects the input of the individual planners from the input of `planAlerts`. */
export const createPlanningContext = ({ state, history, now, deviceKind, isForeground, canWatchNotify }) => {
  const { member, outboxEntries, outboxResults, isOutboxPending, connectionStatus } = state;
  const availability = getAvailability(member, now);
  const requests = availability === "offDuty" ? [] : state.openRequests;

  const wasTappedHere = ({ source }) => (deviceKind === "watch" ? source === "watch" : source !== "watch");
  // A send has the same `clientId` as its request.
  const localClientIds = new Set(
    [...outboxEntries, ...outboxResults].filter(wasTappedHere).map(({ clientId }) => clientId),
  );
  const wasSentHere = (request) => localClientIds.has(request.clientId) && wasRoutedOnSend(request);
  // The phone also reports the watch's Pending actions while the watch cannot.
  const isReportedHere = (entry) => wasTappedHere(entry) || (deviceKind !== "watch" && !canWatchNotify);

  return {
    state,
    history: clampTimes(history, now),
    now,
    deviceKind,
    isForeground,
    isBusy: availability === "busy",
    // Offline, a request that is cached as Waiting may have been answered long ago.
    isQueueCurrent: connectionStatus === "online" || connectionStatus === "polling",
    waitingRequests: getWaitingRequests(requests, member.id).filter((request) => !wasSentHere(request)),
    assignedRequests: requests.filter(({ assigneeId }) => assigneeId === member.id),
    sentRequests: requests.filter(({ senderId, status }) => senderId === member.id && status === "waiting"),
    pendingEntries: isOutboxPending ? omitPrefsEntries(outboxEntries).filter(isReportedHere) : [],
  };
};
