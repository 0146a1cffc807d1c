// These tests run dev/watch/memoryNotifications.js, a JavaScript copy of the watch's Kotlin. They state the
// behaviour that the phone relies on, and do not show that the Kotlin has it.
import { setImmediate as flushPromises } from "node:timers/promises";
import { SILENT_CHANNEL } from "../../src/watchProtocol/notifications";
import { createFakePhone } from "../fakes/fakePhone";
import { createFakeWatch } from "../fakes/fakeWatch";

const createNotification = (tag, buttons = []) => ({
  tag,
  title: tag,
  body: "",
  channel: SILENT_CHANNEL,
  buttons,
});

const DONE_BUTTON = {
  label: "Done",
  message: { type: "transition", clientId: "tap" },
  timeoutMs: 15000,
  failure: createNotification("failure"),
};

const sendUpdate = (watch, fields) => {
  const update = { relayId: "relay", version: 1, serverTime: 0, keptTags: [], notifications: [], ...fields };
  return watch.watchBridge.sendRequest(JSON.stringify(update), 5000);
};

const getTags = (watch) => watch.getNotifications().map(({ tag }) => tag);

describe("the contract of WatchNotifications.kt", () => {
  test("an update that arrives after a newer one is ignored", async () => {
    const watch = createFakeWatch();
    await sendUpdate(watch, { version: 2 });

    await sendUpdate(watch, { version: 1, notifications: [createNotification("ended")] });

    expect(getTags(watch)).toEqual([]);
  });

  test("an update removes each notification whose tag starts with none of keptTags", async () => {
    const watch = createFakeWatch();
    await sendUpdate(watch, {
      notifications: [createNotification("failure.a.1"), createNotification("other")],
    });

    await sendUpdate(watch, { version: 2, keptTags: ["failure.a"] });

    expect(getTags(watch)).toEqual(["failure.a.1"]);
  });

  test("the notification permission ends the mirroring of the phone's notifications", async () => {
    const watch = createFakeWatch({ areNotificationsEnabled: false });

    await watch.client.enableNotifications();

    expect(watch.tray.store.getState().isMirroring).toBe(false);
  });
});

describe("the contract of NotificationButtonService.kt", () => {
  test("tappedAt is the update's serverTime plus the time since the update", async () => {
    const watch = createFakeWatch();
    const phone = createFakePhone(watch.watchBridge);
    watch.scheduler.pauseTime();
    await sendUpdate(watch, {
      serverTime: 1000,
      notifications: [createNotification("signal", [DONE_BUTTON])],
    });
    watch.scheduler.advanceTime(250);

    await watch.tray.pressButton(watch.getNotifications()[0], "Done");

    expect(phone.taps).toMatchObject([{ tappedAt: 1250 }]);
  });

  test("a tap without a response posts the button's failure", async () => {
    const watch = createFakeWatch();
    await sendUpdate(watch, { notifications: [createNotification("signal", [DONE_BUTTON])] });
    watch.setPeerStatus("disconnected");
    await flushPromises();

    await watch.tray.pressButton(watch.getNotifications()[0], "Done");

    expect(getTags(watch)).toEqual(["failure", "signal"]);
  });
});
