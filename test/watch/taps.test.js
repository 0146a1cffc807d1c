import { randomUUID } from "node:crypto";
import { setImmediate as flushPromises } from "node:timers/promises";
import { MINUTE_MS, SECOND_MS } from "../../src/constants/durations";
import { createFakeScheduler } from "../fakes/fakeScheduler";
import { freezeGlobalTimers } from "../support/globalTimers";
import { setUpRestartableServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { waitUntil } from "../support/waitUntil";
import { advanceTimeInSteps, startDevicesWithRequest } from "../support/watch";

const server = setUpRestartableServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

const getEventKinds = async (request) =>
  (await office.staff.getRequest(request)).events.map(({ kind }) => kind);

describe("taps", () => {
  test("a tap is accepted although both clocks are wrong", async () => {
    const { watch, row, request } = await startDevicesWithRequest(
      server,
      office,
      {},
      {
        scheduler: createFakeScheduler({ clockErrorMs: -7 * MINUTE_MS }),
        watchOptions: { clockErrorMs: 3 * MINUTE_MS },
      },
    );

    await watch.client.transitionRequest(row, "ack");

    expect(await getEventKinds(request)).toEqual(["created", "ack"]);
  });

  test("a tap that reaches the phone 4 seconds late is dated from the tap", async () => {
    const { phone, watch, row, advanceTime } = await startDevicesWithRequest(server, office);
    await phone.goOffline();
    const heldTap = watch.holdNextMessage("transition");
    const tap = watch.client.transitionRequest(row, "ack");
    const { message, deliver } = await heldTap;

    advanceTime(4 * SECOND_MS);
    deliver();
    await tap;

    expect(phone.getState().outboxEntries).toMatchObject([{ queuedAt: message.tappedAt }]);
  });

  test("the loser of a race reads who took the request", async () => {
    const { watch, row, request } = await startDevicesWithRequest(server, office, {
      target: office.groupTarget,
    });
    await office.providerC.postTransition(request, "ack");

    await watch.client.transitionRequest(row, "ack");

    expect(watch.getResultTexts()).toEqual(["Already taken by Provider C"]);
  });

  test.each([
    ["message", ["transition"]],
    ["response", ["result", "snapshot"]],
  ])("a tap whose %s is lost takes effect once", async (_, droppedTypes) => {
    const { watch, row, request, advanceTime } = await startDevicesWithRequest(server, office);
    watch.setDroppedTypes(droppedTypes);
    const tap = watch.client.transitionRequest(row, "ack");
    await waitUntil(() => watch.messages.some(({ type }) => type === droppedTypes[0]));

    watch.setDroppedTypes([]);
    advanceTime(5 * SECOND_MS);
    await tap;

    expect(watch.getResultTexts()).toEqual(["You’re on the way"]);
    expect(await getEventKinds(request)).toEqual(["created", "ack"]);
  });

  test("a repeated message does not take a returned request again", async () => {
    const { phone, watch, row, request } = await startDevicesWithRequest(server, office);
    await watch.client.transitionRequest(row, "ack");
    await office.providerB.postTransition(request, "release");
    const message = watch.messages.find(({ type }) => type === "transition");

    await watch.sendRequest(JSON.stringify(message), 5 * SECOND_MS);
    await phone.waitForEmptyOutbox();

    expect(await getEventKinds(request)).toEqual(["created", "ack", "reassign"]);
  });

  test("a tap made out of range fails at once", async () => {
    const { watch, row } = await startDevicesWithRequest(server, office);
    watch.setPeerStatus("disconnected");

    await watch.client.transitionRequest(row, "ack");

    expect(watch.getResultTexts()).toEqual(["No answer from your phone"]);
  });

  test("a tap that fails after the watch app left the screen raises a notification", async () => {
    const { watch, row, advanceTime } = await startDevicesWithRequest(server, office);
    watch.setDroppedTypes(["transition"]);
    watch.client.transitionRequest(row, "ack");
    watch.client.stop();

    await advanceTimeInSteps(advanceTime, 15 * SECOND_MS);

    expect(watch.getAlerts().at(-1)).toMatchObject({
      title: "No answer from your phone",
      body: "“On my way” not confirmed: Patient seated · Room 2",
    });
  });

  test("an unconfirmed tap that did take effect is corrected by the next snapshot", async () => {
    const { watch, row, advanceTime } = await startDevicesWithRequest(server, office);
    watch.setDroppedTypes(["result", "snapshot"]);
    watch.client.transitionRequest(row, "ack");
    await waitUntil(() => watch.messages.some(({ type }) => type === "result"));
    await advanceTimeInSteps(advanceTime, 15 * SECOND_MS);

    watch.setDroppedTypes([]);
    await watch.client.reconnect();

    expect(watch.getResultTexts()).toEqual(["You’re on the way"]);
  });

  test("a tap that starts a stopped phone process takes effect", async () => {
    const { phone, watch, row, request } = await startDevicesWithRequest(server, office);
    let tap;

    await phone.restart(async () => {
      tap = watch.client.transitionRequest(row, "ack");
      await flushPromises();
    });
    await tap;

    expect(await getEventKinds(request)).toEqual(["created", "ack"]);
  });

  test("a tap that was shown to have failed is not applied from the phone's stored messages", async () => {
    const { phone, watch, row, request, advanceTime } = await startDevicesWithRequest(server, office);

    await phone.restart(async () => {
      watch.client.transitionRequest(row, "ack");
      await advanceTimeInSteps(advanceTime, 15 * SECOND_MS);
    });
    await phone.waitForStatus("online");
    await phone.waitForEmptyOutbox();

    expect(watch.getResultTexts()).toEqual(["No answer from your phone"]);
    expect(await getEventKinds(request)).toEqual(["created"]);
  });

  test("a tap is Pending while the phone is offline", async () => {
    const { phone, watch, row } = await startDevicesWithRequest(server, office);
    await phone.goOffline();

    await watch.client.transitionRequest(row, "ack");

    expect(watch.getResultTexts()).toEqual(["Pending"]);
    expect(watch.getRows()).toMatchObject([{ status: "acknowledged", isPending: true }]);
  });

  test("a Pending tap is confirmed when the phone is back online", async () => {
    const { phone, watch, row } = await startDevicesWithRequest(server, office);
    await phone.goOffline();
    await watch.client.transitionRequest(row, "done");

    await phone.replayOutbox();
    await flushPromises();

    expect(watch.getResultTexts()).toEqual(["Done"]);
  });

  test("a tap on a request that the phone no longer has is rejected", async () => {
    const { watch, row } = await startDevicesWithRequest(server, office);

    await watch.client.transitionRequest({ ...row, clientId: randomUUID() }, "ack");

    expect(watch.getResultTexts()).toEqual(["No longer in the queue"]);
  });

  test("a tap that arrives after a downgrade of the plan is rejected", async () => {
    const { watch, row } = await startDevicesWithRequest(server, office);
    await office.update({ plan: "basic" });
    await watch.waitForStatus("planExcluded");

    await watch.client.transitionRequest(row, "ack");

    expect(watch.getResultTexts()).toEqual(["Not included in your office plan"]);
  });
});

describe("a shared phone", () => {
  test("a delayed tap is not applied as the next member", async () => {
    const { phone, watch, row, request } = await startDevicesWithRequest(server, office, {
      target: office.groupTarget,
    });
    const heldTap = watch.holdNextMessage("transition");
    const tap = watch.client.transitionRequest(row, "ack");
    await phone.signIn(office.providerC);

    (await heldTap).deliver();
    await tap;

    expect(await getEventKinds(request)).toEqual(["created"]);
  });

  test("nothing of the previous member stays on a watch that was out of range", async () => {
    const { phone, watch, row } = await startDevicesWithRequest(server, office);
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
      results: [],
      queue: { rows: [], results: [] },
    });
    expect(watch.getNotifications()).toEqual([]);
  });
});

