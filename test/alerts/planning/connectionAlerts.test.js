import { planSignOutAlerts } from "../../../src/alerts/planning/connectionAlerts";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../../../src/constants/durations";
import {
  START_TIME,
  createEntry,
  createPlanner,
  createRequest,
  createState,
  createTimes,
  formatTime,
  startPlanner,
} from "./planner";

describe("Not sent yet", () => {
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

  test("reports an action from a watch that cannot notify", () => {
    const planAlertsAt = startOfflinePlanner(createEntry({ source: "watch" }));

    expect(planAlertsAt(30 * SECOND_MS, { canWatchNotify: false }).audibleIds).toEqual(["pending"]);
  });

  test("does not report an action from a watch that can notify", () => {
    expect(startOfflinePlanner(createEntry({ source: "watch" }))(30 * SECOND_MS).posts).toEqual([]);
  });
});

describe("Not receiving signals", () => {
  const startOutage = (fields) => startPlanner({ connectionStatus: "offline", ...fields });

  /** Returns a request that was created `ageMs` before the notification is due, and has ended. */
  const createEndedRequest = (ageMs, fields) =>
    createRequest({
      status: "done",
      recipientIds: ["other"],
      ...createTimes({ createdMs: 2 * MINUTE_MS - ageMs }),
      ...fields,
    });

  test("is posted after 2 minutes without a server and not before", () => {
    const planAlertsAt = startOutage();

    expect(planAlertsAt(2 * MINUTE_MS - 1)).toMatchObject({
      posts: [],
      nextPlanTime: START_TIME + 2 * MINUTE_MS,
    });
    expect(planAlertsAt(2 * MINUTE_MS).posts).toMatchObject([{ title: "Not receiving signals" }]);
  });

  test.each([
    ["sent a request 30 minutes ago", createEndedRequest(30 * MINUTE_MS, { senderId: "me" }), true],
    ["received a request 30 minutes ago", createEndedRequest(30 * MINUTE_MS, { recipientIds: ["me"] }), true],
    [
      "has just finished an old request",
      createEndedRequest(HOUR_MS, { assigneeId: "me", doneAt: formatTime(0) }),
      true,
    ],
    ["sent a request 31 minutes ago", createEndedRequest(31 * MINUTE_MS, { senderId: "me" }), false],
    ["had no part in a recent request", createEndedRequest(3 * MINUTE_MS), false],
  ])("sounds only after recent activity: the member %s", (_, request, isAudible) => {
    expect(startOutage({ requests: [request] })(2 * MINUTE_MS).posts).toMatchObject([{ isAudible }]);
  });

  test("sounds once, also across a restart", () => {
    const planAlertsAt = startOutage({ requests: [createEndedRequest(3 * MINUTE_MS, { senderId: "me" })] });
    planAlertsAt(2 * MINUTE_MS);

    expect(planAlertsAt(3 * MINUTE_MS, { isRestart: true }).posts).toMatchObject([{ isAudible: false }]);
  });

  test("is not posted for an off-duty member", () => {
    expect(startOutage({ member: { offDutyUntil: formatTime(HOUR_MS) } })(2 * MINUTE_MS).posts).toEqual([]);
  });

  test("is not posted at the first failed fetch of a device that was switched off for hours", () => {
    expect(createPlanner({ connectionStatus: "offline" })(8 * HOUR_MS).posts).toEqual([]);
  });
});

describe("the end of a session", () => {
  const planSignOut = (fields) =>
    planSignOutAlerts({ state: createState(fields), signOutReason: "session_expired", now: START_TIME });

  test("is reported silently to a member without recent activity", () => {
    expect(planSignOut({})).toMatchObject([{ title: "Not receiving signals", isAudible: false }]);
  });

  test("is not reported to an off-duty member", () => {
    expect(planSignOut({ member: { offDutyUntil: formatTime(HOUR_MS) } })).toEqual([]);
  });

  test("with a Pending send makes one sound", () => {
    expect(planSignOut({ requests: [createRequest()], outboxEntries: [createEntry()] })).toMatchObject([
      { title: "Not receiving signals", isAudible: false },
      { title: "Not sent yet: Patient seated · Room 2", isAudible: true },
    ]);
  });
});
