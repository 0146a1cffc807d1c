/** A request that this device has finished or cancelled stays open until the server has accepted that. */
export const isOpen = ({ status, isUnconfirmed = false }) =>
  status === "waiting" || status === "acknowledged" || isUnconfirmed;

export const isRecipient = ({ recipientIds }, memberId) => recipientIds.includes(memberId);

/**
 * Whether the request's signal has an alert delay, and the server has not yet routed it. This does not
 * compare `createdAt` with the device's time, because the server routes the request up to 5 seconds later.
 */
export const isTimed = (request) => {
  const { sentAt, createdAt, recipientIds } = request.confirmedRequest ?? request;
  return (
    request.status === "waiting" && Date.parse(sentAt) < Date.parse(createdAt) && recipientIds.length === 0
  );
};

/** Urgency descending, then the longest wait. `clientId` gives ties the same order on every device. */
export const sortInQueueOrder = (requests) =>
  requests
    .map((request) => ({ request, createdTime: Date.parse(request.createdAt) }))
    .sort(
      (left, right) =>
        right.request.urgency - left.request.urgency ||
        left.createdTime - right.createdTime ||
        (left.request.clientId < right.request.clientId ? -1 : 1),
    )
    .map(({ request }) => request);

/** Returns the requests that Received lists under "For me". A hand-over keeps its row until it is accepted. */
export const getReceivedRequests = (requests, memberId) =>
  requests.filter(
    (request) =>
      isOpen(request) &&
      (isRecipient(request, memberId) || isRecipient(request.confirmedRequest ?? request, memberId)),
  );

/** A room's computer has no Sent tab, so its room's screen also lists what it sent for another room. */
export const isListedInRoom = (request, roomId, member) =>
  request.roomId === roomId || (Boolean(member.roomId) && request.senderId === member.id);

export const getWaitingRequests = (requests, memberId) =>
  requests.filter((request) => request.status === "waiting" && isRecipient(request, memberId));

export const isExpired = ({ status, cancelledById }) => status === "cancelled" && cancelledById === null;

/** Whether `memberId` last passed the request on. A group or the fallback can still make them a recipient. */
export const wasPassedOnBy = ({ reassignReason, reassignedById, targetMemberId }, memberId) =>
  reassignReason === "handover" && reassignedById === memberId && targetMemberId !== memberId;