describe("with the global timers frozen", () => {
  beforeEach(freezeGlobalTimers);

  test("a tap reaches the server", async () => {
    const { watch, row, request } = await startDevicesWithRequest(server, office);

    await watch.client.transitionRequest(row, "ack");

    expect(await getEventKinds(request)).toEqual(["created", "ack"]);
  });

  test("a tap made while the server is down reaches it after its restart", async () => {
    const { phone, watch, row, request, advanceTime } = await startDevicesWithRequest(server, office);
    await server.kill();
    await watch.client.transitionRequest(row, "ack");

    await server.start();
    advanceTime(15 * SECOND_MS);
    await phone.waitForEmptyOutbox();

    expect(await getEventKinds(request)).toEqual(["created", "ack"]);
  });
});

describe("a tap whose handling throws on the phone", () => {
  const error = new Error("Unexpected state");
  let phone, watch;

  beforeEach(async () => {
    const devices = await startDevicesWithRequest(server, office);
    ({ phone, watch } = devices);
    jest.spyOn(phone.getSession(), "transitionRequest").mockRejectedValue(error);
    await watch.client.transitionRequest(devices.row, "ack");
  });

  test("is logged", () => {
    expect(phone.logError).toHaveBeenCalledWith(error, "Handling the watch's transition message failed");
  });

  test("reads as not confirmed", () => {
    expect(watch.getResultTexts()).toEqual(["No answer from your phone"]);
  });
});
