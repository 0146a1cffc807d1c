import { setImmediate as flushPromises } from "node:timers/promises";
import { MINUTE_MS, SECOND_MS } from "../../src/constants/durations";
import { setUpTestServer } from "../support/jestServer";
import {
  findNotification,
  startLockedPhone,
  waitForNotification,
  waitForRequestVersion,
} from "./deviceHelpers";

// The tests in planning/ cover when each alert is due. These check that the runner's timer posts it then.

const server = setUpTestServer();
let office, phone, receiveRequest;

beforeEach(async () => {
  ({ office, phone, receiveRequest } = await startLockedPhone(server));
});

const advanceTime = (durationMs) => {
  phone.scheduler.advanceTime(durationMs);
  return flushPromises();
};

describe("a request that is late after 1 minute", () => {
  let request;

  beforeEach(async () => {
    const signalId = office.getSignalId("Patient seated");
    await office.admin.httpClient.patch(`/signals/${signalId}`, { lateAfterMinutes: 1 });
    request = await receiveRequest({ target: office.groupTarget });
  });

  test("has a reminder after 30 seconds", async () => {
    await advanceTime(30 * SECOND_MS);

    expect(await waitForNotification(phone, "reminder")).toMatchObject({ title: "1 waiting, longest 1 min" });
  });

  test("has no reminder after a teammate's answer", async () => {
    await waitForRequestVersion(phone, await office.providerC.postTransition(request, "ack"));

    await advanceTime(MINUTE_MS);

    expect(phone.notifier.listVisible()).toEqual([]);
  });
});

test("a send that is Pending for 30 seconds has a notification until it is delivered", async () => {
  await phone.goOffline();
  await phone.getSession().sendSignal(office.createDraft({ target: office.providerC.target }));
  await advanceTime(30 * SECOND_MS);
  await waitForNotification(phone, "pending");

  await phone.replayOutbox();
  await flushPromises();

  expect(phone.notifier.listVisible()).toEqual([]);
});

describe("a phone that has had no server for 2 minutes", () => {
  beforeEach(async () => {
    await receiveRequest();
    await phone.goOffline();
    await flushPromises();
    await advanceTime(2 * MINUTE_MS);
  });

  test("posts Not receiving signals once", async () => {
    await advanceTime(10 * MINUTE_MS);

    expect(phone.notifier.posts.slice(1)).toMatchObject([
      { title: "Not receiving signals", isAudible: true },
    ]);
  });

  test("dismisses Not receiving signals when it reconnects", async () => {
    await waitForNotification(phone, "notReceiving");

    await phone.goOnline();
    await flushPromises();

    expect(findNotification(phone, "notReceiving")).toBeUndefined();
  });
});
