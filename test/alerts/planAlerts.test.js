import { EMPTY_ALERT_HISTORY, invalidateContents } from "../../src/alerts/planning/alertHistory";
import { planAlerts } from "../../src/alerts/planning/planAlerts";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../../src/constants/durations";
import { indexDirectory } from "../../src/domain/directory";
import { isOpen, sortInQueueOrder } from "../../src/domain/requestRules";

const START_TIME = Date.parse("2027-01-11T10:00:00Z");
const MEMBER = { id: "me", displayName: "Provider B", available: true, offDutyUntil: null };
const DIRECTORY = indexDirectory({
  members: [MEMBER, { id: "staff", displayName: "Staff A" }, { id: "other", displayName: "Provider C" }],
  rooms: [{ id: "room", name: "Room 2" }],
  groups: [{ id: "group", name: "Doctors" }],
  signals: [{ id: "signal", label: "Patient seated", colour: "#1565C0" }],
});

const formatTime = (elapsedMs) => new Date(START_TIME + elapsedMs).toISOString();

const createRequest = (fields) => ({
  clientId: "first",
  signalTypeId: "signal",
  roomId: "room",
  note: "Private note",
  senderId: "staff",
  targetKind: "group",
  targetGroupId: "group",
  status: "waiting",
  urgency: 1,
  recipientIds: ["me", "other"],
  candidateId: null,
  assigneeId: null,
  releasedAt: null,
  releasedById: null,
  createdAt: formatTime(0),
  ...fields,
});

const createRequests = (length) =>
  Array.from({ length }, (_, index) => createRequest({ clientId: `request-${index}` }));

const createEntry = (fields) => ({
  clientId: "entry",
  kind: "send",
  source: "app",
  queuedAt: START_TIME,
  request: createRequest(),
  ...fields,
});

/** Returns a function that plans at `elapsedMs` after the start. It keeps the history and each change. */
const createPlanner = (initialFields) => {
  let history = EMPTY_ALERT_HISTORY;
  let fields = {
    requests: [],
    outboxEntries: [],
    outboxResults: [],
    connectionStatus: "online",
    ...initialFields,
  };

  return (elapsedMs, { isRestart, ...changes } = {}) => {
    fields = { ...fields, ...changes };
    const { isEnabled = true, isForeground = false, member, ...state } = fields;
    const openRequests = sortInQueueOrder(state.requests.filter(isOpen));
    const plan = planAlerts({
      state: { ...state, openRequests, directory: DIRECTORY, member: { ...MEMBER, ...member } },
      history: isRestart ? invalidateContents(history) : history,
      now: START_TIME + elapsedMs,
      sources: ["app"],
      pendingSources: ["app"],
      isEnabled,
      isForeground,
    });
    history = plan.history;
    return { ...plan, audibleIds: plan.posts.filter(({ isAudible }) => isAudible).map(({ id }) => id) };
  };
};

/** A planner that has already planned at the start time. */
const startPlanner = (initialFields) => {
  const planAlertsAt = createPlanner(initialFields);
  planAlertsAt(0);
  return planAlertsAt;
};

