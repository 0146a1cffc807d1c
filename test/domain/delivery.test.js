import { describeDelivery } from "../../src/domain/delivery";

const SENT_TIME = Date.parse("2027-01-08T14:00:00Z");
const GROUP_FIELDS = { targetMemberId: null, recipientIds: ["haddad", "maya", "okafor", "sender"] };
const TIMED_FIELDS = { sentAt: "2027-01-08T14:00:00Z", createdAt: "2027-01-08T14:10:00Z", recipientIds: [] };

const createMember = (id, displayName, fields) => [
  id,
  { id, displayName, active: true, isSignedIn: true, isConnected: true, offDutyUntil: null, ...fields },
];

const createReceipt = (memberId, deliveryKind = "attended") => ({ memberId, deliveryKind });

/** Returns what the sender reads for a request to Dr. Haddad, whose fields `haddadFields` replace. */
const getDeliveryText = ({ elapsedMs = 20000, haddadFields, ...requestFields }) => {
  const membersById = Object.fromEntries([
    createMember("sender", "Jordan"),
    createMember("haddad", "Dr. Haddad", haddadFields),
    createMember("maya", "Maya"),
    createMember("okafor", "Dr. Okafor"),
    createMember("lindqvist", "Dr. Lindqvist", { isConnected: false }),
  ]);
  const request = {
    status: "waiting",
    senderId: "sender",
    targetMemberId: "haddad",
    recipientIds: ["haddad"],
    receipts: [],
    createdAt: "2027-01-08T14:00:00Z",
    ...requestFields,
  };
  return describeDelivery(request, { membersById }, SENT_TIME + elapsedMs)?.text ?? null;
};

test.each([
  ["no receipt after 14.999 s", { elapsedMs: 14999 }, "Sent"],
  ["no receipt after 15 s", { elapsedMs: 15000 }, "Not delivered yet"],
  ["no receipt 5 s after a hand-over", { reassignedAt: "2027-01-08T14:00:15Z" }, "Sent"],
  ["the person's receipt", { receipts: [createReceipt("haddad")] }, "Delivered"],
  ["an unattended receipt", { receipts: [createReceipt("haddad", "unattended")] }, "Shown on their computer"],
  ["a receipt of an unknown kind", { receipts: [createReceipt("haddad", "future")] }, "Not delivered yet"],
  ["one receipt in a group", { ...GROUP_FIELDS, receipts: [createReceipt("maya")] }, "Delivered to Maya"],
  [
    "three receipts in a group",
    { ...GROUP_FIELDS, receipts: [createReceipt("haddad"), createReceipt("maya"), createReceipt("okafor")] },
    "Delivered to 3",
  ],
  [
    "only the sender's receipt",
    { ...GROUP_FIELDS, receipts: [createReceipt("sender")] },
    "Not delivered yet",
  ],
  [
    "only an earlier candidate's receipt",
    { ...GROUP_FIELDS, candidateId: "okafor", receipts: [createReceipt("haddad")] },
    "Not delivered yet",
  ],
  [
    "a disconnected candidate",
    { ...GROUP_FIELDS, candidateId: "lindqvist", receipts: [createReceipt("haddad")] },
    "No device connected",
  ],
  [
    "a receipt of an off-duty person",
    { receipts: [createReceipt("haddad")], haddadFields: { offDutyUntil: "2027-01-09T06:00:00Z" } },
    "Off duty",
  ],
  ["a signed-out person", { haddadFields: { isSignedIn: false } }, "Signed out"],
  ["a return by its only recipient", { releasedById: "haddad" }, "Returned by Dr. Haddad"],
  [
    "no reachable member in a group",
    { recipientIds: ["haddad", "lindqvist"], haddadFields: { isSignedIn: false } },
    "Nobody can be reached",
  ],
  ["a running timer", TIMED_FIELDS, null],
  [
    "a running timer for an off-duty person",
    { ...TIMED_FIELDS, haddadFields: { offDutyUntil: "2027-01-09T06:00:00Z" } },
    "Off duty",
  ],
  ["an unconfirmed send", { isUnconfirmed: true }, null],
])("a request with %s has the expected delivery text", (_, fields, expectedText) => {
  expect(getDeliveryText(fields)).toBe(expectedText);
});
