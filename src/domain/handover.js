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
 * Whether passing `request` on to `target` would route it again. Each member can pass a Next available request
 * on to Next available once.
 */
export const isNewTarget = (target, request, memberId) => {
  if (!isSameTarget(target, request)) return true;
  return (
    target.targetKind === "next" && !wasPassedOnBy(request, memberId) && request.releasedById !== memberId
  );
};
