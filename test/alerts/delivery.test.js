import { setImmediate as flushPromises } from "node:timers/promises";
import { Socket } from "socket.io-client";
import { SECOND_MS } from "../../src/constants/durations";
import { registerCleanup } from "../support/cleanup";
import { startDevice } from "../support/device";
import { setUpTestServer } from "../support/jestServer";
import { waitUntil } from "../support/waitUntil";
import { findNotification, startLockedPhone, waitForNotification } from "./deviceHelpers";

const server = setUpTestServer();
let office, phone, receiveRequest;

beforeEach(async () => {
  ({ office, phone, receiveRequest } = await startLockedPhone(server));
});

/** Restarts the phone with a socket that passes each event on only if `shouldPass(eventName)` is true. */
const restartWithEventFilter = async (shouldPass) => {
  const { onAny } = Socket.prototype;
  jest.spyOn(Socket.prototype, "onAny").mockImplementationOnce(function subscribeWithFilter(listener) {
    return onAny.call(this, (name, payload) => shouldPass(name) && listener(name, payload));
  });
  await phone.restart();
  await phone.waitForStatus("online");
};

describe("a signal", () => {
  // The phone's time advances only by these 5 seconds, so an alert that needs a poll or a retry never comes.
  test("alerts its recipient within 5 seconds", async () => {
    phone.scheduler.pauseTime();

    const { clientId } = await office.createRequest();
    phone.scheduler.advanceTime(5 * SECOND_MS);

    expect(await waitForNotification(phone, `request.${clientId}`)).toMatchObject({ isAudible: true });
  });

  test("alerts once although it arrives as a push and as a queue event", async () => {
    const eventNames = new Set();
    await restartWithEventFilter((name) => eventNames.add(name));

    await receiveRequest();
    await waitUntil(() => eventNames.has("push"));
    await flushPromises();

    expect(phone.notifier.posts).toHaveLength(1);
  });

  test("alerts when only its push arrives", async () => {
    await restartWithEventFilter((name) => name === "push");

    await receiveRequest();

    expect(phone.notifier.countSounds()).toBe(1);
  });

  // The delay exceeds the timeouts of both the HTTP call and `waitUntil`.
  test.each([
    ["delay", 60],
    ["fail", undefined],
  ])("alerts without waiting for a push gateway that is set to %s", async (mode, delaySeconds) => {
    registerCleanup(() => server.setPushMode("succeed"));
    await server.setPushMode(mode, delaySeconds);

    await receiveRequest();

    expect(phone.notifier.countSounds()).toBe(1);
  });

  test("alerts although reading the system's settings fails", async () => {
    jest.spyOn(phone.alertRestrictions, "list").mockRejectedValue(new Error("React context lost"));

    await receiveRequest();

    expect(phone.notifier.countSounds()).toBe(1);
  });

  test("that arrived without permission is displayed silently when the permission is granted", async () => {
    phone.alertRestrictions.setNames(["permissionDenied"]);
    const { clientId } = await receiveRequest();
    await phone.notifier.dismissAll();

    phone.alertRestrictions.setNames([]);

    expect(await waitForNotification(phone, `request.${clientId}`)).toMatchObject({ isAudible: false });
  });

  test("to the sender's own group alerts only their other device", async () => {
    const otherPhone = await startDevice(server, { member: office.providerB });

    await phone.getSession().sendSignal(office.createDraft({ target: office.groupTarget }));
    await phone.waitForEmptyOutbox();
    await waitUntil(() => otherPhone.notifier.countSounds() === 1);
    await flushPromises();

    expect(phone.notifier.posts).toEqual([]);
  });
});

test("an answer in the offline app updates the request's notification within a second", async () => {
  const { clientId } = await receiveRequest();
  phone.appVisibility.setForeground(true);
  await phone.goOffline();
  phone.scheduler.pauseTime();

  await phone.getSession().transitionRequest(clientId, "ack");
  phone.scheduler.advanceTime(SECOND_MS);
  await flushPromises();

  expect(findNotification(phone, `request.${clientId}`)).toMatchObject({ actions: ["done"] });
});

test("eight missed requests, of which six have ended, make two notifications and one sound", async () => {
  await phone.goOffline();
  const requests = await Promise.all(Array.from({ length: 8 }, () => office.createRequest()));
  await Promise.all(requests.slice(2).map((request) => office.staff.postTransition(request, "cancel")));

  await phone.goOnline();
  await flushPromises();

  expect(phone.notifier.posts.map(({ isAudible }) => isAudible)).toEqual([false, true]);
});

describe("after a reboot", () => {
  const rebootPhone = async (whileOff) => {
    await phone.restart(async () => {
      await phone.notifier.dismissAll();
      await whileOff();
    });
    await waitUntil(() => phone.getState().connectionStatus !== "connecting");
    await flushPromises();
  };

  test("a signal that was sent while the phone was off alerts once", async () => {
    await rebootPhone(() => office.createRequest());

    expect(phone.notifier.posts).toMatchObject([{ title: "Patient seated · Room 2", isAudible: true }]);
  });

  test.each([true, false])(
    "a Waiting request is displayed again without sound (online: %s)",
    async (isOnline) => {
      await receiveRequest();

      await rebootPhone(() => phone.proxy.setOnline(isOnline));

      expect(phone.notifier.posts.map(({ isAudible }) => isAudible)).toEqual([true, false]);
    },
  );

  test("a request that has ended is not displayed again", async () => {
    const request = await receiveRequest();

    await rebootPhone(() => office.staff.postTransition(request, "cancel"));

    expect(phone.notifier.posts).toHaveLength(1);
  });
});

describe("a notifier that throws", () => {
  const error = new Error("Binder transaction failed");

  beforeEach(async () => {
    phone.scheduler.pauseTime();
    jest.spyOn(phone.notifier, "post").mockRejectedValue(error);
    await receiveRequest();
  });

  const retryWithWorkingNotifier = () => {
    phone.notifier.post.mockRestore();
    // The maximum backoff.
    phone.scheduler.advanceTime(15 * SECOND_MS);
    return flushPromises();
  };

  test("is logged", () => {
    expect(phone.logError).toHaveBeenCalledWith(
      error,
      "Updating the notifications of the phone device failed",
    );
  });

  test("is reported by the background service", () => {
    expect(phone.backgroundService.statusText).toBe("Can’t show signals. Open Roomcue");
  });

  test("sounds once when a retry succeeds", async () => {
    await retryWithWorkingNotifier();

    expect(phone.notifier.countSounds()).toBe(1);
  });

  test("is no longer reported when a retry succeeds", async () => {
    await retryWithWorkingNotifier();

    expect(phone.backgroundService.statusText).toBe("Connected and ready for signals");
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
