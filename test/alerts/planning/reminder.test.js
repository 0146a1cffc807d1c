import { HOUR_MS, MINUTE_MS } from "../../../src/constants/durations";
import {
  START_TIME,
  createPlanner,
  createRequest,
  createRequests,
  createTimes,
  formatTime,
  startPlanner,
} from "./planner";

describe("the reminder", () => {
  test("sounds every 5 minutes and not before", () => {
    const planAlertsAt = startPlanner({ requests: [createRequest()] });

    const times = [5 * MINUTE_MS - 1, 5 * MINUTE_MS, 10 * MINUTE_MS - 1, 10 * MINUTE_MS];

    expect(times.map((time) => planAlertsAt(time).audibleIds)).toEqual([[], ["reminder"], [], ["reminder"]]);
  });

  test("combines the count and the longest wait", () => {
    const oldRequest = createRequest(createTimes({ createdMs: -20 * MINUTE_MS }));
    const planAlertsAt = startPlanner({ requests: [oldRequest, ...createRequests(2)] });

    expect(planAlertsAt(5 * MINUTE_MS).posts).toMatchObject([
      { title: "3 waiting, longest 25 min", body: "Next: Patient seated · Room 2" },
    ]);
  });

  test.each([
    ["a Busy member", { member: { available: false } }],
    ["an offline device", { connectionStatus: "offline" }],
  ])("skips %s", (_, changes) => {
    expect(startPlanner({ requests: [createRequest()] })(5 * MINUTE_MS, changes).audibleIds).toEqual([]);
  });

  test("sounds once after a restart that missed twelve", () => {
    const planAlertsAt = startPlanner({ requests: [createRequest()] });

    expect(planAlertsAt(HOUR_MS, { isRestart: true })).toMatchObject({
      audibleIds: ["reminder"],
      nextPlanTime: START_TIME + 65 * MINUTE_MS,
    });
  });

  test("is dismissed with the last waiting request", () => {
    const planAlertsAt = startPlanner({ requests: [createRequest()] });
    planAlertsAt(5 * MINUTE_MS);

    expect(planAlertsAt(6 * MINUTE_MS, { requests: [] }).dismissedIds).toEqual(["request.first", "reminder"]);
  });

  test("is not delayed by an alert made while the clock was a day ahead", () => {
    const planAlertsAt = createPlanner({ requests: [createRequest()] });
    planAlertsAt(24 * HOUR_MS);
    planAlertsAt(0);

    expect(planAlertsAt(5 * MINUTE_MS).audibleIds).toEqual(["reminder"]);
  });
});

test.each([
  [2, 1],
  [40, 20],
])(
  "the reminder for a request that is late after %i minutes starts at %i",
  (lateMinutes, expectedMinutes) => {
    const request = createRequest(createTimes({ lateAfterMs: lateMinutes * MINUTE_MS }));
    const planAlertsAt = startPlanner({ requests: [request] });

    const times = [expectedMinutes * MINUTE_MS - 1, expectedMinutes * MINUTE_MS];

    expect(times.map((time) => planAlertsAt(time).audibleIds)).toEqual([[], ["reminder"]]);
  },
);

describe("the end of Busy", () => {
  const AVAILABLE = { member: { available: true } };
  const startBusyPlanner = (requests) =>
    startPlanner({ requests, member: { available: false, busyUntil: formatTime(2 * MINUTE_MS) } });

  test("sounds one reminder for the Waiting requests", () => {
    const planAlertsAt = startBusyPlanner(createRequests(3));

    expect(planAlertsAt(2 * MINUTE_MS, AVAILABLE).audibleIds).toEqual(["reminder"]);
    expect(planAlertsAt(7 * MINUTE_MS - 1).audibleIds).toEqual([]);
  });

  test("without Waiting requests causes no reminder for a later request", () => {
    const planAlertsAt = startBusyPlanner([]);
    planAlertsAt(2 * MINUTE_MS, AVAILABLE);

    expect(planAlertsAt(3 * MINUTE_MS, { requests: [createRequest()] }).posts).toMatchObject([
      { id: "request.first" },
    ]);
  });

  test("while offline sounds the reminder on reconnection", () => {
    const planAlertsAt = startBusyPlanner([createRequest()]);
    planAlertsAt(2 * MINUTE_MS, { ...AVAILABLE, connectionStatus: "offline" });

    expect(planAlertsAt(2 * MINUTE_MS + 1, { connectionStatus: "online" }).audibleIds).toEqual(["reminder"]);
  });
});
