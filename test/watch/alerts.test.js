import { setImmediate as flushPromises } from "node:timers/promises";
import { MINUTE_MS, SECOND_MS } from "../../src/constants/durations";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { waitUntil } from "../support/waitUntil";
import { startDevicesInBackground, startDevicesWithNotification } from "../support/watch";

const TITLE = "Patient seated · Room 2";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

/** The watch app's own alerts, and the phone app's if Wear OS mirrors them. */
const countWatchAlerts = ({ phone, watch }) =>
  watch.getAlerts().length + (watch.tray.store.getState().isMirroring ? phone.notifier.countSounds() : 0);

test("an alert names the signal, the room, the sender and the target", async () => {
  const { notification } = await startDevicesWithNotification(server, office);

  expect(notification).toMatchObject({ title: TITLE, body: "From Staff A · To you" });
});

test("no notification update contains the note", async () => {
  const { watch } = await startDevicesWithNotification(server, office, { note: "Night guard question" });

  const updates = watch.messages.filter(({ type }) => type === "notifications");

  expect(JSON.stringify(updates)).not.toContain("Night guard");
});

test("the next alert uses the watch's changed vibration and tone", async () => {
  const { phone, watch } = await startDevicesInBackground(server, office);
  await phone.getSession().updateWatchPrefs({ vibration: "long", sound: true, tone: "bell" });

  await office.createRequest();

  const { channel } = await watch.waitForNotification(TITLE);
  expect(channel).toMatchObject({ id: "signals-bell-long", tone: "bell", vibrationPattern: [0, 1200] });
});

test("urgency 4 has a tone and a vibration of its own", async () => {
  const { phone, watch } = await startDevicesInBackground(server, office);
  await phone.getSession().updateWatchPrefs({ sound: true });

  await office.createRequest({ signal: "Urgent" });

  const { channel } = await watch.waitForNotification("Urgent · Room 2");
  expect(channel).toMatchObject({
    tone: "urgent",
    vibrationPattern: [0, 700, 150, 150, 150, 700, 150, 150, 150, 700],
  });
});

test("urgency 4 is silent when the watch's sound and vibration are off", async () => {
  const { phone, watch } = await startDevicesInBackground(server, office);
  await phone.getSession().updateWatchPrefs({ sound: false, vibration: "off" });

  await office.createRequest({ signal: "Urgent" });

  const { channel } = await watch.waitForNotification("Urgent · Room 2");
  expect(channel).toMatchObject({ tone: null, vibrationPattern: [] });
});

test("turning the watch's notifications off removes them", async () => {
  const { phone, watch } = await startDevicesWithNotification(server, office);

  await phone.getSession().updateWatchPrefs({ notify: false });
  await flushPromises();

  expect(watch.getNotifications()).toEqual([]);
});

test("a test alert for the watch reaches only the watch", async () => {
  const { phone, watch } = await startDevicesInBackground(server, office);

  await phone.runtime.watchRelay.runTestAlert();

  expect(watch.getAlertTitles()).toEqual(["Test alert"]);
  expect(phone.notifier.posts).toEqual([]);
});

test("a test alert fails while the watch is on its charger", async () => {
  const { phone, watch } = await startDevicesInBackground(server, office);
  watch.tray.store.setState({ isCharging: true });

  const problems = await phone.runtime.watchRelay.runTestAlert();

  expect(problems).toContain("Your watch is on its charger.");
});

test.each([true, false])(
  "a signal alerts the watch once when areNotificationsEnabled is %s",
  async (areNotificationsEnabled) => {
    const devices = await startDevicesInBackground(server, office, {
      watchOptions: { areNotificationsEnabled },
    });

    await office.createRequest();
    await waitUntil(() => devices.phone.notifier.countSounds() === 1);
    await flushPromises();

    expect(countWatchAlerts(devices)).toBe(1);
  },
);

test("a reminder comes after five minutes", async () => {
  const { watch, advanceTime } = await startDevicesWithNotification(server, office);

  advanceTime(5 * MINUTE_MS);
  await flushPromises();

  expect(watch.getAlertTitles()).toEqual([TITLE, expect.stringMatching(/^1 waiting/)]);
});

test("a teammate's answer one second before the reminder removes the notification and the reminder", async () => {
  const { phone, watch, advanceTime } = await startDevicesInBackground(server, office);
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
  expect(watch.getAlertTitles()).toEqual([TITLE]);
});

test("signing out removes the notifications", async () => {
  const { phone, watch } = await startDevicesWithNotification(server, office);

  await phone.runtime.client.signOut();
  await flushPromises();

  expect(watch.getNotifications()).toEqual([]);
});
