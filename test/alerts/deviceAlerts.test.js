import { setImmediate as flushPromises } from "node:timers/promises";
import { Socket } from "socket.io-client";
import { MINUTE_MS, SECOND_MS } from "../../src/constants/durations";
import { revokeOtherSessions } from "../../src/services/sessionService";
import { registerCleanup } from "../support/cleanup";
import { startDevice } from "../support/device";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { waitUntil } from "../support/waitUntil";

const server = setUpTestServer();
let office;
let phone;

beforeEach(async () => {
  office = await createOffice(server);
  phone = await startDevice(server, { member: office.providerB });
  phone.appVisibility.setForeground(false);
});

const findNotification = (id, device = phone) =>
  device.notifier.listVisible().find((notification) => notification.id === id);

/** Resolves to the request once its notification is on `device`. */
const createAlertedRequest = async (fields, device = phone) => {
  const request = await office.createRequest(fields);
  await waitUntil(() => findNotification(`request.${request.clientId}`, device));
  return request;
};

/** Alerts need no I/O, so they have settled after a round trip to the server. */
const waitForAlerts = async (device = phone) => {
  await device.getSession().refresh();
  await device.getSession().refresh();
};

const pressButton = ({ clientId }, action, fields) =>
  phone.notificationResponses.emit({
    memberId: office.providerB.id,
    requestClientId: clientId,
    action,
    pressedAt: 0,
    ...fields,
  });

const rebootPhone = (whileOff) =>
  phone.restart(async () => {
    await phone.notifier.dismissAll();
    await whileOff?.();
  });

const setPushMode = (...modeArguments) => {
  registerCleanup(() => server.setPushMode("succeed"));
  return server.setPushMode(...modeArguments);
};

describe("delivery", () => {
  test("a push and a queue event for one signal make one alert", async () => {
    const request = await createAlertedRequest();
    await waitUntil(async () =>
      (await server.getPushes()).some(({ payload }) => payload.requestId === request.id),
    );
    await waitForAlerts();

    expect(phone.notifier.posts).toHaveLength(1);
  });

  test("a push without a queue event alerts", async () => {
    const { onAny } = Socket.prototype;
    jest.spyOn(Socket.prototype, "onAny").mockImplementationOnce(function subscribeToPushesOnly(listener) {
      return onAny.call(this, (name, payload) => name === "push" && listener(name, payload));
    });
    await phone.restart();
    await phone.waitForStatus("online");

    await createAlertedRequest();

    expect(phone.notifier.countSounds()).toBe(1);
  });

  // The delay exceeds the timeouts of both the call and `waitUntil`.
  test.each([
    ["delay", 60],
    ["fail", undefined],
  ])(
    "with the push gateway set to %s, neither the reply nor the alert waits for it",
    async (mode, delaySeconds) => {
      await setPushMode(mode, delaySeconds);

      await createAlertedRequest();

      expect(phone.notifier.countSounds()).toBe(1);
    },
  );

  test("eight missed requests, of which six have ended, make two notifications and one sound", async () => {
    await phone.goOffline();
    const requests = await Promise.all(Array.from({ length: 8 }, () => office.createRequest()));
    await Promise.all(requests.slice(2).map((request) => office.staff.postTransition(request, "cancel")));

    await phone.goOnline();
    await waitForAlerts();

    expect(phone.notifier.posts).toHaveLength(2);
    expect(phone.notifier.countSounds()).toBe(1);
  });

  test("a post that fails is repeated", async () => {
    const post = jest
      .spyOn(phone.notifier, "post")
      .mockRejectedValueOnce(new Error("Binder transaction failed"));

    await createAlertedRequest();

    expect(post).toHaveBeenCalledTimes(2);
    expect(phone.notifier.countSounds()).toBe(1);
  });

  test("a failed query of the system's settings does not block an alert", async () => {
    jest.spyOn(phone.alertRestrictions, "list").mockRejectedValue(new Error("React context lost"));

    await createAlertedRequest();

    expect(phone.notifier.countSounds()).toBe(1);
  });

  test("a request that arrived without permission appears once it is granted", async () => {
    phone.alertRestrictions.setNames(["permissionDenied"]);
    const { clientId } = await createAlertedRequest();
    await phone.notifier.dismissAll();

    phone.alertRestrictions.setNames([]);

    expect(await waitUntil(() => findNotification(`request.${clientId}`))).toMatchObject({
      isAudible: false,
    });
  });

  test("a signal to the sender's own group alerts their other device only", async () => {
    const otherPhone = await startDevice(server, { member: office.providerB });

    await phone.getSession().sendSignal(office.createDraft({ target: office.groupTarget }));
    await waitUntil(() => otherPhone.notifier.countSounds() === 1);
    await waitForAlerts();

    expect(phone.notifier.posts).toEqual([]);
  });
});

