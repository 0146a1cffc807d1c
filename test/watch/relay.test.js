import { randomUUID } from "node:crypto";
import { setImmediate as flushPromises } from "node:timers/promises";
import { MINUTE_MS, SECOND_MS } from "../../src/constants/durations";
import { createFakeScheduler } from "../fakes/fakeScheduler";
import { registerCleanup } from "../support/cleanup";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { waitUntil } from "../support/waitUntil";
import { startPhoneAndWatch } from "../support/watch";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

/** Provider B's devices, with one Waiting request on the watch. */
const startWithRequest = async (requestFields, options) => {
  const request = await office.createRequest(requestFields);
  const devices = await startPhoneAndWatch(server, { member: office.providerB, ...options });
  return { ...devices, request, row: await devices.watch.waitForRow(request) };
};

const getEventKinds = async (request) =>
  (await office.staff.getRequest(request)).events.map(({ kind }) => kind);

/** Moves the time in steps, so that each retry can start its own timeout. */
const advanceInSteps = async (advanceTime, durationMs) => {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SECOND_MS) {
    await flushPromises();
    advanceTime(SECOND_MS);
  }
  await flushPromises();
};

describe("connection", () => {
  test("a phone app that the watch started, and nobody opened, reports so", async () => {
    const { watch } = await startPhoneAndWatch(server);

    expect(watch.getState().status).toBe("neverOpened");
  });

  test("a phone app that was opened once reports signed out, also after a restart", async () => {
    const { phone, watch } = await startPhoneAndWatch(server);
    await phone.runtime.watchRelay.markAppOpened();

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
      const { watch } = await startWithRequest();

      watch.setPeerStatus(peerStatus);
      await flushPromises();

      expect(watch.getState()).toMatchObject({ status: peerStatus, queue: null });
    },
  );

  test("the queue is dropped within 15 seconds when the phone stops answering", async () => {
    const { phone, watch } = await startWithRequest();
    await phone.runtime.stop();

    await advanceInSteps(watch.scheduler.advanceTime, 15 * SECOND_MS);

    expect(watch.getState()).toMatchObject({ status: "connecting", queue: null });
  });

  test("a delayed snapshot does not bring the queue of a silent phone back", async () => {
    const { phone, watch } = await startPhoneAndWatch(server, { member: office.providerB });
    const heldSnapshot = watch.holdNextMessage("snapshot");
    await office.createRequest();
    const { deliver } = await heldSnapshot;
    await phone.runtime.stop();
    await advanceInSteps(watch.scheduler.advanceTime, 25 * SECOND_MS);

    deliver();

    expect(watch.getState()).toMatchObject({ status: "notResponding", queue: null });
  });

  test("the queue is dropped when the watch app leaves the screen", async () => {
    const { watch } = await startWithRequest();

    watch.client.stop();

    expect(watch.getState().queue).toBeNull();
  });

  test("the queue catches up when the watch returns into range", async () => {
    const { phone, watch } = await startPhoneAndWatch(server, { member: office.providerB });
    watch.setPeerStatus("disconnected");
    const request = await office.createRequest();
    await waitUntil(() => phone.findRequest(request));

    watch.setPeerStatus("reachable");

    expect(await watch.waitForRow(request)).toMatchObject({ roomName: "Room 2", senderName: "Staff A" });
  });

  test("an offline phone's queue is marked with the time of its last sync", async () => {
    const { phone, watch } = await startWithRequest();

    await phone.goOffline();
    await flushPromises();

    expect(watch.getState().queue).toMatchObject({
      connection: "offline",
      lastSyncText: expect.stringMatching(/^\d+:\d\d [AP]M/),
    });
  });

  test("a downgrade of the plan removes the queue and the notifications", async () => {
    const { watch } = await startWithRequest();
    await watch.waitForNotification("Patient seated · Room 2");

    await office.update({ plan: "basic" });
    await watch.waitForStatus("planExcluded");
    await flushPromises();

    expect([watch.getState().queue, watch.getNotifications()]).toEqual([null, []]);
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
  ])("the phone refuses %s", async (_, text) => {
    const { watch } = await startPhoneAndWatch(server);

    const replyText = await watch.sendRequest(text, SECOND_MS);

    expect(JSON.parse(replyText).type).toBe("refusal");
  });
});

