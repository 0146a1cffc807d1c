import { setImmediate as flushPromises } from "node:timers/promises";
import { MINUTE_MS, SECOND_MS } from "../../src/constants/durations";
import { sendTestAlert } from "../../src/services/prefsService";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { waitUntil } from "../support/waitUntil";
import { startPhoneAndWatch } from "../support/watch";

const TITLE = "Patient seated · Room 2";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

/** Provider B's phone is locked, and the watch app is closed. */
const startDevicesInBackground = async (options) => {
  const devices = await startPhoneAndWatch(server, { member: office.providerB, ...options });
  devices.phone.appVisibility.setForeground(false);
  devices.watch.client.stop();
  return devices;
};

const startDevicesWithNotification = async (requestFields, options) => {
  const devices = await startDevicesInBackground(options);
  const request = await office.createRequest(requestFields);
  return { ...devices, request, notification: await devices.watch.waitForNotification(TITLE) };
};

const getAlertTitles = (watch) => watch.getAlerts().map(({ title }) => title);

const getButtonLabels = ({ buttons }) => buttons.map(({ label }) => label);

/** The watch app's own alerts, and the phone app's if Wear OS mirrors them. */
const countWatchAlerts = ({ phone, watch }) =>
  watch.getAlerts().length + (watch.tray.store.getState().isMirroring ? phone.notifier.countSounds() : 0);

describe("alerts", () => {
  test("an alert names the signal, the room, the sender and the target, and has both buttons", async () => {
    const { notification } = await startDevicesWithNotification();

    expect(notification.body).toBe("From Staff A · To you");
    expect(getButtonLabels(notification)).toEqual(["On my way", "Done"]);
  });

  test("no notification update contains the note", async () => {
    const { watch } = await startDevicesWithNotification({ note: "Night guard question" });

    const updates = watch.messages.filter(({ type }) => type === "notifications");

    expect(JSON.stringify(updates)).not.toContain("Night guard");
  });

  test("the next alert uses the watch's changed vibration and tone", async () => {
    const { phone, watch } = await startDevicesInBackground();
    await phone.getSession().updateWatchPrefs({ vibration: "long", sound: true, tone: "bell" });

    await office.createRequest();

    const { channel } = await watch.waitForNotification(TITLE);
    expect(channel).toMatchObject({ id: "signals-bell-long", tone: "bell", vibrationPattern: [0, 1200] });
  });

  test("turning the watch's notifications off removes them", async () => {
    const { phone, watch } = await startDevicesWithNotification();

    await phone.getSession().updateWatchPrefs({ notify: false });
    await flushPromises();

    expect(watch.getNotifications()).toEqual([]);
  });

  test("a test alert for the watch reaches only the watch", async () => {
    const { phone, watch } = await startDevicesInBackground();
    const { httpClient, device } = phone.getSession();

    await sendTestAlert(httpClient, device.watchId);
    await watch.waitForNotification("Test alert");

    expect(phone.notifier.posts).toEqual([]);
  });

  test.each([true, false])(
    "a signal alerts the watch once when areNotificationsEnabled is %s",
    async (areNotificationsEnabled) => {
      const devices = await startDevicesInBackground({ watchOptions: { areNotificationsEnabled } });

      await office.createRequest();
      await waitUntil(() => devices.phone.notifier.countSounds() === 1);
      await flushPromises();

      expect(countWatchAlerts(devices)).toBe(1);
    },
  );

  test("granting the permission on the watch ends the mirroring of the phone's notifications", async () => {
    const { watch } = await startDevicesInBackground({ watchOptions: { areNotificationsEnabled: false } });

    await watch.client.enableNotifications();

    expect(watch.tray.store.getState().isMirroring).toBe(false);
  });

  test("an alert on the watch alone confirms the delivery", async () => {
    const { phone } = await startDevicesInBackground();
    await phone.getSession().updateDevicePrefs({ notify: false });

    const request = await office.createRequest();

    expect(await waitUntil(() => phone.findRequest(request)?.deliveredAt)).toEqual(expect.any(String));
  });

  test("an alert that the watch's system silenced does not confirm the delivery", async () => {
    const { phone, watch } = await startDevicesInBackground();
    await phone.getSession().updateDevicePrefs({ notify: false });
    watch.tray.store.setState({ isSilenced: true });

    await office.createRequest();
    await watch.waitForNotification(TITLE);
    await phone.getSession().refresh();

    expect(phone.proxy.calls.filter((call) => call.endsWith("/receipt"))).toEqual([]);
  });

  test("a reminder comes after five minutes", async () => {
    const { watch, advanceTime } = await startDevicesWithNotification();

    advanceTime(5 * MINUTE_MS);
    await flushPromises();

    expect(getAlertTitles(watch)).toEqual([TITLE, expect.stringMatching(/^1 waiting/)]);
  });

  test("a teammate's answer one second before the reminder removes the notification and the reminder", async () => {
    const { phone, watch, advanceTime } = await startDevicesInBackground();
    phone.scheduler.pauseTime();
    const request = await office.createRequest({ target: office.groupTarget });
    await watch.waitForNotification(TITLE);
    await server.advanceClock(5 * MINUTE_MS - SECOND_MS);
    advanceTime(5 * MINUTE_MS - SECOND_MS);
    // The jump exceeds the socket's heartbeat timeout.
    await phone.goOnline();

    await office.providerC.postTransition(request, "ack");
    await waitUntil(() => phone.findRequest(request).status === "acknowledged");
    advanceTime(2 * SECOND_MS);
    await flushPromises();

    expect(watch.getNotifications()).toEqual([]);
    expect(getAlertTitles(watch)).toEqual([TITLE]);
  });

  test("signing out removes the notifications", async () => {
    const { phone, watch } = await startDevicesWithNotification();

    await phone.runtime.client.signOut();
    await flushPromises();

    expect(watch.getNotifications()).toEqual([]);
  });
});