describe("after a reboot", () => {
  test("a signal sent while the phone was off alerts once", async () => {
    await rebootPhone(() => office.createRequest());
    await waitForAlerts();

    expect(phone.notifier.posts).toMatchObject([{ title: "Patient seated · Room 2", isAudible: true }]);
  });

  test.each([true, false])(
    "a request that is still Waiting is shown again without sound (online: %s)",
    async (isOnline) => {
      await createAlertedRequest();

      await rebootPhone(() => phone.proxy.setOnline(isOnline));

      await waitUntil(() => phone.notifier.listVisible().length === 1);
      expect(phone.notifier.countSounds()).toBe(1);
    },
  );

  test("a request that ended meanwhile is not shown again", async () => {
    const request = await createAlertedRequest();

    await rebootPhone(() => office.staff.postTransition(request, "cancel"));
    await waitForAlerts();

    expect(phone.notifier.posts).toHaveLength(1);
  });
});

describe("answers", () => {
  test("the loser of a race from a notification is told there, and not again in the app", async () => {
    const request = await createAlertedRequest({ target: office.groupTarget });
    await office.providerC.postTransition(request, "ack");

    pressButton(request, "ack");

    await waitUntil(() => phone.getState().outboxResults[0]?.isReported);
    await waitForAlerts();
    expect(phone.notifier.listVisible()).toMatchObject([
      { title: "Patient seated · Room 2", body: "Already taken by Provider C" },
    ]);
  });

  test.each([
    [499, "acknowledged"],
    [500, "done"],
  ])("Done %i ms after On my way leaves the request %s", async (pressedAt, expectedStatus) => {
    const request = await createAlertedRequest();

    pressButton(request, "ack");
    pressButton(request, "done", { pressedAt });
    await phone.waitForEmptyOutbox();

    expect((await office.staff.getRequest(request)).status).toBe(expectedStatus);
  });

  test("a button answers a request that a lost cache no longer lists", async () => {
    const request = await createAlertedRequest();
    await phone.restart(() => phone.storage.values.delete(`roomcue.member.${office.providerB.id}.cache`));

    pressButton(request, "ack");
    await waitForAlerts();
    await phone.waitForEmptyOutbox();

    expect((await office.staff.getRequest(request)).status).toBe("acknowledged");
  });

  test("a button for a request that the phone no longer knows says so", async () => {
    pressButton({ clientId: "unknown" }, "ack");

    expect(await waitUntil(() => findNotification("ended"))).toMatchObject({
      title: "No longer in the queue",
    });
  });

  test.each([
    [false, [{ title: "Not sent: Patient seated · Room 2", body: "That room is no longer in use" }]],
    [true, []],
  ])(
    "a rejected send notifies only outside the foreground (foreground: %s)",
    async (isForeground, expectedPosts) => {
      await office.createRequest({ target: office.providerC.target });
      await office.admin.httpClient.delete(`/rooms/${office.room.id}`);
      phone.appVisibility.setForeground(isForeground);

      await phone.getSession().sendSignal(office.createDraft());
      await phone.waitForEmptyOutbox();
      await waitForAlerts();

      expect(phone.notifier.posts).toMatchObject(expectedPosts);
    },
  );
});

