import { alertHistorySchema } from "../../../src/alerts/planning/alertHistory";
import { HOUR_MS, MINUTE_MS } from "../../../src/constants/durations";
import {
  START_TIME,
  createPlanner,
  createReassignment,
  createRequest,
  createRequests,
  createTimes,
  formatTime,
  startPlanner,
} from "./planner";

describe("a request", () => {
  test("alerts its recipient with the signal, the room, the sender and the target, and no note", () => {
    expect(createPlanner({ requests: [createRequest()] })(0).posts).toEqual([
      {
        id: "request.first",
        title: "Patient seated · Room 2",
        body: "From Staff A · To Doctors",
        actions: ["ack", "done", "busy"],
        requestClientId: "first",
        tabName: "Received",
        isUrgent: false,
        isInQueue: true,
        color: "#1565C0",
        isAudible: true,
        alertKey: "request.first",
      },
    ]);
  });

  test("is posted once", () => {
    expect(startPlanner({ requests: [createRequest()] })(1).posts).toEqual([]);
  });

  test("alerts an admin who returned it and became its candidate", () => {
    const request = createRequest({ releasedAt: formatTime(0), releasedById: "me", candidateId: "me" });

    expect(createPlanner({ requests: [request] })(0).audibleIds).toEqual(["request.first"]);
  });

  test("does not sound for its candidate who took and returned it offline", () => {
    const request = createRequest({ candidateId: "me" });
    const planAlertsAt = startPlanner({ requests: [request] });
    const returnedRequest = {
      ...request,
      releasedAt: formatTime(1),
      releasedById: "me",
      isUnconfirmed: true,
    };

    expect(planAlertsAt(1, { requests: [returnedRequest] }).audibleIds).toEqual([]);
  });

  test("alerts a Busy member", () => {
    const planAlertsAt = createPlanner({ requests: [createRequest()], member: { available: false } });

    expect(planAlertsAt(0).audibleIds).toEqual(["request.first"]);
  });

  test.each([
    ["a member who is not a recipient", { requests: [createRequest({ recipientIds: ["other"] })] }],
    ["a device with notifications off", { notify: false }],
    ["the device that sent it", { outboxResults: [{ clientId: "first", source: "app", isReported: true }] }],
  ])("does not alert %s", (_, fields) => {
    expect(createPlanner({ requests: [createRequest()], ...fields })(0).posts).toEqual([]);
  });

  test("alerts an off-duty member only when the time off ends", () => {
    const planAlertsAt = createPlanner({
      requests: [createRequest()],
      member: { offDutyUntil: formatTime(HOUR_MS) },
    });

    expect(planAlertsAt(HOUR_MS - 1)).toMatchObject({ posts: [], nextPlanTime: START_TIME + HOUR_MS });
    expect(planAlertsAt(HOUR_MS).audibleIds).toEqual(["request.first"]);
  });

  test("alerts a recipient again who becomes the candidate", () => {
    const planAlertsAt = startPlanner({ requests: [createRequest()] });

    expect(planAlertsAt(1, { requests: [createRequest({ candidateId: "me" })] }).audibleIds).toEqual([
      "request.first",
    ]);
  });

  test("does not alert an earlier candidate when the offer moves on", () => {
    const planAlertsAt = startPlanner({ requests: [createRequest({ candidateId: "me" })] });

    expect(planAlertsAt(1, { requests: [createRequest({ candidateId: "other" })] }).posts).toEqual([]);
  });

  test("has a silent notification with Done for its assignee", () => {
    const planAlertsAt = startPlanner({ requests: [createRequest()] });

    const { posts } = planAlertsAt(1, {
      requests: [createRequest({ status: "acknowledged", assigneeId: "me", acknowledgedAt: formatTime(1) })],
    });

    expect(posts).toMatchObject([
      { body: "From Staff A · You’re on the way", actions: ["done"], isAudible: false },
    ]);
  });

  test.each([
    ["other", ["request.first"]],
    ["me", []],
  ])("that %s returned to the queue sounds %j", (releasedById, expectedIds) => {
    const planAlertsAt = startPlanner({ requests: [createRequest()] });

    const plan = planAlertsAt(1, { requests: [createRequest({ releasedAt: formatTime(1), releasedById })] });

    expect(plan.audibleIds).toEqual(expectedIds);
  });

  test("returns without sound when a Pending answer is rejected", () => {
    const planAlertsAt = startPlanner({ requests: [createRequest()] });
    planAlertsAt(1, { requests: [createRequest({ status: "done", assigneeId: "me", isUnconfirmed: true })] });

    const { posts } = planAlertsAt(2, { requests: [createRequest()] });

    expect(posts).toMatchObject([{ id: "request.first", isAudible: false }]);
  });

  test("is dismissed when notifications are turned off", () => {
    const planAlertsAt = startPlanner({ requests: [createRequest()] });

    expect(planAlertsAt(1, { notify: false }).dismissedIds).toEqual(["request.first"]);
  });
});

describe("500 waiting requests", () => {
  test("make eight notifications and a count, with one sound", () => {
    const { posts, audibleIds } = createPlanner({ requests: createRequests(500) })(0);

    expect(posts).toHaveLength(9);
    expect(posts[0].title).toBe("492 more waiting");
    expect(audibleIds).toEqual(["request.request-0"]);
  });

  test("do not silence a new request that ranks below them", () => {
    const planAlertsAt = startPlanner({ requests: createRequests(500) });

    const { posts } = planAlertsAt(1, {
      requests: [...createRequests(500), createRequest({ createdAt: formatTime(1) })],
    });

    expect(posts).toMatchObject([{ title: "493 more waiting", isAudible: true }]);
  });
});