describe("a request", () => {
  test("alerts its recipient with the signal, the room, the sender and the target, and no note", () => {
    expect(createPlanner({ requests: [createRequest()] })(0).posts).toEqual([
      {
        id: "request.first",
        title: "Patient seated · Room 2",
        body: "From Staff A · To Doctors",
        actions: ["ack", "done"],
        requestClientId: "first",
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
    const returnedRequest = { ...request, releasedAt: formatTime(1), releasedById: "me", isPending: true };

    expect(planAlertsAt(1, { requests: [returnedRequest] }).audibleIds).toEqual([]);
  });

  test("alerts a Busy member", () => {
    const planAlertsAt = createPlanner({ requests: [createRequest()], member: { available: false } });

    expect(planAlertsAt(0).audibleIds).toEqual(["request.first"]);
  });

  test.each([
    ["a member who is not a recipient", { requests: [createRequest({ recipientIds: ["other"] })] }],
    ["a device with notifications off", { isEnabled: false }],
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

  test("leaves its assignee a silent notification with Done", () => {
    const planAlertsAt = startPlanner({ requests: [createRequest()] });

    const { posts } = planAlertsAt(1, {
      requests: [createRequest({ status: "acknowledged", assigneeId: "me" })],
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
    planAlertsAt(1, { requests: [createRequest({ status: "done", assigneeId: "me", isPending: true })] });

    const { posts } = planAlertsAt(2, { requests: [createRequest()] });

    expect(posts).toMatchObject([{ id: "request.first", isAudible: false }]);
  });

  test("is dismissed when notifications are turned off", () => {
    const planAlertsAt = startPlanner({ requests: [createRequest()] });

    expect(planAlertsAt(1, { isEnabled: false }).dismissedIds).toEqual(["request.first"]);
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

describe("the reminder", () => {
  test("sounds every 5 minutes and not before", () => {
    const planAlertsAt = startPlanner({ requests: [createRequest()] });

    const times = [5 * MINUTE_MS - 1, 5 * MINUTE_MS, 10 * MINUTE_MS - 1, 10 * MINUTE_MS];

    expect(times.map((time) => planAlertsAt(time).audibleIds)).toEqual([[], ["reminder"], [], ["reminder"]]);
  });

  test("combines the count and the longest wait", () => {
    const oldRequest = createRequest({ createdAt: formatTime(-20 * MINUTE_MS) });
    const planAlertsAt = startPlanner({ requests: [oldRequest, ...createRequests(2)] });

    expect(planAlertsAt(5 * MINUTE_MS).posts).toMatchObject([
      { title: "3 waiting, longest 25 min", body: "Next: Patient seated · Room 2" },
    ]);
  });

  test.each([
    ["a Busy member", { member: { available: false } }],
    ["an offline device", { connectionStatus: "offline" }],
  ])("skips %s", (_, changes) => {
    expect(startPlanner({ requests: [createRequest()] })(5 * MINUTE_MS, changes).posts).toEqual([]);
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

describe("the unanswered notice", () => {
  const sentRequest = createRequest({ senderId: "me", recipientIds: ["other"] });

  test("reaches the sender after 5 minutes and not before", () => {
    const planAlertsAt = startPlanner({ requests: [sentRequest] });

    expect(planAlertsAt(5 * MINUTE_MS - 1)).toMatchObject({
      posts: [],
      nextPlanTime: START_TIME + 5 * MINUTE_MS,
    });
    expect(planAlertsAt(5 * MINUTE_MS).posts).toMatchObject([
      { title: "Nobody has answered yet", body: "Patient seated · Room 2", isAudible: true },
    ]);
  });

  test("sounds once, also across a restart", () => {
    const planAlertsAt = startPlanner({ requests: [sentRequest] });
    planAlertsAt(5 * MINUTE_MS);

    expect(planAlertsAt(HOUR_MS, { isRestart: true }).audibleIds).toEqual([]);
  });

  test.each([
    ["acknowledged", { requests: [{ ...sentRequest, status: "acknowledged", assigneeId: "other" }] }],
    ["possibly answered while this device is offline", { connectionStatus: "offline" }],
  ])("skips a request that is %s", (_, changes) => {
    expect(startPlanner({ requests: [sentRequest] })(5 * MINUTE_MS, changes).posts).toEqual([]);
  });
});

describe("the Pending notice", () => {
  const startOfflinePlanner = (...outboxEntries) =>
    startPlanner({ outboxEntries, connectionStatus: "offline" });

  test("sounds after 30 seconds and not before", () => {
    const planAlertsAt = startOfflinePlanner(createEntry());

    expect(planAlertsAt(30 * SECOND_MS - 1).posts).toEqual([]);
    expect(planAlertsAt(30 * SECOND_MS).posts).toMatchObject([
      { title: "Not sent yet: Patient seated · Room 2", isAudible: true },
    ]);
  });

  test("counts several actions", () => {
    const planAlertsAt = startOfflinePlanner(
      createEntry(),
      createEntry({ clientId: "second", kind: "member" }),
    );

    expect(planAlertsAt(30 * SECOND_MS).posts).toMatchObject([{ title: "Not sent yet: 2 actions" }]);
  });

  test("leaves an action from the watch to the watch", () => {
    expect(startOfflinePlanner(createEntry({ source: "watch" }))(30 * SECOND_MS).posts).toEqual([]);
  });
});

test("many rejections in the background make one notification", () => {
  const outboxResults = createRequests(60).map(({ clientId }) =>
    createEntry({ clientId, reason: "It no longer exists", isReported: false }),
  );

  expect(createPlanner({ outboxResults })(0).posts).toMatchObject([
    { title: "Not sent: Patient seated · Room 2", body: "It no longer exists. Open Roomcue to see 59 more" },
  ]);
});
