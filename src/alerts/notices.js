import { MINUTE_MS, SECOND_MS } from "../constants/durations";
import { createPendingNotification, createUnansweredNotification } from "./notifications";

const UNANSWERED_TIMEOUT_MS = 5 * MINUTE_MS;
const PENDING_TIMEOUT_MS = 30 * SECOND_MS;

/** One notification for all of `overdueItems`, which sounds when it gains one that is not in `notifiedIds`. */
const planNotice = ({ overdueItems, notifiedIds, createNotification, state }) => {
  const isAudible = overdueItems.some(({ clientId }) => !notifiedIds.includes(clientId));
  return {
    notifications: overdueItems.length > 0 ? [{ ...createNotification(overdueItems, state), isAudible }] : [],
    notifiedIds: overdueItems.map(({ clientId }) => clientId),
  };
};

const getUnansweredTime = ({ releasedAt, createdAt }) =>
  Date.parse(releasedAt ?? createdAt) + UNANSWERED_TIMEOUT_MS;

/** Tells a sender that nobody has answered. The request that became overdue last is named. */
export const planUnansweredNotice = ({ state, history, now, isQueueCurrent, sentRequests }) => {
  const notifiedIds = history.unansweredIds;
  const overdueItems = sentRequests
    .filter((request) => now >= getUnansweredTime(request))
    .filter(({ clientId }) => isQueueCurrent || notifiedIds.includes(clientId))
    .sort((left, right) => getUnansweredTime(right) - getUnansweredTime(left));
  return {
    ...planNotice({ overdueItems, notifiedIds, createNotification: createUnansweredNotification, state }),
    dueTimes: sentRequests.map(getUnansweredTime),
  };
};

const getPendingTimeoutTime = ({ queuedAt }) => queuedAt + PENDING_TIMEOUT_MS;

/** Tells the member that an action made on this device has not reached the server. */
export const planPendingNotice = ({ state, history, now, ownEntries }) => {
  const overdueItems = ownEntries.filter((entry) => now >= getPendingTimeoutTime(entry));
  const notifiedIds = history.pendingIds;
  return {
    ...planNotice({ overdueItems, notifiedIds, createNotification: createPendingNotification, state }),
    dueTimes: ownEntries.map(getPendingTimeoutTime),
  };
};