describe("urgency 4, for a Busy member,", () => {
  const startUrgentPlanner = () =>
    startPlanner({ requests: [createRequest({ urgency: 4 })], member: { available: false } });

  test("repeats after a minute and not before", () => {
    const planAlertsAt = startUrgentPlanner();

    expect(planAlertsAt(MINUTE_MS - 1).audibleIds).toEqual([]);
    expect(planAlertsAt(MINUTE_MS).audibleIds).toEqual(["request.first"]);
  });

  test("repeats ten times", () => {
    const planAlertsAt = startUrgentPlanner();

    const soundCounts = Array.from(
      { length: 12 },
      (_, index) => planAlertsAt((index + 1) * MINUTE_MS).audibleIds.length,
    );

    expect(soundCounts).toEqual([1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 0, 0]);
  });

  test("repeats once after seven minutes offline", () => {
    const planAlertsAt = startUrgentPlanner();
    planAlertsAt(3 * MINUTE_MS, { connectionStatus: "offline" });

    expect(planAlertsAt(7 * MINUTE_MS, { connectionStatus: "online" })).toMatchObject({
      audibleIds: ["request.first"],
      nextPlanTime: START_TIME + 8 * MINUTE_MS,
    });
  });
});

test("an urgent request sounds instead of a routine one that arrives with it", () => {
  const requests = [createRequest(), createRequest({ clientId: "urgent", urgency: 4 })];

  expect(createPlanner({ requests })(0).posts).toMatchObject([
    { id: "request.first", isAudible: false, isUrgent: false },
    { id: "request.urgent", isAudible: true, isUrgent: true },
  ]);
});

test.each([
  ["a phone", { deviceKind: "phone" }, ["ack", "done", "busy"]],
  ["a watch", { deviceKind: "watch" }, ["ack", "done", "busy"]],
  ["a browser", { deviceKind: "web" }, ["ack", "done"]],
  ["a Busy member", { member: { available: false } }, ["ack", "done"]],
])("the buttons for %s", (_, fields, expectedActions) => {
  expect(createPlanner({ requests: [createRequest()], ...fields })(0).posts[0].actions).toEqual(
    expectedActions,
  );
});

describe("a hand-over", () => {
  const handover = createReassignment("handover", "other");

  test("alerts a new recipient, and says who passed it on", () => {
    const planAlertsAt = startPlanner({ requests: [createRequest({ recipientIds: ["other"] })] });
    const request = createRequest({
      ...handover,
      targetKind: "person",
      targetMemberId: "me",
      recipientIds: ["me"],
    });

    expect(planAlertsAt(1, { requests: [request] }).posts).toMatchObject([
      { body: "Passed on by Provider C · From Staff A · To you", isAudible: true },
    ]);
  });

  test("dismisses a former recipient's notification", () => {
    const planAlertsAt = startPlanner({ requests: [createRequest()] });

    const plan = planAlertsAt(1, { requests: [createRequest({ ...handover, recipientIds: ["other"] })] });

    expect(plan).toMatchObject({ posts: [], dismissedIds: ["request.first"] });
  });

  test("to the sender alerts the device that sent the request", () => {
    const planAlertsAt = createPlanner({
      requests: [createRequest({ ...handover, senderId: "me" })],
      outboxResults: [{ clientId: "first", source: "app" }],
    });

    expect(planAlertsAt(1).audibleIds).toEqual(["request.first"]);
  });
});

describe("a change of room", () => {
  test("alerts the recipients again", () => {
    const planAlertsAt = startPlanner({ requests: [createRequest()] });

    const { posts } = planAlertsAt(1, {
      requests: [createRequest(createReassignment("room_change", "staff"))],
    });

    expect(posts).toMatchObject([
      { body: "Room changed by Staff A · From Staff A · To Doctors", isAudible: true },
    ]);
  });

  test("does not sound for the recipient who made it", () => {
    const planAlertsAt = startPlanner({ requests: [createRequest()] });

    const plan = planAlertsAt(1, { requests: [createRequest(createReassignment("room_change", "me"))] });

    expect(plan.audibleIds).toEqual([]);
  });
});

describe("a timed request that the member sent to their own group", () => {
  const request = createRequest({
    ...createTimes({ createdMs: 20 * MINUTE_MS }),
    sentAt: formatTime(0),
    senderId: "me",
  });
  const createTimedPlanner = () =>
    createPlanner({
      requests: [{ ...request, recipientIds: [] }],
      outboxResults: [{ clientId: "first", source: "app" }],
    });

  test("posts nothing before its time", () => {
    expect(createTimedPlanner()(20 * MINUTE_MS - 1).posts).toEqual([]);
  });

  test("alerts the device that sent it when the server routes it", () => {
    expect(createTimedPlanner()(20 * MINUTE_MS, { requests: [request] }).audibleIds).toEqual([
      "request.first",
    ]);
  });
});

test("a request in the history that version 1.0.0 stored does not sound again", () => {
  const history = alertHistorySchema.parse({
    requests: {
      first: {
        releasedAt: null,
        isCandidate: false,
        alertedAt: START_TIME,
        soundedAt: START_TIME,
        repeatCount: 0,
      },
    },
    remindedAt: 0,
    unansweredIds: [],
    pendingIds: [],
    rejectedIds: [],
    contents: { "request.first": null },
  });

  expect(createPlanner({ history, requests: [createRequest()] })(1).posts).toMatchObject([
    { isAudible: false },
  ]);
});
