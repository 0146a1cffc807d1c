import { sortInQueueOrder } from "../../src/domain/requestRules";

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
