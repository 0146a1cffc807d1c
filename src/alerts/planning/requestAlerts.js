import { MINUTE_MS } from "../../constants/durations";
import { MAX_URGENCY } from "../../constants/signals";
import { createOverflowNotification, createRequestNotification } from "./notifications";

// Android drops an app's notifications beyond about 50, and some phones beyond 24.
const MAX_WAITING_NOTIFICATION_COUNT = 8;
const MAX_ACKNOWLEDGED_NOTIFICATION_COUNT = 4;
const URGENT_REPEAT_INTERVAL_MS = MINUTE_MS;
const MAX_URGENT_REPEAT_COUNT = 10;

const getRepeatTime = (request, { repeatCount, soundedAt }) =>
  request.urgency === MAX_URGENCY && repeatCount < MAX_URGENT_REPEAT_COUNT
    ? soundedAt + URGENT_REPEAT_INTERVAL_MS
    : Infinity;

/** Returns whether a Waiting request sounds now, and its next record in the history. */
const planWaitingRequest = (request, { state: { member }, history, now, isQueueCurrent }) => {
  const previousRecord = history.requests[request.clientId];
  const { releasedAt } = request;
  const isCandidate = request.candidateId === member.id;
  const newRecord = { releasedAt, isCandidate, alertedAt: now, soundedAt: now, repeatCount: 0 };

  if (isCandidate && !previousRecord?.isCandidate) return { record: newRecord, isAudible: true };
  if (!previousRecord || previousRecord.releasedAt !== releasedAt) {
    return { record: newRecord, isAudible: request.releasedById !== member.id };
  }

  const record = { ...previousRecord, isCandidate };
  if (!isQueueCurrent || now < getRepeatTime(request, record)) return { record, isAudible: false };
  return { record: { ...record, soundedAt: now, repeatCount: record.repeatCount + 1 }, isAudible: true };
};

/** One notification for each request that waits for the member or that they are on the way to. */
export const planRequestAlerts = (context) => {
  const { state, history, waitingRequests, acknowledgedRequests } = context;
  const plans = waitingRequests.map((request) => ({ request, ...planWaitingRequest(request, context) }));
  const overflowPlans = plans.slice(MAX_WAITING_NOTIFICATION_COUNT);

  const notifications = [
    ...plans.slice(0, MAX_WAITING_NOTIFICATION_COUNT),
    ...acknowledgedRequests
      .slice(0, MAX_ACKNOWLEDGED_NOTIFICATION_COUNT)
      .map((request) => ({ request, isAudible: false })),
  ].map(({ request, isAudible }) => ({ ...createRequestNotification(request, state), isAudible }));
  if (overflowPlans.length > 0) {
    const isAudible = overflowPlans.some((plan) => plan.isAudible);
    notifications.push({ ...createOverflowNotification(overflowPlans.length), isAudible });
  }

  const records = {};
  // A Pending answer can still be rejected, and the request must not sound again when it returns.
  for (const { clientId, isPending } of state.requests) {
    if (isPending && history.requests[clientId]) records[clientId] = history.requests[clientId];
  }
  for (const { request, record } of plans) records[request.clientId] = record;

  return {
    notifications,
    records,
    dueTimes: plans.map(({ request, record }) => getRepeatTime(request, record)),
  };
};
