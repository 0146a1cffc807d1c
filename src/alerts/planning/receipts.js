import { getDeliveryKind } from "../../domain/deliveryKind";
import { isOffDuty } from "../../domain/members";
import { getWaitingRequests, wasPassedOnBy } from "../../domain/requestRules";

/**
 * A member can be a recipient of a request that they sent, returned or passed on. Their receipt would not
 * show that anybody is coming, unless the request is addressed to them alone by its send or its hand-over.
 */
const isReceiptExpected = (request, memberId) => {
  if (request.candidateId === memberId) return true;
  if (request.releasedById === memberId) return false;
  if (request.targetMemberId === memberId) return true;
  return request.senderId !== memberId && !wasPassedOnBy(request, memberId);
};

/** An "attended" receipt replaces an "unattended" one, but not the reverse. */
const hasReceipt = ({ receipts }, memberId, deliveryKind) =>
  receipts.some(
    (receipt) => receipt.memberId === memberId && ["attended", deliveryKind].includes(receipt.deliveryKind),
  );

/** Returns a `{ request, deliveryKind }` for each receipt that this device can give and the server lacks. */
export const planReceipts = ({ state: { member, openRequests }, history, now, deviceKind, isInUse }) =>
  getWaitingRequests(openRequests, member.id)
    .filter((request) => !request.isUnconfirmed && isReceiptExpected(request, member.id))
    .map((request) => ({
      request,
      deliveryKind: getDeliveryKind({
        deviceKind,
        isOffDuty: isOffDuty(member, now),
        isInUse,
        alertRestrictions: history.requests[request.clientId]?.alertRestrictions ?? null,
      }),
    }))
    .filter(({ request, deliveryKind }) => deliveryKind && !hasReceipt(request, member.id, deliveryKind));
