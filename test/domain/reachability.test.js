import { getUnattendedReason } from "../../src/domain/reachability";
import { NEXT_AVAILABLE_TARGET, createPersonTarget } from "../../src/domain/targets";
import { START_TIME, createReassignment, createRequest, createState } from "../alerts/planning/planner";

const HANDOVER = createReassignment("handover", "me");
const OFFER = { ...NEXT_AVAILABLE_TARGET, candidateId: "other", recipientIds: ["other"] };

test.each([
  ["is in its group", null, {}],
  ["is in its group and returned it", "nobody", { releasedById: "me" }],
  ["is its next candidate", null, OFFER],
  [
    "changed its room and is its next candidate",
    null,
    { ...OFFER, ...createReassignment("room_change", "me") },
  ],
  ["passed it on to Next available", "disconnected", { ...OFFER, ...HANDOVER }],
  ["passed it on, and it shows to all providers", "disconnected", { ...NEXT_AVAILABLE_TARGET, ...HANDOVER }],
  ["passed it on to their own group", "disconnected", HANDOVER],
  ["passed it on to themselves", null, { ...createPersonTarget("me"), ...HANDOVER, recipientIds: ["me"] }],
])(
  "when the only connected provider %s, a request's unattended reason is %s",
  (_, expectedReason, fields) => {
    const { directory } = createState({ otherMember: { isConnected: false } });

    expect(getUnattendedReason(createRequest(fields), directory, START_TIME)).toBe(expectedReason);
  },
);
