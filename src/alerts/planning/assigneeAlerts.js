import { HOUR_MS } from "../../constants/durations";
import { createRequestNotification, createUnfinishedNotification } from "./notifications";

// The limit has the same reason as `MAX_WAITING_NOTIFICATION_COUNT`.
const MAX_ASSIGNED_NOTIFICATION_COUNT = 4;
const UNFINISHED_TIMEOUT_MS = HOUR_MS;

const getUnfinishedTime = ({ status, acknowledgedAt }) =>
  status === "acknowledged" ? Date.parse(acknowledgedAt) + UNFINISHED_TIMEOUT_MS : Infinity;

/**
 * Plans a silent notification for each request that the member has answered and that is still open. After
 * `UNFINISHED_TIMEOUT_MS` it sounds once, because an assignee gets no offers of Next available.
 */
export const planAssigneeAlerts = (context) => {
  const { history, now, isQueueCurrent, assignedRequests } = context;
  const requests = assignedRequests.slice(0, MAX_ASSIGNED_NOTIFICATION_COUNT);
  const wasAlerted = ({ clientId }) => history.unfinishedIds.includes(clientId);
  const unfinishedRequests = requests.filter(
    (request) => now >= getUnfinishedTime(request) && (isQueueCurrent || wasAlerted(request)),
  );

  return {
    notifications: requests.map((request) =>
      unfinishedRequests.includes(request)
        ? { ...createUnfinishedNotification(request, context), isAudible: !wasAlerted(request) }
        : { ...createRequestNotification(request, context), isAudible: false },
    ),
    history: { unfinishedIds: unfinishedRequests.map(({ clientId }) => clientId) },
    dueTimes: requests.map(getUnfinishedTime),
  };
};
