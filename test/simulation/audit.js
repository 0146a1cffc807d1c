import { SECOND_MS } from "../../src/constants/durations";
import { getAvailability } from "../../src/domain/members";
import { isOpen, sortInQueueOrder } from "../../src/domain/requestRules";
import { waitUntil } from "../support/waitUntil";
import { auditDeliveredTexts } from "./deliveryAudit";

// Longer than a freeze, which can outlast the last tap.
const CONVERGENCE_TIMEOUT_MS = 30 * SECOND_MS;

const countBy = (items, getKey) => {
  const counts = new Map();
  for (const item of items) counts.set(getKey(item), (counts.get(getKey(item)) ?? 0) + 1);
  return counts;
};

const getEffectKey = ({ requestClientId, memberId, action }) => `${requestClientId}/${memberId}/${action}`;

const getEventAction = ({ kind, reason }) => {
  if (kind === "created") return "send";
  return reason === "release" || reason === "claim" ? reason : kind;
};

// A claim always records an "ack" event, and a "claim" event only if its member was not a recipient.
const getResultAction = ({ kind, action }) => (action === "claim" ? "ack" : (action ?? kind));

/** Lists what members did according to the server, in order within each request. */
const listEffects = (requests) =>
  requests.flatMap(({ clientId, events }) =>
    events
      .filter(({ memberId }) => memberId !== null)
      .map((event) => ({
        requestClientId: clientId,
        memberId: event.memberId,
        action: getEventAction(event),
      })),
  );

const listResults = (actors) =>
  actors.flatMap((actor) =>
    [...actor.results.values()].map((result) => ({
      ...result,
      memberId: actor.member.id,
      requestClientId: result.request?.clientId,
      action: getResultAction(result),
      wasShown: result.status === "rejected" && wasRejectionShown(actor, findReportedResult(actor, result)),
    })),
  );

/** A rejection that was created as reported shares the report of the last equal one that was not. */
const findReportedResult = (actor, result) => {
  if (!result.isReported) return result;
  const results = [...actor.results.values()];
  const isEqual = ({ request, source, reason }) =>
    request?.clientId === result.request.clientId && source === result.source && reason === result.reason;
  const earlierResults = results.slice(0, results.indexOf(result));
  return (
    earlierResults.findLast((earlierResult) => !earlierResult.isReported && isEqual(earlierResult)) ?? result
  );
};

const wasRejectionShown = ({ phone, watch, toastClientIds }, { clientId, source, request, reason }) => {
  if (source === "app") return toastClientIds.has(clientId);
  if (source === "notification") {
    // One notification reports all the rejections of a replay, and lists them in `alertKey`.
    return phone.notifier.posts.some(
      ({ isRejection, alertKey }) => isRejection && alertKey.includes(clientId),
    );
  }
  if (watch.shownResults.get(clientId)?.text === reason) return true;
  // After a Pending response, the report is a notification on the watch, or else a toast on the phone.
  const watchNotifications = watch.messages.flatMap(({ notifications = [] }) => notifications);
  const hasNotification = watchNotifications.some(
    ({ tag }) => tag.includes(request.clientId) || tag.includes(clientId),
  );
  return hasNotification || toastClientIds.has(clientId);
};

/** Returns true if the request already had what `result` asked for, which is accepted without an event. */
const isRedundant = ({ action, memberId, payload, requestAfterResponse }, events) => {
  if (action === "ack") {
    const { status, assigneeId } = requestAfterResponse.confirmedRequest ?? requestAfterResponse;
    return status === "done" && assigneeId === memberId;
  }
  const hasPayload = (event) => Object.entries(payload).every(([name, value]) => event[name] === value);
  return action === "reassign" && events.some(hasPayload);
};

/** Checks the members with one phone, for whom the order of the status taps is known. */
const findMembersWithWrongStatus = async (office, actors) => {
  const members = await office.admin.httpClient.get("/members");
  const now = Date.now();
  return members.filter((member) => {
    const memberActors = actors.filter((actor) => actor.member.id === member.id);
    if (memberActors.length !== 1) return false;
    const [{ statusTaps, results }] = memberActors;
    const lastTap = statusTaps.findLast(({ clientId }) => results.get(clientId)?.status === "accepted");
    // A Busy that arrives after its end is accepted without an effect.
    if (!lastTap || lastTap.changes.busyUntil) return false;
    return getAvailability(member, now) !== getAvailability(lastTap.changes, now);
  });
};

