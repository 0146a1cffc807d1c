import { setImmediate as flushPromises } from "node:timers/promises";
import { MINUTE_MS } from "../../src/constants/durations";
import { setUpTestServer } from "../support/jestServer";
import { waitUntil } from "../support/waitUntil";
import { findNotification, pressButton, startLockedPhone, waitForNotification } from "./deviceHelpers";

const server = setUpTestServer();
let office, phone, receiveRequest;

beforeEach(async () => {
  ({ office, phone, receiveRequest } = await startLockedPhone(server));
});

const pressAndDeliver = async (request, action, fields) => {
  pressButton(phone, request, action, fields);
  await phone.waitForEmptyOutbox();
  await flushPromises();
};

const getServerStatus = async (request) => (await office.staff.getRequest(request)).status;

describe("a button that has just moved", () => {
  beforeEach(() => phone.scheduler.pauseTime());

  test.each([
    [650, "acknowledged"],
    [999, "acknowledged"],
    [1000, "done"],
  ])(
    "Done %i ms after it took the position of On my way leaves the request %s",
    async (delayMs, expectedStatus) => {
      const request = await receiveRequest();
      await pressAndDeliver(request, "ack");

      phone.scheduler.advanceTime(delayMs);
      await pressAndDeliver(request, "done");

      expect(await getServerStatus(request)).toBe(expectedStatus);
    },
  );

  test("a double tap on Done does not finish the request whose notification moves up", async () => {
    const [firstRequest, secondRequest] = [await receiveRequest(), await receiveRequest()];
    phone.scheduler.advanceTime(1000);
    await pressAndDeliver(firstRequest, "done");

    phone.scheduler.advanceTime(650);
    await pressAndDeliver(secondRequest, "done");

    expect(await Promise.all([firstRequest, secondRequest].map(getServerStatus))).toEqual([
      "done",
      "waiting",
    ]);
  });
});

describe("On my way while offline", () => {
  let notificationId;

  beforeEach(async () => {
    const request = await receiveRequest();
    notificationId = `request.${request.clientId}`;
    await phone.goOffline();
    pressButton(phone, request, "ack");
    await flushPromises();
  });

  test("reads Pending", () => {
    expect(findNotification(phone, notificationId).body).toBe("From Staff A · Pending");
  });

  test("reads You’re on the way when the server has accepted it", async () => {
    await phone.replayOutbox();
    await flushPromises();

    expect(findNotification(phone, notificationId).body).toBe("From Staff A · You’re on the way");
  });
});

describe("Busy 10 min", () => {
  test("makes the member Busy until 10 minutes after the press", async () => {
    phone.scheduler.pauseTime();
    const request = await receiveRequest();
    const handlingTime = phone.getSession().getServerTime();

    await pressAndDeliver(request, "busy", { pressedAt: phone.scheduler.getTime() - MINUTE_MS });

    const { available, busyUntil } = phone.getState().directory.membersById[office.providerB.id];
    expect([available, Date.parse(busyUntil) - handlingTime]).toEqual([false, 9 * MINUTE_MS]);
  });

  test("leaves the request Waiting, with the other two buttons", async () => {
    const request = await receiveRequest();

    await pressAndDeliver(request, "busy");

    expect(phone.notifier.listVisible()).toMatchObject([{ actions: ["ack", "done"], isAudible: false }]);
  });
});

test("a button answers a request that is missing from a lost cache", async () => {
  const request = await receiveRequest();
  await phone.restart(() => phone.storage.values.delete(`roomcue.member.${office.providerB.id}.cache`));

  pressButton(phone, request, "ack");

  await waitUntil(() => phone.getState().outboxResults.length === 1);
  expect(await getServerStatus(request)).toBe("acknowledged");
});

test("a button for a request that is no longer in the queue says so", async () => {
  pressButton(phone, { clientId: "unknown" }, "ack");

  expect(await waitForNotification(phone, "ended")).toMatchObject({ title: "No longer in the queue" });
});

test("a button of the previous member does not answer for the next one", async () => {
  const request = await receiveRequest({ target: office.groupTarget });
  await phone.signIn(office.providerC);

  await pressAndDeliver(request, "ack", { memberId: office.providerB.id });

  expect(await getServerStatus(request)).toBe("waiting");
});

