import { isOpen, sortInQueueOrder } from "../../src/domain/requestRules";
import { waitUntil } from "../support/waitUntil";

const countBy = (items, getKey) => {
  const counts = new Map();
  for (const item of items) counts.set(getKey(item), (counts.get(getKey(item)) ?? 0) + 1);
  return counts;
};

const getEffectKey = ({ requestClientId, memberId, action }) => `${requestClientId}/${memberId}/${action}`;

const getEventAction = ({ kind }) => ({ created: "send", reassign: "release" })[kind] ?? kind;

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
      requestClientId: result.request.clientId,
      action: result.action ?? result.kind,
      wasShown: result.status === "rejected" && wasRejectionShown(actor, result),
    })),
  );

const wasRejectionShown = ({ phone, watch, toastClientIds }, { clientId, source, request, reason }) => {
  if (source === "app") return toastClientIds.has(clientId);
  if (source === "notification") {
    return phone.notifier.posts.some(
      (post) => post.requestClientId === request.clientId && post.body === reason,
    );
  }
  if (watch.shownResults.get(clientId)?.text === reason) return true;
  // A rejection that follows a Pending response is reported in a notification.
  const watchNotifications = watch.messages.flatMap(({ notifications = [] }) => notifications);
  return watchNotifications.some(({ tag }) => tag.includes(request.clientId) || tag.includes(clientId));
};

/** The server accepts, without an event, an "ack" of a request that the member finished on another device. */
const isRedundantAck = ({ action, memberId, requestAfterReply: request }) =>
  action === "ack" && request.status === "done" && request.assigneeId === memberId && !request.isPending;

/** True when a member answered while the request belonged to another. */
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

/** Makes no device fetch: each must have reached the server's queue by itself. */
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
  await waitUntil(haveAllConverged).catch(() => {});
  return divergedActors.map(({ member }) => member.displayName);
};

/** Compares what the members tapped and were told with what the server recorded. */
export const auditSimulation = async ({ office, actors, watchTapCount }) => {
  const divergedMembers = await findDivergedMembers(office, actors);
  const requests = [];
  for (const request of await office.admin.getRequests())
    requests.push(await office.admin.getRequest(request));

  const allResults = listResults(actors);
  const acceptedResults = allResults.filter(({ status }) => status === "accepted");
  const acceptedCounts = countBy(acceptedResults, getEffectKey);
  const effectCounts = countBy(listEffects(requests), getEffectKey);
  const rejections = allResults.filter(({ status }) => status === "rejected");
  const watchResultCount = actors.flatMap(({ watch }) => [...(watch?.shownResults ?? [])]).length;

  return {
    requestCount: requests.length,
    rejectionCount: rejections.length,
    raceCount: rejections.filter(({ reason }) => reason.startsWith("Already taken by")).length,
    unansweredPhoneTaps: actors.flatMap(({ tapClientIds, results }) =>
      tapClientIds.filter((id) => !results.has(id)),
    ),
    unansweredWatchTapCount: watchTapCount - watchResultCount,
    lostActions: acceptedResults.filter(
      (result) => !effectCounts.has(getEffectKey(result)) && !isRedundantAck(result),
    ),
    // Repeating one's own action is accepted without an effect, so fewer effects than taps is right.
    surplusEffects: [...effectCounts].filter(([key, count]) => count > (acceptedCounts.get(key) ?? 0)),
    requestsWithTwoWinners: requests.filter(hasSecondWinner),
    unreportedRejections: rejections.filter(({ wasShown }) => !wasShown),
    divergedMembers,
  };
};