/** Requires a report for the requests that are still open too, although 2 minutes may not have passed. */
const auditReachability = async ({ unreachableClientIds, overdueClientIds, checkRequests }) => {
  // A timeout is reported through the last call of `checkRequests`.
  await Promise.allSettled([waitUntil(() => checkRequests().length === 0)]);
  return {
    unreachableRequestCount: unreachableClientIds.size,
    unreportedUnreachableRequests: [...overdueClientIds, ...checkRequests()],
  };
};

/** Returns true if a member answered while another member was the assignee. */
const hasSecondWinner = ({ events }) => {
  let assigneeId = null;
  for (const { kind, reason, memberId } of events) {
    if (reason === "release") assigneeId = null;
    if (kind !== "ack" && kind !== "done") continue;
    if (assigneeId !== null && assigneeId !== memberId) return true;
    assigneeId = memberId;
  }
  return false;
};

const serializeQueue = (requests) => JSON.stringify(sortInQueueOrder(requests));

/** Compares each device's queue with the server's, without making the device fetch. */
const findDivergedMembers = async (office, actors) => {
  let divergedActors;
  // Receipts and offers continue after the last tap, so one comparison can catch an event in flight.
  const haveAllConverged = async () => {
    const queueText = serializeQueue((await office.admin.getRequests()).filter(isOpen));
    divergedActors = actors.filter(
      ({ phone }) => serializeQueue(phone.getState().openRequests) !== queueText,
    );
    return divergedActors.length === 0;
  };
  // A timeout is reported through `divergedActors`.
  await Promise.allSettled([waitUntil(haveAllConverged, CONVERGENCE_TIMEOUT_MS)]);
  return divergedActors.map(({ member }) => member.displayName);
};

/** Compares what the members tapped and were told with what the server recorded. */
export const auditSimulation = async ({ office, actors, watchTapCount, reachabilityMonitor }) => {
  const divergedMembers = await findDivergedMembers(office, actors);
  const requests = [];
  for (const request of await office.admin.getRequests())
    requests.push(await office.admin.getRequest(request));

  const allResults = listResults(actors);
  const acceptedResults = allResults.filter(({ status, kind }) => status === "accepted" && kind !== "member");
  const acceptedCounts = countBy(acceptedResults, getEffectKey);
  const effects = listEffects(requests);
  const effectCounts = countBy(
    effects.filter(({ action }) => action !== "claim"),
    getEffectKey,
  );
  const eventsByClientId = new Map(requests.map(({ clientId, events }) => [clientId, events]));
  const rejections = allResults.filter(({ status }) => status === "rejected");
  const watchResultCount = actors.flatMap(({ watch }) => [...(watch?.shownResults ?? [])]).length;

  return {
    requestCount: requests.length,
    effectCountsByAction: Object.fromEntries(countBy(effects, ({ action }) => action)),
    routedTimerCount: requests.filter(
      ({ sentAt, createdAt, recipientIds }) => sentAt !== createdAt && recipientIds.length > 0,
    ).length,
    rejectionCount: rejections.length,
    raceCount: rejections.filter(({ reason }) => reason.startsWith("Already taken by")).length,
    unansweredPhoneTaps: actors.flatMap(({ tapClientIds, results }) =>
      tapClientIds.filter((id) => !results.has(id)),
    ),
    unansweredWatchTapCount: watchTapCount - watchResultCount,
    lostActions: acceptedResults.filter(
      (result) =>
        !effectCounts.has(getEffectKey(result)) &&
        !isRedundant(result, eventsByClientId.get(result.requestClientId)),
    ),
    // Repeating one's own action is accepted without an effect, so fewer effects than taps is right.
    surplusEffects: [...effectCounts].filter(([key, count]) => count > (acceptedCounts.get(key) ?? 0)),
    requestsWithTwoWinners: requests.filter(hasSecondWinner),
    unreportedRejections: rejections.filter(({ wasShown }) => !wasShown),
    divergedMembers,
    membersWithWrongStatus: await findMembersWithWrongStatus(office, actors),
    ...auditDeliveredTexts({ office, actors }),
    ...(await auditReachability(reachabilityMonitor)),
  };
};