describe("snapshots", () => {
  test("a lost snapshot is replaced within 10 seconds", async () => {
    const { watch, advanceTime } = await startPhoneAndWatch(server, { member: office.providerB });
    const lostSnapshot = watch.holdNextMessage("snapshot");
    await office.createRequest();
    await lostSnapshot;

    await advanceInSteps(advanceTime, 10 * SECOND_MS);

    expect(watch.getRows()).toHaveLength(1);
  });

  test.each([
    ["the same process", async () => {}],
    ["before a phone restart", (phone) => phone.restart()],
  ])("an older snapshot of %s does not replace a newer one", async (_, interrupt) => {
    const { phone, watch } = await startPhoneAndWatch(server, { member: office.providerB });
    // Raises the versions above any that a new process reaches in this test.
    for (let count = 0; count < 30; count += 1) await watch.client.reconnect();
    const heldSnapshot = watch.holdNextMessage("snapshot");
    await office.createRequest();
    const { deliver } = await heldSnapshot;
    await interrupt(phone);
    await watch.waitForRow(await office.createRequest({ roomId: office.otherRoom.id }));

    deliver();

    expect(watch.getRows().map(({ roomName }) => roomName)).toEqual(["Room 2", "Room 4"]);
  });

  test("a malformed snapshot leaves the queue as it is", async () => {
    const { watch } = await startWithRequest();
    const snapshot = watch.messages.findLast(({ type }) => type === "snapshot");

    await watch.watchBridge.sendMessage(JSON.stringify({ ...snapshot, version: 999, queue: { rows: [{}] } }));

    expect(watch.getRows().map(({ roomName }) => roomName)).toEqual(["Room 2"]);
  });

  test("of 500 open requests the watch gets the first in queue order and a count of the rest", async () => {
    for (let count = 0; count < 499; count += 1) await office.createRequest();
    const { watch } = await startWithRequest({ signal: "Urgent" });

    const { rows, omittedCount, waitingCount } = watch.getState().queue;

    expect([rows[0].signalLabel, rows.length, omittedCount, waitingCount]).toEqual(["Urgent", 50, 450, 500]);
  });

  test("the size limit counts UTF-8 bytes", async () => {
    const name = "🦷".repeat(60);
    const { httpClient } = office.admin;
    const signal = await httpClient.post("/signals", { label: name, colour: "#6A35B8", urgency: 2 });
    await httpClient.patch(`/rooms/${office.room.id}`, { name, locationHint: name });
    await httpClient.patch(`/groups/${office.group.id}`, { name });
    await httpClient.patch(`/members/${office.staff.id}`, { displayName: name });
    const fields = { signalTypeId: signal.id, target: office.groupTarget, note: "🦷".repeat(140) };
    for (let count = 0; count < 50; count += 1) await office.createRequest(fields);

    const { watch } = await startPhoneAndWatch(server, { member: office.providerB });

    const byteCounts = watch.messages.map((message) => Buffer.byteLength(JSON.stringify(message)));
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(90000);
    expect(watch.getState().queue).toMatchObject({ waitingCount: 50, omittedCount: 7 });
  });
});