describe("timed alerts", () => {
  /** Resolves to a group request one second before its reminder. */
  const createRequestNearReminder = async () => {
    const stepCount = 10;
    phone.scheduler.pauseTime();
    await waitForAlerts();
    const request = await createAlertedRequest({ target: office.groupTarget });
    for (let step = 0; step < stepCount; step += 1) {
      phone.scheduler.advanceTime((5 * MINUTE_MS - SECOND_MS) / stepCount);
      // A socket event keeps the heartbeat from timing out.
      const { displayName } = await office.providerB.httpClient.patch("/members/me", {
        displayName: `B ${step}`,
      });
      await waitUntil(() => phone.getState().member.displayName === displayName);
    }
    return request;
  };

  test("a timer posts the reminder after 5 minutes", async () => {
    await createRequestNearReminder();

    phone.scheduler.advanceTime(SECOND_MS);

    expect(await waitUntil(() => findNotification("reminder"))).toMatchObject({
      title: "1 waiting, longest 5 min",
    });
  });

  test("a teammate's answer one second before the reminder prevents it and removes the notification", async () => {
    const request = await createRequestNearReminder();

    await office.providerC.postTransition(request, "ack");
    await waitUntil(() => phone.findRequest(request).status === "acknowledged");
    phone.scheduler.advanceTime(SECOND_MS);
    await waitForAlerts();

    expect(phone.notifier.posts).toHaveLength(1);
    expect(phone.notifier.listVisible()).toEqual([]);
  });

  test("a send that is Pending for 30 seconds has a notification until it is delivered", async () => {
    await phone.goOffline();
    await phone.getSession().sendSignal(office.createDraft({ target: office.providerC.target }));

    phone.scheduler.advanceTime(30 * SECOND_MS);
    await waitUntil(() => findNotification("pending"));
    await phone.replayOutbox();
    await waitForAlerts();

    expect(phone.notifier.listVisible()).toEqual([]);
  });
});

describe("receipts", () => {
  const countReceipts = (device) => device.proxy.calls.filter((call) => call.endsWith("/receipt")).length;

  const waitForDelivery = (request) =>
    waitUntil(async () => (await office.staff.getRequest(request)).deliveredAt);

  test("a phone that alerted confirms once", async () => {
    await waitForDelivery(await createAlertedRequest());
    await waitForAlerts();

    expect(countReceipts(phone)).toBe(1);
  });

  test("a phone confirms again when the request has lost another recipient", async () => {
    const request = await createAlertedRequest({ target: office.groupTarget });
    await waitForDelivery(request);

    await office.admin.httpClient.patch(`/members/${office.providerC.id}`, { active: false });

    await waitForDelivery(request);
    expect(countReceipts(phone)).toBe(2);
  });

  test.each([
    ["Next available", 0, () => office.nextTarget],
    ["themselves", 1, () => office.providerB.target],
  ])(
    "the phone of a sole provider who sends to %s has a receipt count of %i",
    async (_, expectedCount, getTarget) => {
      await office.admin.httpClient.patch(`/members/${office.providerC.id}`, { active: false });

      await createAlertedRequest({ sender: office.providerB, target: getTarget() });
      await waitForAlerts();

      expect(countReceipts(phone)).toBe(expectedCount);
    },
  );

  test("a receipt that could not be sent goes out on reconnection", async () => {
    const { post } = phone.notifier;
    jest.spyOn(phone.notifier, "post").mockImplementationOnce((...postArguments) => {
      phone.proxy.setOnline(false);
      return post(...postArguments);
    });
    const request = await createAlertedRequest();
    await phone.waitForStatus("offline");

    await phone.goOnline();

    await waitForDelivery(request);
    expect(countReceipts(phone)).toBe(1);
  });

  test.each(["permissionDenied", "doNotDisturb"])(
    "a phone with the restriction %s does not confirm",
    async (name) => {
      phone.alertRestrictions.names = [name];

      await createAlertedRequest();
      await waitForAlerts();

      expect(countReceipts(phone)).toBe(0);
    },
  );

  test("a phone with sound and vibration off does not confirm", async () => {
    await phone.getSession().updateDevicePrefs({ sound: false, vibration: "off" });

    await createAlertedRequest();
    await waitForAlerts();

    expect(countReceipts(phone)).toBe(0);
  });

  test("a phone with notifications off confirms only when it is opened", async () => {
    await phone.getSession().updateDevicePrefs({ notify: false });
    const request = await office.createRequest();
    await waitForAlerts();
    expect(countReceipts(phone)).toBe(0);

    phone.appVisibility.setForeground(true);

    await waitForDelivery(request);
    expect(countReceipts(phone)).toBe(1);
  });

  test.each([
    [59999, 1],
    [60000, 0],
  ])("a computer that was last used %i ms ago has a receipt count of %i", async (idleMs, expectedCount) => {
    const computer = await startDevice(server, { member: office.providerC, deviceKind: "desktop" });
    computer.scheduler.pauseTime();
    computer.runtime.deviceAlerts.recordUse();
    computer.scheduler.advanceTime(idleMs);

    await office.createRequest({ target: office.providerC.target });
    await waitForAlerts(computer);
    await waitForAlerts(computer);

    expect(countReceipts(computer)).toBe(expectedCount);
  });
});

