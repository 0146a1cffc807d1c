import { SECOND_MS } from "../constants/durations";
import { UNREACHABLE_LABELS, getUnattendedReason, getUnreachableReason } from "./reachability";
import { getMemberName, getNameForViewer } from "./requestLabels";
import { isTimed } from "./requestRules";

/**
 * @typedef {object} Delivery
 * @property {string} text
 * @property {string} icon An Ionicons name.
 * @property {boolean} isWarning Whether the sender may have to act.
 */

const RECEIPT_TIMEOUT_MS = 15 * SECOND_MS;

const UNREACHABLE_ICONS = { offDuty: "moon", signedOut: "log-out", disconnected: "cloud-offline" };

const createStatus = (text, icon) => ({ text, icon, isWarning: false });

const createWarning = (text, icon) => ({ text, icon, isWarning: true });

const describeUnreachableReason = (reason) =>
  createWarning(UNREACHABLE_LABELS[reason], UNREACHABLE_ICONS[reason]);

/** Returns null if `memberId` is null, or names a member who is reachable. */
const describeUnreachableMember = (memberId, directory, now) => {
  const member = directory.membersById[memberId];
  const reason = member && getUnreachableReason(member, now);
  return reason ? describeUnreachableReason(reason) : null;
};

/**
 * Says why nobody can answer a request, now or at the end of its timer. `viewerId` is optional.
 * @returns {Delivery | null} Null when somebody can answer.
 */
export const describeUnattended = (request, directory, now, viewerId) => {
  if (isTimed(request)) return describeUnreachableMember(request.targetMemberId, directory, now);
  const reason = getUnattendedReason(request, directory, now);
  if (reason === null) return null;
  if (reason === "nobody") return createWarning("Nobody can be reached", "warning");
  if (reason === "returned") {
    const name = getNameForViewer(request.releasedById, directory, viewerId);
    return createWarning(`Returned by ${name}`, "arrow-undo");
  }
  return describeUnreachableReason(reason);
};

/** While the row names a candidate, only that member's receipt counts. The sender's own never does. */
const getAwaitedReceipts = ({ receipts, candidateId, recipientIds, senderId }) => {
  const awaitedIds = candidateId ? [candidateId] : recipientIds;
  return receipts.filter(({ memberId }) => memberId !== senderId && awaitedIds.includes(memberId));
};

const formatDelivered = (request, receipts, directory) => {
  const isForOneMember = request.candidateId || request.targetMemberId === receipts[0].memberId;
  if (isForOneMember) return "Delivered";
  if (receipts.length > 1) return `Delivered to ${receipts.length}`;
  return `Delivered to ${getMemberName(receipts[0].memberId, directory)}`;
};

/** Returns the time, in epoch milliseconds, at which the recipients were last alerted. */
const getRoutingTime = ({ createdAt, releasedAt, reassignedAt }) =>
  Math.max(...[createdAt, releasedAt, reassignedAt].filter(Boolean).map(Date.parse));

/** @returns {Delivery | null} What the sender reads. Null unless the request is Waiting on the server. */
export const describeDelivery = (request, directory, now) => {
  if (request.status !== "waiting" || request.isUnconfirmed) return null;

  const warning =
    describeUnattended(request, directory, now) ??
    describeUnreachableMember(request.candidateId, directory, now);
  if (warning) return warning;
  if (isTimed(request)) return null;

  const receipts = getAwaitedReceipts(request);
  const attendedReceipts = receipts.filter(({ deliveryKind }) => deliveryKind === "attended");
  if (attendedReceipts.length > 0) {
    return createStatus(formatDelivered(request, attendedReceipts, directory), "checkmark-done");
  }
  if (receipts.some(({ deliveryKind }) => deliveryKind === "unattended")) {
    return createStatus("Shown on their computer", "desktop-outline");
  }
  return now - getRoutingTime(request) < RECEIPT_TIMEOUT_MS
    ? createStatus("Sent", "checkmark")
    : createWarning("Not delivered yet", "warning");
};