describe("a rejection", () => {
  const listRejectionPosts = () => phone.notifier.posts.filter(({ isRejection }) => isRejection);

  /** Resolves to group requests that Provider C takes while the phone is offline. */
  const loseRequestsOffline = async (...fieldsList) => {
    const requests = [];
    for (const fields of fieldsList)
      requests.push(await receiveRequest({ target: office.groupTarget, ...fields }));
    await phone.goOffline();
    for (const request of requests) await office.providerC.postTransition(request, "ack");
    return requests;
  };

  const replayPresses = async (...presses) => {
    for (const [request, action] of presses) {
      phone.scheduler.advanceTime(1000);
      pressButton(phone, request, action);
      await flushPromises();
    }
    await phone.replayOutbox();
    await flushPromises();
  };

  test("of On my way and of the following Done makes one notification", async () => {
    const [request] = await loseRequestsOffline({});

    await replayPresses([request, "ack"], [request, "done"]);

    expect(listRejectionPosts()).toMatchObject([
      { title: "Patient seated · Room 2", body: "Already taken by Provider C" },
    ]);
  });

  test("that a notification has reported is not reported again in the app", async () => {
    const [request] = await loseRequestsOffline({});

    await replayPresses([request, "ack"]);

    expect(phone.getState().outboxResults).toMatchObject([{ status: "rejected", isReported: true }]);
  });

  test("shares one notification with the other rejections of its replay", async () => {
    const requests = await loseRequestsOffline({}, { roomId: office.otherRoom.id });

    await replayPresses([requests[0], "ack"], [requests[1], "ack"]);

    expect(listRejectionPosts()).toMatchObject([
      {
        title: "2 actions didn’t go through",
        body: "Patient seated · Room 2: Already taken by Provider C\nPatient seated · Room 4: Already taken by Provider C",
      },
    ]);
  });

  test("shares its notification when the replay ends before the first fetch", async () => {
    const requests = await loseRequestsOffline({}, { roomId: office.otherRoom.id });
    phone.proxy.holdNextResponse(/^GET \/requests(\?|$)/);
    phone.proxy.setOnline(true);

    for (const { clientId } of requests) phone.getSession().transitionRequest(clientId, "ack");
    await waitUntil(() => listRejectionPosts().length > 0);

    expect(listRejectionPosts()).toMatchObject([{ title: "2 actions didn’t go through" }]);
  });

  test("is posted although the server keeps failing a later action", async () => {
    const request = await receiveRequest({ target: office.groupTarget });
    await office.providerC.postTransition(request, "ack");
    phone.proxy.stubResponse(/^PATCH \/members\/me$/, {});
    phone.getSession().transitionRequest(request.clientId, "ack");
    phone.getSession().updateAvailability({ available: false });
    await waitUntil(() => phone.getState().outboxResults.length > 0);

    phone.scheduler.advanceTime(2000);
    await flushPromises();

    expect(listRejectionPosts()).toMatchObject([{ body: "Already taken by Provider C" }]);
  });

  test("stays unreported while the system hides notifications", async () => {
    const [request] = await loseRequestsOffline({});
    phone.alertRestrictions.names = ["permissionDenied"];

    await replayPresses([request, "ack"]);

    expect(phone.getState().outboxResults).toMatchObject([{ status: "rejected", isReported: false }]);
  });

  test.each([
    [
      false,
      [
        {
          title: "Not sent: Patient seated · Room 2",
          body: "That room is no longer in use",
          tabName: "Sent",
        },
      ],
    ],
    [true, []],
  ])("of a send is posted only in the background (foreground: %s)", async (isForeground, expectedPosts) => {
    await office.createRequest({ target: office.providerC.target });
    await office.admin.httpClient.delete(`/rooms/${office.room.id}`);
    phone.appVisibility.setForeground(isForeground);

    await phone.getSession().sendSignal(office.createDraft());
    await phone.waitForEmptyOutbox();
    await flushPromises();

    expect(phone.notifier.posts).toMatchObject(expectedPosts);
  });
});
