import { SECOND_MS } from "../constants/durations";

/** @typedef {"ack" | "done" | "cancel" | "release"} TransitionAction */

export const isOpen = ({ status }) => status === "waiting" || status === "acknowledged";

const isRecipient = ({ recipientIds }, memberId) => recipientIds.includes(memberId);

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

/** Returns the requests that Received lists under "For me". */
export const getReceivedRequests = (requests, memberId) =>
  requests.filter((request) => isOpen(request) && isRecipient(request, memberId));

export const getWaitingRequests = (requests, memberId) =>
  requests.filter((request) => request.status === "waiting" && isRecipient(request, memberId));

/**
 * The server enforces the transitions; this only decides which buttons to draw.
 * @returns {TransitionAction[]}
 */
export const getAllowedActions = (request, member) => {
  const isAdmin = member.role === "admin";
  const actions = [];
  if (request.status === "waiting") {
    if (isRecipient(request, member.id)) actions.push("ack", "done");
    if (request.senderId === member.id || isAdmin) actions.push("cancel");
  }
  if (request.status === "acknowledged") {
    if (request.assigneeId === member.id) actions.push("done");
    if (request.assigneeId === member.id || isAdmin) actions.push("release");
  }
  return actions;
};

export const isExpired = ({ status, cancelledById }) => status === "cancelled" && cancelledById === null;

const DELIVERY_TIMEOUT_MS = 15 * SECOND_MS;

/** @returns {"delivered" | "overdue" | null} Null while there is nothing to tell the sender. */
export const getDeliveryStatus = ({ status, isPending, deliveredAt, createdAt }, now) => {
  if (status !== "waiting" || isPending) return null;
  if (deliveredAt) return "delivered";
  return now - Date.parse(createdAt) >= DELIVERY_TIMEOUT_MS ? "overdue" : null;
};
