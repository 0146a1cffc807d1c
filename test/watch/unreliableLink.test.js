import { setImmediate as flushPromises } from "node:timers/promises";
import { SECOND_MS } from "../../src/constants/durations";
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

test("a watch that returns into range is alerted only for what it missed and is still waiting", async () => {
  const { phone, watch } = await startDevicesWithNotification(server, office);
  watch.setPeerStatus("disconnected");
  await office.staff.postTransition(await office.createRequest({ signal: "Urgent" }), "cancel");
  const missedRequest = await office.createRequest({ roomId: office.otherRoom.id });
  await waitUntil(() => phone.findRequest(missedRequest));

  watch.setPeerStatus("reachable");
  await flushPromises();

  expect(watch.getAlertTitles()).toEqual([TITLE, "Patient seated · Room 4"]);
});

test("a request that ended while the watch was out of range loses its notification on return", async () => {
  const { phone, watch, request } = await startDevicesWithNotification(server, office);
  watch.setPeerStatus("disconnected");
  await office.staff.postTransition(request, "cancel");
  await waitUntil(() => phone.findRequest(request).status === "cancelled");

  watch.setPeerStatus("reachable");
  await flushPromises();

  expect(watch.getNotifications()).toEqual([]);
});

test.each([
  ["update", "notifications"],
  ["response", "systemState"],
])("an alert whose %s is lost vibrates once", async (_, lostType) => {
  const { watch, advanceTime } = await startDevicesInBackground(server, office);
  await flushPromises();
  const lostMessage = watch.holdNextMessage(lostType);
  await office.createRequest();
  await lostMessage;

  advanceTime(5 * SECOND_MS);
  await flushPromises();
  advanceTime(SECOND_MS);
  await flushPromises();

  expect(watch.messages.filter(({ notifications }) => notifications?.length > 0)).toHaveLength(2);
  expect(watch.getAlertTitles()).toEqual([TITLE]);
});

/** The watch alerts, and leaves range before its response reaches the phone. */
const startDevicesWithUnconfirmedAlert = async () => {
  const devices = await startDevicesInBackground(server, office);
  await flushPromises();
  const lostResponse = devices.watch.holdNextMessage("systemState");
  const request = await office.createRequest();
  await lostResponse;
  devices.watch.setPeerStatus("disconnected");
  devices.advanceTime(5 * SECOND_MS);
  await flushPromises();
  return { ...devices, request };
};

test("an unconfirmed alert is not repeated when the watch returns into range", async () => {
  const { watch } = await startDevicesWithUnconfirmedAlert();

  watch.setPeerStatus("reachable");
  await flushPromises();

  expect(watch.getAlertTitles()).toEqual([TITLE]);
});

test("a signal that follows an alert whose response was lost vibrates too", async () => {
  const { phone, watch, advanceTime } = await startDevicesInBackground(server, office);
  await flushPromises();
  const lostResponse = watch.holdNextMessage("systemState");
  await office.createRequest();
  await lostResponse;
  const laterRequest = await office.createRequest({ roomId: office.otherRoom.id });
  await waitUntil(() => phone.findRequest(laterRequest));

  advanceTime(5 * SECOND_MS);
  await flushPromises();

  expect(watch.getAlerts()).toHaveLength(2);
});

test("an unconfirmed notification is removed when its request ended while the watch was out of range", async () => {
  const { phone, watch, request } = await startDevicesWithUnconfirmedAlert();
  await office.staff.postTransition(request, "cancel");
  await waitUntil(() => phone.findRequest(request).status === "cancelled");

  watch.setPeerStatus("reachable");
  await flushPromises();

  expect(watch.getNotifications()).toEqual([]);
});

test("a phone restart restores the notification without alerting again", async () => {
  const { phone, watch } = await startDevicesWithNotification(server, office);

  await phone.restart();
  await phone.waitForStatus("online");
  await flushPromises();

  expect(watch.getNotifications()).toMatchObject([{ title: TITLE }]);
  expect(watch.getAlertTitles()).toEqual([TITLE]);
});
