import { planReceipts } from "../../../src/alerts/planning/receipts";
import { START_TIME, createReassignment, createRequest, createState } from "./planner";

test.each([
  ["that a teammate has confirmed", { receipts: [{ memberId: "other", deliveryKind: "attended" }] }, 1],
  ["that they have confirmed", { receipts: [{ memberId: "me", deliveryKind: "attended" }] }, 0],
  ["that they sent to their own group", { senderId: "me" }, 0],
  ["that they sent to themselves", { senderId: "me", targetMemberId: "me" }, 1],
  ["that they passed on to their own group", createReassignment("handover", "me"), 0],
  ["that they returned", { releasedById: "me", targetMemberId: "me" }, 0],
  ["that was offered to them after they returned it", { releasedById: "me", candidateId: "me" }, 1],
])("the receipt count of a recipient's device in use, for a request %s", (_, fields, expectedCount) => {
  const receipts = planReceipts({
    state: createState({ requests: [createRequest(fields)] }),
    history: { requests: {} },
    now: START_TIME,
    deviceKind: "phone",
    isInUse: true,
  });

  expect(receipts).toHaveLength(expectedCount);
});