describe("an unreliable link", () => {
  test("a watch that returns into range is alerted only for what it missed and is still waiting", async () => {
    const { phone, watch } = await startDevicesWithNotification();
    watch.setPeerStatus("disconnected");
    await office.staff.postTransition(await office.createRequest({ signal: "Urgent" }), "cancel");
    const missedRequest = await office.createRequest({ roomId: office.otherRoom.id });
    await waitUntil(() => phone.findRequest(missedRequest));

    watch.setPeerStatus("reachable");
    await flushPromises();

    expect(getAlertTitles(watch)).toEqual([TITLE, "Patient seated · Room 4"]);
  });

  test("a request that ended while the watch was out of range loses its notification on return", async () => {
    const { phone, watch, request } = await startDevicesWithNotification();
    watch.setPeerStatus("disconnected");
    await office.staff.postTransition(request, "cancel");
    await waitUntil(() => phone.findRequest(request).status === "cancelled");

    watch.setPeerStatus("reachable");
    await flushPromises();

    expect(watch.getNotifications()).toEqual([]);
  });

  test.each([
    ["update", "notifications"],
    ["reply", "updateReply"],
  ])("an alert whose %s is lost vibrates once", async (_, lostType) => {
    const { watch, advanceTime } = await startDevicesInBackground();
    await flushPromises();
    const lostMessage = watch.holdNextMessage(lostType);
    await office.createRequest();
    await lostMessage;

    advanceTime(5 * SECOND_MS);
    await flushPromises();
    advanceTime(SECOND_MS);
    await flushPromises();

    expect(watch.messages.filter(({ notifications }) => notifications?.length > 0)).toHaveLength(2);
    expect(getAlertTitles(watch)).toEqual([TITLE]);
  });

  /** The watch alerts, and leaves range before its reply reaches the phone. */
  const startDevicesWithUnconfirmedAlert = async () => {
    const devices = await startDevicesInBackground();
    await flushPromises();
    const lostReply = devices.watch.holdNextMessage("updateReply");
    const request = await office.createRequest();
    await lostReply;
    devices.watch.setPeerStatus("disconnected");
    devices.advanceTime(5 * SECOND_MS);
    await flushPromises();
    return { ...devices, request };
  };

  test("an unconfirmed alert is not repeated when the watch returns into range", async () => {
    const { watch } = await startDevicesWithUnconfirmedAlert();

    watch.setPeerStatus("reachable");
    await flushPromises();

    expect(getAlertTitles(watch)).toEqual([TITLE]);
  });

  test("a signal that follows an alert whose reply was lost vibrates too", async () => {
    const { phone, watch, advanceTime } = await startDevicesInBackground();
    await flushPromises();
    const lostReply = watch.holdNextMessage("updateReply");
    await office.createRequest();
    await lostReply;
    const laterRequest = await office.createRequest({ roomId: office.otherRoom.id });
    await waitUntil(() => phone.findRequest(laterRequest));

    advanceTime(5 * SECOND_MS);
    await flushPromises();

    expect(watch.getAlerts()).toHaveLength(2);
  });

  test("an unconfirmed notification is removed when its request ended while the watch was away", async () => {
    const { phone, watch, request } = await startDevicesWithUnconfirmedAlert();
    await office.staff.postTransition(request, "cancel");
    await waitUntil(() => phone.findRequest(request).status === "cancelled");

    watch.setPeerStatus("reachable");
    await flushPromises();

    expect(watch.getNotifications()).toEqual([]);
  });

  test("a delayed update does not bring back the notification of an ended request", async () => {
    const { phone, watch, advanceTime } = await startDevicesInBackground();
    await flushPromises();
    const heldUpdate = watch.holdNextMessage("notifications");
    const request = await office.createRequest();
    const { deliver } = await heldUpdate;
    await office.staff.postTransition(request, "cancel");
    await waitUntil(() => phone.findRequest(request).status === "cancelled");
    advanceTime(5 * SECOND_MS);
    await flushPromises();

    deliver();

    expect(watch.getNotifications()).toEqual([]);
  });

  test("a phone restart restores the notification without alerting again", async () => {
    const { phone, watch } = await startDevicesWithNotification();

    await phone.restart();
    await phone.waitForStatus("online");
    await flushPromises();

    expect(watch.getNotifications()).toMatchObject([{ title: TITLE }]);
    expect(getAlertTitles(watch)).toEqual([TITLE]);
  });
});

