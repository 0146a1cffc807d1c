import { wasPassedOnBy } from "./requestRules";
import { isSameTarget } from "./targets";

/** Whether nobody but `memberId` receives the request. The server itself passes a Next available offer on. */
export const isAddressedOnlyTo = ({ targetKind, recipientIds }, memberId) =>
  targetKind !== "next" && recipientIds.length === 1 && recipientIds[0] === memberId;

/** Returns the requests that nobody would answer or finish if `memberId` left. */
export const getRequestsToHandOver = (openRequests, memberId) =>
  openRequests.filter(
    (request) => ["waiting", "acknowledged"].includes(request.status) && isAddressedOnlyTo(request, memberId),
  );

/**
 * Whether passing `request` on to `target` would route it again. Choosing Next available again restarts the
 * offers, unless it repeats the member's own hand-over.
 */
export const isNewTarget = (target, request, memberId) =>
  !isSameTarget(target, request) || (target.targetKind === "next" && !wasPassedOnBy(request, memberId));
