/** Returns the time of the last return or new target, before which no receipt counts. */
const getReceiptResetTime = ({ sentAt, releasedAt, reassignedAt, reassignReason }) => {
  const times = [sentAt, releasedAt, reassignReason === "handover" ? reassignedAt : null];
  return Math.max(...times.filter(Boolean).map(Date.parse));
};

const hasConfirmed = (actors, memberId, request) =>
  actors
    .filter(({ member }) => member.id === memberId)
    .flatMap(({ receiptCalls }) => receiptCalls)
    .some((call) => call.requestId === request.id && call.responseTime >= getReceiptResetTime(request));

/** Checks `text` against the receipts that the devices posted, and not against those that the server lists. */
const isDeliveredTextTrue = ({ office, actors }, request, text) => {
  if (text === "Delivered")
    return hasConfirmed(actors, request.candidateId ?? request.targetMemberId, request);
  const confirmedNames = office.members
    .filter(({ id }) => request.recipientIds.includes(id) && hasConfirmed(actors, id, request))
    .map(({ displayName }) => displayName);
  const nameOrCount = text.replace("Delivered to ", "");
  return confirmedNames.includes(nameOrCount) || confirmedNames.length >= Number(nameOrCount);
};

/** The silent phone is not an actor, so a receipt from it counts as no confirmation. */
export const auditDeliveredTexts = (clinic) => {
  const entries = clinic.actors.flatMap(({ deliveredTexts }) => [...deliveredTexts]);
  return {
    deliveredTextCount: entries.length,
    falseDeliveredTexts: entries.filter(([request, text]) => !isDeliveredTextTrue(clinic, request, text)),
  };
};
