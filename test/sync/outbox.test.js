import { HOUR_MS, MINUTE_MS } from "../../src/constants/durations";
import { startDevice } from "../support/device";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { startStubServer } from "../support/stubServer";
import { waitUntil } from "../support/waitUntil";

const server = setUpTestServer();
let office;
let device;

beforeEach(async () => {
  office = await createOffice(server);
  device = await startDevice(server, { member: office.staff });
});

const sendSignal = (fields) => device.getSession().sendSignal(office.createDraft(fields));

const getUnreportedReasons = () =>
  device
    .getState()
    .outboxResults.filter(({ isReported }) => !isReported)
    .map(({ reason }) => reason);

describe("when the server commits a send and the response is lost", () => {
  let clientId;

  beforeEach(async () => {
    device.proxy.setWebSocketsAllowed(false);
    await device.waitForStatus("polling");
    await device.getSession().refresh();
    const response = device.proxy.holdNextResponse(/^POST \/requests$/);
    clientId = await sendSignal();
    await response;
    device.proxy.setOnline(false);
    device.proxy.setWebSocketsAllowed(true);
    await device.restart();
  });

  test("a restart leaves one request, one row and one push", async () => {
    await device.replayOutbox();

    const requests = await office.staff.getRequests();
    const pushes = await server.getPushes();
    expect(requests).toHaveLength(1);
    expect(device.getState().requests).toHaveLength(1);
    expect(pushes.filter(({ memberId }) => memberId === office.providerB.id)).toHaveLength(1);
  });

  test("cancelling the Pending row offline cancels the request", async () => {
    await device.getSession().transitionRequest(clientId, "cancel");

    await device.replayOutbox();

    expect(await office.staff.getRequests()).toMatchObject([{ status: "cancelled" }]);
  });
});

describe("offline", () => {
  beforeEach(() => device.goOffline());

  test("entries are delivered in the order of the taps", async () => {
    for (const note of ["first", "second", "third"]) await sendSignal({ note });

    await device.replayOutbox();

    const requests = (await office.staff.getRequests()).sort((left, right) => left.version - right.version);
    expect(requests.map(({ note }) => note)).toEqual(["first", "second", "third"]);
  });

  test("a send is dated from the tap", async () => {
    await sendSignal();
    const tapTime = device.getSession().getServerTime();
    device.scheduler.advanceTime(30 * MINUTE_MS);
    await server.advanceClock(30 * MINUTE_MS);

    await device.replayOutbox();

    const [{ createdAt }] = await office.staff.getRequests();
    expect(Math.abs(Date.parse(createdAt) - tapTime)).toBeLessThan(MINUTE_MS);
  });

  test("a send from yesterday is reported as expired", async () => {
    await sendSignal();
    device.scheduler.advanceTime(24 * HOUR_MS);
    await server.advanceClock(24 * HOUR_MS);

    await device.replayOutbox();

    expect(getUnreportedReasons()).toEqual(["It waited too long for a connection and has expired"]);
  });

  describe("with a send whose room is archived meanwhile", () => {
    let clientId;

    beforeEach(async () => {
      clientId = await sendSignal({ roomId: office.otherRoom.id });
      await office.admin.httpClient.patch(`/rooms/${office.otherRoom.id}`, { archived: true });
    });

    test("the later entries are delivered", async () => {
      await sendSignal();

      await device.replayOutbox();

      expect(await office.staff.getRequests()).toMatchObject([{ roomId: office.room.id }]);
    });

    test("a cancel queued behind it adds no second report", async () => {
      await device.getSession().transitionRequest(clientId, "cancel");

      await device.replayOutbox();

      expect(getUnreportedReasons()).toEqual(["That room is no longer in use"]);
    });

    test("the unreported rejection survives a restart", async () => {
      await device.replayOutbox();

      await device.restart();

      expect(getUnreportedReasons()).toEqual(["That room is no longer in use"]);
    });
  });
});

test("a call whose response is lost is retried without a change of network", async () => {
  device.proxy.dropNextResponse(/^POST \/requests$/);

  await sendSignal();
  await device.waitForEmptyOutbox();

  expect(device.proxy.calls.filter((call) => call === "POST /requests")).toHaveLength(2);
});

test.each([
  [200, "<h1>Maintenance</h1>"],
  [401, "<h1>Maintenance</h1>"],
  [404, "<h1>Maintenance</h1>"],
  [200, ""],
  [200, '{"status":"maintenance"}'],
  [204, ""],
])("a send that gets status %i and body %j from a reverse proxy is retried", async (status, body) => {
  device.proxy.setTargetPort(
    await startStubServer((_, stubResponse) => stubResponse.writeHead(status).end(body)),
  );
  const response = device.proxy.holdNextResponse(/^POST \/requests$/);
  await sendSignal();

  (await response).deliver();
  device.proxy.setTargetPort(server.port);
  await device.waitForEmptyOutbox();

  expect(await office.staff.getRequests()).toHaveLength(1);
});

test("an entry whose clientId was already settled is ignored", async () => {
  const clientId = await sendSignal();
  await waitUntil(() => device.getState().outboxResults.length === 1);

  device.getSession().sendSignal(office.createDraft(), { clientId });

  expect(device.getState().outboxEntries).toEqual([]);
});