describe("taps", () => {
  test("a tap is accepted although both clocks are wrong", async () => {
    const { watch, row, request } = await startWithRequest(
      {},
      {
        scheduler: createFakeScheduler({ clockErrorMs: -7 * MINUTE_MS }),
        watchOptions: { clockErrorMs: 3 * MINUTE_MS },
      },
    );

    await watch.client.transitionRequest(row, "ack");

    expect(await getEventKinds(request)).toEqual(["created", "ack"]);
  });

  test("the loser of a race reads who took the request", async () => {
    const { watch, row, request } = await startWithRequest({ target: office.groupTarget });
    await office.providerC.postTransition(request, "ack");

    await watch.client.transitionRequest(row, "ack");

    expect(watch.getNoticeTexts()).toEqual(["Already taken by Provider C"]);
  });

  test.each([
    ["message", ["transition"]],
    ["reply", ["result", "snapshot"]],
  ])("a tap whose %s is lost takes effect once", async (_, droppedTypes) => {
    const { watch, row, request, advanceTime } = await startWithRequest();
    watch.setDroppedTypes(droppedTypes);
    const tap = watch.client.transitionRequest(row, "ack");
    await waitUntil(() => watch.messages.some(({ type }) => type === droppedTypes[0]));

    watch.setDroppedTypes([]);
    advanceTime(5 * SECOND_MS);
    await tap;

    expect(watch.getNoticeTexts()).toEqual(["You’re on the way"]);
    expect(await getEventKinds(request)).toEqual(["created", "ack"]);
  });

  test("a repeated message does not take a returned request again", async () => {
    const { phone, watch, row, request } = await startWithRequest();
    await watch.client.transitionRequest(row, "ack");
    await office.providerB.postTransition(request, "release");
    const message = watch.messages.find(({ type }) => type === "transition");

    await watch.sendRequest(JSON.stringify(message), 5 * SECOND_MS);
    await phone.waitForEmptyOutbox();

    expect(await getEventKinds(request)).toEqual(["created", "ack", "reassign"]);
  });

  test("a tap made out of range fails at once", async () => {
    const { watch, row } = await startWithRequest();
    watch.setPeerStatus("disconnected");

    await watch.client.transitionRequest(row, "ack");

    expect(watch.getNoticeTexts()).toEqual(["No answer from your phone"]);
  });

  test("a tap that fails after the watch app left the screen raises a notification", async () => {
    const { watch, row, advanceTime } = await startWithRequest();
    watch.setDroppedTypes(["transition"]);
    watch.client.transitionRequest(row, "ack");
    watch.client.stop();

    await advanceInSteps(advanceTime, 15 * SECOND_MS);

    expect(watch.getAlerts().at(-1)).toMatchObject({
      title: "No answer from your phone",
      body: "Not confirmed: Patient seated · Room 2",
    });
  });

  test("an unconfirmed tap that did take effect is corrected by the next snapshot", async () => {
    const { watch, row, advanceTime } = await startWithRequest();
    watch.setDroppedTypes(["result", "snapshot"]);
    watch.client.transitionRequest(row, "ack");
    await waitUntil(() => watch.messages.some(({ type }) => type === "result"));
    await advanceInSteps(advanceTime, 15 * SECOND_MS);

    watch.setDroppedTypes([]);
    await watch.client.reconnect();

    expect(watch.getNoticeTexts()).toEqual(["You’re on the way"]);
  });

  test("a tap that starts a dead phone process takes effect", async () => {
    const { phone, watch, row, request } = await startWithRequest();
    let tap;

    await phone.restart(async () => {
      tap = watch.client.transitionRequest(row, "ack");
      await flushPromises();
    });
    await tap;

    expect(await getEventKinds(request)).toEqual(["created", "ack"]);
  });

  test("a tap that was shown to have failed is not carried out from the phone's stored messages", async () => {
    const { phone, watch, row, request, advanceTime } = await startWithRequest();

    await phone.restart(async () => {
      watch.client.transitionRequest(row, "ack");
      await advanceInSteps(advanceTime, 15 * SECOND_MS);
    });
    await phone.waitForStatus("online");
    await phone.waitForEmptyOutbox();

    expect(watch.getNoticeTexts()).toEqual(["No answer from your phone"]);
    expect(await getEventKinds(request)).toEqual(["created"]);
  });

  test("a tap is Pending while the phone is offline", async () => {
    const { phone, watch, row } = await startWithRequest();
    await phone.goOffline();

    await watch.client.transitionRequest(row, "ack");

    expect(watch.getNoticeTexts()).toEqual(["Pending"]);
    expect(watch.getRows()).toMatchObject([{ status: "acknowledged", isPending: true }]);
  });

  test("a Pending tap is confirmed when the phone is back online", async () => {
    const { phone, watch, row } = await startWithRequest();
    await phone.goOffline();
    await watch.client.transitionRequest(row, "done");

    await phone.goOnline();
    await phone.waitForEmptyOutbox();
    await flushPromises();

    expect(watch.getNoticeTexts()).toEqual(["Done"]);
  });

  test("a tap on a request that the phone no longer has is refused", async () => {
    const { watch, row } = await startWithRequest();

    await watch.client.transitionRequest({ ...row, clientId: randomUUID() }, "ack");

    expect(watch.getNoticeTexts()).toEqual(["No longer in the queue"]);
  });

  test("a tap that crosses a downgrade of the plan is refused", async () => {
    const { watch, row } = await startWithRequest();
    await office.update({ plan: "basic" });
    await watch.waitForStatus("planExcluded");

    await watch.client.transitionRequest(row, "ack");

    expect(watch.getNoticeTexts()).toEqual(["Not included in your office plan"]);
  });
});

describe("a shared phone", () => {
  test("a delayed tap is not carried out as the next member", async () => {
    const { phone, watch, row, request } = await startWithRequest({ target: office.groupTarget });
    const heldTap = watch.holdNextMessage("transition");
    const tap = watch.client.transitionRequest(row, "ack");
    await phone.signIn(office.providerC);

    (await heldTap).deliver();
    await tap;

    expect(await getEventKinds(request)).toEqual(["created"]);
  });

  test("nothing of the previous member stays on a watch that was out of range", async () => {
    const { phone, watch, row } = await startWithRequest();
    await watch.waitForNotification("Patient seated · Room 2");
    watch.setPeerStatus("disconnected");
    await watch.client.transitionRequest(row, "ack");
    await phone.runtime.client.signOut();
    await phone.signIn(office.providerC);
    const laterRequest = await office.createRequest({ signal: "Urgent" });
    await waitUntil(() => phone.findRequest(laterRequest));

    watch.setPeerStatus("reachable");
    await flushPromises();

    expect(watch.getState()).toMatchObject({
      status: "ready",
      notices: [],
      queue: { rows: [], results: [] },
    });
    expect(watch.getNotifications()).toEqual([]);
  });
});

describe("with the global timers frozen", () => {
  beforeEach(() => {
    // Node's own sockets need `nextTick`, which React Native does not have.
    jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
    registerCleanup(() => jest.useRealTimers());
  });

  test("a tap reaches the server", async () => {
    const { watch, row, request } = await startWithRequest();

    await watch.client.transitionRequest(row, "ack");

    expect(await getEventKinds(request)).toEqual(["created", "ack"]);
  });

  test("a tap made while the server is down reaches it after its restart", async () => {
    const { phone, watch, row, request, advanceTime } = await startWithRequest();
    await server.kill();
    await watch.client.transitionRequest(row, "ack");

    await server.start();
    advanceTime(15 * SECOND_MS);
    await phone.waitForEmptyOutbox();

    expect(await getEventKinds(request)).toEqual(["created", "ack"]);
  });
});
