/** Whether nobody but `memberId` receives the request. The server itself passes a Next available offer on. */
export const isAddressedOnlyTo = ({ targetKind, recipientIds }, memberId) =>
  targetKind !== "next" && recipientIds.length === 1 && recipientIds[0] === memberId;

/** Returns the requests that nobody would answer or finish if `memberId` left. */
export const getRequestsToHandOver = (openRequests, memberId) =>
  openRequests.filter(
    (request) => ["waiting", "acknowledged"].includes(request.status) && isAddressedOnlyTo(request, memberId),
  );