describe("the end of a session", () => {
  describe.each([
    ["sign-out", () => phone.runtime.client.signOut()],
    [
      "deactivation",
      () => office.admin.httpClient.patch(`/members/${office.providerB.id}`, { active: false }),
    ],
  ])("by %s", (_, endSession) => {
    beforeEach(async () => {
      await createAlertedRequest();
      await endSession();
      await waitUntil(() => phone.getSession() === null);
      await flushPromises();
    });

    test("clears the notifications", () => {
      expect(phone.notifier.listVisible()).toEqual([]);
    });

    test("stops the service", () => {
      expect(phone.backgroundService.statusText).toBeNull();
    });
  });

  describe("by expiry, with a Pending send,", () => {
    const expireSession = async () => {
      const otherPhone = await startDevice(server, { member: office.providerB });
      await phone.goOffline();
      await phone.getSession().sendSignal(office.createDraft({ target: office.providerC.target }));
      await revokeOtherSessions(otherPhone.getSession().httpClient);
      phone.proxy.setOnline(true);
      phone.network.emit();
      await waitUntil(() => phone.getSession() === null);
      await flushPromises();
    };

    test("posts nothing on a phone with notifications off", async () => {
      await phone.getSession().updateDevicePrefs({ notify: false });

      await expireSession();

      expect(phone.notifier.posts).toEqual([]);
    });

    test("reports that the send needs a sign-in", async () => {
      await expireSession();

      expect(phone.notifier.listVisible()).toMatchObject([
        { title: "Not sent yet: Patient seated · Room 2", body: "You were signed out. Sign in to send." },
      ]);
    });

    test("keeps that report through a start in the background", async () => {
      await expireSession();

      await phone.restart();

      expect(phone.notifier.listVisible()).toMatchObject([{ id: "signedOut" }]);
    });

    test("removes that report at the next sign-in", async () => {
      await expireSession();

      await phone.signIn(office.providerB);
      await waitForAlerts();

      expect(phone.notifier.listVisible()).toEqual([]);
    });
  });

  test("the next member on a shared phone sees nothing of the previous one's", async () => {
    await createAlertedRequest();

    await phone.signIn(office.providerC);
    await office.createRequest();
    await waitForAlerts();

    expect(phone.notifier.listVisible()).toEqual([]);
  });

  test("the next member is alerted although clearing the notifications failed", async () => {
    jest.spyOn(phone.notifier, "dismissAll").mockRejectedValueOnce(new Error("Binder transaction failed"));

    await phone.signIn(office.providerC);
    await office.createRequest({ target: office.providerC.target });
    await waitForAlerts();

    expect(phone.notifier.countSounds()).toBe(1);
  });

  test("a button of the previous member's does not answer for the next one", async () => {
    const request = await createAlertedRequest({ target: office.groupTarget });
    await phone.signIn(office.providerC);

    pressButton(request, "ack");
    await waitForAlerts();

    expect(phone.findRequest(request).status).toBe("waiting");
  });
});

test("an instance that is stopped during a slow post releases its session at once", async () => {
  let finishPost;
  jest
    .spyOn(phone.notifier, "post")
    .mockImplementationOnce(() => new Promise((resolve) => (finishPost = resolve)));
  await office.createRequest();
  registerCleanup(await waitUntil(() => finishPost));

  phone.runtime.stop();

  await waitUntil(() => !phone.runtime.client.store.getState().isStarted);
  expect(phone.getSession()).toBeNull();
});

describe("the background service", () => {
  test("reads Reconnecting without a socket", async () => {
    phone.proxy.setWebSocketsAllowed(false);
    await phone.waitForStatus("polling");

    expect(phone.backgroundService.statusText).toBe("Reconnecting. Signals may be late");
  });

  test("reads Offline without a network", async () => {
    await phone.goOffline();

    expect(phone.backgroundService.statusText).toBe("Offline. Signals can’t reach you");
  });

  test("runs for the watch alone", async () => {
    await phone.getSession().updateDevicePrefs({ notify: false });

    expect(phone.backgroundService.statusText).toBe("Connected and ready for signals");
  });

  test("stops when the phone and the watch both have notifications off", async () => {
    await phone.getSession().updateDevicePrefs({ notify: false });
    await phone.getSession().updateWatchPrefs({ notify: false });

    expect(phone.backgroundService.statusText).toBeNull();
  });

  test("starts when the app opens, after Android refused a start from the background", () => {
    phone.backgroundService.statusText = null;

    phone.appVisibility.setForeground(true);

    expect(phone.backgroundService.statusText).toBe("Connected and ready for signals");
  });
});
