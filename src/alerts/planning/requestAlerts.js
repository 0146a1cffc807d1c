import { MINUTE_MS } from "../../constants/durations";
import { MAX_URGENCY } from "../../constants/signals";
import { createOverflowNotification, createRequestNotification } from "./notifications";

// Android drops an app's notifications beyond about 50, and some phones beyond 24.
const MAX_WAITING_NOTIFICATION_COUNT = 8;
const URGENT_REPEAT_INTERVAL_MS = MINUTE_MS;
const MAX_URGENT_REPEAT_COUNT = 10;

const getRepeatTime = (request, { repeatCount, soundedAt }) =>
  request.urgency === MAX_URGENCY && repeatCount < MAX_URGENT_REPEAT_COUNT
    ? soundedAt + URGENT_REPEAT_INTERVAL_MS
    : Infinity;

const createRecord = (request, memberId, now) => ({
  releasedAt: request.releasedAt,
  reassignedAt: request.reassignedAt,
  isCandidate: request.candidateId === memberId,
  alertedAt: now,
  soundedAt: now,
  repeatCount: 0,
  alertRestrictions: null,
});

/**
 * Returns whether a Waiting request sounds now, and its next record in the history. An offer, a return and a
 * reassignment each start a new record, and sound unless the member caused them.
 */
const planWaitingRequest = (request, { state: { member }, history, now, isQueueCurrent }) => {
  const previousRecord = history.requests[request.clientId];
  const newRecord = createRecord(request, member.id, now);

  if (request.isUnconfirmed) return { record: previousRecord ?? newRecord, isAudible: false };
  if (newRecord.isCandidate && !previousRecord?.isCandidate) return { record: newRecord, isAudible: true };
  if (previousRecord && previousRecord.reassignedAt !== newRecord.reassignedAt) {
    return { record: newRecord, isAudible: request.reassignedById !== member.id };
  }
  if (!previousRecord || previousRecord.releasedAt !== newRecord.releasedAt) {
    return { record: newRecord, isAudible: request.releasedById !== member.id };
  }

  const record = { ...previousRecord, isCandidate: newRecord.isCandidate };
  if (!isQueueCurrent || now < getRepeatTime(request, record)) return { record, isAudible: false };
  return { record: { ...record, soundedAt: now, repeatCount: record.repeatCount + 1 }, isAudible: true };
};

/** Plans one notification for each request that waits for the member. */
export const planRequestAlerts = (context) => {
  const { state, history, waitingRequests } = context;
  const plans = waitingRequests.map((request) => ({ request, ...planWaitingRequest(request, context) }));
  const overflowPlans = plans.slice(MAX_WAITING_NOTIFICATION_COUNT);

  const notifications = plans
    .slice(0, MAX_WAITING_NOTIFICATION_COUNT)
    .map(({ request, isAudible }) => ({ ...createRequestNotification(request, context), isAudible }));
  if (overflowPlans.length > 0) {
    notifications.push({
      ...createOverflowNotification(overflowPlans.map(({ request }) => request)),
      isAudible: overflowPlans.some(({ isAudible }) => isAudible),
    });
  }

  const records = {};
  // The server can still reject an unconfirmed action, and the request must not sound again if it does.
  for (const { clientId, isUnconfirmed } of state.openRequests) {
    if (isUnconfirmed && history.requests[clientId]) records[clientId] = history.requests[clientId];
  }
  for (const { request, record } of plans) records[request.clientId] = record;

  return {
    notifications,
    history: { requests: records },
    dueTimes: plans.map(({ request, record }) => getRepeatTime(request, record)),
    alertedClientIds: plans.filter(({ isAudible }) => isAudible).map(({ request }) => request.clientId),
  };
};
