import { getDeliveryStatus, sortInQueueOrder } from "../../src/domain/requestRules";

const createRequest = (clientId, urgency, time) => ({ clientId, urgency, createdAt: `2027-01-08T${time}Z` });

const getSortedIds = (...requests) => sortInQueueOrder(requests).map(({ clientId }) => clientId);

test("a higher urgency comes before a longer wait", () => {
  expect(getSortedIds(createRequest("a", 2, "10:00"), createRequest("b", 4, "10:05"))).toEqual(["b", "a"]);
});

test("the longest wait comes first within one urgency", () => {
  expect(getSortedIds(createRequest("a", 2, "10:05"), createRequest("b", 2, "10:00"))).toEqual(["b", "a"]);
});

test("clientId orders requests with the same urgency and time", () => {
  expect(getSortedIds(createRequest("b", 2, "10:00"), createRequest("a", 2, "10:00"))).toEqual(["a", "b"]);
});

test.each([
  [14999, null],
  [15000, "overdue"],
])("without a receipt after %d ms the delivery status is %s", (now, expectedStatus) => {
  const request = { status: "waiting", createdAt: "1970-01-01T00:00:00Z", deliveredAt: null };

  expect(getDeliveryStatus(request, now)).toBe(expectedStatus);
});
