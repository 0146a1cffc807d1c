import { setImmediate as flushPromises } from "node:timers/promises";
import { SECOND_MS } from "../../src/constants/durations";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { waitUntil } from "../support/waitUntil";
import { advanceTimeInSteps, startPhoneAndWatch, startDevicesWithRequest } from "../support/watch";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

describe("connection", () => {
  test("a phone app that the watch started, and no member launched, reports neverOpened", async () => {
    const { watch } = await startPhoneAndWatch(server);

    expect(watch.getState().status).toBe("neverOpened");
  });

  test("a phone app that a member launched once reports signed out, also after a restart", async () => {
    const { phone, watch } = await startPhoneAndWatch(server);
    await phone.runtime.watchRelay.markAppLaunched();

    await phone.restart();
    await watch.client.reconnect();

    expect(watch.getState().status).toBe("signedOut");
  });

  test("a member who signed in and has no data yet is loading", async () => {
    const { phone, watch } = await startPhoneAndWatch(server);
    phone.proxy.setOnline(false);

    await phone.runtime.client.signIn(await office.providerB.createSession());
    await flushPromises();

    expect(watch.getState().status).toBe("loading");
  });

  test.each(["disconnected", "missingApp"])(
    "the queue is dropped when the phone is %s",
    async (peerStatus) => {
      const { watch } = await startDevicesWithRequest(server, office);

      watch.setPeerStatus(peerStatus);
      await flushPromises();

      expect(watch.getState()).toMatchObject({ status: peerStatus, queue: null });
    },
  );

  test("the queue is dropped within 15 seconds when the phone stops responding", async () => {
    const { phone, watch } = await startDevicesWithRequest(server, office);
    await phone.runtime.stop();

    await advanceTimeInSteps(watch.scheduler.advanceTime, 15 * SECOND_MS);

    expect(watch.getState()).toMatchObject({ status: "connecting", queue: null });
  });

  test("a delayed snapshot does not bring the queue of an unresponsive phone back", async () => {
    const { phone, watch } = await startPhoneAndWatch(server, { member: office.providerB });
    const heldSnapshot = watch.holdNextMessage("snapshot");
    await office.createRequest();
    const { deliver } = await heldSnapshot;
    await phone.runtime.stop();
    await advanceTimeInSteps(watch.scheduler.advanceTime, 25 * SECOND_MS);

    deliver();

    expect(watch.getState()).toMatchObject({ status: "notResponding", queue: null });
  });

  test("the queue is dropped when the watch app leaves the screen", async () => {
    const { watch } = await startDevicesWithRequest(server, office);

    watch.client.stop();

    expect(watch.getState().queue).toBeNull();
  });

  test("the queue catches up when the watch returns into range", async () => {
    const { phone, watch } = await startPhoneAndWatch(server, { member: office.providerB });
    watch.setPeerStatus("disconnected");
    const request = await office.createRequest();
    await waitUntil(() => phone.findRequest(request));

    watch.setPeerStatus("reachable");

    expect(await watch.waitForRow(request)).toMatchObject({ summaryText: "From Staff A · To you" });
  });

  test("an offline phone's queue is marked with the time of its last sync", async () => {
    const { phone, watch } = await startDevicesWithRequest(server, office);

    await phone.goOffline();
    await flushPromises();

    expect(watch.getState().queue).toMatchObject({
      connection: "offline",
      lastSyncText: expect.stringMatching(/^\d+:\d\d [AP]M/),
    });
  });

  test("a downgrade of the plan removes the queue", async () => {
    const { watch } = await startDevicesWithRequest(server, office);

    await office.update({ plan: "basic" });
    await watch.waitForStatus("planExcluded");

    expect(watch.getState().queue).toBeNull();
  });

  test("a downgrade of the plan removes the notifications", async () => {
    const { watch } = await startDevicesWithRequest(server, office);
    await watch.waitForNotification("Patient seated · Room 2");

    await office.update({ plan: "basic" });
    await watch.waitForStatus("planExcluded");
    await flushPromises();

    expect(watch.getNotifications()).toEqual([]);
  });

  test("an upgrade of the plan brings the queue without a restart", async () => {
    await office.update({ plan: "basic" });
    const request = await office.createRequest();
    const { watch } = await startPhoneAndWatch(server, { member: office.providerB });

    await office.update({ plan: "pro" });

    expect(await watch.waitForRow(request)).toMatchObject({ status: "waiting" });
  });

  test.each([
    ["text that is not JSON", "{"],
    ["null", "null"],
    ["an unknown type", '{"protocolVersion":1,"type":"reboot"}'],
    ["another protocol version", '{"protocolVersion":2,"type":"sync","areNotificationsEnabled":true}'],
    ["a send without its fields", '{"protocolVersion":1,"type":"send"}'],
  ])("the phone rejects %s", async (_, text) => {
    const { watch } = await startPhoneAndWatch(server);

    const responseText = await watch.sendRequest(text, SECOND_MS);

    expect(JSON.parse(responseText).type).toBe("incompatible");
  });
});
