import { HOUR_MS, MINUTE_MS } from "../../../src/constants/durations";
import { START_TIME, createPlanner, createRequest, createTimes, formatTime, startPlanner } from "./planner";

describe("Nobody has answered yet", () => {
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

  test("starts at half of the signal's late time", () => {
    const request = { ...sentRequest, ...createTimes({ lateAfterMs: 40 * MINUTE_MS }) };
    const planAlertsAt = startPlanner({ requests: [request] });

    const times = [20 * MINUTE_MS - 1, 20 * MINUTE_MS];

    expect(times.map((time) => planAlertsAt(time).audibleIds)).toEqual([[], ["unanswered"]]);
  });

  test.each([
    ["notifications were switched off and on", { notify: false }, { notify: true }],
    [
      "the sender changed the room",
      { requests: [{ ...sentRequest, isUnconfirmed: true }] },
      { requests: [sentRequest] },
    ],
  ])("does not sound again after %s", (_, firstChanges, secondChanges) => {
    const planAlertsAt = startPlanner({ requests: [sentRequest] });
    planAlertsAt(5 * MINUTE_MS);
    planAlertsAt(6 * MINUTE_MS, firstChanges);

    expect(planAlertsAt(7 * MINUTE_MS, secondChanges).audibleIds).toEqual([]);
  });

  test("is not posted on a room's computer", () => {
    const planAlertsAt = startPlanner({ requests: [sentRequest], member: { roomId: "room" } });

    expect(planAlertsAt(5 * MINUTE_MS).posts).toEqual([]);
  });

  test.each([
    ["acknowledged", { requests: [{ ...sentRequest, status: "acknowledged", assigneeId: "other" }] }],
    ["possibly answered while this device is offline", { connectionStatus: "offline" }],
  ])("skips a request that is %s", (_, changes) => {
    expect(startPlanner({ requests: [sentRequest] })(5 * MINUTE_MS, changes).posts).toEqual([]);
  });
});

describe("a request that nobody can answer", () => {
  const DISCONNECTED = { otherMember: { isConnected: false } };
  const CONNECTED = { otherMember: { isConnected: true } };
  const request = createRequest({
    senderId: "me",
    targetKind: "person",
    targetMemberId: "other",
    recipientIds: ["other"],
  });
  const returnedRequest = { ...request, releasedAt: formatTime(1), releasedById: "other" };

  test.each([
    ["Provider C has no device connected", DISCONNECTED],
    ["Provider C is off duty", { otherMember: { offDutyUntil: formatTime(HOUR_MS) } }],
    ["Provider C is signed out", { otherMember: { isSignedIn: false } }],
    ["Provider C returned your signal", { requests: [returnedRequest] }],
    ["Nobody can be reached", { requests: [createRequest({ senderId: "me", recipientIds: [] })] }],
  ])("alerts its sender with: %s", (expectedTitle, changes) => {
    expect(startPlanner({ requests: [request] })(1, changes).posts).toMatchObject([
      { title: expectedTitle, body: "Patient seated · Room 2", requestClientId: "first", isAudible: true },
    ]);
  });

  test("loses its notification when a recipient connects", () => {
    const planAlertsAt = startPlanner({ requests: [request], ...DISCONNECTED });

    expect(planAlertsAt(1, CONNECTED).dismissedIds).toEqual(["unattended"]);
  });

  test("sounds once although its recipient disconnects twice", () => {
    const planAlertsAt = startPlanner({ requests: [request], ...DISCONNECTED });
    planAlertsAt(1, CONNECTED);

    expect(planAlertsAt(2, DISCONNECTED).audibleIds).toEqual([]);
  });

  test("sounds again when its recipient returns it later", () => {
    const planAlertsAt = startPlanner({ requests: [request], ...DISCONNECTED });

    expect(planAlertsAt(1, { requests: [returnedRequest], ...CONNECTED }).audibleIds).toEqual(["unattended"]);
  });

  test("has a toast instead of a notification in the foreground", () => {
    const planAlertsAt = createPlanner({ requests: [request], ...DISCONNECTED, isForeground: true });

    expect(planAlertsAt(0)).toMatchObject({ posts: [], unattendedClientIds: ["first"] });
  });

  test("is not reported again after its toast", () => {
    const planAlertsAt = startPlanner({ requests: [request], ...DISCONNECTED, isForeground: true });

    expect(planAlertsAt(1, { isForeground: false })).toMatchObject({ posts: [], unattendedClientIds: [] });
  });

  test("is not reported from the cache of an offline device", () => {
    const planAlertsAt = createPlanner({ requests: [request], ...DISCONNECTED, connectionStatus: "offline" });

    expect(planAlertsAt(0).posts).toEqual([]);
  });
});
