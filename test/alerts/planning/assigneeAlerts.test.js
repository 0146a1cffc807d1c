import { HOUR_MS } from "../../../src/constants/durations";
import { START_TIME, createRequest, formatTime, startPlanner } from "./planner";

const request = createRequest({ status: "acknowledged", assigneeId: "me", acknowledgedAt: formatTime(0) });

describe("an Acknowledged request", () => {
  test("asks its assignee after 60 minutes, with Done", () => {
    const planAlertsAt = startPlanner({ requests: [request] });

    expect(planAlertsAt(HOUR_MS - 1)).toMatchObject({ posts: [], nextPlanTime: START_TIME + HOUR_MS });
    expect(planAlertsAt(HOUR_MS).posts).toMatchObject([
      { id: "request.first", title: "Still in Room 2?", actions: ["done"], isAudible: true },
    ]);
  });

  test("asks once, also across a restart", () => {
    const planAlertsAt = startPlanner({ requests: [request] });
    planAlertsAt(HOUR_MS);

    expect(planAlertsAt(3 * HOUR_MS, { isRestart: true }).audibleIds).toEqual([]);
  });

  test.each([
    ["another recipient", { requests: [{ ...request, assigneeId: "other" }] }],
    ["an offline device", { connectionStatus: "offline" }],
  ])("does not ask %s", (_, changes) => {
    expect(startPlanner({ requests: [request] })(HOUR_MS, changes).posts).toEqual([]);
  });
});

test("an unconfirmed Done keeps the notification, as Pending and without buttons", () => {
  const planAlertsAt = startPlanner({ requests: [request] });

  const { posts } = planAlertsAt(1, { requests: [{ ...request, status: "done", isUnconfirmed: true }] });

  expect(posts).toMatchObject([{ body: "From Staff A · Pending", actions: [], isAudible: false }]);
});
