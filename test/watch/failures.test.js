import { setImmediate as flushPromises } from "node:timers/promises";
import { SECOND_MS } from "../../src/constants/durations";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { waitUntil } from "../support/waitUntil";
import { startDevicesWithNotification, startDevicesWithRequest } from "../support/watch";

const TITLE = "Patient seated · Room 2";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

/** Provider B has tapped On my way with the phone offline, and Provider C has then taken the request. */
const startDevicesWithLosingTap = async () => {
  const devices = await startDevicesWithNotification(server, office, { target: office.groupTarget });
  await devices.phone.goOffline();
  await devices.watch.tray.pressButton(devices.notification, "On my way");
  await office.providerC.postTransition(devices.request, "ack");
  return devices;
};

describe("a Pending tap that the server rejects", () => {
  test("is reported in a notification on the watch", async () => {
    const { phone, watch } = await startDevicesWithLosingTap();

    await phone.replayOutbox();
    await flushPromises();

    expect(watch.getFailures()).toMatchObject([{ title: TITLE, body: "Already taken by Provider C" }]);
  });

  test("is reported on the watch's return into range when the phone's notifications are off", async () => {
    const { phone, watch } = await startDevicesWithLosingTap();
    await phone.getSession().updateDevicePrefs({ notify: false });
    watch.setPeerStatus("disconnected");
    await phone.replayOutbox();

    watch.setPeerStatus("reachable");
    await flushPromises();

    expect(watch.getFailures()).toMatchObject([{ body: "Already taken by Provider C" }]);
  });

  test("is shown by the watch app when both devices' notifications are off", async () => {
    const { phone, watch } = await startDevicesWithLosingTap();
    await phone.getSession().updateDevicePrefs({ notify: false });
    await phone.getSession().updateWatchPrefs({ notify: false });
    await phone.replayOutbox();

    await watch.client.start();

    expect(watch.getResultTexts()).toEqual(["Already taken by Provider C"]);
  });

  test("keeps its unread notification across a restart of the phone", async () => {
    const { phone, watch } = await startDevicesWithLosingTap();
    await phone.replayOutbox();
    await flushPromises();

    await phone.restart();
    await phone.waitForStatus("online");
    await flushPromises();

    expect(watch.getFailures()).toMatchObject([{ body: "Already taken by Provider C" }]);
  });

  test("does not vibrate while the watch's vibration is off", async () => {
    const { phone, watch } = await startDevicesWithLosingTap();
    await phone.getSession().updateWatchPrefs({ vibration: "off" });

    await phone.replayOutbox();
    await flushPromises();

    expect(watch.getFailures()).toMatchObject([{ channel: { vibrationPattern: [] } }]);
  });
});

test("a rejection whose response finds the watch out of range is reported on its return", async () => {
  const { phone, watch, request, notification } = await startDevicesWithNotification(server, office, {
    target: office.groupTarget,
  });
  await phone.getSession().updateDevicePrefs({ notify: false });
  await office.providerC.postTransition(request, "ack");
  const heldTap = watch.holdNextMessage("transition");
  watch.tray.pressButton(notification, "On my way");
  (await heldTap).deliver();
  watch.setPeerStatus("disconnected");
  await waitUntil(() => phone.getState().outboxResults.some(({ status }) => status === "rejected"));
  await flushPromises();

  watch.setPeerStatus("reachable");
  await flushPromises();

  expect(watch.getFailures()).toMatchObject([{ body: "Already taken by Provider C" }]);
});

test("a rejected On my way and Done make one alert, whose vibration no signal has", async () => {
  const { phone, watch, row, request } = await startDevicesWithRequest(server, office, {
    target: office.groupTarget,
  });
  await phone.goOffline();
  await watch.client.transitionRequest(row, "ack");
  await watch.client.transitionRequest(row, "done");
  await office.providerC.postTransition(request, "ack");
  watch.vibrate.mockClear();

  await phone.replayOutbox();
  await flushPromises();

  expect(watch.getAlerts().slice(1)).toMatchObject([{ channel: { vibrationPattern: [0, 250, 120, 250] } }]);
  expect(watch.getResultTexts()).toEqual(["Already taken by Provider C"]);
  expect(watch.vibrate).not.toHaveBeenCalled();
});

test("a failure in the watch app does not vibrate while the watch's vibration is off", async () => {
  const { phone, watch, row } = await startDevicesWithRequest(server, office);
  await phone.getSession().updateWatchPrefs({ vibration: "off" });
  await flushPromises();
  watch.setPeerStatus("disconnected");

  await watch.client.transitionRequest(row, "ack");

  expect(watch.getResultTexts()).toEqual(["No answer from your phone"]);
  expect(watch.vibrate).not.toHaveBeenCalled();
});

describe("after taps on two notifications out of range", () => {
  let devices;

  const getFailureBodies = () => devices.watch.getFailures().map(({ body }) => body);

  beforeEach(async () => {
    devices = await startDevicesWithNotification(server, office);
    const { watch, notification } = devices;
    await office.createRequest({ roomId: office.otherRoom.id });
    const otherNotification = await watch.waitForNotification("Patient seated · Room 4");
    watch.setPeerStatus("disconnected");
    await watch.tray.pressButton(notification, "On my way");
    await watch.tray.pressButton(otherNotification, "Done");
    watch.setPeerStatus("reachable");
    await flushPromises();
    devices.advanceTime(2 * SECOND_MS);
  });

  test("each has its own failure", () => {
    expect(getFailureBodies()).toEqual([
      "“Done” not confirmed: Patient seated · Room 4",
      "“On my way” not confirmed: Patient seated · Room 2",
    ]);
  });

  test("a successful retry on the notification removes only its failure", async () => {
    await devices.watch.tray.pressButton(devices.notification, "On my way");

    expect(getFailureBodies()).toEqual(["“Done” not confirmed: Patient seated · Room 4"]);
  });

  test("a successful retry in the watch app removes only its failure", async () => {
    const { watch, request } = devices;
    await watch.client.start();

    await watch.client.transitionRequest(await watch.waitForRow(request), "ack");

    expect(getFailureBodies()).toEqual(["“Done” not confirmed: Patient seated · Room 4"]);
  });

  test("a restart of the phone removes neither failure", async () => {
    await devices.phone.restart();
    await devices.phone.waitForStatus("online");
    await flushPromises();

    expect(getFailureBodies()).toHaveLength(2);
  });
});

describe.each([
  ["has left range", ({ watch }) => watch.setPeerStatus("disconnected")],
  ["is on its charger", ({ watch }) => watch.tray.store.setState({ isCharging: true })],
  ["has notifications off", ({ phone }) => phone.getSession().updateWatchPrefs({ notify: false })],
])("with a Pending tap from a watch that %s", (_, disableWatchAlerts) => {
  let devices;

  const listPhoneAlerts = () => devices.phone.notifier.posts.filter(({ isAudible }) => isAudible);

  beforeEach(async () => {
    devices = await startDevicesWithNotification(server, office, { target: office.groupTarget });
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
