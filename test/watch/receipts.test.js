import { setImmediate as flushPromises } from "node:timers/promises";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { waitUntil } from "../support/waitUntil";
import { startDevicesInBackground } from "../support/watch";

const TITLE = "Patient seated · Room 2";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

/** Only the watch can confirm a delivery, because the phone's notifications are off. */
const startWatchAlone = async (systemState = {}) => {
  const devices = await startDevicesInBackground(server, office);
  await devices.phone.getSession().updateDevicePrefs({ notify: false });
  devices.watch.tray.store.setState(systemState);
  return devices;
};

/** The fetch follows any receipt that the phone has started to send. */
const listReceiptCalls = async (phone) => {
  await flushPromises();
  await phone.getSession().refresh();
  return phone.proxy.calls.filter((call) => call.endsWith("/receipt"));
};

const waitForReceipt = (phone, request) => waitUntil(() => phone.findRequest(request)?.receipts[0]);

test("an alert on a worn watch confirms the delivery", async () => {
  const { phone } = await startWatchAlone();

  const request = await office.createRequest();

  expect(await waitForReceipt(phone, request)).toMatchObject({
    memberId: office.providerB.id,
    deliveryKind: "attended",
  });
});

test.each([
  ["is charging", { isCharging: true }],
  ["is locked", { isLocked: true }],
  ["is in Do Not Disturb", { interruptionFilter: 2 }],
])("a watch that %s confirms no delivery", async (_, systemState) => {
  const { phone, watch } = await startWatchAlone(systemState);

  await office.createRequest();
  await watch.waitForNotification(TITLE);

  expect(await listReceiptCalls(phone)).toEqual([]);
});

test("opening the watch app confirms a request whose alert was silenced", async () => {
  const { phone, watch } = await startWatchAlone({ interruptionFilter: 2 });
  const request = await office.createRequest();
  await watch.waitForNotification(TITLE);

  await watch.client.start();

  expect(await waitForReceipt(phone, request)).toMatchObject({ deliveryKind: "attended" });
});

test("a watch app that is open on the charger confirms no delivery", async () => {
  const { phone, watch } = await startWatchAlone({ isCharging: true });
  await office.createRequest();
  await watch.waitForNotification(TITLE);

  await watch.client.start();

  expect(await listReceiptCalls(phone)).toEqual([]);
});
