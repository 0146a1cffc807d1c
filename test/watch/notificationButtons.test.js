import { setImmediate as flushPromises } from "node:timers/promises";
import { MINUTE_MS, SECOND_MS } from "../../src/constants/durations";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { startDevicesInBackground, startDevicesWithNotification } from "../support/watch";

const TITLE = "Patient seated · Room 2";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

const getButtonLabels = ({ buttons }) => buttons.map(({ label }) => label);

test("a signal's notification has On my way, Done and Busy 10 min", async () => {
  const { notification } = await startDevicesWithNotification(server, office);

  expect(getButtonLabels(notification)).toEqual(["On my way", "Done", "Busy 10 min"]);
});

test("On my way reaches the server minutes after the alert, on a watch with a wrong clock", async () => {
  const { watch, request, notification, advanceTime } = await startDevicesWithNotification(
    server,
    office,
    {},
    { watchOptions: { clockErrorMs: -9 * MINUTE_MS } },
  );
  await server.advanceClock(2 * MINUTE_MS);
  advanceTime(2 * MINUTE_MS);

  await watch.tray.pressButton(notification, "On my way");

  expect((await office.staff.getRequest(request)).assigneeId).toBe(office.providerB.id);
});

test("after On my way a silent notification with Done stays", async () => {
  const { watch, notification } = await startDevicesWithNotification(server, office);

  await watch.tray.pressButton(notification, "On my way");
  await flushPromises();

  expect(watch.getNotifications().map(getButtonLabels)).toEqual([["Done"]]);
  expect(watch.getAlertTitles()).toEqual([TITLE]);
});

test("the loser of a race is alerted once, on the watch", async () => {
  const { phone, watch, request, notification } = await startDevicesWithNotification(server, office, {
    target: office.groupTarget,
  });
  await office.providerC.postTransition(request, "ack");

  await watch.tray.pressButton(notification, "On my way");
  await flushPromises();

  expect(watch.getAlerts().slice(1)).toMatchObject([{ title: "Already taken by Provider C", body: TITLE }]);
  expect(phone.notifier.countSounds()).toBe(1);
});

test("On my way reads Pending while the phone is offline", async () => {
  const { phone, watch, notification } = await startDevicesWithNotification(server, office);
  await phone.goOffline();

  await watch.tray.pressButton(notification, "On my way");
  await flushPromises();

  expect(watch.tray.store.getState()).toMatchObject({
    toastText: "Pending",
    notifications: [{ body: "From Staff A · Pending" }],
  });
});

test("Busy 10 min ends 10 minutes after the tap", async () => {
  const { phone, watch, notification } = await startDevicesWithNotification(server, office);

  await watch.tray.pressButton(notification, "Busy 10 min");
  await phone.waitForEmptyOutbox();

  const { tappedAt } = watch.messages.find(({ type }) => type === "availability");
  expect(Date.parse(phone.getState().member.busyUntil) - tappedAt).toBe(600000);
});

test("Busy 10 min is absent while the member is Busy", async () => {
  const { watch, notification } = await startDevicesWithNotification(server, office);

  await watch.tray.pressButton(notification, "Busy 10 min");
  await flushPromises();

  expect(watch.getNotifications().map(getButtonLabels)).toEqual([["On my way", "Done"]]);
});

test.each([
  [650, "acknowledged"],
  [1000, "done"],
])("Done %i ms after On my way leaves the request %s", async (delayMs, expectedStatus) => {
  const { phone, watch, advanceTime } = await startDevicesInBackground(server, office);
  phone.scheduler.pauseTime();
  watch.scheduler.pauseTime();
  const request = await office.createRequest();
  await watch.tray.pressButton(await watch.waitForNotification(TITLE), "On my way");
  await flushPromises();
  advanceTime(delayMs);

  await watch.tray.pressButton(await watch.waitForNotification(TITLE), "Done");

  expect((await office.staff.getRequest(request)).status).toBe(expectedStatus);
});

test("a tap that is Pending for 30 seconds raises a notification on the watch", async () => {
  const { phone, watch, notification, advanceTime } = await startDevicesWithNotification(server, office);
  await phone.goOffline();
  await watch.tray.pressButton(notification, "On my way");

  advanceTime(30 * SECOND_MS);
  await flushPromises();

  expect(watch.getAlertTitles()).toEqual([TITLE, `Not sent yet: your update to ${TITLE}`]);
});
