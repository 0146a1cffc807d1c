import { getWarningTime } from "../../domain/lateness";
import { getUnattendedReason } from "../../domain/reachability";
import { createUnansweredNotification, createUnattendedNotification } from "./notifications";

/** Returns the request's warning time. A return to the queue starts the same duration again. */
const getUnansweredTime = (request) => {
  const durationMs = getWarningTime(request) - Date.parse(request.createdAt);
  return Date.parse(request.releasedAt ?? request.createdAt) + durationMs;
};

/** Tells a sender once that nobody has answered. The request that became overdue last is named. */
export const planUnansweredAlert = ({ state, history, now, isQueueCurrent, sentRequests }) => {
  const wasAlerted = ({ clientId }) => history.unansweredIds.includes(clientId);
  const requests = sentRequests
    .filter((request) => now >= getUnansweredTime(request))
    .filter((request) => wasAlerted(request) || (isQueueCurrent && !request.isUnconfirmed))
    .sort((left, right) => getUnansweredTime(right) - getUnansweredTime(left));

  const isAudible = !requests.every(wasAlerted);
  return {
    notifications:
      requests.length > 0 ? [{ ...createUnansweredNotification(requests, state), isAudible }] : [],
    history: { unansweredIds: requests.map(({ clientId }) => clientId) },
    dueTimes: sentRequests.map(getUnansweredTime),
  };
};

/** The key changes with a return and with a new target, but not with a recipient's connection. */
const getRoutingKey = (request) => {
  const { clientId, releasedAt, targetMemberId, targetGroupId } = request.confirmedRequest ?? request;
  return [clientId, releasedAt, targetMemberId, targetGroupId].join();
};

/**
 * Tells a sender that nobody can answer a request, once for each `getRoutingKey`. In the foreground the plan
 * lists the request in `unattendedClientIds`, for a toast, instead of having a notification.
 */
export const planUnattendedAlert = ({ state, history, now, isQueueCurrent, isForeground, sentRequests }) => {
  const getPreviousReport = (request) => history.unattendedReports[getRoutingKey(request)];
  const unattendedRequests = sentRequests.filter((request) =>
    getUnattendedReason(request, state.directory, now),
  );
  const newRequests = unattendedRequests.filter((request) => isQueueCurrent && !getPreviousReport(request));

  const reports = {};
  for (const request of sentRequests.filter(getPreviousReport)) {
    reports[getRoutingKey(request)] = getPreviousReport(request);
  }
  for (const request of newRequests)
    reports[getRoutingKey(request)] = isForeground ? "toast" : "notification";

  const audibleRequests = isForeground ? [] : newRequests;
  const requests = [
    ...audibleRequests,
    ...unattendedRequests.filter((request) => getPreviousReport(request) === "notification"),
  ];
  const isAudible = audibleRequests.length > 0;
  return {
    notifications:
      requests.length > 0 ? [{ ...createUnattendedNotification(requests, state, now), isAudible }] : [],
    history: { unattendedReports: reports },
    dueTimes: [],
    unattendedClientIds: isForeground ? newRequests.map(({ clientId }) => clientId) : [],
  };
};
