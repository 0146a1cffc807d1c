import { describeTileRequest, summarizeRooms } from "../../src/domain/roomSummaries";

const SENT_AT = "2027-01-08T10:00:00Z";
const BASE_REQUEST = { roomId: "room", sentAt: SENT_AT, createdAt: SENT_AT, recipientIds: ["provider"] };
const REQUESTS = {
  waiting: { ...BASE_REQUEST, status: "waiting" },
  laterWaiting: { ...BASE_REQUEST, status: "waiting" },
  acknowledged: { ...BASE_REQUEST, status: "acknowledged" },
  timed: { ...BASE_REQUEST, status: "waiting", createdAt: "2027-01-08T10:05:00Z", recipientIds: [] },
};

test.each([
  { queueOrder: ["waiting", "laterWaiting"], expectedName: "waiting" },
  { queueOrder: ["timed", "acknowledged", "waiting"], expectedName: "waiting" },
  { queueOrder: ["timed", "acknowledged"], expectedName: "acknowledged" },
  { queueOrder: ["timed"], expectedName: "timed" },
])("a tile shows the $expectedName request of $queueOrder", ({ queueOrder, expectedName }) => {
  const requests = queueOrder.map((name) => REQUESTS[name]);

  expect(summarizeRooms(requests, requests).room.request).toBe(REQUESTS[expectedName]);
});

test("lastDoneTime is the latest Done, and ignores a cancellation", () => {
  const requests = [
    { ...BASE_REQUEST, status: "done", doneAt: "2027-01-08T10:20:00Z" },
    { ...BASE_REQUEST, status: "done", doneAt: "2027-01-08T10:10:00Z" },
    { ...BASE_REQUEST, status: "cancelled", cancelledAt: "2027-01-08T10:30:00Z" },
  ];

  expect(summarizeRooms([], requests).room.lastDoneTime).toBe(Date.parse("2027-01-08T10:20:00Z"));
});

test.each([
  { fallbackReason: null, expectedName: "Riley" },
  { fallbackReason: "deactivation", expectedName: "All providers" },
])(
  "a tile names $expectedName for the fallbackReason $fallbackReason",
  ({ fallbackReason, expectedName }) => {
    const request = { ...REQUESTS.waiting, targetKind: "person", targetMemberId: "riley", fallbackReason };
    const directory = { membersById: { riley: { displayName: "Riley" } } };

    expect(describeTileRequest(request, directory, Date.parse(SENT_AT)).name).toBe(expectedName);
  },
);