describe("buttons", () => {
  test("On my way reaches the server minutes after the alert, on a watch with a wrong clock", async () => {
    const { watch, request, notification, advanceTime } = await startDevicesWithNotification(
      {},
      { watchOptions: { clockErrorMs: -9 * MINUTE_MS } },
    );
    await server.advanceClock(2 * MINUTE_MS);
    advanceTime(2 * MINUTE_MS);

    await watch.tray.pressButton(notification, "On my way");

    expect((await office.staff.getRequest(request)).assigneeId).toBe(office.providerB.id);
  });

  test("after On my way a silent notification with Done stays", async () => {
    const { watch, notification } = await startDevicesWithNotification();

    await watch.tray.pressButton(notification, "On my way");

    expect(watch.getNotifications().map(getButtonLabels)).toEqual([["Done"]]);
    expect(getAlertTitles(watch)).toEqual([TITLE]);
  });

  test("the loser of a race is alerted once, on the watch", async () => {
    const { phone, watch, request, notification } = await startDevicesWithNotification({
      target: office.groupTarget,
    });
    await office.providerC.postTransition(request, "ack");

    await watch.tray.pressButton(notification, "On my way");
    await flushPromises();

    expect(watch.getAlerts().slice(1)).toMatchObject([{ title: "Already taken by Provider C", body: TITLE }]);
    expect(phone.notifier.countSounds()).toBe(1);
  });

  test.each([
    [499, "acknowledged"],
    [500, "done"],
  ])("Done %i ms after On my way leaves the request %s", async (delayMs, expectedStatus) => {
    const { phone, watch, advanceTime } = await startDevicesInBackground();
    phone.scheduler.pauseTime();
    watch.scheduler.pauseTime();
    const request = await office.createRequest();
    await watch.tray.pressButton(await watch.waitForNotification(TITLE), "On my way");
    advanceTime(delayMs);

    await watch.tray.pressButton(await watch.waitForNotification(TITLE), "Done");

    expect((await office.staff.getRequest(request)).status).toBe(expectedStatus);
  });

  test("a button pressed out of range shows the prepared failure", async () => {
    const { watch, notification } = await startDevicesWithNotification();
    watch.setPeerStatus("disconnected");

    await watch.tray.pressButton(notification, "Done");

    expect(getAlertTitles(watch)).toEqual([TITLE, "No answer from your phone"]);
  });

  test("a tap that is Pending for 30 seconds raises a notification on the watch", async () => {
    const { phone, watch, notification, advanceTime } = await startDevicesWithNotification();
    await phone.goOffline();
    await watch.tray.pressButton(notification, "On my way");

    advanceTime(30 * SECOND_MS);
    await flushPromises();

    expect(getAlertTitles(watch)).toEqual([TITLE, `Not sent yet: your update to ${TITLE}`]);
  });

  test("a Pending tap that the server later refuses raises a notification on the watch", async () => {
    const { phone, watch, request, notification } = await startDevicesWithNotification({
      target: office.groupTarget,
    });
    await phone.goOffline();
    await watch.tray.pressButton(notification, "On my way");
    await office.providerC.postTransition(request, "ack");

    await phone.goOnline();

    expect(await waitUntil(() => watch.getAlerts()[1])).toMatchObject({
      title: TITLE,
      body: "Already taken by Provider C",
    });
  });
});

describe.each([
  ["has left range", ({ watch }) => watch.setPeerStatus("disconnected")],
  ["has notifications off", ({ phone }) => phone.getSession().updateWatchPrefs({ notify: false })],
])("with a Pending tap from a watch that %s", (_, disableWatchAlerts) => {
  let devices;

  const listPhoneAlerts = () => devices.phone.notifier.posts.filter(({ isAudible }) => isAudible);

  beforeEach(async () => {
    devices = await startDevicesWithNotification({ target: office.groupTarget });
    await devices.phone.goOffline();
    await devices.watch.tray.pressButton(devices.notification, "On my way");
    await disableWatchAlerts(devices);
    await flushPromises();
  });

  test("the phone reports it after 30 seconds", async () => {
    devices.advanceTime(30 * SECOND_MS);
    await flushPromises();

    expect(listPhoneAlerts()[1]).toMatchObject({ title: `Not sent yet: your update to ${TITLE}` });
  });

  test("the phone reports its rejection", async () => {
    await office.providerC.postTransition(devices.request, "ack");

    await devices.phone.goOnline();
    await devices.phone.waitForEmptyOutbox();
    await flushPromises();

    expect(listPhoneAlerts()[1]).toMatchObject({ title: TITLE, body: "Already taken by Provider C" });
  });
});
