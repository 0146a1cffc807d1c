import { io } from "socket.io-client";
import { createNativeScheduler } from "../../src/adapters/android/nativeScheduler";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../../src/constants/durations";
import { createFakeBackgroundServiceModule } from "../fakes/fakeBackgroundServiceModule";
import { startDevice } from "../support/device";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { startStubServer } from "../support/stubServer";
import { waitUntil } from "../support/waitUntil";

// The real client, wrapped so that a test can reach its socket.
jest.mock("socket.io-client", () => ({ io: jest.fn(jest.requireActual("socket.io-client").io) }));

const PING_INTERVAL_MS = 25 * SECOND_MS;

const server = setUpTestServer();
let office;
let phone;
let system;

/** Each test starts with a connected phone whose CPU sleeps. */
beforeEach(async () => {
  const nativeModule = createFakeBackgroundServiceModule();
  system = nativeModule.system;
  office = await createOffice(server);
  phone = await startDevice(server, {
    member: office.providerB,
    scheduler: createNativeScheduler(nativeModule),
  });
  phone.appVisibility.setForeground(false);
  await phone.getSession().refresh();
  system.advanceTime(5 * SECOND_MS);
});

/** The server pings in real time, so a ping in simulated time is emitted on the client's own socket. */
const emitPing = () => io.mock.results.at(-1).value.io.emit("ping");

/** Resolves once the phone has made an HTTP call, after `startCall`, that gets no response. */
const stallNextCall = async (startCall) => {
  const handleRequest = jest.fn();
  phone.proxy.setTargetPort(await startStubServer(handleRequest));
  await startCall();
  await waitUntil(() => handleRequest.mock.calls.length > 0);
};

test("an idle phone holds no wake lock", () => {
  expect(system.isAwake()).toBe(false);
});

test("a task that became due during sleep runs at the next ping", () => {
  const task = jest.fn();
  phone.scheduler.schedule(task, 10 * SECOND_MS);
  system.advanceTime(20 * SECOND_MS);

  emitPing();
  system.advanceTime(SECOND_MS);

  expect(task).toHaveBeenCalled();
});

test.each([
  ["a send", () => phone.getSession().sendSignal(office.createDraft({ target: office.providerC.target }))],
  ["a receipt", () => office.createRequest()],
  ["the fetch after a change of network", () => phone.network.emit()],
])("%s holds a wake lock until its timeout", async (_, startCall) => {
  await stallNextCall(startCall);

  system.advanceTime(9 * SECOND_MS);

  expect(system.isAwake()).toBe(true);
});

describe("after 10 minutes offline", () => {
  const advanceToNextAttempt = () => {
    const attemptCount = io.mock.calls.length;
    for (let seconds = 0; seconds < 300 && io.mock.calls.length === attemptCount; seconds += 1) {
      system.advanceTime(SECOND_MS);
    }
  };

  beforeEach(async () => {
    await phone.goOffline();
    system.advanceTime(10 * MINUTE_MS);
    await phone.getSession().refresh();
  });

  test("a reconnection attempt holds a wake lock until its timeout", () => {
    advanceToNextAttempt();

    system.advanceTime(8 * SECOND_MS);

    expect(system.isAwake()).toBe(true);
  });

  // `advanceTime` is synchronous, so every attempt during it ends by its timeout, which is the worst case.
  test("16 more hours hold wake locks for less than 75 minutes", () => {
    const previousWakeLockMs = system.getTotalWakeLockMs();

    system.advanceTime(16 * HOUR_MS);

    expect(system.getTotalWakeLockMs() - previousWakeLockMs).toBeLessThan(75 * MINUTE_MS);
  });
});

test("an 8-hour day with a signal every 10 minutes holds wake locks for less than 20 minutes", async () => {
  const advanceWithPings = (durationMs) => {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += PING_INTERVAL_MS) {
      emitPing();
      system.advanceTime(PING_INTERVAL_MS);
    }
  };
  const answerAfterFiveMinutes = async ({ clientId }, action) => {
    advanceWithPings(5 * MINUTE_MS);
    await phone.getSession().refresh();
    await phone.getSession().transitionRequest(clientId, action, { source: "notification" });
    await phone.waitForEmptyOutbox();
  };

  for (let signalIndex = 0; signalIndex < 48; signalIndex += 1) {
    const request = await office.createRequest();
    await waitUntil(() => phone.findRequest(request)?.deliveredAt);
    await answerAfterFiveMinutes(request, "ack");
    await answerAfterFiveMinutes(request, "done");
  }

  expect(system.getTotalWakeLockMs()).toBeLessThan(20 * MINUTE_MS);
});
