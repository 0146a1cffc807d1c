import { MINUTE_MS, SECOND_MS } from "../../constants/durations";
import {
  createPendingNotification,
  createUnansweredNotification,
  createUnreportedNotification,
} from "./notifications";

const UNANSWERED_TIMEOUT_MS = 5 * MINUTE_MS;
const PENDING_TIMEOUT_MS = 30 * SECOND_MS;

/** One notification for all of `items`, which sounds when it gains one that is not in `notifiedIds`. */
const planNotice = ({ items, notifiedIds, createNotification, state }) => {
  const isAudible = items.some(({ clientId }) => !notifiedIds.includes(clientId));
  return {
    notifications: items.length > 0 ? [{ ...createNotification(items, state), isAudible }] : [],
    notifiedIds: items.map(({ clientId }) => clientId),
  };
};

const getUnansweredTime = ({ releasedAt, createdAt }) =>
  Date.parse(releasedAt ?? createdAt) + UNANSWERED_TIMEOUT_MS;

/** Tells a sender that nobody has answered. The request that became overdue last is named. */
export const planUnansweredNotice = ({ state, history, now, isQueueCurrent, sentRequests }) => {
  const notifiedIds = history.unansweredIds;
  const items = sentRequests
    .filter((request) => now >= getUnansweredTime(request))
    .filter(({ clientId }) => isQueueCurrent || notifiedIds.includes(clientId))
    .sort((left, right) => getUnansweredTime(right) - getUnansweredTime(left));
  return {
    ...planNotice({ items, notifiedIds, createNotification: createUnansweredNotification, state }),
    dueTimes: sentRequests.map(getUnansweredTime),
  };
};

const getPendingTimeoutTime = ({ queuedAt }) => queuedAt + PENDING_TIMEOUT_MS;

/** Tells the member that an action made on this device has not reached the server. */
export const planPendingNotice = ({ state, history, now, pendingEntries }) => {
  const items = pendingEntries.filter((entry) => now >= getPendingTimeoutTime(entry));
  const notifiedIds = history.pendingIds;
  return {
    ...planNotice({ items, notifiedIds, createNotification: createPendingNotification, state }),
    dueTimes: pendingEntries.map(getPendingTimeoutTime),
  };
};

/** Tells of actions that were rejected after the member left the app. It stays until the app has shown them. */
export const planRejectionNotice = ({ state, history, isForeground }) => {
  const notifiedIds = history.rejectedIds;
  const items = state.outboxResults
    .filter(({ source, isReported }) => source === "app" && !isReported)
    .filter(({ clientId }) => !isForeground || notifiedIds.includes(clientId));
  return {
    ...planNotice({ items, notifiedIds, createNotification: createUnreportedNotification, state }),
    dueTimes: [],
  };
};
